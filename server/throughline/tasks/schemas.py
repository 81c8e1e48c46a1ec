from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from throughline.attachments.schemas import AttachmentRead
from throughline.core.clock import get_now
from throughline.core.schemas import (
    CalendarDate,
    ClientTimestamp,
    Comment,
    LongText,
    Schema,
    Title,
)
from throughline.models.cascades import ApprovalDecision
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


class ApprovalRead(Schema):
    id: UUID
    approver: Person
    decision: ApprovalDecision
    comment: str | None
    submitted_at: datetime
    decided_at: datetime | None


class TaskPermissions(Schema):
    """What the caller may do in a fitting status. They stay valid while changes wait offline."""

    can_change_status: bool
    can_reopen: bool = Field(description="False once approved, or once the parent is submitted")
    can_approve: bool = Field(description="The caller decides the pending approval")
    can_attach: bool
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
    attachments: list[AttachmentRead]
    cascade_id: UUID | None
    parent_task_id: UUID | None
    needs_approval: bool = Field(description="Completion leads to pending_approval, not to done")
    outstanding_count: int = Field(description="Unfinished child tasks, which block completion")
    outstanding_owners: list[Person] = Field(description="The first ten of their owners, by name")
    approvals: list[ApprovalRead] = Field(description="Latest first")
    permissions: TaskPermissions
