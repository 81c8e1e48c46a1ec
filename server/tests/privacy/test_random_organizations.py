"""PRIVACY_SEED selects other organizations than the default ones."""

import json
import os
from contextlib import ExitStack
from random import Random
from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.databases import SERVER_URL, connect_as_owner
from tests.support.owners import create_database, create_plain_owner, open_runtime
from tests.support.random_organization import RandomOrganization
from tests.support.read_checks import ReadChecks
from tests.support.readers import SERVER_TABLES, Readers, load_rows
from tests.support.responses import get_error
from throughline.app import create_api, create_app

SEED = os.environ.get("PRIVACY_SEED", "1")


@pytest.fixture(params=["configured login", "plain owner"])
def history(request, base_runtime, table_names):
    """Two organizations after three reorganizations each. Two users belong to both."""
    random = Random(f"{SEED} {request.param}")
    with ExitStack() as stack:
        is_plain = request.param == "plain owner"
        server_url = stack.enter_context(create_plain_owner()) if is_plain else SERVER_URL
        url = stack.enter_context(create_database(server_url))
        runtime = stack.enter_context(open_runtime(base_runtime.settings, database_url=url))
        client = stack.enter_context(TestClient(create_app(runtime)))
        organizations = [
            RandomOrganization(random, runtime, client, list(names))
            for names in ("abcdefgh", "ghij")
        ]
        for organization in organizations:
            organization.create_history()
        with connect_as_owner(make_url(url).database, server_url) as connection:
            readers = Readers(connection, table_names)
        members = [member for organization in organizations for member in organization.members]
        yield SimpleNamespace(members=members, readers=readers, random=random)


def serialize_rows(rows):
    return sorted(json.dumps(row, sort_keys=True) for row in rows)


def assert_sql_matches(member, readers):
    with member.runtime.begin_as_member(member.id) as context:
        for table, expected_rows in readers.list_readable_rows(str(member.id)).items():
            rows = load_rows(context.session, table)
            assert serialize_rows(rows) == serialize_rows(expected_rows), table


def test_each_member_reads_exactly_the_permitted_rows(history):
    read_paths = {path for path, item in create_api().openapi()["paths"].items() if "get" in item}
    assert {table for table, rows in history.readers.rows.items() if not rows} <= SERVER_TABLES

    for member in history.members:
        assert_sql_matches(member, history.readers)
        if history.readers.row_by_id[str(member.id)]["active"]:
            ReadChecks(member, history.readers, history.random).check_every_operation(read_paths)
        else:
            assert get_error(member.get("/me/snapshot")) == (403, "membership_inactive")
