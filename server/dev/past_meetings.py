"""Creates meetings that have already ended, which the API refuses to schedule."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.mocks.meeting_notes import build_meeting_notes
from throughline.core.runtime import Runtime
from throughline.meetings.notetaker_steps import load_meeting_facts
from throughline.meetings.summaries import MeetingNotesOutput, store_generated_notes
from throughline.models.meetings import Meeting


def seed_past_meeting(
    runtime: Runtime, pair_id: UUID, starts_at: datetime, *, has_generated_notes: bool
) -> UUID:
    meeting = Meeting(
        id=uuid4(),
        pair_id=pair_id,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=30),
        notetaker_status="ready" if has_generated_notes else "none",
    )
    with runtime.begin_as_system() as session:
        session.add(meeting)
        session.flush()
        if has_generated_notes:
            facts = load_meeting_facts(session, meeting)
            # Due dates count from a later day, so that an accepted task is not overdue.
            anchor_date = starts_at.date() + timedelta(weeks=2)
            notes = build_meeting_notes(facts.language, facts.report_name, anchor_date)
            output = MeetingNotesOutput.model_validate(notes)
            store_generated_notes(session, meeting, facts.language, output)
    return meeting.id
