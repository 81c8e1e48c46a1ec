"""A signed-in user's password change. No database connection is held while bcrypt runs."""

from fastapi import Request
from sqlalchemy.orm import Session

from throughline.auth.passwords import (
    find_password_hash,
    lock_user_with_hash,
    password_context,
    run_bcrypt,
    store_password_hash,
    verify_password,
)
from throughline.auth.schemas import PasswordChange
from throughline.auth.sessions import authenticate_user, revoke_sessions
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.dependencies import get_runtime, run_transaction
from throughline.core.errors import InvalidFieldError
from throughline.models.accounts import User, UserSession


class WrongPasswordError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("currentPassword", "wrong_password", "currentPassword is incorrect")


async def change_password(request: Request, token: str, body: PasswordChange) -> None:
    """Signs out the user's other devices."""
    settings = (await get_runtime(request)).settings

    def load_credentials(session: Session) -> tuple[str, str | None]:
        email = session.get_one(User, authenticate_user(session, settings, token).user_id).email
        return email, find_password_hash(session, email)

    def hash_new_password() -> str:
        if not verify_password(settings, email, body.current_password, current_hash):
            raise WrongPasswordError
        return password_context.hash(body.new_password)

    def replace_hash(session: Session) -> None:
        context = authenticate_user(session, settings, token)
        if lock_user_with_hash(session, email, current_hash) is None:
            raise WrongPasswordError
        with use_role(session, AUTH_ROLE):
            store_password_hash(session, context.user_id, new_hash)
        revoke_sessions(session, context.user_id, UserSession.id != context.session_id)

    email, current_hash = await run_transaction(request.app, load_credentials)
    new_hash = await run_bcrypt(request.app, hash_new_password)
    await run_transaction(request.app, replace_hash)
