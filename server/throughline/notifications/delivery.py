"""Creates notifications. Features notify through `send_notifications`."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.outbox import publish_event
from throughline.core.rows import fetch_rows
from throughline.models.notifications import NotificationKind


def build_notification_insert(drafts_sql: str) -> TextClause:
    """`drafts_sql` selects a recipient ID, a resource ID, an actor ID and an occurrence."""
    return text(f"""
        INSERT INTO notifications
            (id, recipient_id, kind, resource_id, actor_id, deduplication_key, created_at)
        SELECT generate_ordered_uuid(), recipient_id, :kind, resource_id, actor_id,
            resource_id || ':' || occurrence, :now
        FROM ({drafts_sql}) AS draft (recipient_id, resource_id, actor_id, occurrence)
        JOIN memberships recipient ON recipient.id = draft.recipient_id AND recipient.active
        WHERE recipient_id IS DISTINCT FROM actor_id AND NOT EXISTS (
            SELECT FROM notification_opt_outs
            WHERE membership_id = draft.recipient_id AND kind = :kind
        )
        ORDER BY recipient_id
        ON CONFLICT DO NOTHING
        RETURNING recipient_id
    """)


# The subqueries hide the arrays' length, for which PostgreSQL would plan every run.
INSERT_NOTIFICATIONS = build_notification_insert("""
    SELECT * FROM unnest(
        (SELECT CAST(:recipient_ids AS uuid[])), (SELECT CAST(:resource_ids AS uuid[])),
        (SELECT CAST(:actor_ids AS uuid[])), (SELECT CAST(:occurrences AS text[]))
    )
""")


@dataclass(frozen=True)
class NotificationDraft:
    """A recipient gets one notification per kind, `resource_id` and `occurrence`."""

    recipient_id: UUID
    resource_id: UUID
    actor_id: UUID | None = None
    occurrence: str = ""


def send_notifications(
    session: Session, kind: NotificationKind, drafts: Sequence[NotificationDraft]
) -> None:
    """Each recipient must be a reader of the resource. The actor is never notified."""
    if not drafts:
        return
    parameters = {
        "recipient_ids": [draft.recipient_id for draft in drafts],
        "resource_ids": [draft.resource_id for draft in drafts],
        "actor_ids": [draft.actor_id for draft in drafts],
        "occurrences": [draft.occurrence for draft in drafts],
    }
    insert_notifications(session, kind, INSERT_NOTIFICATIONS, parameters)


def insert_notifications(
    session: Session,
    kind: NotificationKind,
    statement: TextClause,
    parameters: Mapping[str, object],
) -> None:
    """Runs a statement of `build_notification_insert`, for drafts that PostgreSQL selects."""
    with use_system_role(session):
        rows = fetch_rows(session, statement, kind=kind, now=get_now(), **parameters)
    publish_event(session, "notification:created", None, [row.recipient_id for row in rows])
