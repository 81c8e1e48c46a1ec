"""Goal writes.

Locks are taken in this order: the organization's goal hierarchy, the owner's statistics row, then
goal rows. The statistics row serializes all writes to one owner's goals.
"""

from uuid import UUID

from babel.numbers import is_currency
from sqlalchemy import Uuid, bindparam, delete, select, update
from sqlalchemy.orm import aliased

from throughline.core.errors import InvalidFieldError, NotFoundError, require_permission
from throughline.core.member import MemberContext
from throughline.core.outbox import publish_event
from throughline.core.rows import acquire_advisory_lock, fetch_rows, insert_with_client_id
from throughline.goals.queries import CAN_SET_PRIMARY, IS_OWNER
from throughline.goals.schemas import GoalCreate, GoalEdit, GoalFields
from throughline.goals.values import normalize_value
from throughline.models.goals import Goal, GoalType
from throughline.models.organizations import Pair, ReportingLine
from throughline.organizations.service import check_item_owner
from throughline.teams.statistics import lock_statistics, recompute_statistics

GOAL_ID = bindparam("goal_id", type_=Uuid)
SELECT_OWNER_ID = select(Goal.owner_id).where(Goal.id == GOAL_ID)
RELOAD_GOAL = select(Goal).where(Goal.id == GOAL_ID).execution_options(populate_existing=True)
SELECT_CAN_SET_PRIMARY = select(CAN_SET_PRIMARY).where(Goal.id == GOAL_ID)
UPDATE_GOAL = update(Goal).where(Goal.id == GOAL_ID)
UNMARK_PRIMARY_GOAL = update(Goal).where(IS_OWNER, Goal.is_primary).values(is_primary=False)
SELECT_LINE_IDS = select(ReportingLine.ancestor_id).where(
    ReportingLine.descendant_id == bindparam("owner_id")
)

Ancestor = aliased(Goal)
PARENT = (
    select(Goal.id, Goal.parent_goal_id, Goal.pair_id).where(Goal.id == GOAL_ID).cte(recursive=True)
)
SELECT_LINEAGE = select(
    PARENT.union(
        select(Ancestor.id, Ancestor.parent_goal_id, Ancestor.pair_id).where(
            Ancestor.id == PARENT.c.parent_goal_id
        )
    )
)


def lock_hierarchy(context: MemberContext) -> None:
    """Without it, two concurrent edits could each pass the cycle check and form a cycle."""
    acquire_advisory_lock(context.session, f"goal hierarchy {context.org_id}")


def lock_goal(context: MemberContext, goal_id: UUID) -> Goal:
    """Returns the goal as it is once concurrent writes to its owner's goals have committed."""
    if owner_id := context.session.connection().scalar(SELECT_OWNER_ID, {"goal_id": goal_id}):
        lock_statistics(context.session, [owner_id])
    goal = context.session.scalar(RELOAD_GOAL, {"goal_id": goal_id})
    if goal is None:
        raise NotFoundError("Goal")
    return goal


def check_parent(context: MemberContext, goal_id: UUID, parent_goal_id: UUID) -> None:
    """Requires `lock_hierarchy`."""
    rows = fetch_rows(context.session, SELECT_LINEAGE, goal_id=parent_goal_id)
    lineage = {row.id: row for row in rows}
    parent = lineage.get(parent_goal_id)
    if parent is None:
        raise InvalidFieldError("parentGoalId", "unknown_goal", "parentGoalId is not a goal")
    if parent.pair_id is not None:
        raise InvalidFieldError("parentGoalId", "parent_not_public", "parentGoalId is private")
    if goal_id in lineage:
        raise InvalidFieldError(
            "parentGoalId", "parent_cycle", "parentGoalId is this goal or one of its descendants"
        )


def normalize_currency_code(goal_type: GoalType, currency_code: str | None) -> str | None:
    if goal_type != "currency":
        return None
    if currency_code is None:
        raise InvalidFieldError("currencyCode", "missing", "A currency goal needs currencyCode")
    if not is_currency(currency_code.upper()):
        raise InvalidFieldError("currencyCode", "unknown_currency", "currencyCode is not ISO 4217")
    return currency_code.upper()


def apply_fields(goal: Goal, fields: GoalFields) -> None:
    goal.name = fields.name
    goal.unit = fields.unit if goal.type == "number" and fields.unit else None
    goal.start_value = normalize_value(goal.type, fields.start_value, "startValue")
    goal.target_value = normalize_value(goal.type, fields.target_value, "targetValue")
    goal.due_date = fields.due_date
    goal.parent_goal_id = fields.parent_goal_id
    if goal.last_recorded_at is None:
        goal.current_value = goal.start_value


def publish_goal_update(context: MemberContext, goal: Goal) -> None:
    """A public goal's event goes up the reporting line, whose org charts count it."""
    if goal.pair_id is None:
        line_ids = context.session.connection().scalars(
            SELECT_LINE_IDS, {"owner_id": goal.owner_id}
        )
        recipient_ids = {goal.creator_id, *line_ids}
    else:
        pair = context.session.get_one(Pair, goal.pair_id)
        recipient_ids = {pair.manager_id, pair.report_id}
    publish_event(context.session, "goal:updated", goal.id, recipient_ids)


def create_goal(context: MemberContext, body: GoalCreate) -> None:
    check_item_owner(context, body.owner_id, body.pair_id)
    goal = Goal(
        id=body.id,
        org_id=context.org_id,
        type=body.type,
        currency_code=normalize_currency_code(body.type, body.currency_code),
        owner_id=body.owner_id,
        creator_id=context.membership_id,
        pair_id=body.pair_id,
        created_at=body.client_timestamp,
    )
    apply_fields(goal, body)
    if body.parent_goal_id:
        lock_hierarchy(context)
        check_parent(context, goal.id, body.parent_goal_id)
    lock_statistics(context.session, [goal.owner_id])
    insert_with_client_id(context.session, goal)
    recompute_statistics(context.session, [goal.owner_id])
    publish_goal_update(context, goal)


def edit_goal(context: MemberContext, goal_id: UUID, body: GoalEdit) -> None:
    if body.parent_goal_id:
        lock_hierarchy(context)
    goal = lock_goal(context, goal_id)
    require_permission(goal.creator_id == context.membership_id, "edit this goal")
    if body.parent_goal_id:
        check_parent(context, goal_id, body.parent_goal_id)
    apply_fields(goal, body)
    context.session.flush()
    publish_goal_update(context, goal)


def delete_goal(context: MemberContext, goal_id: UUID) -> None:
    lock_hierarchy(context)
    goal = lock_goal(context, goal_id)
    require_permission(goal.creator_id == context.membership_id, "delete this goal")
    publish_goal_update(context, goal)
    context.session.execute(delete(Goal).where(Goal.id == goal_id))
    recompute_statistics(context.session, [goal.owner_id])


def set_primary(context: MemberContext, goal_id: UUID, *, is_primary: bool) -> None:
    goal = lock_goal(context, goal_id)
    connection, parameters = context.session.connection(), {"goal_id": goal_id}
    is_permitted = connection.scalars(SELECT_CAN_SET_PRIMARY, parameters).one()
    require_permission(is_permitted, "mark this goal as primary")
    if is_primary:
        connection.execute(UNMARK_PRIMARY_GOAL)
    connection.execute(UPDATE_GOAL, parameters | {"is_primary": is_primary})
    publish_goal_update(context, goal)
