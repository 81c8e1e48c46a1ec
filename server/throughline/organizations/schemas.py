from typing import Literal
from uuid import UUID

from throughline.core.schemas import Language, Schema, SignInMethod

Role = Literal["member", "manager", "admin"]


class Person(Schema):
    """`id` is a membership ID."""

    id: UUID
    display_name: str


class MembershipRead(Schema):
    id: UUID
    org_id: UUID
    org_name: str
    role: Role
    allowed_sign_in: list[SignInMethod]


class SignInPolicyRead(Schema):
    org_name: str
    allowed_sign_in: list[SignInMethod]


class OrganizationRead(Schema):
    id: UUID
    name: str
    timezone: str
    notes_language: Language


class OrganizationUpdate(Schema):
    notes_language: Language


class MemberRead(Person):
    is_admin: bool
    is_manager: bool
    is_top_leader: bool


class PairRead(Schema):
    id: UUID
    partner: Person
    partner_role: Literal["manager", "report"]
