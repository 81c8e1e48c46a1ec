"""Reads cascades and their tree. Totals run as the caller, so they count only readable tasks."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    case,
    exists,
    func,
    select,
    true,
)
from sqlalchemy.orm import aliased

from throughline.cascades.schemas import CascadeDetail, CascadeNode, CascadeRead
from throughline.cascades.task_columns import APPROVAL, IS_APPROVER
from throughline.cascades.tree import is_in_subtree
from throughline.core.errors import NotFoundError
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.core.rows import fetch_item
from throughline.core.sql import build_json_object, inline_number, label_columns
from throughline.models.attachments import Attachment
from throughline.models.cascades import Approval, Cascade
from throughline.models.organizations import Membership
from throughline.models.tasks import Task
from throughline.organizations.queries import select_person
from throughline.tasks.queries import IS_ACTIVE, IS_OWNER

TODAY = bindparam("today", type_=Date)

descendant = aliased(Task, name="descendant")
IS_COUNTED_DESCENDANT = (
    is_in_subtree(descendant, Task) & (descendant.id != Task.id) & descendant.cancelled_at.is_(None)
)

TOTALS = build_json_object(
    overdue=func.count().filter(descendant.status != "done", descendant.due_date < TODAY),
    not_done=func.count().filter(descendant.status != "done", descendant.due_date >= TODAY),
    done=func.count().filter(descendant.status == "done"),
)

COUNT_ATTACHMENTS = select(func.count()).where(Attachment.task_id == Task.id).correlate(Task)

NODE_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "id": Task.id,
    "parent_task_id": Task.parent_task_id,
    "owner": select_person(Task.owner_id),
    "due_date": Task.due_date,
    "status": Task.status,
    "state": case(
        (~IS_ACTIVE, "cancelled"),
        (Task.status == "done", "done"),
        (Task.due_date < TODAY, "overdue"),
        else_="not_done",
    ),
    "completed_at": Task.completed_at,
    "latest_approval": select(APPROVAL)
    .where(Approval.task_id == Task.id)
    .order_by(Approval.submitted_at.desc())
    .limit(inline_number(1))
    .correlate(Task)
    .scalar_subquery(),
    "photo_count": COUNT_ATTACHMENTS.where(Attachment.is_photo).scalar_subquery(),
    "attachment_count": COUNT_ATTACHMENTS.scalar_subquery(),
    "totals": select(TOTALS).where(IS_COUNTED_DESCENDANT).correlate(Task).scalar_subquery(),
    "permissions": build_json_object(can_approve=IS_APPROVER),
}

# The LIMIT makes PostgreSQL look up each child's owner, not walk the organization in name order.
owner = aliased(
    Membership,
    select(Membership)
    .where(Membership.id == Task.owner_id)
    .limit(inline_number(1))
    .lateral("owner"),
)

# A cancelled task stays in the tree only as the way to the done tasks below it.
SELECT_CHILDREN: Select[*tuple[Any, ...]] = (
    select(*label_columns(NODE_COLUMNS), owner.display_name)
    .join_from(Task, owner, true())
    .where(Task.parent_task_id == bindparam("task_id"))
    .where(IS_ACTIVE | exists().where(IS_COUNTED_DESCENDANT).correlate(Task))
)

root = aliased(Task, name="root")
CAN_WITHDRAW = (Cascade.creator_id == CURRENT_MEMBERSHIP_ID) & exists().where(
    root.id == Cascade.root_task_id, root.status != "done", root.cancelled_at.is_(None)
).correlate(Cascade)

SELECT_CASCADES = select(
    Cascade.id,
    Cascade.due_date,
    Cascade.requires_approval,
    Cascade.created_at,
    Cascade.withdrawn_at,
    Task.title,
    Task.description,
    select_person(Cascade.creator_id).label("creator"),
    build_json_object(**NODE_COLUMNS).label("node"),
    build_json_object(can_withdraw=CAN_WITHDRAW).label("permissions"),
).join_from(Task, Cascade, Cascade.id == Task.cascade_id)


def select_entry_task_id(cascade_id: SQLColumnExpression[Any]) -> ColumnElement[UUID]:
    """Selects the caller's own task in the cascade, or else the first one that they can read."""
    task = aliased(Task)
    task_ids = select(task.id).where(task.cascade_id == cascade_id).correlate_except(task)
    task_id = func.coalesce(
        task_ids.where(task.owner_id == CURRENT_MEMBERSHIP_ID).scalar_subquery(),
        task_ids.order_by(task.cascade_path).limit(inline_number(1)).scalar_subquery(),
    )
    # Under row-level security, a comparison with a bare COALESCE cannot use an index.
    return select(task_id).scalar_subquery()


SELECT_OWN_CASCADES = SELECT_CASCADES.where(IS_OWNER, IS_ACTIVE)
CASCADE_ID = bindparam("cascade_id", type_=Uuid)
SELECT_CASCADE = SELECT_CASCADES.where(Cascade.id == CASCADE_ID)
SELECT_CASCADE_AT_TASK = SELECT_CASCADE.where(Task.id == bindparam("task_id"))
SELECT_CASCADE_AT_ENTRY = SELECT_CASCADE.where(Task.id == select_entry_task_id(CASCADE_ID))


def list_cascades(context: MemberContext, page: PageRequest) -> Page[CascadeRead]:
    """Lists the cascades in which the caller owns a task, latest first."""
    return fetch_page(
        context.session,
        SELECT_OWN_CASCADES,
        CascadeRead,
        page,
        sort_key=(Cascade.created_at, Cascade.id),
        descending=True,
        today=context.today,
    )


def fetch_children(context: MemberContext, task_id: UUID, page: PageRequest) -> Page[CascadeNode]:
    return fetch_page(
        context.session,
        SELECT_CHILDREN,
        CascadeNode,
        page,
        sort_key=(owner.display_name, Task.id),
        task_id=task_id,
        today=context.today,
    )


def list_children(context: MemberContext, task_id: UUID, page: PageRequest) -> Page[CascadeNode]:
    if context.session.scalar(select(Task.id).where(Task.id == task_id)) is None:
        raise NotFoundError("Task")
    return fetch_children(context, task_id, page)


def get_cascade(
    context: MemberContext, cascade_id: UUID, task_id: UUID | None = None
) -> CascadeDetail:
    parameters = {"cascade_id": cascade_id, "task_id": task_id, "today": context.today}
    statement = SELECT_CASCADE_AT_TASK if task_id else SELECT_CASCADE_AT_ENTRY
    cascade = fetch_item(context.session, statement, CascadeRead, "Cascade", **parameters)
    children = fetch_children(context, cascade.node.id, PageRequest())
    return CascadeDetail(**dict(cascade), children=children)
