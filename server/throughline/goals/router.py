from typing import Annotated
from uuid import UUID

from fastapi import Query

from throughline.auth.dependencies import CurrentMember, Write
from throughline.core.pagination import Page, PageQuery
from throughline.core.routing import create_router
from throughline.core.schemas import SearchText
from throughline.goals import lists, queries, service, updates
from throughline.goals.schemas import (
    GoalCreate,
    GoalDetail,
    GoalEdit,
    GoalRead,
    GoalScope,
    GoalUpdateCreate,
    GoalUpdateRead,
)

router = create_router("goals", prefix="/goals")


@router.get("")
def list_goals(
    context: CurrentMember,
    page: PageQuery,
    scope: GoalScope = "mine",
    owner_id: Annotated[UUID | None, Query(alias="ownerId")] = None,
    search: SearchText = "",
) -> Page[GoalRead]:
    """With scope `mine`, `ownerId` lists the goals of another person that the caller can read.

    Scope `public` lists the goals without a parent, unless `search` or `ownerId` is given.
    """
    return lists.list_goals(context, page, scope=scope, owner_id=owner_id, search=search)


@router.post("", status_code=201)
def create_goal(context: CurrentMember, write: Write, body: GoalCreate) -> GoalDetail:
    goal_id = write.apply_once(body.id, lambda: service.create_goal(context, body))
    return queries.get_goal(context, goal_id)


@router.get("/{goal_id}")
def get_goal(context: CurrentMember, goal_id: UUID) -> GoalDetail:
    return queries.get_goal(context, goal_id)


@router.put("/{goal_id}")
def edit_goal(context: CurrentMember, write: Write, goal_id: UUID, body: GoalEdit) -> GoalDetail:
    write.apply_once(goal_id, lambda: service.edit_goal(context, goal_id, body))
    return queries.get_goal(context, goal_id)


@router.delete("/{goal_id}", status_code=204)
def delete_goal(context: CurrentMember, write: Write, goal_id: UUID) -> None:
    write.apply_once(goal_id, lambda: service.delete_goal(context, goal_id))


@router.get("/{goal_id}/children")
def list_goal_children(context: CurrentMember, page: PageQuery, goal_id: UUID) -> Page[GoalRead]:
    return queries.list_children(context, goal_id, page)


@router.get("/{goal_id}/updates")
def list_goal_updates(
    context: CurrentMember, page: PageQuery, goal_id: UUID
) -> Page[GoalUpdateRead]:
    return queries.list_updates(context, goal_id, page)


@router.post("/{goal_id}/updates", status_code=201)
def record_goal_value(
    context: CurrentMember, write: Write, goal_id: UUID, body: GoalUpdateCreate
) -> GoalDetail:
    write.apply_once(goal_id, lambda: updates.record_value(context, goal_id, body))
    return queries.get_goal(context, goal_id)


@router.put("/{goal_id}/primary")
def mark_primary_goal(context: CurrentMember, write: Write, goal_id: UUID) -> GoalDetail:
    write.apply_once(goal_id, lambda: service.set_primary(context, goal_id, is_primary=True))
    return queries.get_goal(context, goal_id)


@router.delete("/{goal_id}/primary")
def unmark_primary_goal(context: CurrentMember, write: Write, goal_id: UUID) -> GoalDetail:
    write.apply_once(goal_id, lambda: service.set_primary(context, goal_id, is_primary=False))
    return queries.get_goal(context, goal_id)
