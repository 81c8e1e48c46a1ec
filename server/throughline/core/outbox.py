"""Jobs and realtime events that a transaction collects, and that are sent after its commit."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

EventName = Literal[
    "task:updated",
    "approval:changed",
    "notification:created",
    "goal:updated",
    "pulse:updated",
    "pulse:summary-ready",
    "agenda:updated",
    "meeting:updated",
    "meeting:notetaker-status",
]


@dataclass(frozen=True)
class Event:
    name: EventName
    resource_id: UUID | None
    recipient_ids: frozenset[UUID]


@dataclass(frozen=True)
class AccessChange:
    """Removes the members' sockets from their rooms until they authenticate again."""

    membership_ids: frozenset[UUID]


@dataclass(frozen=True)
class JobRequest:
    name: str
    arguments: dict[str, str]
    delay_seconds: float


OutboxMessage = Event | AccessChange | JobRequest


def get_outbox(session: Session) -> list[OutboxMessage]:
    outbox: list[OutboxMessage] = session.info.setdefault("outbox", [])
    return outbox


def publish_event(
    session: Session, name: EventName, resource_id: UUID | None, recipient_ids: Iterable[UUID]
) -> None:
    """`recipient_ids` are membership IDs, and each must be a reader of the resource.

    `resource_id` is None when the event concerns a different row for each recipient.
    """
    if recipients := frozenset(recipient_ids):
        get_outbox(session).append(Event(name, resource_id, recipients))


def publish_access_change(session: Session, membership_ids: Iterable[UUID]) -> None:
    if members := frozenset(membership_ids):
        get_outbox(session).append(AccessChange(members))


def enqueue_job(
    session: Session, name: str, *, delay_seconds: float = 0, **arguments: UUID | str
) -> None:
    """Delivery is not guaranteed: a periodic job must also find this work in PostgreSQL."""
    serialized_arguments = {key: str(value) for key, value in arguments.items()}
    get_outbox(session).append(JobRequest(name, serialized_arguments, delay_seconds))
