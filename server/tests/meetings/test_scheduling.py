from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.meetings import (
    MEET_URL,
    build_meeting_body,
    cancel_meeting,
    create_past_meeting,
    get_future_time,
    get_meeting,
    get_meeting_path,
    list_meetings,
    list_start_times,
    move_meeting,
    schedule_meeting,
)
from tests.support.notifications import count_notifications
from tests.support.reorganization import change_manager
from tests.support.responses import get_error, get_invalid_fields, read_json
from throughline.meetings.jobs import extend_due_series, send_meeting_reminders

OSLO = ZoneInfo("Europe/Oslo")


def test_manager_sees_both_sides_of_their_pairs(org):
    schedule_meeting(org.report, days=1)
    schedule_meeting(org.manager, days=2)

    rows = [
        (row["partner"]["displayName"], row["partnerRole"]) for row in list_meetings(org.manager)
    ]

    assert rows == [("report", "report"), ("leader", "manager")]


def test_list_filters_by_pair(org):
    meeting = schedule_meeting(org.report)
    schedule_meeting(org.peer)

    rows = list_meetings(org.manager, pairId=str(org.report.pair_id))

    assert [row["id"] for row in rows] == [meeting["id"]]


def test_list_pages_by_cursor(org):
    meetings = [schedule_meeting(org.report, days) for days in (1, 2, 3)]
    first_page = read_json(org.report.get("/meetings", limit=2))

    rows = list_meetings(org.report, cursor=first_page["nextCursor"])

    assert [row["id"] for row in rows] == [meetings[2]["id"]]


def test_meeting_moves_to_the_past_list_when_it_ends(org, time_machine):
    meeting = schedule_meeting(org.report)

    time_machine.move_to(datetime.fromisoformat(meeting["endsAt"]) + timedelta(seconds=1))

    assert list_meetings(org.report) == []
    assert [row["id"] for row in list_meetings(org.report, period="past")] == [meeting["id"]]


def test_scheduling_notifies_both_members_live(org, runtime):
    schedule_meeting(org.report)

    assert runtime.dispatcher.get_recipient_ids("meeting:updated") == {
        org.manager.id,
        org.report.id,
    }


def test_replayed_request_schedules_one_meeting(org):
    for _ in range(2):
        body = build_meeting_body(org.report)
        read_json(org.report.post("/meetings", body, headers={"Idempotency-Key": "save"}))

    assert len(list_meetings(org.report)) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("callUrl", "javascript:alert(1)"),
        ("callUrl", "ftp://files.example/call"),
        ("startsAt", "2001-01-01T09:00:00Z"),
        ("timezone", "Europe/Atlantis"),
        ("durationMinutes", 0),
    ],
)
def test_invalid_value_names_its_field(org, field, value):
    response = org.report.post("/meetings", build_meeting_body(org.report, **{field: value}))

    assert get_invalid_fields(response) == [field]


def test_weekly_series_keeps_its_local_time_across_daylight_saving(org, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, tzinfo=UTC))
    org.report.start_session()

    schedule_meeting(org.report, startsAt="2027-03-22T09:00:00+01:00", frequency="weekly")

    starts = [f"{start.astimezone(OSLO):%d %b %H:%M}" for start in list_start_times(org.report)]
    assert starts[:3] == ["22 Mar 09:00", "29 Mar 09:00", "05 Apr 09:00"]


def test_monthly_series_from_31_january_meets_once_in_february(org, runtime, time_machine):
    time_machine.move_to(datetime(2027, 1, 30, tzinfo=UTC))
    org.report.start_session()
    schedule_meeting(org.report, startsAt="2027-01-31T09:00:00+01:00", frequency="monthly")

    time_machine.move_to(datetime(2027, 2, 10, tzinfo=UTC))
    extend_due_series(runtime)

    assert [f"{start:%d %b}" for start in list_start_times(org.report)] == ["28 Feb", "31 Mar"]


def test_repeated_job_extends_a_series_once(org, runtime, time_machine):
    schedule_meeting(org.report, frequency="weekly")
    time_machine.shift(timedelta(weeks=2))

    extend_due_series(runtime)
    extend_due_series(runtime)

    assert list_start_times(org.report) == [get_future_time(15 + 7 * week) for week in range(8)]


def test_moving_an_occurrence_leaves_the_others(org):
    meeting = schedule_meeting(org.report, frequency="biweekly")

    read_json(move_meeting(org.manager, meeting, days=3))

    assert list_start_times(org.report)[:2] == [get_future_time(3), get_future_time(15)]


def test_cancelling_an_occurrence_leaves_the_others(org):
    meeting = schedule_meeting(org.report, frequency="biweekly")

    cancel_meeting(org.manager, meeting)

    assert list_start_times(org.report)[0] == get_future_time(15)


def test_cancelling_the_following_occurrences_stops_the_series(org, runtime, time_machine):
    schedule_meeting(org.report, days=10, frequency="weekly")
    first, second, *_ = list_meetings(org.report)

    cancel_meeting(org.manager, second, scope="following")
    time_machine.shift(timedelta(days=8))
    extend_due_series(runtime)

    assert [row["id"] for row in list_meetings(org.report)] == [first["id"]]


def test_call_link_of_the_following_occurrences_reaches_new_ones(org, runtime, time_machine):
    meeting = schedule_meeting(org.report, frequency="weekly")

    org.manager.put(
        get_meeting_path(meeting, "/call-link"), {"callUrl": MEET_URL, "scope": "following"}
    )
    time_machine.shift(timedelta(weeks=2))
    extend_due_series(runtime)

    assert {row["callUrl"] for row in list_meetings(org.report)} == {MEET_URL}


def test_ended_meeting_cannot_be_moved(org):
    meeting = create_past_meeting(org.report)

    assert get_error(move_meeting(org.report, meeting, days=1)) == (409, "meeting_ended")


def test_repeated_job_reminds_each_member_once(org, runtime, time_machine):
    meeting = schedule_meeting(org.report)
    schedule_meeting(org.report, days=2)
    time_machine.move_to(datetime.fromisoformat(meeting["startsAt"]) - timedelta(minutes=30))

    send_meeting_reminders(runtime)
    send_meeting_reminders(runtime)

    assert count_notifications(org.manager, "meeting_upcoming") == 1
    assert count_notifications(org.report, "meeting_upcoming") == 1


def test_working_set_holds_two_weeks_and_the_next_meeting_of_each_pair(org):
    schedule_meeting(org.report, frequency="weekly")
    schedule_meeting(org.peer, days=30, frequency="weekly")

    meetings = org.manager.get_snapshot()["meetings"]

    start_times = [datetime.fromisoformat(item["startsAt"]) for item in meetings]
    assert start_times == [get_future_time(days) for days in (1, 8, 30)]


def test_ended_pair_loses_its_future_meetings_only(org, runtime, time_machine):
    past_meeting = create_past_meeting(org.report)
    schedule_meeting(org.report, frequency="weekly")
    other_meeting = schedule_meeting(org.peer, days=20)

    change_manager(org.report, org.other_manager)
    time_machine.shift(timedelta(weeks=2))
    extend_due_series(runtime)

    assert [row["id"] for row in list_meetings(org.manager)] == [other_meeting["id"]]
    assert get_meeting(org.manager, past_meeting)["cancelledAt"] is None
