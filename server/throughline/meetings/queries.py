"""Reads meetings as list rows and in detail shape, each in one query."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Select,
    bindparam,
    case,
    exists,
    func,
    literal_column,
    or_,
    select,
    true,
    tuple_,
)
from sqlalchemy.orm import aliased

from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.core.rows import fetch_item
from throughline.core.sql import (
    NOW,
    aggregate_json,
    build_json_object,
    cache_by_identity,
    inline_number,
)
from throughline.gateways.call_links import CALL_LINK_PATTERN
from throughline.meetings.schemas import MeetingListItem, MeetingPeriod, MeetingRead
from throughline.models.meetings import (
    AgendaItem,
    GeneratedNotes,
    ManualNotes,
    Meeting,
    MeetingSeries,
    SuggestedTask,
)
from throughline.models.organizations import Pair
from throughline.organizations.queries import select_person
from throughline.settings import Settings

MAX_SNAPSHOT_MEETINGS = 100
SNAPSHOT_PERIOD: ColumnElement[Any] = literal_column("interval '14 days'")

OriginMeeting = aliased(Meeting)
OtherMeeting = aliased(Meeting)


def is_upcoming(meeting: type[Meeting]) -> ColumnElement[bool]:
    """A meeting is upcoming until it ends."""
    return meeting.cancelled_at.is_(None) & (meeting.ends_at > NOW)


def has_notes(meeting: type[Meeting]) -> ColumnElement[bool]:
    manual = exists().where(ManualNotes.meeting_id == meeting.id, ManualNotes.text != "")
    generated = exists().where(GeneratedNotes.meeting_id == meeting.id)
    return manual.correlate_except(ManualNotes) | generated.correlate_except(GeneratedNotes)


IS_MANAGER = Pair.manager_id == CURRENT_MEMBERSHIP_ID
IS_IN_PAIR = IS_MANAGER | (Pair.report_id == CURRENT_MEMBERSHIP_ID)

IS_NEXT_OF_PAIR = is_upcoming(Meeting) & ~(
    exists()
    .where(
        OtherMeeting.pair_id == Meeting.pair_id,
        is_upcoming(OtherMeeting),
        tuple_(OtherMeeting.starts_at, OtherMeeting.id) < tuple_(Meeting.starts_at, Meeting.id),
    )
    .correlate(Meeting)
)

HAS_PASSED_ORIGIN = (
    exists()
    .where(OriginMeeting.id == AgendaItem.meeting_id, ~is_upcoming(OriginMeeting))
    .correlate(AgendaItem)
)

# NULL for every meeting but a pair's next one, which spares the others the search for old items.
CARRY_OVER_PAIR_ID = (
    select(Meeting.pair_id).where(IS_NEXT_OF_PAIR).correlate(Meeting).scalar_subquery()
)
IS_ON_AGENDA = or_(
    AgendaItem.meeting_id == Meeting.id,
    AgendaItem.discussed_in_meeting_id == Meeting.id,
    (AgendaItem.pair_id == CARRY_OVER_PAIR_ID)
    & AgendaItem.discussed_in_meeting_id.is_(None)
    & HAS_PASSED_ORIGIN,
)

AGENDA_ITEM = build_json_object(
    id=AgendaItem.id,
    text=AgendaItem.text,
    author=select_person(AgendaItem.author_id),
    discussed=AgendaItem.discussed_in_meeting_id.is_not(None),
    carried_over_from=(
        select(build_json_object(id=OriginMeeting.id, starts_at=OriginMeeting.starts_at))
        .where(OriginMeeting.id == AgendaItem.meeting_id, AgendaItem.meeting_id != Meeting.id)
        .correlate(AgendaItem, Meeting)
        .scalar_subquery()
    ),
)

AGENDA = (
    select(aggregate_json(AGENDA_ITEM, AgendaItem.position))
    .select_from(AgendaItem)
    .where(IS_ON_AGENDA)
    .correlate(Meeting)
)

AGENDA_COUNTS = (
    select(
        build_json_object(
            total=func.count(),
            discussed=func.count(AgendaItem.discussed_in_meeting_id),
            carried_over=func.count().filter(AgendaItem.meeting_id != Meeting.id),
        )
    )
    .select_from(AgendaItem)
    .where(IS_ON_AGENDA)
    .correlate(Meeting)
)

MANUAL_NOTES = (
    select(
        build_json_object(
            text=ManualNotes.text,
            editor=select_person(ManualNotes.editor_id),
            updated_at=ManualNotes.updated_at,
        )
    )
    .where(ManualNotes.meeting_id == Meeting.id, ManualNotes.text != "")
    .correlate(Meeting)
)

SUGGESTED_TASK = build_json_object(
    id=SuggestedTask.id,
    title=SuggestedTask.title,
    owner=select_person(SuggestedTask.owner_id),
    due_date=SuggestedTask.due_date,
    task_id=SuggestedTask.task_id,
)

GENERATED_NOTES = (
    select(
        build_json_object(
            language=GeneratedNotes.language,
            body=GeneratedNotes.body,
            discussion_points=GeneratedNotes.discussion_points,
            suggested_tasks=select(aggregate_json(SUGGESTED_TASK, SuggestedTask.position))
            .where(SuggestedTask.meeting_id == GeneratedNotes.meeting_id)
            .correlate(GeneratedNotes)
            .scalar_subquery(),
        )
    )
    .where(GeneratedNotes.meeting_id == Meeting.id)
    .correlate(Meeting)
)

PREVIOUS_MEETING_WITH_NOTES = (
    select(build_json_object(id=OtherMeeting.id, starts_at=OtherMeeting.starts_at))
    .where(
        OtherMeeting.pair_id == Meeting.pair_id,
        OtherMeeting.ends_at < Meeting.ends_at,
        has_notes(OtherMeeting),
    )
    .order_by(OtherMeeting.ends_at.desc())
    .limit(inline_number(1))
    .correlate(Meeting)
)

FREQUENCY = (
    select(MeetingSeries.frequency).where(MeetingSeries.id == Meeting.series_id).correlate(Meeting)
)

SELECT_BASE = (
    select(
        Meeting.id,
        Meeting.pair_id,
        Meeting.starts_at,
        Meeting.ends_at,
        Meeting.cancelled_at,
        Meeting.call_url,
        Meeting.notetaker_status,
        FREQUENCY.label("frequency"),
        select_person(case((IS_MANAGER, Pair.report_id), else_=Pair.manager_id)).label("partner"),
        case((IS_MANAGER, "report"), else_="manager").label("partner_role"),
    )
    .join_from(Meeting, Pair, Pair.id == Meeting.pair_id)
    .where(IS_IN_PAIR)
)

SELECT_LIST_ITEMS = SELECT_BASE.add_columns(
    AGENDA_COUNTS.label("agenda_counts"), has_notes(Meeting).label("has_notes")
)

SELECT_DETAILS = SELECT_BASE.add_columns(
    Meeting.notetaker_failure,
    Meeting.call_url.regexp_match(CALL_LINK_PATTERN, flags="i")
    .is_(True)
    .label("is_call_url_supported"),
    AGENDA.label("agenda"),
    MANUAL_NOTES.label("manual_notes"),
    GENERATED_NOTES.label("generated_notes"),
    PREVIOUS_MEETING_WITH_NOTES.label("previous_meeting_with_notes"),
    bindparam("has_notetaker", type_=Boolean).label("is_notetaker_configured"),
    build_json_object(can_change=is_upcoming(Meeting) & Pair.ended_at.is_(None)).label(
        "permissions"
    ),
)

SELECT_MEETING = cache_by_identity(SELECT_DETAILS.where(Meeting.id == bindparam("meeting_id")))

# Each pair's next meeting, and all those within SNAPSHOT_PERIOD.
SELECT_UPCOMING_MEETINGS = (
    SELECT_DETAILS.where(
        is_upcoming(Meeting), (Meeting.starts_at < NOW + SNAPSHOT_PERIOD) | IS_NEXT_OF_PAIR
    )
    .order_by(Meeting.starts_at, Meeting.id)
    .limit(inline_number(MAX_SNAPSHOT_MEETINGS))
)

# The OFFSET makes PostgreSQL find the meeting first, and then look its items up by index.
ListedItem = aliased(
    AgendaItem,
    select(AgendaItem).where(IS_ON_AGENDA).correlate(Meeting).offset(inline_number(0)).lateral(),
)
SELECT_AGENDA_ITEMS = (
    select(ListedItem)
    .join_from(Meeting, ListedItem, true())
    .where(Meeting.id == bindparam("meeting_id"))
    .order_by(ListedItem.position)
)


def get_meeting(context: MemberContext, settings: Settings, meeting_id: UUID) -> MeetingRead:
    return fetch_item(
        context.session,
        SELECT_MEETING,
        MeetingRead,
        "Meeting",
        meeting_id=meeting_id,
        has_notetaker=is_notetaker_configured(settings),
    )


def is_notetaker_configured(settings: Settings) -> bool:
    return settings.notetaker is not None and settings.language_model is not None


def list_agenda_items(context: MemberContext, meeting_id: UUID) -> list[AgendaItem]:
    return list(context.session.scalars(SELECT_AGENDA_ITEMS, {"meeting_id": meeting_id}))


@cache
def build_list_statement(period: MeetingPeriod, has_pair: bool) -> Select[*tuple[Any, ...]]:
    if period == "upcoming":
        statement = SELECT_LIST_ITEMS.where(is_upcoming(Meeting))
    else:
        statement = SELECT_LIST_ITEMS.where(
            ~is_upcoming(Meeting), Meeting.cancelled_at.is_(None) | has_notes(Meeting)
        )
    return statement.where(Meeting.pair_id == bindparam("pair_id")) if has_pair else statement


def list_meetings(
    context: MemberContext, page: PageRequest, *, period: MeetingPeriod, pair_id: UUID | None
) -> Page[MeetingListItem]:
    """Past meetings come latest first, and include a cancelled one only when it has notes."""
    return fetch_page(
        context.session,
        build_list_statement(period, pair_id is not None),
        MeetingListItem,
        page,
        sort_key=(Meeting.starts_at, Meeting.id),
        descending=period == "past",
        pair_id=pair_id,
    )
