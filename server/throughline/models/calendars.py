from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.models.base import Base, Entity

CalendarProvider = Literal["google", "microsoft"]
CalendarLinkStatus = Literal["connected", "expired"]


class CalendarLink(Entity):
    """No sync starts before `blocked_until`, which is a running sync's lease or a backoff."""

    __tablename__ = "calendar_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    provider: Mapped[CalendarProvider] = mapped_column(Text)
    status: Mapped[CalendarLinkStatus] = mapped_column(Text, default="connected")
    encrypted_refresh_token: Mapped[str]
    synced_at: Mapped[datetime | None]
    next_sync_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    blocked_until: Mapped[datetime] = mapped_column(default=get_now)
    failure_count: Mapped[int] = mapped_column(default=0)


class SyncedEvent(Base):
    """A meeting's event as of the last sync, which shows the side that has changed since."""

    __tablename__ = "synced_events"
    __table_args__ = (UniqueConstraint("link_id", "external_id"),)

    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id"), primary_key=True)
    link_id: Mapped[UUID] = mapped_column(ForeignKey("calendar_links.id", ondelete="CASCADE"))
    external_id: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    call_url: Mapped[str | None]
    is_cancelled: Mapped[bool]
