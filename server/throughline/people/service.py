"""Invites, changes and deactivates people, for an admin."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID, uuid4

from throughline.auth.invitations import send_invitations
from throughline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from throughline.core.member import MemberContext
from throughline.people.directory import get_person
from throughline.people.reorganization import apply_roster_changes
from throughline.people.roster import (
    Roster,
    RosterEntry,
    find_entry_by_email,
    find_line_errors,
    has_admin,
    lock_roster,
)
from throughline.people.schemas import (
    Deactivation,
    PersonInvite,
    PersonUpdate,
)
from throughline.people.work_transfer import has_transferable_work, transfer_work


def get_active_entry(roster: Roster, membership_id: UUID) -> RosterEntry:
    entry = roster.get(membership_id)
    if entry is None or not entry.active:
        raise NotFoundError("Active member")
    return entry


def resolve_email(roster: Roster, field: str, email: str | None) -> UUID | None:
    if email is None:
        return None
    entry = find_entry_by_email(roster, email)
    if entry is None or not entry.active:
        raise InvalidFieldError(field, "unknown_person", f"{field} is not an active member")
    return entry.id


def apply_checked_changes(
    context: MemberContext, roster: Roster, changes: Sequence[RosterEntry], line_field: str
) -> None:
    changed_roster = {**roster, **{entry.id: entry for entry in changes}}
    if error_code := next(iter(find_line_errors(changed_roster).values()), None):
        raise InvalidFieldError(line_field, error_code, f"{line_field} causes {error_code}")
    if not has_admin(changed_roster):
        raise ConflictError("last_admin", "The organization must keep an active admin")
    apply_roster_changes(context.session, context.org_id, roster, changes)


def invite_person(context: MemberContext, body: PersonInvite) -> None:
    """Also reactivates a deactivated member."""
    roster = lock_roster(context.session, context.org_id)
    existing = find_entry_by_email(roster, body.email)
    if existing and existing.active:
        raise InvalidFieldError("email", "already_member", "email is already an active member")
    manager_id = resolve_email(roster, "managerEmail", body.manager_email)
    entry = RosterEntry(
        existing.id if existing else uuid4(), body.email, body.name, manager_id, body.is_admin
    )
    apply_checked_changes(context, roster, [entry], "managerEmail")


def update_person(context: MemberContext, membership_id: UUID, body: PersonUpdate) -> None:
    roster = lock_roster(context.session, context.org_id)
    entry = replace(
        get_active_entry(roster, membership_id),
        name=body.name,
        manager_id=resolve_email(roster, "managerEmail", body.manager_email),
        is_admin=body.is_admin,
    )
    apply_checked_changes(context, roster, [entry], "managerEmail")


def is_below(roster: Roster, entry: RosterEntry, manager_id: UUID) -> bool:
    while entry.manager_id not in (None, manager_id):
        entry = roster[entry.manager_id]
    return entry.manager_id == manager_id


def deactivate_person(context: MemberContext, membership_id: UUID, body: Deactivation) -> None:
    """A successor from below the person takes their position in the reporting line."""
    session = context.session
    roster = lock_roster(session, context.org_id)
    person = get_active_entry(roster, membership_id)
    successor_id = (
        resolve_email(roster, "successorEmail", body.successor_email) or person.manager_id
    )
    reports = [entry for entry in roster.values() if entry.manager_id == person.id]
    if successor_id == person.id:
        raise InvalidFieldError("successorEmail", "own_successor", "successorEmail is the person")
    if successor_id is None and (reports or has_transferable_work(session, person.id)):
        raise InvalidFieldError("successorEmail", "successor_needed", "The person has no manager")

    changes = {entry.id: replace(entry, manager_id=successor_id) for entry in reports}
    changes[person.id] = replace(person, active=False, manager_id=None)
    if successor_id and is_below(roster, roster[successor_id], person.id):
        changes[successor_id] = replace(roster[successor_id], manager_id=person.manager_id)
    apply_checked_changes(context, roster, list(changes.values()), "successorEmail")
    if successor_id:
        transfer_work(session, person.id, successor_id)


def require_open_invitation(context: MemberContext, membership_id: UUID) -> None:
    if get_person(context, membership_id).invitation_expires_at is None:
        raise ConflictError("invitation_accepted", "The member has no open invitation")


def resend_invitation(context: MemberContext, membership_id: UUID) -> None:
    require_open_invitation(context, membership_id)
    send_invitations(context.session, [membership_id])


def revoke_invitation(context: MemberContext, membership_id: UUID) -> None:
    """Deactivates the person, who could otherwise sign in with a verified email and no link."""
    require_open_invitation(context, membership_id)
    deactivate_person(context, membership_id, Deactivation())
