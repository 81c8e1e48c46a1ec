from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import text

from tests.support.cascades import SentCascade
from tests.support.servers import wait_until
from tests.support.tasks import complete_task
from throughline.cascades.tree import lock_cascade

IS_WAITING = text("""
    SELECT true FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
    WHERE datname = current_database() AND locktype = 'advisory' AND NOT granted
""")
LOCK_ROW = text("SELECT true FROM tasks WHERE id = :id FOR UPDATE SKIP LOCKED")


def test_write_that_waits_for_its_cascade_holds_no_row_lock(org, runtime, owner_connection):
    cascade = SentCascade(org.leader)
    task = cascade.get_task(org.report)

    with ThreadPoolExecutor() as executor, runtime.begin_transaction() as session:
        lock_cascade(session, UUID(cascade.id))
        executor.submit(complete_task, org.report, task)
        wait_until(lambda: owner_connection.scalar(IS_WAITING))

        assert owner_connection.scalar(LOCK_ROW, {"id": task["id"]})
