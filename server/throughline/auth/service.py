"""Sign-in."""

from uuid import UUID

from limits import parse
from sqlalchemy.orm import Session

from throughline.auth.passwords import find_user_by_password
from throughline.auth.schemas import PasswordSignIn, SessionRead, UserRead, UserUpdate
from throughline.auth.sessions import UserContext, create_session_token
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.errors import SignInPolicyError, UnauthorizedError
from throughline.core.rate_limit import AttemptCounter
from throughline.core.schemas import SignInMethod
from throughline.models.accounts import User
from throughline.organizations.schemas import MembershipRead
from throughline.organizations.service import list_memberships
from throughline.settings import Settings

ATTEMPTS_PER_EMAIL = parse("10 per 15 minutes")
ATTEMPTS_PER_ADDRESS = parse("300 per 5 minutes")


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
    return SessionRead(
        token=create_session_token(session, settings, user.id, method),
        user=UserRead.model_validate(user),
        memberships=memberships,
    )


def sign_in_with_password(
    session: Session, settings: Settings, credentials: PasswordSignIn, client_address: str
) -> SessionRead:
    AttemptCounter(settings, ATTEMPTS_PER_ADDRESS, client_address).count_attempt()
    email_attempts = AttemptCounter(settings, ATTEMPTS_PER_EMAIL, credentials.email)
    email_attempts.count_attempt()
    with use_role(session, AUTH_ROLE):
        user = find_user_by_password(session, credentials.email, credentials.password)
    if user is None:
        raise UnauthorizedError("invalid_credentials", "email or password is incorrect")
    email_attempts.reset_attempts()
    return start_session(session, settings, user, "password", credentials.org_id)


def update_user(context: UserContext, changes: UserUpdate) -> UserRead:
    user = context.session.get_one(User, context.user_id)
    user.locale = changes.locale
    return UserRead.model_validate(user)
