"""The Google Calendar v3 client, for the user's primary calendar."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from urllib.parse import quote
from uuid import UUID

import httpx2

from throughline.gateways.calendar import (
    EVENT_TITLE,
    MAX_PAGE_COUNT,
    CalendarError,
    CalendarEvent,
    EventState,
    RequestRejectedError,
    find_call_url,
    send_event_request,
    send_request,
)

CALENDAR_SCOPE = "https://www.googleapis.com/auth/calendar.events"
AUTHORIZE_PARAMETERS = {"scope": CALENDAR_SCOPE, "access_type": "offline", "prompt": "consent"}
EVENTS_PATH = "calendars/primary/events"
NOTIFY_GUESTS = {"sendUpdates": "all"}


def parse_guest_emails(body: dict[str, Any]) -> frozenset[str]:
    """A guest list that Google withholds in part counts as empty, and so matches no pair."""
    organizer = body.get("organizer", {})
    is_list_hidden = not body.get("guestsCanSeeOtherGuests", True) and not organizer.get("self")
    if body.get("attendeesOmitted") or is_list_hidden:
        return frozenset()
    return frozenset(
        person["email"].lower()
        for person in [organizer, *body.get("attendees", [])]
        if "email" in person and not person.get("self") and not person.get("resource")
    )


def parse_event(body: dict[str, Any] | None) -> CalendarEvent | None:
    if body is None or body.get("status") == "cancelled" or "dateTime" not in body["start"]:
        return None
    video_urls = [
        entry.get("uri")
        for entry in body.get("conferenceData", {}).get("entryPoints", [])
        if entry.get("entryPointType") == "video"
    ]
    state = EventState(
        starts_at=datetime.fromisoformat(body["start"]["dateTime"]),
        ends_at=datetime.fromisoformat(body["end"]["dateTime"]),
        call_url=find_call_url(body.get("location"), *video_urls, body.get("hangoutLink")),
    )
    return CalendarEvent(body["id"], body["id"], state, parse_guest_emails(body))


def format_times(state: EventState) -> dict[str, Any]:
    return {
        "start": {"dateTime": state.starts_at.isoformat()},
        "end": {"dateTime": state.ends_at.isoformat()},
    }


def get_event_path(event_id: str) -> str:
    return f"{EVENTS_PATH}/{quote(event_id, safe='')}"


@dataclass(frozen=True)
class GoogleCalendarClient:
    http: httpx2.Client

    def list_events(self, starts_at: datetime, ends_at: datetime) -> list[CalendarEvent]:
        parameters = {
            "singleEvents": "true",
            "timeMin": starts_at.isoformat(),
            "timeMax": ends_at.isoformat(),
            "maxResults": "250",
        }
        events = []
        for _ in range(MAX_PAGE_COUNT):
            page = send_request(self.http, "GET", EVENTS_PATH, params=parameters)
            events += [event for item in page.get("items", []) if (event := parse_event(item))]
            if "nextPageToken" not in page:
                return events
            parameters["pageToken"] = page["nextPageToken"]
        raise CalendarError(f"Event list exceeds {MAX_PAGE_COUNT} pages")

    def fetch_event(self, event_id: str) -> CalendarEvent | None:
        return parse_event(send_event_request(self.http, "GET", get_event_path(event_id)))

    def create_event(
        self, meeting_id: UUID, state: EventState, guest_email: str
    ) -> CalendarEvent | None:
        """The event's ID is the meeting's, so a repeated request finds the first event."""
        body = format_times(state) | {
            "id": meeting_id.hex,
            "summary": EVENT_TITLE,
            "location": state.call_url or "",
            "attendees": [{"email": guest_email}],
        }
        try:
            created = send_request(self.http, "POST", EVENTS_PATH, params=NOTIFY_GUESTS, json=body)
        except RequestRejectedError as error:
            if error.status_code != 409:
                raise
            return self.fetch_event(meeting_id.hex)
        return parse_event(created)

    def update_event(self, event: CalendarEvent, state: EventState) -> CalendarEvent | None:
        body = format_times(state)
        if state.call_url != event.state.call_url:
            body["location"] = state.call_url or ""
        path = get_event_path(event.id)
        return parse_event(
            send_event_request(self.http, "PATCH", path, params=NOTIFY_GUESTS, json=body)
        )

    def delete_event(self, event_id: str) -> None:
        send_event_request(self.http, "DELETE", get_event_path(event_id), params=NOTIFY_GUESTS)
