"""What completing, undoing and cancelling do to a cascade. The caller holds the cascade's lock."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, delete, exists, select, update
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.outbox import publish_event
from throughline.models.cascades import IS_PENDING, Approval
from throughline.models.tasks import IS_UNFINISHED, Task, TaskFollower
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.tasks.locking import TaskState

HAS_UNFINISHED_CHILDREN = select(
    exists().where(Task.parent_task_id == bindparam("task_id"), IS_UNFINISHED)
)
DELETE_PENDING_APPROVAL = delete(Approval).where(
    Approval.task_id == bindparam("task_id"), IS_PENDING
)


def notify_approver(session: Session, approval: Approval, owner_id: UUID) -> None:
    request = NotificationDraft(
        approval.approver_id, approval.task_id, actor_id=owner_id, occurrence=str(approval.id)
    )
    send_notifications(session, "approval_requested", [request])


def submit_task(session: Session, task: TaskState) -> bool:
    """Requests approval where it is needed. Returns False instead while a child is unfinished."""
    with use_system_role(session):
        if session.connection().scalar(HAS_UNFINISHED_CHILDREN, {"task_id": task.id}):
            return False
        if task.needs_approval:
            approval = Approval(id=uuid4(), task_id=task.id, approver_id=task.reading_manager_id)
            session.add(approval)
            notify_approver(session, approval, task.owner_id)
    return True


def withdraw_submission(session: Session, task_id: UUID) -> None:
    with use_system_role(session):
        session.connection().execute(DELETE_PENDING_APPROVAL, {"task_id": task_id})


def delete_pending_approvals(session: Session, task_condition: ColumnElement[bool]) -> list[UUID]:
    """Returns the IDs of the approvers. Runs under SYSTEM_ROLE."""
    statement = (
        delete(Approval)
        .where(IS_PENDING, Approval.task_id.in_(select(Task.id).where(task_condition)))
        .returning(Approval.approver_id)
    )
    return list(session.scalars(statement))


def cancel_unfinished_tasks(session: Session, task_condition: ColumnElement[bool]) -> None:
    """Runs under SYSTEM_ROLE."""
    approver_ids = delete_pending_approvals(session, task_condition)
    follower_ids = session.scalars(
        select(TaskFollower.membership_id).join(Task).where(task_condition, IS_UNFINISHED)
    ).all()
    owner_ids = session.scalars(
        update(Task)
        .where(task_condition, IS_UNFINISHED)
        .values(cancelled_at=get_now())
        .returning(Task.owner_id)
    ).all()
    publish_event(session, "approval:changed", None, approver_ids)
    publish_event(session, "task:updated", None, [*owner_ids, *follower_ids])
