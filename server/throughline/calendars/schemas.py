from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from throughline.core.schemas import Schema, reject_unstorable_text
from throughline.models.calendars import CalendarLinkStatus, CalendarProvider

GrantParameter = Annotated[
    str, StringConstraints(min_length=1, max_length=8_192), BeforeValidator(reject_unstorable_text)
]


class CalendarConnect(Schema):
    provider: CalendarProvider


class CalendarAuthorization(Schema):
    """The app opens `authorizeUrl` in the browser, which returns to `throughline://calendar`."""

    authorize_url: str


class CalendarGrant(Schema):
    """The query parameters of the `throughline://calendar` URL."""

    code: GrantParameter
    state: GrantParameter


class CalendarLinkRead(Schema):
    provider: CalendarProvider
    status: CalendarLinkStatus
    synced_at: datetime | None


class CalendarStatus(Schema):
    configured_providers: list[CalendarProvider]
    link: CalendarLinkRead | None
