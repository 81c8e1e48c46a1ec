from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field, StringConstraints

from throughline.core.clock import get_now
from throughline.core.schemas import CalendarDate, ClientTimestamp, NormalizedText, Schema, Title
from throughline.models.goals import Confidence, GoalType
from throughline.organizations.schemas import Person

MAX_COMMENT_LENGTH = 2_000

GoalScope = Literal["mine", "team", "public"]
Unit = Annotated[str, StringConstraints(max_length=200), NormalizedText]
OptionalComment = Annotated[str, StringConstraints(max_length=MAX_COMMENT_LENGTH), NormalizedText]


class GoalFields(Schema):
    """A yes/no goal's values are 0 and 1. Only a number goal has a `unit`."""

    name: Title
    unit: Unit | None = None
    start_value: Decimal
    target_value: Decimal
    due_date: CalendarDate
    parent_goal_id: UUID | None = None


class GoalCreate(GoalFields):
    """With `pairId` the goal is private to that pair; without it the goal is public."""

    id: UUID = Field(default_factory=uuid4)
    type: GoalType
    currency_code: Title | None = None
    owner_id: UUID
    pair_id: UUID | None = None
    client_timestamp: ClientTimestamp = Field(default_factory=get_now)


class GoalEdit(GoalFields):
    """Replaces every editable field. Type, currency, owner and visibility cannot change."""

    model_config = ConfigDict(extra="forbid")


class GoalUpdateCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    value: Decimal
    confidence: Confidence
    comment: OptionalComment = ""
    client_timestamp: ClientTimestamp = Field(default_factory=get_now)


class GoalReference(Schema):
    id: UUID
    name: str


class GoalState(GoalReference):
    """`confidence` is null until the first update."""

    type: GoalType
    unit: str | None
    currency_code: str | None
    start_value: Decimal
    target_value: Decimal
    current_value: Decimal
    confidence: Confidence | None
    progress: float = Field(description="0 to 100, not rounded.")


class GoalRow(GoalState):
    due_date: date
    owner: Person
    is_primary: bool
    child_count: int


class GoalRead(GoalRow):
    """`children` holds the first public children; `childCount` counts all of them."""

    pair_id: UUID | None
    pair_partner: Person | None
    parent: GoalReference | None
    children: list[GoalRow]
    last_recorded_at: datetime | None


class GoalUpdateRead(Schema):
    """`change` is the difference from the preceding update, or from the start value."""

    id: UUID
    value: Decimal
    change: Decimal
    confidence: Confidence
    comment: str
    author: Person
    recorded_at: datetime


class GoalPermissions(Schema):
    can_record_value: bool
    can_edit: bool
    can_delete: bool
    can_set_primary: bool


class GoalDetail(GoalRead):
    """`updates` holds the latest ones, newest first. The pace line starts at `createdAt`."""

    creator: Person
    created_at: datetime
    updates: list[GoalUpdateRead]
    update_count: int
    permissions: GoalPermissions
