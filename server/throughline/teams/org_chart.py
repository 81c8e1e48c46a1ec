"""Reads one level of the org chart by adding up per-member statistics."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, text
from sqlalchemy.orm import aliased

from throughline.core.errors import NotFoundError
from throughline.core.member import MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.goals.queries import select_goal_state
from throughline.models.goals import Goal
from throughline.models.organizations import Membership, ReportingLine
from throughline.organizations.queries import is_caller_at_or_above
from throughline.organizations.schemas import Person
from throughline.teams.queries import MEMBER_SORT_KEY, PEOPLE_LED_COUNT
from throughline.teams.schemas import OrgChartLevel, OrgChartNode, TeamFigures, TeamLead

Report = aliased(Membership)

NO_FIGURES = TeamFigures(on_track=0, uncertain=0, at_risk=0, regularity=None)

SELECT_FIGURES = text("""
    SELECT * FROM sum_team_statistics(:lead_id) WHERE node_id = ANY(CAST(:node_ids AS uuid[]))
""")

DIRECT_REPORT_COUNT = (
    select(func.count())
    .where(Report.manager_id == Membership.id, Report.active)
    .correlate(Membership)
)

SELECT_LEADS = select(
    Membership.id,
    Membership.display_name,
    DIRECT_REPORT_COUNT.label("direct_report_count"),
    PEOPLE_LED_COUNT.label("people_led_count"),
    select_goal_state(Goal.owner_id == Membership.id, Goal.is_primary.expression).label(
        "primary_goal"
    ),
)

SELECT_LEAD = SELECT_LEADS.where(Membership.id == bindparam("lead_id"))

SELECT_DIRECT_REPORTS = SELECT_LEADS.where(
    Membership.manager_id == bindparam("lead_id"), Membership.active
)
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
    lead = TeamLead.model_validate(session.execute(SELECT_LEAD, {"lead_id": lead_id}).one())
    reports = fetch_page(
        session, SELECT_DIRECT_REPORTS, TeamLead, page, sort_key=MEMBER_SORT_KEY, lead_id=lead_id
    )
    people = [lead, *reports.items]
    rows = session.execute(
        SELECT_FIGURES, {"lead_id": lead_id, "node_ids": [person.id for person in people]}
    )
    figures = {row.node_id: TeamFigures.model_validate(row) for row in rows}
    lead_node, *child_nodes = (
        OrgChartNode(**dict(person), figures=figures.get(person.id, NO_FIGURES))
        for person in people
    )
    return OrgChartLevel(
        breadcrumb=[Person.model_validate(row) for row in breadcrumb],
        lead=lead_node,
        children=Page(items=child_nodes, next_cursor=reports.next_cursor),
    )
