from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.models.base import Base, Entity

NotificationKind = Literal[
    "task_overdue",
    "cascade_overdue",
    "task_postponed_twice",
    "goal_at_risk",
    "task_assigned",
    "approval_requested",
    "approval_decided",
    "pulse_requested",
    "meeting_upcoming",
    "notetaker_requested",
    "notes_ready",
]

IS_UNREAD = text("read_at IS NULL")
IS_UNEMAILED = text("read_at IS NULL AND emailed_at IS NULL")


class Notification(Entity):
    """Holds IDs and no user content; the inbox reads titles under the recipient's own policies."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("deduplication_key", "recipient_id", "kind"),
        Index(None, "recipient_id", "created_at", "id"),
        Index(
            "notifications_unread_idx",
            "recipient_id",
            "created_at",
            "id",
            postgresql_where=IS_UNREAD,
        ),
        Index("notifications_unemailed_idx", "created_at", postgresql_where=IS_UNEMAILED),
    )

    recipient_id: Mapped[UUID]
    kind: Mapped[NotificationKind] = mapped_column(Text)
    resource_id: Mapped[UUID]
    actor_id: Mapped[UUID | None]
    deduplication_key: Mapped[str] = mapped_column(Text(collation="C"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    read_at: Mapped[datetime | None]
    emailed_at: Mapped[datetime | None]


class NotificationOptOut(Base):
    """A kind that the member has turned off. No notification of that kind is created for them."""

    __tablename__ = "notification_opt_outs"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(Text, primary_key=True)


class UnreadEmail(Base):
    """The latest attempt to email a user about unread notifications, in any organization."""

    __tablename__ = "unread_emails"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    attempted_at: Mapped[datetime]
