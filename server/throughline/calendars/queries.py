"""Reads what one link syncs. Runs under SYSTEM_ROLE."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, case, or_, select, union
from sqlalchemy.orm import Session, aliased

from throughline.gateways.calendar import EventState
from throughline.models.accounts import User
from throughline.models.calendars import CalendarLink, SyncedEvent
from throughline.models.meetings import Meeting
from throughline.models.organizations import Membership, Pair


@dataclass(frozen=True)
class LocalMeeting:
    """`synced_state` is from the last sync through any link; `external_id` is for this link."""

    id: UUID
    pair_id: UUID
    state: EventState
    synced_state: EventState | None
    external_id: str | None


def get_meeting_state(meeting: Meeting) -> EventState:
    is_cancelled = meeting.cancelled_at is not None
    return EventState(meeting.starts_at, meeting.ends_at, meeting.call_url, is_cancelled)


def get_synced_state(synced: SyncedEvent) -> EventState:
    return EventState(synced.starts_at, synced.ends_at, synced.call_url, synced.is_cancelled)


def is_event_synced(session: Session, link_id: UUID, external_id: str) -> bool:
    statement = select(SyncedEvent.meeting_id).filter_by(link_id=link_id, external_id=external_id)
    return session.scalar(statement) is not None


def load_partner_emails(session: Session, link: CalendarLink) -> dict[UUID, str]:
    """Maps each current pair that syncs through `link` to the other member's email.

    A pair syncs through the manager's link, or the report's while the manager has none connected.
    """
    member, partner = aliased(Membership), aliased(Membership)
    is_manager = Pair.manager_id == member.id
    is_partner_connected = (
        select(CalendarLink.id)
        .where(CalendarLink.user_id == partner.user_id, CalendarLink.status == "connected")
        .exists()
    )
    rows = session.execute(
        select(Pair.id, User.email)
        .join_from(member, Pair, is_manager | (Pair.report_id == member.id))
        .join(partner, partner.id == case((is_manager, Pair.report_id), else_=Pair.manager_id))
        .join(User, User.id == partner.user_id)
        .where(member.user_id == link.user_id, Pair.ended_at.is_(None))
        .where(is_manager | ~is_partner_connected)
        .order_by(Pair.started_at, Pair.id)
    )
    return {row.id: row.email for row in rows}


def select_ended_pair_cancellations(link_id: UUID, now: datetime) -> Select[UUID]:
    return (
        select(Meeting.id)
        .join(SyncedEvent, SyncedEvent.meeting_id == Meeting.id)
        .join(Pair, Pair.id == Meeting.pair_id)
        .where(SyncedEvent.link_id == link_id, ~SyncedEvent.is_cancelled, Meeting.ends_at > now)
        .where(Pair.ended_at.is_not(None), Meeting.cancelled_at.is_not(None))
    )


def load_local_meetings(
    session: Session,
    link_id: UUID,
    pair_ids: Collection[UUID],
    listed_event_ids: Collection[str],
    now: datetime,
) -> list[LocalMeeting]:
    """Returns the meetings that lie ahead on either side, and those that ended pairs cancelled."""
    is_ahead = or_(
        Meeting.ends_at > now,
        SyncedEvent.ends_at > now,
        SyncedEvent.external_id.in_(listed_event_ids),
    )
    with_events = select(Meeting, SyncedEvent).outerjoin(
        SyncedEvent, SyncedEvent.meeting_id == Meeting.id
    )
    meeting_ids = union(
        with_events.with_only_columns(Meeting.id).where(Meeting.pair_id.in_(pair_ids), is_ahead),
        select_ended_pair_cancellations(link_id, now),
    )
    rows = session.execute(with_events.where(Meeting.id.in_(meeting_ids)).order_by(Meeting.ends_at))
    return [
        LocalMeeting(
            id=meeting.id,
            pair_id=meeting.pair_id,
            state=get_meeting_state(meeting),
            synced_state=get_synced_state(synced) if synced else None,
            external_id=synced.external_id if synced and synced.link_id == link_id else None,
        )
        for meeting, synced in rows
    ]
