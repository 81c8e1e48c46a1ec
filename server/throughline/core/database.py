"""Connections and the three database roles that row-level security distinguishes."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from select import POLLIN, poll
from typing import Any, TypeVar

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from pydantic_core import from_json
from sqlalchemy import Engine, create_engine, event, func, select
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.orm import Session

from throughline.settings import Settings

MEMBER_ROLE = "throughline_member"
AUTH_ROLE = "throughline_auth"
SYSTEM_ROLE = "throughline_system"

# The API has more distinct statements than psycopg's default of 100 per connection.
MAX_PREPARED_STATEMENTS = 300

Result = TypeVar("Result")


class TimeLimitedConnection(psycopg.Connection):
    """Closes itself when the server does not reply within `reply_timeout_seconds`.

    TCP timeouts miss a frozen server or proxy, whose kernel still acknowledges every packet.
    """

    reply_timeout_seconds: float | None = None

    def wait(self, gen: PQGen[Result], *args: Any, **options: Any) -> Result:
        options.setdefault("timeout", self.reply_timeout_seconds)
        try:
            return super().wait(gen, *args, **options)
        except psycopg.OperationalError:
            if self.pgconn.transaction_status == TransactionStatus.ACTIVE:
                self.pgconn.finish()
            raise


def reject_closed_connection(connection: psycopg.Connection, *_arguments: object) -> None:
    """Replaces the pool's ping and its round trip: an idle socket is readable only once closed."""
    poller = poll()
    poller.register(connection.fileno(), POLLIN)
    if poller.poll(0):
        raise DisconnectionError("The pooled connection was closed while idle")


def create_restricted_engine(settings: Settings) -> Engine:
    """Returns an engine whose connections hold MEMBER_ROLE from the start.

    The role is a connection option because a commit or rollback undoes `SET ROLE`, which would
    leave the login role reading every row.
    """
    timeout_seconds = settings.database_timeout_seconds
    parameters = {
        "role": MEMBER_ROLE,
        "jit": "off",
        "timezone": "UTC",
        "statement_timeout": f"{timeout_seconds}s",
        # Releases the locks of a client that vanished without closing its connection.
        "idle_in_transaction_session_timeout": f"{2 * timeout_seconds}s",
    }
    engine = create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=5,
        # With `$1` placeholders and RawCursor, psycopg does not parse each statement again.
        paramstyle="numeric_dollar",
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "options": " ".join(f"-c {name}={value}" for name, value in parameters.items()),
            "cursor_factory": psycopg.RawCursor,
            "connect_timeout": 3,
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "tcp_user_timeout": 10_000,
        },
    )

    @event.listens_for(engine, "do_connect")
    def open_connection(
        _dialect: object, _record: object, arguments: list[Any], options: dict[str, Any]
    ) -> TimeLimitedConnection:
        connection = TimeLimitedConnection.connect(*arguments, **options)
        # Longer than statement_timeout, so that a responsive server reports its own error.
        connection.reply_timeout_seconds = timeout_seconds + 1
        connection.prepared_max = MAX_PREPARED_STATEMENTS
        return connection

    event.listen(engine, "checkout", reject_closed_connection)
    return engine


def verify_row_security(engine: Engine) -> None:
    with engine.connect() as connection:
        if not connection.scalar(select(func.row_security_active("tasks"))):
            raise RuntimeError("row_security_active('tasks') is false for DATABASE_URL")


def set_role(session: Session, role: str) -> None:
    """Switches role until the transaction ends. Pending ORM changes keep the previous role."""
    session.flush()
    if session.info.get("role", MEMBER_ROLE) != role:
        session.connection().exec_driver_sql(f"SET LOCAL ROLE {role}")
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
