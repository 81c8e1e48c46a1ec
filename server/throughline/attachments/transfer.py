"""Moves file content between HTTP and storage, in bounded memory."""

import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from urllib.parse import quote
from uuid import UUID

from fastapi import Request
from fastapi.responses import StreamingResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from throughline.attachments.files import get_file_path
from throughline.attachments.service import (
    MAX_FILE_BYTES,
    FileTooLargeError,
    StoredUpload,
    store_upload,
)
from throughline.core.errors import (
    ApiError,
    ConflictError,
    InvalidFieldError,
    NotFoundError,
    PayloadTooLargeError,
)
from throughline.core.member import MemberContext
from throughline.core.middleware import set_body_limit
from throughline.gateways.storage import Storage
from throughline.models.attachments import Attachment

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES

DOWNLOAD_HEADERS = {
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "private, max-age=3600",
    "Vary": "Authorization",
}

# A thread that writes to S3 takes about 20 MB for its parts, and the allocator keeps that memory.
storage_writers = ThreadPoolExecutor(max_workers=2, thread_name_prefix="storage")


@asynccontextmanager
async def receive_file(request: Request) -> AsyncIterator[UploadFile]:
    """Spools the multipart field `file` to a temporary file, which lasts for the block."""
    if int(request.headers.get("Content-Length", 0)) > MAX_BODY_BYTES:
        raise FileTooLargeError
    set_body_limit(request, MAX_BODY_BYTES)
    try:
        form = await request.form(max_files=1, max_fields=5, max_part_size=1024)
    except PayloadTooLargeError:
        raise FileTooLargeError from None
    except ClientDisconnect:
        raise ApiError("upload_interrupted", "The connection closed during the upload") from None
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", "missing", "The multipart field file is required")
        yield file
    finally:
        await form.close()


async def store_file(storage: Storage, storage_key: UUID, file: UploadFile) -> StoredUpload:
    return await asyncio.get_running_loop().run_in_executor(
        storage_writers, store_upload, storage, storage_key, file.file, file.filename or ""
    )


def get_ready_attachment(context: MemberContext, attachment_id: UUID) -> Attachment:
    attachment = context.session.get(Attachment, attachment_id)
    if attachment is None:
        raise NotFoundError("Attachment")
    if attachment.status != "ready":
        raise ConflictError(
            f"attachment_{attachment.status}", f"status is {attachment.status}, not ready"
        )
    return attachment


def build_content_disposition(file_name: str) -> str:
    ascii_name = file_name.encode("ascii", "replace").decode().replace("?", "_")
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(file_name, safe='')}"


def stream_file(storage: Storage, attachment: Attachment) -> StreamingResponse:
    path = get_file_path(attachment.storage_key, "photo" if attachment.is_photo else "upload")
    headers = DOWNLOAD_HEADERS | {
        "Content-Disposition": build_content_disposition(attachment.file_name),
        "Content-Length": str(attachment.size_bytes),
    }
    return StreamingResponse(storage.stream_file(path), media_type=attachment.mime, headers=headers)


def stream_thumbnail(storage: Storage, attachment: Attachment) -> StreamingResponse:
    if not attachment.is_photo:
        raise NotFoundError("Thumbnail")
    chunks = storage.stream_file(get_file_path(attachment.storage_key, "thumbnail"))
    return StreamingResponse(chunks, media_type="image/jpeg", headers=DOWNLOAD_HEADERS)
