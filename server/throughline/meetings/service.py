"""Schedules, moves and cancels meetings."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from throughline.calendars.scheduling import request_calendar_sync
from throughline.core.clock import get_now
from throughline.core.errors import ConflictError, InvalidFieldError
from throughline.core.member import MemberContext
from throughline.core.rows import insert_with_client_id
from throughline.meetings.pairs import lock_meeting, lock_pair, publish_meeting_event
from throughline.meetings.schemas import (
    CallLinkUpdate,
    MeetingCancellation,
    MeetingCreate,
    MeetingMove,
    SeriesScope,
)
from throughline.meetings.series import compute_occurrence_start, extend_series
from throughline.models.meetings import Meeting, MeetingSeries
from throughline.models.organizations import Pair
from throughline.organizations.service import load_current_pair


def publish_schedule_change(session: Session, meetings: list[Meeting]) -> None:
    for meeting in meetings:
        publish_meeting_event(session, "meeting:updated", meeting)
    request_calendar_sync(session, {meeting.pair_id for meeting in meetings})


def compute_end(starts_at: datetime, duration: timedelta) -> datetime:
    if starts_at + duration <= get_now():
        raise InvalidFieldError("startsAt", "time_in_past", "The meeting would end in the past")
    return starts_at + duration


def lock_upcoming_meeting(session: Session, meeting_id: UUID) -> Meeting:
    meeting = lock_meeting(session, meeting_id)
    if meeting.cancelled_at is not None:
        raise ConflictError("meeting_cancelled", "The meeting is cancelled")
    if meeting.ends_at <= get_now():
        raise ConflictError("meeting_ended", "The meeting has ended")
    if session.get_one(Pair, meeting.pair_id).ended_at is not None:
        raise ConflictError("pair_ended", "The meeting's pair has ended")
    return meeting


def schedule_meeting(context: MemberContext, body: MeetingCreate) -> None:
    session = context.session
    pair = load_current_pair(context, body.pair_id)
    lock_pair(session, pair.id)
    meeting = Meeting(
        id=body.id,
        pair_id=pair.id,
        starts_at=body.starts_at,
        ends_at=compute_end(body.starts_at, timedelta(minutes=body.duration_minutes)),
        call_url=body.call_url,
    )
    if body.frequency is not None:
        series = MeetingSeries(
            pair_id=pair.id,
            frequency=body.frequency,
            first_starts_at=body.starts_at,
            timezone=body.timezone or context.timezone,
            duration_minutes=body.duration_minutes,
            call_url=body.call_url,
            occurrence_count=1,
        )
        series.next_starts_at = compute_occurrence_start(series, 1)
        session.add(series)
        session.flush()
        extend_series(session, series)
        meeting.series_id, meeting.occurrence_index = series.id, 0
    insert_with_client_id(session, meeting)
    publish_schedule_change(session, [meeting])


def move_meeting(context: MemberContext, meeting_id: UUID, body: MeetingMove) -> None:
    """Moves one meeting. The other occurrences of its series keep their times."""
    meeting = lock_upcoming_meeting(context.session, meeting_id)
    duration = meeting.ends_at - meeting.starts_at
    if body.duration_minutes is not None:
        duration = timedelta(minutes=body.duration_minutes)
    meeting.starts_at, meeting.ends_at = body.starts_at, compute_end(body.starts_at, duration)
    publish_schedule_change(context.session, [meeting])


def resolve_scope(
    session: Session, meeting: Meeting, scope: SeriesScope
) -> tuple[list[Meeting], MeetingSeries | None]:
    """Returns the meetings that `scope` covers, and their series when it covers that too."""
    if scope == "this" or meeting.series_id is None:
        return [meeting], None
    following = select(Meeting).where(
        Meeting.series_id == meeting.series_id,
        Meeting.occurrence_index >= meeting.occurrence_index,
        Meeting.cancelled_at.is_(None),
        Meeting.ends_at > get_now(),
    )
    return list(session.scalars(following)), session.get_one(MeetingSeries, meeting.series_id)


def update_call_link(context: MemberContext, meeting_id: UUID, body: CallLinkUpdate) -> None:
    session = context.session
    meetings, series = resolve_scope(
        session, lock_upcoming_meeting(session, meeting_id), body.scope
    )
    for meeting in meetings:
        meeting.call_url = body.call_url
    if series is not None:
        series.call_url = body.call_url
    publish_schedule_change(session, meetings)


def cancel_meeting(context: MemberContext, meeting_id: UUID, body: MeetingCancellation) -> None:
    session = context.session
    meetings, series = resolve_scope(
        session, lock_upcoming_meeting(session, meeting_id), body.scope
    )
    for meeting in meetings:
        meeting.cancelled_at = get_now()
    if series is not None:
        series.next_starts_at = None
    publish_schedule_change(session, meetings)


def stop_pair_meetings(session: Session, pair_ids: Collection[UUID]) -> None:
    """Stops the series and cancels the future meetings of ended pairs. Runs under SYSTEM_ROLE."""
    session.execute(
        update(MeetingSeries).where(MeetingSeries.pair_id.in_(pair_ids)).values(next_starts_at=None)
    )
    now = get_now()
    cancelled_meetings = session.scalars(
        update(Meeting)
        .where(
            Meeting.pair_id.in_(pair_ids), Meeting.starts_at > now, Meeting.cancelled_at.is_(None)
        )
        .values(cancelled_at=now)
        .returning(Meeting)
    )
    meeting_by_pair_id = {meeting.pair_id: meeting for meeting in cancelled_meetings}
    publish_schedule_change(session, list(meeting_by_pair_id.values()))
