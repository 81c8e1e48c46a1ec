from datetime import timedelta

from sqlalchemy import delete

from throughline.auth.link_emails import email_invitations, email_password_resets
from throughline.core.clock import get_now
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.runtime import Job, Runtime
from throughline.models.accounts import PasswordReset, SignInNonce, UserSession

# The SQL function authenticate_session refuses a session after the same period.
SESSION_IDLE_TIMEOUT = timedelta(days=30)


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session, use_role(session, AUTH_ROLE):
        cutoff = get_now() - SESSION_IDLE_TIMEOUT
        session.execute(delete(UserSession).where(UserSession.last_used_at < cutoff))
        for table in (PasswordReset, SignInNonce):
            session.execute(delete(table).where(table.expires_at < get_now()))


JOBS = [
    Job("auth.delete_expired_credentials", delete_expired_credentials, interval_seconds=3_600),
    Job("auth.send_invitations", email_invitations, interval_seconds=60),
    Job("auth.send_password_resets", email_password_resets, interval_seconds=60),
]
