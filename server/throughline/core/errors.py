"""One exception hierarchy and one error body. Clients translate `code`; `message` is technical."""

from collections.abc import Sequence
from typing import Any

from starlette.exceptions import HTTPException

from throughline.core.schemas import Schema, SignInMethod


class FieldError(Schema):
    field: str
    code: str
    message: str


class ErrorBody(Schema):
    code: str
    message: str
    fields: list[FieldError] = []
    allowed_methods: list[SignInMethod] = []
    current: dict[str, Any] | None = None


class ApiError(HTTPException):
    """An HTTPException, because FastAPI turns any other error in a body read into a 400."""

    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(self.status_code, message)
        self.body = ErrorBody(code=code, message=message)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class SignInPolicyError(ForbiddenError):
    def __init__(self, method: str, allowed_methods: Sequence[SignInMethod]) -> None:
        super().__init__(
            "sign_in_method_not_allowed",
            f"Sign-in method {method} is not allowed; allowed: {', '.join(allowed_methods)}",
        )
        self.body.allowed_methods = list(allowed_methods)


class NotFoundError(ApiError):
    """A missing row, or one that row-level security hides."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found")


class ConflictError(ApiError):
    status_code = 409

    def __init__(self, code: str, message: str, current: Schema | None = None) -> None:
        super().__init__(code, message)
        if current is not None:
            self.body.current = current.model_dump(mode="json", by_alias=True)


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class InvalidFieldError(ApiError):
    """A value that passed the schema and breaks a rule. `field` is the camelCase JSON name."""

    status_code = 422

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__("invalid_input", message)
        self.body.fields = [FieldError(field=field, code=code, message=message)]


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


def require_permission(is_permitted: bool, action: str) -> None:
    if not is_permitted:
        raise ForbiddenError("not_permitted", f"The caller may not {action}")
