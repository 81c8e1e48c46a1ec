"""Saves manual notes, and turns suggested tasks into tasks."""

from uuid import UUID

from throughline.core.clock import get_now
from throughline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from throughline.core.member import MemberContext
from throughline.meetings.pairs import lock_meeting, publish_meeting_event
from throughline.meetings.queries import get_meeting
from throughline.meetings.schemas import ManualNotesUpdate, SuggestedTaskAcceptance
from throughline.models.meetings import ManualNotes, SuggestedTask
from throughline.organizations.service import check_pair_member
from throughline.settings import Settings
from throughline.tasks.schemas import TaskCreate
from throughline.tasks.service import insert_task


def save_manual_notes(
    context: MemberContext, settings: Settings, meeting_id: UUID, body: ManualNotesUpdate
) -> None:
    session = context.session
    meeting = lock_meeting(session, meeting_id)
    notes = session.get(ManualNotes, meeting_id) or ManualNotes(meeting_id=meeting_id, text="")
    if notes.text == body.text:
        return
    if notes.text != body.expected_text:
        current = get_meeting(context, settings, meeting_id)
        raise ConflictError("text_changed", "expectedText differs from the stored text", current)
    notes.text, notes.editor_id, notes.updated_at = body.text, context.membership_id, get_now()
    session.add(notes)
    publish_meeting_event(session, "meeting:updated", meeting)


def accept_suggested_task(
    context: MemberContext, meeting_id: UUID, suggestion_id: UUID, body: SuggestedTaskAcceptance
) -> None:
    """A suggestion is an open item, so a pair that has ended can still accept it."""
    meeting = lock_meeting(context.session, meeting_id)
    suggestion = context.session.get(SuggestedTask, suggestion_id)
    if suggestion is None or suggestion.meeting_id != meeting_id:
        raise NotFoundError("Suggested task")
    if suggestion.task_id is not None:
        return
    owner_id, due_date = body.owner_id or suggestion.owner_id, body.due_date or suggestion.due_date
    if owner_id is None:
        raise InvalidFieldError("ownerId", "missing", "The suggestion has no owner; send ownerId")
    if due_date is None:
        raise InvalidFieldError("dueDate", "missing", "The suggestion has no date; send dueDate")
    check_pair_member(meeting.pair, owner_id)
    task = TaskCreate(
        title=suggestion.title, owner_id=owner_id, pair_id=meeting.pair_id, due_date=due_date
    )
    insert_task(context, task)
    suggestion.owner_id, suggestion.due_date, suggestion.task_id = owner_id, due_date, task.id
    publish_meeting_event(context.session, "meeting:updated", meeting)
