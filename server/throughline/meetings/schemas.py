from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from throughline.core.schemas import (
    CalendarDate,
    Comment,
    Language,
    NormalizedText,
    Schema,
    Timestamp,
    Timezone,
    Title,
)
from throughline.gateways.call_links import MAX_URL_LENGTH, is_web_url
from throughline.goals.schemas import GoalRead
from throughline.models.meetings import MeetingFrequency, NotetakerFailure, NotetakerStatus
from throughline.organizations.schemas import Person
from throughline.pulses.schemas import PulseRead
from throughline.tasks.schemas import TaskRead

MAX_NOTES_LENGTH = 100_000


def check_web_url(value: str) -> str:
    if not is_web_url(value):
        raise PydanticCustomError("invalid_call_url", "Value must be an http or https URL")
    return value


MeetingPeriod = Literal["upcoming", "past"]
SeriesScope = Literal["this", "following"]
CallUrl = Annotated[
    str, StringConstraints(max_length=MAX_URL_LENGTH), NormalizedText, AfterValidator(check_web_url)
]
DurationMinutes = Annotated[int, Field(ge=5, le=480)]
NotesText = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH), NormalizedText]


class MeetingCreate(Schema):
    """A series keeps the local time of `startsAt` in `timezone`, by default the organization's."""

    id: UUID = Field(default_factory=uuid4)
    pair_id: UUID
    starts_at: Timestamp
    duration_minutes: DurationMinutes = 30
    call_url: CallUrl | None = None
    frequency: MeetingFrequency | None = None
    timezone: Timezone | None = None


class MeetingMove(Schema):
    starts_at: Timestamp
    duration_minutes: DurationMinutes | None = None


class CallLinkUpdate(Schema):
    call_url: CallUrl | None
    scope: SeriesScope = "this"


class MeetingCancellation(Schema):
    scope: SeriesScope = "this"


class AgendaItemCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    text: Comment


class AgendaItemUpdate(Schema):
    text: Comment
    expected_text: Comment


class AgendaItemDeletion(Schema):
    expected_text: Comment


class AgendaItemTick(Schema):
    discussed: bool


class AgendaItemMove(Schema):
    """A null `afterItemId` moves the item to the top."""

    after_item_id: UUID | None


class AgendaTemplateWrite(Schema):
    name: Title
    items: list[Comment] = Field(min_length=1, max_length=50)


class AgendaTemplateRead(Schema):
    id: UUID
    name: str
    items: list[str]


class ManualNotesUpdate(Schema):
    """`expectedText` is empty when the meeting has no manual notes yet."""

    text: NotesText
    expected_text: NotesText


class SuggestedTaskAcceptance(Schema):
    """Each field replaces the suggested value, and is required where that value is null."""

    owner_id: UUID | None = None
    due_date: CalendarDate | None = None


class MeetingReference(Schema):
    id: UUID
    starts_at: datetime


class AgendaItemRead(Schema):
    id: UUID
    text: str
    author: Person
    discussed: bool
    carried_over_from: MeetingReference | None


class ManualNotesRead(Schema):
    text: str
    editor: Person
    updated_at: datetime


class SuggestedTaskRead(Schema):
    """`taskId` is set once the suggestion is accepted."""

    id: UUID
    title: str
    owner: Person | None
    due_date: date | None
    task_id: UUID | None


class GeneratedNotesRead(Schema):
    language: Language
    body: str
    discussion_points: list[str]
    suggested_tasks: list[SuggestedTaskRead]


class PrepSummary(Schema):
    """The report's latest Pulses, goals and open tasks that both members of the pair can read."""

    pulses: list[PulseRead]
    goals: list[GoalRead]
    open_tasks: list[TaskRead]


class AgendaCounts(Schema):
    total: int
    discussed: int
    carried_over: int


class MeetingPermissions(Schema):
    """`canChange` covers moving, cancelling and the call link."""

    can_change: bool


class MeetingBase(Schema):
    id: UUID
    pair_id: UUID
    partner: Person
    partner_role: Literal["manager", "report"]
    starts_at: datetime
    ends_at: datetime
    cancelled_at: datetime | None
    frequency: MeetingFrequency | None
    call_url: str | None
    notetaker_status: NotetakerStatus


class MeetingListItem(MeetingBase):
    agenda_counts: AgendaCounts
    has_notes: bool


class MeetingRead(MeetingBase):
    agenda: list[AgendaItemRead]
    manual_notes: ManualNotesRead | None
    generated_notes: GeneratedNotesRead | None
    previous_meeting_with_notes: MeetingReference | None
    notetaker_failure: NotetakerFailure | None
    is_notetaker_configured: bool
    permissions: MeetingPermissions
    is_call_url_supported: bool
