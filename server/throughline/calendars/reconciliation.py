"""Reconciles one calendar with its pairs' meetings. No transaction spans an HTTP request."""

from collections.abc import Callable
from dataclasses import asdict, dataclass, replace
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy.orm import Session

from throughline.calendars.queries import (
    LocalMeeting,
    get_meeting_state,
    is_event_synced,
    load_local_meetings,
    load_partner_emails,
)
from throughline.core.clock import get_now
from throughline.core.runtime import Runtime
from throughline.gateways.calendar import (
    CalendarClient,
    CalendarEvent,
    EventState,
    RequestRejectedError,
)
from throughline.meetings.pairs import lock_meeting, lock_pair, publish_meeting_event
from throughline.models.accounts import User
from throughline.models.calendars import CalendarLink, SyncedEvent
from throughline.models.meetings import Meeting

SYNC_WINDOW = timedelta(weeks=8)

logger = structlog.get_logger()


def merge_states(base: EventState, local: EventState, remote: EventState) -> EventState:
    """Takes what the calendar changed since `base` from `remote`, and the rest from `local`."""
    is_rescheduled = replace(remote, call_url=base.call_url) != base
    call_url = remote.call_url if remote.call_url != base.call_url else local.call_url
    return replace(remote if is_rescheduled else local, call_url=call_url)


def find_existing_event(
    meeting: LocalMeeting, events: list[CalendarEvent], pair_id_by_event_id: dict[str, UUID]
) -> CalendarEvent | None:
    """Finds the event of a meeting that was synced through an earlier link, or entered twice."""
    for event in events:
        if event.client_key == meeting.id.hex:
            return event
    known_states = [meeting.state, meeting.synced_state]
    start_times = {state.starts_at for state in known_states if state and not state.is_cancelled}
    for event in events:
        is_of_pair = pair_id_by_event_id.get(event.id) == meeting.pair_id
        if is_of_pair and event.state.starts_at in start_times:
            return event
    return None


@dataclass(frozen=True)
class Reconciler:
    """Calls `renew_lease` before each single-event request, because a first sync makes many."""

    runtime: Runtime
    link: CalendarLink
    client: CalendarClient
    renew_lease: Callable[[], None]

    def reconcile_calendar(self) -> None:
        now = get_now()
        events = {event.id: event for event in self.client.list_events(now, now + SYNC_WINDOW)}
        with self.runtime.begin_as_system() as session:
            own_email = session.get_one(User, self.link.user_id).email
            partner_emails = load_partner_emails(session, self.link)
            meetings = load_local_meetings(session, self.link.id, partner_emails, events, now)
        pair_id_by_guests = {
            frozenset([email]): pair_id for pair_id, email in partner_emails.items()
        }
        pair_id_by_event_id = {
            event.id: pair_id
            for event in events.values()
            if (pair_id := pair_id_by_guests.get(event.guest_emails - {own_email}))
        }

        for meeting in meetings:
            if meeting.external_id is not None:
                event = events.pop(meeting.external_id, None)
                self.sync_linked_meeting(meeting, meeting.external_id, event)
        for meeting in meetings:
            if meeting.external_id is not None:
                continue
            if event := find_existing_event(meeting, list(events.values()), pair_id_by_event_id):
                self.sync_event(meeting, events.pop(event.id))
            elif not meeting.state.is_cancelled and meeting.state.starts_at < now + SYNC_WINDOW:
                self.export_meeting(meeting, partner_emails[meeting.pair_id])
        for event in events.values():
            if event.id in pair_id_by_event_id:
                self.import_event(event, pair_id_by_event_id[event.id])

    def sync_linked_meeting(
        self, meeting: LocalMeeting, external_id: str, event: CalendarEvent | None
    ) -> None:
        """An event that is not listed was either deleted or moved out of the window."""
        if event is None:
            if meeting.synced_state and meeting.synced_state.is_cancelled:
                return
            self.renew_lease()
            event = self.client.fetch_event(external_id)
        if event is None:
            self.store_result(meeting, external_id, None)
        else:
            self.sync_event(meeting, event)

    def sync_event(self, meeting: LocalMeeting, event: CalendarEvent) -> None:
        # Without an earlier sync, the calendar decides the time and either side can add the link.
        base = meeting.synced_state or replace(meeting.state, call_url=None, is_cancelled=False)
        merged = merge_states(base, meeting.state, event.state)
        result = event if merged == event.state else self.push_state(event, merged)
        is_in_sync = meeting.state == meeting.synced_state == event.state
        if not is_in_sync or meeting.external_id is None:
            self.store_result(meeting, event.id, result)

    def push_state(self, event: CalendarEvent, state: EventState) -> CalendarEvent | None:
        """Returns the event as the calendar then has it. A guest's change can be refused."""
        self.renew_lease()
        try:
            if state.is_cancelled:
                self.client.delete_event(event.id)
                return None
            return self.client.update_event(event, state)
        except RequestRejectedError as error:
            logger.warning("calendar_change_rejected", status_code=error.status_code)
            return event

    def export_meeting(self, meeting: LocalMeeting, guest_email: str) -> None:
        self.renew_lease()
        try:
            event = self.client.create_event(meeting.id, meeting.state, guest_email)
        except RequestRejectedError as error:
            logger.warning("calendar_event_rejected", status_code=error.status_code)
            return
        self.store_result(meeting, event.id if event else meeting.id.hex, event)

    def import_event(self, event: CalendarEvent, pair_id: UUID) -> None:
        meeting = Meeting(
            id=uuid4(),
            pair_id=pair_id,
            starts_at=event.state.starts_at,
            ends_at=event.state.ends_at,
            call_url=event.state.call_url,
        )
        with self.runtime.begin_as_system() as session:
            lock_pair(session, pair_id)
            # The event can belong to an ended pair of the same two people.
            if is_event_synced(session, self.link.id, event.id):
                return
            session.add(meeting)
            session.flush()
            self.store_synced_state(session, meeting.id, event.id, event.state)
            publish_meeting_event(session, "meeting:updated", meeting)

    def store_result(
        self, local: LocalMeeting, external_id: str, event: CalendarEvent | None
    ) -> None:
        """Applies the event to the meeting. A change made in the app meanwhile syncs next time."""
        remote = event.state if event else replace(local.state, is_cancelled=True)
        with self.runtime.begin_as_system() as session:
            meeting = lock_meeting(session, local.id)
            current = get_meeting_state(meeting)
            merged = merge_states(local.state, current, remote)
            if merged != current:
                meeting.starts_at, meeting.ends_at = merged.starts_at, merged.ends_at
                meeting.call_url = merged.call_url
                meeting.cancelled_at = get_now() if merged.is_cancelled else None
                publish_meeting_event(session, "meeting:updated", meeting)
            self.store_synced_state(session, meeting.id, external_id, remote)

    def store_synced_state(
        self, session: Session, meeting_id: UUID, external_id: str, state: EventState
    ) -> None:
        session.merge(
            SyncedEvent(
                meeting_id=meeting_id,
                link_id=self.link.id,
                external_id=external_id,
                **asdict(state),
            )
        )
