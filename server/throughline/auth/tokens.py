"""Signed row IDs. The row decides whether a token is still valid."""

from typing import Literal
from uuid import UUID

import jwt

from throughline.settings import Settings

ALGORITHM = "HS256"

Purpose = Literal["session", "invitation", "password_reset"]


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def sign_id(settings: Settings, purpose: Purpose, row_id: UUID) -> str:
    return jwt.encode({purpose: row_id.hex}, load_signing_key(settings), ALGORITHM)


def verify_signed_id(settings: Settings, purpose: Purpose, token: str) -> UUID | None:
    try:
        return UUID(jwt.decode(token, load_signing_key(settings), [ALGORITHM])[purpose])
    except (jwt.InvalidTokenError, KeyError, UnicodeError):
        return None
