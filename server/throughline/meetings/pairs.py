"""Serializes a pair's meeting writes, and tells both members about them."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from throughline.core.errors import NotFoundError
from throughline.core.outbox import EventName, publish_event
from throughline.models.meetings import Meeting
from throughline.models.organizations import Pair


def lock_pair(session: Session, pair_id: UUID) -> None:
    """The lock covers the pair, because agenda items and series span its meetings."""
    lock_key = func.hashtextextended(f"meetings:{pair_id}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def lock_meeting(session: Session, meeting_id: UUID) -> Meeting:
    """Returns the meeting as it is once concurrent writes of its pair have committed."""
    pair_id = session.scalar(select(Meeting.pair_id).where(Meeting.id == meeting_id))
    if pair_id is None:
        raise NotFoundError("Meeting")
    lock_pair(session, pair_id)
    return session.get_one(Meeting, meeting_id, populate_existing=True)


def get_member_ids(session: Session, pair_id: UUID) -> tuple[UUID, UUID]:
    pair = session.get_one(Pair, pair_id)
    return pair.manager_id, pair.report_id


def publish_meeting_event(session: Session, name: EventName, meeting: Meeting) -> None:
    publish_event(session, name, meeting.id, get_member_ids(session, meeting.pair_id))
