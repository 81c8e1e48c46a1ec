"""Connects and disconnects a user's calendar."""

import secrets
from uuid import UUID, uuid4

import structlog
from cryptography.fernet import InvalidToken
from pydantic import BaseModel
from sqlalchemy import delete, select

from throughline.calendars.encryption import decrypt_text, encrypt_text
from throughline.calendars.providers import get_providers
from throughline.calendars.scheduling import SYNC_LINK_JOB
from throughline.calendars.schemas import CalendarAuthorization, CalendarLinkRead, CalendarStatus
from throughline.core.errors import InvalidFieldError
from throughline.core.member import MemberContext
from throughline.core.outbox import enqueue_job
from throughline.core.runtime import Runtime
from throughline.gateways.calendar import CalendarError, build_authorize_url, request_tokens
from throughline.models.calendars import CalendarLink, CalendarProvider
from throughline.settings import Settings

STATE_MAX_AGE_SECONDS = 600

logger = structlog.get_logger()


class AuthorizationState(BaseModel):
    """Travels encrypted as the OAuth `state`, which keeps `code_verifier` secret."""

    user_id: UUID
    provider: CalendarProvider
    code_verifier: str


def get_redirect_uri(settings: Settings) -> str:
    return f"{settings.public_url.rstrip('/')}/calendar/callback"


def get_calendar_status(context: MemberContext, settings: Settings) -> CalendarStatus:
    row = context.session.execute(
        select(CalendarLink.provider, CalendarLink.status, CalendarLink.synced_at).where(
            CalendarLink.user_id == context.user_id
        )
    ).one_or_none()
    return CalendarStatus(
        configured_providers=list(get_providers(settings)),
        link=CalendarLinkRead.model_validate(row) if row else None,
    )


def start_authorization(
    context: MemberContext, settings: Settings, provider_name: CalendarProvider
) -> CalendarAuthorization:
    provider = get_providers(settings).get(provider_name)
    if provider is None:
        raise InvalidFieldError(
            "provider", "provider_not_configured", f"Provider {provider_name} is not configured"
        )
    state = AuthorizationState(
        user_id=context.user_id, provider=provider_name, code_verifier=secrets.token_urlsafe(48)
    )
    url = build_authorize_url(
        provider.settings,
        get_redirect_uri(settings),
        encrypt_text(settings, "calendar-oauth-state", state.model_dump_json()),
        state.code_verifier,
        **provider.authorize_parameters,
    )
    return CalendarAuthorization(authorize_url=url)


def complete_authorization(runtime: Runtime, encrypted_state: str, code: str) -> bool:
    """Replaces the user's link, and returns whether that succeeded."""
    settings = runtime.settings
    try:
        state = AuthorizationState.model_validate_json(
            decrypt_text(settings, "calendar-oauth-state", encrypted_state, STATE_MAX_AGE_SECONDS)
        )
        provider = get_providers(settings)[state.provider]
        tokens = request_tokens(
            provider.settings,
            grant_type="authorization_code",
            code=code,
            redirect_uri=get_redirect_uri(settings),
            code_verifier=state.code_verifier,
        )
    except (InvalidToken, CalendarError) as error:
        logger.warning("calendar_authorization_failed", reason=repr(error))
        return False
    is_scope_withheld = tokens.scope and provider.calendar_scope.lower() not in tokens.scope.lower()
    if tokens.refresh_token is None or is_scope_withheld:
        return False
    link = CalendarLink(
        id=uuid4(),
        user_id=state.user_id,
        provider=state.provider,
        encrypted_refresh_token=encrypt_text(
            settings, "calendar-refresh-token", tokens.refresh_token
        ),
    )
    # The new grant can belong to another account, in which the old event IDs would read as deleted.
    with runtime.begin_as_system() as session:
        session.execute(delete(CalendarLink).where(CalendarLink.user_id == state.user_id))
        session.add(link)
        enqueue_job(session, SYNC_LINK_JOB, link_id=link.id)
    return True


def disconnect_calendar(context: MemberContext) -> None:
    """Erases the refresh token. Meetings and events stay as they are."""
    context.session.execute(delete(CalendarLink).where(CalendarLink.user_id == context.user_id))
