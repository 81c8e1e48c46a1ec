"""Sign-in with a password. No database connection is held while bcrypt runs."""

from fastapi import Request
from sqlalchemy.orm import Session

from throughline.auth.attempts import count_anonymous_request
from throughline.auth.passwords import (
    find_password_hash,
    lock_user_with_hash,
    run_bcrypt,
    verify_password,
)
from throughline.auth.schemas import PasswordSignIn, SessionRead
from throughline.auth.service import start_session
from throughline.core.dependencies import get_runtime, run_transaction
from throughline.core.errors import UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "email or password is incorrect")


async def sign_in_with_password(
    request: Request, credentials: PasswordSignIn, client_address: str
) -> SessionRead:
    settings = (await get_runtime(request)).settings

    def load_hash(session: Session) -> str | None:
        return find_password_hash(session, credentials.email)

    def verify_credentials() -> None:
        count_anonymous_request(settings, client_address)
        if not verify_password(settings, credentials.email, credentials.password, password_hash):
            raise InvalidCredentialsError

    def start_password_session(session: Session) -> SessionRead:
        user = lock_user_with_hash(session, credentials.email, password_hash)
        if user is None:
            raise InvalidCredentialsError
        return start_session(session, settings, user, "password", credentials.org_id)

    password_hash = await run_transaction(request.app, load_hash)
    await run_bcrypt(request.app, verify_credentials)
    return await run_transaction(request.app, start_password_session)
