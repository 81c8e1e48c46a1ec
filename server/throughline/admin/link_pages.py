"""The pages that invitation and password-reset emails open, in the user's language.

Opening a link changes nothing, because mail scanners open links too.
"""

from typing import cast, get_args
from urllib.parse import urlencode

from babel import negotiate_locale
from fastapi import APIRouter, Request, Response
from pydantic import TypeAdapter, ValidationError

from throughline.admin.pages import PageRoute, SubmittedForm, get_settings, render_page
from throughline.auth.invitations import (
    OpenInvitation,
    accept_with_password,
    find_invitation_by_token,
)
from throughline.auth.messages import load_messages
from throughline.auth.passwords import find_reset_user, reset_password
from throughline.auth.schemas import MIN_PASSWORD_LENGTH, NewPassword
from throughline.core.dependencies import DatabaseSession
from throughline.core.schemas import Language
from throughline.models.accounts import User

APP_SIGN_IN_URL = "throughline://sign-in"

password_adapter = TypeAdapter(NewPassword)

router = APIRouter(route_class=PageRoute)


def render_link_page(
    request: Request, template: str, user: User, status_code: int = 200, **values: object
) -> Response:
    response = render_page(
        request,
        template,
        None,
        language=user.locale,
        messages=load_messages(user.locale),
        email=user.email,
        min_length=MIN_PASSWORD_LENGTH,
        is_invalid=status_code == 422,
        **{"app_url": APP_SIGN_IN_URL, "admin_url": None} | values,
    )
    response.status_code = status_code
    return response


def render_expired(request: Request, message_key: str) -> Response:
    accepted = [tag.strip()[:2] for tag in request.headers.get("Accept-Language", "").split(",")]
    language = cast(
        Language, negotiate_locale(accepted, get_args(Language), aliases={"no": "nb"}) or "en"
    )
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
    admin_url = f"/admin/sign-in?{urlencode(token_parameter)}"
    return render_link_page(
        request,
        template,
        invitation.user,
        status_code,
        invitation=invitation,
        app_url=f"{APP_SIGN_IN_URL}?{app_query}",
        admin_url=admin_url if invitation.membership.is_admin else None,
    )


@router.get("/invitations/{token}")
def show_invitation(request: Request, session: DatabaseSession, token: str) -> Response:
    invitation = find_invitation_by_token(session, get_settings(request), token)
    if invitation is None:
        return render_expired(request, "invitation_expired")
    return render_invitation(request, "invitation.html", invitation, token)


@router.post("/invitations/{token}")
def accept_invitation(
    request: Request, form: SubmittedForm, session: DatabaseSession, token: str
) -> Response:
    invitation = find_invitation_by_token(session, get_settings(request), token)
    if invitation is None:
        return render_expired(request, "invitation_expired")
    try:
        password = password_adapter.validate_python(form.get("password"))
    except ValidationError:
        return render_invitation(request, "invitation.html", invitation, token, 422)
    accept_with_password(session, invitation, password)
    return render_invitation(request, "password_saved.html", invitation, token=None)


@router.get("/password-resets/{token}")
def show_password_reset(request: Request, session: DatabaseSession, token: str) -> Response:
    user = find_reset_user(session, get_settings(request), token)
    if user is None:
        return render_expired(request, "reset_expired")
    return render_link_page(request, "password_reset.html", user)


@router.post("/password-resets/{token}")
def submit_password_reset(
    request: Request, form: SubmittedForm, session: DatabaseSession, token: str
) -> Response:
    user = find_reset_user(session, get_settings(request), token)
    if user is None:
        return render_expired(request, "reset_expired")
    try:
        password = password_adapter.validate_python(form.get("password"))
    except ValidationError:
        return render_link_page(request, "password_reset.html", user, 422)
    reset_password(session, get_settings(request), user, password)
    return render_link_page(request, "password_saved.html", user)
