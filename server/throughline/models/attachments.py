from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.models.base import Base, Entity

AttachmentStatus = Literal["processing", "ready", "failed"]

IS_PROCESSING = text("status = 'processing'")


class Attachment(Entity):
    """The server chooses `storage_key`, so that a client-chosen `id` cannot overwrite a file."""

    __tablename__ = "attachments"
    __table_args__ = (
        Index("attachments_processing_idx", "created_at", postgresql_where=IS_PROCESSING),
    )

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), index=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    storage_key: Mapped[UUID] = mapped_column(unique=True)
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    is_photo: Mapped[bool]
    status: Mapped[AttachmentStatus] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class FileDeletion(Base):
    """A stored file to remove at `due_at`. A trigger adds the files of a deleted attachment."""

    __tablename__ = "file_deletions"

    path: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
