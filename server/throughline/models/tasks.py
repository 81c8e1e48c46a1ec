from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, false, text
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.models.base import Base, Entity, OrganizationEntity

TaskStatus = Literal["open", "pending_approval", "done"]

# Literal SQL, because a partial index does not match a predicate with a bound parameter.
IS_UNFINISHED = text("status <> 'done' AND cancelled_at IS NULL")
IS_UNALERTED = text(f"{IS_UNFINISHED} AND alerted_due_date IS DISTINCT FROM due_date")
IS_IN_CASCADE = text("cascade_id IS NOT NULL")


class Task(OrganizationEntity):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "owner_id", "due_date", "id"),
        Index("tasks_unfinished_idx", "owner_id", "due_date", "id", postgresql_where=IS_UNFINISHED),
        Index("tasks_unalerted_idx", "due_date", postgresql_where=IS_UNALERTED),
        Index(None, "cascade_id", "owner_id", unique=True, postgresql_where=IS_IN_CASCADE),
        Index(None, "cascade_id", "cascade_path", postgresql_where=IS_IN_CASCADE),
        Index(None, "parent_task_id", postgresql_where=text("parent_task_id IS NOT NULL")),
    )

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    pair_id: Mapped[UUID | None] = mapped_column(ForeignKey("pairs.id"))
    due_date: Mapped[date]
    status: Mapped[TaskStatus] = mapped_column(Text, default="open")
    completed_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # The due date for which the overdue job has handled this task.
    alerted_due_date: Mapped[date | None]

    cascade_id: Mapped[UUID | None]
    parent_task_id: Mapped[UUID | None]
    # The owner IDs from the top of the tree down to this task, each followed by "/". A subtree is
    # then one index range, also under row-level security.
    cascade_path: Mapped[str | None] = mapped_column(Text(collation="C"))
    needs_approval: Mapped[bool] = mapped_column(server_default=false())


class TaskFollower(Base):
    __tablename__ = "task_followers"
    __table_args__ = (Index(None, "membership_id", "task_id"),)

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)


class Postpone(Entity):
    __tablename__ = "postpones"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), index=True)
    from_date: Mapped[date]
    to_date: Mapped[date]
    reason: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
