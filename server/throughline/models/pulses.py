from datetime import date, datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.models.base import Base, Entity, OrganizationEntity
from throughline.models.goals import Confidence

PulseFrequency = Literal["weekly", "biweekly", "monthly"]
SummarySource = Literal["model", "composed"]

IS_LOCKED = text("locked_at IS NOT NULL")


class PulseSchedule(OrganizationEntity):
    """Inactive when `next_send_date` is NULL. `weekday` is 1 for Monday."""

    __tablename__ = "pulse_schedules"

    manager_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    frequency: Mapped[PulseFrequency] = mapped_column(Text)
    weekday: Mapped[int]
    next_send_date: Mapped[date | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class ScheduleQuestion(Base):
    __tablename__ = "pulse_schedule_questions"

    schedule_id: Mapped[UUID] = mapped_column(
        ForeignKey("pulse_schedules.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    goal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("goals.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str | None]


class ScheduleRecipient(Base):
    __tablename__ = "pulse_schedule_recipients"

    schedule_id: Mapped[UUID] = mapped_column(
        ForeignKey("pulse_schedules.id", ondelete="CASCADE"), primary_key=True
    )
    pair_id: Mapped[UUID] = mapped_column(ForeignKey("pairs.id"), primary_key=True, index=True)


class PulsePause(Base):
    """The pair's report gets no request up to and including `paused_until`."""

    __tablename__ = "pulse_pauses"

    pair_id: Mapped[UUID] = mapped_column(ForeignKey("pairs.id"), primary_key=True)
    paused_until: Mapped[date]


class PulseRequest(OrganizationEntity):
    """Holds no user content, because everyone above the pair reads it.

    `batch_id` identifies one "Request now" or one occurrence of a schedule. `summary_due_at` is
    set from the first submission until the summary exists; `locked_at` is when the summary started.
    """

    __tablename__ = "pulse_requests"
    __table_args__ = (
        UniqueConstraint("batch_id", "pair_id"),
        Index(None, "manager_id", "sent_at", "id"),
        Index(None, "recipient_id", "sent_at", "id"),
        Index(None, "recipient_id", "due_at"),
        Index(None, "manager_id", "submitted_at", "id", postgresql_where=IS_LOCKED),
        Index(None, "recipient_id", "submitted_at", "id", postgresql_where=IS_LOCKED),
        Index(
            "pulse_requests_summary_due_idx",
            "summary_due_at",
            postgresql_where=text("summary_due_at IS NOT NULL"),
        ),
    )

    batch_id: Mapped[UUID]
    pair_id: Mapped[UUID] = mapped_column(ForeignKey("pairs.id"))
    manager_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    frequency: Mapped[PulseFrequency | None] = mapped_column(Text)
    sent_at: Mapped[datetime]
    due_at: Mapped[datetime]
    submitted_at: Mapped[datetime | None]
    summary_due_at: Mapped[datetime | None]
    locked_at: Mapped[datetime | None]


class PulseQuestion(Entity):
    """A request's copy of a question, with its answer.

    For a goal question, `text` is the goal's name, `goal_snapshot` is the goal as it was before
    the answer, and the answer's GoalUpdate has the same ID as this row.
    """

    __tablename__ = "pulse_questions"
    __table_args__ = (UniqueConstraint("request_id", "position"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("pulse_requests.id", ondelete="CASCADE"))
    position: Mapped[int]
    goal_id: Mapped[UUID | None]
    text: Mapped[str]
    goal_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    answer_value: Mapped[Decimal | None]
    answer_confidence: Mapped[Confidence | None] = mapped_column(Text)
    answer_text: Mapped[str | None]


class PulseSummary(Base):
    """`confidence` is the lowest among the goal answers."""

    __tablename__ = "pulse_summaries"

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("pulse_requests.id", ondelete="CASCADE"), primary_key=True
    )
    segments: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    linked_goal_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    confidence: Mapped[Confidence | None] = mapped_column(Text)
    source: Mapped[SummarySource] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
