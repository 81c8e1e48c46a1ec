"""Reads tasks in detail shape, each list in one query."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, literal_column, select, union

from throughline.attachments.queries import ATTACHMENTS
from throughline.cascades.task_columns import (
    APPROVALS,
    IS_APPROVER,
    IS_UNDO_BLOCKED,
    OUTSTANDING_COUNT,
    OUTSTANDING_OWNERS,
)
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.core.rows import fetch_item
from throughline.core.sql import (
    aggregate_json,
    build_contains_pattern,
    build_json_object,
    cache_by_identity,
)
from throughline.models.tasks import IS_UNFINISHED, Postpone, Task, TaskFollower
from throughline.organizations.queries import (
    is_caller_at_or_above,
    select_pair_partner,
    select_person,
)
from throughline.tasks.schemas import TaskRead, TaskScope, TaskStatusFilter

IS_ACTIVE = Task.cancelled_at.is_(None)
IS_OWNER = Task.owner_id == CURRENT_MEMBERSHIP_ID
IS_CREATOR = Task.creator_id == CURRENT_MEMBERSHIP_ID
IS_RESPONSIBLE = IS_OWNER | IS_CREATOR | is_caller_at_or_above(Task.owner_id)

PERMISSIONS = build_json_object(
    can_change_status=IS_ACTIVE & IS_OWNER,
    can_reopen=IS_ACTIVE & IS_OWNER & ~IS_UNDO_BLOCKED,
    can_approve=IS_APPROVER,
    can_attach=IS_ACTIVE & IS_RESPONSIBLE,
    can_postpone=IS_ACTIVE & IS_RESPONSIBLE,
    can_edit=IS_ACTIVE & IS_CREATOR,
    can_delete=IS_CREATOR & Task.cascade_id.is_(None),
)

FOLLOWERS = (
    select(aggregate_json(select_person(TaskFollower.membership_id), TaskFollower.membership_id))
    .where(TaskFollower.task_id == Task.id)
    .correlate(Task)
)

POSTPONE = build_json_object(
    id=Postpone.id,
    from_date=Postpone.from_date,
    to_date=Postpone.to_date,
    reason=Postpone.reason,
    author=select_person(Postpone.author_id),
    created_at=Postpone.created_at,
)

POSTPONES = (
    select(aggregate_json(POSTPONE, Postpone.to_date.desc()))
    .where(Postpone.task_id == Task.id)
    .correlate(Task)
)

SELECT_TASKS = select(
    Task.id,
    Task.title,
    Task.description,
    Task.pair_id,
    Task.due_date,
    Task.status,
    Task.completed_at,
    Task.cancelled_at,
    Task.created_at,
    Task.cascade_id,
    Task.parent_task_id,
    Task.needs_approval,
    select_person(Task.owner_id).label("owner"),
    select_person(Task.creator_id).label("creator"),
    select_pair_partner(Task.pair_id).label("pair_partner"),
    FOLLOWERS.label("followers"),
    POSTPONES.label("postpones"),
    ATTACHMENTS.label("attachments"),
    APPROVALS.label("approvals"),
    OUTSTANDING_COUNT.label("outstanding_count"),
    OUTSTANDING_OWNERS.label("outstanding_owners"),
    PERMISSIONS.label("permissions"),
)

SELECT_TASK = cache_by_identity(SELECT_TASKS.where(Task.id == bindparam("task_id")))

FOLLOWED_TASK_IDS = select(TaskFollower.task_id).where(
    TaskFollower.membership_id == CURRENT_MEMBERSHIP_ID
)

# A UNION, because an OR of these two conditions scans the table.
SELECT_OWNED_AND_FOLLOWED_TASKS = SELECT_TASKS.where(
    Task.id.in_(union(select(Task.id).where(IS_OWNER, IS_UNFINISHED), FOLLOWED_TASK_IDS)),
    IS_UNFINISHED,
).order_by(Task.due_date, Task.id)

# With the status as a parameter, PostgreSQL would plan every run.
OWNS_DONE_TASK = exists().where(IS_OWNER, Task.status == literal_column("'done'"))


def get_task(context: MemberContext, task_id: UUID) -> TaskRead:
    return fetch_item(context.session, SELECT_TASK, TaskRead, "Task", task_id=task_id)


@cache
def build_list_statement(
    scope: TaskScope, status: TaskStatusFilter, has_search: bool
) -> Select[*tuple[Any, ...]]:
    if scope == "owned":
        statement = SELECT_TASKS.where(Task.owner_id == bindparam("owner_id"))
    else:
        statement = SELECT_TASKS.where(Task.id.in_(FOLLOWED_TASK_IDS), ~IS_OWNER)
    if status == "unfinished":
        statement = statement.where(IS_UNFINISHED)
    else:
        statement = statement.where(Task.status == "done" if status == "done" else IS_ACTIVE)
    return statement.where(Task.title.ilike(bindparam("pattern"))) if has_search else statement


def list_tasks(
    context: MemberContext,
    page: PageRequest,
    *,
    scope: TaskScope,
    status: TaskStatusFilter,
    owner_id: UUID | None,
    search: str,
) -> Page[TaskRead]:
    """Sorts by due date: latest first for done tasks, earliest first otherwise."""
    return fetch_page(
        context.session,
        build_list_statement(scope, status, bool(search)),
        TaskRead,
        page,
        sort_key=(Task.due_date, Task.id),
        descending=status == "done",
        owner_id=owner_id or context.membership_id,
        pattern=build_contains_pattern(search),
    )
