"""An organization's people as plain values, and the rules that every roster must meet."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from throughline.core.database import AUTH_ROLE, use_role
from throughline.models.accounts import User
from throughline.models.organizations import Membership
from throughline.organizations.reporting_lines import MAX_REPORTING_LEVELS

LineErrorCode = Literal["reporting_cycle", "line_too_deep"]


@dataclass(frozen=True)
class RosterEntry:
    id: UUID
    email: str
    name: str
    manager_id: UUID | None
    is_admin: bool
    active: bool = True


Roster = Mapping[UUID, RosterEntry]


def lock_roster(session: Session, org_id: UUID) -> dict[UUID, RosterEntry]:
    """Returns the roster, which no other transaction changes until this one ends."""
    session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(f"roster:{org_id}", 0)))
    )
    statement = (
        select(
            Membership.id,
            User.email,
            Membership.display_name,
            Membership.manager_id,
            Membership.is_admin,
            Membership.active,
        )
        .join(User, User.id == Membership.user_id)
        .where(Membership.org_id == org_id)
    )
    with use_role(session, AUTH_ROLE):
        return {row.id: RosterEntry(*row) for row in session.execute(statement)}


def find_entry_by_email(roster: Roster, email: str) -> RosterEntry | None:
    return next((entry for entry in roster.values() if entry.email == email), None)


def has_admin(roster: Roster) -> bool:
    return any(entry.is_admin and entry.active for entry in roster.values())


def find_line_error(roster: Roster, entry: RosterEntry) -> LineErrorCode | None:
    manager_id = entry.manager_id
    for _ in range(MAX_REPORTING_LEVELS):
        if manager_id is None:
            return None
        if manager_id == entry.id:
            return "reporting_cycle"
        manager_id = roster[manager_id].manager_id
    return "line_too_deep"


def find_line_errors(roster: Roster) -> dict[UUID, LineErrorCode]:
    """Returns only the cycles if there are any, because everyone below a cycle is too deep too."""
    error_codes = {
        entry.id: error_code
        for entry in roster.values()
        if (error_code := find_line_error(roster, entry))
    }
    cycles: dict[UUID, LineErrorCode] = {
        id: error_code for id, error_code in error_codes.items() if error_code == "reporting_cycle"
    }
    return cycles or error_codes
