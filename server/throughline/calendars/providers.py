"""The calendar providers that the operator has configured."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2

from throughline.gateways import google_calendar, microsoft_calendar
from throughline.gateways.calendar import TIMEOUT_SECONDS, CalendarClient, ProviderSettings
from throughline.models.calendars import CalendarProvider
from throughline.settings import Settings


@dataclass(frozen=True)
class Provider:
    settings: ProviderSettings
    calendar_scope: str
    authorize_parameters: dict[str, str]
    create_client: Callable[[httpx2.Client], CalendarClient]

    @contextmanager
    def open_client(self, access_token: str) -> Iterator[CalendarClient]:
        with httpx2.Client(
            base_url=self.settings.api_url,
            headers={"Authorization": f"Bearer {access_token}"},
            timeout=TIMEOUT_SECONDS,
        ) as http:
            yield self.create_client(http)


def get_providers(settings: Settings) -> dict[CalendarProvider, Provider]:
    providers: dict[CalendarProvider, Provider] = {}
    if settings.google_calendar:
        providers["google"] = Provider(
            settings.google_calendar,
            google_calendar.CALENDAR_SCOPE,
            google_calendar.AUTHORIZE_PARAMETERS,
            google_calendar.GoogleCalendarClient,
        )
    if settings.microsoft_calendar:
        providers["microsoft"] = Provider(
            settings.microsoft_calendar,
            microsoft_calendar.CALENDAR_SCOPE,
            microsoft_calendar.AUTHORIZE_PARAMETERS,
            microsoft_calendar.MicrosoftCalendarClient,
        )
    return providers
