from uuid import UUID

from throughline.auth.dependencies import CurrentMember, Write
from throughline.core.pagination import Page, PageQuery
from throughline.core.routing import create_router
from throughline.notifications import inbox, preferences
from throughline.notifications.schemas import NotificationPreferences, NotificationRead

router = create_router("notifications")


@router.get("/notifications")
def list_notifications(
    context: CurrentMember, page: PageQuery, unread: bool = False
) -> Page[NotificationRead]:
    """Latest first. `unread=true` leaves out the read ones."""
    return inbox.list_notifications(context, page, unread_only=unread)


@router.post("/notifications/read-all", status_code=204)
def mark_all_notifications_read(context: CurrentMember, write: Write) -> None:
    write.apply_once(context.membership_id, lambda: inbox.mark_all_read(context))


@router.post("/notifications/{notification_id}/read", status_code=204)
def mark_notification_read(context: CurrentMember, write: Write, notification_id: UUID) -> None:
    write.apply_once(notification_id, lambda: inbox.mark_read(context, notification_id))


@router.get("/me/notification-preferences")
def get_notification_preferences(context: CurrentMember) -> NotificationPreferences:
    return preferences.get_preferences(context)


@router.put("/me/notification-preferences")
def update_notification_preferences(
    context: CurrentMember, write: Write, body: NotificationPreferences
) -> NotificationPreferences:
    """A kind that the body leaves out keeps its setting."""
    write.apply_once(context.membership_id, lambda: preferences.update_preferences(context, body))
    return preferences.get_preferences(context)
