"""Sign-in to the admin pages. The session token lives in a cookie."""

import secrets
from urllib.parse import quote, urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.datastructures import FormData
from pydantic import ValidationError

from throughline.admin.pages import (
    SESSION_COOKIE,
    PageRoute,
    SubmittedForm,
    get_settings,
    redirect_to,
    render_page,
    set_cookie,
)
from throughline.auth import sessions
from throughline.auth.attempts import count_anonymous_request
from throughline.auth.dependencies import ClientAddress
from throughline.auth.password_sign_in import sign_in_with_password
from throughline.auth.passwords import request_password_reset
from throughline.auth.provider_sign_in import sign_in_with_provider, start_authorization
from throughline.auth.schemas import (
    PasswordResetCreate,
    PasswordSignIn,
    ProviderSignIn,
    SessionRead,
)
from throughline.core.dependencies import CurrentRuntime, DatabaseSession
from throughline.core.errors import ApiError, UnauthorizedError
from throughline.gateways.identity_providers import (
    Provider,
    exchange_code,
    get_provider_config,
    list_configured_providers,
)
from throughline.organizations.service import list_memberships

# Holds the PKCE verifier and an invitation token during a provider's code flow.
FLOW_COOKIE = "throughline_sign_in"

router = APIRouter(prefix="/admin", route_class=PageRoute)


def render_sign_in(
    request: Request,
    error: Exception | None = None,
    form: FormData | None = None,
    invitation_token: str = "",
) -> Response:
    return render_page(
        request,
        "sign_in.html",
        error,
        form=form or {},
        providers=list_configured_providers(get_settings(request)),
        invitation=invitation_token,
    )


def store_session(request: Request, session: SessionRead) -> Response:
    response = redirect_to("/admin")
    set_cookie(request, response, SESSION_COOKIE, session.token)
    response.delete_cookie(FLOW_COOKIE)
    return response


@router.get("")
def show_organizations(request: Request, session: DatabaseSession) -> Response:
    user = sessions.authenticate_user(
        session, get_settings(request), request.cookies.get(SESSION_COOKIE, "")
    )
    memberships = [item for item in list_memberships(session, user.user_id) if item.role == "admin"]
    if len(memberships) == 1:
        return redirect_to(f"/admin/{memberships[0].org_id}/people")
    return render_page(request, "organizations.html", memberships=memberships)


@router.get("/sign-in")
def show_sign_in(request: Request, invitation: str = "") -> Response:
    return render_sign_in(request, invitation_token=invitation)


@router.post("/sign-in")
async def submit_password(
    request: Request, address: ClientAddress, form: SubmittedForm
) -> Response:
    try:
        credentials = PasswordSignIn.model_validate(dict(form))
        return store_session(request, await sign_in_with_password(request, credentials, address))
    except (ValidationError, ApiError) as error:
        return render_sign_in(request, error, form)


@router.get("/sign-in/{provider}")
def start_provider_sign_in(
    request: Request,
    session: DatabaseSession,
    address: ClientAddress,
    provider: Provider,
    invitation: str = "",
) -> Response:
    count_anonymous_request(get_settings(request), address)
    authorization = start_authorization(session, get_settings(request), provider, "web")
    code_verifier = secrets.token_urlsafe(48)
    code_challenge = create_s256_code_challenge(code_verifier)
    parameters = {
        "response_type": "code",
        "scope": "openid profile email",
        "prompt": "select_account",
        "client_id": authorization.client_id,
        "redirect_uri": authorization.redirect_url,
        "nonce": authorization.nonce,
        "code_challenge": code_challenge,
        "code_challenge_method": "S256",
        "state": code_challenge,
    }
    response = redirect_to(f"{authorization.authorize_url}?{urlencode(parameters)}")
    set_cookie(request, response, FLOW_COOKIE, f"{code_verifier}:{quote(invitation)}")
    return response


@router.get("/sign-in/{provider}/callback")
async def complete_provider_sign_in(
    request: Request,
    runtime: CurrentRuntime,
    provider: Provider,
    state: str = "",
    code: str = "",
) -> Response:
    code_verifier, _, invitation_token = request.cookies.get(FLOW_COOKIE, "").partition(":")
    try:
        if not (code and code_verifier) or state != create_s256_code_challenge(code_verifier):
            raise UnauthorizedError("invalid_id_token", "state is not from this browser")
        config = get_provider_config(runtime.settings, provider)
        id_token = await run_in_threadpool(exchange_code, config, code, code_verifier)
        body = ProviderSignIn(id_token=id_token, invitation_token=invitation_token)
        return store_session(request, await sign_in_with_provider(request, provider, body))
    except ApiError as error:
        return render_sign_in(request, error, invitation_token=invitation_token)


@router.get("/forgot-password")
def show_forgot_password(request: Request) -> Response:
    return render_page(request, "forgot_password.html")


@router.post("/forgot-password")
def submit_forgot_password(
    request: Request, form: SubmittedForm, session: DatabaseSession, address: ClientAddress
) -> Response:
    try:
        count_anonymous_request(get_settings(request), address)
        request_password_reset(
            session, get_settings(request), PasswordResetCreate.model_validate(dict(form)).email
        )
    except (ValidationError, ApiError) as error:
        return render_page(request, "forgot_password.html", error, form=form)
    notice = "If this address has an account, a link is on its way. It works for one hour."
    return render_page(request, "forgot_password.html", form=form, notice=notice)


@router.post("/sign-out")
def sign_out(request: Request, _form: SubmittedForm, session: DatabaseSession) -> Response:
    token = request.cookies.get(SESSION_COOKIE, "")
    sessions.sign_out(sessions.authenticate_user(session, get_settings(request), token))
    response = redirect_to("/admin/sign-in")
    response.delete_cookie(SESSION_COOKIE)
    return response
