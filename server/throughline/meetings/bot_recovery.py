"""Finds the bot of a run whose worker stopped before it stored the bot's ID.

Pairs can share a call link, so the bot of another run must never be taken over.
"""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select

from throughline.core.runtime import Runtime
from throughline.gateways import vexa
from throughline.gateways.call_links import CallLink
from throughline.meetings.notetaker import START_TIMEOUT
from throughline.models.meetings import NotetakerRun
from throughline.settings import NotetakerSettings

ADMISSION_TIMEOUT = timedelta(minutes=20)


def has_run(runtime: Runtime, *conditions: ColumnElement[bool]) -> bool:
    with runtime.begin_as_system() as session:
        return bool(session.scalar(select(exists().where(*conditions))))


def find_ended_bot(
    runtime: Runtime, settings: NotetakerSettings, run: NotetakerRun, link: CallLink
) -> vexa.Bot | None:
    """Accepts the link's newest bot when `run` is the only one that can have started it."""
    bot = vexa.find_newest_bot(settings, link)
    if bot is None or bot.start_time is None:
        return None
    requested_at = run.deadline_at - START_TIMEOUT
    if not requested_at <= bot.start_time <= run.deadline_at + ADMISSION_TIMEOUT:
        return None
    is_ambiguous = has_run(
        runtime,
        NotetakerRun.id != run.id,
        NotetakerRun.call_url == run.call_url,
        NotetakerRun.is_start_unconfirmed.is_(True),
        NotetakerRun.bot_id.is_(None),
    )
    return None if is_ambiguous else bot


def recover_bot(
    runtime: Runtime, settings: NotetakerSettings, run: NotetakerRun, link: CallLink
) -> vexa.Bot | None:
    bot = vexa.find_running_bot(settings, link) or find_ended_bot(runtime, settings, run, link)
    return None if bot is None or has_run(runtime, NotetakerRun.bot_id == bot.id) else bot
