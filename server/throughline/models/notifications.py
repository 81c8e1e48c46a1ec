from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.models.base import Entity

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


class Notification(Entity):
    """Holds IDs and no user content; the inbox reads titles under the recipient's own policies."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("recipient_id", "kind", "deduplication_key"),
        Index(None, "recipient_id", "created_at", "id"),
    )

    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    kind: Mapped[NotificationKind] = mapped_column(Text)
    resource_id: Mapped[UUID]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    deduplication_key: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    read_at: Mapped[datetime | None]
