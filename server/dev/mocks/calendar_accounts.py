"""The accounts, consent page and token endpoint that both calendar mocks share.

`app.state.calendars` is a MockCalendars. An account's events are listed at
`GET /accounts/{email}/events`, and changed through `/api` with `Bearer access:{email}`.
"""

import json
from collections import defaultdict
from dataclasses import dataclass, field
from html import escape
from typing import Annotated, Any
from urllib.parse import urlencode
from uuid import uuid4

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import Depends, FastAPI, Form, HTTPException, Request
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse, Response

from throughline.calendars.service import build_app_url

Event = dict[str, Any]

CONSENT_PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{name} mock</title>
<body style="font: 16px/2.5 system-ui; max-width: 22rem; margin: 20vh auto">
<h1>{name} mock</h1>
<form method="post">
  <label>Account
    <input name="email" type="email" size="30" value="ingrid.berg@nordlys.example"></label><br>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
  <input name="has_opener" type="hidden" value="false">
</form>
<script>document.forms[0].has_opener.value = Boolean(window.opener)</script>"""

# A browser cannot deliver a `throughline://` URL to the preview, which opened this window.
OPENER_PAGE = "<script>opener.postMessage({{appUrl: {app_url}}}, '*'); close()</script>"


@dataclass
class MockCalendars:
    """`scripted_failures` holds the responses with which the next API requests are answered."""

    name: str
    rotates_refresh_tokens: bool
    page_size: int = 5
    events_by_email: defaultdict[str, dict[str, Event]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    grants_by_code: dict[str, dict[str, str]] = field(default_factory=dict)
    emails_by_refresh_token: dict[str, str] = field(default_factory=dict)
    scripted_failures: list[HTTPException] = field(default_factory=list)

    def issue_refresh_token(self, email: str) -> str:
        token = f"refresh-{uuid4().hex}"
        self.emails_by_refresh_token[token] = email
        return token

    def redeem_code(self, form: dict[str, str]) -> dict[str, str] | None:
        grant = self.grants_by_code.pop(form["code"], None)
        if grant is None or grant["redirect_uri"] != form["redirect_uri"]:
            return None
        if grant["code_challenge"] != create_s256_code_challenge(form["code_verifier"]):
            return None
        tokens = {"access_token": f"access:{grant['email']}", "scope": grant["scope"]}
        if grant.get("access_type") == "offline" or "offline_access" in grant["scope"]:
            tokens["refresh_token"] = self.issue_refresh_token(grant["email"])
        return tokens

    def redeem_refresh_token(self, token: str) -> dict[str, str] | None:
        email = self.emails_by_refresh_token.get(token)
        if email is None:
            return None
        tokens = {"access_token": f"access:{email}"}
        if self.rotates_refresh_tokens:
            del self.emails_by_refresh_token[token]
            tokens["refresh_token"] = self.issue_refresh_token(email)
        return tokens


@dataclass(frozen=True)
class MockAccount:
    email: str
    events: dict[str, Event]
    page_size: int

    def get_event(self, event_id: str) -> Event:
        if event_id not in self.events:
            raise HTTPException(404, "Event not found")
        return self.events[event_id]


async def get_calendars(request: Request) -> MockCalendars:
    calendars: MockCalendars = request.app.state.calendars
    return calendars


Calendars = Annotated[MockCalendars, Depends(get_calendars)]


async def authenticate_account(request: Request, calendars: Calendars) -> MockAccount:
    scheme, _, email = request.headers.get("Authorization", "").partition(":")
    if scheme != "Bearer access":
        raise HTTPException(401, "Invalid access token")
    if calendars.scripted_failures:
        raise calendars.scripted_failures.pop(0)
    return MockAccount(email, calendars.events_by_email[email], calendars.page_size)


Account = Annotated[MockAccount, Depends(authenticate_account)]


async def show_consent_page(calendars: Calendars) -> HTMLResponse:
    return HTMLResponse(CONSENT_PAGE.format(name=escape(calendars.name)))


async def submit_consent(
    request: Request,
    calendars: Calendars,
    email: Annotated[str, Form()],
    decision: Annotated[str, Form()],
    has_opener: Annotated[bool, Form()] = False,
) -> Response:
    grant = dict(request.query_params)
    result = {"error": "access_denied"}
    if decision == "allow":
        result = {"code": uuid4().hex}
        calendars.grants_by_code[result["code"]] = grant | {"email": email}
    if has_opener:
        app_url = build_app_url(grant["state"], result.get("code", ""))
        return HTMLResponse(OPENER_PAGE.format(app_url=json.dumps(app_url)))
    query = urlencode(result | {"state": grant["state"]})
    return RedirectResponse(f"{grant['redirect_uri']}?{query}", 303)


async def issue_tokens(request: Request, calendars: Calendars) -> JSONResponse:
    form = {name: str(value) for name, value in (await request.form()).items()}
    if not form.get("client_id") or not form.get("client_secret"):
        return JSONResponse({"error": "invalid_client"}, 401)
    if form["grant_type"] == "authorization_code":
        tokens = calendars.redeem_code(form)
    else:
        tokens = calendars.redeem_refresh_token(form["refresh_token"])
    if tokens is None:
        return JSONResponse({"error": "invalid_grant"}, 400)
    return JSONResponse({**tokens, "expires_in": 3_600})


async def list_account_events(calendars: Calendars, email: str) -> list[Event]:
    return list(calendars.events_by_email[email].values())


def create_calendar_mock(calendars: MockCalendars) -> FastAPI:
    app = FastAPI()
    app.state.calendars = calendars
    app.get("/authorize")(show_consent_page)
    app.post("/authorize")(submit_consent)
    app.post("/token")(issue_tokens)
    app.get("/accounts/{email}/events")(list_account_events)
    return app
