"""FastAPI dependencies for the runtime and the request's transaction."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from contextvars import ContextVar
from typing import Annotated, TypeVar

from anyio import CancelScope, CapacityLimiter, to_thread
from fastapi import Depends, FastAPI, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from throughline.core.errors import UnavailableError
from throughline.core.outbox import get_outbox
from throughline.core.runtime import Runtime

CONNECTION_WAIT_SECONDS = 2

Result = TypeVar("Result")

# The DatabaseSession of the current request, for CommittingRoute.
request_session: ContextVar[Session | None] = ContextVar("request_session", default=None)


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


def acquire_connection_slot(app: FastAPI) -> AbstractAsyncContextManager[None]:
    return acquire_slot(app.state.connection_slots, CONNECTION_WAIT_SECONDS)


async def run_transaction(app: FastAPI, function: Callable[[Session], Result]) -> Result:
    """For a caller that waits on something slow between its transactions."""
    runtime: Runtime = app.state.runtime

    def call_in_transaction() -> Result:
        with runtime.begin_transaction() as session:
            return function(session)

    async with acquire_connection_slot(app):
        return await run_in_threadpool(call_in_transaction)


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    async with acquire_connection_slot(request.app):
        yield


def commit_and_close(session: Session) -> None:
    with session:
        session.commit()


async def end_transaction(finish: Callable[[], None]) -> None:
    """Calls `finish` even when the request is cancelled or the shared threads are all busy."""
    with CancelScope(shield=True):
        await to_thread.run_sync(finish, limiter=CapacityLimiter(1))


async def get_session(request: Request) -> AsyncIterator[Session]:
    runtime = await get_runtime(request)
    async with acquire_connection_slot(request.app):
        session = runtime.create_session()
        token = request_session.set(session)
        try:
            yield session
        except BaseException:
            await end_transaction(session.close)
            raise
        finally:
            request_session.reset(token)
        # A CommittingRoute has committed already.
        if session.in_transaction():
            await end_transaction(lambda: commit_and_close(session))
    # Deferred until the response is written, which the publishing threads would slow down.
    asyncio.get_running_loop().call_soon(runtime.dispatcher.dispatch, get_outbox(session))


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
# With scope="function" the commit precedes the response, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
# For a route that opens its own transactions, one at a time.
ReservedConnection = Annotated[None, Depends(reserve_connection, scope="function")]
