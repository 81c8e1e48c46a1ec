"""The pages that invitation and password-reset emails open, in the user's language.

Opening a link changes nothing, because mail scanners open links too.
"""

from collections.abc import Callable
from functools import partial
from typing import cast, get_args
from urllib.parse import urlencode

from babel import negotiate_locale
from fastapi import APIRouter, Request, Response
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from throughline.admin.pages import PageRoute, SubmittedForm, get_settings, render_page
from throughline.auth.invitations import (
    OpenInvitation,
    accept_with_password,
    find_invitation_by_token,
    find_password_invitation,
)
from throughline.auth.messages import load_messages
from throughline.auth.passwords import find_reset_user, password_context, reset_password, run_bcrypt
from throughline.auth.schemas import MIN_PASSWORD_LENGTH, NewPassword
from throughline.core.dependencies import DatabaseSession, run_transaction
from throughline.core.schemas import Language
from throughline.models.accounts import User
from throughline.organizations.service import list_memberships

APP_SIGN_IN_URL = "throughline://sign-in"
ADMIN_SIGN_IN_PATH = "/admin/sign-in"

password_adapter = TypeAdapter(NewPassword)

router = APIRouter(route_class=PageRoute)


def render_link_page(
    request: Request,
    template: str,
    user: User,
    status_code: int = 200,
    *,
    app_url: str = APP_SIGN_IN_URL,
    admin_url: str | None = None,
    invitation: OpenInvitation | None = None,
) -> Response:
    response = render_page(
        request,
        template,
        language=user.locale,
        messages=load_messages(user.locale),
        email=user.email,
        min_length=MIN_PASSWORD_LENGTH,
        is_invalid=status_code == 422,
        app_url=app_url,
        admin_url=admin_url,
        invitation=invitation,
    )
    response.status_code = status_code
    return response


def negotiate_language(request: Request) -> Language:
    codes = [tag.strip()[:2] for tag in request.headers.get("Accept-Language", "").split(",")]
    return cast(Language, negotiate_locale(codes, get_args(Language), aliases={"no": "nb"}) or "en")


def render_expired_page(request: Request, message_key: str) -> Response:
    language = negotiate_language(request)
    messages = load_messages(language)
    response = render_page(
        request,
        "link_expired.html",
        language=language,
        messages=messages,
        message=messages[message_key],
    )
    response.status_code = 410
    return response


def render_invitation(
    request: Request,
    template: str,
    invitation: OpenInvitation,
    token: str | None,
    status_code: int = 200,
) -> Response:
    """`token` lets the app or the admin pages link a Google or Microsoft account."""
    token_parameter = {"invitation": token} if token else {}
    app_query = urlencode({"orgId": invitation.organization.id, **token_parameter})
    admin_url = f"{ADMIN_SIGN_IN_PATH}?{urlencode(token_parameter)}"
    return render_link_page(
        request,
        template,
        invitation.user,
        status_code,
        invitation=invitation,
        app_url=f"{APP_SIGN_IN_URL}?{app_query}",
        admin_url=admin_url if invitation.membership.is_admin else None,
    )


async def hash_submitted_password(
    request: Request, form: FormData, find_link_target: Callable[[Session], object]
) -> str | None:
    """Returns None for an expired link or an invalid password. Hashes without a connection."""
    if await run_transaction(request.app, find_link_target) is None:
        return None
    try:
        password = password_adapter.validate_python(form.get("password"))
    except ValidationError:
        return None
    return await run_bcrypt(request.app, lambda: password_context.hash(password))


@router.get("/invitations/{token}")
def show_invitation(request: Request, session: DatabaseSession, token: str) -> Response:
    invitation = find_invitation_by_token(session, get_settings(request), token)
    if invitation is None:
        return render_expired_page(request, "invitation_expired")
    return render_invitation(request, "invitation.html", invitation, token)


@router.post("/invitations/{token}")
async def accept_invitation(request: Request, form: SubmittedForm, token: str) -> Response:
    find_invitation = partial(find_password_invitation, settings=get_settings(request), token=token)
    password_hash = await hash_submitted_password(request, form, find_invitation)

    def store_password(session: Session) -> Response:
        invitation = find_invitation(session)
        if invitation is None:
            return render_expired_page(request, "invitation_expired")
        if password_hash is None:
            return render_invitation(request, "invitation.html", invitation, token, 422)
        accept_with_password(session, invitation, password_hash)
        return render_invitation(request, "password_saved.html", invitation, token=None)

    return await run_transaction(request.app, store_password)


@router.get("/password-resets/{token}")
def show_password_reset(request: Request, session: DatabaseSession, token: str) -> Response:
    user = find_reset_user(session, get_settings(request), token)
    if user is None:
        return render_expired_page(request, "reset_expired")
    return render_link_page(request, "password_reset.html", user)


@router.post("/password-resets/{token}")
async def submit_password_reset(request: Request, form: SubmittedForm, token: str) -> Response:
    find_user = partial(find_reset_user, settings=get_settings(request), token=token)
    password_hash = await hash_submitted_password(request, form, find_user)

    def store_password(session: Session) -> Response:
        user = find_user(session)
        if user is None:
            return render_expired_page(request, "reset_expired")
        if password_hash is None:
            return render_link_page(request, "password_reset.html", user, 422)
        reset_password(session, get_settings(request), user, password_hash)
        is_admin = any(item.role == "admin" for item in list_memberships(session, user.id))
        admin_url = ADMIN_SIGN_IN_PATH if is_admin else None
        return render_link_page(request, "password_saved.html", user, admin_url=admin_url)

    return await run_transaction(request.app, store_password)
