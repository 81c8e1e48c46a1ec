"""Demo 1:1s: per pair, one meeting two weeks back and a series ahead, with agendas and notes."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.demo.organizations import DemoOrganizations
from dev.mocks.vexa import FAILING_CALL_URL
from dev.past_meetings import seed_past_meeting
from dev.people import SeededPerson
from throughline.core.clock import get_now
from throughline.core.runtime import Runtime
from throughline.meetings import agenda, notes, queries, service
from throughline.meetings.schemas import (
    AgendaItemCreate,
    AgendaItemTick,
    ManualNotesUpdate,
    MeetingCreate,
    SuggestedTaskAcceptance,
)

TIMEZONE = ZoneInfo("Europe/Oslo")


@dataclass(frozen=True)
class DemoItem:
    author: str
    text: str
    is_discussed: bool = False


@dataclass(frozen=True)
class DemoSeries:
    """`start_in_days` counts from the next time that the clock shows `start_time`."""

    report: str
    start_in_days: int
    start_time: time
    call_url: str | None = None
    past_agenda: tuple[DemoItem, ...] = ()
    next_agenda: tuple[DemoItem, ...] = ()
    manual_notes: str = ""
    has_generated_notes: bool = False


NORDLYS_SERIES = [
    DemoSeries(
        "Jonas Lie",
        0,
        time(13),
        "https://meet.google.com/nrd-lysj-lie",
        past_agenda=(
            DemoItem("Ingrid Berg", "Holiday sales", is_discussed=True),
            DemoItem("Jonas Lie", "Weekend staffing"),
        ),
        next_agenda=(
            DemoItem("Jonas Lie", "Onboarding the new hires", is_discussed=True),
            DemoItem("Ingrid Berg", "Development plan"),
            DemoItem("Jonas Lie", "Spring campaign"),
        ),
        has_generated_notes=True,
    ),
    DemoSeries(
        "Aino Virtanen",
        1,
        time(9, 30),
        "https://teams.microsoft.com/meet/2938475610293?p=Nordlys",
        past_agenda=(
            DemoItem("Ingrid Berg", "Returns after the holidays", is_discussed=True),
            DemoItem("Aino Virtanen", "Stockroom layout"),
        ),
        manual_notes="Returns are back to normal. Aino tries a second till at lunchtime.",
    ),
    DemoSeries(
        "Sara Nyberg",
        4,
        time(10),
        FAILING_CALL_URL,
        past_agenda=(DemoItem("Sara Nyberg", "Loyalty sign-ups", is_discussed=True),),
        next_agenda=(DemoItem("Sara Nyberg", "The broken tablet in Bergen"),),
        manual_notes="Sign-ups are behind. Staff will offer the card at the till until March.",
    ),
    DemoSeries(
        "Ingrid Berg",
        5,
        time(14),
        past_agenda=(DemoItem("Erik Dahl", "Q4 results, West", is_discussed=True),),
        next_agenda=(
            DemoItem("Erik Dahl", "Q1 revenue forecast"),
            DemoItem("Ingrid Berg", "Budget for weekend staff"),
        ),
        manual_notes="West closed Q4 above plan. Ingrid brings a staffing proposal next time.",
    ),
]

VESTKAFFE_SERIES = [
    DemoSeries("Ingrid Berg", 3, time(11), next_agenda=(DemoItem("Kari Moen", "Ny vårmeny"),))
]


def compute_start(series: DemoSeries) -> datetime:
    now = get_now().astimezone(TIMEZONE)
    days = series.start_in_days + (now.time() >= series.start_time)
    return datetime.combine(now.date() + timedelta(days=days), series.start_time, TIMEZONE)


def seed_agenda(
    runtime: Runtime, people: dict[str, SeededPerson], meeting_id: UUID, items: tuple[DemoItem, ...]
) -> None:
    for item in items:
        with runtime.begin_as_member(people[item.author].id) as context:
            body = AgendaItemCreate(text=item.text)
            agenda.add_item(context, meeting_id, body)
            tick = AgendaItemTick(discussed=item.is_discussed)
            agenda.tick_item(context, meeting_id, body.id, tick)


def seed_series(runtime: Runtime, people: dict[str, SeededPerson], series: DemoSeries) -> None:
    report, starts_at = people[series.report], compute_start(series)
    assert report.pair_id is not None
    past_id = seed_past_meeting(
        runtime,
        report.pair_id,
        starts_at - timedelta(weeks=2),
        has_generated_notes=series.has_generated_notes,
    )
    upcoming = MeetingCreate(
        pair_id=report.pair_id, starts_at=starts_at, call_url=series.call_url, frequency="biweekly"
    )
    with runtime.begin_as_member(report.id) as context:
        service.schedule_meeting(context, upcoming)
        manual_notes = ManualNotesUpdate(text=series.manual_notes, expected_text="")
        notes.save_manual_notes(context, runtime.settings, past_id, manual_notes)
        if generated := queries.get_meeting(context, runtime.settings, past_id).generated_notes:
            suggestion_id = generated.suggested_tasks[1].id
            notes.accept_suggested_task(context, past_id, suggestion_id, SuggestedTaskAcceptance())
    seed_agenda(runtime, people, past_id, series.past_agenda)
    seed_agenda(runtime, people, upcoming.id, series.next_agenda)


def seed_meetings(runtime: Runtime, demo: DemoOrganizations) -> None:
    for series in NORDLYS_SERIES:
        seed_series(runtime, demo.nordlys, series)
    for series in VESTKAFFE_SERIES:
        seed_series(runtime, demo.vestkaffe, series)
