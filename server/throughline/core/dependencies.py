"""FastAPI dependencies for the runtime and the request's transaction."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session

from throughline.core.errors import UnavailableError
from throughline.core.runtime import Runtime

CONNECTION_WAIT_SECONDS = 2


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


@asynccontextmanager
async def acquire_slot(slots: asyncio.Semaphore, timeout_seconds: float) -> AsyncIterator[None]:
    """Waits on the event loop, and answers 503 after `timeout_seconds`.

    Waiting in a thread would occupy the threads that open transactions need to finish.
    """
    try:
        async with asyncio.timeout(timeout_seconds):
            await slots.acquire()
    except TimeoutError:
        raise UnavailableError("unavailable", "The server is busy; retry the request") from None
    try:
        yield
    finally:
        slots.release()


@asynccontextmanager
async def begin_app_transaction(app: FastAPI) -> AsyncIterator[Session]:
    runtime: Runtime = app.state.runtime
    async with (
        acquire_slot(app.state.connection_slots, CONNECTION_WAIT_SECONDS),
        contextmanager_in_threadpool(runtime.begin_transaction()) as session,
    ):
        yield session


def begin_request_transaction(request: Request) -> AbstractAsyncContextManager[Session]:
    return begin_app_transaction(request.app)


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    async with acquire_slot(request.app.state.connection_slots, CONNECTION_WAIT_SECONDS):
        yield


async def get_session(request: Request) -> AsyncIterator[Session]:
    async with begin_request_transaction(request) as session:
        yield session


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
# With scope="function" the commit precedes the response, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
# For a route that opens its own transactions, one at a time.
ReservedConnection = Annotated[None, Depends(reserve_connection, scope="function")]
