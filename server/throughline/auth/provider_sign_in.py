"""Sign-in with Google or Microsoft."""

from datetime import timedelta
from uuid import UUID

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from throughline.auth.invitations import delete_invitations, find_invitation_by_token
from throughline.auth.schemas import AuthorizationRead, ProviderSignIn, SessionRead
from throughline.auth.service import start_session
from throughline.core.clock import get_now
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.dependencies import get_runtime, run_transaction
from throughline.core.errors import ForbiddenError, UnauthorizedError
from throughline.core.schemas import SignInMethod
from throughline.gateways.identity_providers import (
    Platform,
    Provider,
    VerifiedIdentity,
    get_provider_config,
    list_configured_providers,
    verify_id_token,
)
from throughline.models.accounts import Identity, SignInNonce, User
from throughline.settings import Settings

NONCE_LIFETIME = timedelta(minutes=10)


def list_sign_in_methods(settings: Settings) -> list[SignInMethod]:
    return [*list_configured_providers(settings), "password"]


def start_authorization(
    session: Session, settings: Settings, provider: Provider, platform: Platform
) -> AuthorizationRead:
    config = get_provider_config(settings, provider)
    nonce = SignInNonce(expires_at=get_now() + NONCE_LIFETIME)
    with use_role(session, AUTH_ROLE):
        session.add(nonce)
    return AuthorizationRead(
        client_id=config.client_ids[platform],
        redirect_url=config.redirect_urls[platform],
        authorize_url=config.authorize_url,
        token_url=config.token_url,
        nonce=nonce.id,
    )


def consume_nonce(session: Session, nonce: UUID) -> None:
    statement = delete(SignInNonce).where(
        SignInNonce.id == nonce, SignInNonce.expires_at > get_now()
    )
    if session.scalar(statement.returning(SignInNonce.id)) is None:
        raise UnauthorizedError("invalid_id_token", "idToken has an unknown or used nonce")


def find_user_to_link(
    session: Session, settings: Settings, identity: VerifiedIdentity, invitation_token: str | None
) -> User:
    """An emailed invitation or a trusted email proves whose account a new identity is."""
    if invitation := find_invitation_by_token(session, settings, invitation_token or ""):
        delete_invitations(session, [invitation.membership.id])
        return invitation.user
    if identity.trusted_email is None:
        raise ForbiddenError(
            "email_not_verified", "The provider does not vouch for the email; send invitationToken"
        )
    user = session.scalar(select(User).where(User.email == identity.trusted_email))
    if user is None:
        raise ForbiddenError("no_membership", "No organization has invited this email")
    return user


def start_provider_session(
    session: Session,
    settings: Settings,
    provider: Provider,
    identity: VerifiedIdentity,
    body: ProviderSignIn,
) -> SessionRead:
    with use_role(session, AUTH_ROLE):
        consume_nonce(session, identity.nonce)
        user = session.scalar(
            select(User)
            .join(Identity, Identity.user_id == User.id)
            .where(Identity.provider == provider, Identity.subject == identity.subject)
        )
        if user is None:
            user = find_user_to_link(session, settings, identity, body.invitation_token)
            session.add(Identity(user_id=user.id, provider=provider, subject=identity.subject))
    return start_session(session, settings, user, provider, body.org_id)


async def sign_in_with_provider(
    request: Request, provider: Provider, body: ProviderSignIn
) -> SessionRead:
    """Holds no database connection while it fetches the provider's keys."""
    settings = (await get_runtime(request)).settings
    config = get_provider_config(settings, provider)
    identity = await run_in_threadpool(verify_id_token, config, body.id_token)
    return await run_transaction(
        request.app,
        lambda session: start_provider_session(session, settings, provider, identity, body),
    )
