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
        **get_calendar_environment("google"),
        **get_calendar_environment("microsoft"),
    }
