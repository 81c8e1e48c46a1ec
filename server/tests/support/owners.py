"""Temporary databases and login roles."""

from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import text

from dev.databases import (
    SERVER_URL,
    connect_as_owner,
    drop_database,
    get_database_url,
    prepare_database,
)
from tests.support.dispatcher import RecordingDispatcher
from throughline.core.database import AUTH_ROLE, MEMBER_ROLE, SYSTEM_ROLE, create_restricted_engine
from throughline.core.runtime import Runtime


def build_unique_name():
    return f"throughline_test_{uuid4().hex[:12]}"


@contextmanager
def create_plain_owner():
    """Yields the server URL of a login that is no superuser. The three roles must exist."""
    name, password = build_unique_name(), uuid4().hex
    with connect_as_owner() as connection:
        info = connection.connection.driver_connection.info
        # Over TCP, because peer authentication on a Unix socket refuses another login name.
        host, port = ("127.0.0.1" if info.host.startswith("/") else info.host), info.port
        connection.execute(
            text(f"""
                CREATE ROLE {name} LOGIN CREATEDB CREATEROLE NOSUPERUSER PASSWORD '{password}'
                IN ROLE {MEMBER_ROLE}, {AUTH_ROLE}, {SYSTEM_ROLE}
            """)
        )
    try:
        yield SERVER_URL.set(username=name, password=password, host=host, port=port, query={})
    finally:
        with connect_as_owner() as connection:
            connection.execute(text(f"DROP ROLE {name}"))


@contextmanager
def open_runtime(settings, **overrides):
    settings = settings.model_copy(update=overrides)
    runtime = Runtime(settings, create_restricted_engine(settings), RecordingDispatcher())
    try:
        yield runtime
    finally:
        runtime.engine.dispose()


@contextmanager
def create_database(server_url):
    """Yields the URL of a migrated database that the login of `server_url` owns."""
    name = build_unique_name()
    try:
        prepare_database(name, server_url)
        yield get_database_url(name, server_url)
    finally:
        drop_database(name, server_url)
