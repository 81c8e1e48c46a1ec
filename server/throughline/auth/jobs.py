from datetime import timedelta

from sqlalchemy import delete

from throughline.core.clock import get_now
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.runtime import Job, Runtime
from throughline.models.accounts import UserSession

# The SQL function authenticate_session refuses a session after the same period.
SESSION_IDLE_TIMEOUT = timedelta(days=30)


def delete_expired_sessions(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session, use_role(session, AUTH_ROLE):
        cutoff = get_now() - SESSION_IDLE_TIMEOUT
        session.execute(delete(UserSession).where(UserSession.last_used_at < cutoff))


JOBS = [Job("auth.delete_expired_sessions", delete_expired_sessions, interval_seconds=3_600)]
