"""Connects and disconnects a user's calendar."""

import secrets
from urllib.parse import urlencode
from uuid import UUID, uuid4

import structlog
from cryptography.fernet import InvalidToken
from pydantic import BaseModel
from sqlalchemy import bindparam, delete, select

from throughline.calendars.encryption import decrypt_text, encrypt_text
from throughline.calendars.providers import get_providers
from throughline.calendars.scheduling import SYNC_LINK_JOB
from throughline.calendars.schemas import (
    CalendarAuthorization,
    CalendarLinkRead,
    CalendarStatus,
)
from throughline.core.database import use_system_role
from throughline.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from throughline.core.member import MemberContext
from throughline.core.outbox import enqueue_job
from throughline.core.rows import fetch_items
from throughline.gateways.calendar import CalendarError, build_authorize_url, request_tokens
from throughline.models.calendars import CalendarLink, CalendarProvider
from throughline.settings import Settings

STATE_MAX_AGE_SECONDS = 600

IS_USER_LINK = CalendarLink.user_id == bindparam("user_id")
SELECT_LINK = select(CalendarLink.provider, CalendarLink.status, CalendarLink.synced_at).where(
    IS_USER_LINK
)
DELETE_LINK = delete(CalendarLink).where(IS_USER_LINK)

logger = structlog.get_logger()


class AuthorizationState(BaseModel):
    """Travels encrypted as the OAuth `state`, which keeps `code_verifier` secret."""

    user_id: UUID
    provider: CalendarProvider
    code_verifier: str


def get_redirect_uri(settings: Settings) -> str:
    return f"{settings.public_url.rstrip('/')}/calendar/callback"


def build_app_url(state: str, code: str) -> str:
    return f"throughline://calendar?{urlencode({'code': code, 'state': state})}"


def get_calendar_status(context: MemberContext, settings: Settings) -> CalendarStatus:
    links = fetch_items(context.session, SELECT_LINK, CalendarLinkRead, user_id=context.user_id)
    return CalendarStatus(
        configured_providers=list(get_providers(settings)),
        link=links[0] if links else None,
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


def read_own_state(context: MemberContext, settings: Settings, text: str) -> AuthorizationState:
    """Refuses the state of another user, whose authorize URL the caller may have been sent."""
    try:
        state = AuthorizationState.model_validate_json(
            decrypt_text(settings, "calendar-oauth-state", text, STATE_MAX_AGE_SECONDS)
        )
    except InvalidToken as error:
        raise ConflictError("calendar_grant_invalid", "state is invalid or expired") from error
    if state.user_id != context.user_id:
        raise ForbiddenError("calendar_user_mismatch", "state was issued to another user")
    return state


def exchange_code(settings: Settings, state: AuthorizationState, code: str) -> str:
    """Returns the refresh token."""
    provider = get_providers(settings)[state.provider]
    try:
        tokens = request_tokens(
            provider.settings,
            grant_type="authorization_code",
            code=code,
            redirect_uri=get_redirect_uri(settings),
            code_verifier=state.code_verifier,
        )
    except CalendarError as error:
        logger.warning("calendar_authorization_failed", reason=repr(error))
        raise ConflictError("calendar_grant_invalid", "The code exchange failed") from error
    is_scope_withheld = tokens.scope and provider.calendar_scope.lower() not in tokens.scope.lower()
    if tokens.refresh_token is None or is_scope_withheld:
        raise ConflictError("calendar_access_withheld", "The grant lacks offline calendar access")
    return tokens.refresh_token


def replace_link(
    context: MemberContext, settings: Settings, provider: CalendarProvider, refresh_token: str
) -> None:
    link = CalendarLink(
        id=uuid4(),
        user_id=context.user_id,
        provider=provider,
        encrypted_refresh_token=encrypt_text(settings, "calendar-refresh-token", refresh_token),
    )
    # The new grant can belong to another account, in which the old event IDs would read as deleted.
    disconnect_calendar(context)
    with use_system_role(context.session):
        context.session.add(link)
    enqueue_job(context.session, SYNC_LINK_JOB, link_id=link.id)


def disconnect_calendar(context: MemberContext) -> None:
    """Erases the refresh token. Meetings and events stay as they are."""
    context.session.connection().execute(DELETE_LINK, {"user_id": context.user_id})
