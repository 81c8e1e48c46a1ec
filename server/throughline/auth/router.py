from fastapi import APIRouter, Request

from throughline.auth import service
from throughline.auth.dependencies import CurrentUser
from throughline.auth.schemas import PasswordSignIn, SessionRead, UserRead, UserUpdate
from throughline.auth.sessions import revoke_sessions
from throughline.core.dependencies import CurrentRuntime, DatabaseSession

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
def sign_in_with_password(
    request: Request, session: DatabaseSession, runtime: CurrentRuntime, body: PasswordSignIn
) -> SessionRead:
    client_address = request.client.host if request.client else ""
    return service.sign_in_with_password(session, runtime.settings, body, client_address)


@router.post("/auth/logout", status_code=204)
def sign_out(context: CurrentUser) -> None:
    revoke_sessions(context.session, context.user_id, session_id=context.session_id)


@router.post("/auth/logout-all", status_code=204)
def sign_out_all_devices(context: CurrentUser) -> None:
    revoke_sessions(context.session, context.user_id)


@router.patch("/me")
def update_user(context: CurrentUser, body: UserUpdate) -> UserRead:
    return service.update_user(context, body)
