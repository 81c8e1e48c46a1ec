"""Runs the commands of docs/deployment.md as a plain owner, whom row-level security restricts."""

import os
import re
import subprocess
from contextlib import ExitStack
from random import Random

from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from dev.databases import SERVER_DIRECTORY, connect_as_owner, drop_database, get_database_url
from tests.support.owners import (
    build_unique_name,
    create_database,
    create_plain_owner,
    open_runtime,
)
from tests.support.random_organization import RandomOrganization
from tests.support.responses import read_json
from throughline.app import create_app

DEPLOYMENT_GUIDE = SERVER_DIRECTORY.parent / "docs" / "deployment.md"
POLICIES = "(SELECT tablename, policyname, roles, cmd FROM pg_policies)"


def run_documented_commands(heading, database_url, storage_directory):
    match = re.search(
        rf"^## {heading}\n.*?```sh\n(.*?)```", DEPLOYMENT_GUIDE.read_text(), re.S | re.M
    )
    environment = os.environ | {
        "DATABASE_URL": database_url,
        "STORAGE_DIRECTORY": str(storage_directory),
        "BACKUP_DIRECTORY": str(storage_directory.parent),
    }
    subprocess.run(["sh", "-euc", match[1]], env=environment, check=True, timeout=120)


def read_tables(database_url, table_names):
    url = make_url(database_url)
    with connect_as_owner(url.database, url) as connection:
        return {
            table: sorted(connection.scalars(text(f"SELECT t::text FROM {table} t")))
            for table in [*table_names, "alembic_version", POLICIES]
        }


def read_files(directory):
    return {path.name: path.read_bytes() for path in directory.iterdir()}


def create_empty_database(stack, server_url):
    name = build_unique_name()
    with connect_as_owner(server_url=server_url) as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    stack.callback(drop_database, name, server_url)
    return get_database_url(name, server_url)


def test_restored_backup_has_every_row_and_file(base_runtime, table_names, tmp_path):
    original_directory, restored_directory = tmp_path / "original", tmp_path / "restored"
    with ExitStack() as stack:

        def start_api(database_url, directory):
            overrides = {"database_url": database_url, "storage_url": directory.as_uri()}
            runtime = stack.enter_context(open_runtime(base_runtime.settings, **overrides))
            return runtime, stack.enter_context(TestClient(create_app(runtime)))

        server_url = stack.enter_context(create_plain_owner())
        original_url = stack.enter_context(create_database(server_url))
        restored_url = create_empty_database(stack, server_url)
        runtime, client = start_api(original_url, original_directory)
        organization = RandomOrganization(Random(1), runtime, client, list("abcd"))
        organization.add_content()

        run_documented_commands("Backup", original_url, original_directory)
        run_documented_commands("Restore", restored_url, restored_directory)

        assert read_tables(restored_url, table_names) == read_tables(original_url, table_names)
        assert read_files(restored_directory) == read_files(original_directory) != {}
        _, restored_client = start_api(restored_url, restored_directory)
        for member in organization.members:
            snapshot = restored_client.get("/me/snapshot", headers=member.headers)
            assert read_json(snapshot) == member.get_snapshot()
