"""Lists and searches the caller's, the team's and the public goals."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Integer, Select, Uuid, bindparam, case, func, or_, select, union
from sqlalchemy.orm import aliased

from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import Page, PageRequest, decode_cursor, fetch_page
from throughline.core.sql import build_contains_pattern
from throughline.goals.queries import GOAL_SORT_KEY, IS_OWNER, IS_PUBLIC, SELECT_GOALS
from throughline.goals.schemas import GoalRead, GoalScope
from throughline.models.goals import Goal
from throughline.models.organizations import Membership, Pair
from throughline.organizations.queries import has_direct_reports

Caller = aliased(Membership)
TeamGoal = aliased(Goal)

# A manager's team is the direct reports; anyone else's is the manager and the peers.
LEAD_ID = (
    select(
        case(
            (has_direct_reports(Caller.id), Caller.id),
            else_=func.coalesce(Caller.manager_id, Caller.id),
        )
    )
    .where(Caller.id == CURRENT_MEMBERSHIP_ID)
    .scalar_subquery()
)
TEAM_MEMBER_IDS = select(Membership.id).where(
    or_(Membership.manager_id == LEAD_ID, Membership.id == LEAD_ID), Membership.active
)
PAIR_IDS = select(Pair.id).where(
    or_(Pair.manager_id == CURRENT_MEMBERSHIP_ID, Pair.report_id == CURRENT_MEMBERSHIP_ID)
)
# Private goals that a pair partner owns are included for both.
TEAM_GOAL_IDS = union(
    select(TeamGoal.id).where(TeamGoal.owner_id.in_(TEAM_MEMBER_IDS)),
    select(TeamGoal.id).where(TeamGoal.pair_id.in_(PAIR_IDS)),
)
FOUND_GOAL_IDS = select(
    func.search_public_goals(
        bindparam("pattern"),
        bindparam("after_due_date", type_=Date),
        bindparam("after_id", type_=Uuid),
        bindparam("row_limit", type_=Integer),
    )
)
SELECT_FOUND_GOALS = SELECT_GOALS.where(Goal.id.in_(FOUND_GOAL_IDS))


@cache
def build_list_statement(
    scope: GoalScope, has_owner: bool, has_search: bool
) -> Select[*tuple[Any, ...]]:
    statement = SELECT_GOALS
    if scope == "team":
        statement = statement.where(Goal.id.in_(TEAM_GOAL_IDS), ~IS_OWNER)
    elif scope == "public":
        statement = statement.where(Goal.org_id == bindparam("org_id"), IS_PUBLIC)
    if scope == "mine" or has_owner:
        statement = statement.where(Goal.owner_id == bindparam("owner_id"))
    elif scope == "public":
        statement = statement.where(Goal.parent_goal_id.is_(None))
    return statement.where(Goal.name.ilike(bindparam("pattern"))) if has_search else statement


def search_public_goals(context: MemberContext, page: PageRequest, search: str) -> Page[GoalRead]:
    due_date, goal_id = decode_cursor(page.cursor, GOAL_SORT_KEY) if page.cursor else (None, None)
    return fetch_page(
        context.session,
        SELECT_FOUND_GOALS,
        GoalRead,
        page,
        sort_key=GOAL_SORT_KEY,
        pattern=build_contains_pattern(search),
        after_due_date=due_date,
        after_id=goal_id,
        row_limit=page.limit + 1,
    )


def list_goals(
    context: MemberContext,
    page: PageRequest,
    *,
    scope: GoalScope,
    owner_id: UUID | None,
    search: str,
) -> Page[GoalRead]:
    """Sorts by due date. The unfiltered public list holds only the goals without a parent."""
    if scope == "public" and search and owner_id is None:
        return search_public_goals(context, page, search)
    return fetch_page(
        context.session,
        build_list_statement(scope, owner_id is not None, bool(search)),
        GoalRead,
        page,
        sort_key=GOAL_SORT_KEY,
        org_id=context.org_id,
        owner_id=owner_id or context.membership_id,
        pattern=build_contains_pattern(search),
    )
