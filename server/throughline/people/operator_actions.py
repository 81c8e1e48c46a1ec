"""What the server's operator does from the command line, under SYSTEM_ROLE."""

from dataclasses import replace
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from throughline.auth.invitations import build_invitation_url
from throughline.auth.passwords import build_reset_url, create_password_reset
from throughline.core.errors import NotFoundError
from throughline.models.organizations import Membership, Organization
from throughline.organizations.service import create_organization
from throughline.people.reorganization import apply_roster_changes
from throughline.people.roster import RosterEntry, find_entry_by_email, lock_roster
from throughline.people.schemas import OrganizationSettings, PersonInvite
from throughline.settings import Settings


def create_organization_with_admin(
    session: Session, settings: Settings, body: OrganizationSettings, admin: PersonInvite
) -> tuple[UUID, str]:
    """Returns the organization's ID and its first admin's invitation link."""
    org_id = create_organization(session, **body.model_dump()).id
    entry = RosterEntry(uuid4(), admin.email, admin.name, manager_id=None, is_admin=True)
    [invitation_id] = apply_roster_changes(session, org_id, {}, [entry])
    return org_id, build_invitation_url(settings, invitation_id)


def restore_admin(session: Session, settings: Settings, org_id: UUID, admin: PersonInvite) -> str:
    """Makes the person an active admin and allows passwords. Returns a password-reset link."""
    organization = session.get(Organization, org_id)
    if organization is None:
        raise NotFoundError(f"Organization {org_id}")
    organization.allowed_sign_in = sorted({*organization.allowed_sign_in, "password"})
    roster = lock_roster(session, org_id)
    entry = find_entry_by_email(roster, admin.email) or RosterEntry(
        uuid4(), admin.email, admin.name, None, True
    )
    apply_roster_changes(session, org_id, roster, [replace(entry, is_admin=True, active=True)])
    reset = create_password_reset(session, session.get_one(Membership, entry.id).user_id)
    return build_reset_url(settings, reset.id)
