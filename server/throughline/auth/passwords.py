"""Passwords: verification and reset."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from throughline.auth.attempts import PASSWORD_ATTEMPTS_PER_EMAIL, RESETS_PER_EMAIL
from throughline.auth.sessions import revoke_sessions
from throughline.auth.tokens import sign_id, verify_signed_id
from throughline.core.clock import get_now
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.dependencies import Result, acquire_slot
from throughline.core.outbox import enqueue_job
from throughline.core.rate_limit import AttemptCounter
from throughline.models.accounts import Identity, PasswordReset, User
from throughline.models.organizations import Membership, Organization
from throughline.settings import Settings

RESET_LIFETIME = timedelta(hours=1)
MAX_CONCURRENT_HASHES = 4
HASH_WAIT_SECONDS = 5

# Plain bcrypt refuses passwords over 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


async def run_bcrypt(app: FastAPI, function: Callable[[], Result]) -> Result:
    """Limits the threads that hash at once, so that the other requests keep some."""
    async with acquire_slot(app.state.bcrypt_slots, HASH_WAIT_SECONDS):
        return await run_in_threadpool(function)


def find_password_hash(session: Session, email: str) -> str | None:
    with use_role(session, AUTH_ROLE):
        return session.scalar(
            select(Identity.password_hash)
            .join(User, Identity.user_id == User.id)
            .where(User.email == email, Identity.provider == "password")
        )


def lock_user_with_hash(session: Session, email: str, verified_hash: str | None) -> User | None:
    """Returns None when the password has changed since, and blocks a change until the commit."""
    with use_role(session, AUTH_ROLE):
        return session.scalar(
            select(User)
            .join(Identity, Identity.user_id == User.id)
            .where(User.email == email, Identity.provider == "password")
            .where(Identity.password_hash == verified_hash)
            .with_for_update(of=Identity)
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


def reset_password(session: Session, settings: Settings, user: User, password_hash: str) -> None:
    with use_role(session, AUTH_ROLE):
        store_password_hash(session, user.id, password_hash)
    revoke_sessions(session, user.id)
    AttemptCounter(settings, PASSWORD_ATTEMPTS_PER_EMAIL, user.email).reset_attempts()
