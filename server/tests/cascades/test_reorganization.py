import pytest

from tests.support.cascades import SentCascade, approve_task, list_approval_owner_names
from tests.support.notifications import count_notifications
from tests.support.reorganization import change_managers, deactivate_member


def is_child_of(cascade, child_owner, parent_owner):
    return cascade.get_task(child_owner)["parentTaskId"] == cascade.get_task(parent_owner)["id"]


@pytest.fixture
def cascade(org):
    return SentCascade(org.leader)


def test_task_moves_with_its_subtree(org, cascade):
    change_managers({org.manager: org.other_manager})

    assert is_child_of(cascade, org.manager, org.other_manager)
    assert cascade.get_totals(org.other_manager)["notDone"] == 4


def test_task_skips_a_new_manager_who_has_submitted(org, cascade):
    cascade.complete_task(org.admin)

    change_managers({org.report: org.admin})

    assert is_child_of(cascade, org.report, org.leader)


def test_skipped_task_follows_its_owners_manager_to_a_new_line(org, cascade):
    cascade.complete_task(org.peer)
    change_managers({org.report: org.peer})

    change_managers({org.peer: org.other_manager})

    assert is_child_of(cascade, org.report, org.other_manager)


def test_manager_and_report_swap_positions(org, cascade):
    change_managers({org.manager: org.report, org.report: org.leader})

    assert is_child_of(cascade, org.manager, org.report)
    assert cascade.get_totals(org.report)["notDone"] == 2


def test_pending_approval_goes_to_the_new_manager(org, cascade):
    cascade.complete_task(org.report)

    change_managers({org.report: org.other_manager})

    assert list_approval_owner_names(org.manager) == []
    assert list_approval_owner_names(org.other_manager) == ["report"]
    assert count_notifications(org.other_manager, "approval_requested") == 1


def test_only_unfinished_tasks_are_cancelled_outside_the_leaders_line(org, cascade):
    approve_task(org.manager, cascade.complete_task(org.peer))

    change_managers({org.manager: None})

    members = (org.manager, org.report, org.peer)
    assert [bool(cascade.get_task(member)["cancelledAt"]) for member in members] == [
        True,
        True,
        False,
    ]
    assert cascade.get_totals(org.leader) == {"overdue": 0, "notDone": 3, "done": 0}


def test_report_who_stays_in_the_line_keeps_the_task(org, cascade):
    change_managers({org.manager: None, org.report: org.other_manager})

    assert cascade.get_task(org.report)["cancelledAt"] is None
    assert is_child_of(cascade, org.report, org.other_manager)


def test_finished_cascade_keeps_its_tree(org):
    cascade = SentCascade(org.leader, requiresApproval=False)
    for name in ("report", "peer", "other_report", "admin", "manager", "other_manager", "leader"):
        cascade.complete_task(getattr(org, name))

    change_managers({org.report: org.other_manager})

    assert is_child_of(cascade, org.report, org.manager)


def test_deactivation_moves_the_children_up_a_level(org, cascade):
    deactivate_member(org.manager, successor=org.leader)

    assert is_child_of(cascade, org.report, org.leader)
    assert cascade.get_totals(org.leader)["notDone"] == 5


def test_deactivation_hands_children_and_approvals_to_the_successor(org, cascade):
    cascade.complete_task(org.report)

    deactivate_member(org.manager, successor=org.other_manager)

    assert is_child_of(cascade, org.report, org.other_manager)
    assert list_approval_owner_names(org.other_manager) == ["report"]


def test_deactivation_ends_the_persons_pending_approval(org, cascade):
    cascade.complete_task(org.report)

    deactivate_member(org.report, successor=org.manager)

    assert list_approval_owner_names(org.manager) == []


def test_cascade_outlives_its_leader(org, cascade):
    deactivate_member(org.leader, successor=None)

    assert cascade.get_totals(org.manager)["notDone"] == 2


def test_owner_without_a_manager_needs_no_approval(org, cascade):
    cascade.complete_task(org.admin)

    deactivate_member(org.leader, successor=None)

    assert cascade.complete_task(org.admin)["status"] == "done"
