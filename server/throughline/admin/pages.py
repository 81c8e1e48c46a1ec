"""What every server-rendered page shares: templates, cookies, CSRF protection and errors."""

import hmac
import secrets
from collections.abc import Callable, Coroutine
from pathlib import Path
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.datastructures import FormData
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from pydantic import ValidationError

from throughline.admin.error_texts import describe_error
from throughline.core.errors import (
    ApiError,
    ConflictError,
    ForbiddenError,
    InvalidFieldError,
    UnauthorizedError,
)
from throughline.settings import Settings

SESSION_COOKIE = "throughline_session"
CSRF_COOKIE = "throughline_csrf"

SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; img-src 'self'; "
    "frame-ancestors 'none'; base-uri 'none'",
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

# The errors that a form shows beside the typed values.
FORM_ERRORS = (ValidationError, InvalidFieldError, ConflictError)

templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
)


def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.runtime.settings
    return settings


def set_cookie(request: Request, response: Response, name: str, value: str) -> None:
    is_secure = get_settings(request).public_url.startswith("https:")
    response.set_cookie(name, value, httponly=True, samesite="lax", secure=is_secure)


def compute_csrf_token(request: Request, csrf_secret: str) -> str:
    """Covers the session too, so a CSRF cookie planted by a sibling domain is of no use."""
    key = get_settings(request).secret_key.get_secret_value().encode()
    message = f"csrf:{csrf_secret}:{request.cookies.get(SESSION_COOKIE)}"
    return hmac.new(key, message.encode(), "sha256").hexdigest()


def verify_csrf_token(request: Request, form: FormData) -> None:
    csrf_secret = request.cookies.get(CSRF_COOKIE)
    if not csrf_secret or not hmac.compare_digest(
        str(form.get("csrfToken")).encode(), compute_csrf_token(request, csrf_secret).encode()
    ):
        raise ForbiddenError("csrf_failed", "csrfToken does not match the cookies")


async def read_form(request: Request) -> FormData:
    form = await request.form(max_files=0)
    verify_csrf_token(request, form)
    return form


# Precedes DatabaseSession in a route's parameters, so that a slow body holds no connection.
SubmittedForm = Annotated[FormData, Depends(read_form)]


def render_page(
    request: Request, template: str, error: Exception | None = None, **values: object
) -> HTMLResponse:
    """`error` becomes the template's `errors`, by field name."""
    csrf_secret = request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()
    html = templates.get_template(template).render(
        {"form": {}, "language": "en", "notice": None} | values,
        csrf_token=compute_csrf_token(request, csrf_secret),
        errors=describe_error(error) if error else {},
    )
    status_code = 200
    if error:
        status_code = error.status_code if isinstance(error, ApiError) else 422
    response = HTMLResponse(html, status_code, SECURITY_HEADERS)
    set_cookie(request, response, CSRF_COOKIE, csrf_secret)
    return response


def redirect_to(url: str) -> RedirectResponse:
    return RedirectResponse(url, 303)


class PageRoute(APIRoute):
    """Answers an error with a page, where the API answers with JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except UnauthorizedError:
                return redirect_to("/admin/sign-in")
            except (ApiError, RequestValidationError) as error:
                is_admin_page = request.url.path.startswith("/admin")
                return render_page(request, "error.html", error, is_admin_page=is_admin_page)

        return handle_page_request
