from uuid import UUID

from throughline.auth.dependencies import CurrentMember, CurrentUser, Write
from throughline.core.dependencies import DatabaseSession
from throughline.core.routing import create_router
from throughline.organizations import service
from throughline.organizations.schemas import (
    MembershipRead,
    OrganizationRead,
    OrganizationUpdate,
    SignInPolicyRead,
)

router = create_router("organizations")


@router.get("/orgs/{org_id}/signin-policy")
def get_sign_in_policy(session: DatabaseSession, org_id: UUID) -> SignInPolicyRead:
    return service.get_sign_in_policy(session, org_id)


@router.get("/me/memberships")
def list_memberships(context: CurrentUser) -> list[MembershipRead]:
    return service.list_memberships(context.session, context.user_id)


@router.patch("/organization")
def update_organization(
    context: CurrentMember, write: Write, body: OrganizationUpdate
) -> OrganizationRead:
    write.apply_once(context.org_id, lambda: service.update_organization(context, body))
    return service.get_organization(context)
