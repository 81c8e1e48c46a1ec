from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, case, cast, func, select

from throughline.attachments.schemas import AttachmentRead
from throughline.cascades.task_columns import IS_APPROVED
from throughline.core.errors import NotFoundError
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.sql import aggregate_json, build_json_object
from throughline.models.attachments import Attachment
from throughline.models.tasks import Task
from throughline.organizations.queries import select_person

HAS_THUMBNAIL = Attachment.is_photo & (Attachment.status == "ready")


def build_url(variant: str) -> ColumnElement[str]:
    return "/attachments/" + cast(Attachment.id, Text) + f"/{variant}"


ATTACHMENT = build_json_object(
    id=Attachment.id,
    task_id=Attachment.task_id,
    file_name=Attachment.file_name,
    mime=Attachment.mime,
    size_bytes=Attachment.size_bytes,
    is_photo=Attachment.is_photo,
    status=Attachment.status,
    uploader=select_person(Attachment.uploader_id),
    created_at=Attachment.created_at,
    permissions=build_json_object(
        can_delete=(Attachment.uploader_id == CURRENT_MEMBERSHIP_ID) & ~IS_APPROVED
    ),
    file_url=build_url("file"),
    thumbnail_url=case((HAS_THUMBNAIL, build_url("thumbnail"))),
)

ATTACHMENTS = (
    select(aggregate_json(ATTACHMENT, Attachment.created_at, Attachment.id))
    .where(Attachment.task_id == Task.id)
    .correlate(Task)
)

SELECT_ATTACHMENT = (
    select(ATTACHMENT)
    .join_from(Attachment, Task)
    .where(Attachment.id == bindparam("attachment_id"))
)

COUNT_ATTACHMENTS = select(func.count()).where(Attachment.task_id == bindparam("task_id"))


def count_attachments(context: MemberContext, task_id: UUID) -> int:
    return context.session.connection().scalars(COUNT_ATTACHMENTS, {"task_id": task_id}).one()


def get_attachment(context: MemberContext, attachment_id: UUID) -> AttachmentRead:
    attachment = context.session.scalar(SELECT_ATTACHMENT, {"attachment_id": attachment_id})
    if attachment is None:
        raise NotFoundError("Attachment")
    return AttachmentRead.model_validate(attachment)
