from datetime import datetime

import pytest

from tests.support.responses import get_error, get_invalid_fields, read_json
from tests.support.tasks import (
    build_task_body,
    complete_task,
    create_task,
    postpone_task,
    reopen_task,
)
from throughline.core.clock import get_now


def edit_task(member, task, title):
    expected_text = {"title": task["title"], "description": task["description"]}
    body = {"title": title, "description": "", "expectedText": expected_text}
    return member.patch(f"/tasks/{task['id']}", body)


def test_title_is_trimmed(org):
    assert create_task(org.report, title="  Call Ada \n")["title"] == "Call Ada"


def test_creator_follows_a_task_of_someone_else(org):
    task = create_task(org.manager, org.report)

    assert [follower["id"] for follower in task["followers"]] == [str(org.manager.id)]


def test_report_assigns_a_task_to_their_manager(org):
    assert create_task(org.report, org.manager)["owner"]["id"] == str(org.manager.id)


def test_owner_outside_the_creators_pairs_is_refused(org):
    assert get_invalid_fields(org.report.post("/tasks", build_task_body(org.peer))) == ["ownerId"]


def test_owner_outside_the_private_pair_is_refused(org):
    body = build_task_body(org.peer, pair_id=org.report.pair_id)

    assert get_invalid_fields(org.manager.post("/tasks", body)) == ["ownerId"]


def test_due_date_in_year_9999_is_refused(org):
    body = build_task_body(org.report, dueDate="9999-12-31")

    assert get_invalid_fields(org.report.post("/tasks", body)) == ["dueDate"]


def test_reused_client_id_answers_409(org):
    body = build_task_body(org.report, id=create_task(org.report)["id"])

    assert get_error(org.report.post("/tasks", body)) == (409, "duplicate_id")


def test_client_timestamp_is_capped_at_the_server_clock(org):
    task = create_task(org.report, clientTimestamp="2099-01-01T00:00:00Z")

    assert datetime.fromisoformat(task["createdAt"]) <= get_now()


def test_creator_edits_the_title(org):
    task = create_task(org.manager, org.report)

    assert read_json(edit_task(org.manager, task, "Recount"))["title"] == "Recount"


def test_owner_who_is_not_the_creator_cannot_edit(org):
    task = create_task(org.manager, org.report)

    assert edit_task(org.report, task, "Recount").status_code == 403


def test_edit_of_stale_text_answers_409(org):
    task = create_task(org.report)
    edit_task(org.report, task, "First edit")

    assert get_error(edit_task(org.report, task, "Second edit")) == (409, "text_changed")


def test_owner_completes_a_task(org):
    assert read_json(complete_task(org.report, create_task(org.report)))["status"] == "done"


def test_manager_cannot_complete_a_reports_task(org):
    assert complete_task(org.manager, create_task(org.manager, org.report)).status_code == 403


def test_undo_reopens_a_task(org):
    task = read_json(complete_task(org.report, create_task(org.report)))

    reopened = read_json(reopen_task(org.report, task))

    assert (reopened["status"], reopened["completedAt"]) == ("open", None)


def test_stale_expected_status_answers_409(org):
    task = create_task(org.report)
    complete_task(org.report, task)

    assert get_error(complete_task(org.report, task)) == (409, "status_changed")


def test_postpone_appends_to_the_history(org):
    task = read_json(postpone_task(org.report, create_task(org.report), "2030-03-15"))

    task = read_json(postpone_task(org.leader, task, "2030-03-20"))

    assert [(item["fromDate"], item["toDate"]) for item in task["postpones"]] == [
        ("2030-03-15", "2030-03-20"),
        ("2030-03-10", "2030-03-15"),
    ]


@pytest.mark.parametrize("to_date", ["2030-03-08", "2030-03-10"])
def test_postpone_needs_a_later_date(org, to_date):
    response = postpone_task(org.report, create_task(org.report), to_date)

    assert get_invalid_fields(response) == ["toDate"]


def test_postpone_needs_a_reason(org):
    response = postpone_task(org.report, create_task(org.report), "2030-03-15", reason=" ")

    assert get_invalid_fields(response) == ["reason"]


def test_stale_postpone_answers_409_with_the_server_version(org):
    task = create_task(org.report)
    postpone_task(org.manager, task, "2030-03-20")

    response = postpone_task(org.report, task, "2030-03-12")

    assert get_error(response) == (409, "due_date_changed")
    assert response.json()["current"]["dueDate"] == "2030-03-20"


def test_done_task_cannot_be_postponed(org):
    task = read_json(complete_task(org.report, create_task(org.report)))

    assert get_error(postpone_task(org.report, task, "2030-03-15")) == (409, "status_changed")


def test_creator_deletes_a_task(org):
    task = create_task(org.manager, org.report)

    org.manager.delete(f"/tasks/{task['id']}")

    assert org.report.get(f"/tasks/{task['id']}").status_code == 404


def test_owner_who_is_not_the_creator_cannot_delete(org):
    task = create_task(org.manager, org.report)

    assert org.report.delete(f"/tasks/{task['id']}").status_code == 403
