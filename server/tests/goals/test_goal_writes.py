from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.support.goals import build_goal_body, create_goal, edit_goal, get_goal, record_value
from tests.support.responses import get_error, get_field_error, read_json
from tests.support.servers import wait_until
from tests.support.teams import get_team_figures
from throughline.goals import service
from throughline.goals.schemas import GoalEdit

FIND_WAITING_LOCK = text("""
    SELECT true FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'
""")


def test_creator_edits_a_goal(org):
    goal = create_goal(org.manager, org.report)

    assert read_json(edit_goal(org.manager, goal, name="New"))["name"] == "New"


def test_owner_who_is_not_the_creator_cannot_edit(org):
    goal = create_goal(org.manager, org.report)

    assert get_error(edit_goal(org.report, goal, name="New")) == (403, "not_permitted")


def test_only_the_creator_deletes_a_goal(org):
    goal = create_goal(org.manager, org.report)

    assert get_error(org.report.delete(f"/goals/{goal['id']}")) == (403, "not_permitted")


@pytest.mark.parametrize(("field", "value"), [("type", "percent"), ("currencyCode", "SEK")])
def test_type_and_currency_cannot_change(org, field, value):
    response = edit_goal(org.report, create_goal(org.report), **{field: value})

    assert get_field_error(response) == (field, "extra_forbidden")


def test_owner_must_be_the_caller_or_a_partner(org):
    response = org.report.post("/goals", build_goal_body(org.peer))

    assert get_field_error(response) == ("ownerId", "owner_not_in_pair")


def test_parent_must_be_public(org):
    parent = create_goal(org.report, pair_id=org.report.pair_id)

    response = org.report.post("/goals", build_goal_body(org.report, parent=parent))

    assert get_field_error(response) == ("parentGoalId", "parent_not_public")


def test_parent_in_another_organization_is_unknown(org, outsider):
    response = org.report.post("/goals", build_goal_body(org.report, parent=create_goal(outsider)))

    assert get_field_error(response) == ("parentGoalId", "unknown_goal")


@pytest.mark.parametrize("depth", [0, 1, 3])
def test_parent_cycle_is_refused(org, depth):
    root = descendant = create_goal(org.manager)
    for _ in range(depth):
        descendant = create_goal(org.report, parent=descendant)

    response = edit_goal(org.manager, root, parentGoalId=descendant["id"])

    assert get_field_error(response) == ("parentGoalId", "parent_cycle")


def test_concurrent_edits_cannot_form_a_cycle(org, runtime, owner_connection):
    first, second = create_goal(org.report), create_goal(org.peer)
    body = GoalEdit(
        name="First",
        start_value=0,
        target_value=1,
        due_date="2030-01-01",
        parent_goal_id=second["id"],
    )

    with ThreadPoolExecutor(1) as executor, runtime.begin_as_member(org.report.id) as context:
        service.edit_goal(context, UUID(first["id"]), body)
        opposite_edit = executor.submit(edit_goal, org.peer, second, parentGoalId=first["id"])
        wait_until(lambda: owner_connection.scalar(FIND_WAITING_LOCK))

    assert get_field_error(opposite_edit.result()) == ("parentGoalId", "parent_cycle")


def test_deleting_a_parent_detaches_children_that_the_caller_cannot_read(org):
    parent = create_goal(org.leader)
    child = create_goal(org.report, parent=parent, pair_id=org.report.pair_id)

    assert org.leader.delete(f"/goals/{parent['id']}").status_code == 204
    assert get_goal(org.report, child)["parent"] is None


def test_deleted_goal_leaves_the_counts(org):
    goal = create_goal(org.report)
    record_value(org.report, goal, "5", "at_risk")

    org.report.delete(f"/goals/{goal['id']}")

    assert get_team_figures(org.leader)["atRisk"] == 0


def test_new_primary_goal_replaces_the_previous_one(org):
    goals = [create_goal(org.manager), create_goal(org.manager)]

    for goal in goals:
        read_json(org.manager.put(f"/goals/{goal['id']}/primary"))

    assert [get_goal(org.manager, goal)["isPrimary"] for goal in goals] == [False, True]


def test_primary_goal_can_be_unmarked(org):
    path = f"/goals/{create_goal(org.manager)['id']}/primary"
    org.manager.put(path)

    assert read_json(org.manager.delete(path))["isPrimary"] is False


def test_private_goal_cannot_be_primary(org):
    goal = create_goal(org.manager, pair_id=org.manager.pair_id)

    assert org.manager.put(f"/goals/{goal['id']}/primary").status_code == 403


def test_member_without_reports_has_no_primary_goal(org):
    assert org.report.put(f"/goals/{create_goal(org.report)['id']}/primary").status_code == 403
