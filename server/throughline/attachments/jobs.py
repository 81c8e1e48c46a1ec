from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from throughline.attachments import images
from throughline.attachments.file_types import build_file_name
from throughline.attachments.files import get_file_path, schedule_upload_deletion
from throughline.core.clock import get_now
from throughline.core.outbox import enqueue_job, publish_event
from throughline.core.runtime import Job, Runtime
from throughline.gateways.storage import Storage, get_storage
from throughline.models.attachments import IS_PROCESSING, Attachment, FileDeletion
from throughline.models.tasks import Task, TaskFollower
from throughline.tasks.service import find_event_recipients

PROCESSING_TIMEOUT = timedelta(minutes=1)
BATCH_SIZE = 500


def convert_upload(storage: Storage, attachment: Attachment) -> None:
    content = b"".join(storage.stream_file(get_file_path(attachment.storage_key, "upload")))
    try:
        photo = images.process_photo(content)
    except images.DECODING_ERRORS:
        attachment.status = "failed"
        return
    storage.write_file(get_file_path(attachment.storage_key, "photo"), photo.content)
    storage.write_file(get_file_path(attachment.storage_key, "thumbnail"), photo.thumbnail)
    attachment.mime = photo.mime
    attachment.file_name = build_file_name(attachment.file_name, photo.mime)
    attachment.size_bytes = len(photo.content)
    attachment.status = "ready"


def publish_attachment_update(session: Session, attachment: Attachment) -> None:
    task = session.get_one(Task, attachment.task_id)
    followers = select(TaskFollower.membership_id).where(TaskFollower.task_id == task.id)
    recipient_ids = find_event_recipients(session, task.owner_id, task.pair_id)
    recipient_ids.update(session.scalars(followers))
    publish_event(session, "task:updated", task.id, recipient_ids)


def process_photo(runtime: Runtime, attachment_id: str) -> None:
    """The row lock makes a concurrent delete wait, so that it removes the new files too."""
    with runtime.begin_as_system() as session:
        attachment = session.scalar(
            select(Attachment)
            .where(Attachment.id == UUID(attachment_id), IS_PROCESSING)
            .with_for_update(skip_locked=True)
        )
        if attachment is None:
            return
        convert_upload(get_storage(runtime.settings), attachment)
        # The upload still holds the location data.
        schedule_upload_deletion(session, attachment.storage_key, get_now())
        enqueue_job(session, "attachments.delete_files")
        publish_attachment_update(session, attachment)


def enqueue_stalled_photos(runtime: Runtime) -> None:
    statement = (
        select(Attachment.id)
        .where(IS_PROCESSING, Attachment.created_at < get_now() - PROCESSING_TIMEOUT)
        .order_by(Attachment.created_at)
        .limit(BATCH_SIZE)
    )
    with runtime.begin_as_system() as session:
        for attachment_id in session.scalars(statement):
            enqueue_job(session, "attachments.process_photo", attachment_id=attachment_id)


def delete_files(runtime: Runtime) -> None:
    storage = get_storage(runtime.settings)
    statement = (
        select(FileDeletion)
        .where(FileDeletion.due_at <= get_now())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with runtime.begin_as_system() as session:
        for deletion in session.scalars(statement).all():
            storage.delete_file(deletion.path)
            session.delete(deletion)


JOBS = [
    Job("attachments.process_photo", process_photo),
    Job("attachments.enqueue_stalled_photos", enqueue_stalled_photos, interval_seconds=60),
    Job("attachments.delete_files", delete_files, interval_seconds=60),
]
