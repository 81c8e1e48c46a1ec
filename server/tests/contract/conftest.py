import pytest

from tests.support import attachments, cascades, goals, meetings, pulses, tasks


@pytest.fixture
def resource_ids(org):
    """The ID of a row that `org.manager` can act on, by parameter or field name."""
    manager = org.manager
    task = tasks.create_task(manager)
    goal = goals.create_goal(manager)
    meeting = meetings.schedule_meeting(org.report)
    past_meeting = meetings.create_past_meeting(org.report, has_generated_notes=True)
    pulse = pulses.request_pulse(org.leader, manager, goals=[goal])
    item_id = meetings.add_agenda_item(manager, meeting, "Hiring")
    ids = {
        "task_id": task["id"],
        "attachment_id": attachments.attach_photo(manager, task)["id"],
        "cascade_id": cascades.SentCascade(org.leader).id,
        "notification_id": manager.execute_sql("SELECT id FROM notifications")[0].id,
        "goal_id": goal["id"],
        "request_id": pulse["id"],
        "question_id": pulse["questions"][0]["id"],
        "schedule_id": pulses.create_schedule(manager, org.report)["id"],
        "meeting_id": meeting["id"],
        "item_id": item_id,
        "after_item_id": item_id,
        "suggestion_id": past_meeting["generatedNotes"]["suggestedTasks"][0]["id"],
        "org_id": manager.org_id,
        "owner_id": manager.id,
        "lead_id": manager.id,
        "recipient_id": org.report.id,
        "recipient_ids": org.report.id,
        "pair_id": org.report.pair_id,
    }
    return {name: str(id) for name, id in ids.items()}
