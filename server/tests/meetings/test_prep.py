import pytest

from tests.support.goals import create_goal
from tests.support.meetings import create_past_meeting, get_meeting_path
from tests.support.pulses import request_pulse, summarize_pulse
from tests.support.reorganization import change_manager
from tests.support.responses import get_error, read_json
from tests.support.tasks import complete_task, create_task

EMPTY_PREP = {"pulses": [], "goals": [], "openTasks": []}


def list_prep_ids(member, meeting):
    prep = read_json(member.get(get_meeting_path(meeting, "/prep")))
    return {name: [row["id"] for row in rows] for name, rows in prep.items()}


@pytest.mark.parametrize("reader", ["manager", "report"])
def test_prep_lists_the_pulses_goals_and_open_tasks_of_the_report(org, reader):
    pulse = request_pulse(org.manager, org.report)
    summarize_pulse(org.report, pulse)
    goal = create_goal(org.report, pair_id=org.report.pair_id)
    shared_task = create_task(org.report, dueDate="2030-03-01")
    pair_task = create_task(org.report, pair_id=org.report.pair_id)

    assert list_prep_ids(getattr(org, reader), create_past_meeting(org.report)) == {
        "pulses": [pulse["id"]],
        "goals": [goal["id"]],
        "openTasks": [shared_task["id"], pair_task["id"]],
    }


def test_prep_omits_done_tasks_and_the_items_of_the_manager(org):
    complete_task(org.report, create_task(org.report))
    create_task(org.manager, pair_id=org.report.pair_id)
    create_goal(org.manager)

    assert list_prep_ids(org.manager, create_past_meeting(org.report)) == EMPTY_PREP


@pytest.mark.parametrize("reader", ["leader", "manager"])
def test_prep_omits_what_the_report_shares_with_their_own_report(org, reader):
    create_task(org.manager, pair_id=org.report.pair_id)
    create_goal(org.manager, pair_id=org.report.pair_id)
    summarize_pulse(org.report, request_pulse(org.manager, org.report))

    assert list_prep_ids(getattr(org, reader), create_past_meeting(org.manager)) == EMPTY_PREP


@pytest.mark.parametrize("reader", ["manager", "report"])
def test_prep_of_an_ended_pair_keeps_only_what_the_former_manager_reads(org, reader):
    meeting = create_past_meeting(org.report)
    assigned_task = create_task(org.manager, org.report, dueDate="2030-03-01")
    pair_task = create_task(org.report, pair_id=org.report.pair_id)
    create_task(org.report)
    change_manager(org.report, org.other_manager)

    task_ids = list_prep_ids(getattr(org, reader), meeting)["openTasks"]

    assert task_ids == [assigned_task["id"], pair_task["id"]]


def test_prep_is_hidden_outside_the_pair(org):
    response = org.leader.get(get_meeting_path(create_past_meeting(org.report), "/prep"))

    assert get_error(response) == (404, "not_found")
