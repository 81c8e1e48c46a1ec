from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, seed
from hypothesis import strategies as st

from throughline.pulses.recurrence import (
    SEND_TIME,
    find_first_occurrence,
    find_latest_occurrence,
    find_next_occurrence,
)

FREQUENCIES = st.sampled_from(["weekly", "biweekly", "monthly"])
WEEKDAYS = st.integers(1, 7)
TIMEZONES = st.sampled_from(["Europe/Oslo", "America/New_York", "Pacific/Auckland"]).map(ZoneInfo)
TIMES = st.builds(
    datetime.combine, st.dates(date(2026, 1, 1), date(2040, 1, 1)), st.times(), TIMEZONES
)


def get_send_time(day, local_now):
    return datetime.combine(day, SEND_TIME, local_now.tzinfo)


@seed(1)
@given(FREQUENCIES, WEEKDAYS, TIMES)
def test_first_occurrence_is_the_earliest_matching_day_in_the_future(frequency, weekday, now):
    days = (now.date() + timedelta(days=offset) for offset in range(40))
    expected = next(
        day
        for day in days
        if get_send_time(day, now) > now
        and day.isoweekday() == weekday
        and (frequency != "monthly" or day.day <= 7)
    )

    assert find_first_occurrence(frequency, weekday, now) == expected


@seed(2)
@given(WEEKDAYS, TIMES)
def test_monthly_is_the_first_chosen_weekday_of_the_next_month(weekday, now):
    first = find_first_occurrence("monthly", weekday, now)

    following = find_next_occurrence("monthly", first)

    assert (following.month, following.isoweekday()) == (first.month % 12 + 1, weekday)
    assert following.day <= 7


@seed(3)
@given(FREQUENCIES, WEEKDAYS, TIMES, st.timedeltas(timedelta(), timedelta(days=800)))
def test_latest_occurrence_is_the_last_one_reached(frequency, weekday, created_at, downtime):
    first = find_first_occurrence(frequency, weekday, created_at)
    now = get_send_time(first, created_at) + downtime

    latest = find_latest_occurrence(frequency, first, now)

    following = find_next_occurrence(frequency, latest)
    assert get_send_time(latest, now) <= now < get_send_time(following, now)


@seed(4)
@given(WEEKDAYS, TIMES, st.integers(0, 800))
def test_biweekly_counts_from_the_first_send(weekday, created_at, downtime_days):
    first = find_first_occurrence("biweekly", weekday, created_at)
    now = get_send_time(first + timedelta(days=downtime_days), created_at)

    assert (find_latest_occurrence("biweekly", first, now) - first).days % 14 == 0
