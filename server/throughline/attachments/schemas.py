from datetime import datetime
from uuid import UUID

from pydantic import Field, computed_field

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

    @computed_field  # type: ignore[prop-decorator]
    @property
    def file_url(self) -> str:
        return f"/attachments/{self.id}/file"

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str | None:
        has_thumbnail = self.is_photo and self.status == "ready"
        return f"/attachments/{self.id}/thumbnail" if has_thumbnail else None
