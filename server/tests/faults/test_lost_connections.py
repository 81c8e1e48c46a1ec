import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.support.installation import TIMEOUT_SECONDS, wait_for_recovery
from tests.support.owners import open_runtime
from tests.support.servers import serve_in_thread
from tests.support.sockets import connect_socket
from throughline.app import create_app
from throughline.core import realtime


def test_stalled_transaction_fails_and_releases_its_locks(installation, runtime, owner_connection):
    overrides = {
        "database_url": installation.environment["DATABASE_URL"],
        "database_timeout_seconds": 2,
    }
    with (
        open_runtime(runtime.settings, **overrides) as proxied_runtime,
        proxied_runtime.engine.connect() as connection,
    ):
        connection.execute(text("SELECT pg_advisory_xact_lock(1)"))

        with installation.database_proxy.inject_fault("stall"), pytest.raises(DBAPIError) as error:
            connection.commit()

    assert error.value.connection_invalidated
    wait_for_recovery(lambda: owner_connection.scalar(text("SELECT pg_try_advisory_xact_lock(1)")))


def test_socket_is_disconnected_when_its_revocation_never_reaches_redis(runtime, org, monkeypatch):
    monkeypatch.setattr(realtime, "VERIFICATION_INTERVAL_SECONDS", 0.1)
    with serve_in_thread(create_app(runtime)) as url, connect_socket(url, org.report) as socket:
        org.report.post("/auth/logout-all")

        socket.wait_for_event("access:changed", TIMEOUT_SECONDS)
        assert socket.websocket.recv(TIMEOUT_SECONDS) == "41"
