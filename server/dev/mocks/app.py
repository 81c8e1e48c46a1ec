"""One HTTP server for the mocks of all outside services."""

from fastapi import FastAPI

from dev.environment import SMTP_PORT
from dev.mocks import fixtures
from dev.mocks.google_calendar import create_google_calendar_mock
from dev.mocks.identity_provider import MockIdentityProvider
from dev.mocks.language_model import create_language_model_mock
from dev.mocks.mailbox import create_mailbox
from dev.mocks.microsoft_calendar import create_microsoft_calendar_mock
from dev.mocks.vexa import create_vexa_mock
from throughline.core.runtime import create_runtime
from throughline.settings import Settings


def create_mocks_app() -> FastAPI:
    app = FastAPI()
    app.state.runtime = create_runtime(Settings())
    app.include_router(fixtures.router)
    app.mount("/google-sign-in", MockIdentityProvider("google").app)
    app.mount("/microsoft-sign-in", MockIdentityProvider("microsoft").app)
    app.mount("/mailbox", create_mailbox(SMTP_PORT))
    app.mount("/language-model", create_language_model_mock())
    app.mount("/vexa", create_vexa_mock())
    app.mount("/google-calendar", create_google_calendar_mock())
    app.mount("/microsoft-calendar", create_microsoft_calendar_mock())
    return app
