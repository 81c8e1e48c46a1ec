from datetime import datetime
from uuid import UUID

from pydantic import Field

from throughline.core.schemas import Schema
from throughline.models.notifications import NotificationKind
from throughline.organizations.schemas import Person


class NotificationRead(Schema):
    id: UUID
    kind: NotificationKind
    resource_id: UUID = Field(
        description="A cascade for cascade_overdue; a task for the task and approval kinds"
    )
    actor: Person | None = Field(description="For task_overdue, the task's owner")
    title: str | None = Field(description="Null when the resource has none or is unreadable")
    created_at: datetime
    read_at: datetime | None


class NotificationPreference(Schema):
    kind: NotificationKind
    enabled: bool


class NotificationPreferences(Schema):
    items: list[NotificationPreference] = Field(max_length=100)
