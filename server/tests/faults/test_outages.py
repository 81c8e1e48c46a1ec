"""No process is restarted in these tests: each must reconnect by itself."""

import pytest
from sqlalchemy import text

from tests.support.installation import TIMEOUT_SECONDS, wait_for_recovery
from tests.support.pending_work import PendingWork
from tests.support.responses import get_error
from tests.support.sockets import connect_socket
from tests.support.tasks import build_task_body, create_task
from throughline.core.realtime import get_channel

pytestmark = pytest.mark.parametrize("fault", ["cut", "stall"])


def start_processes(installation, owner_connection):
    """Returns once the worker has run a job that the scheduler enqueued."""
    owner_connection.execute(
        text("INSERT INTO sign_in_nonces (id, expires_at) VALUES (gen_random_uuid(), '2020-01-01')")
    )
    installation.start_worker()
    installation.start_scheduler()
    installation.start_api()
    wait_for_recovery(lambda: not owner_connection.scalar(text("TABLE sign_in_nonces")))


def test_processes_recover_from_a_redis_outage(installation, org, owner_connection, runtime, fault):
    start_processes(installation, owner_connection)
    report = installation.connect_member(org.report)
    channel = get_channel(runtime.settings)

    with connect_socket(installation.url, report) as socket:
        wait_for_recovery(lambda: installation.redis.pubsub_numsub(channel)[0][1])
        with installation.redis_proxy.inject_fault(fault):
            work = PendingWork(org.manager, report, owner_connection)
            work.make_due()

        socket.wait_for_event("access:changed", TIMEOUT_SECONDS)
    work.assert_finished_once()
    with connect_socket(installation.url, report) as socket:
        task = create_task(report)

        socket.wait_for_event("task:updated", TIMEOUT_SECONDS, id=task["id"])


def test_processes_recover_from_a_database_outage(installation, org, owner_connection, fault):
    installation.environment["DATABASE_TIMEOUT_SECONDS"] = "4"
    start_processes(installation, owner_connection)
    work = PendingWork(org.manager, org.report, owner_connection)
    report = installation.connect_member(org.report)

    def send_task():
        body = build_task_body(report, title="Retried")
        return report.post("/tasks", body, headers={"Idempotency-Key": "retried"})

    with installation.database_proxy.inject_fault(fault):
        assert get_error(send_task()) == (503, "unavailable")
    wait_for_recovery(lambda: send_task().is_success)
    work.make_due(elapsed_seconds=60)

    work.assert_finished_once()
    assert len(report.execute_sql("SELECT id FROM tasks WHERE title = 'Retried'")) == 1
