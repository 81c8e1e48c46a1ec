from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.models.base import Entity, OrganizationEntity

ApprovalDecision = Literal["pending", "approved", "rejected"]

IS_PENDING = text("decision = 'pending'")


class Cascade(OrganizationEntity):
    """The title and description are on its tasks. `due_date` stays when a task is postponed."""

    __tablename__ = "cascades"
    __table_args__ = (Index(None, "org_id"),)

    root_task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", deferrable=True, initially="DEFERRED"), unique=True
    )
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    requires_approval: Mapped[bool]
    due_date: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    withdrawn_at: Mapped[datetime | None]


class Approval(Entity):
    """One submission of a task. An undo or a cancellation deletes it while it is pending."""

    __tablename__ = "approvals"
    __table_args__ = (
        Index("approvals_pending_task_idx", "task_id", unique=True, postgresql_where=IS_PENDING),
        Index(
            "approvals_pending_approver_idx",
            "approver_id",
            "submitted_at",
            postgresql_where=IS_PENDING,
        ),
    )

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), index=True)
    approver_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    decision: Mapped[ApprovalDecision] = mapped_column(Text, default="pending")
    comment: Mapped[str | None]
    submitted_at: Mapped[datetime] = mapped_column(default=get_now)
    decided_at: Mapped[datetime | None]
