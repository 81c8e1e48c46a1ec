"""The dates on which a schedule sends. Times are local to the organization."""

from datetime import date, datetime, time, timedelta

from dateutil.relativedelta import relativedelta

from throughline.models.pulses import PulseFrequency

SEND_TIME = time(8)
DUE_TIME = time(23, 59, 59)


def get_last_send_day(local_now: datetime) -> date:
    """Returns the latest date whose SEND_TIME has been reached."""
    return local_now.date() - timedelta(days=0 if local_now.time() >= SEND_TIME else 1)


def find_weekday(earliest: date, weekday: int) -> date:
    return earliest + timedelta(days=(weekday - earliest.isoweekday()) % 7)


def find_first_occurrence(frequency: PulseFrequency, weekday: int, local_now: datetime) -> date:
    earliest = get_last_send_day(local_now) + timedelta(days=1)
    if frequency != "monthly":
        return find_weekday(earliest, weekday)
    occurrence = find_weekday(earliest.replace(day=1), weekday)
    return occurrence if occurrence >= earliest else find_next_occurrence(frequency, occurrence)


def find_next_occurrence(frequency: PulseFrequency, occurrence: date) -> date:
    if frequency == "monthly":
        return find_weekday(occurrence + relativedelta(months=1, day=1), occurrence.isoweekday())
    return occurrence + timedelta(weeks=1 if frequency == "weekly" else 2)


def find_latest_occurrence(frequency: PulseFrequency, first: date, local_now: datetime) -> date:
    """Returns the latest occurrence that has been reached. `first` must be one of them."""
    latest = first
    while (following := find_next_occurrence(frequency, latest)) <= get_last_send_day(local_now):
        latest = following
    return latest
