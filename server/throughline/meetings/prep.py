"""Assembles a meeting's prep summary, which is the same for both members of the pair."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, or_, select
from sqlalchemy.orm import Session, aliased

from throughline.core.errors import NotFoundError
from throughline.core.member import MemberContext
from throughline.core.rows import fetch_items
from throughline.goals.queries import list_pair_goals
from throughline.meetings.schemas import PrepSummary
from throughline.models.meetings import Meeting
from throughline.models.organizations import Pair, ReportingLine
from throughline.models.tasks import IS_UNFINISHED, Task, TaskFollower
from throughline.pulses.queries import list_pair_summaries
from throughline.tasks.queries import SELECT_TASKS
from throughline.tasks.schemas import TaskRead

MANAGER_ID = bindparam("manager_id", type_=Uuid)
REPORT_ID = bindparam("report_id", type_=Uuid)
Follower = aliased(TaskFollower)
Line = aliased(ReportingLine)

# Row security applies the caller's access only, and the caller can be the report.
MANAGER_READS_SHARED_TASK = or_(
    Task.creator_id == MANAGER_ID,
    exists().where(Line.ancestor_id == MANAGER_ID, Line.descendant_id == REPORT_ID),
    exists().where(Follower.task_id == Task.id, Follower.membership_id == MANAGER_ID),
)
SELECT_OPEN_TASKS = SELECT_TASKS.where(
    Task.owner_id == REPORT_ID,
    IS_UNFINISHED,
    (Task.pair_id == bindparam("pair_id")) | (Task.pair_id.is_(None) & MANAGER_READS_SHARED_TASK),
).order_by(Task.due_date, Task.id)
SELECT_PAIR = (
    select(Pair)
    .join(Meeting, Meeting.pair_id == Pair.id)
    .where(Meeting.id == bindparam("meeting_id"))
)


def list_open_tasks(session: Session, pair: Pair) -> list[TaskRead]:
    return fetch_items(
        session,
        SELECT_OPEN_TASKS,
        TaskRead,
        pair_id=pair.id,
        manager_id=pair.manager_id,
        report_id=pair.report_id,
    )


def build_prep_summary(context: MemberContext, meeting_id: UUID) -> PrepSummary:
    session = context.session
    pair = session.scalar(SELECT_PAIR, {"meeting_id": meeting_id})
    if pair is None:
        raise NotFoundError("Meeting")
    return PrepSummary(
        pulses=list_pair_summaries(session, pair),
        goals=list_pair_goals(session, pair),
        open_tasks=list_open_tasks(session, pair),
    )
