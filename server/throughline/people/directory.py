"""Lists an organization's people with their emails, which only its admins see."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.errors import NotFoundError
from throughline.core.member import MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.models.accounts import Invitation, User
from throughline.models.organizations import Membership
from throughline.organizations.service import ROLE
from throughline.people.schemas import DirectoryEntry

Manager = aliased(Membership)
ManagerUser = aliased(User)


def select_people(org_id: UUID) -> Select[*tuple[Any, ...]]:
    """AUTH_ROLE reads every organization, so this condition is the only boundary."""
    return (
        select(
            Membership.id,
            Membership.display_name,
            Membership.active,
            User.email,
            ROLE.label("role"),
            Manager.display_name.label("manager_name"),
            ManagerUser.email.label("manager_email"),
            Invitation.expires_at.label("invitation_expires_at"),
        )
        .join_from(Membership, User, User.id == Membership.user_id)
        .outerjoin(Manager, Manager.id == Membership.manager_id)
        .outerjoin(ManagerUser, ManagerUser.id == Manager.user_id)
        .outerjoin(Invitation, Invitation.membership_id == Membership.id)
        .where(Membership.org_id == org_id)
    )


def list_people(context: MemberContext, page: PageRequest, search: str) -> Page[DirectoryEntry]:
    statement = select_people(context.org_id)
    if search:
        statement = statement.where(
            Membership.display_name.icontains(search, autoescape=True)
            | User.email.icontains(search, autoescape=True)
        )
    sort_key = (Membership.display_name, Membership.id)
    with use_role(context.session, AUTH_ROLE):
        return fetch_page(context.session, statement, DirectoryEntry, page, sort_key=sort_key)


def get_person(context: MemberContext, membership_id: UUID) -> DirectoryEntry:
    statement = select_people(context.org_id).where(Membership.id == membership_id)
    with use_role(context.session, AUTH_ROLE):
        row = context.session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError("Member")
    return DirectoryEntry.model_validate(row)
