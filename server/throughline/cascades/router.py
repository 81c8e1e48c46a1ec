from typing import Annotated
from uuid import UUID

from fastapi import Query

from throughline.auth.dependencies import CurrentMember, Write
from throughline.cascades import approvals, queries, service
from throughline.cascades.schemas import (
    CascadeCreate,
    CascadeDetail,
    CascadeNode,
    CascadeRead,
    CascadeRecipients,
    Rejection,
)
from throughline.core.pagination import Page, PageQuery
from throughline.core.routing import create_router
from throughline.tasks.queries import get_task
from throughline.tasks.schemas import TaskRead

router = create_router("cascades")


@router.get("/cascades")
def list_cascades(context: CurrentMember, page: PageQuery) -> Page[CascadeRead]:
    """Lists the cascades in which the caller owns a task, each seen from that task."""
    return queries.list_cascades(context, page)


@router.get("/cascades/recipients")
def count_cascade_recipients(context: CurrentMember) -> CascadeRecipients:
    return CascadeRecipients(count=service.count_recipients(context))


@router.post("/cascades", status_code=201)
def create_cascade(context: CurrentMember, write: Write, body: CascadeCreate) -> CascadeDetail:
    cascade_id = write.apply_once(body.id, lambda: service.create_cascade(context, body))
    return queries.get_cascade(context, cascade_id)


@router.get("/cascades/{cascade_id}")
def get_cascade(
    context: CurrentMember,
    cascade_id: UUID,
    task_id: Annotated[UUID | None, Query(alias="taskId")] = None,
) -> CascadeDetail:
    """`taskId` selects the viewed node. The default is the caller's own task."""
    return queries.get_cascade(context, cascade_id, task_id)


@router.post("/cascades/{cascade_id}/withdraw")
def withdraw_cascade(context: CurrentMember, write: Write, cascade_id: UUID) -> CascadeDetail:
    write.apply_once(cascade_id, lambda: service.withdraw_cascade(context, cascade_id))
    return queries.get_cascade(context, cascade_id)


@router.get("/tasks/{task_id}/children")
def list_task_children(context: CurrentMember, task_id: UUID, page: PageQuery) -> Page[CascadeNode]:
    """Lists one level of a cascade's tree, by owner name."""
    return queries.list_children(context, task_id, page)


@router.get("/approvals")
def list_pending_approvals(context: CurrentMember, page: PageQuery) -> Page[TaskRead]:
    """Lists the tasks that await the caller's approval, oldest submission first."""
    return approvals.list_pending_approvals(context, page)


@router.post("/tasks/{task_id}/approve")
def approve_task(context: CurrentMember, write: Write, task_id: UUID) -> TaskRead:
    write.apply_once(task_id, lambda: approvals.approve_task(context, task_id))
    return get_task(context, task_id)


@router.post("/tasks/{task_id}/reject")
def reject_task(context: CurrentMember, write: Write, task_id: UUID, body: Rejection) -> TaskRead:
    write.apply_once(task_id, lambda: approvals.reject_task(context, task_id, body.comment))
    return get_task(context, task_id)
