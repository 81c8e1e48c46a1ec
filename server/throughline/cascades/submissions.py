"""What completing, undoing and cancelling do to a cascade. The caller holds the cascade's lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, exists, select, update
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.outbox import publish_event
from throughline.models.cascades import IS_PENDING, Approval
from throughline.models.tasks import IS_UNFINISHED, Task, TaskFollower
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.organizations.service import find_reading_manager

HAS_UNFINISHED_CHILDREN = select(
    exists().where(Task.parent_task_id == bindparam("task_id"), IS_UNFINISHED)
)


def has_unfinished_children(session: Session, task_id: UUID) -> bool:
    with use_system_role(session):
        return session.scalars(HAS_UNFINISHED_CHILDREN, {"task_id": task_id}).one()


def notify_approver(session: Session, approval: Approval, owner_id: UUID) -> None:
    request = NotificationDraft(
        approval.approver_id, approval.task_id, actor_id=owner_id, occurrence=str(approval.id)
    )
    send_notifications(session, "approval_requested", [request])


def request_approval(session: Session, task_id: UUID, owner_id: UUID) -> None:
    with use_system_role(session):
        manager_id = find_reading_manager(session, owner_id, pair_id=None)
        approval = Approval(task_id=task_id, approver_id=manager_id)
        session.add(approval)
        session.flush()
        notify_approver(session, approval, owner_id)


def delete_pending_approvals(session: Session, task_condition: ColumnElement[bool]) -> list[UUID]:
    """Returns the IDs of the approvers."""
    statement = (
        delete(Approval)
        .where(IS_PENDING, Approval.task_id.in_(select(Task.id).where(task_condition)))
        .returning(Approval.approver_id)
    )
    with use_system_role(session):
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
