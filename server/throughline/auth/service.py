"""Sign-in."""

from uuid import UUID

from sqlalchemy.orm import Session

from throughline.auth.invitations import delete_invitations
from throughline.auth.schemas import SessionRead, UserRead, UserUpdate
from throughline.auth.sessions import UserContext, create_session_token
from throughline.core.errors import SignInPolicyError
from throughline.core.schemas import SignInMethod
from throughline.models.accounts import User
from throughline.organizations.schemas import MembershipRead
from throughline.organizations.service import list_memberships
from throughline.settings import Settings


def check_sign_in_policy(
    memberships: list[MembershipRead], method: SignInMethod, org_id: UUID | None
) -> None:
    """Refuses `method` if the named organization, or else each of the user's, disallows it."""
    candidates = [item for item in memberships if item.org_id == org_id] or memberships
    allowed_methods = {allowed for item in candidates for allowed in item.allowed_sign_in}
    if candidates and method not in allowed_methods:
        raise SignInPolicyError(method, sorted(allowed_methods))


def start_session(
    session: Session, settings: Settings, user: User, method: SignInMethod, org_id: UUID | None
) -> SessionRead:
    memberships = list_memberships(session, user.id)
    check_sign_in_policy(memberships, method, org_id)
    # Signing in accepts the invitations of the organizations that allow this method.
    delete_invitations(session, [item.id for item in memberships if method in item.allowed_sign_in])
    return SessionRead(
        token=create_session_token(session, settings, user.id, method),
        user=UserRead.model_validate(user),
        memberships=memberships,
    )


def update_user(context: UserContext, changes: UserUpdate) -> UserRead:
    user = context.session.get_one(User, context.user_id)
    user.locale = changes.locale
    return UserRead.model_validate(user)
