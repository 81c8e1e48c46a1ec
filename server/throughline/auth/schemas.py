from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from throughline.core.schemas import Language, NormalizedText, Schema, reject_unstorable_text
from throughline.organizations.schemas import MembershipRead

Email = Annotated[EmailStr, NormalizedText, AfterValidator(str.lower)]
Password = Annotated[
    str, StringConstraints(min_length=1, max_length=1_000), BeforeValidator(reject_unstorable_text)
]


class PasswordSignIn(Schema):
    email: Email
    password: Password
    org_id: UUID | None = None


class UserRead(Schema):
    id: UUID
    email: str
    display_name: str
    locale: Language


class UserUpdate(Schema):
    locale: Language


class SessionRead(Schema):
    token: str
    user: UserRead
    memberships: list[MembershipRead]
