"""Brings a calendar's next sync forward when a meeting changes."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.outbox import enqueue_job
from throughline.models.calendars import CalendarLink
from throughline.models.organizations import Membership, Pair

SYNC_LINK_JOB = "calendars.sync_link"


def request_calendar_sync(session: Session, pair_ids: Collection[UUID]) -> None:
    user_ids = (
        select(Membership.user_id)
        .join(Pair, Membership.id.in_([Pair.manager_id, Pair.report_id]))
        .where(Pair.id.in_(pair_ids))
    )
    statement = (
        update(CalendarLink)
        .where(CalendarLink.user_id.in_(user_ids), CalendarLink.status == "connected")
        .values(next_sync_at=get_now())
        .returning(CalendarLink.id)
    )
    with use_system_role(session):
        for link_id in session.scalars(statement):
            enqueue_job(session, SYNC_LINK_JOB, link_id=link_id)
