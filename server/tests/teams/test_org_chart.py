from datetime import timedelta

import pytest

from tests.support.goals import create_goal, record_value
from tests.support.members import find_members_with_result
from tests.support.pulses import request_pulse, submit_pulse
from tests.support.reorganization import change_manager
from tests.support.responses import read_json
from tests.support.teams import get_team_figures
from throughline.teams.jobs import refresh_statistics
from throughline.teams.statistics import lock_statistics


def get_children(viewer):
    children = read_json(viewer.get("/org-chart"))["children"]["items"]
    return {child["displayName"]: child for child in children}


def test_node_counts_its_lead_and_everyone_below(org):
    for member in (org.leader, org.manager, org.report, org.other_report):
        create_goal(member)

    counts = {name: node["figures"]["uncertain"] for name, node in get_children(org.leader).items()}

    assert counts == {"admin": 0, "manager": 2, "other_manager": 1}
    assert get_team_figures(org.leader)["uncertain"] == 4


def test_node_shows_the_primary_goal(org):
    goal = create_goal(org.manager)
    record_value(org.manager, goal, "50")
    org.manager.put(f"/goals/{goal['id']}/primary")

    children = get_children(org.leader)

    assert children["manager"]["primaryGoal"]["progress"] == 25
    assert children["other_manager"]["primaryGoal"] is None


@pytest.mark.parametrize(
    ("viewer", "expected"),
    [("leader", ["leader", "manager", "report"]), ("manager", ["manager", "report"])],
)
def test_breadcrumb_starts_at_the_viewer(org, viewer, expected):
    level = read_json(getattr(org, viewer).get("/org-chart", leadId=str(org.report.id)))

    assert [person["displayName"] for person in level["breadcrumb"]] == expected


@pytest.mark.parametrize("viewer", ["report", "other_manager", "admin"])
def test_chart_outside_the_viewers_line_is_not_found(org, viewer):
    assert getattr(org, viewer).get("/org-chart", leadId=str(org.manager.id)).status_code == 404


def test_direct_sql_sums_statistics_only_for_the_lead_and_everyone_above(org):
    create_goal(org.report)
    statement = "SELECT * FROM sum_team_statistics(:id)"

    readers = find_members_with_result(org, statement, id=org.manager.id)

    assert readers == {"manager", "leader"}


def test_children_are_paged_by_name(org):
    first = read_json(org.leader.get("/org-chart", limit=2))
    second = read_json(org.leader.get("/org-chart", cursor=first["children"]["nextCursor"]))

    assert first["lead"]["directReportCount"] == 3
    assert [node["displayName"] for node in second["children"]["items"]] == ["other_manager"]


@pytest.mark.parametrize(("days", "expected"), [(0, None), (2, 50), (56, 50), (58, None)])
def test_regularity_counts_requests_due_in_the_past_56_days(
    org, runtime, time_machine, days, expected
):
    submit_pulse(org.report, request_pulse(org.manager, org.report))
    request_pulse(org.manager, org.peer)
    time_machine.shift(timedelta(days=days))
    org.leader.start_session()

    refresh_statistics(runtime)

    assert get_team_figures(org.leader)["regularity"] == expected


def test_late_answer_shows_in_regularity_at_once(org, time_machine):
    pulse = request_pulse(org.manager, org.report)
    time_machine.shift(timedelta(days=2))

    submit_pulse(org.report, pulse)

    assert get_team_figures(org.leader)["regularity"] == 100


def test_refresh_does_not_wait_for_a_writer(org, runtime, time_machine):
    submit_pulse(org.report, request_pulse(org.manager, org.report))
    request_pulse(org.manager, org.peer)
    time_machine.shift(timedelta(days=2))

    with runtime.begin_as_system() as session:
        lock_statistics(session, [org.report.id])
        refresh_statistics(runtime)

    assert get_team_figures(org.leader)["regularity"] == 0


def test_figures_follow_a_person_to_the_new_team(org, runtime):
    create_goal(org.report)
    refresh_statistics(runtime)

    change_manager(org.report, org.other_manager)

    node = get_children(org.leader)["other_manager"]
    assert (node["figures"]["uncertain"], node["peopleLedCount"]) == (1, 2)
