"""Converts every exception into an ErrorBody response."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from throughline.core.errors import ApiError, ErrorBody, FieldError

logger = structlog.get_logger()


def create_error_response(status_code: int, body: ErrorBody) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", by_alias=True), status_code)


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        return create_error_response(error.status_code, error.body)
    body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    response = create_error_response(error.status_code, body)
    response.headers.update(error.headers or {})
    return response


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # The rejected input is left out: it can be a password, or text that UTF-8 cannot encode.
    fields = [
        FieldError(
            field=".".join(str(part) for part in detail["loc"][1:]),
            code=detail["type"],
            message=detail["msg"],
        )
        for detail in error.errors()
    ]
    message = "Invalid value for " + ", ".join(field.field or "body" for field in fields)
    body = ErrorBody(code="invalid_input", message=message, fields=fields)
    return create_error_response(422, body)


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("database_unavailable", exc_info=error)
    body = ErrorBody(code="unavailable", message="The database is unavailable; retry the request")
    return create_error_response(503, body)


async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
    if isinstance(error, OperationalError) or error.connection_invalidated:
        return await handle_database_outage(request, error)
    raise error


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(DBAPIError)(handle_database_error)
    app.exception_handler(PoolTimeoutError)(handle_database_outage)
