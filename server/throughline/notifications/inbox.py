"""The caller's notifications."""

from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, case, func, select, update

from throughline.cascades.queries import select_entry_task_id
from throughline.core.clock import get_now
from throughline.core.errors import NotFoundError
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.models.goals import Goal
from throughline.models.notifications import IS_UNREAD, Notification, NotificationKind
from throughline.models.tasks import Task
from throughline.notifications.schemas import NotificationRead
from throughline.organizations.queries import select_person


def select_title(
    title: SQLColumnExpression[str],
    id_column: SQLColumnExpression[UUID],
    resource_id: SQLColumnExpression[UUID] = Notification.resource_id,
) -> ScalarSelect[Any]:
    """Selects NULL when the caller's policies hide the row, or when it is deleted."""
    return select(title).where(id_column == resource_id).correlate(Notification).scalar_subquery()


TASK_KINDS: tuple[NotificationKind, ...] = (
    "task_overdue",
    "task_postponed_twice",
    "task_assigned",
    "approval_requested",
    "approval_decided",
)

TITLE_BY_KINDS: dict[tuple[NotificationKind, ...], ScalarSelect[Any]] = {
    TASK_KINDS: select_title(Task.title, Task.id),
    ("goal_at_risk",): select_title(Goal.name, Goal.id),
    ("cascade_overdue",): select_title(
        Task.title, Task.id, select_entry_task_id(Notification.resource_id)
    ),
}

TITLE = case(*((Notification.kind.in_(kinds), title) for kinds, title in TITLE_BY_KINDS.items()))

IS_RECIPIENT = Notification.recipient_id == CURRENT_MEMBERSHIP_ID

SELECT_NOTIFICATIONS = select(
    Notification.id,
    Notification.kind,
    Notification.resource_id,
    Notification.created_at,
    Notification.read_at,
    select_person(Notification.actor_id).label("actor"),
    TITLE.label("title"),
).where(IS_RECIPIENT)

SELECT_UNREAD = SELECT_NOTIFICATIONS.where(IS_UNREAD)
COUNT_UNREAD = select(func.count()).select_from(Notification).where(IS_RECIPIENT, IS_UNREAD)


def list_notifications(
    context: MemberContext, page: PageRequest, *, unread_only: bool
) -> Page[NotificationRead]:
    return fetch_page(
        context.session,
        SELECT_UNREAD if unread_only else SELECT_NOTIFICATIONS,
        NotificationRead,
        page,
        sort_key=(Notification.created_at, Notification.id),
        descending=True,
    )


def mark_read(context: MemberContext, notification_id: UUID) -> None:
    notification = context.session.get(Notification, notification_id)
    if notification is None:
        raise NotFoundError("Notification")
    notification.read_at = notification.read_at or get_now()


def mark_all_read(context: MemberContext) -> None:
    context.session.execute(
        update(Notification).where(IS_RECIPIENT, IS_UNREAD).values(read_at=get_now())
    )
