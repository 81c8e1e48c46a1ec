"""Organizations, memberships and pairs."""

from uuid import UUID

from sqlalchemy import bindparam, case, or_, select, update
from sqlalchemy.orm import Session

from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from throughline.core.member import MemberContext
from throughline.core.schemas import Language, SignInMethod
from throughline.core.sql import fetch_items
from throughline.meetings.default_templates import create_default_templates
from throughline.models.organizations import Membership, Organization, Pair
from throughline.organizations.queries import (
    CURRENT_MEMBERSHIP_ID,
    has_direct_reports,
    select_pair_partner,
)
from throughline.organizations.schemas import (
    MemberRead,
    MembershipRead,
    OrganizationRead,
    OrganizationUpdate,
    PairRead,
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

SELECT_CURRENT_PAIRS = select(
    Pair.id,
    select_pair_partner(Pair.id).label("partner"),
    case((Pair.manager_id == CURRENT_MEMBERSHIP_ID, "report"), else_="manager").label(
        "partner_role"
    ),
).where(
    or_(Pair.manager_id == CURRENT_MEMBERSHIP_ID, Pair.report_id == CURRENT_MEMBERSHIP_ID),
    Pair.ended_at.is_(None),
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
    return OrganizationRead.model_validate(context.session.get_one(Organization, context.org_id))


def update_organization(context: MemberContext, changes: OrganizationUpdate) -> None:
    if not context.is_admin:
        raise ForbiddenError("not_permitted", "Only an admin changes notesLanguage")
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
    return MemberRead.model_validate(context.session.execute(SELECT_MEMBER).one())


def list_current_pairs(context: MemberContext) -> list[PairRead]:
    """Returns the caller's manager first, then the direct reports by name."""
    pairs = fetch_items(context.session, SELECT_CURRENT_PAIRS, PairRead)
    return sorted(pairs, key=lambda pair: (pair.partner_role, pair.partner.display_name))


def check_item_owner(context: MemberContext, owner_id: UUID, pair_id: UUID | None) -> None:
    """A new item's owner is a member of `pair_id`, or else the caller or a current partner."""
    if pair_id is not None:
        pair = context.session.get(Pair, pair_id)
        if pair is None:
            raise InvalidFieldError("pairId", "unknown_pair", "pairId is not a pair of the caller")
        if owner_id not in (pair.manager_id, pair.report_id):
            raise InvalidFieldError("ownerId", "owner_not_in_pair", "ownerId is not in pairId")
    elif owner_id not in (context.membership_id, context.manager_id):
        owner = context.session.get(Membership, owner_id)
        if owner is None or not owner.active or owner.manager_id != context.membership_id:
            raise InvalidFieldError(
                "ownerId", "owner_not_in_pair", "ownerId is not the caller or a current partner"
            )
