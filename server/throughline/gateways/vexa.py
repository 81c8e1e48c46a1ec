"""The HTTP client of the operator's self-hosted Vexa notetaker."""

from datetime import UTC, datetime
from typing import Any, TypeVar
from urllib.parse import quote

import httpx2
from pydantic import BaseModel, ValidationError, field_validator

from throughline.gateways.call_links import CallLink
from throughline.settings import NotetakerSettings

TIMEOUT_SECONDS = 30
BOT_NAME = "Throughline notetaker"
SPOKEN_LANGUAGES = ("en", "no", "sv", "fi")
RETRYABLE_STATUS_CODES = (408, 409, 429)

Body = TypeVar("Body", bound=BaseModel)


class VexaError(Exception):
    """`status_code` is None when no usable response arrived."""

    def __init__(self, status_code: int | None) -> None:
        super().__init__(f"Vexa request failed with status {status_code}")
        self.status_code = status_code
        self.is_outcome_unknown = status_code is None or status_code >= 500
        self.is_retryable = self.is_outcome_unknown or status_code in RETRYABLE_STATUS_CODES


class Bot(BaseModel):
    """Vexa calls this a meeting: one bot's session in one call."""

    id: int
    platform: str
    native_meeting_id: str
    status: str
    start_time: datetime | None = None

    @field_validator("start_time")
    @classmethod
    def assume_utc(cls, value: datetime | None) -> datetime | None:
        return value.replace(tzinfo=UTC) if value and value.tzinfo is None else value

    @property
    def is_live(self) -> bool:
        return self.status not in ("completed", "failed")


class RunningBots(BaseModel):
    running_bots: list[Bot]


class Segment(BaseModel):
    speaker: str | None = None
    text: str
    start: float
    completed: bool = True


class Transcript(BaseModel):
    segments: list[Segment]


def send_request(
    settings: NotetakerSettings, method: str, path: str, body: dict[str, Any] | None = None
) -> bytes:
    try:
        response = httpx2.request(
            method,
            settings.base_url.rstrip("/") + path,
            json=body,
            headers={"X-API-Key": settings.api_key.get_secret_value()},
            timeout=TIMEOUT_SECONDS,
        )
    except httpx2.HTTPError as error:
        raise VexaError(None) from error
    if not response.is_success:
        raise VexaError(response.status_code)
    return response.content


def parse_body(body_type: type[Body], content: bytes) -> Body:
    try:
        return body_type.model_validate_json(content)
    except ValidationError as error:
        raise VexaError(None) from error


def start_bot(settings: NotetakerSettings, link: CallLink, fallback_language: str) -> Bot:
    """Not idempotent: once a bot has left the call, a repeated request starts another."""
    fallback = "no" if fallback_language == "nb" else fallback_language
    body = {
        "meeting_url": link.url,
        "platform": link.platform,
        "native_meeting_id": link.native_meeting_id,
        "bot_name": BOT_NAME,
        "allowed_languages": [fallback, *(code for code in SPOKEN_LANGUAGES if code != fallback)],
        "recording_enabled": False,
    }
    if link.passcode:
        body["passcode"] = link.passcode
    return parse_body(Bot, send_request(settings, "POST", "/bots", body))


def find_running_bot(settings: NotetakerSettings, link: CallLink) -> Bot | None:
    bots = parse_body(RunningBots, send_request(settings, "GET", "/bots/status")).running_bots
    call = (link.platform, link.native_meeting_id)
    return next((bot for bot in bots if (bot.platform, bot.native_meeting_id) == call), None)


def find_newest_bot(settings: NotetakerSettings, link: CallLink) -> Bot | None:
    """Returns None when no bot has joined `link`, or when the newest transcript is erased."""
    path = f"/transcripts/{link.platform}/{quote(link.native_meeting_id, safe='')}"
    try:
        return parse_body(Bot, send_request(settings, "GET", path))
    except VexaError as error:
        if error.status_code in (404, 410):
            return None
        raise


def fetch_bot(settings: NotetakerSettings, bot_id: int) -> Bot:
    return parse_body(Bot, send_request(settings, "GET", f"/meetings/{bot_id}"))


def stop_bot(settings: NotetakerSettings, bot: Bot) -> None:
    """Stops whichever bot is in the call, so `bot` must be live. It may have left since."""
    path = f"/bots/{bot.platform}/{quote(bot.native_meeting_id, safe='')}"
    try:
        send_request(settings, "DELETE", path)
    except VexaError as error:
        if error.status_code != 404:
            raise


def fetch_transcript(settings: NotetakerSettings, bot_id: int) -> list[Segment]:
    """Returns the final, non-empty segments in spoken order."""
    content = send_request(settings, "GET", f"/transcripts/by-id/{bot_id}")
    segments = parse_body(Transcript, content).segments
    final_segments = [segment for segment in segments if segment.completed and segment.text.strip()]
    return sorted(final_segments, key=lambda segment: segment.start)


def erase_transcript(settings: NotetakerSettings, bot_id: int) -> None:
    send_request(settings, "DELETE", f"/meetings/{bot_id}")
