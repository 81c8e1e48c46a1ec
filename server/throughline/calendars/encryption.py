"""Authenticated encryption, with one key per purpose derived from SECRET_KEY."""

from base64 import urlsafe_b64encode
from typing import Literal

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from throughline.settings import Settings

Purpose = Literal["calendar-refresh-token", "calendar-oauth-state"]


def create_cipher(settings: Settings, purpose: Purpose) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=purpose.encode())
    key = derivation.derive(settings.secret_key.get_secret_value().encode())
    return Fernet(urlsafe_b64encode(key))


def encrypt_text(settings: Settings, purpose: Purpose, text: str) -> str:
    return create_cipher(settings, purpose).encrypt(text.encode()).decode()


def decrypt_text(
    settings: Settings, purpose: Purpose, token: str, max_age_seconds: int | None = None
) -> str:
    """Raises InvalidToken for an altered or expired `token`, or one from another SECRET_KEY."""
    return create_cipher(settings, purpose).decrypt(token.encode(), max_age_seconds).decode()
