import json
from datetime import timedelta

import pytest

from dev.mocks.vexa import create_vexa_mock
from tests.support.dispatcher import run_enqueued_jobs
from tests.support.meetings import (
    MEET_URL,
    get_meeting,
    get_meeting_path,
    save_notes,
    schedule_meeting,
)
from tests.support.notifications import count_notifications
from tests.support.responses import get_error, read_json
from tests.support.servers import serve_in_thread
from throughline.gateways import vexa as vexa_gateway
from throughline.meetings.jobs import enqueue_due_notetaker_runs
from throughline.meetings.notetaker_steps import LEASE_DURATION, MAX_SUMMARY_ATTEMPTS, RETRY_DELAY
from throughline.meetings.summaries import MAX_PART_LENGTH, Summarizer
from throughline.settings import NotetakerSettings


@pytest.fixture
def vexa():
    return create_vexa_mock(seconds_per_status=None)


@pytest.fixture
def settings_overrides(vexa, language_model):
    with serve_in_thread(vexa) as url:
        yield {
            "notetaker": NotetakerSettings(base_url=url, api_key="key"),
            "language_model": language_model.settings,
        }


class Call:
    """A meeting of `report` with a Meet link, and the worker that serves its notetaker."""

    def __init__(self, report, vexa):
        self.report = report
        self.bots = vexa.state.bots
        self.meeting = schedule_meeting(report, callUrl=MEET_URL)

    @property
    def bot(self):
        return list(self.bots.values())[-1]

    def request_notetaker(self):
        return read_json(self.report.post(get_meeting_path(self.meeting, "/notetaker")))

    def run_worker(self):
        enqueue_due_notetaker_runs(self.report.runtime)
        run_enqueued_jobs(self.report.runtime)
        return get_meeting(self.report, self.meeting)

    def start_notetaker(self):
        self.request_notetaker()
        return self.run_worker()

    def report_bot_status(self, bot_status):
        self.bot.status = bot_status
        return self.run_worker()


@pytest.fixture
def call(org, vexa):
    return Call(org.report, vexa)


def get_outcome(meeting):
    return meeting["notetakerStatus"], meeting["notetakerFailure"]


def list_model_inputs(language_model):
    return [json.loads(body["messages"][-1]["content"]) for body in language_model.requests]


def raise_system_exit(*_arguments, **_keywords):
    raise SystemExit


def test_status_follows_the_bot(call):
    meetings = [
        call.start_notetaker(),
        *map(call.report_bot_status, ["active", "stopping", "completed"]),
    ]

    statuses = [meeting["notetakerStatus"] for meeting in meetings]
    assert statuses == ["requested", "joined", "processing", "ready"]


def test_suggested_owners_are_the_members_of_the_pair(org, call):
    call.start_notetaker()

    tasks = call.report_bot_status("completed")["generatedNotes"]["suggestedTasks"]

    owner_ids = [task["owner"] and task["owner"]["id"] for task in tasks]
    assert owner_ids == [str(org.report.id), str(org.manager.id), None]


def test_status_event_reaches_the_pair_only(org, runtime, call):
    call.start_notetaker()

    recipient_ids = runtime.dispatcher.get_recipient_ids("meeting:notetaker-status")
    assert recipient_ids == {org.manager.id, org.report.id}


@pytest.mark.parametrize("kind", ["notetaker_requested", "notes_ready"])
def test_both_members_are_notified(org, call, kind):
    call.start_notetaker()
    call.report_bot_status("completed")

    assert [count_notifications(member, kind) for member in (org.manager, org.report)] == [1, 1]


def test_notes_are_requested_in_the_notes_language(create_members, vexa, language_model):
    members = create_members({"kari": None, "petter": "kari"}, notes_language="nb")
    call = Call(members["petter"], vexa)
    call.start_notetaker()

    assert call.report_bot_status("completed")["generatedNotes"]["language"] == "nb"
    assert "Write in Norwegian" in language_model.requests[0]["messages"][0]["content"]


def test_transcript_is_erased_once_the_notes_exist(call):
    call.start_notetaker()
    call.report_bot_status("completed")

    assert call.bot.is_erased


def test_generated_notes_leave_manual_notes_unchanged(org, call):
    save_notes(org.manager, call.meeting, "Typed by hand")
    call.start_notetaker()

    assert call.report_bot_status("completed")["manualNotes"]["text"] == "Typed by hand"


def test_repeated_request_sends_one_bot(call):
    call.start_notetaker()
    call.start_notetaker()

    assert len(call.bots) == 1


def test_failed_join_is_reported(call):
    call.start_notetaker()

    assert get_outcome(call.report_bot_status("failed")) == ("failed", "join_failed")


def test_notetaker_can_be_sent_again_after_a_failure(call):
    call.start_notetaker()
    call.report_bot_status("failed")

    call.start_notetaker()

    assert get_outcome(call.report_bot_status("completed")) == ("ready", None)


def test_bot_that_is_never_admitted_times_out_and_leaves(call, time_machine):
    call.start_notetaker()
    time_machine.shift(timedelta(minutes=21))

    assert get_outcome(call.report_bot_status("awaiting_admission")) == ("failed", "timed_out")
    assert not call.bot.is_live()


def test_call_beyond_the_time_limit_still_gives_notes(call, time_machine):
    call.start_notetaker()
    call.report_bot_status("active")

    time_machine.shift(timedelta(hours=5))

    assert get_outcome(call.run_worker()) == ("ready", None)


def test_silent_call_fails(call, vexa):
    vexa.state.conversation = []
    call.start_notetaker()

    assert get_outcome(call.report_bot_status("completed")) == ("failed", "no_speech")


@pytest.mark.parametrize("status_code", [429, 502, 503])
def test_busy_notetaker_is_asked_again(call, vexa, time_machine, status_code):
    vexa.state.scripted_failures = [status_code]
    call.start_notetaker()

    time_machine.shift(RETRY_DELAY)
    call.run_worker()

    assert len(call.bots) == 1


def test_refused_api_key_fails_at_once(call, vexa):
    vexa.state.scripted_failures = [401]

    assert get_outcome(call.start_notetaker()) == ("failed", "join_failed")


def start_without_storing_bot_id(call, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(vexa_gateway, "parse_body", raise_system_exit)
        with pytest.raises(SystemExit):
            call.start_notetaker()


def test_restart_before_the_bot_id_is_stored_sends_no_second_bot(call, monkeypatch, time_machine):
    start_without_storing_bot_id(call, monkeypatch)
    time_machine.shift(LEASE_DURATION)

    call.run_worker()

    assert get_outcome(call.report_bot_status("completed")) == ("ready", None)
    assert len(call.bots) == 1


def test_restart_after_the_call_recovers_the_unstored_bot(call, monkeypatch, time_machine):
    start_without_storing_bot_id(call, monkeypatch)
    time_machine.shift(timedelta(hours=2))

    call.report_bot_status("completed")

    assert get_outcome(call.run_worker()) == ("ready", None)
    assert call.bot.is_erased


@pytest.mark.parametrize("offset_hours", [-1, 1])
def test_restart_never_recovers_another_call_on_the_link(
    call, monkeypatch, time_machine, offset_hours
):
    start_without_storing_bot_id(call, monkeypatch)
    call.bot.start_time += timedelta(hours=offset_hours)
    time_machine.shift(timedelta(hours=2))

    assert get_outcome(call.report_bot_status("completed")) == ("failed", "timed_out")


def test_restart_while_summarizing_loses_no_notes(call, monkeypatch, time_machine):
    call.start_notetaker()
    with monkeypatch.context() as patch:
        patch.setattr(Summarizer, "request_notes", raise_system_exit)
        with pytest.raises(SystemExit):
            call.report_bot_status("completed")

    time_machine.shift(timedelta(hours=6))

    assert get_outcome(call.run_worker()) == ("ready", None)


def test_pair_never_takes_over_the_bot_of_another_pair(org, call, vexa, time_machine):
    call.start_notetaker()
    other_call = Call(org.peer, vexa)
    other_call.start_notetaker()
    time_machine.shift(timedelta(minutes=6))

    assert get_outcome(other_call.report_bot_status("active")) == ("failed", "timed_out")


def test_two_hour_transcript_is_summarized_in_parts(call, vexa, language_model):
    vexa.state.conversation = [("Ada", f"{index} " + "word " * 15) for index in range(1_440)]
    call.start_notetaker()

    call.report_bot_status("completed")

    *parts, merge = list_model_inputs(language_model)
    assert sum(len(part["transcript"]) for part in parts) == 1_440
    assert all(len("".join(part["transcript"])) <= MAX_PART_LENGTH for part in parts)
    assert len(merge["partial_notes"]) == len(parts)


def test_truncated_output_is_retried_in_smaller_parts(call, vexa, language_model):
    vexa.state.conversation = [("Ada", "word " * 15)] * 200
    language_model.scripted_replies = ["truncate"]
    call.start_notetaker()

    call.report_bot_status("completed")

    assert len(list_model_inputs(language_model)[-1]["partial_notes"]) == 2


def test_language_model_failure_is_retried(call, language_model, time_machine):
    language_model.scripted_replies = [400]
    call.start_notetaker()
    call.report_bot_status("completed")

    time_machine.shift(timedelta(minutes=1))

    assert get_outcome(call.run_worker()) == ("ready", None)


def test_lasting_language_model_failure_erases_the_transcript(call, language_model, time_machine):
    language_model.scripted_replies = ["refuse"] * MAX_SUMMARY_ATTEMPTS
    call.start_notetaker()

    for _ in range(MAX_SUMMARY_ATTEMPTS):
        meeting = call.report_bot_status("completed")
        time_machine.shift(timedelta(minutes=10))

    assert get_outcome(meeting) == ("failed", "summary_failed")
    assert call.bot.is_erased


def test_unsupported_link_is_refused(org):
    meeting = schedule_meeting(org.report, callUrl="https://calls.example/room")

    response = org.report.post(get_meeting_path(meeting, "/notetaker"))

    assert meeting["isCallUrlSupported"] is False
    assert get_error(response) == (409, "call_url_unsupported")


def test_request_expires_when_the_meeting_ends(org, call, time_machine):
    time_machine.shift(timedelta(days=2))

    response = org.report.post(get_meeting_path(call.meeting, "/notetaker"))

    assert get_error(response) == (409, "meeting_ended")


@pytest.mark.parametrize("settings_overrides", [{}])
def test_notetaker_that_is_not_set_up_is_refused(org, call):
    response = org.report.post(get_meeting_path(call.meeting, "/notetaker"))

    assert call.meeting["isNotetakerConfigured"] is False
    assert get_error(response) == (409, "notetaker_not_configured")
