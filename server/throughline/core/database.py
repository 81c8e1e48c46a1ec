"""Connections and the three database roles that row-level security distinguishes."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager

from sqlalchemy import Engine, create_engine, func, select, text
from sqlalchemy.orm import Session

from throughline.settings import Settings

MEMBER_ROLE = "throughline_member"
AUTH_ROLE = "throughline_auth"
SYSTEM_ROLE = "throughline_system"


def create_restricted_engine(settings: Settings) -> Engine:
    """Returns an engine whose connections hold MEMBER_ROLE from the start.

    The role is a connection option because a commit or rollback undoes `SET ROLE`, which would
    leave the login role reading every row.
    """
    return create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=5,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "options": f"-c role={MEMBER_ROLE} -c jit=off -c timezone=UTC",
            "connect_timeout": 3,
            "tcp_user_timeout": 10_000,
        },
    )


def verify_row_security(engine: Engine) -> None:
    with engine.connect() as connection:
        if not connection.scalar(select(func.row_security_active("tasks"))):
            raise RuntimeError("row_security_active('tasks') is false for DATABASE_URL")


def set_role(session: Session, role: str) -> None:
    """Switches role until the transaction ends. Pending ORM changes keep the previous role."""
    session.flush()
    if session.info.get("role", MEMBER_ROLE) != role:
        session.execute(text(f"SET LOCAL ROLE {role}"))
        session.info["role"] = role


@contextmanager
def use_role(session: Session, role: str) -> Iterator[None]:
    """An exception skips the switch back, so it must end the transaction."""
    previous_role = session.info.get("role", MEMBER_ROLE)
    set_role(session, role)
    yield
    set_role(session, previous_role)


def use_system_role(session: Session) -> AbstractContextManager[None]:
    """For writes that touch rows which the caller cannot read, inside the caller's transaction."""
    return use_role(session, SYSTEM_ROLE)
