"""Lets a browser test create a past meeting with generated notes and suggested tasks."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from dev.past_meetings import seed_past_meeting
from throughline.core.clock import get_now
from throughline.core.dependencies import CurrentRuntime
from throughline.core.schemas import Schema

router = APIRouter(prefix="/fixtures")


class PastMeetingFixture(Schema):
    pair_id: UUID


@router.post("/past-meetings")
def create_past_meeting(runtime: CurrentRuntime, body: PastMeetingFixture) -> dict[str, UUID]:
    starts_at = get_now() - timedelta(weeks=1)
    return {"id": seed_past_meeting(runtime, body.pair_id, starts_at, has_generated_notes=True)}
