"""Brings a calendar's next sync forward when a meeting changes."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.outbox import enqueue_job
from throughline.core.rows import fetch_rows
from throughline.core.sql import match_any
from throughline.models.calendars import CalendarLink
from throughline.models.organizations import Membership, Pair

SYNC_LINK_JOB = "calendars.sync_link"


USER_IDS = (
    select(Membership.user_id)
    .join(Pair, Membership.id.in_([Pair.manager_id, Pair.report_id]))
    .where(match_any(Pair.id))
)
RESCHEDULE_LINKS = (
    update(CalendarLink)
    .where(CalendarLink.user_id.in_(USER_IDS), CalendarLink.status == "connected")
    .returning(CalendarLink.id)
)


def request_calendar_sync(session: Session, pair_ids: Collection[UUID]) -> None:
    with use_system_role(session):
        links = fetch_rows(session, RESCHEDULE_LINKS, ids=list(pair_ids), next_sync_at=get_now())
    for link in links:
        enqueue_job(session, SYNC_LINK_JOB, link_id=link.id)
