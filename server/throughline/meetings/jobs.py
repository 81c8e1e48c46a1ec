from datetime import timedelta

from sqlalchemy import select

from throughline.core.clock import get_now
from throughline.core.outbox import enqueue_job
from throughline.core.runtime import Job, Runtime
from throughline.meetings.notetaker import ADVANCE_RUN_JOB
from throughline.meetings.notetaker_steps import advance_run
from throughline.meetings.pairs import lock_pair
from throughline.meetings.series import SERIES_HORIZON, extend_series
from throughline.meetings.service import publish_schedule_change
from throughline.models.meetings import Meeting, MeetingSeries, NotetakerRun
from throughline.models.organizations import Pair
from throughline.notifications.delivery import NotificationDraft, send_notifications

REMINDER_LEAD_TIME = timedelta(hours=1)


def extend_due_series(runtime: Runtime) -> None:
    statement = (
        select(MeetingSeries.id, MeetingSeries.pair_id)
        .join(Pair, Pair.id == MeetingSeries.pair_id)
        .where(MeetingSeries.next_starts_at < get_now() + SERIES_HORIZON, Pair.ended_at.is_(None))
    )
    with runtime.begin_as_system() as session:
        due_series = session.execute(statement).all()
    for series_id, pair_id in due_series:
        with runtime.begin_as_system() as session:
            lock_pair(session, pair_id)
            series = session.get_one(MeetingSeries, series_id, with_for_update=True)
            publish_schedule_change(session, extend_series(session, series))


def send_meeting_reminders(runtime: Runtime) -> None:
    """Reminds once per start time, so a moved meeting is announced again."""
    now = get_now()
    statement = (
        select(Meeting.id, Meeting.starts_at, Pair.manager_id, Pair.report_id)
        .join(Pair, Pair.id == Meeting.pair_id)
        .where(
            Meeting.starts_at.between(now, now + REMINDER_LEAD_TIME),
            Meeting.cancelled_at.is_(None),
            Pair.ended_at.is_(None),
        )
    )
    with runtime.begin_as_system() as session:
        drafts = [
            NotificationDraft(member_id, row.id, occurrence=row.starts_at.isoformat())
            for row in session.execute(statement)
            for member_id in (row.manager_id, row.report_id)
        ]
        send_notifications(session, "meeting_upcoming", drafts)


def enqueue_due_notetaker_runs(runtime: Runtime) -> None:
    statement = select(NotetakerRun.id).where(NotetakerRun.next_step_at <= get_now())
    with runtime.begin_as_system() as session:
        for run_id in session.scalars(statement):
            enqueue_job(session, ADVANCE_RUN_JOB, run_id=run_id)


JOBS = [
    Job("meetings.extend_due_series", extend_due_series, interval_seconds=900),
    Job("meetings.send_meeting_reminders", send_meeting_reminders, interval_seconds=60),
    Job("meetings.enqueue_due_notetaker_runs", enqueue_due_notetaker_runs, interval_seconds=3),
    Job(ADVANCE_RUN_JOB, advance_run),
]
