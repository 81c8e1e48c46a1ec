"""JSON logs without user content."""

import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def describe_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Logs an exception's type and stack. Its message can quote user content, so it is dropped."""
    error = event.pop("exc_info", None)
    if error is True:
        error = sys.exception()
    if isinstance(error, BaseException):
        event["error_type"] = type(getattr(error, "orig", error)).__name__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            describe_exception,
            structlog.processors.JSONRenderer(),
        ]
    )
