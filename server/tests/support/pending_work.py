"""Work that only a worker can finish, and table locks that hold a process in mid-transaction."""

from contextlib import contextmanager

from sqlalchemy import text

from dev.databases import connect_as_owner
from tests.support.installation import wait_for_recovery
from tests.support.notifications import count_notifications
from tests.support.pulses import get_pulse, request_pulse, submit_pulse
from tests.support.responses import read_json
from tests.support.tasks import create_task


class PendingWork:
    """One submitted Pulse and one task, which need a summary and an alert once they are due."""

    def __init__(self, manager, report, owner_connection):
        self.manager = manager
        self.owner_connection = owner_connection
        self.task = create_task(report)
        self.pulse = request_pulse(manager, report)
        read_json(submit_pulse(report, self.pulse))

    def make_due(self, elapsed_seconds=5):
        self.owner_connection.execute(
            text("UPDATE tasks SET due_date = '2020-01-01' WHERE id = :id"), {"id": self.task["id"]}
        )
        self.owner_connection.execute(
            text("""
                UPDATE pulse_requests SET summary_due_at = now() - make_interval(secs => :seconds)
                WHERE summary_due_at IS NOT NULL
            """),
            {"seconds": elapsed_seconds},
        )

    def count_results(self):
        return {
            "summaries": len(self.manager.execute_sql("TABLE pulse_summaries")),
            "alerts": count_notifications(self.manager, "task_overdue"),
        }

    def assert_finished_once(self):
        wait_for_recovery(lambda: all(self.count_results().values()))
        assert self.count_results() == {"summaries": 1, "alerts": 1}
        assert get_pulse(self.manager, self.pulse)["summary"]["segments"]


@contextmanager
def block_writes(database_name, *tables):
    """Yields a function that waits until a writer is blocked on each table."""
    count_blocked_tables = text("""
        SELECT count(DISTINCT relation) FROM pg_locks
        WHERE NOT granted AND locktype = 'relation'
            AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
    """)
    with connect_as_owner(database_name) as connection:
        connection.execute(text("BEGIN"))
        connection.execute(text(f"LOCK TABLE {', '.join(tables)} IN SHARE MODE"))
        yield lambda: wait_for_recovery(
            lambda: connection.scalar(count_blocked_tables) == len(tables)
        )
