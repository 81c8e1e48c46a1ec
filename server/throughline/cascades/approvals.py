"""A manager's pending approvals, and the decisions on them."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.errors import require_permission
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.core.rows import fetch_rows
from throughline.models.cascades import IS_PENDING, Approval, ApprovalDecision
from throughline.models.tasks import Task
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.tasks.locking import TaskConflictError, lock_task, require_active
from throughline.tasks.queries import SELECT_TASKS
from throughline.tasks.schemas import TaskRead
from throughline.tasks.service import publish_task_update, update_columns

AWAITS_CALLER = (Approval.approver_id == CURRENT_MEMBERSHIP_ID) & IS_PENDING

COUNT_PENDING = select(func.count()).select_from(Approval).where(AWAITS_CALLER)

SELECT_PENDING = (
    SELECT_TASKS.add_columns(Approval.submitted_at)
    .join_from(Task, Approval, Approval.task_id == Task.id)
    .where(AWAITS_CALLER)
)

DECIDE_APPROVAL = (
    update(Approval)
    .where(Approval.task_id == bindparam("submitted_task_id"), IS_PENDING)
    .returning(Approval.id)
)


def list_pending_approvals(context: MemberContext, page: PageRequest) -> Page[TaskRead]:
    return fetch_page(
        context.session, SELECT_PENDING, TaskRead, page, sort_key=(Approval.submitted_at, Task.id)
    )


def record_decision(
    context: MemberContext, task_id: UUID, decision: ApprovalDecision, comment: str | None
) -> None:
    task = lock_task(context, task_id)
    require_active(context, task)
    if task.status != "pending_approval":
        raise TaskConflictError(
            context, task.id, "status_changed", f"status is {task.status}, not pending_approval"
        )
    require_permission(task.permissions.can_approve, "approve or reject this task")
    with use_system_role(context.session):
        (approval,) = fetch_rows(
            context.session,
            DECIDE_APPROVAL,
            submitted_task_id=task_id,
            decision=decision,
            comment=comment,
            decided_at=get_now(),
        )
        notification = NotificationDraft(
            task.owner_id, task_id, actor_id=context.membership_id, occurrence=str(approval.id)
        )
        send_notifications(context.session, "approval_decided", [notification])
    publish_task_update(context, task, "approval:changed")


def approve_task(context: MemberContext, task_id: UUID) -> None:
    record_decision(context, task_id, "approved", None)
    update_columns(context, task_id, status="done")


def reject_task(context: MemberContext, task_id: UUID, comment: str) -> None:
    record_decision(context, task_id, "rejected", comment)
    update_columns(context, task_id, status="open", completed_at=None)
