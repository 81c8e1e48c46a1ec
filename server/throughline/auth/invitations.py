"""Invitations. The membership exists from the start; the link gives its user a way to sign in."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, text
from sqlalchemy.orm import Session

from throughline.auth.passwords import store_password_hash
from throughline.auth.tokens import sign_id, verify_signed_id
from throughline.core.clock import get_now
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.errors import require_permission
from throughline.core.outbox import enqueue_job
from throughline.models.accounts import Identity, Invitation, User
from throughline.models.organizations import Membership, Organization
from throughline.settings import Settings

INVITATION_LIFETIME = timedelta(days=7)

# A new ID voids the previous link.
UPSERT_INVITATIONS = text("""
    INSERT INTO invitations (id, membership_id, expires_at, email_due_at)
    SELECT gen_random_uuid(), unnest(CAST(:membership_ids AS uuid[])), :expires_at, :now
    ON CONFLICT (membership_id) DO UPDATE
    SET id = excluded.id, expires_at = excluded.expires_at, email_due_at = excluded.email_due_at
    RETURNING id
""")


@dataclass(frozen=True)
class OpenInvitation:
    user: User
    membership: Membership
    organization: Organization
    has_password: bool

    @property
    def can_set_password(self) -> bool:
        return "password" in self.organization.allowed_sign_in and not self.has_password


def send_invitations(session: Session, membership_ids: Collection[UUID]) -> list[UUID]:
    """Returns the invitations' IDs. The worker sends the emails."""
    now = get_now()
    parameters = {
        "membership_ids": list(membership_ids),
        "now": now,
        "expires_at": now + INVITATION_LIFETIME,
    }
    enqueue_job(session, "auth.send_invitations")
    with use_role(session, AUTH_ROLE):
        return list(session.scalars(UPSERT_INVITATIONS, parameters))


def delete_invitations(session: Session, membership_ids: Collection[UUID]) -> None:
    with use_role(session, AUTH_ROLE):
        session.execute(delete(Invitation).where(Invitation.membership_id.in_(membership_ids)))


def build_invitation_url(settings: Settings, invitation_id: UUID) -> str:
    return f"{settings.public_url}/invitations/{sign_id(settings, 'invitation', invitation_id)}"


def find_invitation(session: Session, condition: ColumnElement[bool]) -> OpenInvitation | None:
    """Locks the invitation, so that only one of two simultaneous uses succeeds."""
    has_password = exists().where(Identity.user_id == User.id, Identity.provider == "password")
    statement = (
        select(User, Membership, Organization, has_password)
        .join_from(Invitation, Membership, Membership.id == Invitation.membership_id)
        .join(User, User.id == Membership.user_id)
        .join(Organization, Organization.id == Membership.org_id)
        .where(condition, Invitation.expires_at > get_now())
        .with_for_update(of=Invitation)
    )
    with use_role(session, AUTH_ROLE):
        row = session.execute(statement).one_or_none()
    return OpenInvitation(*row) if row else None


def find_invitation_by_token(
    session: Session, settings: Settings, token: str
) -> OpenInvitation | None:
    return find_invitation(
        session, Invitation.id == verify_signed_id(settings, "invitation", token)
    )


def find_password_invitation(
    session: Session, settings: Settings, token: str
) -> OpenInvitation | None:
    """Answers 403 for an invitation that cannot set a password."""
    invitation = find_invitation_by_token(session, settings, token)
    if invitation:
        require_permission(invitation.can_set_password, "set a password with this invitation")
    return invitation


def accept_with_password(session: Session, invitation: OpenInvitation, password_hash: str) -> None:
    """`invitation` comes from `find_password_invitation`, in the same transaction."""
    with use_role(session, AUTH_ROLE):
        store_password_hash(session, invitation.user.id, password_hash)
    delete_invitations(session, [invitation.membership.id])
