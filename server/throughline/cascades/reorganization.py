"""Fits unfinished cascades to a changed reporting line.

Everything here runs under SYSTEM_ROLE, after `sync_reporting_lines`, in the same transaction.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, exists, func, literal, select, update
from sqlalchemy.orm import Session, aliased

from throughline.cascades.submissions import (
    cancel_unfinished_tasks,
    delete_pending_approvals,
    notify_approver,
)
from throughline.cascades.tree import is_in_subtree, lock_cascade, lock_organization_cascades
from throughline.core.outbox import publish_event
from throughline.models.cascades import IS_PENDING, Approval, Cascade
from throughline.models.organizations import Membership, ReportingLine
from throughline.models.tasks import IS_UNFINISHED, Task


def apply_manager_changes(session: Session, org_id: UUID, membership_ids: Collection[UUID]) -> None:
    """`membership_ids` are the people whose manager changed."""
    for cascade in lock_unfinished_cascades(session, org_id):
        realign_cascade(session, cascade, membership_ids)


def apply_deactivation(session: Session, org_id: UUID, membership_id: UUID) -> None:
    """The person's reports must already have their new manager."""
    for cascade in lock_unfinished_cascades(session, org_id):
        is_own_task = (Task.cascade_id == cascade.id) & (Task.owner_id == membership_id)
        cancel_unfinished_tasks(session, is_own_task)
        realign_cascade(session, cascade, moved_ids=())


def lock_unfinished_cascades(session: Session, org_id: UUID) -> list[Cascade]:
    lock_organization_cascades(session, org_id)
    is_unfinished = exists().where(Task.cascade_id == Cascade.id, IS_UNFINISHED)
    cascades = list(session.scalars(select(Cascade).where(Cascade.org_id == org_id, is_unfinished)))
    for cascade in cascades:
        lock_cascade(session, cascade.id)
    return cascades


def realign_cascade(session: Session, cascade: Cascade, moved_ids: Collection[UUID]) -> None:
    for task_id in list_misplaced_task_ids(session, cascade, moved_ids):
        reattach_task(session, session.get_one(Task, task_id, populate_existing=True))
    waive_approvals_without_manager(session, cascade)
    reassign_pending_approvals(session, cascade)


def list_misplaced_task_ids(
    session: Session, cascade: Cascade, moved_ids: Collection[UUID]
) -> list[UUID]:
    """Lists the tasks of moved people, and those whose parent's owner is no longer above them.

    Managers come first, so that each task moves under a parent that is already in place.
    """
    parent = aliased(Task)
    is_parent_above = exists().where(
        ReportingLine.ancestor_id == parent.owner_id, ReportingLine.descendant_id == Task.owner_id
    )
    level = select(func.count()).where(ReportingLine.descendant_id == Task.owner_id)
    statement = (
        select(Task.id)
        .join(Membership, Membership.id == Task.owner_id)
        .outerjoin(parent, parent.id == Task.parent_task_id)
        .where(Task.cascade_id == cascade.id, Task.id != cascade.root_task_id)
        .where(Task.cancelled_at.is_(None), Membership.active)
        .where(Task.owner_id.in_(moved_ids) | (parent.id.is_not(None) & ~is_parent_above))
        .order_by(level.scalar_subquery())
    )
    return list(session.scalars(statement))


def find_nearest_open_task(session: Session, task: Task) -> Task | None:
    return session.scalar(
        select(Task)
        .join(ReportingLine, ReportingLine.ancestor_id == Task.owner_id)
        .where(ReportingLine.descendant_id == task.owner_id, ~is_in_subtree(Task, task))
        .where(Task.cascade_id == task.cascade_id)
        .where(Task.status == "open", Task.cancelled_at.is_(None))
        .order_by(ReportingLine.depth)
        .limit(1)
        .execution_options(populate_existing=True)
    )


def has_lost_top_task(session: Session, task: Task) -> bool:
    """True when nothing is left above `task`, as after the deactivation of the leader."""
    if task.parent_task_id is None:
        return True
    parent = session.get_one(Task, task.parent_task_id, populate_existing=True)
    return parent.parent_task_id is None and not session.get_one(Membership, parent.owner_id).active


def reattach_task(session: Session, task: Task) -> None:
    parent = find_nearest_open_task(session, task)
    if parent is None and not has_lost_top_task(session, task):
        # People whom the same change took out of this line keep their tasks, and move next.
        line = select(ReportingLine.descendant_id).where(ReportingLine.ancestor_id == task.owner_id)
        cancel_unfinished_tasks(session, is_in_subtree(Task, task) & Task.owner_id.in_(line))
    move_subtree(session, task, parent)


def move_subtree(session: Session, task: Task, parent: Task | None) -> None:
    """Without `parent`, the subtree leaves the totals and parent checks of its former line."""
    new_path = f"{parent.cascade_path if parent else ''}{task.owner_id}/"
    path_below_task = func.substr(Task.cascade_path, func.length(task.cascade_path) + 1)
    session.execute(
        update(Task)
        .where(is_in_subtree(Task, task))
        .values(cascade_path=literal(new_path, Text).concat(path_below_task))
    )
    task.parent_task_id = parent.id if parent else None
    recipient_ids = [task.owner_id, parent.owner_id] if parent else [task.owner_id]
    publish_event(session, "task:updated", task.id, recipient_ids)


def waive_approvals_without_manager(session: Session, cascade: Cascade) -> None:
    """Nobody approves their own task, so an owner with no manager completes it like a root."""
    top_level_ids = select(Membership.id).where(
        Membership.org_id == cascade.org_id, Membership.manager_id.is_(None)
    )
    has_no_approver = (Task.cascade_id == cascade.id) & Task.owner_id.in_(top_level_ids)
    delete_pending_approvals(session, has_no_approver)
    session.execute(
        update(Task)
        .where(has_no_approver, Task.needs_approval, IS_UNFINISHED)
        .values(needs_approval=False, status="open", completed_at=None)
    )


def reassign_pending_approvals(session: Session, cascade: Cascade) -> None:
    statement = (
        select(Approval, Task.owner_id, ReportingLine.ancestor_id)
        .join_from(Approval, Task, Task.id == Approval.task_id)
        .join(ReportingLine, ReportingLine.descendant_id == Task.owner_id)
        .where(Task.cascade_id == cascade.id, IS_PENDING)
        .where(ReportingLine.depth == 1, ReportingLine.ancestor_id != Approval.approver_id)
    )
    for approval, owner_id, manager_id in session.execute(statement).all():
        publish_event(session, "approval:changed", None, [approval.approver_id])
        approval.approver_id = manager_id
        notify_approver(session, approval, owner_id)
        publish_event(session, "approval:changed", approval.task_id, [owner_id, manager_id])
