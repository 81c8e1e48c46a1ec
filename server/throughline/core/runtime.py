"""What an API or worker process holds: settings, a connection pool and a dispatcher."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from throughline.core.database import SYSTEM_ROLE, create_restricted_engine, set_role
from throughline.core.dispatch import Dispatcher, RedisDispatcher
from throughline.core.member import MemberContext, assume_member
from throughline.core.outbox import get_outbox
from throughline.settings import Settings


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: Engine
    dispatcher: Dispatcher

    def create_session(self) -> Session:
        """Does no I/O: the first statement takes a connection and begins the transaction."""
        return Session(self.engine, expire_on_commit=False)

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commits and then dispatches the outbox. An exception discards both."""
        with self.create_session() as session, session.begin():
            yield session
        self.dispatcher.dispatch(get_outbox(session))

    @contextmanager
    def begin_as_system(self) -> Iterator[Session]:
        with self.begin_transaction() as session:
            set_role(session, SYSTEM_ROLE)
            yield session

    @contextmanager
    def begin_as_member(self, membership_id: UUID) -> Iterator[MemberContext]:
        with self.begin_transaction() as session:
            yield assume_member(session, membership_id)


@dataclass(frozen=True)
class Job:
    """`run(runtime, **arguments)` must be idempotent. With an interval, the scheduler starts it."""

    name: str
    run: Callable[..., None]
    interval_seconds: float | None = None


def create_runtime(settings: Settings) -> Runtime:
    return Runtime(settings, create_restricted_engine(settings), RedisDispatcher(settings))
