from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from throughline.core.clock import get_now
from throughline.core.schemas import (
    CalendarDate,
    ClientTimestamp,
    Comment,
    LongText,
    Schema,
    Title,
)
from throughline.models.tasks import TaskStatus
from throughline.organizations.schemas import Person

TaskScope = Literal["owned", "following"]
TaskStatusFilter = Literal["unfinished", "done", "all"]


class TaskCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    title: Title
    description: LongText = ""
    owner_id: UUID
    pair_id: UUID | None = None
    due_date: CalendarDate
    client_timestamp: ClientTimestamp = Field(default_factory=get_now)


class TaskText(Schema):
    title: Title
    description: LongText


class TaskUpdate(TaskText):
    expected_text: TaskText


class TaskStatusChange(Schema):
    expected_status: TaskStatus
    client_timestamp: ClientTimestamp = Field(default_factory=get_now)


class PostponeCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    to_date: CalendarDate
    reason: Comment
    expected_due_date: CalendarDate
    client_timestamp: ClientTimestamp = Field(default_factory=get_now)


class PostponeRead(Schema):
    id: UUID
    from_date: date
    to_date: date
    reason: str
    author: Person
    created_at: datetime


class TaskPermissions(Schema):
    """What the caller may do in a fitting status. They stay valid while changes wait offline."""

    can_change_status: bool
    can_postpone: bool
    can_edit: bool
    can_delete: bool


class TaskRead(Schema):
    id: UUID
    title: str
    description: str
    owner: Person
    creator: Person
    pair_id: UUID | None
    pair_partner: Person | None
    due_date: date
    status: TaskStatus
    completed_at: datetime | None
    cancelled_at: datetime | None
    created_at: datetime
    followers: list[Person]
    postpones: list[PostponeRead]
    permissions: TaskPermissions
