"""Recognizes web links, and the Google Meet and Microsoft Teams links among them."""

import re
from dataclasses import dataclass
from typing import Literal
from urllib.parse import parse_qsl, unquote, urlsplit

MAX_URL_LENGTH = 2_000
# Browsers read a backslash as a slash, and so can see another host than urlsplit does.
AMBIGUOUS_CHARACTER = re.compile(r"[\s\\\x00-\x1f\x7f]")

MEET_LINK = r"meet\.google\.com/([a-z]{3}-[a-z]{4}-[a-z]{3})/?(?:[?#]|$)"
TEAMS_HOST = (
    r"teams\.microsoft\.com|teams\.live\.com|teams\.cloud\.microsoft"
    r"|[a-z0-9-]+\.teams\.microsoft\.us"
)
TEAMS_SHORT_PATH = r"meet/([0-9]{10,17})/?(?:[?#]|$)"
TEAMS_THREAD_ID = r"19(?::|%3a)meeting_(?:[a-z0-9_=+-]|%3d|%2b)+(?:@|%40)thread\.v2"
TEAMS_THREAD_PATH = rf"l/meetup-join/({TEAMS_THREAD_ID})/[0-9]+/?\?(?:[^#]*&)?context=[^&#]"
# Python and PostgreSQL both match it, ignoring case. One of its groups captures the meeting ID.
CALL_LINK_PATTERN = (
    rf"^https://(?:{MEET_LINK}|(?:{TEAMS_HOST})/(?:{TEAMS_SHORT_PATH}|{TEAMS_THREAD_PATH}))"
)


@dataclass(frozen=True)
class CallLink:
    url: str
    platform: Literal["google_meet", "teams"]
    native_meeting_id: str
    passcode: str | None = None


def is_web_url(url: str) -> bool:
    """Accepts an http or https URL that has a host and no credentials."""
    if len(url) > MAX_URL_LENGTH or AMBIGUOUS_CHARACTER.search(url):
        return False
    try:
        parts = urlsplit(url)
    except ValueError:
        return False
    return parts.scheme in ("http", "https") and bool(parts.hostname) and "@" not in parts.netloc


def parse_call_link(url: str | None) -> CallLink | None:
    """Returns None unless the notetaker can join `url`."""
    if url is None or not is_web_url(url):
        return None
    match = re.match(CALL_LINK_PATTERN, url, re.IGNORECASE | re.ASCII)
    if match is None:
        return None
    meet_code, teams_number, teams_thread_id = match.groups()
    if meet_code:
        return CallLink(url, "google_meet", meet_code.lower())
    if teams_number:
        passcode = dict(parse_qsl(urlsplit(url).query)).get("p")
        return CallLink(url, "teams", teams_number, passcode)
    return CallLink(url, "teams", unquote(teams_thread_id))
