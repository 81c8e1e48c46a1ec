from datetime import datetime
from uuid import UUID

from throughline.core.pagination import Page
from throughline.core.schemas import Schema
from throughline.goals.schemas import GoalState
from throughline.organizations.schemas import Person


class StatusCounts(Schema):
    """Goals by latest confidence. A goal without updates is uncertain."""

    on_track: int
    uncertain: int
    at_risk: int


class TeamMember(Person):
    """Counts only the tasks and goals that the caller can read."""

    pair_id: UUID
    people_led_count: int
    open_task_count: int
    overdue_task_count: int
    last_pulse_at: datetime | None
    status_counts: StatusCounts


class TeamRead(Schema):
    report_count: int
    pending_approval_count: int
    status_counts: StatusCounts
    reports: Page[TeamMember]


class TeamFigures(StatusCounts):
    """Covers a lead and everyone below. `regularity` is 0 to 100, or null with no request due."""

    regularity: float | None


class TeamLead(Person):
    direct_report_count: int
    people_led_count: int
    primary_goal: GoalState | None


class OrgChartNode(TeamLead):
    figures: TeamFigures


class OrgChartLevel(Schema):
    """`breadcrumb` runs from the caller down to `lead`, and includes both."""

    breadcrumb: list[Person]
    lead: OrgChartNode
    children: Page[OrgChartNode]
