"""What a reorganization does to Pulses, under SYSTEM_ROLE."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from throughline.core.sql import match_any
from throughline.models.goals import Goal
from throughline.models.organizations import Pair
from throughline.models.pulses import PulsePause, PulseSchedule, ScheduleQuestion, ScheduleRecipient


def stop_pair_pulses(session: Session, ended_pair_ids: Sequence[UUID]) -> None:
    """Removes the reports, and the questions about their goals, from the old managers' schedules.

    Requests that were already sent stay, and an open one can still be answered.
    """
    parameters = {"ids": list(ended_pair_ids)}
    session.execute(
        delete(ScheduleQuestion).where(
            match_any(Pair.id),
            ScheduleRecipient.pair_id == Pair.id,
            ScheduleQuestion.schedule_id == ScheduleRecipient.schedule_id,
            ScheduleQuestion.goal_id == Goal.id,
            Goal.owner_id == Pair.report_id,
        ),
        parameters,
    )
    for table in (ScheduleRecipient, PulsePause):
        session.execute(delete(table).where(match_any(table.pair_id)), parameters)


def end_manager_schedules(session: Session, manager_id: UUID) -> None:
    session.execute(
        update(PulseSchedule)
        .where(PulseSchedule.manager_id == manager_id)
        .values(next_send_date=None)
    )
