"""ASGI middleware that applies to every request."""

import time

import structlog
from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from throughline.core.error_handlers import create_error_response
from throughline.core.errors import ErrorBody, PayloadTooLargeError

DEFAULT_MAX_BODY_BYTES = 1024 * 1024

logger = structlog.get_logger()


def set_body_limit(request: Request, max_body_bytes: int) -> None:
    """Raises the limit for a route that reads its own body, once the caller is authorized."""
    request.scope["max_body_bytes"] = max_body_bytes


class BodyLimitMiddleware:
    """Replaces Starlette's limiter, whose plain-text 413 has no code and names no limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            max_body_bytes = scope.get("max_body_bytes", DEFAULT_MAX_BODY_BYTES)
            if received_bytes > max_body_bytes:
                raise PayloadTooLargeError(
                    "body_too_large", f"Request body exceeds {max_body_bytes} bytes"
                )
            return message

        await self.app(scope, receive_within_limit, send)


class RequestLogMiddleware:
    """Logs each request by its route template, and answers 500 for an unhandled exception.

    The exception stops here, because Uvicorn would log its message, which can quote user content.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        started_at = time.perf_counter()
        status_code = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception:
            logger.exception("request_failed")
            if status_code is None:
                body = ErrorBody(code="internal_error", message="Unexpected server error")
                await create_error_response(500, body)(scope, receive, send_and_record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
        )
