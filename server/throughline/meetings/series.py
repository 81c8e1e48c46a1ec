"""Creates the occurrences of repeating meetings."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.models.meetings import Meeting, MeetingFrequency, MeetingSeries

SERIES_HORIZON = timedelta(weeks=8)

INTERVALS: dict[MeetingFrequency, relativedelta] = {
    "weekly": relativedelta(weeks=1),
    "biweekly": relativedelta(weeks=2),
    "monthly": relativedelta(months=1),
}


def compute_occurrence_start(series: MeetingSeries, index: int) -> datetime:
    """Counts from the first occurrence, so that a short month does not shift the later ones."""
    local_start = series.first_starts_at.astimezone(ZoneInfo(series.timezone))
    return (local_start + INTERVALS[series.frequency] * index).astimezone(UTC)


def extend_series(session: Session, series: MeetingSeries) -> list[Meeting]:
    """Adds the occurrences within SERIES_HORIZON, except those that downtime left in the past."""
    now = get_now()
    meetings = []
    while series.next_starts_at is not None and series.next_starts_at < now + SERIES_HORIZON:
        meeting = Meeting(
            id=uuid4(),
            pair_id=series.pair_id,
            series_id=series.id,
            occurrence_index=series.occurrence_count,
            starts_at=series.next_starts_at,
            ends_at=series.next_starts_at + timedelta(minutes=series.duration_minutes),
            call_url=series.call_url,
        )
        if meeting.ends_at > now:
            meetings.append(meeting)
        series.occurrence_count += 1
        series.next_starts_at = compute_occurrence_start(series, series.occurrence_count)
    session.add_all(meetings)
    return meetings
