from functools import partial

import pytest

from tests.support.meetings import (
    create_past_meeting,
    get_meeting,
    get_meeting_path,
    save_notes,
    schedule_meeting,
)
from tests.support.responses import get_error, get_invalid_fields, read_json
from tests.support.simultaneous import run_simultaneously


@pytest.fixture
def meeting(org):
    return create_past_meeting(org.report, has_generated_notes=True)


def accept_suggestion(member, meeting, index, **body):
    suggestion = meeting["generatedNotes"]["suggestedTasks"][index]
    return member.post(
        get_meeting_path(meeting, f"/suggested-tasks/{suggestion['id']}/accept"), body
    )


def test_partner_reads_saved_notes(org, meeting):
    save_notes(org.report, meeting, "First")
    save_notes(org.report, meeting, "Second", "First")

    assert get_meeting(org.manager, meeting)["manualNotes"]["text"] == "Second"


def test_stale_notes_do_not_overwrite(org, meeting):
    save_notes(org.manager, meeting, "Theirs")

    response = save_notes(org.report, meeting, "Mine")

    assert get_error(response) == (409, "text_changed")
    assert response.json()["current"]["manualNotes"]["text"] == "Theirs"


def test_notes_at_the_length_limit_are_saved(org, meeting):
    assert save_notes(org.report, meeting, "å" * 100_000).status_code == 200


def test_notes_over_the_length_limit_are_refused(org, meeting):
    assert get_invalid_fields(save_notes(org.report, meeting, "å" * 100_001)) == ["text"]


def test_meeting_links_to_the_previous_one_with_notes(org, meeting):
    schedule_meeting(org.report, days=1)

    upcoming = schedule_meeting(org.report, days=8)

    assert upcoming["previousMeetingWithNotes"]["id"] == meeting["id"]


def test_accepting_creates_a_pair_task_with_the_suggested_owner_and_date(org, meeting):
    suggestion = meeting["generatedNotes"]["suggestedTasks"][0]

    accepted = read_json(accept_suggestion(org.manager, meeting, 0))

    [task] = read_json(org.report.get("/tasks"))["items"]
    assert task["id"] == accepted["generatedNotes"]["suggestedTasks"][0]["taskId"]
    assert (task["title"], task["dueDate"]) == (suggestion["title"], suggestion["dueDate"])
    assert task["pairId"] == str(org.report.pair_id)


def test_concurrent_acceptances_create_one_task(org, meeting):
    responses = run_simultaneously(
        partial(accept_suggestion, org.manager, meeting, 0),
        partial(accept_suggestion, org.report, meeting, 0),
    )

    assert all(response.is_success for response in responses)
    assert len(org.report.execute_sql("SELECT id FROM tasks")) == 1


def test_accepting_asks_for_a_missing_owner(org, meeting):
    response = accept_suggestion(org.manager, meeting, 2, dueDate="2030-01-15")

    assert get_invalid_fields(response) == ["ownerId"]


def test_accepting_asks_for_a_missing_date(org, meeting):
    response = accept_suggestion(org.manager, meeting, 2, ownerId=str(org.report.id))

    assert get_invalid_fields(response) == ["dueDate"]


def test_accepting_takes_the_missing_owner_and_date(org, meeting):
    accept_suggestion(org.manager, meeting, 2, ownerId=str(org.report.id), dueDate="2030-01-15")

    [task] = read_json(org.report.get("/tasks"))["items"]
    assert task["dueDate"] == "2030-01-15"


def test_accepting_refuses_an_owner_outside_the_pair(org, meeting):
    response = accept_suggestion(org.manager, meeting, 0, ownerId=str(org.peer.id))

    assert get_invalid_fields(response) == ["ownerId"]
