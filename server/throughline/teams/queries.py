"""Reads the Team screen."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select

from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import PageRequest, fetch_page
from throughline.core.sql import build_json_object, inline_number
from throughline.models.goals import Goal
from throughline.models.organizations import Membership, Pair, ReportingLine
from throughline.models.pulses import PulseRequest
from throughline.models.tasks import IS_UNFINISHED, Task
from throughline.models.teams import MemberStatistics
from throughline.teams.schemas import TeamMember, TeamRead

MEMBER_SORT_KEY = (Membership.display_name, Membership.id)
IS_DIRECT_REPORT = (Membership.manager_id == CURRENT_MEMBERSHIP_ID) & Membership.active

STATUS_COUNTS = build_json_object(
    on_track=func.count().filter(Goal.confidence == "on_track"),
    uncertain=func.count().filter(func.coalesce(Goal.confidence, "uncertain") == "uncertain"),
    at_risk=func.count().filter(Goal.confidence == "at_risk"),
)

# The live count serves a manager whose statistics have not been computed yet.
PEOPLE_LED_COUNT = func.coalesce(
    select(func.nullif(MemberStatistics.people_led_count, 0))
    .where(MemberStatistics.membership_id == Membership.id)
    .correlate(Membership)
    .scalar_subquery(),
    select(func.count())
    .where(ReportingLine.ancestor_id == Membership.id, ReportingLine.depth > 0)
    .correlate(Membership)
    .scalar_subquery(),
)

LAST_PULSE_AT = (
    select(PulseRequest.submitted_at)
    .where(
        PulseRequest.recipient_id == Membership.id,
        PulseRequest.pair_id == Pair.id,
        PulseRequest.submitted_at.is_not(None),
    )
    .order_by(PulseRequest.submitted_at.desc())
    .limit(inline_number(1))
    .correlate(Membership, Pair)
)


def count_unfinished_tasks(*conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    return (
        select(func.count())
        .where(Task.owner_id == Membership.id, IS_UNFINISHED, *conditions)
        .correlate(Membership)
        .scalar_subquery()
    )


SELECT_REPORTS = (
    select(Membership.id, Membership.display_name)
    .join(Pair, (Pair.report_id == Membership.id) & Pair.ended_at.is_(None))
    .where(IS_DIRECT_REPORT)
)

SELECT_TEAM_MEMBERS = SELECT_REPORTS.add_columns(
    Pair.id.label("pair_id"),
    PEOPLE_LED_COUNT.label("people_led_count"),
    count_unfinished_tasks().label("open_task_count"),
    count_unfinished_tasks(Task.due_date < bindparam("today")).label("overdue_task_count"),
    LAST_PULSE_AT.label("last_pulse_at"),
    select(STATUS_COUNTS)
    .where(Goal.owner_id == Membership.id)
    .correlate(Membership)
    .label("status_counts"),
)

SELECT_TOTALS = select(
    func.count(Membership.id).label("report_count"),
    func.coalesce(func.sum(count_unfinished_tasks(Task.status == "pending_approval")), 0).label(
        "pending_approval_count"
    ),
    select(STATUS_COUNTS)
    .where(Goal.owner_id == Membership.id, IS_DIRECT_REPORT)
    .correlate(None)
    .label("status_counts"),
).where(IS_DIRECT_REPORT)


def get_team(context: MemberContext, page: PageRequest) -> TeamRead:
    totals = context.session.execute(SELECT_TOTALS).one()
    return TeamRead(
        report_count=totals.report_count,
        pending_approval_count=totals.pending_approval_count,
        status_counts=totals.status_counts,
        reports=fetch_page(
            context.session,
            SELECT_TEAM_MEMBERS,
            TeamMember,
            page,
            sort_key=MEMBER_SORT_KEY,
            today=context.today,
        ),
    )
