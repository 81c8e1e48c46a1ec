"""A Google or Microsoft sign-in that signs real ID tokens for any email typed into its page."""

import secrets
import time
from typing import Annotated, Any
from urllib.parse import urlencode
from uuid import NAMESPACE_URL, uuid5

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import FastAPI, Form, Response
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from jinja2 import Template
from joserfc import jwt
from joserfc.jwk import RSAKey

from throughline.gateways.identity_providers import GOOGLE_ISSUERS, MICROSOFT_ISSUER, Provider

TENANT_ID = "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b"

AUTHORIZE_PAGE = Template(
    """<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Mock {{ provider }} sign-in</title>
<form method="post" style="font-family: sans-serif; max-width: 22rem; margin: 3rem auto">
<h1>Mock {{ provider }} sign-in</h1>
<p><label>Email <input name="email" type="email" required></label>
<p><label><input name="verified" type="checkbox" checked> The provider vouches for it</label>
<p><button>Continue</button>
</form>""",
    autoescape=True,
)
POPUP_RESULT_PAGE = Template(
    "<script>opener.postMessage({idToken: {{ id_token | tojson }}}, '*')</script>"
)

FormText = Annotated[str, Form()]


class MockIdentityProvider:
    def __init__(self, provider: Provider) -> None:
        self.provider = provider
        self.rotate_key()
        self.key_request_count = 0
        self.grants_by_code: dict[str, tuple[str, str]] = {}
        self.app = FastAPI()
        self.app.get("/keys")(self.list_keys)
        self.app.get("/authorize")(self.show_form)
        self.app.post("/authorize")(self.authorize_user)
        self.app.post("/token")(self.exchange_code)

    def rotate_key(self) -> None:
        self.key = RSAKey.generate_key(auto_kid=True)

    def sign_id_token(self, email: str, *, is_verified: bool = True, **overrides: Any) -> str:
        subject = str(uuid5(NAMESPACE_URL, email))
        now = int(time.time())
        claims: dict[str, Any] = {"sub": subject, "email": email, "iat": now, "exp": now + 3_600}
        if self.provider == "google":
            domain = email.split("@")[1]
            claims |= {"iss": GOOGLE_ISSUERS[0], "email_verified": is_verified, "hd": domain}
        else:
            issuer = MICROSOFT_ISSUER.format(tenantid=TENANT_ID)
            claims |= {"iss": issuer, "tid": TENANT_ID, "oid": subject, "xms_edov": is_verified}
        claims = {name: value for name, value in (claims | overrides).items() if value is not None}
        return jwt.encode({"alg": "RS256", "kid": self.key.kid}, claims, self.key)

    def list_keys(self) -> dict[str, Any]:
        self.key_request_count += 1
        issuer = {"issuer": MICROSOFT_ISSUER} if self.provider == "microsoft" else {}
        return {"keys": [{**self.key.as_dict(private=False), **issuer}]}

    def show_form(self) -> HTMLResponse:
        return HTMLResponse(AUTHORIZE_PAGE.render(provider=self.provider.title()))

    def authorize_user(
        self,
        client_id: str,
        nonce: str,
        email: FormText,
        verified: FormText = "",
        redirect_uri: str = "",
        state: str = "",
        code_challenge: str = "",
    ) -> Response:
        """Without `redirect_uri`, the token goes to the browser preview that opened this page."""
        id_token = self.sign_id_token(email, is_verified=bool(verified), aud=client_id, nonce=nonce)
        if not redirect_uri:
            return HTMLResponse(POPUP_RESULT_PAGE.render(id_token=id_token))
        code = secrets.token_urlsafe()
        self.grants_by_code[code] = (code_challenge, id_token)
        return RedirectResponse(f"{redirect_uri}?{urlencode({'code': code, 'state': state})}", 303)

    def exchange_code(self, code: FormText, code_verifier: FormText) -> JSONResponse:
        code_challenge, id_token = self.grants_by_code.pop(code, ("", ""))
        if code_challenge != create_s256_code_challenge(code_verifier):
            return JSONResponse({"error": "invalid_grant"}, 400)
        return JSONResponse(
            {"id_token": id_token, "access_token": "unused", "token_type": "Bearer"}
        )
