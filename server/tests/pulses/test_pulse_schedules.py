from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.support.goals import create_goal
from tests.support.notifications import count_notifications
from tests.support.pulses import (
    build_schedule_body,
    create_schedule,
    get_pulse,
    list_pulses,
    submit_pulse,
)
from tests.support.reorganization import change_manager
from tests.support.responses import get_field_error, read_json
from throughline.core.clock import get_now
from throughline.pulses.jobs import send_scheduled_pulses
from throughline.pulses.reorganization import end_manager_schedules
from throughline.pulses.scheduler import send_due_schedules

OSLO = ZoneInfo("Europe/Oslo")


@pytest.fixture(autouse=True)
def start_on_a_friday(time_machine):
    """Mondays follow on 22 and 29 March; daylight saving starts between them."""
    time_machine.move_to("2027-03-19T12:00:00Z")


@pytest.fixture
def run_scheduler_at(runtime, time_machine):
    def run_scheduler(local_time):
        time_machine.move_to(datetime.fromisoformat(local_time).replace(tzinfo=OSLO).timestamp())
        send_scheduled_pulses(runtime)

    return run_scheduler


def get_schedules(manager):
    return read_json(manager.get("/pulse-overview"))["schedules"]


def get_question_texts(member):
    return [question["text"] for question in get_pulse(member, list_pulses(member)[0])["questions"]]


@pytest.mark.parametrize(("time", "expected"), [("07:59", 0), ("08:00", 1)])
def test_request_goes_out_at_eight_organization_time(org, run_scheduler_at, time, expected):
    create_schedule(org.manager, org.report)

    run_scheduler_at(f"2027-03-22 {time}")

    assert len(list_pulses(org.report)) == expected


def test_request_is_due_at_the_end_of_the_day_across_daylight_saving(org, run_scheduler_at):
    create_schedule(org.manager, org.report)

    run_scheduler_at("2027-03-22 08:00")
    run_scheduler_at("2027-03-29 08:00")

    due_times = [pulse["dueAt"] for pulse in list_pulses(org.report)]
    assert due_times == ["2027-03-29T21:59:59Z", "2027-03-22T22:59:59Z"]


def test_repeated_run_sends_and_notifies_once(org, run_scheduler_at):
    create_schedule(org.manager, org.report)

    run_scheduler_at("2027-03-22 08:00")
    run_scheduler_at("2027-03-22 08:01")

    assert len(list_pulses(org.report)) == count_notifications(org.report, "pulse_requested") == 1


def test_two_schedulers_send_once(org, runtime, time_machine):
    create_schedule(org.manager, org.report)
    time_machine.move_to("2027-03-22T09:00:00Z")

    with runtime.begin_as_system() as session:
        send_due_schedules(session, get_now())
        send_scheduled_pulses(runtime)

    assert len(list_pulses(org.report)) == 1


def test_only_the_latest_occurrence_is_sent_after_downtime(org, run_scheduler_at):
    create_schedule(org.manager, org.report)

    run_scheduler_at("2027-04-08 10:00")

    assert [pulse["status"] for pulse in list_pulses(org.report)] == ["pending"]
    assert get_schedules(org.manager)[0]["nextSendDate"] == "2027-04-12"


def test_early_answer_does_not_stop_the_next_request(org, run_scheduler_at):
    create_schedule(org.manager, org.report)
    run_scheduler_at("2027-03-22 08:00")
    submit_pulse(org.report, get_pulse(org.report, list_pulses(org.report)[0]))

    run_scheduler_at("2027-03-29 08:00")

    assert [pulse["status"] for pulse in list_pulses(org.report)] == ["pending", "answered"]


def test_goal_question_goes_only_to_the_goals_owner(org, run_scheduler_at):
    create_schedule(org.manager, org.report, org.peer, goals=[create_goal(org.report)])

    run_scheduler_at("2027-03-22 08:00")

    assert get_question_texts(org.report) == ["Loyalty sign-ups", "What went well?"]
    assert get_question_texts(org.peer) == ["What went well?"]


def test_request_without_questions_is_not_sent(org, run_scheduler_at):
    questions = [{"goalId": create_goal(org.report)["id"]}]
    create_schedule(org.manager, org.report, org.peer, questions=questions)

    run_scheduler_at("2027-03-22 08:00")

    assert (len(list_pulses(org.report)), len(list_pulses(org.peer))) == (1, 0)


def edit_questions(org, schedule, text):
    body = build_schedule_body(
        org.report, frequency=schedule["frequency"], questions=[{"text": text}]
    )
    return read_json(org.manager.put(f"/pulse-schedules/{schedule['id']}", body))


def test_editing_questions_keeps_the_biweekly_phase(org, run_scheduler_at):
    schedule = create_schedule(org.manager, org.report, frequency="biweekly")
    run_scheduler_at("2027-03-22 08:00")

    edited = edit_questions(org, schedule, "New?")

    assert (edited["questions"][0]["text"], edited["nextSendDate"]) == ("New?", "2027-04-05")


def test_editing_questions_keeps_sent_requests(org, run_scheduler_at):
    schedule = create_schedule(org.manager, org.report)
    run_scheduler_at("2027-03-22 08:00")

    edit_questions(org, schedule, "New?")

    assert get_question_texts(org.report) == ["What went well?"]


def test_inactive_schedule_sends_nothing(org, run_scheduler_at):
    schedule = create_schedule(org.manager, org.report)
    body = build_schedule_body(org.report, active=False)
    read_json(org.manager.put(f"/pulse-schedules/{schedule['id']}", body))

    run_scheduler_at("2027-03-22 08:00")

    assert list_pulses(org.report) == []


def test_deleting_a_schedule_keeps_its_requests(org, run_scheduler_at):
    schedule = create_schedule(org.manager, org.report)
    run_scheduler_at("2027-03-22 08:00")

    org.manager.delete(f"/pulse-schedules/{schedule['id']}")

    assert (get_schedules(org.manager), len(list_pulses(org.report))) == ([], 1)


def test_pause_includes_its_last_day(org, run_scheduler_at):
    create_schedule(org.manager, org.report)
    org.manager.put(f"/pulse-pauses/{org.report.id}", {"pausedUntil": "2027-03-22"})

    run_scheduler_at("2027-03-22 08:00")
    run_scheduler_at("2027-03-29 08:00")

    assert [pulse["sentAt"][:10] for pulse in list_pulses(org.report)] == ["2027-03-29"]


def test_pause_is_listed_until_it_is_removed(org):
    path = f"/pulse-pauses/{org.other_report.id}"
    org.other_manager.put(path, {"pausedUntil": "2027-04-01"})
    paused = read_json(org.other_manager.get("/pulse-overview"))["recipients"]["items"][0]

    org.other_manager.delete(path)

    resumed = read_json(org.other_manager.get("/pulse-overview"))["recipients"]["items"][0]
    assert (paused["pausedUntil"], resumed["pausedUntil"]) == ("2027-04-01", None)


def test_pause_cannot_end_in_the_past(org):
    response = org.manager.put(f"/pulse-pauses/{org.report.id}", {"pausedUntil": "2027-03-18"})

    assert get_field_error(response) == ("pausedUntil", "date_in_past")


def test_recipients_must_be_direct_reports(org):
    response = org.leader.post("/pulse-schedules", build_schedule_body(org.report))

    assert get_field_error(response) == ("recipientIds", "not_direct_report")


def test_goal_question_must_concern_a_recipient(org):
    body = build_schedule_body(org.report, goals=[create_goal(org.peer)])

    response = org.manager.post("/pulse-schedules", body)

    assert get_field_error(response) == ("questions.0.goalId", "goal_owner_not_recipient")


def test_ended_pair_leaves_the_schedule(org, run_scheduler_at):
    create_schedule(org.manager, org.report, org.peer, goals=[create_goal(org.report)])

    change_manager(org.report, org.other_manager)
    run_scheduler_at("2027-03-22 08:00")

    (schedule,) = get_schedules(org.manager)
    assert (len(schedule["questions"]), len(schedule["recipients"])) == (1, 1)
    assert (len(list_pulses(org.report)), len(list_pulses(org.peer))) == (0, 1)


def test_ended_schedules_send_nothing(org, runtime, run_scheduler_at):
    create_schedule(org.manager, org.report)
    with runtime.begin_as_system() as session:
        end_manager_schedules(session, org.manager.id)

    run_scheduler_at("2027-03-22 08:00")

    assert list_pulses(org.report) == []
