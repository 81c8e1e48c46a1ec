"""A pair that has ended finishes its open items, and starts no new ones."""

from tests.support.goals import build_goal_body
from tests.support.meetings import create_past_meeting, get_meeting_path
from tests.support.reorganization import change_manager
from tests.support.responses import get_invalid_fields, read_json
from tests.support.tasks import build_task_body


def test_former_manager_cannot_assign_a_task(org):
    change_manager(org.report, org.other_manager)

    response = org.manager.post("/tasks", build_task_body(org.report, pair_id=org.report.pair_id))

    assert get_invalid_fields(response) == ["pairId"]


def test_former_manager_cannot_assign_a_goal(org):
    change_manager(org.report, org.other_manager)

    response = org.manager.post("/goals", build_goal_body(org.report, pair_id=org.report.pair_id))

    assert get_invalid_fields(response) == ["pairId"]


def test_suggested_task_can_still_be_accepted(org):
    meeting = create_past_meeting(org.report, has_generated_notes=True)
    suggestion = meeting["generatedNotes"]["suggestedTasks"][0]
    change_manager(org.report, org.other_manager)

    org.report.post(get_meeting_path(meeting, f"/suggested-tasks/{suggestion['id']}/accept"), {})

    [task] = read_json(org.report.get("/tasks"))["items"]
    assert task["title"] == suggestion["title"]
