"""Locks and subtree conditions for the task tree of a cascade."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Text,
    cast,
    select,
)
from sqlalchemy.orm import Session

from throughline.core.rows import acquire_advisory_lock
from throughline.models.tasks import Task

# Sorts after every character of a `cascade_path`.
PATH_UPPER_BOUND = "~"


def lock_cascade(session: Session, cascade_id: UUID) -> None:
    """Serializes the writes to one cascade. It must precede any row lock on its tasks."""
    acquire_advisory_lock(session, str(cascade_id))


def lock_organization_cascades(session: Session, org_id: UUID) -> None:
    """Keeps a new cascade from copying a reporting line that a reorganization is changing."""
    acquire_advisory_lock(session, str(org_id))


def is_in_subtree(task: type[Task], top: type[Task] | Task) -> ColumnElement[bool]:
    """Matches `top` and its descendants. `top` is a loaded row, or a table of an outer query."""
    # As a subquery, the bound stays an index condition under row-level security.
    upper_bound = (
        select(cast(top.cascade_path, Text).concat(PATH_UPPER_BOUND))
        .correlate_except(None)
        .scalar_subquery()
    )
    return (
        (task.cascade_id == top.cascade_id)
        & (task.cascade_path >= top.cascade_path)
        & (task.cascade_path < upper_bound)
    )
