"""Google Calendar. The organizer and the guests share one event, under one ID."""

from datetime import datetime
from typing import Annotated, Any
from uuid import uuid4

from fastapi import APIRouter, FastAPI, HTTPException, Query

from dev.mocks.calendar_accounts import (
    Account,
    Calendars,
    Event,
    MockCalendars,
    create_calendar_mock,
)

router = APIRouter(prefix="/api/calendars/primary/events")


def parse_time(value: dict[str, str]) -> datetime:
    return datetime.fromisoformat(value.get("dateTime") or f"{value['date']}T00:00Z")


def render_event(event: Event, email: str) -> Event:
    if event["status"] == "cancelled":
        return {"id": event["id"], "status": "cancelled"}
    organizer, *attendees = [
        person | {"self": person["email"] == email}
        for person in [event["organizer"], *event.get("attendees", [])]
    ]
    return event | {"organizer": organizer, "attendees": attendees}


@router.get("")
async def list_events(
    account: Account,
    time_min: Annotated[datetime, Query(alias="timeMin")],
    time_max: Annotated[datetime, Query(alias="timeMax")],
    offset: Annotated[int, Query(alias="pageToken")] = 0,
) -> dict[str, Any]:
    """Filters after paging, so a page can be empty although more follow, as Google's can."""
    events = list(account.events.values())
    end = offset + account.page_size
    items = [
        render_event(event, account.email)
        for event in events[offset:end]
        if parse_time(event["end"]) > time_min and parse_time(event["start"]) < time_max
    ]
    return {"items": items, "nextPageToken": str(end)} if end < len(events) else {"items": items}


@router.post("")
async def create_event(account: Account, calendars: Calendars, body: Event) -> Event:
    event = {"id": uuid4().hex, "status": "confirmed", "organizer": {"email": account.email}} | body
    event_id = str(event["id"])
    if event_id in account.events:
        raise HTTPException(409, "The requested identifier already exists")
    for email in [account.email, *(guest["email"].lower() for guest in body.get("attendees", []))]:
        calendars.events_by_email[email][event_id] = event
    return render_event(event, account.email)


@router.get("/{event_id}")
async def get_event(account: Account, event_id: str) -> Event:
    return render_event(account.get_event(event_id), account.email)


@router.patch("/{event_id}")
async def update_event(account: Account, event_id: str, body: Event) -> Event:
    event = account.get_event(event_id)
    if event["organizer"]["email"] != account.email:
        raise HTTPException(403, "forbiddenForNonOrganizer")
    event.update(body)
    return render_event(event, account.email)


@router.delete("/{event_id}", status_code=204)
async def delete_event(account: Account, event_id: str) -> None:
    event = account.get_event(event_id)
    if event["status"] == "cancelled":
        raise HTTPException(410, "Resource has been deleted")
    event["status"] = "cancelled"


def create_google_calendar_mock() -> FastAPI:
    app = create_calendar_mock(MockCalendars("Google Calendar", rotates_refresh_tokens=False))
    app.include_router(router)
    return app
