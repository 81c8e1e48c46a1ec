"""Keeps `member_statistics` equal to the rows from which it derives.

A writer locks the row, changes the member's goals or Pulses, and recomputes the row in a later
statement, whose snapshot includes every earlier writer's commit. A row holds one member's own
counts, so an everyday write locks one row and none up the reporting line.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.database import use_system_role

REGULARITY_PERIOD = timedelta(days=56)

COLUMNS = "on_track_count, uncertain_count, at_risk_count, due_pulse_count, answered_pulse_count"

# The values of COLUMNS for the outer query's `membership_id`.
SELECT_COUNTS = """
    SELECT * FROM (
        SELECT count(*) FILTER (WHERE confidence = 'on_track'),
            count(*) FILTER (WHERE coalesce(confidence, 'uncertain') = 'uncertain'),
            count(*) FILTER (WHERE confidence = 'at_risk')
        FROM goals WHERE owner_id = membership_id AND pair_id IS NULL
    ) goal_counts, (
        SELECT count(*), count(submitted_at) FROM pulse_requests
        WHERE recipient_id = membership_id AND due_at > :period_start AND due_at <= :now
    ) pulse_counts
"""

# Only a reorganization changes it, and its cost grows with the team, so everyday writes skip it.
COUNT_PEOPLE = """
    SELECT count(*) FROM reporting_lines WHERE ancestor_id = membership_id AND depth > 0
"""

# The subquery hides the array's length, for which PostgreSQL would plan every run.
IS_LISTED = "membership_id = ANY(CAST((SELECT CAST(:membership_ids AS uuid[])) AS uuid[]))"

# DO UPDATE locks an existing row even though its condition is false.
LOCK_ROWS = text("""
    INSERT INTO member_statistics (membership_id)
    SELECT DISTINCT id FROM unnest(CAST(:membership_ids AS uuid[])) AS id ORDER BY id
    ON CONFLICT (membership_id) DO UPDATE SET on_track_count = 0 WHERE false
""")

RECOMPUTE_ROWS = text(f"""
    UPDATE member_statistics SET ({COLUMNS}) = ({SELECT_COUNTS})
    WHERE {IS_LISTED}
""")

RECOUNT_PEOPLE = text(f"""
    UPDATE member_statistics SET people_led_count = ({COUNT_PEOPLE})
    WHERE {IS_LISTED}
""")

SELECT_STALE_IDS = text(f"""
    SELECT membership_id
    FROM (SELECT id AS membership_id FROM memberships WHERE org_id = :org_id AND active) member
    LEFT JOIN member_statistics USING (membership_id)
    WHERE (({COLUMNS}) = ({SELECT_COUNTS}) AND people_led_count = ({COUNT_PEOPLE})) IS NOT TRUE
    ORDER BY membership_id
""")

SELECT_UNLOCKED_IDS = text(f"""
    SELECT membership_id FROM member_statistics
    WHERE {IS_LISTED} FOR NO KEY UPDATE SKIP LOCKED
""")

INSERT_MISSING_ROWS = text("""
    INSERT INTO member_statistics (membership_id)
    SELECT id FROM unnest(CAST(:membership_ids AS uuid[])) AS id ORDER BY id
    ON CONFLICT DO NOTHING
""")


def get_period() -> dict[str, datetime]:
    now = get_now()
    return {"now": now, "period_start": now - REGULARITY_PERIOD}


def lock_statistics(session: Session, membership_ids: Sequence[UUID]) -> None:
    """Locks in ID order and creates missing rows."""
    with use_system_role(session):
        session.connection().execute(LOCK_ROWS, {"membership_ids": list(membership_ids)})


def recompute_statistics(session: Session, membership_ids: Sequence[UUID]) -> None:
    """The transaction must hold the locks of these rows."""
    with use_system_role(session):
        parameters = {"membership_ids": list(membership_ids), **get_period()}
        session.connection().execute(RECOMPUTE_ROWS, parameters)


def rebuild_locked_rows(session: Session, membership_ids: Sequence[UUID]) -> None:
    recompute_statistics(session, membership_ids)
    session.execute(RECOUNT_PEOPLE, {"membership_ids": list(membership_ids)})


def find_stale_member_ids(session: Session, org_id: UUID) -> list[UUID]:
    """Returns the active members whose row is missing or outdated. Runs under SYSTEM_ROLE."""
    return list(session.scalars(SELECT_STALE_IDS, {"org_id": org_id, **get_period()}))


def refresh_unlocked_statistics(session: Session, membership_ids: Sequence[UUID]) -> None:
    """Skips rows that a writer holds, and so cannot deadlock. Runs under SYSTEM_ROLE."""
    parameters = {"membership_ids": list(membership_ids)}
    session.execute(INSERT_MISSING_ROWS, parameters)
    rebuild_locked_rows(session, session.scalars(SELECT_UNLOCKED_IDS, parameters).all())
