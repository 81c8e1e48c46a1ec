"""Summaries without a language model, and their recovery."""

from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.dispatcher import run_enqueued_jobs
from tests.support.goals import create_goal
from tests.support.pulses import (
    get_pulse,
    get_response_list,
    get_summary_text,
    request_pulse,
    submit_pulse,
    summarize_pulse,
)
from tests.support.responses import get_field_error
from throughline.models.organizations import Pair
from throughline.pulses.jobs import recover_summaries
from throughline.pulses.queries import list_pair_summaries
from throughline.pulses.summaries import claim_request


@pytest.fixture
def goal(org):
    return create_goal(org.report, unit="members")


@pytest.fixture
def pulse(org, goal):
    return request_pulse(org.manager, org.report, goals=[goal])


def test_check_8_summary_links_the_goal_and_the_manager_sees_the_answer(org, goal, pulse):
    summarize_pulse(org.report, pulse)

    summary = get_pulse(org.manager, pulse)["summary"]

    assert summary["segments"][0] == {"text": "Loyalty sign-ups", "goalId": goal["id"]}
    assert (summary["linkedGoalIds"], summary["confidence"]) == ([goal["id"]], "at_risk")
    assert get_response_list(org.manager)["report"] == "answered"


def test_summary_is_enqueued_once_for_60_seconds_after_the_first_submission(org, runtime, pulse):
    for _ in range(2):
        submit_pulse(org.report, pulse)

    assert runtime.dispatcher.pop_job_request().delay_seconds == 60
    assert runtime.dispatcher.pop_job_request() is None


def test_ready_event_goes_to_the_pair(org, runtime, pulse):
    summarize_pulse(org.report, pulse)

    recipient_ids = runtime.dispatcher.get_recipient_ids("pulse:summary-ready")

    assert recipient_ids == {org.report.id, org.manager.id}


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "12.5 of 200, at risk"),
        ("nb", "12,5 av 200, i fare"),
        ("sv", "12,5 av 200, i riskzonen"),
        ("fi", "12,5 / 200, vaarassa"),
    ],
)
def test_summary_is_in_the_notes_language(create_members, language, expected):
    manager, report = create_members({"a": None, "b": "a"}, notes_language=language).values()
    pulse = request_pulse(manager, report, goals=[create_goal(report)])

    text = get_summary_text(summarize_pulse(report, pulse, value="12.5"))

    assert text == f"Loyalty sign-ups: {expected}. What went well? Sales."


@pytest.mark.parametrize(
    ("fields", "value", "expected"),
    [
        ({"type": "percent", "startValue": "8", "targetValue": "3"}, "5.4", "5.4% (target 3%)"),
        ({"type": "currency", "currencyCode": "EUR"}, "0.3", "€0.30 of €200.00"),
        ({"type": "currency", "currencyCode": "NOK"}, "5", "NOK\xa05.00 of NOK\xa0200.00"),
        ({"type": "boolean", "targetValue": "1"}, "0", "no"),
    ],
)
def test_value_is_formatted_for_the_goals_type(org, fields, value, expected):
    pulse = request_pulse(org.manager, org.report, goals=[create_goal(org.report, **fields)])

    assert f": {expected}, " in get_summary_text(summarize_pulse(org.report, pulse, value=value))


def test_goal_named_in_a_text_answer_is_linked_if_both_can_read_it(org):
    shared = create_goal(org.manager, name="Basket size")
    create_goal(org.manager, name="Coaching", pair_id=org.report.pair_id)
    pulse = request_pulse(org.leader, org.manager)

    summary = summarize_pulse(org.manager, pulse, text="Coaching raised the basket size")

    links = [segment for segment in summary["segments"] if segment["goalId"]]
    assert links == [{"text": "basket size", "goalId": shared["id"]}]


def test_deleted_goal_stays_in_the_summary_as_text(org, goal, pulse):
    summarize_pulse(org.report, pulse)

    org.report.delete(f"/goals/{goal['id']}")

    segments = get_pulse(org.report, pulse)["summary"]["segments"]
    assert segments[0] == {"text": "Loyalty sign-ups", "goalId": None}


@pytest.mark.parametrize(("seconds", "has_summary"), [(50, False), (70, True), (3_600, True)])
def test_lost_job_is_recovered_once_it_is_due(
    org, runtime, pulse, time_machine, seconds, has_summary
):
    submit_pulse(org.report, pulse)
    runtime.dispatcher.messages.clear()
    time_machine.shift(timedelta(seconds=seconds))

    recover_summaries(runtime)
    run_enqueued_jobs(runtime)

    assert (get_pulse(org.report, pulse)["summary"] is not None) == has_summary


def test_summary_of_a_killed_worker_is_composed(org, runtime, pulse, time_machine):
    submit_pulse(org.report, pulse)
    with runtime.begin_as_system() as session:
        claim_request(session, UUID(pulse["id"]))
    time_machine.shift(timedelta(seconds=95))

    recover_summaries(runtime)

    assert get_pulse(org.report, pulse)["summary"]["source"] == "composed"


def test_answers_are_locked_while_the_summary_is_written(org, runtime, pulse):
    submit_pulse(org.report, pulse)
    with runtime.begin_as_system() as session:
        claim_request(session, UUID(pulse["id"]))

    assert get_field_error(submit_pulse(org.report, pulse)) == ("answers", "answers_locked")


def test_recent_summaries_are_the_callers_and_the_direct_reports(org, pulse):
    summarize_pulse(org.report, pulse)
    summarize_pulse(org.manager, request_pulse(org.leader, org.manager))
    summarize_pulse(org.admin, request_pulse(org.leader, org.admin))
    request_pulse(org.manager, org.peer)

    pulses = org.manager.get_snapshot()["recentSummaries"]

    assert [item["recipient"]["displayName"] for item in pulses] == ["manager", "report"]


def test_recent_summaries_are_the_latest_submitted(create_members):
    names = [f"report{index}" for index in range(10)]
    members = create_members({"manager": None} | dict.fromkeys(names, "manager"))
    pulse_by_name = {name: request_pulse(members["manager"], members[name]) for name in names}
    for name in reversed(names):
        summarize_pulse(members[name], pulse_by_name[name])

    pulses = members["manager"].get_snapshot()["recentSummaries"]

    assert [item["recipient"]["displayName"] for item in pulses] == ["report0", "report1"]


def test_pair_summaries_are_those_of_one_pair(org, runtime, pulse):
    summarize_pulse(org.report, pulse)
    summarize_pulse(org.peer, request_pulse(org.manager, org.peer))

    with runtime.begin_as_member(org.manager.id) as context:
        pulses = list_pair_summaries(context.session, context.session.get(Pair, org.report.pair_id))

    assert [str(item.id) for item in pulses] == [pulse["id"]]
