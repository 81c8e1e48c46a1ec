"""Reads goals, each list in one query."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.orm import Session, aliased

from throughline.core.errors import NotFoundError
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.core.rows import fetch_item, fetch_items
from throughline.core.sql import (
    aggregate_json,
    build_json_object,
    cache_by_identity,
    inline_number,
    label_columns,
)
from throughline.goals.schemas import GoalDetail, GoalRead, GoalUpdateRead
from throughline.models.goals import Goal, GoalUpdate
from throughline.models.organizations import Pair
from throughline.organizations.queries import has_direct_reports, select_pair_partner, select_person

NESTED_CHILD_LIMIT = 5
RECENT_UPDATE_LIMIT = 30

Columns = dict[str, SQLColumnExpression[Any]]

Child = aliased(Goal)
Parent = aliased(Goal)

IS_OWNER = Goal.owner_id == CURRENT_MEMBERSHIP_ID
IS_CREATOR = Goal.creator_id == CURRENT_MEMBERSHIP_ID
IS_PUBLIC = Goal.pair_id.is_(None)

GOAL_SORT_KEY = (Goal.due_date, Goal.id)
UPDATE_SORT_KEY = (GoalUpdate.recorded_at, GoalUpdate.received_at, GoalUpdate.id)
NEWEST_UPDATE_FIRST = [column.desc() for column in UPDATE_SORT_KEY]


def get_state_columns(goal: type[Goal]) -> Columns:
    """The fields of GoalState. Values are text, because a JSON number is parsed as a float."""
    return {
        "id": goal.id,
        "name": goal.name,
        "type": goal.type,
        "unit": goal.unit,
        "currency_code": goal.currency_code,
        "start_value": cast(goal.start_value, Text),
        "target_value": cast(goal.target_value, Text),
        "current_value": cast(goal.current_value, Text),
        "confidence": goal.confidence,
        "progress": goal.progress,
    }


def select_goal_state(*conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Selects the JSON of the GoalState of the one `Goal` that meets `conditions`, or NULL."""
    state = build_json_object(**get_state_columns(Goal))
    return select(state).where(*conditions).correlate_except(Goal).scalar_subquery()


def get_row_columns(goal: type[Goal]) -> Columns:
    child = aliased(Goal)
    child_count = (
        select(func.count())
        .where(child.parent_goal_id == goal.id, child.pair_id.is_(None))
        .correlate_except(child)
    )
    return get_state_columns(goal) | {
        "due_date": goal.due_date,
        "owner": select_person(goal.owner_id),
        "is_primary": goal.is_primary,
        "child_count": child_count.scalar_subquery(),
    }


FIRST_CHILDREN = (
    select(build_json_object(**get_row_columns(Child)).label("item"), Child.due_date, Child.id)
    .where(Child.parent_goal_id == Goal.id, Child.pair_id.is_(None))
    .order_by(Child.due_date, Child.id)
    .limit(inline_number(NESTED_CHILD_LIMIT))
    .correlate(Goal)
    .subquery()
)

CHILDREN = select(
    aggregate_json(FIRST_CHILDREN.c.item, FIRST_CHILDREN.c.due_date, FIRST_CHILDREN.c.id)
)

PARENT = (
    select(build_json_object(id=Parent.id, name=Parent.name))
    .where(Parent.id == Goal.parent_goal_id)
    .correlate(Goal)
)

# A LIMIT applies after the window, and a page's cursor removes only later updates.
PREVIOUS_VALUE = func.lead(GoalUpdate.value).over(order_by=NEWEST_UPDATE_FIRST)

UPDATE_COLUMNS: Columns = {
    "id": GoalUpdate.id,
    "value": cast(GoalUpdate.value, Text),
    "change": cast(GoalUpdate.value - func.coalesce(PREVIOUS_VALUE, Goal.start_value), Text),
    "confidence": GoalUpdate.confidence,
    "comment": GoalUpdate.comment,
    "author": select_person(GoalUpdate.author_id),
    "recorded_at": GoalUpdate.recorded_at,
}

RECENT_UPDATES = (
    select(build_json_object(**UPDATE_COLUMNS).label("item"), *UPDATE_SORT_KEY)
    .where(GoalUpdate.goal_id == Goal.id)
    .order_by(*NEWEST_UPDATE_FIRST)
    .limit(inline_number(RECENT_UPDATE_LIMIT))
    .correlate(Goal)
    .subquery()
)

UPDATES = select(
    aggregate_json(
        RECENT_UPDATES.c.item, *(RECENT_UPDATES.c[column.key].desc() for column in UPDATE_SORT_KEY)
    )
)

UPDATE_COUNT = select(func.count()).where(GoalUpdate.goal_id == Goal.id).correlate(Goal)

CAN_SET_PRIMARY = IS_OWNER & IS_PUBLIC & (Goal.is_primary | has_direct_reports(Goal.owner_id))
PERMISSIONS = build_json_object(
    can_record_value=IS_OWNER,
    can_edit=IS_CREATOR,
    can_delete=IS_CREATOR,
    can_set_primary=CAN_SET_PRIMARY,
)

SELECT_GOALS = select(
    *label_columns(get_row_columns(Goal)),
    Goal.pair_id,
    Goal.last_recorded_at,
    select_pair_partner(Goal.pair_id).label("pair_partner"),
    PARENT.label("parent"),
    CHILDREN.label("children"),
)

SELECT_DETAILS = SELECT_GOALS.add_columns(
    Goal.created_at,
    select_person(Goal.creator_id).label("creator"),
    UPDATES.label("updates"),
    UPDATE_COUNT.label("update_count"),
    PERMISSIONS.label("permissions"),
)

SELECT_GOAL = cache_by_identity(SELECT_DETAILS.where(Goal.id == bindparam("goal_id")))
SELECT_OWN_GOALS = SELECT_DETAILS.where(IS_OWNER).order_by(
    Goal.is_primary.desc(), Goal.due_date, Goal.id
)

SELECT_PAIR_GOALS = SELECT_GOALS.where(
    Goal.owner_id == bindparam("report_id"), IS_PUBLIC | (Goal.pair_id == bindparam("pair_id"))
).order_by(Goal.due_date, Goal.id)


SELECT_CHILDREN = SELECT_GOALS.where(Goal.parent_goal_id == bindparam("goal_id"), IS_PUBLIC)
SELECT_UPDATES = select(*label_columns(UPDATE_COLUMNS), GoalUpdate.received_at).where(
    Goal.id == bindparam("goal_id"), GoalUpdate.goal_id == Goal.id
)


def get_goal(context: MemberContext, goal_id: UUID) -> GoalDetail:
    return fetch_item(context.session, SELECT_GOAL, GoalDetail, "Goal", goal_id=goal_id)


def list_pair_goals(session: Session, pair: Pair) -> list[GoalRead]:
    """Returns the report's goals that both members of `pair` can read, under any role."""
    return fetch_items(
        session, SELECT_PAIR_GOALS, GoalRead, report_id=pair.report_id, pair_id=pair.id
    )


def check_goal_readable(context: MemberContext, goal_id: UUID) -> None:
    if context.session.get(Goal, goal_id) is None:
        raise NotFoundError("Goal")


def list_children(context: MemberContext, goal_id: UUID, page: PageRequest) -> Page[GoalRead]:
    check_goal_readable(context, goal_id)
    return fetch_page(
        context.session, SELECT_CHILDREN, GoalRead, page, sort_key=GOAL_SORT_KEY, goal_id=goal_id
    )


def list_updates(context: MemberContext, goal_id: UUID, page: PageRequest) -> Page[GoalUpdateRead]:
    check_goal_readable(context, goal_id)
    return fetch_page(
        context.session,
        SELECT_UPDATES,
        GoalUpdateRead,
        page,
        sort_key=UPDATE_SORT_KEY,
        descending=True,
        goal_id=goal_id,
    )
