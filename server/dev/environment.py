"""The development stack's ports, and the environment that points the server at the mocks."""

import os

from dev.databases import REDIS_URL, SERVER_DIRECTORY, get_database_url

DATABASE_NAME = os.environ.get("DEV_DATABASE", "throughline_dev")
API_PORT = int(os.environ.get("DEV_PORT", "8100"))
MOCKS_PORT = API_PORT + 1
SMTP_PORT = API_PORT + 2
MOCKS_URL = f"http://localhost:{MOCKS_PORT}"
STORAGE_DIRECTORY = SERVER_DIRECTORY / "var" / DATABASE_NAME


def get_calendar_environment(provider: str) -> dict[str, str]:
    prefix = f"{provider.upper()}_CALENDAR__"
    base_url = f"{MOCKS_URL}/{provider}-calendar"
    return {
        f"{prefix}CLIENT_ID": "dev-client",
        f"{prefix}CLIENT_SECRET": "dev-secret",
        f"{prefix}AUTHORIZE_URL": f"{base_url}/authorize",
        f"{prefix}TOKEN_URL": f"{base_url}/token",
        f"{prefix}API_URL": f"{base_url}/api",
    }


def get_sign_in_environment(provider: str, client_settings: dict[str, str]) -> dict[str, str]:
    base_url = f"{MOCKS_URL}/{provider}-sign-in"
    urls = {
        "AUTHORIZE_URL": f"{base_url}/authorize",
        "TOKEN_URL": f"{base_url}/token",
        "JWKS_URL": f"{base_url}/keys",
    }
    prefix = f"{provider.upper()}_SIGN_IN__"
    return {prefix + name: value for name, value in (client_settings | urls).items()}


def get_server_environment() -> dict[str, str]:
    return {
        "DATABASE_URL": get_database_url(DATABASE_NAME),
        "DATABASE_POOL_SIZE": "5",
        "REDIS_URL": REDIS_URL,
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "PUBLIC_URL": f"http://localhost:{API_PORT}",
        "STORAGE_URL": STORAGE_DIRECTORY.as_uri(),
        "SMTP__HOST": "127.0.0.1",
        "SMTP__PORT": str(SMTP_PORT),
        "SMTP__SECURITY": "none",
        "SMTP__SENDER": "no-reply@throughline.example",
        "LANGUAGE_MODEL__BASE_URL": f"{MOCKS_URL}/language-model",
        "LANGUAGE_MODEL__MODEL": "mock",
        "LANGUAGE_MODEL__API_KEY": "dev-key",
        "NOTETAKER__BASE_URL": f"{MOCKS_URL}/vexa",
        "NOTETAKER__API_KEY": "dev-key",
        **get_sign_in_environment(
            "google",
            {
                "IOS_CLIENT_ID": "dev-ios",
                "ANDROID_CLIENT_ID": "dev-android",
                "WEB_CLIENT_ID": "dev-web",
                "WEB_CLIENT_SECRET": "dev-secret",
            },
        ),
        **get_sign_in_environment(
            "microsoft",
            {
                "CLIENT_ID": "dev-client",
                "CLIENT_SECRET": "dev-secret",
                "ANDROID_SIGNATURE_HASH": "dev-hash",
            },
        ),
        **get_calendar_environment("google"),
        **get_calendar_environment("microsoft"),
    }
