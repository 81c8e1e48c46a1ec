"""Sending and summarizing.

A summary is due 60 s after the first submission, and must exist 60 s later. The periods below
count from the due time, so a queue of jobs behind a hanging model does not add up their waits.
"""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from throughline.core.clock import get_now
from throughline.core.outbox import enqueue_job
from throughline.core.runtime import Job, Runtime
from throughline.gateways.language_model import LanguageModelError
from throughline.models.pulses import PulseRequest
from throughline.pulses.answers import SUMMARIZE_JOB
from throughline.pulses.scheduler import send_due_schedules
from throughline.pulses.summaries import (
    claim_request,
    load_summary_input,
    store_composed_summary,
    store_summary,
)
from throughline.pulses.summary_text import generate_summary

REENQUEUE_AFTER = timedelta(seconds=3)
MODEL_TIMEOUT = timedelta(seconds=25)
COMPOSE_AFTER = timedelta(seconds=30)

logger = structlog.get_logger()


def send_scheduled_pulses(runtime: Runtime) -> None:
    while True:
        with runtime.begin_as_system() as session:
            if not send_due_schedules(session, get_now()):
                return


def summarize_pulse(runtime: Runtime, request_id: str) -> None:
    """Holds no transaction while it waits for the model."""
    with runtime.begin_as_system() as session:
        request = claim_request(session, UUID(request_id))
        if request is None or request.summary_due_at is None:
            return
        pulse = load_summary_input(session, request)
    remaining = MODEL_TIMEOUT - max(get_now() - request.summary_due_at, timedelta())
    settings = runtime.settings.language_model
    segments = None
    if settings and remaining > timedelta():
        try:
            segments = generate_summary(settings, pulse, remaining.total_seconds())
        except LanguageModelError as error:
            logger.warning("pulse_summary_model_failed", request_id=request_id, reason=str(error))
    with runtime.begin_as_system() as session:
        if segments:
            store_summary(session, request.id, pulse, segments, "model")
        else:
            store_composed_summary(session, request.id)


def recover_summaries(runtime: Runtime) -> None:
    """Enqueues a summary whose job was lost, and composes one whose job did not finish."""
    now = get_now()
    with runtime.begin_as_system() as session:
        unclaimed = select(PulseRequest.id).where(
            PulseRequest.summary_due_at.between(now - COMPOSE_AFTER, now - REENQUEUE_AFTER),
            PulseRequest.locked_at.is_(None),
        )
        for request_id in session.scalars(unclaimed):
            enqueue_job(session, SUMMARIZE_JOB, request_id=request_id)
        overdue = select(PulseRequest.id).where(PulseRequest.summary_due_at < now - COMPOSE_AFTER)
        overdue_ids = session.scalars(overdue.order_by(PulseRequest.summary_due_at)).all()
    for request_id in overdue_ids:
        with runtime.begin_as_system() as session:
            store_composed_summary(session, request_id)


JOBS = [
    Job("pulses.send_scheduled", send_scheduled_pulses, interval_seconds=15),
    Job(SUMMARIZE_JOB, summarize_pulse),
    Job("pulses.recover_summaries", recover_summaries, interval_seconds=5),
]
