"""Upgrades a database that holds rows, as a plain owner to whom row-level security applies."""

import pytest
from alembic import command
from sqlalchemy import text

from dev.databases import connect_as_owner, drop_database, get_alembic_config, get_database_url
from tests.support.owners import build_unique_name, create_plain_owner
from tests.support.readers import load_rows

FIRST_RELEASE_REVISION = "0006"
TABLES = ["tasks", "task_followers", "notifications", "goals", "pulse_requests"]

# In the first release's schema. Every table has its own key space, so most rows share one ID.
INSERT_ROWS = """
    CREATE TEMPORARY TABLE ids AS SELECT gen_random_uuid() AS id, gen_random_uuid() AS report_id;
    INSERT INTO organizations SELECT id, 'Acme', 'UTC', '{password}', 'en' FROM ids;
    INSERT INTO users SELECT id, 'a@acme.example', 'A', 'en' FROM ids;
    INSERT INTO users SELECT report_id, 'b@acme.example', 'B', 'en' FROM ids;
    INSERT INTO memberships SELECT id, id, id, NULL, 'A', true, true FROM ids;
    INSERT INTO memberships SELECT report_id, id, report_id, id, 'B', false, true FROM ids;
    INSERT INTO pairs SELECT id, id, id, report_id, now() FROM ids;
    INSERT INTO tasks SELECT id, id, 'Call', '', report_id, id, id, current_date, 'open', NULL,
        NULL, now() FROM ids;
    INSERT INTO task_followers SELECT id, id FROM ids;
    INSERT INTO notifications SELECT id, report_id, 'task_assigned', id, id, id, now() FROM ids;
    INSERT INTO goals SELECT id, id, 'Grow', 'number', NULL, NULL, 0, 10, 5, NULL, NULL,
        current_date, report_id, id, id, NULL, false, now() FROM ids;
    INSERT INTO pulse_requests SELECT id, id, id, id, id, report_id, NULL, now(), now(), now(),
        NULL, now() FROM ids;
"""


# `database_name` creates the roles that the plain owner needs.
@pytest.mark.usefixtures("database_name")
def test_upgrade_keeps_the_rows_of_the_first_release():
    name = build_unique_name()
    with create_plain_owner() as server_url:
        with connect_as_owner(server_url=server_url) as connection:
            connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            config = get_alembic_config(get_database_url(name, server_url))
            command.upgrade(config, FIRST_RELEASE_REVISION)
            with connect_as_owner(name, server_url) as connection:
                connection.execute(text(INSERT_ROWS))
                expected_rows = [load_rows(connection, table) for table in TABLES]

                command.upgrade(config, "head")

                assert all(expected_rows)
                assert [load_rows(connection, table) for table in TABLES] == expected_rows
        finally:
            drop_database(name, server_url)
