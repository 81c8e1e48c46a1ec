"""Server-side sessions, their bearer tokens, and the check that every request passes."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, delete, select, text
from sqlalchemy.orm import Session

from throughline.auth.tokens import sign_id, verify_signed_id
from throughline.core.clock import get_now
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.errors import (
    ForbiddenError,
    InvalidFieldError,
    SignInPolicyError,
    UnauthorizedError,
)
from throughline.core.member import MemberContext, create_member_context
from throughline.core.outbox import publish_access_change
from throughline.core.schemas import SignInMethod
from throughline.models.accounts import UserSession
from throughline.models.organizations import Membership
from throughline.settings import Settings

AUTHENTICATE_SESSION = text("SELECT * FROM authenticate_session(:session_id, :org_id, :now)")


@dataclass(frozen=True)
class UserContext:
    """A transaction of a signed-in user, outside any organization."""

    session: Session
    session_id: UUID
    user_id: UUID
    method: SignInMethod


def create_session_token(
    session: Session, settings: Settings, user_id: UUID, method: SignInMethod
) -> str:
    user_session = UserSession(user_id=user_id, method=method)
    with use_role(session, AUTH_ROLE):
        session.add(user_session)
    return sign_id(settings, "session", user_session.id)


def decode_session_id(settings: Settings, token: str) -> UUID:
    session_id = verify_signed_id(settings, "session", token)
    if session_id is None:
        raise UnauthorizedError("invalid_session", "Bearer token is missing or invalid")
    return session_id


def fetch_identity(session: Session, session_id: UUID, org_id: UUID | None) -> Row[Any]:
    parameters = {"session_id": session_id, "org_id": org_id, "now": get_now()}
    identity = session.connection().execute(AUTHENTICATE_SESSION, parameters).one_or_none()
    if identity is None:
        raise UnauthorizedError("invalid_session", "Session is expired or revoked")
    return identity


def authenticate_user(session: Session, settings: Settings, token: str) -> UserContext:
    session_id = decode_session_id(settings, token)
    identity = fetch_identity(session, session_id, None)
    return UserContext(session, session_id, identity.user_id, identity.method)


def authenticate_member(
    session: Session, settings: Settings, token: str, org_id: str | None
) -> MemberContext:
    """Verifies session, membership and sign-in policy, and sets the identity, in one round trip."""
    session_id = decode_session_id(settings, token)
    try:
        parsed_org_id = UUID(org_id or "")
    except ValueError:
        raise InvalidFieldError("X-Org-Id", "uuid_parsing", "X-Org-Id must be a UUID") from None
    identity = fetch_identity(session, session_id, parsed_org_id)
    if not identity.active:
        raise ForbiddenError("membership_inactive", "User has no active membership in X-Org-Id")
    if identity.method not in identity.allowed_sign_in:
        raise SignInPolicyError(identity.method, identity.allowed_sign_in)
    return create_member_context(session, identity)


def revoke_sessions(session: Session, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Revokes the user's sessions that meet `conditions`."""
    with use_role(session, AUTH_ROLE):
        session.execute(delete(UserSession).where(UserSession.user_id == user_id, *conditions))
        membership_ids = session.scalars(select(Membership.id).where(Membership.user_id == user_id))
        publish_access_change(session, membership_ids)


def sign_out(context: UserContext) -> None:
    revoke_sessions(context.session, context.user_id, UserSession.id == context.session_id)
