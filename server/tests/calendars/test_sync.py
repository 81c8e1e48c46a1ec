import json
from datetime import timedelta

import pytest
from fastapi import HTTPException

from tests.support.meetings import (
    MEET_URL,
    add_agenda_item,
    cancel_meeting,
    get_future_time,
    get_meeting_path,
    list_meetings,
    list_start_times,
    move_meeting,
    schedule_meeting,
)
from tests.support.reorganization import change_manager


@pytest.fixture
def meeting(org, calendar, poll_calendars):
    """A synced meeting, with both members connected."""
    calendar.connect(org.manager)
    calendar.connect(org.report)
    meeting = schedule_meeting(org.report, callUrl=MEET_URL)
    add_agenda_item(org.report, meeting, "Salary")
    poll_calendars()
    return meeting


@pytest.fixture
def event_id(org, calendar, meeting):
    return calendar.list_events(org.manager)[0].id


def test_meeting_becomes_one_event(org, calendar, meeting, poll_calendars):
    poll_calendars()

    [event] = calendar.list_events(org.manager)
    assert (event.state.starts_at, event.state.call_url) == (get_future_time(1), MEET_URL)
    assert event.guest_emails == {org.report.email}


def test_agenda_stays_out_of_the_event(org, calendar, event_id):
    assert "Salary" not in json.dumps(calendar.state.events_by_email[org.manager.email][event_id])


def test_series_becomes_one_event_per_occurrence(org, calendar, poll_calendars):
    schedule_meeting(org.report, frequency="weekly")

    calendar.connect(org.manager)
    poll_calendars()

    assert calendar.list_start_times(org.manager) == list_start_times(org.report)


@pytest.mark.parametrize("days", [3, 90])
def test_moved_event_moves_one_meeting(org, calendar, event_id, poll_calendars, days):
    calendar.move_event(org.manager, event_id, days)

    poll_calendars()
    poll_calendars()

    assert list_start_times(org.report) == [get_future_time(days)]


def test_moved_meeting_moves_its_event(org, calendar, meeting, poll_calendars):
    move_meeting(org.report, meeting, days=3)

    poll_calendars()

    assert calendar.list_start_times(org.manager) == [get_future_time(3)]


def test_changed_call_link_reaches_the_event(org, calendar, meeting, poll_calendars):
    org.report.put(
        get_meeting_path(meeting, "/call-link"), {"callUrl": "https://calls.example/room"}
    )

    poll_calendars()

    assert calendar.list_events(org.manager)[0].state.call_url == "https://calls.example/room"


def test_calendar_wins_a_conflict(org, calendar, meeting, event_id, poll_calendars):
    move_meeting(org.report, meeting, days=3)
    calendar.move_event(org.manager, event_id, days=5)

    poll_calendars()

    assert list_start_times(org.report) == [get_future_time(5)]
    assert calendar.list_start_times(org.manager) == [get_future_time(5)]


def test_deleted_event_cancels_its_meeting(org, calendar, event_id, poll_calendars):
    calendar.delete_event(org.manager, event_id)

    poll_calendars()

    assert list_meetings(org.report) == []


def test_cancelled_meeting_deletes_its_event(org, calendar, meeting, poll_calendars):
    cancel_meeting(org.report, meeting)

    poll_calendars()

    assert calendar.list_events(org.manager) == []


def test_ended_pair_loses_its_events(org, calendar, meeting, poll_calendars):
    change_manager(org.report, org.other_manager)

    poll_calendars()

    assert calendar.list_events(org.manager) == []


def test_event_of_the_pair_becomes_one_meeting(org, calendar, poll_calendars):
    calendar.connect(org.manager)
    calendar.connect(org.report)
    calendar.create_event(org.report, [org.manager], **calendar.build_call_fields(MEET_URL))

    poll_calendars()

    assert [meeting["callUrl"] for meeting in list_meetings(org.report)] == [MEET_URL]


def test_recurring_event_is_read_across_pages(org, calendar):
    for week in range(7):
        calendar.create_event(org.manager, [org.report], 1 + 7 * week, **calendar.occurrence_fields)

    calendar.connect(org.manager)

    assert len(list_meetings(org.report)) == 7


@pytest.mark.parametrize("guest_names", [[], ["report", "peer"], ["other_report"]])
def test_event_with_other_guests_becomes_no_meeting(org, calendar, guest_names):
    calendar.create_event(org.manager, [getattr(org, name) for name in guest_names])

    calendar.connect(org.manager)

    assert list_meetings(org.manager) == []


def test_all_day_event_becomes_no_meeting(org, calendar):
    calendar.create_event(org.manager, [org.report], **calendar.build_all_day_fields())

    calendar.connect(org.manager)

    assert list_meetings(org.manager) == []


def test_link_that_is_not_a_web_url_is_dropped(org, calendar):
    calendar.create_event(org.manager, [org.report], **calendar.build_call_fields("javascript:x"))

    calendar.connect(org.manager)

    assert [meeting["callUrl"] for meeting in list_meetings(org.report)] == [None]


def test_manager_who_connects_later_takes_over_the_same_event(org, calendar, poll_calendars):
    schedule_meeting(org.report)
    calendar.connect(org.report)

    calendar.connect(org.manager)
    poll_calendars()

    assert len(list_meetings(org.report)) == len(calendar.list_events(org.manager)) == 1


@pytest.mark.parametrize(
    "failure",
    [HTTPException(403, "rateLimitExceeded"), HTTPException(429), HTTPException(503)],
    ids=lambda failure: str(failure.status_code),
)
def test_sync_resumes_after_a_failure(org, calendar, event_id, poll_calendars, failure):
    calendar.move_event(org.manager, event_id, days=3)
    calendar.state.scripted_failures = [failure] * 2
    poll_calendars()

    poll_calendars(timedelta(seconds=31))

    assert list_start_times(org.report) == [get_future_time(3)]


def test_sync_waits_for_retry_after(org, calendar, poll_calendars):
    calendar.create_event(org.manager, [org.report])
    calendar.state.scripted_failures = [HTTPException(429, headers={"Retry-After": "600"})]
    calendar.connect(org.manager)

    poll_calendars(timedelta(minutes=9))
    assert list_meetings(org.report) == []

    poll_calendars(timedelta(minutes=1))
    assert len(list_meetings(org.report)) == 1
