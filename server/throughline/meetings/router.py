"""Every write is addressed through a meeting, and answers with that meeting in detail shape."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from throughline.auth.dependencies import CurrentMember, Write
from throughline.core.dependencies import CurrentRuntime
from throughline.core.idempotency import IdempotentWrite
from throughline.core.member import MemberContext
from throughline.core.pagination import Page, PageQuery
from throughline.core.routing import create_router
from throughline.meetings import agenda, notes, notetaker, prep, queries, service, templates
from throughline.meetings.schemas import (
    AgendaItemCreate,
    AgendaItemDeletion,
    AgendaItemMove,
    AgendaItemTick,
    AgendaItemUpdate,
    AgendaTemplateRead,
    CallLinkUpdate,
    ManualNotesUpdate,
    MeetingCancellation,
    MeetingCreate,
    MeetingListItem,
    MeetingMove,
    MeetingPeriod,
    MeetingRead,
    PrepSummary,
    SuggestedTaskAcceptance,
)
from throughline.settings import Settings

router = create_router("meetings")


@dataclass(frozen=True)
class MeetingWriter:
    context: MemberContext
    settings: Settings
    write: IdempotentWrite

    def apply_and_read(self, meeting_id: UUID, change: Callable[[], None]) -> MeetingRead:
        written_id = self.write.apply_once(meeting_id, change)
        return queries.get_meeting(self.context, self.settings, written_id)


async def get_meeting_writer(
    context: CurrentMember, runtime: CurrentRuntime, write: Write
) -> MeetingWriter:
    return MeetingWriter(context, runtime.settings, write)


Writer = Annotated[MeetingWriter, Depends(get_meeting_writer)]


@router.get("/agenda-templates")
def list_agenda_templates(context: CurrentMember) -> list[AgendaTemplateRead]:
    return templates.list_templates(context)


@router.get("/meetings")
def list_meetings(
    context: CurrentMember,
    page: PageQuery,
    period: MeetingPeriod = "upcoming",
    pair_id: Annotated[UUID | None, Query(alias="pairId")] = None,
) -> Page[MeetingListItem]:
    return queries.list_meetings(context, page, period=period, pair_id=pair_id)


@router.post("/meetings", status_code=201)
def schedule_meeting(writer: Writer, body: MeetingCreate) -> MeetingRead:
    """With `frequency`, `id` and the response belong to the first meeting of the series."""
    return writer.apply_and_read(body.id, lambda: service.schedule_meeting(writer.context, body))


@router.get("/meetings/{meeting_id}")
def get_meeting(context: CurrentMember, runtime: CurrentRuntime, meeting_id: UUID) -> MeetingRead:
    return queries.get_meeting(context, runtime.settings, meeting_id)


@router.get("/meetings/{meeting_id}/prep")
def get_prep_summary(context: CurrentMember, meeting_id: UUID) -> PrepSummary:
    return prep.build_prep_summary(context, meeting_id)


@router.post("/meetings/{meeting_id}/move")
def move_meeting(writer: Writer, meeting_id: UUID, body: MeetingMove) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id, lambda: service.move_meeting(writer.context, meeting_id, body)
    )


@router.put("/meetings/{meeting_id}/call-link")
def update_call_link(writer: Writer, meeting_id: UUID, body: CallLinkUpdate) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id, lambda: service.update_call_link(writer.context, meeting_id, body)
    )


@router.post("/meetings/{meeting_id}/cancel")
def cancel_meeting(writer: Writer, meeting_id: UUID, body: MeetingCancellation) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id, lambda: service.cancel_meeting(writer.context, meeting_id, body)
    )


@router.post("/meetings/{meeting_id}/agenda", status_code=201)
def add_agenda_item(writer: Writer, meeting_id: UUID, body: AgendaItemCreate) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id, lambda: agenda.add_item(writer.context, meeting_id, body)
    )


@router.patch("/meetings/{meeting_id}/agenda/{item_id}")
def update_agenda_item(
    writer: Writer, meeting_id: UUID, item_id: UUID, body: AgendaItemUpdate
) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id,
        lambda: agenda.update_item(writer.context, writer.settings, meeting_id, item_id, body),
    )


@router.post("/meetings/{meeting_id}/agenda/{item_id}/delete")
def delete_agenda_item(
    writer: Writer, meeting_id: UUID, item_id: UUID, body: AgendaItemDeletion
) -> MeetingRead:
    """A POST, because `expectedText` needs a body and proxies can drop that of a DELETE."""
    return writer.apply_and_read(
        meeting_id,
        lambda: agenda.delete_item(writer.context, writer.settings, meeting_id, item_id, body),
    )


@router.post("/meetings/{meeting_id}/agenda/{item_id}/tick")
def tick_agenda_item(
    writer: Writer, meeting_id: UUID, item_id: UUID, body: AgendaItemTick
) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id, lambda: agenda.tick_item(writer.context, meeting_id, item_id, body)
    )


@router.post("/meetings/{meeting_id}/agenda/{item_id}/move")
def move_agenda_item(
    writer: Writer, meeting_id: UUID, item_id: UUID, body: AgendaItemMove
) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id, lambda: agenda.move_item(writer.context, meeting_id, item_id, body)
    )


@router.put("/meetings/{meeting_id}/notes")
def save_manual_notes(writer: Writer, meeting_id: UUID, body: ManualNotesUpdate) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id,
        lambda: notes.save_manual_notes(writer.context, writer.settings, meeting_id, body),
    )


@router.post("/meetings/{meeting_id}/suggested-tasks/{suggestion_id}/accept")
def accept_suggested_task(
    writer: Writer, meeting_id: UUID, suggestion_id: UUID, body: SuggestedTaskAcceptance
) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id,
        lambda: notes.accept_suggested_task(writer.context, meeting_id, suggestion_id, body),
    )


@router.post("/meetings/{meeting_id}/notetaker")
def request_notetaker(writer: Writer, meeting_id: UUID) -> MeetingRead:
    return writer.apply_and_read(
        meeting_id, lambda: notetaker.request_notetaker(writer.context, writer.settings, meeting_id)
    )
