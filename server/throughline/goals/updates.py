"""Records a goal's values."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select, update

from throughline.core.errors import require_permission
from throughline.core.member import MemberContext
from throughline.core.rows import insert_with_client_id
from throughline.core.sql import inline_number, match_any
from throughline.goals.queries import NEWEST_UPDATE_FIRST
from throughline.goals.schemas import GoalUpdateCreate
from throughline.goals.service import lock_goal, publish_goal_update
from throughline.goals.values import normalize_value
from throughline.models.goals import Confidence, Goal, GoalUpdate
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.organizations.service import find_reading_manager
from throughline.teams.statistics import recompute_statistics


def select_latest(column: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    updates = select(column).where(GoalUpdate.goal_id == Goal.id).correlate(Goal)
    return updates.order_by(*NEWEST_UPDATE_FIRST).limit(inline_number(1)).scalar_subquery()


COPY_LATEST_UPDATES = (
    update(Goal)
    .where(match_any(Goal.id))
    .values(
        current_value=func.coalesce(select_latest(GoalUpdate.value), Goal.start_value),
        confidence=select_latest(GoalUpdate.confidence),
        last_recorded_at=select_latest(GoalUpdate.recorded_at),
    )
)


def apply_latest_updates(context: MemberContext, goals: Sequence[Goal]) -> None:
    """Updates the rows, and not `goals`. The caller recomputes the owner's statistics."""
    context.session.flush()
    context.session.connection().execute(COPY_LATEST_UPDATES, {"ids": [goal.id for goal in goals]})
    for goal in goals:
        publish_goal_update(context, goal)


def alert_if_at_risk(
    context: MemberContext, goal: Goal, update_id: UUID, confidence: Confidence | None
) -> None:
    if confidence != "at_risk":
        return
    if manager_id := find_reading_manager(context.session, goal.owner_id, goal.pair_id):
        alert = NotificationDraft(manager_id, goal.id, context.membership_id, str(update_id))
        send_notifications(context.session, "goal_at_risk", [alert])


def record_value(context: MemberContext, goal_id: UUID, body: GoalUpdateCreate) -> None:
    goal = lock_goal(context, goal_id)
    require_permission(goal.owner_id == context.membership_id, "record a value for this goal")
    goal_update = GoalUpdate(
        id=body.id,
        goal_id=goal_id,
        value=normalize_value(goal.type, body.value, "value"),
        confidence=body.confidence,
        comment=body.comment,
        author_id=context.membership_id,
        recorded_at=body.client_timestamp,
    )
    insert_with_client_id(context.session, goal_update)
    apply_latest_updates(context, [goal])
    alert_if_at_risk(context, goal, goal_update.id, goal_update.confidence)
    recompute_statistics(context.session, [goal.owner_id])
