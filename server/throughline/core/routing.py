"""The route class of the JSON API."""

from collections.abc import Awaitable, Callable
from functools import wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from throughline.core.dependencies import commit_and_close, request_session


def wrap_with_commit(endpoint: Callable[..., object]) -> Callable[..., Awaitable[object]]:
    def call_and_commit(arguments: dict[str, object]) -> object:
        result = endpoint(**arguments)
        if session := request_session.get():
            commit_and_close(session)
        return result

    @wraps(endpoint)
    async def run_endpoint(**arguments: object) -> object:
        return await run_in_threadpool(call_and_commit, arguments)

    return run_endpoint


class CommittingRoute(APIRoute):
    """Runs a synchronous endpoint and the commit in one thread call.

    FastAPI would make three: for the endpoint, for the response model and for the commit.
    """

    def __init__(self, path: str, endpoint: Callable[..., object], **options: Any) -> None:
        if not iscoroutinefunction(endpoint):
            endpoint = wrap_with_commit(endpoint)
        super().__init__(path, endpoint, **options)


def create_router(tag: str, prefix: str = "") -> APIRouter:
    return APIRouter(prefix=prefix, tags=[tag], route_class=CommittingRoute)
