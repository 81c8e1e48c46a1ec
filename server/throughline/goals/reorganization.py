"""What a reorganization does to goals, under SYSTEM_ROLE."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from throughline.models.goals import Goal
from throughline.teams.statistics import lock_statistics, recompute_statistics


def transfer_public_goals(session: Session, membership_id: UUID, successor_id: UUID) -> None:
    """Moves a deactivated member's public goals. The successor keeps their own primary goal.

    Only a creator edits a goal, so each public goal that the member created passes to its owner.
    """
    affected_ids = [membership_id, successor_id]
    lock_statistics(session, affected_ids)
    update_public_goals = update(Goal).where(Goal.pair_id.is_(None))
    session.execute(
        update_public_goals.where(Goal.owner_id == membership_id).values(
            owner_id=successor_id, is_primary=False
        )
    )
    session.execute(
        update_public_goals.where(Goal.creator_id == membership_id).values(creator_id=Goal.owner_id)
    )
    recompute_statistics(session, affected_ids)
