from functools import partial

import pytest

from tests.support.attachments import attach_photo
from tests.support.cascades import SentCascade, approve_task, list_approval_owner_names, reject_task
from tests.support.notifications import count_notifications
from tests.support.responses import get_error, get_invalid_fields, read_json
from tests.support.simultaneous import run_simultaneously
from tests.support.tasks import complete_task, reopen_task


@pytest.fixture
def cascade(org):
    return SentCascade(org.leader)


@pytest.fixture
def submitted(org, cascade):
    return cascade.complete_task(org.report)


def test_completion_awaits_approval(org, cascade, submitted):
    assert submitted["status"] == "pending_approval"
    assert cascade.get_totals(org.leader)["done"] == 0


def test_approval_increases_the_done_count(org, cascade, submitted):
    assert read_json(approve_task(org.manager, submitted))["status"] == "done"
    assert cascade.get_totals(org.leader) == {"overdue": 0, "notDone": 5, "done": 1}


def test_completion_is_final_where_no_approval_is_required(org):
    cascade = SentCascade(org.leader, requiresApproval=False)

    assert cascade.complete_task(org.report)["status"] == "done"


def test_root_needs_no_approval(create_members):
    leader, report = create_members({"leader": None, "report": "leader"}).values()
    cascade = SentCascade(leader)
    approve_task(leader, cascade.complete_task(report))

    assert cascade.complete_task(leader)["status"] == "done"


def test_rejection_reopens_the_task(org, submitted):
    task = read_json(reject_task(org.manager, submitted))

    assert (task["status"], task["completedAt"]) == ("open", None)


def test_rejection_needs_a_comment(org, submitted):
    assert get_invalid_fields(reject_task(org.manager, submitted, " ")) == ["comment"]


def test_rejection_stays_visible_after_the_next_submission(org, cascade, submitted):
    reject_task(org.manager, submitted, "Blocked")

    approvals = cascade.complete_task(org.report)["approvals"]

    assert [(item["decision"], item["comment"]) for item in approvals] == [
        ("pending", None),
        ("rejected", "Blocked"),
    ]


@pytest.mark.parametrize(("name", "status_code"), [("peer", 404), ("report", 403), ("leader", 403)])
def test_only_the_owners_manager_approves(org, submitted, name, status_code):
    assert approve_task(getattr(org, name), submitted).status_code == status_code


def test_parent_waits_for_its_children(org, cascade, submitted):
    response = complete_task(org.manager, cascade.get_task(org.manager))

    assert get_error(response) == (409, "children_outstanding")


def test_parent_lists_who_is_outstanding(org, cascade, submitted):
    approve_task(org.manager, submitted)

    task = cascade.get_task(org.manager)

    assert task["outstandingCount"] == 1
    assert [owner["displayName"] for owner in task["outstandingOwners"]] == ["peer"]


def test_undo_takes_back_the_approval_request(org, submitted):
    read_json(reopen_task(org.report, submitted, "pending_approval"))

    assert list_approval_owner_names(org.manager) == []


def test_approved_task_cannot_be_undone(org, submitted):
    approve_task(org.manager, submitted)

    assert get_error(reopen_task(org.report, submitted)) == (409, "already_approved")


def test_task_cannot_be_undone_once_its_parent_is_submitted(org):
    cascade = SentCascade(org.leader, requiresApproval=False)
    task = cascade.complete_task(org.other_report)
    cascade.complete_task(org.other_manager)

    assert get_error(reopen_task(org.other_report, task)) == (409, "parent_submitted")


def test_pending_approvals_are_paged_oldest_first(org, cascade, submitted):
    later = cascade.complete_task(org.peer)

    first = read_json(org.manager.get("/approvals", limit=1))
    second = read_json(org.manager.get("/approvals", limit=1, cursor=first["nextCursor"]))

    assert [task["id"] for task in first["items"] + second["items"]] == [
        submitted["id"],
        later["id"],
    ]


def test_pending_approval_shows_its_proof(org, submitted):
    photo = attach_photo(org.report, submitted)

    [task] = read_json(org.manager.get("/approvals"))["items"]

    assert [item["thumbnailUrl"] for item in task["attachments"]] == [photo["thumbnailUrl"]]


@pytest.mark.parametrize(("name", "expected"), [("manager", 1), ("leader", 0)])
def test_pending_count_is_the_callers_own(org, submitted, name, expected):
    assert getattr(org, name).get_snapshot()["pendingApprovalCount"] == expected


def test_each_submission_and_decision_notifies_the_other_side(org, cascade, submitted):
    reject_task(org.manager, submitted)
    approve_task(org.manager, cascade.complete_task(org.report))

    assert count_notifications(org.manager, "approval_requested") == 2
    assert count_notifications(org.report, "approval_decided") == 2


def test_approval_event_goes_to_the_owner_and_the_manager(org, runtime, submitted):
    runtime.dispatcher.messages.clear()

    approve_task(org.manager, submitted)

    assert runtime.dispatcher.get_recipient_ids("approval:changed") == {
        org.report.id,
        org.manager.id,
    }


@pytest.mark.parametrize("second_decision", [approve_task, reject_task])
def test_one_of_two_simultaneous_decisions_wins(org, submitted, second_decision):
    responses = run_simultaneously(
        partial(approve_task, org.manager, submitted),
        partial(second_decision, org.manager, submitted),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_childs_undo_and_parents_completion_exclude_each_other(org):
    for _ in range(8):
        cascade = SentCascade(org.leader, requiresApproval=False)
        child = cascade.complete_task(org.other_report)

        responses = run_simultaneously(
            partial(reopen_task, org.other_report, child),
            partial(complete_task, org.other_manager, cascade.get_task(org.other_manager)),
        )

        assert sorted(response.status_code for response in responses) == [200, 409]


def test_withdrawal_during_a_submission_leaves_no_pending_approval(org):
    for _ in range(5):
        cascade = SentCascade(org.leader)

        run_simultaneously(
            partial(complete_task, org.report, cascade.get_task(org.report)),
            partial(cascade.withdraw, org.leader),
        )

    assert list_approval_owner_names(org.manager) == []
