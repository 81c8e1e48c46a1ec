"""The API process: `uvicorn --factory throughline.app:create_production_app`."""

import asyncio
import gc
from importlib.metadata import version
from uuid import UUID

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from throughline.admin.router import mount_pages
from throughline.attachments.router import router as attachments_router
from throughline.auth.passwords import MAX_CONCURRENT_HASHES
from throughline.auth.router import router as auth_router
from throughline.auth.sessions import authenticate_member
from throughline.calendars.router import router as calendars_router
from throughline.cascades.router import router as cascades_router
from throughline.core.database import verify_row_security
from throughline.core.dependencies import run_transaction
from throughline.core.error_handlers import register_error_handlers
from throughline.core.errors import ErrorBody
from throughline.core.health import router as health_router
from throughline.core.logs import configure_logging
from throughline.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from throughline.core.realtime import mount_realtime
from throughline.core.runtime import Runtime, create_runtime
from throughline.dashboard.router import router as dashboard_router
from throughline.goals.router import router as goals_router
from throughline.meetings.router import router as meetings_router
from throughline.notifications.router import router as notifications_router
from throughline.organizations.router import router as organizations_router
from throughline.pulses.router import router as pulses_router
from throughline.settings import Settings
from throughline.tasks.router import router as tasks_router
from throughline.teams.router import router as teams_router

ROUTERS = [
    health_router,
    auth_router,
    organizations_router,
    dashboard_router,
    tasks_router,
    attachments_router,
    cascades_router,
    notifications_router,
    goals_router,
    pulses_router,
    teams_router,
    meetings_router,
    calendars_router,
]


def create_api() -> FastAPI:
    """Returns the routes without a runtime, which is enough to generate the OpenAPI file."""
    api = FastAPI(
        title="Throughline",
        version=version("throughline"),
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    for router in ROUTERS:
        api.include_router(router)
    mount_pages(api)
    register_error_handlers(api)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(GZipMiddleware, minimum_size=2_000, compresslevel=1)
    api.add_middleware(RequestLogMiddleware)
    return api


def create_app(runtime: Runtime) -> ASGIApp:
    verify_row_security(runtime.engine)
    api = create_api()
    api.state.runtime = runtime
    api.state.connection_slots = asyncio.Semaphore(runtime.settings.database_pool_size)
    api.state.bcrypt_slots = asyncio.Semaphore(MAX_CONCURRENT_HASHES)

    async def authenticate_socket(token: str, org_id: str) -> UUID:
        context = await run_transaction(
            api, lambda session: authenticate_member(session, runtime.settings, token, org_id)
        )
        return context.membership_id

    return mount_realtime(api, runtime.settings, authenticate_socket)


def create_production_app() -> ASGIApp:
    configure_logging()
    app = create_app(create_runtime(Settings()))
    # Keeps the garbage collector from scanning the routes and statements during requests.
    gc.freeze()
    return app
