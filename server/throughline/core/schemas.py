"""The base class of request and response bodies, and the input types that carry the limits."""

import re
import unicodedata
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from throughline.core.clock import get_now

MIN_YEAR = 2000
MAX_YEAR = 2100
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")

get_timezone_names = cache(available_timezones)

Language = Literal["en", "nb", "sv", "fi"]
SignInMethod = Literal["password", "google", "microsoft"]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def reject_unstorable_text(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise PydanticCustomError("invalid_character", "Text contains NUL or a lone surrogate")
    return value


def normalize_text(value: object) -> object:
    reject_unstorable_text(value)
    return unicodedata.normalize("NFC", value).strip() if isinstance(value, str) else value


def check_year_range(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError("date_out_of_range", f"Year must be {MIN_YEAR} to {MAX_YEAR}")
    return value


def check_timezone(value: str) -> str:
    if value not in get_timezone_names():
        raise PydanticCustomError("unknown_timezone", "Value must be an IANA timezone name")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def cap_at_server_clock(value: datetime) -> datetime:
    return min(value, get_now())


NormalizedText = BeforeValidator(normalize_text)

Title = Annotated[str, StringConstraints(min_length=1, max_length=200), NormalizedText]
SearchText = Annotated[str, StringConstraints(max_length=200), NormalizedText]
Comment = Annotated[str, StringConstraints(min_length=1, max_length=2_000), NormalizedText]
LongText = Annotated[str, StringConstraints(max_length=10_000), NormalizedText]

CalendarDate = Annotated[date, AfterValidator(check_year_range)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(check_year_range), AfterValidator(convert_to_utc)
]
ClientTimestamp = Annotated[Timestamp, AfterValidator(cap_at_server_clock)]
Timezone = Annotated[str, AfterValidator(check_timezone)]
