"""The paths of stored files, and their scheduled deletion."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from throughline.core.database import use_system_role
from throughline.models.attachments import FileDeletion

# The SQL function schedule_file_deletions lists the same variants.
FileVariant = Literal["upload", "photo", "thumbnail"]


def get_file_path(storage_key: UUID, variant: FileVariant) -> str:
    return f"{storage_key}.{variant}"


def schedule_upload_deletion(session: Session, storage_key: UUID, due_at: datetime) -> None:
    with use_system_role(session):
        session.add(FileDeletion(path=get_file_path(storage_key, "upload"), due_at=due_at))


def cancel_upload_deletion(session: Session, storage_key: UUID) -> None:
    path = get_file_path(storage_key, "upload")
    with use_system_role(session):
        session.execute(delete(FileDeletion).where(FileDeletion.path == path))
