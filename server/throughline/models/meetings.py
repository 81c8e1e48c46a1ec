from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from throughline.core.clock import get_now
from throughline.core.schemas import Language
from throughline.models.base import Base, Entity, OrganizationEntity
from throughline.models.organizations import Pair
from throughline.models.tasks import Task

MeetingFrequency = Literal["weekly", "biweekly", "monthly"]
NotetakerStatus = Literal["none", "requested", "joined", "processing", "ready", "failed"]
NotetakerFailure = Literal["join_failed", "timed_out", "no_speech", "summary_failed"]
NotetakerStage = Literal["starting", "polling", "summarizing", "erasing"]


class MeetingSeries(Entity):
    """`next_starts_at` is the first occurrence that has no row yet, or None once stopped."""

    __tablename__ = "meeting_series"

    pair_id: Mapped[UUID] = mapped_column(ForeignKey("pairs.id"), index=True)
    frequency: Mapped[MeetingFrequency] = mapped_column(Text)
    first_starts_at: Mapped[datetime]
    timezone: Mapped[str]
    duration_minutes: Mapped[int]
    call_url: Mapped[str | None]
    occurrence_count: Mapped[int]
    next_starts_at: Mapped[datetime | None] = mapped_column(index=True)


class Meeting(Entity):
    __tablename__ = "meetings"
    __table_args__ = (
        UniqueConstraint("series_id", "occurrence_index"),
        Index(None, "pair_id", "ends_at"),
    )

    pair_id: Mapped[UUID] = mapped_column(ForeignKey("pairs.id"))
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("meeting_series.id"))
    occurrence_index: Mapped[int | None]
    starts_at: Mapped[datetime] = mapped_column(index=True)
    ends_at: Mapped[datetime]
    call_url: Mapped[str | None]
    cancelled_at: Mapped[datetime | None]
    notetaker_status: Mapped[NotetakerStatus] = mapped_column(Text, default="none")
    notetaker_failure: Mapped[NotetakerFailure | None] = mapped_column(Text)

    pair: Mapped[Pair] = relationship(lazy="raise", viewonly=True)


class AgendaItem(Entity):
    """`position` orders all items of a pair, so carried-over items sort among a meeting's own."""

    __tablename__ = "agenda_items"
    __table_args__ = (
        Index(None, "discussed_in_meeting_id", "pair_id"),
        Index(None, "pair_id", "position"),
    )

    pair_id: Mapped[UUID] = mapped_column(ForeignKey("pairs.id"))
    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id"), index=True)
    discussed_in_meeting_id: Mapped[UUID | None] = mapped_column(ForeignKey("meetings.id"))
    text: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    position: Mapped[int]


class AgendaTemplate(OrganizationEntity):
    __tablename__ = "agenda_templates"
    __table_args__ = (Index(None, "org_id", "name"),)

    name: Mapped[str]
    items: Mapped[list[str]] = mapped_column(ARRAY(Text))


class ManualNotes(Base):
    __tablename__ = "manual_notes"

    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id"), primary_key=True)
    text: Mapped[str]
    editor_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    updated_at: Mapped[datetime]


class GeneratedNotes(Base):
    __tablename__ = "generated_notes"

    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id"), primary_key=True)
    language: Mapped[Language] = mapped_column(Text)
    body: Mapped[str]
    discussion_points: Mapped[list[str]] = mapped_column(ARRAY(Text))


class SuggestedTask(Entity):
    __tablename__ = "suggested_tasks"

    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id"), index=True)
    position: Mapped[int]
    title: Mapped[str]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    due_date: Mapped[date | None]
    task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Task.id, ondelete="SET NULL"), unique=True
    )


class NotetakerRun(Entity):
    """Unfinished notetaker work. The row is deleted once Vexa has erased the transcript.

    `is_start_unconfirmed` means that a start request may have reached Vexa without its response
    being stored. `next_step_at` is also the lease of the worker that performs a step.
    """

    __tablename__ = "notetaker_runs"

    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id"))
    call_url: Mapped[str]
    stage: Mapped[NotetakerStage] = mapped_column(Text, default="starting")
    is_start_unconfirmed: Mapped[bool] = mapped_column(default=False)
    bot_id: Mapped[int | None] = mapped_column(BigInteger, unique=True)
    summary_attempt_count: Mapped[int] = mapped_column(default=0)
    deadline_at: Mapped[datetime]
    next_step_at: Mapped[datetime] = mapped_column(default=get_now)
