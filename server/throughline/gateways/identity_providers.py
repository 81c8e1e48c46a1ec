"""Verifies Google's and Microsoft's ID tokens."""

import time
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any, Literal
from urllib.parse import quote
from uuid import UUID

import httpx2
from authlib.oidc.core import IDToken
from joserfc import jws, jwt
from joserfc.errors import JoseError
from joserfc.jwk import RSAKey

from throughline.core.errors import NotFoundError, UnauthorizedError, UnavailableError
from throughline.settings import Settings

Provider = Literal["google", "microsoft"]
Platform = Literal["ios", "android", "web"]

APP_ID = "com.throughline.app"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
MICROSOFT_ISSUER = "https://login.microsoftonline.com/{tenantid}/v2.0"
TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60
MAX_KEY_AGE_SECONDS = 3_600
MIN_KEY_REFETCH_SECONDS = 10


@dataclass(frozen=True)
class ProviderConfig:
    provider: Provider
    client_ids: Mapping[Platform, str]
    redirect_urls: Mapping[Platform, str]
    web_client_secret: str
    authorize_url: str
    token_url: str
    jwks_url: str


@dataclass(frozen=True)
class VerifiedIdentity:
    """`trusted_email` is None unless the provider vouches for the address."""

    subject: str
    nonce: UUID
    trusted_email: str | None


@dataclass(frozen=True)
class SigningKeys:
    fetched_at: float
    keys_by_id: dict[str, dict[str, Any]]


signing_keys_by_url: dict[str, SigningKeys] = {}


def list_configured_providers(settings: Settings) -> list[Provider]:
    candidates: dict[Provider, object] = {
        "google": settings.google_sign_in,
        "microsoft": settings.microsoft_sign_in,
    }
    return [provider for provider, provider_settings in candidates.items() if provider_settings]


def get_provider_config(settings: Settings, provider: Provider) -> ProviderConfig:
    web_redirect_url = f"{settings.public_url}/admin/sign-in/{provider}/callback"
    if provider == "google" and (google := settings.google_sign_in):
        app_redirect_url = f"{APP_ID}:/oauth2redirect/google"
        return ProviderConfig(
            provider,
            {
                "ios": google.ios_client_id,
                "android": google.android_client_id,
                "web": google.web_client_id,
            },
            {"ios": app_redirect_url, "android": app_redirect_url, "web": web_redirect_url},
            google.web_client_secret.get_secret_value(),
            google.authorize_url,
            google.token_url,
            google.jwks_url,
        )
    if provider == "microsoft" and (microsoft := settings.microsoft_sign_in):
        signature_hash = quote(microsoft.android_signature_hash, safe="")
        return ProviderConfig(
            provider,
            dict.fromkeys(("ios", "android", "web"), microsoft.client_id),
            {
                "ios": f"msauth.{APP_ID}://auth/",
                "android": f"{APP_ID}://msauth/{signature_hash}/",
                "web": web_redirect_url,
            },
            microsoft.client_secret.get_secret_value(),
            microsoft.authorize_url,
            microsoft.token_url,
            microsoft.jwks_url,
        )
    raise NotFoundError(f"Sign-in provider {provider}")


def request_json(method: str, url: str, **options: Any) -> Any:
    try:
        response = httpx2.request(method, url, timeout=TIMEOUT_SECONDS, **options)
        return response.raise_for_status().json()
    except (httpx2.HTTPError, ValueError) as error:
        raise UnavailableError("provider_unavailable", f"{method} {url} failed") from error


def find_signing_key(jwks_url: str, key_id: str) -> dict[str, Any]:
    """Refetches the keys when they are old, or, at a limited rate, when `key_id` is unknown."""
    cached = signing_keys_by_url.get(jwks_url, SigningKeys(0, {}))
    max_age = MAX_KEY_AGE_SECONDS if key_id in cached.keys_by_id else MIN_KEY_REFETCH_SECONDS
    if time.time() - cached.fetched_at > max_age:
        keys = request_json("GET", jwks_url)["keys"]
        cached = SigningKeys(time.time(), {key["kid"]: key for key in keys})
        signing_keys_by_url[jwks_url] = cached
    return cached.keys_by_id[key_id]


def read_google_identity(claims: IDToken) -> VerifiedIdentity:
    if claims["iss"] not in GOOGLE_ISSUERS:
        raise ValueError("iss is not Google")
    email = claims.get("email", "").lower()
    is_hosted_by_google = email.endswith("@gmail.com") or "hd" in claims
    is_trusted = claims.get("email_verified") is True and is_hosted_by_google
    return VerifiedIdentity(claims["sub"], UUID(claims["nonce"]), email if is_trusted else None)


def read_microsoft_identity(claims: IDToken, key_issuer: str) -> VerifiedIdentity:
    tenant_id = str(UUID(claims["tid"]))
    for issuer in (MICROSOFT_ISSUER, key_issuer):
        if claims["iss"] != issuer.replace("{tenantid}", tenant_id):
            raise ValueError("iss does not match tid")
    # A tenant can give its user any email. xms_edov says that the tenant owns the domain.
    email = claims.get("email", "").lower() if claims.get("xms_edov") is True else None
    return VerifiedIdentity(f"{tenant_id}:{claims['oid']}", UUID(claims["nonce"]), email)


def verify_id_token(config: ProviderConfig, id_token: str) -> VerifiedIdentity:
    """Checks signature, issuer, audience and lifetime. The caller must consume the nonce."""
    try:
        key = find_signing_key(
            config.jwks_url, jws.extract_compact(id_token.encode()).headers()["kid"]
        )
        token = jwt.decode(id_token, RSAKey.import_key(key), algorithms=["RS256"])
        # Without `client_id` in its parameters, Authlib accepts a sibling client's `azp`.
        audience = {"essential": True, "values": list(config.client_ids.values())}
        claims = IDToken(token.claims, token.header, {"aud": audience})
        claims.validate(leeway=CLOCK_SKEW_SECONDS)
        if config.provider == "google":
            return read_google_identity(claims)
        return read_microsoft_identity(claims, key.get("issuer", MICROSOFT_ISSUER))
    except (JoseError, KeyError, ValueError, TypeError) as error:
        raise UnauthorizedError("invalid_id_token", "idToken failed verification") from error


def exchange_code(config: ProviderConfig, code: str, code_verifier: str) -> str:
    """Returns the ID token of the admin pages' code flow."""
    form = {
        "grant_type": "authorization_code",
        "code": code,
        "code_verifier": code_verifier,
        "client_id": config.client_ids["web"],
        "client_secret": config.web_client_secret,
        "redirect_uri": config.redirect_urls["web"],
    }
    return str(request_json("POST", config.token_url, data=form).get("id_token"))
