"""Passwords: verification, change and reset."""

from datetime import timedelta
from uuid import UUID

from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from throughline.auth.attempts import PASSWORD_ATTEMPTS_PER_EMAIL, RESETS_PER_EMAIL
from throughline.auth.schemas import PasswordChange
from throughline.auth.sessions import UserContext, revoke_sessions
from throughline.auth.tokens import sign_id, verify_signed_id
from throughline.core.clock import get_now
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.errors import InvalidFieldError
from throughline.core.outbox import enqueue_job
from throughline.core.rate_limit import AttemptCounter
from throughline.models.accounts import Identity, PasswordReset, User, UserSession
from throughline.models.organizations import Membership, Organization
from throughline.settings import Settings

RESET_LIFETIME = timedelta(hours=1)

# Plain bcrypt refuses passwords over 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def find_password_hash(session: Session, email: str) -> str | None:
    with use_role(session, AUTH_ROLE):
        return session.scalar(
            select(Identity.password_hash)
            .join(User, Identity.user_id == User.id)
            .where(User.email == email, Identity.provider == "password")
        )


def verify_password(
    settings: Settings, email: str, password: str, password_hash: str | None
) -> bool:
    """Takes the same time without a `password_hash` as for a wrong password."""
    attempts = AttemptCounter(settings, PASSWORD_ATTEMPTS_PER_EMAIL, email)
    attempts.count_attempt()
    if not password_context.verify(password, password_hash):
        return False
    attempts.reset_attempts()
    return True


def store_password_hash(session: Session, user_id: UUID, password_hash: str) -> None:
    """Runs under AUTH_ROLE, and voids the user's reset links."""
    session.execute(
        insert(Identity)
        .values(
            user_id=user_id, provider="password", subject=str(user_id), password_hash=password_hash
        )
        .on_conflict_do_update(
            index_elements=["provider", "subject"], set_={"password_hash": password_hash}
        )
    )
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user_id))


def change_password(context: UserContext, settings: Settings, body: PasswordChange) -> None:
    """Signs out the user's other devices."""
    session = context.session
    email = session.get_one(User, context.user_id).email
    password_hash = find_password_hash(session, email)
    if not verify_password(settings, email, body.current_password, password_hash):
        raise InvalidFieldError("currentPassword", "wrong_password", "currentPassword is incorrect")
    with use_role(session, AUTH_ROLE):
        store_password_hash(session, context.user_id, password_context.hash(body.new_password))
    revoke_sessions(session, context.user_id, UserSession.id != context.session_id)


def create_password_reset(session: Session, user_id: UUID) -> PasswordReset:
    reset = PasswordReset(user_id=user_id, expires_at=get_now() + RESET_LIFETIME)
    with use_role(session, AUTH_ROLE):
        session.add(reset)
    enqueue_job(session, "auth.send_password_resets")
    return reset


def request_password_reset(session: Session, settings: Settings, email: str) -> None:
    """Answers alike for every address. Only someone who may use a password gets the email."""
    AttemptCounter(settings, RESETS_PER_EMAIL, email).count_attempt()
    with use_role(session, AUTH_ROLE):
        user_id = session.scalar(
            select(User.id)
            .join(Membership, Membership.user_id == User.id)
            .join(Organization, Organization.id == Membership.org_id)
            .where(User.email == email, Membership.active)
            .where(Organization.allowed_sign_in.contains(["password"]))
        )
    if user_id:
        create_password_reset(session, user_id)


def build_reset_url(settings: Settings, reset_id: UUID) -> str:
    return f"{settings.public_url}/password-resets/{sign_id(settings, 'password_reset', reset_id)}"


def find_reset_user(session: Session, settings: Settings, token: str) -> User | None:
    """Locks the link, so that only one of two simultaneous uses succeeds."""
    with use_role(session, AUTH_ROLE):
        return session.scalar(
            select(User)
            .join(PasswordReset, PasswordReset.user_id == User.id)
            .where(PasswordReset.id == verify_signed_id(settings, "password_reset", token))
            .where(PasswordReset.expires_at > get_now())
            .with_for_update(of=PasswordReset)
        )


def reset_password(session: Session, settings: Settings, user: User, password: str) -> None:
    with use_role(session, AUTH_ROLE):
        store_password_hash(session, user.id, password_context.hash(password))
    revoke_sessions(session, user.id)
    AttemptCounter(settings, PASSWORD_ATTEMPTS_PER_EMAIL, user.email).reset_attempts()
