"""Serializes a pair's meeting writes, and tells both members about them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, bindparam, func, select
from sqlalchemy.orm import Session, joinedload

from throughline.core.errors import NotFoundError
from throughline.core.outbox import EventName, publish_event
from throughline.core.rows import fetch_rows
from throughline.core.sql import build_advisory_lock
from throughline.models.meetings import Meeting
from throughline.models.organizations import Pair


def build_pair_lock(pair_id: SQLColumnExpression[UUID]) -> ColumnElement[Any]:
    """The lock covers the pair, because agenda items and series span its meetings."""
    return build_advisory_lock(func.concat("meetings:", pair_id))


IS_MEETING = Meeting.id == bindparam("meeting_id")
LOCK_PAIR = select(build_pair_lock(bindparam("pair_id", type_=Uuid)))
LOCK_PAIR_OF_MEETING = select(build_pair_lock(Meeting.pair_id)).where(IS_MEETING)
RELOAD_MEETING = (
    select(Meeting)
    .where(IS_MEETING)
    .options(joinedload(Meeting.pair, innerjoin=True))
    .execution_options(populate_existing=True)
)


def lock_pair(session: Session, pair_id: UUID) -> None:
    fetch_rows(session, LOCK_PAIR, pair_id=pair_id)


def lock_meeting(session: Session, meeting_id: UUID) -> Meeting:
    """Returns the meeting as it is once concurrent writes of its pair have committed.

    Its pair is loaded with it, so that later lookups of the pair need no query.
    """
    if not fetch_rows(session, LOCK_PAIR_OF_MEETING, meeting_id=meeting_id):
        raise NotFoundError("Meeting")
    return session.scalars(RELOAD_MEETING, {"meeting_id": meeting_id}).one()


def get_member_ids(session: Session, pair_id: UUID) -> tuple[UUID, UUID]:
    pair = session.get_one(Pair, pair_id)
    return pair.manager_id, pair.report_id


def publish_meeting_event(session: Session, name: EventName, meeting: Meeting) -> None:
    publish_event(session, name, meeting.id, get_member_ids(session, meeting.pair_id))
