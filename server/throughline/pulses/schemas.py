from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from throughline.core.clock import get_now
from throughline.core.pagination import Page
from throughline.core.schemas import CalendarDate, ClientTimestamp, Comment, LongText, Schema
from throughline.goals.schemas import GoalState
from throughline.models.goals import Confidence
from throughline.models.pulses import PulseFrequency, SummarySource
from throughline.organizations.schemas import Person

MAX_QUESTIONS = 200
MAX_RECIPIENTS = 10_000

PulseStatus = Literal["pending", "answered", "missed"]
QuestionKind = Literal["goal", "text"]


class QuestionInput(Schema):
    """A goal question has `goalId`, and a text question has `text`."""

    goal_id: UUID | None = None
    text: Comment | None = None


class PulseContent(Schema):
    questions: Annotated[list[QuestionInput], Field(min_length=1, max_length=MAX_QUESTIONS)]
    recipient_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_RECIPIENTS)]


class PulseBatchCreate(PulseContent):
    id: UUID = Field(default_factory=uuid4)


class PulseBatchRead(Schema):
    """`recipients` leaves out paused people and those for whom no question remained."""

    id: UUID
    recipients: list[Person]


class PulseScheduleEdit(PulseContent):
    """`weekday` is 1 for Monday."""

    frequency: PulseFrequency
    weekday: Annotated[int, Field(ge=1, le=7)]
    active: bool = True


class PulseScheduleCreate(PulseScheduleEdit):
    id: UUID = Field(default_factory=uuid4)


class PulsePauseEdit(Schema):
    """`pausedUntil` is the last day without requests."""

    paused_until: CalendarDate


class ScheduleQuestionRead(Schema):
    """For a goal question, `text` is the goal's name."""

    goal_id: UUID | None
    goal_owner: Person | None
    text: str


class PulseScheduleRead(Schema):
    id: UUID
    frequency: PulseFrequency
    weekday: int
    active: bool
    next_send_date: date | None
    questions: list[ScheduleQuestionRead]
    recipients: list[Person]


class AnswerInput(Schema):
    """A goal answer has `value` and `confidence`, and `text` becomes the update's comment."""

    question_id: UUID
    value: Decimal | None = None
    confidence: Confidence | None = None
    text: LongText = ""


class PulseSubmission(Schema):
    """Replaces all answers. A question that is left out is unanswered."""

    answers: Annotated[list[AnswerInput], Field(max_length=MAX_QUESTIONS)]
    client_timestamp: ClientTimestamp = Field(default_factory=get_now)


class AnswerRead(Schema):
    value: Decimal | None
    confidence: Confidence | None
    text: str


class PulseQuestionRead(Schema):
    """`goal` is the goal before this answer, so its `currentValue` is the previous value.

    A goal question has no `goal` when the goal was deleted before it was answered.
    """

    id: UUID
    kind: QuestionKind
    text: str
    goal: GoalState | None
    answer: AnswerRead | None


class SummarySegment(Schema):
    """Plain text. With `goalId` it links to that goal."""

    text: str
    goal_id: UUID | None = None


class PulseSummaryRead(Schema):
    """The segments, concatenated, are the summary. `confidence` is the lowest one answered."""

    segments: list[SummarySegment]
    linked_goal_ids: list[UUID]
    confidence: Confidence | None
    source: SummarySource
    created_at: datetime


class PulseState(Schema):
    id: UUID
    status: PulseStatus
    sent_at: datetime
    due_at: datetime
    submitted_at: datetime | None


class PulseRead(PulseState):
    """`frequency` is null for "Request now"."""

    pair_id: UUID
    manager: Person
    recipient: Person
    frequency: PulseFrequency | None
    summary: PulseSummaryRead | None


class PulsePermissions(Schema):
    can_answer: bool


class PulseDetail(PulseRead):
    """`editableUntil` is when the summary starts, and is null unless one is outstanding."""

    missed_at: datetime
    editable_until: datetime | None
    questions: list[PulseQuestionRead]
    permissions: PulsePermissions


class PulseRecipient(Person):
    paused_until: date | None
    latest_pulse: PulseState | None


class PulseOverview(Schema):
    schedules: list[PulseScheduleRead]
    recipients: Page[PulseRecipient]
