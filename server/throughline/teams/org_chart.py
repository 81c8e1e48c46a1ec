"""Reads one level of the org chart by adding up per-member statistics."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import aliased

from throughline.core.errors import NotFoundError
from throughline.core.member import MemberContext
from throughline.core.pagination import PageRequest, fetch_page
from throughline.core.sql import build_json_object
from throughline.goals.queries import select_goal_state
from throughline.models.goals import Goal
from throughline.models.organizations import Membership, ReportingLine
from throughline.models.teams import MemberStatistics
from throughline.organizations.queries import is_caller_at_or_above
from throughline.organizations.schemas import Person
from throughline.teams.queries import MEMBER_SORT_KEY, PEOPLE_LED_COUNT
from throughline.teams.schemas import OrgChartLevel, OrgChartNode

Report = aliased(Membership)

FIGURES = (
    select(
        build_json_object(
            on_track=func.coalesce(func.sum(MemberStatistics.on_track_count), 0),
            uncertain=func.coalesce(func.sum(MemberStatistics.uncertain_count), 0),
            at_risk=func.coalesce(func.sum(MemberStatistics.at_risk_count), 0),
            regularity=func.sum(MemberStatistics.answered_pulse_count)
            * 100
            / func.nullif(func.sum(MemberStatistics.due_pulse_count), 0),
        )
    )
    .where(
        ReportingLine.ancestor_id == Membership.id,
        ReportingLine.descendant_id == MemberStatistics.membership_id,
    )
    .correlate(Membership)
)

DIRECT_REPORT_COUNT = (
    select(func.count())
    .where(Report.manager_id == Membership.id, Report.active)
    .correlate(Membership)
)

SELECT_NODES = select(
    Membership.id,
    Membership.display_name,
    DIRECT_REPORT_COUNT.label("direct_report_count"),
    PEOPLE_LED_COUNT.label("people_led_count"),
    select_goal_state(Goal.owner_id == Membership.id, Goal.is_primary.expression).label(
        "primary_goal"
    ),
    FIGURES.label("figures"),
)

SELECT_LEAD = SELECT_NODES.where(Membership.id == bindparam("lead_id"))

SELECT_BREADCRUMB = (
    select(Membership.id, Membership.display_name)
    .join(ReportingLine, ReportingLine.ancestor_id == Membership.id)
    .where(
        ReportingLine.descendant_id == bindparam("lead_id"), is_caller_at_or_above(Membership.id)
    )
    .order_by(ReportingLine.depth.desc())
)


def get_org_chart_level(context: MemberContext, lead_id: UUID, page: PageRequest) -> OrgChartLevel:
    """A lead who is not the caller or below the caller is not found."""
    session = context.session
    breadcrumb = session.execute(SELECT_BREADCRUMB, {"lead_id": lead_id}).all()
    if not breadcrumb:
        raise NotFoundError("Team")
    children = SELECT_NODES.where(Membership.manager_id == lead_id, Membership.active)
    return OrgChartLevel(
        breadcrumb=[Person.model_validate(row) for row in breadcrumb],
        lead=OrgChartNode.model_validate(session.execute(SELECT_LEAD, {"lead_id": lead_id}).one()),
        children=fetch_page(session, children, OrgChartNode, page, sort_key=MEMBER_SORT_KEY),
    )
