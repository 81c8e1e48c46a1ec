"""A client for the operator's OpenAI-compatible chat completions endpoint."""

import asyncio
import json
from email.utils import parsedate_to_datetime
from typing import Any, TypeVar

import httpx2
from pydantic import BaseModel, Field, ValidationError

from throughline.core.clock import get_now
from throughline.core.schemas import UNSTORABLE_CHARACTER
from throughline.settings import LanguageModelSettings

BACKOFF_SECONDS = (0.5, 1, 2)
RETRYABLE_CLIENT_STATUSES = (408, 409, 429)
TRUNCATED_FINISH_REASONS = ("length", "model_length")
UNPORTABLE_SCHEMA_KEYWORDS = ("default", "format", "multipleOf", "pattern", "uniqueItems")

Output = TypeVar("Output", bound=BaseModel)


class LanguageModelError(Exception):
    """The message never quotes the prompt or the output."""


class TruncatedOutputError(LanguageModelError):
    """The output reached `max_tokens`."""


class TransientError(LanguageModelError):
    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


def build_strict_schema(schema: dict[str, Any]) -> dict[str, Any]:
    """Requires every property, forbids others, and drops keywords that some servers refuse."""
    strict = {key: value for key, value in schema.items() if key not in UNPORTABLE_SCHEMA_KEYWORDS}
    for key in strict.keys() & {"properties", "$defs"}:
        strict[key] = {name: build_strict_schema(child) for name, child in strict[key].items()}
    if "anyOf" in strict:
        strict["anyOf"] = [build_strict_schema(child) for child in strict["anyOf"]]
    if "items" in strict:
        strict["items"] = build_strict_schema(strict["items"])
    if "properties" in strict:
        strict |= {"required": list(strict["properties"]), "additionalProperties": False}
    return strict


def parse_retry_after(header: str) -> float:
    """Returns seconds. `header` holds seconds or an HTTP date; anything else counts as 0."""
    if header.isdecimal():
        return float(header)
    try:
        return (parsedate_to_datetime(header) - get_now()).total_seconds()
    except (TypeError, ValueError):
        return 0


async def post_completion(client: httpx2.AsyncClient, body: dict[str, Any]) -> bytes:
    try:
        response = await client.post("chat/completions", json=body)
    except httpx2.RequestError as error:
        raise TransientError(f"Request failed with {type(error).__name__}") from None
    message = f"Endpoint answered with status {response.status_code}"
    if response.is_server_error or response.status_code in RETRYABLE_CLIENT_STATUSES:
        raise TransientError(message, parse_retry_after(response.headers.get("Retry-After", "")))
    if not response.is_success:
        raise LanguageModelError(message)
    return response.content


async def post_with_backoff(
    settings: LanguageModelSettings, body: dict[str, Any], deadline_seconds: float
) -> bytes:
    """Asynchronous, because HTTP timeouts bound each read and not the whole response."""
    loop = asyncio.get_running_loop()
    deadline = loop.time() + deadline_seconds
    client = httpx2.AsyncClient(
        base_url=settings.base_url,
        headers={"Authorization": f"Bearer {settings.api_key.get_secret_value()}"},
        timeout=settings.timeout_seconds,
    )
    async with client, asyncio.timeout_at(deadline):
        for backoff_seconds in BACKOFF_SECONDS:
            try:
                return await post_completion(client, body)
            except TransientError as error:
                delay_seconds = max(backoff_seconds, error.retry_after_seconds)
                if loop.time() + delay_seconds >= deadline:
                    raise
                await asyncio.sleep(delay_seconds)
        return await post_completion(client, body)


def contains_unstorable_text(value: object) -> bool:
    if isinstance(value, dict):
        return contains_unstorable_text(list(value.values()))
    if isinstance(value, list):
        return any(contains_unstorable_text(item) for item in value)
    return isinstance(value, str) and UNSTORABLE_CHARACTER.search(value) is not None


def parse_output(response_body: bytes, output_type: type[Output]) -> Output:
    try:
        choice = Completion.model_validate_json(response_body).choices[0]
        if choice.finish_reason in TRUNCATED_FINISH_REASONS:
            raise TruncatedOutputError("Output reached max_tokens")
        if choice.message.refusal or choice.finish_reason != "stop":
            raise LanguageModelError("Completion was refused or did not finish with stop")
        output = output_type.model_validate_json(choice.message.content or "")
    except ValidationError:
        raise LanguageModelError(f"Response is not a valid {output_type.__name__}") from None
    if contains_unstorable_text(output.model_dump()):
        raise LanguageModelError("Output contains NUL or a lone surrogate")
    return output


def request_structured_output(
    settings: LanguageModelSettings,
    *,
    instructions: str,
    user_content: str,
    output_type: type[Output],
    max_tokens: int,
    deadline_seconds: float,
) -> Output:
    """Returns or raises LanguageModelError within `deadline_seconds`, retries included.

    Users' text belongs in `user_content`, never in `instructions`.
    """
    schema = build_strict_schema(output_type.model_json_schema())
    system_content = f"{instructions}\n\nAnswer with JSON of this schema: {json.dumps(schema)}"
    body = {
        "model": settings.model,
        "messages": [
            {"role": "system", "content": system_content},
            {"role": "user", "content": user_content},
        ],
        "temperature": 0.2,
        settings.max_tokens_field: max_tokens,
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": output_type.__name__, "strict": True, "schema": schema},
        },
    }
    try:
        response_body = asyncio.run(post_with_backoff(settings, body, deadline_seconds))
    except TimeoutError:
        raise LanguageModelError(f"No response within {deadline_seconds:.1f} s") from None
    return parse_output(response_body, output_type)
