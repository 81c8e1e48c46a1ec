from datetime import datetime

from throughline.core.schemas import Schema
from throughline.models.calendars import CalendarLinkStatus, CalendarProvider


class CalendarConnect(Schema):
    provider: CalendarProvider


class CalendarAuthorization(Schema):
    """The app opens `authorizeUrl` in the browser, which returns to `throughline://settings`."""

    authorize_url: str


class CalendarLinkRead(Schema):
    provider: CalendarProvider
    status: CalendarLinkStatus
    synced_at: datetime | None


class CalendarStatus(Schema):
    configured_providers: list[CalendarProvider]
    link: CalendarLinkRead | None
