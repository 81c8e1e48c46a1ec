"""Lets a browser test create an organization of its own."""

from typing import Any

from fastapi import APIRouter

from dev.people import PASSWORD, seed_organization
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
