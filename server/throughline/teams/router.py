from typing import Annotated
from uuid import UUID

from fastapi import Query

from throughline.auth.dependencies import CurrentMember
from throughline.core.pagination import PageQuery
from throughline.core.routing import create_router
from throughline.teams import org_chart, queries
from throughline.teams.schemas import OrgChartLevel, TeamRead

router = create_router("teams")


@router.get("/team")
def get_team(context: CurrentMember, page: PageQuery) -> TeamRead:
    return queries.get_team(context, page)


@router.get("/org-chart")
def get_org_chart(
    context: CurrentMember,
    page: PageQuery,
    lead_id: Annotated[UUID | None, Query(alias="leadId")] = None,
) -> OrgChartLevel:
    """Returns `leadId`, by default the caller, with a page of their direct reports."""
    return org_chart.get_org_chart_level(context, lead_id or context.membership_id, page)
