"""Polls each connected calendar, one worker at a time, and backs off when that fails."""

from datetime import timedelta
from uuid import UUID

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import ColumnElement, select, update

from throughline.calendars.encryption import decrypt_text, encrypt_text
from throughline.calendars.providers import Provider, get_providers
from throughline.calendars.reconciliation import Reconciler
from throughline.calendars.scheduling import SYNC_LINK_JOB
from throughline.core.clock import get_now
from throughline.core.outbox import enqueue_job
from throughline.core.runtime import Job, Runtime
from throughline.gateways.calendar import CalendarError, GrantExpiredError, request_tokens
from throughline.models.calendars import CalendarLink

SYNC_INTERVAL = timedelta(minutes=2)
LEASE_DURATION = timedelta(minutes=5)
INITIAL_BACKOFF_SECONDS = 30
MAX_BACKOFF_SECONDS = 3_600

logger = structlog.get_logger()


def is_link_due(runtime: Runtime) -> ColumnElement[bool]:
    now = get_now()
    return (
        (CalendarLink.status == "connected")
        & CalendarLink.provider.in_(get_providers(runtime.settings))
        & (CalendarLink.next_sync_at <= now)
        & (CalendarLink.blocked_until <= now)
    )


def update_link(runtime: Runtime, link: CalendarLink, **values: object) -> None:
    with runtime.begin_as_system() as session:
        session.execute(update(CalendarLink).where(CalendarLink.id == link.id).values(**values))


def refresh_access_token(runtime: Runtime, link: CalendarLink, provider: Provider) -> str:
    """Stores the new refresh token that Microsoft returns on each use."""
    settings = runtime.settings
    refresh_token = decrypt_text(settings, "calendar-refresh-token", link.encrypted_refresh_token)
    tokens = request_tokens(
        provider.settings, grant_type="refresh_token", refresh_token=refresh_token
    )
    if tokens.refresh_token:
        encrypted_token = encrypt_text(settings, "calendar-refresh-token", tokens.refresh_token)
        update_link(runtime, link, encrypted_refresh_token=encrypted_token)
    return tokens.access_token


def back_off_link(runtime: Runtime, link: CalendarLink, error: CalendarError) -> None:
    logger.warning("calendar_sync_failed", provider=link.provider, reason=str(error))
    backoff_seconds = min(INITIAL_BACKOFF_SECONDS * 2**link.failure_count, MAX_BACKOFF_SECONDS)
    retry_at = get_now() + timedelta(seconds=max(backoff_seconds, error.retry_after_seconds))
    update_link(
        runtime,
        link,
        blocked_until=retry_at,
        next_sync_at=retry_at,
        failure_count=link.failure_count + 1,
    )


def sync_link(runtime: Runtime, link_id: str) -> None:
    now = get_now()
    with runtime.begin_as_system() as session:
        link = session.scalar(
            update(CalendarLink)
            .where(CalendarLink.id == UUID(link_id), is_link_due(runtime))
            .values(next_sync_at=now + SYNC_INTERVAL, blocked_until=now + LEASE_DURATION)
            .returning(CalendarLink)
        )
    if link is None:
        return

    def renew_lease() -> None:
        update_link(runtime, link, blocked_until=get_now() + LEASE_DURATION)

    provider = get_providers(runtime.settings)[link.provider]
    try:
        with provider.open_client(refresh_access_token(runtime, link, provider)) as client:
            Reconciler(runtime, link, client, renew_lease).reconcile_calendar()
    except (GrantExpiredError, InvalidToken):
        update_link(runtime, link, status="expired")
    except CalendarError as error:
        back_off_link(runtime, link, error)
    else:
        update_link(runtime, link, synced_at=now, blocked_until=now, failure_count=0)


def enqueue_due_links(runtime: Runtime) -> None:
    with runtime.begin_as_system() as session:
        for link_id in session.scalars(select(CalendarLink.id).where(is_link_due(runtime))):
            enqueue_job(session, SYNC_LINK_JOB, link_id=link_id)


JOBS = [
    Job("calendars.enqueue_due_links", enqueue_due_links, interval_seconds=15),
    Job(SYNC_LINK_JOB, sync_link),
]
