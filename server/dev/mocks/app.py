"""One HTTP server for the mocks of all outside services."""

from fastapi import FastAPI

from dev.mocks import fixtures
from throughline.core.runtime import create_runtime
from throughline.settings import Settings


def create_mocks_app() -> FastAPI:
    app = FastAPI()
    app.state.runtime = create_runtime(Settings())
    app.include_router(fixtures.router)
    return app
