from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.core.schemas import Language, SignInMethod
from throughline.models.base import Entity


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    locale: Mapped[Language] = mapped_column(Text, default="en")


class Identity(Entity):
    """One way to sign in. For a password, `subject` is the user's ID."""

    __tablename__ = "identities"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    provider: Mapped[SignInMethod] = mapped_column(Text)
    subject: Mapped[str]
    password_hash: Mapped[str | None]


class UserSession(Entity):
    __tablename__ = "sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    method: Mapped[SignInMethod] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)


class EmailedLink(Entity):
    """A single-use link. Its token is the signed ID, so the database holds no secret."""

    __abstract__ = True

    expires_at: Mapped[datetime]
    email_due_at: Mapped[datetime | None] = mapped_column(default=get_now, index=True)


class Invitation(EmailedLink):
    """Exists until it is used, resent or revoked."""

    __tablename__ = "invitations"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), unique=True)


class PasswordReset(EmailedLink):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class SignInNonce(Entity):
    __tablename__ = "sign_in_nonces"

    expires_at: Mapped[datetime]
