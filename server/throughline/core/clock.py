"""The only source of the current time. SQL receives it as a parameter, so tests can move it."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(timezone: str) -> date:
    return get_now().astimezone(ZoneInfo(timezone)).date()
