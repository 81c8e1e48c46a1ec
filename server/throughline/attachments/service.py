"""Attachment writes.

An upload has three steps, so that no transaction is open while its body arrives:
`authorize_upload`, `store_upload` and `create_attachment`.
"""

from dataclasses import dataclass
from datetime import timedelta
from os import SEEK_END
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import delete

from throughline.attachments.file_types import build_file_name, detect_mime
from throughline.attachments.files import (
    cancel_upload_deletion,
    get_file_path,
    schedule_upload_deletion,
)
from throughline.attachments.queries import count_attachments, get_attachment
from throughline.core.clock import get_now
from throughline.core.errors import InvalidFieldError, PayloadTooLargeError, require_permission
from throughline.core.member import MemberContext
from throughline.core.outbox import enqueue_job
from throughline.core.rows import insert_with_client_id
from throughline.gateways.storage import Storage
from throughline.models.attachments import Attachment
from throughline.tasks.locking import (
    TaskConflictError,
    TaskState,
    get_task_state,
    lock_task,
    require_active,
)
from throughline.tasks.service import publish_task_update

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_ATTACHMENTS_PER_TASK = 10
ABANDONED_UPLOAD_TIMEOUT = timedelta(days=1)


class FileTooLargeError(PayloadTooLargeError):
    def __init__(self) -> None:
        super().__init__("file_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")


@dataclass(frozen=True)
class StoredUpload:
    storage_key: UUID
    file_name: str
    mime: str
    size_bytes: int


def require_attachable(context: MemberContext, task: TaskState) -> None:
    require_active(context, task)
    require_permission(task.permissions.can_attach, "attach a file to this task")


def authorize_upload(context: MemberContext, task_id: UUID) -> UUID:
    """Returns a storage key, whose file is deleted later unless an attachment claims it."""
    require_attachable(context, get_task_state(context, task_id))
    storage_key = uuid4()
    schedule_upload_deletion(context.session, storage_key, get_now() + ABANDONED_UPLOAD_TIMEOUT)
    return storage_key


def store_upload(
    storage: Storage, storage_key: UUID, file: IO[bytes], client_name: str
) -> StoredUpload:
    size_bytes = file.seek(0, SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError
    mime = detect_mime(file)
    storage.write_file(get_file_path(storage_key, "upload"), file)
    return StoredUpload(storage_key, build_file_name(client_name, mime), mime, size_bytes)


def create_attachment(
    context: MemberContext, task_id: UUID, attachment_id: UUID, upload: StoredUpload
) -> None:
    task = lock_task(context, task_id)
    require_attachable(context, task)
    if count_attachments(context, task_id) >= MAX_ATTACHMENTS_PER_TASK:
        raise InvalidFieldError(
            "file", "too_many_attachments", f"A task holds {MAX_ATTACHMENTS_PER_TASK} attachments"
        )
    is_photo = upload.mime.startswith("image/")
    attachment = Attachment(
        id=attachment_id,
        task_id=task_id,
        uploader_id=context.membership_id,
        storage_key=upload.storage_key,
        file_name=upload.file_name,
        mime=upload.mime,
        size_bytes=upload.size_bytes,
        is_photo=is_photo,
        status="processing" if is_photo else "ready",
    )
    insert_with_client_id(context.session, attachment)
    cancel_upload_deletion(context.session, upload.storage_key)
    if is_photo:
        enqueue_job(context.session, "attachments.process_photo", attachment_id=attachment_id)
    publish_task_update(context, task)


def delete_attachment(context: MemberContext, attachment_id: UUID) -> None:
    task = lock_task(context, get_attachment(context, attachment_id).task_id)
    attachment = get_attachment(context, attachment_id)
    require_permission(attachment.uploader.id == context.membership_id, "delete this attachment")
    if not attachment.permissions.can_delete:
        raise TaskConflictError(
            context, task.id, "already_approved", "An approved task keeps its attachments"
        )
    context.session.execute(delete(Attachment).where(Attachment.id == attachment_id))
    enqueue_job(context.session, "attachments.delete_files")
    publish_task_update(context, task)
