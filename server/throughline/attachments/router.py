from typing import Annotated, Any
from uuid import UUID, uuid4

from fastapi import Query, Request
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from throughline.attachments import queries, service, transfer
from throughline.attachments.schemas import AttachmentRead
from throughline.auth.dependencies import (
    BearerToken,
    CurrentMember,
    IdempotencyKeyHeader,
    OrgIdHeader,
    Write,
)
from throughline.auth.sessions import authenticate_member
from throughline.core.dependencies import CurrentRuntime, run_transaction
from throughline.core.idempotency import IdempotentWrite
from throughline.core.routing import create_router
from throughline.gateways.storage import get_storage

router = create_router("attachments")

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"application/octet-stream": {"schema": BINARY_SCHEMA}}}
}


# The route reads its own body: FastAPI would read a declared one before authenticating the caller.
@router.post(
    "/tasks/{task_id}/attachments", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY}
)
async def upload_attachment(
    request: Request,
    runtime: CurrentRuntime,
    token: BearerToken,
    org_id: OrgIdHeader,
    task_id: UUID,
    client_id: Annotated[UUID | None, Query(alias="id")] = None,
    idempotency_key: IdempotencyKeyHeader = None,
) -> AttachmentRead:
    """Takes one file of at most 20 MiB. A photo can be downloaded once its status is `ready`."""
    attachment_id = client_id or uuid4()

    def authorize_upload(session: Session) -> UUID:
        context = authenticate_member(session, runtime.settings, token, org_id)
        return service.authorize_upload(context, task_id)

    def create_attachment(session: Session) -> AttachmentRead:
        context = authenticate_member(session, runtime.settings, token, org_id)
        write = IdempotentWrite(session, idempotency_key, f"POST {request.url.path}")
        stored_id = write.apply_once(
            attachment_id,
            lambda: service.create_attachment(context, task_id, attachment_id, upload),
        )
        return queries.get_attachment(context, stored_id)

    storage_key = await run_transaction(request.app, authorize_upload)
    storage = get_storage(runtime.settings)
    async with transfer.receive_file(request) as file:
        upload = await transfer.store_file(storage, storage_key, file)
    return await run_transaction(request.app, create_attachment)


@router.get(
    "/attachments/{attachment_id}/file", response_class=StreamingResponse, responses=FILE_RESPONSES
)
def download_attachment(
    context: CurrentMember, runtime: CurrentRuntime, attachment_id: UUID
) -> StreamingResponse:
    attachment = transfer.get_ready_attachment(context, attachment_id)
    return transfer.stream_file(get_storage(runtime.settings), attachment)


@router.get(
    "/attachments/{attachment_id}/thumbnail",
    response_class=StreamingResponse,
    responses=FILE_RESPONSES,
)
def download_thumbnail(
    context: CurrentMember, runtime: CurrentRuntime, attachment_id: UUID
) -> StreamingResponse:
    attachment = transfer.get_ready_attachment(context, attachment_id)
    return transfer.stream_thumbnail(get_storage(runtime.settings), attachment)


@router.delete("/attachments/{attachment_id}", status_code=204)
def delete_attachment(context: CurrentMember, write: Write, attachment_id: UUID) -> None:
    write.apply_once(attachment_id, lambda: service.delete_attachment(context, attachment_id))
