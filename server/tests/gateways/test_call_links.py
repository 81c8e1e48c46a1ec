import pytest

from tests.support.meetings import schedule_meeting
from throughline.gateways.call_links import is_web_url, parse_call_link

THREAD_URL = "https://teams.microsoft.com/l/meetup-join/19%3ameeting_NjA5%40thread.v2/0"

MEETING_ID_BY_SUPPORTED_URL = {
    "https://meet.google.com/abc-defg-hij?authuser=1": "abc-defg-hij",
    "HTTPS://Meet.Google.com/ABC-defg-hij/": "abc-defg-hij",
    f"{THREAD_URL}?context=%7b%22Tid%22%3a%221%22%7d": "19:meeting_NjA5@thread.v2",
    "https://teams.microsoft.com/l/meetup-join/19:meeting_N%2Bj-A%3D@thread.v2/0?a=1&context=x": (
        "19:meeting_N+j-A=@thread.v2"
    ),
    "https://teams.live.com/meet/9387167464734?p=secret": "9387167464734",
    "https://teams.cloud.microsoft/meet/9387167464734?p=secret": "9387167464734",
    "https://gov.teams.microsoft.us/meet/9387167464734?p=secret": "9387167464734",
}
UNSUPPORTED_URLS = [
    "https://meet.google.com.other.example/abc-defg-hij",
    "https://meet.google.com@other.example/abc-defg-hij",
    "https://other.example\\@meet.google.com/abc-defg-hij",
    "https://other.example/meet.google.com/abc-defg-hij",
    "https://meet.google.com:8443/abc-defg-hij",
    "http://meet.google.com/abc-defg-hij",
    "https://meet.google.com/landing",
    "https://meet.google.com/abc-defg-hijk",
    "https://myteams.microsoft.com/meet/9387167464734?p=secret",
    "https://[broken",
    THREAD_URL,
    f"{THREAD_URL}?context=",
]


@pytest.mark.parametrize(("url", "native_meeting_id"), MEETING_ID_BY_SUPPORTED_URL.items())
def test_meet_and_teams_links_are_supported(url, native_meeting_id):
    assert parse_call_link(url).native_meeting_id == native_meeting_id


@pytest.mark.parametrize("url", UNSUPPORTED_URLS)
def test_other_links_are_not_supported(url):
    assert parse_call_link(url) is None


def test_meeting_reports_the_same_links_as_supported(org):
    urls = filter(is_web_url, [*MEETING_ID_BY_SUPPORTED_URL, *UNSUPPORTED_URLS])

    meetings = [schedule_meeting(org.report, callUrl=url) for url in urls]

    supported_urls = {meeting["callUrl"] for meeting in meetings if meeting["isCallUrlSupported"]}
    assert supported_urls == MEETING_ID_BY_SUPPORTED_URL.keys()
