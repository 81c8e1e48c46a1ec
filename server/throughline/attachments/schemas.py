from datetime import datetime
from uuid import UUID

from pydantic import Field

from throughline.core.schemas import Schema
from throughline.models.attachments import AttachmentStatus
from throughline.organizations.schemas import Person


class AttachmentPermissions(Schema):
    can_delete: bool


class AttachmentRead(Schema):
    """The URLs are relative to the API and need the same headers as any other request."""

    id: UUID
    task_id: UUID
    file_name: str
    mime: str
    size_bytes: int
    is_photo: bool
    status: AttachmentStatus = Field(description="Only a ready attachment can be downloaded")
    uploader: Person
    created_at: datetime
    permissions: AttachmentPermissions
    file_url: str
    thumbnail_url: str | None
