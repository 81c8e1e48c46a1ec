import pytest

from throughline.gateways.call_links import parse_call_link

THREAD_URL = "https://teams.microsoft.com/l/meetup-join/19%3ameeting_NjA5%40thread.v2/0"


@pytest.mark.parametrize(
    ("url", "native_meeting_id"),
    [
        ("https://meet.google.com/abc-defg-hij?authuser=1", "abc-defg-hij"),
        (f"{THREAD_URL}?context=%7b%22Tid%22%3a%221%22%7d", "19:meeting_NjA5@thread.v2"),
        ("https://teams.live.com/meet/9387167464734?p=secret", "9387167464734"),
        ("https://teams.cloud.microsoft/meet/9387167464734?p=secret", "9387167464734"),
        ("https://gov.teams.microsoft.us/meet/9387167464734?p=secret", "9387167464734"),
    ],
)
def test_meet_and_teams_links_are_supported(url, native_meeting_id):
    assert parse_call_link(url).native_meeting_id == native_meeting_id


@pytest.mark.parametrize(
    "url",
    [
        "https://meet.google.com.other.example/abc-defg-hij",
        "https://meet.google.com@other.example/abc-defg-hij",
        "https://other.example\\@meet.google.com/abc-defg-hij",
        "https://other.example/meet.google.com/abc-defg-hij",
        "https://meet.google.com:8443/abc-defg-hij",
        "http://meet.google.com/abc-defg-hij",
        "https://meet.google.com/landing",
        "https://myteams.microsoft.com/meet/9387167464734?p=secret",
        "https://[broken",
        THREAD_URL,
    ],
)
def test_other_links_are_not_supported(url):
    assert parse_call_link(url) is None
