from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from throughline.core.pagination import Page
from throughline.core.schemas import CalendarDate, Comment, LongText, Schema, Title
from throughline.models.tasks import TaskStatus
from throughline.organizations.schemas import Person
from throughline.tasks.schemas import ApprovalRead

NodeState = Literal["overdue", "not_done", "done", "cancelled"]


class CascadeCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    title: Title
    description: LongText = ""
    due_date: CalendarDate
    requires_approval: bool


class Rejection(Schema):
    comment: Comment


class CascadeRecipients(Schema):
    count: int


class CascadeTotals(Schema):
    """Counts the descendants of a node that the caller can read, without the node itself."""

    overdue: int
    not_done: int
    done: int


class NodePermissions(Schema):
    can_approve: bool


class CascadeNode(Schema):
    """One task of a cascade. `id` is the task's ID."""

    id: UUID
    parent_task_id: UUID | None
    owner: Person
    due_date: date
    status: TaskStatus
    state: NodeState
    completed_at: datetime | None
    latest_approval: ApprovalRead | None
    photo_count: int
    attachment_count: int
    totals: CascadeTotals
    permissions: NodePermissions


class CascadePermissions(Schema):
    can_withdraw: bool


class CascadeRead(Schema):
    """A cascade as seen from `node`."""

    id: UUID
    title: str
    description: str
    creator: Person
    due_date: date
    requires_approval: bool
    created_at: datetime
    withdrawn_at: datetime | None
    node: CascadeNode
    permissions: CascadePermissions


class CascadeDetail(CascadeRead):
    children: Page[CascadeNode]
