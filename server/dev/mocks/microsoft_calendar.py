"""Microsoft Graph's calendar. Each mailbox knows an event under an ID of its own."""

from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import uuid4

from fastapi import APIRouter, FastAPI, Query, Request

from dev.mocks.calendar_accounts import (
    Account,
    Calendars,
    Event,
    MockAccount,
    MockCalendars,
    create_calendar_mock,
)

router = APIRouter(prefix="/api/me")


def parse_time(value: dict[str, str]) -> datetime:
    return datetime.fromisoformat(value["dateTime"]).replace(tzinfo=UTC)


def render_time(value: dict[str, str]) -> dict[str, str]:
    return {"dateTime": parse_time(value).strftime("%Y-%m-%dT%H:%M:%S.%f0"), "timeZone": "UTC"}


def render_event(account: MockAccount, event_id: str) -> Event:
    event = account.get_event(event_id)
    is_organizer = event["organizer"]["emailAddress"]["address"] == account.email
    return event | {
        "id": event_id,
        "isOrganizer": is_organizer,
        "transactionId": event.get("transactionId") if is_organizer else None,
        "start": render_time(event["start"]),
        "end": render_time(event["end"]),
    }


@router.get("/calendarView")
async def list_events(
    request: Request,
    account: Account,
    starts_at: Annotated[datetime, Query(alias="startDateTime")],
    ends_at: Annotated[datetime, Query(alias="endDateTime")],
    offset: Annotated[int, Query(alias="$skip")] = 0,
) -> dict[str, Any]:
    events = [
        render_event(account, event_id)
        for event_id, event in account.events.items()
        if parse_time(event["end"]) > starts_at and parse_time(event["start"]) < ends_at
    ]
    end = offset + account.page_size
    page: dict[str, Any] = {"value": events[offset:end]}
    if end < len(events):
        page["@odata.nextLink"] = str(request.url.include_query_params(**{"$skip": end}))
    return page


@router.post("/events", status_code=201)
async def create_event(account: Account, calendars: Calendars, body: Event) -> Event:
    for event_id, event in account.events.items():
        if "transactionId" in body and event.get("transactionId") == body["transactionId"]:
            return render_event(account, event_id)
    event = {
        "id": f"AAMk{uuid4().hex}=",
        "type": "singleInstance",
        "isCancelled": False,
        "onlineMeeting": None,
        "organizer": {"emailAddress": {"address": account.email}},
        **body,
    }
    account.events[event["id"]] = event
    for guest in body.get("attendees", []):
        guest_events = calendars.events_by_email[guest["emailAddress"]["address"].lower()]
        guest_events[f"AAMk{uuid4().hex}="] = event
    return render_event(account, event["id"])


@router.get("/events/{event_id}")
async def get_event(account: Account, event_id: str) -> Event:
    return render_event(account, event_id)


@router.patch("/events/{event_id}")
async def update_event(account: Account, event_id: str, body: Event) -> Event:
    account.get_event(event_id).update(body)
    return render_event(account, event_id)


@router.delete("/events/{event_id}", status_code=204)
async def delete_event(account: Account, event_id: str) -> None:
    """When the organizer deletes an event, the guests keep it as cancelled."""
    if render_event(account, event_id)["isOrganizer"]:
        account.events[event_id]["isCancelled"] = True
    del account.events[event_id]


def create_microsoft_calendar_mock() -> FastAPI:
    app = create_calendar_mock(MockCalendars("Microsoft Outlook", rotates_refresh_tokens=True))
    app.include_router(router)
    return app
