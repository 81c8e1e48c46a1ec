from datetime import timedelta
from email.utils import format_datetime
from uuid import UUID

import pytest
from pydantic import BaseModel

from throughline.core.clock import get_now
from throughline.gateways.language_model import (
    LanguageModelError,
    TruncatedOutputError,
    parse_retry_after,
    request_structured_output,
)


class Source(BaseModel):
    id: UUID


class Greeting(BaseModel):
    text: str
    sources: list[Source] = []


@pytest.fixture(autouse=True)
def disable_backoff(monkeypatch):
    monkeypatch.setattr("throughline.gateways.language_model.BACKOFF_SECONDS", (0, 0, 0))


def request_greeting(language_model, *replies, deadline_seconds=30):
    language_model.scripted_replies.extend(replies)
    return request_structured_output(
        language_model.settings,
        instructions="Greet.",
        user_content="Hei",
        output_type=Greeting,
        max_tokens=100,
        deadline_seconds=deadline_seconds,
    )


def test_schema_is_strict_and_portable(language_model):
    request_greeting(language_model, {"text": "Hello"})

    schema = language_model.requests[0]["response_format"]["json_schema"]["schema"]
    assert (schema["required"], schema["additionalProperties"]) == (["text", "sources"], False)
    assert "format" not in schema["$defs"]["Source"]["properties"]["id"]


def test_token_limit_uses_the_configured_field(language_model):
    language_model.settings.max_tokens_field = "max_completion_tokens"

    request_greeting(language_model, {"text": "Hello"})

    assert language_model.requests[0]["max_completion_tokens"] == 100


@pytest.mark.parametrize("failure", ["throttle", 408, 500, 503])
def test_transient_failure_is_retried(language_model, failure):
    assert request_greeting(language_model, failure, {"text": "Hello"}).text == "Hello"


def test_retries_are_bounded(language_model):
    with pytest.raises(LanguageModelError):
        request_greeting(language_model, *[500] * 10)

    assert len(language_model.requests) == 4


@pytest.mark.parametrize("failure", ["refuse", 400, {"other": 1}, {"text": "a\x00"}])
def test_permanent_failure_is_not_retried(language_model, failure):
    with pytest.raises(LanguageModelError):
        request_greeting(language_model, failure, {"text": "Hello"})

    assert len(language_model.requests) == 1


def test_truncation_has_its_own_error(language_model):
    with pytest.raises(TruncatedOutputError):
        request_greeting(language_model, "truncate")


def test_hanging_endpoint_fails_at_the_deadline(language_model):
    with pytest.raises(LanguageModelError, match="No response within"):
        request_greeting(language_model, "hang", deadline_seconds=0.5)


def test_retry_after_accepts_a_date(time_machine):
    time_machine.move_to("2027-03-19T12:00:00Z", tick=False)

    assert parse_retry_after(format_datetime(get_now() + timedelta(seconds=7), usegmt=True)) == 7
