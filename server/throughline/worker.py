"""The Celery application that runs and schedules jobs."""

from datetime import UTC, datetime

import structlog
from celery import Celery

from throughline.attachments import jobs as attachments_jobs
from throughline.auth import jobs as auth_jobs
from throughline.calendars import jobs as calendars_jobs
from throughline.core.broker import create_celery
from throughline.core.database import verify_row_security
from throughline.core.runtime import Job, Runtime
from throughline.meetings import jobs as meetings_jobs
from throughline.notifications import jobs as notifications_jobs
from throughline.pulses import jobs as pulses_jobs
from throughline.teams import jobs as teams_jobs

JOBS: list[Job] = [
    *auth_jobs.JOBS,
    *attachments_jobs.JOBS,
    *notifications_jobs.JOBS,
    *pulses_jobs.JOBS,
    *teams_jobs.JOBS,
    *meetings_jobs.JOBS,
    *calendars_jobs.JOBS,
]

logger = structlog.get_logger()


def register_job(celery: Celery, runtime: Runtime, job: Job) -> None:
    def run_job(**arguments: str) -> None:
        # Celery would log the exception's message, which can quote user content.
        try:
            job.run(runtime, **arguments)
        except Exception:
            logger.exception("job_failed", job=job.name)

    celery.task(name=job.name, shared=False)(run_job)


def create_worker(runtime: Runtime) -> Celery:
    verify_row_security(runtime.engine)
    # Forked worker processes must not inherit an open connection.
    runtime.engine.dispose()
    celery = create_celery(runtime.settings)
    for job in JOBS:
        register_job(celery, runtime, job)
    celery.conf.update(
        worker_prefetch_multiplier=1,
        worker_redirect_stdouts=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            job.name: {
                "task": job.name,
                "schedule": job.interval_seconds,
                # The schedule is not stored, so every job is due at the start. Otherwise frequent
                # restarts would postpone an hourly job indefinitely.
                "last_run_at": datetime.fromtimestamp(0, UTC),
                "options": {"expires": job.interval_seconds},
            }
            for job in JOBS
            if job.interval_seconds
        },
    )
    return celery
