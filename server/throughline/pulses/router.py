from typing import Annotated
from uuid import UUID

from fastapi import Query

from throughline.auth.dependencies import CurrentMember, Write
from throughline.core.pagination import Page, PageQuery
from throughline.core.routing import create_router
from throughline.pulses import answers, queries, schedule_queries, service
from throughline.pulses.schemas import (
    PulseBatchCreate,
    PulseBatchRead,
    PulseDetail,
    PulseOverview,
    PulsePauseEdit,
    PulseRead,
    PulseScheduleCreate,
    PulseScheduleEdit,
    PulseScheduleRead,
    PulseSubmission,
)

router = create_router("pulses")


@router.get("/pulses")
def list_pulses(
    context: CurrentMember,
    page: PageQuery,
    recipient_id: Annotated[UUID | None, Query(alias="recipientId")] = None,
) -> Page[PulseRead]:
    """Lists one person's Pulses, or without `recipientId` all that the caller sent."""
    return queries.list_pulses(context, page, recipient_id=recipient_id)


@router.post("/pulses", status_code=201)
def request_pulses(context: CurrentMember, write: Write, body: PulseBatchCreate) -> PulseBatchRead:
    """Sends a request at once, due in 24 hours."""
    batch_id = write.apply_once(body.id, lambda: service.request_now(context, body))
    return schedule_queries.get_batch(context, batch_id)


@router.get("/pulses/{request_id}")
def get_pulse(context: CurrentMember, request_id: UUID) -> PulseDetail:
    return queries.get_pulse(context, request_id)


@router.put("/pulses/{request_id}/answers")
def submit_pulse(
    context: CurrentMember, write: Write, request_id: UUID, body: PulseSubmission
) -> PulseDetail:
    write.apply_once(request_id, lambda: answers.submit_answers(context, request_id, body))
    return queries.get_pulse(context, request_id)


@router.get("/pulse-overview")
def get_pulse_overview(context: CurrentMember, page: PageQuery) -> PulseOverview:
    """Returns the caller's schedules, and each direct report's latest request and pause."""
    return schedule_queries.get_overview(context, page)


@router.post("/pulse-schedules", status_code=201)
def create_pulse_schedule(
    context: CurrentMember, write: Write, body: PulseScheduleCreate
) -> PulseScheduleRead:
    schedule_id = write.apply_once(body.id, lambda: service.create_schedule(context, body))
    return schedule_queries.get_schedule(context, schedule_id)


@router.put("/pulse-schedules/{schedule_id}")
def edit_pulse_schedule(
    context: CurrentMember, write: Write, schedule_id: UUID, body: PulseScheduleEdit
) -> PulseScheduleRead:
    write.apply_once(schedule_id, lambda: service.edit_schedule(context, schedule_id, body))
    return schedule_queries.get_schedule(context, schedule_id)


@router.delete("/pulse-schedules/{schedule_id}", status_code=204)
def delete_pulse_schedule(context: CurrentMember, write: Write, schedule_id: UUID) -> None:
    write.apply_once(schedule_id, lambda: service.delete_schedule(context, schedule_id))


@router.put("/pulse-pauses/{recipient_id}", status_code=204)
def pause_pulse_recipient(
    context: CurrentMember, write: Write, recipient_id: UUID, body: PulsePauseEdit
) -> None:
    write.apply_once(
        recipient_id, lambda: service.pause_recipient(context, recipient_id, body.paused_until)
    )


@router.delete("/pulse-pauses/{recipient_id}", status_code=204)
def resume_pulse_recipient(context: CurrentMember, write: Write, recipient_id: UUID) -> None:
    write.apply_once(recipient_id, lambda: service.resume_recipient(context, recipient_id))
