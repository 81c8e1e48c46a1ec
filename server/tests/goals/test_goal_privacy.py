"""Row-level security on goals, through the API and by direct SQL."""

import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.goals import create_goal, list_goal_names, record_value
from tests.support.members import MANAGER_BY_NAME, find_readers
from tests.support.reorganization import change_manager
from tests.support.teams import get_team_figures

NON_MEMBERS = ["other_manager", "admin", "leader", "peer"]


@pytest.fixture
def private_goal(org):
    goal = create_goal(org.report, pair_id=org.report.pair_id)
    record_value(org.report, goal, "50", "at_risk")
    return goal


@pytest.mark.parametrize("table", ["goals", "goal_updates"])
def test_check_7_direct_sql_finds_a_private_goal_for_the_pair_only(org, private_goal, table):
    assert find_readers(org, table) == {"report", "manager"}


@pytest.mark.parametrize("name", NON_MEMBERS)
def test_check_7_private_goal_is_absent_from_every_list(org, private_goal, name):
    for scope in ("mine", "team", "public"):
        for params in ({}, {"ownerId": str(org.report.id)}, {"search": "Loyalty"}):
            assert list_goal_names(getattr(org, name), scope, **params) == []


@pytest.mark.parametrize("suffix", ["", "/updates", "/children"])
def test_private_goal_is_not_found_from_outside(org, private_goal, suffix):
    assert org.leader.get(f"/goals/{private_goal['id']}{suffix}").status_code == 404


def test_org_chart_never_counts_a_private_goal(org, private_goal):
    assert get_team_figures(org.manager)["atRisk"] == 0


def test_new_manager_reads_nothing_of_the_old_pair(org, private_goal):
    change_manager(org.report, org.other_manager)

    assert find_readers(org, "goals") == {"report", "manager"}


def test_event_of_a_private_goal_stays_in_the_pair(org, runtime, private_goal):
    assert runtime.dispatcher.get_recipient_ids("goal:updated") == {org.report.id, org.manager.id}


def test_event_of_a_public_goal_goes_up_the_reporting_line(org, runtime):
    create_goal(org.report)

    recipient_ids = runtime.dispatcher.get_recipient_ids("goal:updated")

    assert recipient_ids == {org.report.id, org.manager.id, org.leader.id}


@pytest.mark.parametrize("table", ["goals", "goal_updates"])
def test_public_goal_is_readable_by_its_organization_only(org, outsider, table):
    record_value(org.report, create_goal(org.report), "5")

    assert find_readers(org, table) == set(MANAGER_BY_NAME)
    assert outsider.execute_sql(f"TABLE {table}") == []


def test_statistics_are_readable_by_the_member_and_everyone_above(org):
    create_goal(org.report)

    assert find_readers(org, "member_statistics") == {"report", "manager", "leader"}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE goals SET name = 'x'",
        "DELETE FROM goals",
        "UPDATE goal_updates SET value = 1",
        "DELETE FROM goal_updates",
    ],
)
def test_readers_cannot_write(org, private_goal, statement):
    record_value(org.report, create_goal(org.report), "5")

    assert [getattr(org, name).execute_sql(statement) for name in NON_MEMBERS] == [0, 0, 0, 0]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE goals SET pair_id = NULL",
        "UPDATE goals SET type = 'percent'",
        "UPDATE member_statistics SET at_risk_count = 0",
    ],
)
def test_fixed_and_derived_columns_cannot_be_changed(org, statement):
    with pytest.raises(ProgrammingError, match="permission denied"):
        org.report.execute_sql(statement)


def test_hidden_goal_cannot_become_a_parent(org, private_goal):
    create_goal(org.leader)

    with pytest.raises(ProgrammingError, match="row-level security"):
        org.leader.execute_sql("UPDATE goals SET parent_goal_id = :id", id=private_goal["id"])
