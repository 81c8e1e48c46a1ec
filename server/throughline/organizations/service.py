"""Organizations, memberships and pairs."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, select, update
from sqlalchemy.orm import Session

from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.errors import InvalidFieldError, NotFoundError, require_permission
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.rows import fetch_item, fetch_items
from throughline.core.schemas import Language, SignInMethod
from throughline.meetings.default_templates import create_default_templates
from throughline.models.organizations import Membership, Organization, Pair
from throughline.organizations.queries import (
    has_direct_reports,
    select_person,
    select_reading_manager,
)
from throughline.organizations.schemas import (
    MemberRead,
    MembershipRead,
    OrganizationRead,
    OrganizationUpdate,
    SignInPolicyRead,
)

ROLE = case(
    (Membership.is_admin, "admin"), (has_direct_reports(Membership.id), "manager"), else_="member"
)

SELECT_MEMBER = select(
    Membership.id,
    Membership.display_name,
    Membership.is_admin,
    has_direct_reports(Membership.id).label("is_manager"),
    (has_direct_reports(Membership.id) & Membership.manager_id.is_(None)).label("is_top_leader"),
).where(Membership.id == CURRENT_MEMBERSHIP_ID)

SELECT_ORGANIZATION = select(
    Organization.id, Organization.name, Organization.timezone, Organization.notes_language
).where(Organization.id == bindparam("org_id"))

IS_PAIR_MANAGER = Pair.manager_id == CURRENT_MEMBERSHIP_ID
PARTNER_ROLE = case((IS_PAIR_MANAGER, "report"), else_="manager").label("partner_role")
PARTNER_ID = case((IS_PAIR_MANAGER, Pair.report_id), else_=Pair.manager_id)

# The caller's manager comes first, then the direct reports by name.
SELECT_CURRENT_PAIRS = (
    select(Pair.id, select_person(PARTNER_ID).label("partner"), PARTNER_ROLE)
    .where(IS_PAIR_MANAGER | (Pair.report_id == CURRENT_MEMBERSHIP_ID), Pair.ended_at.is_(None))
    .order_by(
        PARTNER_ROLE,
        select(Membership.display_name).where(Membership.id == PARTNER_ID).scalar_subquery(),
    )
)

SELECT_MEMBERSHIPS = (
    select(
        Membership.id,
        Membership.org_id,
        Organization.name.label("org_name"),
        Organization.allowed_sign_in,
        ROLE.label("role"),
    )
    .join(Organization, Organization.id == Membership.org_id)
    .where(Membership.user_id == bindparam("user_id"), Membership.active)
    .order_by(Organization.name, Organization.id)
)

SELECT_READING_MANAGER = select(
    select_reading_manager(bindparam("owner_id", type_=Uuid), bindparam("pair_id", type_=Uuid))
)


def create_organization(
    session: Session,
    *,
    name: str,
    timezone: str,
    notes_language: Language,
    allowed_sign_in: list[SignInMethod],
) -> Organization:
    """Runs under SYSTEM_ROLE."""
    organization = Organization(
        name=name, timezone=timezone, notes_language=notes_language, allowed_sign_in=allowed_sign_in
    )
    session.add(organization)
    session.flush()
    create_default_templates(session, organization.id, notes_language)
    return organization


def get_organization(context: MemberContext) -> OrganizationRead:
    return fetch_item(
        context.session,
        SELECT_ORGANIZATION,
        OrganizationRead,
        "Organization",
        org_id=context.org_id,
    )


def update_organization(context: MemberContext, changes: OrganizationUpdate) -> None:
    require_permission(context.is_admin, "change notesLanguage")
    context.session.execute(
        update(Organization)
        .where(Organization.id == context.org_id)
        .values(notes_language=changes.notes_language)
    )


def get_sign_in_policy(session: Session, org_id: UUID) -> SignInPolicyRead:
    with use_role(session, AUTH_ROLE):
        organization = session.get(Organization, org_id)
    if organization is None:
        raise NotFoundError("Organization")
    return SignInPolicyRead(
        org_name=organization.name, allowed_sign_in=organization.allowed_sign_in
    )


def list_memberships(session: Session, user_id: UUID) -> list[MembershipRead]:
    with use_role(session, AUTH_ROLE):
        return fetch_items(session, SELECT_MEMBERSHIPS, MembershipRead, user_id=user_id)


def get_member(context: MemberContext) -> MemberRead:
    return fetch_item(context.session, SELECT_MEMBER, MemberRead, "Member")


def load_current_pair(context: MemberContext, pair_id: UUID) -> Pair:
    pair = context.session.get(Pair, pair_id)
    if pair is None or pair.ended_at is not None:
        raise InvalidFieldError(
            "pairId", "unknown_pair", "pairId is not a current pair of the caller"
        )
    return pair


def check_pair_member(pair: Pair, owner_id: UUID) -> None:
    if owner_id not in (pair.manager_id, pair.report_id):
        raise InvalidFieldError("ownerId", "owner_not_in_pair", "ownerId is not in the pair")


def check_item_owner(context: MemberContext, owner_id: UUID, pair_id: UUID | None) -> None:
    """A new item's owner is a member of `pair_id`, or else the caller or a current partner."""
    if pair_id is not None:
        check_pair_member(load_current_pair(context, pair_id), owner_id)
    elif owner_id not in (context.membership_id, context.manager_id):
        owner = context.session.get(Membership, owner_id)
        if owner is None or not owner.active or owner.manager_id != context.membership_id:
            raise InvalidFieldError(
                "ownerId", "owner_not_in_pair", "ownerId is not the caller or a current partner"
            )


def find_reading_manager(session: Session, owner_id: UUID, pair_id: UUID | None) -> UUID | None:
    parameters = {"owner_id": owner_id, "pair_id": pair_id}
    manager_id: UUID | None = session.connection().scalar(SELECT_READING_MANAGER, parameters)
    return manager_id
