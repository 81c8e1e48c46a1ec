"""Applies a write once per `Idempotency-Key`, however often the client sends it."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.errors import InvalidFieldError
from throughline.core.member import CURRENT_MEMBERSHIP_ID
from throughline.models.idempotency import IdempotencyKey

INSERT_KEY = (
    insert(IdempotencyKey)
    .values(membership_id=CURRENT_MEMBERSHIP_ID)
    .on_conflict_do_nothing()
    .returning(IdempotencyKey.key)
)
SELECT_KEY = select(IdempotencyKey).where(
    IdempotencyKey.membership_id == CURRENT_MEMBERSHIP_ID, IdempotencyKey.key == bindparam("key")
)


@dataclass(frozen=True)
class IdempotentWrite:
    """`session` must have a member's identity when the write is applied."""

    session: Session
    key: str | None
    operation: str

    def apply_once(self, resource_id: UUID, write: Callable[[], object]) -> UUID:
        """Calls `write` unless the key is stored, and returns the first request's resource ID.

        A concurrent duplicate waits on the key's unique index until the first request commits.
        """
        if self.key is None or self.insert_key(resource_id):
            write()
            return resource_id
        stored = self.session.scalars(SELECT_KEY, {"key": self.key}).one()
        if stored.operation != self.operation:
            raise InvalidFieldError(
                "Idempotency-Key", "key_reused", "Idempotency-Key belongs to another operation"
            )
        return stored.resource_id

    def insert_key(self, resource_id: UUID) -> bool:
        values = {
            "key": self.key,
            "operation": self.operation,
            "resource_id": resource_id,
            "created_at": get_now(),
        }
        return self.session.connection().scalar(INSERT_KEY, values) is not None
