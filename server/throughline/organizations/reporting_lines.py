"""Derives the closure table and the pairs from `Membership.manager_id`, under SYSTEM_ROLE."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.models.organizations import Membership

MAX_REPORTING_LEVELS = 50

SELECT_DESCENDANTS = text("""
    SELECT descendant_id FROM reporting_lines WHERE ancestor_id = ANY(CAST(:ids AS uuid[]))
""")

SELECT_ANCESTORS = text("""
    SELECT DISTINCT ancestor_id FROM reporting_lines WHERE descendant_id = ANY(CAST(:ids AS uuid[]))
""")

DELETE_LINES = text("""
    DELETE FROM reporting_lines WHERE descendant_id = ANY(CAST(:ids AS uuid[]))
""")

INSERT_LINES = text("""
    WITH RECURSIVE line AS (
        SELECT id AS ancestor_id, id AS descendant_id, manager_id, 0 AS depth
        FROM memberships WHERE id = ANY(CAST(:ids AS uuid[])) AND active
        UNION ALL
        SELECT manager.id, line.descendant_id, manager.manager_id, line.depth + 1
        FROM line JOIN memberships manager ON manager.id = line.manager_id
        WHERE line.depth < :max_levels
    )
    INSERT INTO reporting_lines (ancestor_id, descendant_id, org_id, depth)
    SELECT ancestor_id, descendant_id, :org_id, depth FROM line
""")

END_STALE_PAIRS = text("""
    UPDATE pairs SET ended_at = :now
    FROM memberships report
    WHERE report.id = ANY(CAST(:ids AS uuid[])) AND report.id = pairs.report_id
        AND pairs.ended_at IS NULL
        AND (NOT report.active OR report.manager_id IS DISTINCT FROM pairs.manager_id)
    RETURNING pairs.id
""")

START_MISSING_PAIRS = text("""
    INSERT INTO pairs (id, org_id, manager_id, report_id, started_at)
    SELECT gen_random_uuid(), org_id, manager_id, id, :now
    FROM memberships WHERE id = ANY(CAST(:ids AS uuid[])) AND active AND manager_id IS NOT NULL
    ON CONFLICT (report_id) WHERE ended_at IS NULL DO NOTHING
""")


def find_members_at_or_above(session: Session, membership_ids: Collection[UUID]) -> set[UUID]:
    return set(session.scalars(SELECT_ANCESTORS, {"ids": list(membership_ids)}))


def sync_reporting_lines(
    session: Session, org_id: UUID, changed_ids: Collection[UUID] | None = None
) -> list[UUID]:
    """Returns the IDs of the pairs that ended. The memberships must hold no reporting cycle.

    `changed_ids` limits the work to those members and the people who were below them.
    """
    session.flush()
    if changed_ids is None:
        ids = set(session.scalars(select(Membership.id).where(Membership.org_id == org_id)))
    else:
        ids = {*changed_ids, *session.scalars(SELECT_DESCENDANTS, {"ids": list(changed_ids)})}
    parameters = {
        "ids": list(ids),
        "org_id": org_id,
        "now": get_now(),
        "max_levels": MAX_REPORTING_LEVELS,
    }
    session.execute(DELETE_LINES, parameters)
    session.execute(INSERT_LINES, parameters)
    ended_pair_ids = list(session.scalars(END_STALE_PAIRS, parameters))
    session.execute(START_MISSING_PAIRS, parameters)
    return ended_pair_ids
