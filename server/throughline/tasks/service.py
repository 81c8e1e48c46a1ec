"""Task writes."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from throughline.attachments.queries import count_attachments
from throughline.cascades import submissions
from throughline.core.errors import InvalidFieldError, require_permission
from throughline.core.member import MemberContext
from throughline.core.outbox import EventName, enqueue_job, publish_event
from throughline.core.rows import insert_with_client_id
from throughline.models.tasks import Postpone, Task, TaskFollower, TaskStatus
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.organizations.service import check_item_owner, find_reading_manager
from throughline.tasks.locking import (
    IS_TASK,
    TaskConflictError,
    TaskState,
    get_task_state,
    lock_task,
    require_active,
)
from throughline.tasks.schemas import PostponeCreate, TaskCreate, TaskStatusChange, TaskUpdate

UPDATE_TASK = update(Task).where(IS_TASK)
COUNT_POSTPONES = select(func.count()).where(Postpone.task_id == bindparam("task_id"))


def update_columns(context: MemberContext, task_id: UUID, **values: object) -> None:
    context.session.connection().execute(UPDATE_TASK, {"task_id": task_id, **values})


def get_event_recipients(owner_id: UUID, reading_manager_id: UUID | None) -> set[UUID]:
    return {owner_id, reading_manager_id} if reading_manager_id else {owner_id}


def find_event_recipients(session: Session, owner_id: UUID, pair_id: UUID | None) -> set[UUID]:
    return get_event_recipients(owner_id, find_reading_manager(session, owner_id, pair_id))


def publish_task_update(context: MemberContext, task: TaskState, *other_events: EventName) -> None:
    recipient_ids = get_event_recipients(task.owner_id, task.reading_manager_id)
    recipient_ids |= {context.membership_id, *task.follower_ids}
    for name in other_events:
        publish_event(context.session, name, task.id, recipient_ids)
    publish_event(context.session, "task:updated", task.id, recipient_ids)


def create_task(context: MemberContext, body: TaskCreate) -> None:
    check_item_owner(context, body.owner_id, body.pair_id)
    insert_task(context, body)


def insert_task(context: MemberContext, body: TaskCreate) -> None:
    task = Task(
        id=body.id,
        org_id=context.org_id,
        title=body.title,
        description=body.description,
        owner_id=body.owner_id,
        creator_id=context.membership_id,
        pair_id=body.pair_id,
        due_date=body.due_date,
        created_at=body.client_timestamp,
    )
    insert_with_client_id(context.session, task)
    if task.owner_id != context.membership_id:
        context.session.add(TaskFollower(task_id=task.id, membership_id=context.membership_id))
        assignment = NotificationDraft(task.owner_id, task.id, actor_id=context.membership_id)
        send_notifications(context.session, "task_assigned", [assignment])
    recipient_ids = find_event_recipients(context.session, task.owner_id, task.pair_id)
    publish_event(context.session, "task:updated", task.id, recipient_ids | {context.membership_id})


def update_task(context: MemberContext, task_id: UUID, body: TaskUpdate) -> None:
    task = lock_task(context, task_id)
    require_permission(task.permissions.can_edit, "edit this task")
    if (task.title, task.description) != (body.expected_text.title, body.expected_text.description):
        raise TaskConflictError(
            context, task.id, "text_changed", "expectedText differs from the stored text"
        )
    text = {"title": body.title, "description": body.description}
    if task.cascade_id:
        # A cascade is one decision, so all of its tasks keep the same text.
        context.session.execute(update(Task).where(Task.cascade_id == task.cascade_id).values(text))
    else:
        update_columns(context, task_id, **text)
    publish_task_update(context, task)


def lock_task_in_status(
    context: MemberContext, task_id: UUID, expected_status: TaskStatus
) -> TaskState:
    task = lock_task(context, task_id)
    require_active(context, task)
    require_permission(task.permissions.can_change_status, "complete or reopen this task")
    if task.status != expected_status:
        raise TaskConflictError(
            context,
            task.id,
            "status_changed",
            f"expectedStatus is {expected_status}, not {task.status}",
        )
    return task


def complete_task(context: MemberContext, task_id: UUID, body: TaskStatusChange) -> None:
    task = lock_task_in_status(context, task_id, body.expected_status)
    if task.status != "open":
        return
    if task.cascade_id and not submissions.submit_task(context.session, task):
        raise TaskConflictError(
            context, task.id, "children_outstanding", "Every child task must be done first"
        )
    status = "pending_approval" if task.needs_approval else "done"
    update_columns(context, task_id, status=status, completed_at=body.client_timestamp)
    if task.needs_approval:
        publish_task_update(context, task, "approval:changed")
    else:
        publish_task_update(context, task)


def reopen_task(context: MemberContext, task_id: UUID, body: TaskStatusChange) -> None:
    task = lock_task_in_status(context, task_id, body.expected_status)
    if not task.permissions.can_reopen:
        code = "already_approved" if task.needs_approval else "parent_submitted"
        raise TaskConflictError(
            context, task.id, code, "The task is approved, or its parent is submitted"
        )
    update_columns(context, task_id, status="open", completed_at=None)
    if task.status == "pending_approval":
        submissions.withdraw_submission(context.session, task_id)
        publish_task_update(context, task, "approval:changed")
    else:
        publish_task_update(context, task)


def postpone_task(context: MemberContext, task_id: UUID, body: PostponeCreate) -> None:
    task = lock_task(context, task_id)
    require_active(context, task)
    require_permission(task.permissions.can_postpone, "postpone this task")
    if task.status == "done":
        raise TaskConflictError(
            context, task.id, "status_changed", "A task with status done cannot be postponed"
        )
    if task.due_date != body.expected_due_date:
        raise TaskConflictError(
            context,
            task.id,
            "due_date_changed",
            f"expectedDueDate is {body.expected_due_date}, not {task.due_date}",
        )
    if body.to_date <= task.due_date:
        raise InvalidFieldError("toDate", "date_not_later", f"toDate must follow {task.due_date}")
    postpone = Postpone(
        id=body.id,
        task_id=task_id,
        from_date=task.due_date,
        to_date=body.to_date,
        reason=body.reason,
        author_id=context.membership_id,
        created_at=body.client_timestamp,
    )
    insert_with_client_id(context.session, postpone)
    update_columns(context, task_id, due_date=body.to_date)
    if context.session.connection().scalar(COUNT_POSTPONES, {"task_id": task_id}) == 2:
        alert_second_postpone(context, task)
    publish_task_update(context, task)


def alert_second_postpone(context: MemberContext, task: TaskState) -> None:
    if task.reading_manager_id:
        alert = NotificationDraft(task.reading_manager_id, task.id, actor_id=context.membership_id)
        send_notifications(context.session, "task_postponed_twice", [alert])


def follow_task(context: MemberContext, task_id: UUID) -> None:
    task = get_task_state(context, task_id)
    context.session.execute(
        insert(TaskFollower)
        .values(task_id=task_id, membership_id=context.membership_id)
        .on_conflict_do_nothing()
    )
    publish_task_update(context, task)


def unfollow_task(context: MemberContext, task_id: UUID) -> None:
    task = get_task_state(context, task_id)
    context.session.execute(
        delete(TaskFollower).where(
            TaskFollower.task_id == task_id, TaskFollower.membership_id == context.membership_id
        )
    )
    publish_task_update(context, task)


def delete_task(context: MemberContext, task_id: UUID) -> None:
    task = lock_task(context, task_id)
    require_permission(task.permissions.can_delete, "delete this task")
    if count_attachments(context, task_id):
        enqueue_job(context.session, "attachments.delete_files")
    context.session.execute(delete(Task).where(Task.id == task_id))
    publish_task_update(context, task)
