import json
import socket
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing
from http.client import HTTPConnection
from itertools import chain
from urllib.parse import urlsplit
from uuid import uuid4

import httpx2

from tests.support.installation import TIMEOUT_SECONDS
from tests.support.servers import serve_in_thread
from tests.support.tasks import build_task_body
from throughline.admin.pages import SESSION_COOKIE
from throughline.app import create_app
from throughline.core.dispatch import RedisDispatcher
from throughline.core.outbox import JobRequest

CONNECTION_COUNT = 500
DURATION_SECONDS = 30


def test_every_request_of_500_connections_gets_its_answer_or_a_503(installation, org):
    installation.start_api()
    headers = org.manager.headers | {
        "Content-Type": "application/json",
        "Cookie": f"{SESSION_COOKIE}={org.admin.token}",
    }
    operations = [
        ("GET", "/me/snapshot"),
        ("GET", f"/admin/{org.admin.org_id}/people"),
        ("POST", "/tasks"),
    ]
    deadline = time.monotonic() + DURATION_SECONDS

    def send_requests(index):
        """Returns each request's status, with the task ID that a POST carried."""
        method, path = operations[index % len(operations)]
        results = []
        with closing(HTTPConnection("127.0.0.1", installation.port, TIMEOUT_SECONDS)) as connection:
            while not results or time.monotonic() < deadline:
                task = build_task_body(org.report, id=str(uuid4()))
                body = json.dumps(task).encode() if method == "POST" else None
                connection.request(method, path, body, headers)
                response = connection.getresponse()
                response.read()
                results.append((response.status, task["id"]))
        return results

    with ThreadPoolExecutor(CONNECTION_COUNT) as executor:
        results = list(chain.from_iterable(executor.map(send_requests, range(CONNECTION_COUNT))))

    assert {200, 201} <= {status for status, _ in results} <= {200, 201, 503}
    stored_ids = {str(id) for (id,) in org.manager.execute_sql("SELECT id FROM tasks")}
    assert stored_ids == {id for status, id in results if status == 201}
    assert installation.connect_member(org.report).get("/me/snapshot").status_code == 200


def test_unfinished_form_uploads_hold_no_connection(runtime):
    request_head = (
        b"POST /admin/forgot-password HTTP/1.1\r\nHost: localhost\r\nContent-Length: 9\r\n"
        b"Content-Type: application/x-www-form-urlencoded\r\nExpect: 100-continue\r\n\r\n"
    )
    with serve_in_thread(create_app(runtime)) as url, ExitStack() as stack:
        for _ in range(runtime.settings.database_pool_size):
            connection = socket.create_connection(("127.0.0.1", urlsplit(url).port))
            stack.enter_context(connection).sendall(request_head)
            assert connection.recv(100).startswith(b"HTTP/1.1 100")

        assert httpx2.get(f"{url}/health", timeout=TIMEOUT_SECONDS).status_code == 200


def test_dispatcher_drops_messages_beyond_its_backlog(installation, runtime):
    dispatcher = RedisDispatcher(runtime.settings, max_backlog_size=0)

    dispatcher.dispatch([JobRequest("any.job", {}, 0)])
    dispatcher.executor.shutdown()

    assert installation.count_queued_jobs() == 0
