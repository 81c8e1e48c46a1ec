"""Sign-in with a password. No database connection is held while bcrypt runs."""

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.orm import Session

from throughline.auth.attempts import count_anonymous_request
from throughline.auth.passwords import find_password_hash, verify_password
from throughline.auth.schemas import PasswordSignIn, SessionRead
from throughline.auth.service import start_session
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.dependencies import acquire_slot, begin_request_transaction, get_runtime
from throughline.core.errors import UnauthorizedError
from throughline.models.accounts import Identity, User
from throughline.settings import Settings

MAX_CONCURRENT_VERIFICATIONS = 4
VERIFICATION_WAIT_SECONDS = 5


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "email or password is incorrect")


def start_password_session(
    session: Session, settings: Settings, credentials: PasswordSignIn, verified_hash: str | None
) -> SessionRead:
    """Locks the identity, so that a concurrent password change refuses or revokes the session."""
    with use_role(session, AUTH_ROLE):
        user = session.scalar(
            select(User)
            .join(Identity, Identity.user_id == User.id)
            .where(User.email == credentials.email, Identity.provider == "password")
            .where(Identity.password_hash == verified_hash)
            .with_for_update(read=True, of=Identity)
        )
    if user is None:
        raise InvalidCredentialsError
    return start_session(session, settings, user, "password", credentials.org_id)


async def sign_in_with_password(
    request: Request, credentials: PasswordSignIn, client_address: str
) -> SessionRead:
    settings = (await get_runtime(request)).settings

    def verify_credentials(password_hash: str | None) -> bool:
        count_anonymous_request(settings, client_address)
        return verify_password(settings, credentials.email, credentials.password, password_hash)

    async with begin_request_transaction(request) as session:
        password_hash = await run_in_threadpool(find_password_hash, session, credentials.email)
    async with acquire_slot(request.app.state.verification_slots, VERIFICATION_WAIT_SECONDS):
        if not await run_in_threadpool(verify_credentials, password_hash):
            raise InvalidCredentialsError
    async with begin_request_transaction(request) as session:
        return await run_in_threadpool(
            start_password_session, session, settings, credentials, password_hash
        )
