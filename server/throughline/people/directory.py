"""Lists an organization's people with their emails, which only its admins see."""

from uuid import UUID

from sqlalchemy import Text, bindparam, select
from sqlalchemy.orm import aliased

from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.member import MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.core.rows import fetch_item
from throughline.core.sql import build_contains_pattern
from throughline.models.accounts import Invitation, User
from throughline.models.organizations import Membership
from throughline.organizations.service import ROLE
from throughline.people.schemas import DirectoryEntry

Manager = aliased(Membership)
ManagerUser = aliased(User)

# AUTH_ROLE reads every organization, so the condition on `org_id` is the only boundary.
SELECT_PEOPLE = (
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
    .where(Membership.org_id == bindparam("org_id"))
)
PATTERN = bindparam("pattern", type_=Text)
SELECT_FOUND_PEOPLE = SELECT_PEOPLE.where(
    Membership.display_name.ilike(PATTERN) | User.email.ilike(PATTERN)
)
SELECT_PERSON = SELECT_PEOPLE.where(Membership.id == bindparam("membership_id"))


def list_people(context: MemberContext, page: PageRequest, search: str) -> Page[DirectoryEntry]:
    with use_role(context.session, AUTH_ROLE):
        return fetch_page(
            context.session,
            SELECT_FOUND_PEOPLE if search else SELECT_PEOPLE,
            DirectoryEntry,
            page,
            sort_key=(Membership.display_name, Membership.id),
            org_id=context.org_id,
            pattern=build_contains_pattern(search),
        )


def get_person(context: MemberContext, membership_id: UUID) -> DirectoryEntry:
    with use_role(context.session, AUTH_ROLE):
        return fetch_item(
            context.session,
            SELECT_PERSON,
            DirectoryEntry,
            "Member",
            org_id=context.org_id,
            membership_id=membership_id,
        )
