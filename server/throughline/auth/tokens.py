"""Signed row IDs. The row decides whether a token is still valid."""

from functools import cache, lru_cache
from typing import Literal
from uuid import UUID

import jwt
from pydantic import SecretStr

from throughline.settings import Settings

ALGORITHM = "HS256"

Purpose = Literal["session", "invitation", "password_reset"]


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def sign_id(settings: Settings, purpose: Purpose, row_id: UUID) -> str:
    return jwt.encode({purpose: row_id.hex}, load_signing_key(settings.secret_key), ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_id(secret_key: SecretStr, purpose: Purpose, token: str) -> UUID:
    """Raises for an invalid `token`, so only signed ones enter the cache."""
    return UUID(jwt.decode(token, load_signing_key(secret_key), [ALGORITHM])[purpose])


def verify_signed_id(settings: Settings, purpose: Purpose, token: str) -> UUID | None:
    try:
        return decode_id(settings.secret_key, purpose, token)
    except (jwt.InvalidTokenError, KeyError, UnicodeError):
        return None
