from typing import Annotated
from uuid import UUID

from fastapi import Query

from throughline.auth.dependencies import CurrentMember, Write
from throughline.core.pagination import Page, PageQuery
from throughline.core.routing import create_router
from throughline.core.schemas import SearchText
from throughline.tasks import queries, service
from throughline.tasks.schemas import (
    PostponeCreate,
    TaskCreate,
    TaskRead,
    TaskScope,
    TaskStatusChange,
    TaskStatusFilter,
    TaskUpdate,
)

router = create_router("tasks", prefix="/tasks")


@router.get("")
def list_tasks(
    context: CurrentMember,
    page: PageQuery,
    scope: TaskScope = "owned",
    status: TaskStatusFilter = "unfinished",
    owner_id: Annotated[UUID | None, Query(alias="ownerId")] = None,
    search: SearchText = "",
) -> Page[TaskRead]:
    """With scope `owned`, `ownerId` lists the tasks of another person that the caller can read."""
    return queries.list_tasks(
        context, page, scope=scope, status=status, owner_id=owner_id, search=search
    )


@router.post("", status_code=201)
def create_task(context: CurrentMember, write: Write, body: TaskCreate) -> TaskRead:
    task_id = write.apply_once(body.id, lambda: service.create_task(context, body))
    return queries.get_task(context, task_id)


@router.get("/{task_id}")
def get_task(context: CurrentMember, task_id: UUID) -> TaskRead:
    return queries.get_task(context, task_id)


@router.patch("/{task_id}")
def update_task(context: CurrentMember, write: Write, task_id: UUID, body: TaskUpdate) -> TaskRead:
    write.apply_once(task_id, lambda: service.update_task(context, task_id, body))
    return queries.get_task(context, task_id)


@router.delete("/{task_id}", status_code=204)
def delete_task(context: CurrentMember, write: Write, task_id: UUID) -> None:
    write.apply_once(task_id, lambda: service.delete_task(context, task_id))


@router.post("/{task_id}/complete")
def complete_task(
    context: CurrentMember, write: Write, task_id: UUID, body: TaskStatusChange
) -> TaskRead:
    write.apply_once(task_id, lambda: service.complete_task(context, task_id, body))
    return queries.get_task(context, task_id)


@router.post("/{task_id}/reopen")
def reopen_task(
    context: CurrentMember, write: Write, task_id: UUID, body: TaskStatusChange
) -> TaskRead:
    write.apply_once(task_id, lambda: service.reopen_task(context, task_id, body))
    return queries.get_task(context, task_id)


@router.post("/{task_id}/postpones", status_code=201)
def postpone_task(
    context: CurrentMember, write: Write, task_id: UUID, body: PostponeCreate
) -> TaskRead:
    write.apply_once(task_id, lambda: service.postpone_task(context, task_id, body))
    return queries.get_task(context, task_id)


@router.put("/{task_id}/follow", status_code=204)
def follow_task(context: CurrentMember, write: Write, task_id: UUID) -> None:
    write.apply_once(task_id, lambda: service.follow_task(context, task_id))


@router.delete("/{task_id}/follow", status_code=204)
def unfollow_task(context: CurrentMember, write: Write, task_id: UUID) -> None:
    write.apply_once(task_id, lambda: service.unfollow_task(context, task_id))
