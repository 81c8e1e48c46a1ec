"""The member on whose behalf a transaction runs."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Uuid, literal_column, text
from sqlalchemy.orm import Session

from throughline.core.clock import get_today
from throughline.core.schemas import Language, SignInMethod

# The transaction's identity. A statement that uses it has no parameters and can be built once.
CURRENT_MEMBERSHIP_ID: ColumnElement[UUID] = literal_column(
    "(SELECT current_membership_id())", Uuid()
)


@dataclass(frozen=True)
class MemberContext:
    """A transaction in which PostgreSQL shows only the rows that this member may read.

    `sign_in_method` is None in a job.
    """

    session: Session
    membership_id: UUID
    user_id: UUID
    org_id: UUID
    manager_id: UUID | None
    is_admin: bool
    timezone: str
    notes_language: Language
    sign_in_method: SignInMethod | None

    @property
    def today(self) -> date:
        return get_today(self.timezone)


def create_member_context(session: Session, identity: Row[Any]) -> MemberContext:
    return MemberContext(
        session=session,
        membership_id=identity.membership_id,
        user_id=identity.user_id,
        org_id=identity.org_id,
        manager_id=identity.manager_id,
        is_admin=identity.is_admin,
        timezone=identity.timezone,
        notes_language=identity.notes_language,
        sign_in_method=identity.method,
    )


def assume_member(session: Session, membership_id: UUID) -> MemberContext:
    """Sets the transaction's identity without a sign-in session, for jobs."""
    statement = text("SELECT * FROM assume_member(:membership_id)")
    identity = session.execute(statement, {"membership_id": membership_id}).one()
    return create_member_context(session, identity)
