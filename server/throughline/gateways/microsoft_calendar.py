"""The Microsoft Graph client, for the user's default calendar."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from urllib.parse import quote, urlencode
from uuid import UUID

import httpx2

from throughline.gateways.calendar import (
    EVENT_TITLE,
    MAX_PAGE_COUNT,
    CalendarError,
    CalendarEvent,
    EventState,
    find_call_url,
    send_event_request,
    send_request,
)

CALENDAR_SCOPE = "Calendars.ReadWrite"
AUTHORIZE_PARAMETERS = {"scope": f"offline_access {CALENDAR_SCOPE}"}
HEADERS = {"Prefer": 'IdType="ImmutableId", outlook.timezone="UTC", odata.maxpagesize=250'}


def parse_time(value: dict[str, str]) -> datetime:
    """Graph sends no offset. HEADERS asks for UTC."""
    if value.get("timeZone", "UTC") != "UTC":
        raise CalendarError("Event time has a timeZone other than UTC")
    return datetime.fromisoformat(value["dateTime"]).replace(tzinfo=UTC)


def parse_guest_emails(body: dict[str, Any]) -> frozenset[str]:
    """A guest list that Graph withholds counts as empty, and so matches no pair."""
    people = [person for person in body.get("attendees", []) if person.get("type") != "resource"]
    emails = {person["emailAddress"].get("address", "").lower() for person in people}
    organizer = (body.get("organizer") or {}).get("emailAddress", {}).get("address", "").lower()
    if body.get("isOrganizer"):
        return frozenset(emails - {organizer})
    return frozenset() if body.get("hideAttendees") else frozenset(emails | {organizer})


def parse_event(body: dict[str, Any] | None) -> CalendarEvent | None:
    if body is None or body.get("isCancelled") or body.get("isAllDay"):
        return None
    if body.get("type") == "seriesMaster":
        return None
    state = EventState(
        starts_at=parse_time(body["start"]),
        ends_at=parse_time(body["end"]),
        call_url=find_call_url(
            (body.get("location") or {}).get("displayName"),
            (body.get("onlineMeeting") or {}).get("joinUrl"),
        ),
    )
    return CalendarEvent(body["id"], body.get("transactionId"), state, parse_guest_emails(body))


def format_time(value: datetime) -> dict[str, str]:
    return {"dateTime": value.astimezone(UTC).replace(tzinfo=None).isoformat(), "timeZone": "UTC"}


def format_times(state: EventState) -> dict[str, Any]:
    return {"start": format_time(state.starts_at), "end": format_time(state.ends_at)}


def get_event_path(event_id: str) -> str:
    return f"me/events/{quote(event_id, safe='')}"


@dataclass(frozen=True)
class MicrosoftCalendarClient:
    http: httpx2.Client

    def list_events(self, starts_at: datetime, ends_at: datetime) -> list[CalendarEvent]:
        window = {"startDateTime": starts_at.isoformat(), "endDateTime": ends_at.isoformat()}
        url = f"me/calendarView?{urlencode(window)}"
        events = []
        for _ in range(MAX_PAGE_COUNT):
            page = send_request(self.http, "GET", url, headers=HEADERS)
            events += [event for item in page["value"] if (event := parse_event(item))]
            if "@odata.nextLink" not in page:
                return events
            url = page["@odata.nextLink"]
            if not url.startswith(str(self.http.base_url)):
                raise CalendarError("@odata.nextLink would send the token outside api_url")
        raise CalendarError(f"Event list exceeds {MAX_PAGE_COUNT} pages")

    def fetch_event(self, event_id: str) -> CalendarEvent | None:
        path = get_event_path(event_id)
        return parse_event(send_event_request(self.http, "GET", path, headers=HEADERS))

    def create_event(
        self, meeting_id: UUID, state: EventState, guest_email: str
    ) -> CalendarEvent | None:
        """`transactionId` keeps a repeated request from creating a second event."""
        body = format_times(state) | {
            "transactionId": meeting_id.hex,
            "subject": EVENT_TITLE,
            "location": {"displayName": state.call_url or ""},
            "attendees": [{"emailAddress": {"address": guest_email}, "type": "required"}],
        }
        return parse_event(send_request(self.http, "POST", "me/events", headers=HEADERS, json=body))

    def update_event(self, event: CalendarEvent, state: EventState) -> CalendarEvent | None:
        body = format_times(state)
        if state.call_url != event.state.call_url:
            body["location"] = {"displayName": state.call_url or ""}
        path = get_event_path(event.id)
        return parse_event(send_event_request(self.http, "PATCH", path, headers=HEADERS, json=body))

    def delete_event(self, event_id: str) -> None:
        send_event_request(self.http, "DELETE", get_event_path(event_id), headers=HEADERS)
