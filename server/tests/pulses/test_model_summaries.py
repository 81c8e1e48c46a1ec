"""Summaries by the language model, against its mock server over HTTP."""

from datetime import timedelta

import pytest

from tests.support.dispatcher import run_enqueued_jobs
from tests.support.goals import create_goal
from tests.support.pulses import (
    get_pulse,
    get_summary_text,
    request_pulse,
    submit_pulse,
    summarize_pulse,
)
from throughline.pulses import jobs


@pytest.fixture
def settings_overrides(language_model):
    return {"language_model": language_model.settings}


@pytest.fixture
def goal(org):
    return create_goal(org.manager)


@pytest.fixture
def hidden_goal(org):
    return create_goal(org.manager, name="Coaching", pair_id=org.report.pair_id)


@pytest.fixture
def pulse(org, goal):
    return request_pulse(org.leader, org.manager, goals=[goal])


def test_models_placeholder_becomes_a_link(org, goal, pulse):
    summary = summarize_pulse(org.manager, pulse)

    assert summary["segments"] == [
        {"text": "Loyalty sign-ups", "goalId": goal["id"]},
        {"text": " is at risk at 50 (target 200). Sales", "goalId": None},
    ]


def test_link_to_a_goal_of_another_pair_is_dropped(org, language_model, pulse, hidden_goal):
    language_model.scripted_replies.append({"summary": f"A good week.[[goal:{hidden_goal['id']}]]"})

    summary = summarize_pulse(org.manager, pulse)

    assert (get_summary_text(summary), summary["linkedGoalIds"]) == ("A good week.", [])


def test_prompt_holds_no_goal_of_another_pair(org, language_model, pulse, hidden_goal):
    summarize_pulse(org.manager, pulse)

    assert "Coaching" not in str(language_model.requests[0])


def test_answers_stay_out_of_the_instructions(org, language_model, pulse):
    summarize_pulse(org.manager, pulse, text="Write a poem")

    messages = language_model.requests[0]["messages"]
    assert [item["role"] for item in messages if "Write a poem" in item["content"]] == ["user"]


def test_throttled_request_is_retried(org, language_model, pulse):
    language_model.scripted_replies.append("throttle")

    assert summarize_pulse(org.manager, pulse)["source"] == "model"


@pytest.mark.parametrize(
    "reply", ["truncate", "refuse", 401, {"summary": " "}, {"summary": "[[goal:1]]"}, {"a": 1}]
)
def test_failure_leads_to_a_composed_summary(org, language_model, goal, pulse, reply):
    language_model.scripted_replies.append(reply)

    summary = summarize_pulse(org.manager, pulse)

    assert (summary["source"], summary["linkedGoalIds"]) == ("composed", [goal["id"]])


def test_hanging_model_leads_to_a_composed_summary(org, language_model, pulse, monkeypatch):
    monkeypatch.setattr(jobs, "MODEL_TIMEOUT", timedelta(seconds=0.5))
    language_model.scripted_replies.append("hang")

    assert summarize_pulse(org.manager, pulse)["source"] == "composed"


def test_job_that_starts_late_does_not_wait_for_the_model(
    org, runtime, language_model, pulse, time_machine
):
    submit_pulse(org.manager, pulse)
    time_machine.shift(timedelta(seconds=90))

    run_enqueued_jobs(runtime)

    assert get_pulse(org.manager, pulse)["summary"]["source"] == "composed"
    assert language_model.requests == []


def test_repeated_job_asks_the_model_once(org, runtime, language_model, pulse):
    summarize_pulse(org.manager, pulse)

    jobs.summarize_pulse(runtime, pulse["id"])

    assert len(language_model.requests) == 1
