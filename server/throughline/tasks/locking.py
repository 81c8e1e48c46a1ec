"""Locks a task for a write, and reads what the write's checks and events need."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from throughline.core.errors import ConflictError
from throughline.core.member import MemberContext
from throughline.core.rows import fetch_item, fetch_rows
from throughline.core.schemas import Schema
from throughline.core.sql import build_advisory_lock
from throughline.models.tasks import Task, TaskFollower, TaskStatus
from throughline.organizations.queries import select_reading_manager
from throughline.tasks.queries import PERMISSIONS, get_task
from throughline.tasks.schemas import TaskPermissions

IS_TASK = Task.id == bindparam("task_id")
# PostgreSQL evaluates the select list first, so the cascade is locked before the row.
LOCK_TASK = select(build_advisory_lock(Task.cascade_id)).where(IS_TASK).with_for_update()

FOLLOWER_IDS = (
    select(TaskFollower.membership_id).where(TaskFollower.task_id == Task.id).correlate(Task)
)

SELECT_STATE = select(
    Task.id,
    Task.title,
    Task.description,
    Task.owner_id,
    Task.pair_id,
    Task.cascade_id,
    Task.due_date,
    Task.status,
    Task.cancelled_at,
    Task.needs_approval,
    func.array(FOLLOWER_IDS.scalar_subquery()).label("follower_ids"),
    select_reading_manager(Task.owner_id, Task.pair_id).label("reading_manager_id"),
    PERMISSIONS.label("permissions"),
).where(IS_TASK)


class TaskState(Schema):
    id: UUID
    title: str
    description: str
    owner_id: UUID
    pair_id: UUID | None
    cascade_id: UUID | None
    due_date: date
    status: TaskStatus
    cancelled_at: datetime | None
    needs_approval: bool
    follower_ids: list[UUID]
    reading_manager_id: UUID | None
    permissions: TaskPermissions


class TaskConflictError(ConflictError):
    """Carries the stored task, which the app shows in place of its own version."""

    def __init__(self, context: MemberContext, task_id: UUID, code: str, message: str) -> None:
        super().__init__(code, message, get_task(context, task_id))


def get_task_state(context: MemberContext, task_id: UUID) -> TaskState:
    return fetch_item(context.session, SELECT_STATE, TaskState, "Task", task_id=task_id)


def lock_task(context: MemberContext, task_id: UUID) -> TaskState:
    """Returns the task as it is once concurrent writes to it have committed."""
    fetch_rows(context.session, LOCK_TASK, task_id=task_id)
    return get_task_state(context, task_id)


def require_active(context: MemberContext, task: TaskState) -> None:
    if task.cancelled_at is not None:
        raise TaskConflictError(context, task.id, "task_cancelled", "The task is cancelled")
