import pytest
from sqlalchemy import update

from tests.support.cascades import SentCascade, approve_task, list_approval_owner_names
from tests.support.notifications import count_notifications
from throughline.cascades.reorganization import apply_deactivation, apply_manager_changes
from throughline.models.organizations import Membership
from throughline.organizations.reporting_lines import sync_reporting_lines


def change_managers(manager_by_member):
    first_member = next(iter(manager_by_member))
    with first_member.runtime.begin_as_system() as session:
        for member, manager in manager_by_member.items():
            session.get_one(Membership, member.id).manager_id = manager and manager.id
        sync_reporting_lines(session, first_member.org_id)
        apply_manager_changes(
            session, first_member.org_id, [member.id for member in manager_by_member]
        )


def deactivate(member, *, successor):
    with member.runtime.begin_as_system() as session:
        session.get_one(Membership, member.id).active = False
        session.execute(
            update(Membership)
            .where(Membership.manager_id == member.id)
            .values(manager_id=successor and successor.id)
        )
        sync_reporting_lines(session, member.org_id)
        apply_deactivation(session, member.org_id, member.id)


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


def test_manager_and_report_swap_places(org, cascade):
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
    deactivate(org.manager, successor=org.leader)

    assert is_child_of(cascade, org.report, org.leader)
    assert cascade.get_totals(org.leader)["notDone"] == 5


def test_deactivation_hands_children_and_approvals_to_the_successor(org, cascade):
    cascade.complete_task(org.report)

    deactivate(org.manager, successor=org.other_manager)

    assert is_child_of(cascade, org.report, org.other_manager)
    assert list_approval_owner_names(org.other_manager) == ["report"]


def test_deactivation_ends_the_persons_pending_approval(org, cascade):
    cascade.complete_task(org.report)

    deactivate(org.report, successor=org.manager)

    assert list_approval_owner_names(org.manager) == []


def test_cascade_outlives_its_leader(org, cascade):
    deactivate(org.leader, successor=None)

    assert cascade.get_totals(org.manager)["notDone"] == 2


def test_owner_without_a_manager_needs_no_approval(org, cascade):
    cascade.complete_task(org.admin)

    deactivate(org.leader, successor=None)

    assert cascade.complete_task(org.admin)["status"] == "done"
