"""Recognizes web links, and the Google Meet and Microsoft Teams links among them."""

import re
from dataclasses import dataclass
from typing import Literal
from urllib.parse import parse_qs, unquote, urlsplit

MAX_URL_LENGTH = 2_000
# Browsers read a backslash as a slash, and so can see another host than urlsplit does.
AMBIGUOUS_CHARACTER = re.compile(r"[\s\\\x00-\x1f\x7f]")
MEET_PATH = re.compile(r"/([a-z]{3}-[a-z]{4}-[a-z]{3})/?")
TEAMS_SHORT_PATH = re.compile(r"/meet/([0-9]{10,17})/?")
TEAMS_THREAD_PATH = re.compile(r"/l/meetup-join/(19:meeting_[\w=+-]+@thread\.v2)/[0-9]+/?")
TEAMS_HOST = re.compile(
    r"teams\.microsoft\.com|teams\.live\.com|teams\.cloud\.microsoft"
    r"|[a-z0-9-]+\.teams\.microsoft\.us"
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
    parts = urlsplit(url)
    if parts.scheme != "https":
        return None
    host, path, query = parts.netloc.lower(), unquote(parts.path), parse_qs(parts.query)
    if host == "meet.google.com" and (match := MEET_PATH.fullmatch(path)):
        return CallLink(url, "google_meet", match[1])
    if TEAMS_HOST.fullmatch(host):
        if match := TEAMS_SHORT_PATH.fullmatch(path):
            return CallLink(url, "teams", match[1], query["p"][0] if "p" in query else None)
        if "context" in query and (match := TEAMS_THREAD_PATH.fullmatch(path)):
            return CallLink(url, "teams", match[1])
    return None
