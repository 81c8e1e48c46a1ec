"""Read policies that admit the same rows with smaller plans.

PostgreSQL sets up every subquery of a policy for each use of the table in a statement, also when
no row reaches it. So each policy tests the common case first, and a rare case in a function.
"""

from alembic import op

from migrations.row_security import CALLER, CALLER_ORG, match_row

revision = "0007"
down_revision = "0006"

FUNCTIONS = """
CREATE FUNCTION is_in_pair(target_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER COST 10 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM pairs
        WHERE id = target_id AND current_membership_id() IN (manager_id, report_id)
    );
END $$;

CREATE FUNCTION is_following_task(target_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER COST 10 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM task_followers
        WHERE task_id = target_id AND membership_id = current_membership_id()
    );
END $$;

-- In PL/pgSQL, which keeps its plan. PostgreSQL plans an SQL function in every statement.
CREATE OR REPLACE FUNCTION is_public_goal(goal_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM goals WHERE id = goal_id AND pair_id IS NULL AND org_id = current_org_id()
    );
END $$;
"""


def match_caller(first: str, second: str) -> str:
    """IN would repeat the subquery of CALLER for each column."""
    return f"CASE {CALLER} WHEN {first} THEN true WHEN {second} THEN true ELSE false END"


def match_caller_above(column: str) -> str:
    return match_row("reporting_lines", f"ancestor_id = {CALLER} AND descendant_id = {column}")


IS_IN_REQUEST_PAIR = match_caller("manager_id", "recipient_id")
CAN_READ_ANSWERS = match_row("pulse_requests", f"id = request_id AND {IS_IN_REQUEST_PAIR}")
CAN_READ_PAIR = match_row("pairs", "id = pair_id")

# The insert policies make a pair item's owner, creator, followers and authors members of its pair.
READ_POLICIES = {
    "tasks": f"""
        {match_caller("owner_id", "creator_id")} OR CASE
            WHEN pair_id IS NOT NULL THEN is_in_pair(pair_id)
            ELSE {match_caller_above("owner_id")} OR is_following_task(id)
        END
    """,
    "task_followers": f"membership_id = {CALLER} OR {match_row('tasks', 'id = task_id')}",
    "goals": f"CASE WHEN pair_id IS NULL THEN org_id = {CALLER_ORG} ELSE is_in_pair(pair_id) END",
    "goal_updates": f"author_id = {CALLER} OR {match_row('goals', 'id = goal_id')}",
    "pulse_requests": f"{IS_IN_REQUEST_PAIR} OR {match_caller_above('manager_id')}",
    "pulse_questions": CAN_READ_ANSWERS,
    "pulse_summaries": CAN_READ_ANSWERS,
    "meetings": CAN_READ_PAIR,
    "meeting_series": CAN_READ_PAIR,
    "agenda_items": CAN_READ_PAIR,
}


def upgrade() -> None:
    op.execute(FUNCTIONS)
    for table, condition in READ_POLICIES.items():
        op.execute(f"ALTER POLICY member_select ON {table} USING ({condition})")
    op.execute("DROP FUNCTION list_followed_task_ids")
