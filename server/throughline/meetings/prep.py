"""Assembles a meeting's prep summary, which is the same for both members of the pair."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.orm import Session, aliased

from throughline.core.errors import NotFoundError
from throughline.core.member import MemberContext
from throughline.goals.queries import list_pair_goals
from throughline.meetings.schemas import PrepSummary
from throughline.models.meetings import Meeting
from throughline.models.organizations import Pair, ReportingLine
from throughline.models.tasks import IS_UNFINISHED, Task, TaskFollower
from throughline.pulses.queries import list_pair_summaries
from throughline.tasks.queries import SELECT_TASKS
from throughline.tasks.schemas import TaskRead


def match_tasks_readable_by_manager(pair: Pair) -> ColumnElement[bool]:
    """Row security applies the caller's access only, and the caller can be the report."""
    follower, line = aliased(TaskFollower), aliased(ReportingLine)
    reads_shared_task = or_(
        Task.creator_id == pair.manager_id,
        exists().where(follower.task_id == Task.id, follower.membership_id == pair.manager_id),
        exists().where(line.ancestor_id == pair.manager_id, line.descendant_id == pair.report_id),
    )
    return (Task.pair_id == pair.id) | (Task.pair_id.is_(None) & reads_shared_task)


def list_open_tasks(session: Session, pair: Pair) -> list[TaskRead]:
    statement = SELECT_TASKS.where(
        Task.owner_id == pair.report_id, IS_UNFINISHED, match_tasks_readable_by_manager(pair)
    ).order_by(Task.due_date, Task.id)
    return [TaskRead.model_validate(row) for row in session.execute(statement)]


def build_prep_summary(context: MemberContext, meeting_id: UUID) -> PrepSummary:
    session = context.session
    pair = session.scalar(
        select(Pair).join(Meeting, Meeting.pair_id == Pair.id).where(Meeting.id == meeting_id)
    )
    if pair is None:
        raise NotFoundError("Meeting")
    return PrepSummary(
        pulses=list_pair_summaries(session, pair),
        goals=list_pair_goals(session, pair),
        open_tasks=list_open_tasks(session, pair),
    )
