from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from throughline.auth.schemas import Email
from throughline.core.schemas import Language, Schema, SignInMethod, Timezone, Title
from throughline.organizations.schemas import Role


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


OptionalEmail = Annotated[Email | None, BeforeValidator(convert_blank_to_none)]


class PersonUpdate(Schema):
    name: Title
    manager_email: OptionalEmail = None
    is_admin: bool = False


class PersonInvite(PersonUpdate):
    email: Email


class Deactivation(Schema):
    """Without `successorEmail`, the person's manager is the successor."""

    successor_email: OptionalEmail = None


class DirectoryEntry(Schema):
    """`invitationExpiresAt` is set until the person has accepted."""

    id: UUID
    display_name: str
    email: str
    role: Role
    active: bool
    manager_name: str | None
    manager_email: str | None
    invitation_expires_at: datetime | None


class OrganizationSettings(Schema):
    name: Title
    timezone: Timezone
    notes_language: Language
    allowed_sign_in: list[SignInMethod] = Field(min_length=1)
