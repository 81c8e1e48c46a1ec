from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest
from sqlalchemy import text

from tests.support.attachments import build_image, list_attachments, upload_file
from tests.support.installation import TIMEOUT_SECONDS, wait_for_recovery
from tests.support.notifications import count_notifications
from tests.support.pending_work import PendingWork, block_writes
from tests.support.responses import read_json
from tests.support.tasks import build_task_body


def test_writes_apply_once_when_the_api_is_killed_mid_request(installation, org, database_name):
    api = installation.start_api()
    manager = installation.connect_member(org.manager)

    def assign_task(title):
        body = build_task_body(org.report, title=title)
        return read_json(manager.post("/tasks", body, headers={"Idempotency-Key": title}))["id"]

    acknowledged_id = assign_task("acknowledged")
    with (
        ThreadPoolExecutor() as executor,
        block_writes(database_name, "notifications") as wait_until_blocked,
    ):
        interrupted_request = executor.submit(assign_task, "interrupted")
        wait_until_blocked()
        installation.kill_process(api)
    with pytest.raises(httpx2.TransportError):
        interrupted_request.result()
    installation.start_api()

    assert assign_task("acknowledged") == acknowledged_id
    assign_task("interrupted")
    titles = org.report.execute_sql("SELECT title FROM tasks ORDER BY title")
    assert titles == [("acknowledged",), ("interrupted",)]
    assert count_notifications(org.report, "task_assigned") == 2


def test_jobs_finish_once_when_the_worker_is_killed_mid_job(
    installation, org, database_name, owner_connection
):
    work = PendingWork(org.manager, org.report, owner_connection)
    work.make_due()
    with block_writes(database_name, "notifications", "pulse_summaries") as wait_until_blocked:
        installation.start_scheduler()
        worker = installation.start_worker()
        wait_until_blocked()
        installation.kill_process(worker)
    assert work.count_results() == {"summaries": 0, "alerts": 0}

    work.make_due(elapsed_seconds=60)
    installation.start_worker()

    work.assert_finished_once()


def test_jobs_finish_once_when_the_queue_is_deleted(installation, org, owner_connection):
    installation.start_api()
    report = installation.connect_member(org.report)
    work = PendingWork(org.manager, report, owner_connection)
    read_json(upload_file(report, work.task, build_image(), "proof.jpg"))
    wait_for_recovery(lambda: installation.count_queued_jobs() >= 2)

    installation.delete_redis_keys()
    work.make_due()
    owner_connection.execute(text("UPDATE attachments SET created_at = now() - interval '1 hour'"))
    installation.start_worker()
    installation.start_scheduler()

    work.assert_finished_once()
    wait_for_recovery(lambda: list_attachments(report, work.task)[0]["status"] == "ready")


def test_scheduler_enqueues_hourly_jobs_at_its_start(installation):
    installation.start_scheduler()

    def list_hourly_jobs():
        messages = installation.redis.lrange(f"{installation.namespace}:jobs", 0, -1)
        return [message for message in messages if b"auth.delete_expired_credentials" in message]

    assert len(wait_for_recovery(list_hourly_jobs)) == 1


def test_scheduler_exits_on_sigterm_while_redis_is_stalled(installation):
    scheduler = installation.start_scheduler()
    wait_for_recovery(installation.count_queued_jobs)

    with installation.redis_proxy.inject_fault("stall"):
        scheduler.terminate()

        assert scheduler.wait(TIMEOUT_SECONDS) == 0
