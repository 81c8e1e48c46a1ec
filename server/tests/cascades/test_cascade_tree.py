from uuid import uuid4

import pytest

from tests.support.attachments import attach_photo, upload_file
from tests.support.cascades import (
    SentCascade,
    approve_task,
    build_cascade_body,
    list_approval_owner_names,
)
from tests.support.notifications import count_notifications
from tests.support.responses import get_error, read_json
from tests.support.tasks import complete_task, postpone_task


def list_owner_names(page):
    return [node["owner"]["displayName"] for node in page["items"]]


def test_recipient_count_is_everyone_below_the_leader(org):
    assert read_json(org.leader.get("/cascades/recipients")) == {"count": 6}


def test_manager_with_a_manager_cannot_send(org):
    assert get_error(org.manager.post("/cascades", build_cascade_body())) == (403, "not_permitted")


def test_tasks_mirror_the_reporting_line(org):
    cascade = SentCascade(org.leader)

    assert cascade.get_task(org.report)["parentTaskId"] == cascade.get_task(org.manager)["id"]
    assert cascade.get_task(org.manager)["parentTaskId"] == cascade.get_task(org.leader)["id"]


def test_deactivated_person_gets_no_task(org, owner_connection):
    owner_connection.exec_driver_sql(
        "UPDATE memberships SET active = false WHERE display_name = 'peer'"
    )

    assert SentCascade(org.leader).get_totals(org.leader)["notDone"] == 5


def test_everyone_but_the_leader_is_notified(org):
    SentCascade(org.leader)

    counts = {
        name: count_notifications(member, "task_assigned") for name, member in vars(org).items()
    }

    assert counts == dict.fromkeys(vars(org), 1) | {"leader": 0}


def test_leader_does_not_follow_the_tasks(org):
    assert SentCascade(org.leader).get_task(org.report)["followers"] == []


def test_repeated_send_creates_one_cascade(org):
    for _ in range(2):
        read_json(
            org.leader.post("/cascades", build_cascade_body(), headers={"Idempotency-Key": "a"})
        )

    assert len(read_json(org.leader.get("/cascades"))["items"]) == 1


def test_detail_opens_at_the_callers_own_task(org):
    detail = SentCascade(org.leader).get_detail(org.manager)

    assert detail["node"]["owner"]["displayName"] == "manager"
    assert list_owner_names(detail["children"]) == ["peer", "report"]


def test_detail_opens_at_a_task_below_the_caller(org):
    cascade = SentCascade(org.leader)

    detail = cascade.get_detail(org.leader, taskId=cascade.get_task(org.other_manager)["id"])

    assert detail["node"]["totals"] == {"overdue": 0, "notDone": 1, "done": 0}


def test_each_child_has_the_totals_of_its_subtree(org):
    children = SentCascade(org.leader).get_detail(org.leader)["children"]["items"]

    assert [child["totals"]["notDone"] for child in children] == [0, 2, 1]


def test_children_are_paged_by_name(org):
    path = f"/tasks/{SentCascade(org.leader).get_task(org.leader)['id']}/children"

    first = read_json(org.leader.get(path, limit=2))
    second = read_json(org.leader.get(path, limit=2, cursor=first["nextCursor"]))

    assert list_owner_names(first) + list_owner_names(second) == [
        "admin",
        "manager",
        "other_manager",
    ]


def test_node_counts_its_photos(org):
    cascade = SentCascade(org.leader)
    attach_photo(org.report, cascade.get_task(org.report))
    upload_file(org.report, cascade.get_task(org.report))

    node = cascade.get_detail(org.manager)["children"]["items"][1]

    assert (node["photoCount"], node["attachmentCount"]) == (1, 2)


def test_late_task_that_awaits_approval_is_overdue(org):
    cascade = SentCascade(org.leader, dueDate="2020-01-01")
    cascade.complete_task(org.report)

    node = cascade.get_detail(org.report)["node"]

    assert (node["state"], node["status"]) == ("overdue", "pending_approval")
    assert cascade.get_totals(org.manager) == {"overdue": 2, "notDone": 0, "done": 0}


def test_postpone_keeps_the_cascades_due_date(org):
    cascade = SentCascade(org.leader)

    postpone_task(org.leader, cascade.get_task(org.leader), "2030-04-01")

    assert cascade.get_detail(org.leader)["dueDate"] == "2030-03-10"


def test_cascades_are_paged_latest_first(org):
    older, newer = SentCascade(org.leader), SentCascade(org.leader)

    first = read_json(org.report.get("/cascades", limit=1))
    second = read_json(org.report.get("/cascades", limit=1, cursor=first["nextCursor"]))

    assert [item["id"] for item in first["items"] + second["items"]] == [newer.id, older.id]


def test_edit_changes_every_task_of_the_cascade(org):
    cascade = SentCascade(org.leader)
    expected_text = {"title": "Check fire exits", "description": ""}
    body = {"title": "Check all exits", "description": "", "expectedText": expected_text}

    org.leader.patch(f"/tasks/{cascade.get_task(org.leader)['id']}", body)

    assert cascade.get_task(org.report)["title"] == "Check all exits"


def test_cascade_task_cannot_be_deleted(org):
    task = SentCascade(org.leader).get_task(org.report)

    assert get_error(org.leader.delete(f"/tasks/{task['id']}")) == (403, "not_permitted")


def test_unknown_cascade_answers_404(org):
    assert org.leader.get(f"/cascades/{uuid4()}").status_code == 404


@pytest.fixture
def withdrawn(org):
    """`report` is approved and `peer` awaits approval when the leader withdraws."""
    cascade = SentCascade(org.leader)
    approve_task(org.manager, cascade.complete_task(org.report))
    cascade.complete_task(org.peer)
    read_json(cascade.withdraw(org.leader))
    return cascade


def test_withdrawal_leaves_only_done_tasks_in_the_totals(org, withdrawn):
    assert withdrawn.get_totals(org.leader) == {"overdue": 0, "notDone": 0, "done": 1}


def test_withdrawal_keeps_the_way_to_done_tasks(org, withdrawn):
    assert list_owner_names(withdrawn.get_detail(org.leader)["children"]) == ["manager"]


@pytest.mark.parametrize("path", ["/tasks", "/cascades"])
def test_cancelled_task_leaves_the_lists(org, withdrawn, path):
    assert read_json(org.peer.get(path))["items"] == []


def test_withdrawal_ends_pending_approvals(org, withdrawn):
    assert list_approval_owner_names(org.manager) == []


def test_cancelled_task_cannot_be_completed(org, withdrawn):
    response = complete_task(org.admin, withdrawn.get_task(org.admin))

    assert get_error(response) == (409, "task_cancelled")


def test_second_withdrawal_answers_409(org, withdrawn):
    assert get_error(withdrawn.withdraw(org.leader)) == (409, "cascade_finished")


def test_only_the_leader_withdraws(org):
    assert get_error(SentCascade(org.leader).withdraw(org.manager)) == (403, "not_permitted")
