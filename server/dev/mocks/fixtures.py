"""Lets a browser test create what the API cannot: an organization, and a past meeting."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from fastapi import APIRouter

from dev.past_meetings import seed_past_meeting
from dev.people import PASSWORD, seed_organization
from throughline.core.clock import get_now
from throughline.core.dependencies import CurrentRuntime
from throughline.core.schemas import Schema, SignInMethod

router = APIRouter(prefix="/fixtures")


class OrganizationFixture(Schema):
    name: str
    email_domain: str
    manager_by_name: dict[str, str | None]
    admins: list[str] = []
    allowed_sign_in: list[SignInMethod] = ["password", "google", "microsoft"]


@router.post("/organizations")
def create_organization(runtime: CurrentRuntime, body: OrganizationFixture) -> dict[str, Any]:
    people = seed_organization(runtime, **body.model_dump())
    return {
        name: {
            "id": person.id,
            "orgId": person.org_id,
            "pairId": person.pair_id,
            "email": person.email,
            "password": PASSWORD,
        }
        for name, person in people.items()
    }


class PastMeetingFixture(Schema):
    pair_id: UUID


@router.post("/past-meetings")
def create_past_meeting(runtime: CurrentRuntime, body: PastMeetingFixture) -> dict[str, UUID]:
    starts_at = get_now() - timedelta(weeks=1)
    return {"id": seed_past_meeting(runtime, body.pair_id, starts_at, has_generated_notes=True)}
