"""The cascade's part of a task's detail shape. CASE skips the subqueries for other tasks."""

from sqlalchemy import JSON, Boolean, case, exists, false, func, literal_column, select
from sqlalchemy.orm import aliased

from throughline.core.member import CURRENT_MEMBERSHIP_ID
from throughline.core.sql import aggregate_json, build_json_object, inline_number
from throughline.models.cascades import IS_PENDING, Approval
from throughline.models.organizations import Membership
from throughline.models.tasks import Task
from throughline.organizations.queries import select_person

MAX_OUTSTANDING_OWNERS = 10
EMPTY_ARRAY = literal_column("'[]'::json", JSON)

IS_APPROVED = Task.needs_approval & (Task.status == "done")

IS_UNDO_BLOCKED = case(
    (
        Task.cascade_id.is_not(None) & (Task.status == "done"),
        Task.needs_approval | func.is_parent_submitted(Task.id, type_=Boolean),
    ),
    else_=false(),
)

IS_APPROVER = case(
    (
        Task.status == "pending_approval",
        exists()
        .where(Approval.task_id == Task.id, Approval.approver_id == CURRENT_MEMBERSHIP_ID)
        .where(IS_PENDING)
        .correlate(Task),
    ),
    else_=false(),
)

APPROVAL = build_json_object(
    id=Approval.id,
    approver=select_person(Approval.approver_id),
    decision=Approval.decision,
    comment=Approval.comment,
    submitted_at=Approval.submitted_at,
    decided_at=Approval.decided_at,
)

APPROVALS = case(
    (Task.cascade_id.is_(None), EMPTY_ARRAY),
    else_=select(aggregate_json(APPROVAL, Approval.submitted_at.desc()))
    .where(Approval.task_id == Task.id)
    .correlate(Task)
    .scalar_subquery(),
)

child = aliased(Task, name="child")
child_owner = aliased(Membership, name="child_owner")

IS_OUTSTANDING_CHILD = (
    (child.parent_task_id == Task.id) & (child.status != "done") & child.cancelled_at.is_(None)
)

OUTSTANDING_COUNT = case(
    (Task.cascade_id.is_(None), 0),
    else_=select(func.count()).where(IS_OUTSTANDING_CHILD).correlate(Task).scalar_subquery(),
)

first_owners = (
    select(child_owner.id, child_owner.display_name)
    .join_from(child, child_owner, child_owner.id == child.owner_id)
    .where(IS_OUTSTANDING_CHILD)
    .order_by(child_owner.display_name)
    .limit(inline_number(MAX_OUTSTANDING_OWNERS))
    .correlate(Task)
    .subquery()
)

OUTSTANDING_OWNERS = case(
    (Task.cascade_id.is_(None), EMPTY_ARRAY),
    else_=select(
        aggregate_json(
            build_json_object(id=first_owners.c.id, display_name=first_owners.c.display_name),
            first_owners.c.display_name,
        )
    ).scalar_subquery(),
)
