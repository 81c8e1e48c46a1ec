"""Moves a deactivated member's work to their successor."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.orm import Session

from throughline.core.database import use_system_role
from throughline.core.outbox import publish_event
from throughline.goals.reorganization import transfer_public_goals
from throughline.models.goals import Goal
from throughline.models.tasks import IS_UNFINISHED, Task
from throughline.notifications.delivery import NotificationDraft, send_notifications


def is_transferable_task(owner_id: UUID) -> ColumnElement[bool]:
    return (Task.owner_id == owner_id) & Task.pair_id.is_(None) & Task.cascade_id.is_(None)


def has_transferable_work(session: Session, membership_id: UUID) -> bool:
    has_tasks = exists().where(is_transferable_task(membership_id), IS_UNFINISHED)
    has_goals = exists().where(Goal.owner_id == membership_id, Goal.pair_id.is_(None))
    with use_system_role(session):
        return session.scalars(select(has_tasks | has_goals)).one()


def transfer_work(session: Session, membership_id: UUID, successor_id: UUID) -> None:
    """Moves the open tasks that are not private, and the public goals."""
    move_tasks = update(Task).where(is_transferable_task(membership_id), IS_UNFINISHED)
    with use_system_role(session):
        task_ids = session.scalars(
            move_tasks.values(owner_id=successor_id).returning(Task.id)
        ).all()
        transfer_public_goals(session, membership_id, successor_id)
    drafts = [NotificationDraft(successor_id, id, occurrence="transfer") for id in task_ids]
    send_notifications(session, "task_assigned", drafts)
    publish_event(session, "task:updated", None, [successor_id])
