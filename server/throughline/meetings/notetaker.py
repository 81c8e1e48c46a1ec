"""Accepts notetaker requests, and records the notetaker's status on the meeting."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.errors import ConflictError
from throughline.core.member import MemberContext
from throughline.core.outbox import enqueue_job
from throughline.gateways.call_links import parse_call_link
from throughline.meetings.pairs import get_member_ids, publish_meeting_event
from throughline.meetings.queries import is_notetaker_configured
from throughline.meetings.service import lock_upcoming_meeting
from throughline.models.meetings import Meeting, NotetakerFailure, NotetakerRun, NotetakerStatus
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.settings import Settings

ADVANCE_RUN_JOB = "meetings.advance_notetaker_run"
START_TIMEOUT = timedelta(minutes=5)


def set_notetaker_status(
    session: Session,
    meeting: Meeting,
    status: NotetakerStatus,
    failure: NotetakerFailure | None = None,
) -> None:
    """Runs under SYSTEM_ROLE."""
    meeting.notetaker_status, meeting.notetaker_failure = status, failure
    publish_meeting_event(session, "meeting:notetaker-status", meeting)


def request_notetaker(context: MemberContext, settings: Settings, meeting_id: UUID) -> None:
    """Changes nothing while a notetaker is at work, or once its notes exist."""
    session = context.session
    meeting = lock_upcoming_meeting(session, meeting_id)
    if not is_notetaker_configured(settings):
        raise ConflictError("notetaker_not_configured", "NOTETAKER or LANGUAGE_MODEL is not set")
    if meeting.notetaker_status not in ("none", "failed"):
        return
    link = parse_call_link(meeting.call_url)
    if link is None:
        raise ConflictError("call_url_unsupported", "callUrl is not a Meet or Teams link")
    run = NotetakerRun(
        id=uuid4(), meeting_id=meeting.id, call_url=link.url, deadline_at=get_now() + START_TIMEOUT
    )
    # The requester's own notification has no actor, because an actor is never notified.
    drafts = [
        NotificationDraft(
            member_id,
            meeting.id,
            actor_id=None if member_id == context.membership_id else context.membership_id,
            occurrence=str(run.id),
        )
        for member_id in get_member_ids(session, meeting.pair_id)
    ]
    with use_system_role(session):
        session.add(run)
        set_notetaker_status(session, meeting, "requested")
        send_notifications(session, "notetaker_requested", drafts)
    enqueue_job(session, ADVANCE_RUN_JOB, run_id=run.id)
