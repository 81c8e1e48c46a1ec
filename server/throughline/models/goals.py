from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    ForeignKey,
    Index,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column

from throughline.core.clock import get_now
from throughline.models.base import Entity, OrganizationEntity

GoalType = Literal["number", "currency", "percent", "boolean"]
Confidence = Literal["on_track", "uncertain", "at_risk"]


def calculate_progress(
    start: SQLColumnExpression[Decimal],
    target: SQLColumnExpression[Decimal],
    current: SQLColumnExpression[Decimal],
) -> ColumnElement[float]:
    """Evaluates to 0 to 100."""
    percentage = case(
        (target != start, (current - start) * 100 / (target - start)),
        (current >= target, 100),
        else_=0,
    )
    return cast(func.greatest(0, func.least(100, percentage)), Float)


class Goal(OrganizationEntity):
    """Public when `pair_id` is NULL. The latest update is copied here, for lists and counts."""

    __tablename__ = "goals"
    __table_args__ = (
        Index(None, "owner_id", "due_date", "id"),
        Index(None, "parent_goal_id", "due_date", "id"),
        Index(
            "goals_public_idx", "org_id", "due_date", "id", postgresql_where=text("pair_id IS NULL")
        ),
        Index(
            "goals_public_root_idx",
            "org_id",
            "due_date",
            "id",
            postgresql_where=text("pair_id IS NULL AND parent_goal_id IS NULL"),
        ),
        Index(
            "goals_public_name_idx",
            "name",
            postgresql_using="gin",
            postgresql_ops={"name": "gin_trgm_ops"},
            postgresql_where=text("pair_id IS NULL"),
        ),
        Index("goals_primary_idx", "owner_id", unique=True, postgresql_where=text("is_primary")),
    )

    name: Mapped[str]
    type: Mapped[GoalType] = mapped_column(Text)
    unit: Mapped[str | None]
    currency_code: Mapped[str | None]
    start_value: Mapped[Decimal] = mapped_column()
    target_value: Mapped[Decimal] = mapped_column()
    current_value: Mapped[Decimal] = mapped_column()
    progress: Mapped[float] = column_property(
        calculate_progress(start_value, target_value, current_value)
    )
    confidence: Mapped[Confidence | None] = mapped_column(Text)
    last_recorded_at: Mapped[datetime | None]
    due_date: Mapped[date]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    pair_id: Mapped[UUID | None] = mapped_column(ForeignKey("pairs.id"), index=True)
    parent_goal_id: Mapped[UUID | None] = mapped_column(ForeignKey("goals.id", ondelete="SET NULL"))
    is_primary: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class GoalUpdate(Entity):
    """`recorded_at` is the client's timestamp; `received_at` orders updates that share one."""

    __tablename__ = "goal_updates"
    __table_args__ = (Index(None, "goal_id", "recorded_at", "received_at", "id"),)

    goal_id: Mapped[UUID] = mapped_column(ForeignKey("goals.id", ondelete="CASCADE"))
    value: Mapped[Decimal]
    confidence: Mapped[Confidence] = mapped_column(Text)
    comment: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    recorded_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_now)
