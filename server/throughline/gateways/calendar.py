"""What the Google and Microsoft calendar clients share: types, errors and the OAuth exchange."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Any, Protocol
from urllib.parse import urlencode
from uuid import UUID

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel, ValidationError

from throughline.gateways.call_links import is_web_url
from throughline.settings import GoogleCalendarSettings, MicrosoftCalendarSettings

TIMEOUT_SECONDS = 20
MAX_PAGE_COUNT = 100
EVENT_TITLE = "1:1"
EXPIRED_GRANT_ERRORS = ("invalid_grant", "interaction_required")
THROTTLING_REASONS = ("rateLimitExceeded", "userRateLimitExceeded", "quotaExceeded")

ProviderSettings = GoogleCalendarSettings | MicrosoftCalendarSettings


class CalendarError(Exception):
    """A failure that the next sync retries."""

    def __init__(self, message: str, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class GrantExpiredError(CalendarError):
    """The user must connect the calendar again."""


class RequestRejectedError(CalendarError):
    """The provider refuses this request, and would refuse it again."""

    def __init__(self, status_code: int) -> None:
        super().__init__(f"Calendar request was rejected with status {status_code}")
        self.status_code = status_code
        self.is_event_missing = status_code in (404, 410)


@dataclass(frozen=True)
class EventState:
    """The values that a meeting and its event share."""

    starts_at: datetime
    ends_at: datetime
    call_url: str | None
    is_cancelled: bool = False


@dataclass(frozen=True)
class CalendarEvent:
    """`client_key` is the hexadecimal meeting ID when this server created the event.

    `guest_emails` is lower case, and omits the calendar's owner where the provider marks them.
    """

    id: str
    client_key: str | None
    state: EventState
    guest_emails: frozenset[str]


class CalendarClient(Protocol):
    """Cancelled, deleted and all-day events are absent from every result."""

    def list_events(self, starts_at: datetime, ends_at: datetime) -> list[CalendarEvent]: ...

    def fetch_event(self, event_id: str) -> CalendarEvent | None: ...

    def create_event(
        self, meeting_id: UUID, state: EventState, guest_email: str
    ) -> CalendarEvent | None: ...

    def update_event(self, event: CalendarEvent, state: EventState) -> CalendarEvent | None: ...

    def delete_event(self, event_id: str) -> None: ...


@cache
def get_token_client() -> httpx2.Client:
    """All users share its connections, so it accepts no cookies."""
    cookies = CookieJar(DefaultCookiePolicy(allowed_domains=[]))
    return httpx2.Client(cookies=cookies, timeout=TIMEOUT_SECONDS)


class Tokens(BaseModel):
    access_token: str
    refresh_token: str | None = None
    scope: str | None = None


def find_call_url(*candidates: str | None) -> str | None:
    return next((url for url in candidates if url and is_web_url(url)), None)


def send_request(client: httpx2.Client, method: str, url: str, **options: Any) -> Any:
    """Returns the JSON body, or None for an empty one."""
    try:
        response = client.request(method, url, **options)
        if response.is_success:
            return response.json() if response.content else None
    except (httpx2.HTTPError, ValueError) as error:
        raise CalendarError(f"Calendar request failed with {type(error).__name__}") from None
    status_code = response.status_code
    is_throttled = any(reason in response.text for reason in THROTTLING_REASONS)
    if response.is_client_error and status_code not in (401, 408, 429) and not is_throttled:
        raise RequestRejectedError(status_code)
    retry_after = response.headers.get("Retry-After", "")
    raise CalendarError(
        f"Calendar request failed with status {status_code}",
        int(retry_after) if retry_after.isdecimal() else 0,
    )


def send_event_request(client: httpx2.Client, method: str, url: str, **options: Any) -> Any:
    """Like `send_request`, but returns None when the event does not exist."""
    try:
        return send_request(client, method, url, **options)
    except RequestRejectedError as error:
        if error.is_event_missing:
            return None
        raise


def build_authorize_url(
    settings: ProviderSettings, redirect_uri: str, state: str, code_verifier: str, **parameters: str
) -> str:
    query = {
        "client_id": settings.client_id,
        "redirect_uri": redirect_uri,
        "response_type": "code",
        "state": state,
        "code_challenge": create_s256_code_challenge(code_verifier),
        "code_challenge_method": "S256",
    }
    return f"{settings.authorize_url}?{urlencode(query | parameters)}"


def request_tokens(settings: ProviderSettings, **grant: str) -> Tokens:
    client = {
        "client_id": settings.client_id,
        "client_secret": settings.client_secret.get_secret_value(),
    }
    try:
        response = get_token_client().post(settings.token_url, data=client | grant)
        if response.is_success:
            return Tokens.model_validate_json(response.content)
        error_code = response.json().get("error")
    except (httpx2.HTTPError, ValidationError, ValueError) as error:
        raise CalendarError(f"Token request failed with {type(error).__name__}") from None
    if error_code in EXPIRED_GRANT_ERRORS:
        raise GrantExpiredError(f"Token request failed with {error_code}")
    raise CalendarError(f"Token request failed with status {response.status_code}, {error_code}")
