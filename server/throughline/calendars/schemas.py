from datetime import datetime

from pydantic import Field

from throughline.core.schemas import Schema
from throughline.models.calendars import CalendarLinkStatus, CalendarProvider


class CalendarConnect(Schema):
    provider: CalendarProvider


class CalendarAuthorization(Schema):
    """The app opens `authorizeUrl` in the browser, which returns to `throughline://calendar`."""

    authorize_url: str


class CalendarGrant(Schema):
    """The query parameters of the `throughline://calendar` URL."""

    code: str = Field(min_length=1, max_length=8_192)
    state: str = Field(min_length=1, max_length=2_048)


class CalendarLinkRead(Schema):
    provider: CalendarProvider
    status: CalendarLinkStatus
    synced_at: datetime | None


class CalendarStatus(Schema):
    configured_providers: list[CalendarProvider]
    link: CalendarLinkRead | None
