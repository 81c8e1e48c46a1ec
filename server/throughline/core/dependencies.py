"""FastAPI dependencies for the runtime and the request's transaction."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session

from throughline.core.errors import UnavailableError
from throughline.core.runtime import Runtime

CONNECTION_WAIT_SECONDS = 2


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


@asynccontextmanager
async def begin_request_transaction(request: Request) -> AsyncIterator[Session]:
    """Waits for a connection on the event loop.

    Waiting inside the pool would occupy the threads that open transactions need to finish.
    """
    connection_slots: asyncio.Semaphore = request.app.state.connection_slots
    try:
        async with asyncio.timeout(CONNECTION_WAIT_SECONDS):
            await connection_slots.acquire()
    except TimeoutError:
        raise UnavailableError("unavailable", "All database connections are busy") from None
    try:
        runtime = await get_runtime(request)
        async with contextmanager_in_threadpool(runtime.begin_transaction()) as session:
            yield session
    finally:
        connection_slots.release()


async def get_session(request: Request) -> AsyncIterator[Session]:
    async with begin_request_transaction(request) as session:
        yield session


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
# With scope="function" the commit precedes the response, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
