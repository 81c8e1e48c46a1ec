from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.goals import create_goal, get_goal, record_value
from tests.support.notifications import count_notifications
from tests.support.pulses import (
    build_pulse_body,
    get_pulse,
    get_response_list,
    list_pulses,
    request_pulse,
    submit_pulse,
    summarize_pulse,
)
from tests.support.responses import get_error, get_field_error, read_json
from tests.support.teams import get_team_figures
from throughline.core.clock import get_now


@pytest.fixture
def goal(org):
    return create_goal(org.report, type="percent", targetValue="100")


@pytest.fixture
def pulse(org, goal):
    return request_pulse(org.manager, org.report, goals=[goal])


def test_request_now_is_due_in_24_hours(pulse):
    period = datetime.fromisoformat(pulse["dueAt"]) - datetime.fromisoformat(pulse["sentAt"])

    assert round(period / timedelta(hours=1), 2) == 24


def test_request_now_sent_twice_makes_one_request(org):
    body = build_pulse_body(org.report, id=str(uuid4()))

    batches = [read_json(org.manager.post("/pulses", body)) for _ in range(2)]

    assert batches[0] == batches[1]
    assert len(list_pulses(org.report)) == 1


def test_request_now_says_when_everyone_is_paused(org):
    org.manager.put(f"/pulse-pauses/{org.report.id}", {"pausedUntil": "2099-01-01"})

    response = org.manager.post("/pulses", build_pulse_body(org.report))

    assert get_field_error(response) == ("recipientIds", "no_eligible_recipient")


def test_response_list_shows_who_answered(org):
    org.manager.post("/pulses", build_pulse_body(org.report, org.peer))

    submit_pulse(org.report, get_pulse(org.report, list_pulses(org.report)[0]))

    assert get_response_list(org.manager) == {"report": "answered", "peer": "pending"}


def test_question_keeps_the_value_before_the_answer(org, goal, pulse):
    record_value(org.report, goal, "42")
    before = get_pulse(org.report, pulse)["questions"][0]

    submit_pulse(org.report, pulse, value="50")
    after = read_json(submit_pulse(org.report, pulse, value="51"))["questions"][0]

    assert before["goal"]["currentValue"] == after["goal"]["currentValue"] == "42"
    assert after["answer"] == {"value": "51", "confidence": "at_risk", "text": ""}


def test_answers_update_each_of_several_goals(org):
    goals = [create_goal(org.report), create_goal(org.report)]
    pulse = request_pulse(org.manager, org.report, goals=goals)

    read_json(submit_pulse(org.report, pulse, value="7"))

    assert [get_goal(org.report, goal)["currentValue"] for goal in goals] == ["7", "7"]


def test_edited_answer_amends_its_goal_update(org, goal, pulse):
    submit_pulse(org.report, pulse, value="50", confidence="on_track")

    submit_pulse(org.report, pulse, value="60", confidence="at_risk")

    amended = get_goal(org.report, goal)
    assert (amended["updateCount"], amended["currentValue"]) == (1, "60")
    assert get_team_figures(org.leader)["atRisk"] == 1


def test_edited_at_risk_answer_alerts_once(org, pulse):
    for value in ("50", "60"):
        submit_pulse(org.report, pulse, value=value, confidence="at_risk")

    assert count_notifications(org.manager, "goal_at_risk") == 1


def test_cleared_answer_removes_its_goal_update(org, goal, pulse):
    submit_pulse(org.report, pulse)

    read_json(submit_pulse(org.report, pulse, value=None, confidence=None))

    assert get_goal(org.report, goal) == goal


def test_answer_about_a_deleted_goal_is_kept(org, goal, pulse):
    org.report.delete(f"/goals/{goal['id']}")

    question = read_json(submit_pulse(org.report, pulse))["questions"][0]

    assert (question["goal"], question["answer"]["value"]) == (None, "50")


@pytest.mark.parametrize(
    ("answers", "expected"),
    [
        ({"value": "101"}, ("answers.0.value", "percent_out_of_range")),
        ({"value": "NaN"}, ("answers.0.value", "finite_number")),
        ({"confidence": None}, ("answers.0.confidence", "missing")),
        ({"value": None, "confidence": None, "text": " "}, ("answers", "no_answers")),
    ],
)
def test_invalid_answer_is_refused_and_changes_nothing(org, pulse, answers, expected):
    assert get_field_error(submit_pulse(org.report, pulse, **answers)) == expected
    assert get_pulse(org.report, pulse) == pulse


def test_answer_to_another_requests_question_is_refused(org, pulse):
    other_pulse = request_pulse(org.manager, org.report)

    response = submit_pulse(org.report, other_pulse | {"id": pulse["id"]})

    assert get_field_error(response) == ("answers.0.questionId", "unknown_question")


def test_answer_after_the_summary_is_refused(org, pulse):
    summarize_pulse(org.report, pulse)

    assert get_field_error(submit_pulse(org.report, pulse)) == ("answers", "answers_locked")


def test_only_the_recipient_answers(org, pulse):
    assert get_error(submit_pulse(org.manager, pulse)) == (403, "not_permitted")


@pytest.mark.parametrize(("hours", "expected"), [(71.9, "pending"), (72.1, "missed")])
def test_request_is_missed_48_hours_after_its_due_time(org, pulse, time_machine, hours, expected):
    time_machine.shift(timedelta(hours=hours))

    assert get_pulse(org.report, pulse)["status"] == expected


def test_missed_request_cannot_be_answered(org, pulse, time_machine):
    time_machine.shift(timedelta(hours=73))

    assert get_field_error(submit_pulse(org.report, pulse)) == ("answers", "pulse_missed")


def test_answer_queued_offline_in_time_is_accepted(org, pulse, time_machine):
    answered_at = get_now().isoformat()
    time_machine.shift(timedelta(hours=73))

    response = submit_pulse(org.report, pulse, clientTimestamp=answered_at)

    assert read_json(response)["status"] == "answered"


def test_pending_pulses_leave_out_missed_and_answered_ones(org, pulse, time_machine):
    time_machine.shift(timedelta(hours=73))
    submit_pulse(org.report, request_pulse(org.manager, org.report))
    pending = request_pulse(org.manager, org.report)

    assert org.report.get_snapshot()["pendingPulses"] == [pending]


def test_team_pulses_are_paged_newest_first(org):
    sent_ids = [request_pulse(org.manager, member)["id"] for member in (org.report, org.peer)]

    first = read_json(org.manager.get("/pulses", limit=1))
    second = read_json(org.manager.get("/pulses", cursor=first["nextCursor"]))

    assert [item["id"] for item in second["items"] + first["items"]] == sent_ids
