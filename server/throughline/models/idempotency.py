from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from throughline.models.base import Base


class IdempotencyKey(Base):
    """Kept without expiry, because a phone replays its queue however long it was offline."""

    __tablename__ = "idempotency_keys"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    operation: Mapped[str]
    resource_id: Mapped[UUID]
    created_at: Mapped[datetime]
