"""Alerts managers about tasks that have become overdue."""

from sqlalchemy import text
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.runtime import Runtime
from throughline.models.tasks import IS_UNALERTED
from throughline.notifications.delivery import NotificationDraft, send_notifications

BATCH_SIZE = 1_000

# No timezone is more than a day ahead of UTC, so the first date condition bounds the index scan.
# `manager_id` is `select_reading_manager`, for active owners.
CLAIM_OVERDUE_TASKS = text(f"""
    WITH overdue AS MATERIALIZED (
        SELECT tasks.id FROM tasks JOIN organizations ON organizations.id = tasks.org_id
        WHERE {IS_UNALERTED} AND due_date <= CAST(:now AS date)
            AND due_date < CAST(timezone(organizations.timezone, :now) AS date)
        ORDER BY due_date LIMIT :batch_size
        FOR NO KEY UPDATE OF tasks SKIP LOCKED
    )
    UPDATE tasks SET alerted_due_date = due_date
    WHERE id = ANY (ARRAY(SELECT id FROM overdue))
    RETURNING id, owner_id, cascade_id, due_date, (
        SELECT owner.manager_id FROM memberships owner LEFT JOIN pairs ON pairs.id = tasks.pair_id
        WHERE owner.id = tasks.owner_id AND owner.active
            AND (pairs.id IS NULL OR owner.manager_id IN (pairs.manager_id, pairs.report_id))
    ) AS manager_id
""")


def alert_next_batch(session: Session) -> int:
    """Returns the number of tasks that it handled."""
    tasks = session.execute(CLAIM_OVERDUE_TASKS, {"now": get_now(), "batch_size": BATCH_SIZE}).all()
    task_alerts = [
        NotificationDraft(task.manager_id, task.id, task.owner_id, occurrence=str(task.due_date))
        for task in tasks
        if task.manager_id and not task.cascade_id
    ]
    # Sorted, so that overlapping runs wait for each other's rows in one order.
    cascade_keys = sorted(
        {
            (task.manager_id, task.cascade_id)
            for task in tasks
            if task.manager_id and task.cascade_id
        }
    )
    cascade_alerts = [NotificationDraft(*key) for key in cascade_keys]
    send_notifications(session, "task_overdue", task_alerts)
    send_notifications(session, "cascade_overdue", cascade_alerts)
    return len(tasks)


def alert_overdue_tasks(runtime: Runtime) -> None:
    task_count = BATCH_SIZE
    while task_count == BATCH_SIZE:
        with runtime.begin_as_system() as session:
            task_count = alert_next_batch(session)
