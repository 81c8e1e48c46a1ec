from fastapi import Request

from throughline.auth import (
    password_change,
    password_sign_in,
    passwords,
    provider_sign_in,
    service,
    sessions,
)
from throughline.auth.attempts import count_anonymous_request
from throughline.auth.dependencies import BearerToken, ClientAddress, CurrentUser
from throughline.auth.schemas import (
    AuthorizationRead,
    AuthorizationStart,
    PasswordChange,
    PasswordResetCreate,
    PasswordSignIn,
    ProviderSignIn,
    SessionRead,
    SignInMethods,
    UserRead,
    UserUpdate,
)
from throughline.core.dependencies import CurrentRuntime, DatabaseSession
from throughline.core.routing import create_router
from throughline.gateways.identity_providers import Provider

router = create_router("auth")


@router.get("/auth/methods")
def list_sign_in_methods(runtime: CurrentRuntime) -> SignInMethods:
    """Lists the methods that this server has configured."""
    return SignInMethods(methods=provider_sign_in.list_sign_in_methods(runtime.settings))


@router.post("/auth/login")
async def sign_in_with_password(
    request: Request, address: ClientAddress, body: PasswordSignIn
) -> SessionRead:
    return await password_sign_in.sign_in_with_password(request, body, address)


@router.post("/auth/oauth/{provider}/start")
def start_authorization(
    session: DatabaseSession,
    runtime: CurrentRuntime,
    address: ClientAddress,
    provider: Provider,
    body: AuthorizationStart,
) -> AuthorizationRead:
    count_anonymous_request(runtime.settings, address)
    return provider_sign_in.start_authorization(session, runtime.settings, provider, body.platform)


@router.post("/auth/oauth/{provider}")
async def sign_in_with_provider(
    request: Request, provider: Provider, body: ProviderSignIn
) -> SessionRead:
    return await provider_sign_in.sign_in_with_provider(request, provider, body)


@router.post("/auth/password-resets", status_code=204)
def request_password_reset(
    session: DatabaseSession,
    runtime: CurrentRuntime,
    address: ClientAddress,
    body: PasswordResetCreate,
) -> None:
    count_anonymous_request(runtime.settings, address)
    passwords.request_password_reset(session, runtime.settings, body.email)


@router.put("/me/password", status_code=204)
async def change_password(request: Request, token: BearerToken, body: PasswordChange) -> None:
    await password_change.change_password(request, token, body)


@router.post("/auth/logout", status_code=204)
def sign_out(context: CurrentUser) -> None:
    sessions.sign_out(context)


@router.post("/auth/logout-all", status_code=204)
def sign_out_all_devices(context: CurrentUser) -> None:
    sessions.revoke_sessions(context.session, context.user_id)


@router.patch("/me")
def update_user(context: CurrentUser, body: UserUpdate) -> UserRead:
    return service.update_user(context, body)
