from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from throughline.core.schemas import (
    Language,
    NormalizedText,
    Schema,
    SignInMethod,
    reject_unstorable_text,
)
from throughline.organizations.schemas import MembershipRead

MIN_PASSWORD_LENGTH = 10

Email = Annotated[EmailStr, NormalizedText, AfterValidator(str.lower)]
Password = Annotated[
    str, StringConstraints(min_length=1, max_length=1_000), BeforeValidator(reject_unstorable_text)
]


NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=1_000),
    BeforeValidator(reject_unstorable_text),
]
Token = Annotated[
    str, StringConstraints(max_length=20_000), BeforeValidator(reject_unstorable_text)
]


class SignInMethods(Schema):
    methods: list[SignInMethod]


class AuthorizationStart(Schema):
    platform: Literal["ios", "android"]


class AuthorizationRead(Schema):
    """What the app needs for the provider's code flow. `nonce` is valid once, for ten minutes."""

    client_id: str
    redirect_url: str
    authorize_url: str
    token_url: str
    nonce: UUID


class ProviderSignIn(Schema):
    id_token: Token
    org_id: UUID | None = None
    invitation_token: Token | None = None


class PasswordResetCreate(Schema):
    email: Email


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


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
