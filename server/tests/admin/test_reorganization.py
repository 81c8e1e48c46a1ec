from datetime import timedelta

import pytest

from tests.support.cascades import SentCascade
from tests.support.goals import create_goal, list_goal_names
from tests.support.meetings import list_meetings, schedule_meeting
from tests.support.pages import AdminBrowser, get_alerts
from tests.support.pulses import create_schedule, list_pulses
from tests.support.responses import get_error, read_json
from tests.support.tasks import complete_task, create_task
from throughline.pulses.jobs import send_scheduled_pulses


def get_manager_name(member):
    pairs = member.get_snapshot()["pairs"]
    return next(
        (pair["partner"]["displayName"] for pair in pairs if pair["partnerRole"] == "manager"), None
    )


def list_task_titles(member):
    return [task["title"] for task in read_json(member.get("/tasks"))["items"]]


def count_pulses_after_a_week(runtime, time_machine, *members):
    time_machine.shift(timedelta(days=8))
    send_scheduled_pulses(runtime)
    return [len(list_pulses(member)) for member in members]


def test_moving_a_manager_under_their_report_is_refused(browser, org):
    response = browser.change_manager(org.manager, org.report)

    assert get_alerts(response)[0].startswith("This would make someone their own manager")


def test_line_of_51_levels_is_refused(create_members):
    names = [f"level{index}" for index in range(50)]
    members = create_members(dict(zip(names, [None, *names], strict=False)), admins=["level0"])

    response = AdminBrowser(members["level0"]).invite_person(
        "ada@acme.example", managerEmail=members["level49"].email
    )

    assert get_alerts(response) == ["A reporting line can have at most 50 levels."]


def test_moved_managers_reports_follow_them(browser, org):
    create_task(org.report, title="Shared")

    browser.change_manager(org.manager, org.other_manager)

    assert org.other_manager.execute_sql("SELECT title FROM tasks") == [("Shared",)]


def test_new_manager_sees_nothing_of_the_old_pair(browser, org):
    create_task(org.report, pair_id=org.report.pair_id)

    browser.change_manager(org.report, org.other_manager)

    assert org.other_manager.execute_sql("TABLE tasks") == []


def test_old_pair_finishes_its_open_task(browser, org):
    task = create_task(org.report, org.manager, pair_id=org.report.pair_id)

    browser.change_manager(org.report, org.other_manager)

    assert read_json(complete_task(org.manager, task))["status"] == "done"


def test_manager_change_moves_the_cascade_task(browser, org):
    cascade = SentCascade(org.leader)

    browser.change_manager(org.report, org.other_manager)

    assert cascade.get_task(org.report)["parentTaskId"] == cascade.get_task(org.other_manager)["id"]


def test_deactivation_moves_cascade_children_up_a_level(browser, org):
    cascade = SentCascade(org.leader)

    browser.deactivate_person(org.manager)

    assert cascade.get_task(org.report)["parentTaskId"] == cascade.get_task(org.leader)["id"]
    assert cascade.get_totals(org.leader)["notDone"] == 5


def test_manager_change_stops_only_that_reports_pulses(browser, org, runtime, time_machine):
    create_schedule(org.manager, org.report, org.peer)

    browser.change_manager(org.report, org.other_manager)

    assert count_pulses_after_a_week(runtime, time_machine, org.report, org.peer) == [0, 1]


def test_deactivation_ends_the_managers_schedule(browser, org, runtime, time_machine):
    create_schedule(org.manager, org.report)

    browser.deactivate_person(org.manager)

    assert count_pulses_after_a_week(runtime, time_machine, org.report) == [0]


@pytest.mark.parametrize("change", ["manager change", "deactivation"])
def test_repeating_meeting_stops_with_its_pair(browser, org, change):
    schedule_meeting(org.report, frequency="weekly")

    if change == "deactivation":
        browser.deactivate_person(org.manager)
    else:
        browser.change_manager(org.report, org.other_manager)

    assert list_meetings(org.report, period="upcoming") == []


def test_deactivated_person_gets_a_distinct_403(browser, org):
    browser.deactivate_person(org.report)

    assert get_error(org.report.get("/tasks")) == (403, "membership_inactive")


def test_successor_gets_the_open_tasks_that_are_not_private(browser, org):
    create_task(org.manager, title="Shared")
    create_task(org.manager, title="Private", pair_id=org.report.pair_id)

    browser.deactivate_person(org.manager, org.other_manager)

    assert list_task_titles(org.other_manager) == ["Shared"]


def test_manager_gets_the_public_goals_by_default(browser, org):
    create_goal(org.report, name="Revenue")

    browser.deactivate_person(org.report)

    assert list_goal_names(org.manager, "mine") == ["Revenue"]


def test_promoted_report_takes_the_managers_position(browser, org):
    browser.deactivate_person(org.manager, org.report)

    assert [get_manager_name(org.report), get_manager_name(org.peer)] == ["leader", "report"]


def test_top_leader_needs_a_successor(browser, org):
    assert get_alerts(browser.deactivate_person(org.leader))[0].startswith("This person has no")


def test_cascade_continues_under_the_leaders_successor(browser, org):
    cascade = SentCascade(org.leader)

    browser.deactivate_person(org.leader, org.manager)

    assert (
        cascade.get_task(org.other_manager)["parentTaskId"] == cascade.get_task(org.manager)["id"]
    )


def test_team_counts_follow_a_manager_change(browser, org):
    browser.change_manager(org.report, org.other_manager)

    statement = "SELECT people_led_count FROM member_statistics WHERE membership_id = :id"
    assert org.leader.execute_sql(statement, id=org.other_manager.id) == [(2,)]


def test_deactivated_person_can_be_invited_again(browser, org):
    browser.deactivate_person(org.report)

    browser.invite_person(org.report.email, managerEmail=org.other_manager.email)

    assert get_manager_name(org.report) == "other_manager"
