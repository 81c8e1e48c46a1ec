"""Each test process owns a database, built by the migrations and emptied after every test."""

from dataclasses import replace
from uuid import uuid4

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.databases import (
    REDIS_URL,
    check_servers,
    connect_as_owner,
    drop_database,
    get_database_url,
    prepare_database,
)
from dev.mocks.language_model import create_language_model_mock
from dev.people import seed_organization
from tests.support.dispatcher import RecordingDispatcher
from tests.support.mailbox import run_mailbox
from tests.support.members import MANAGER_BY_NAME, Member, Organization
from tests.support.owners import build_unique_name
from tests.support.servers import serve_in_thread
from throughline.app import create_app
from throughline.core.clock import get_now
from throughline.core.database import create_restricted_engine
from throughline.core.runtime import Runtime
from throughline.settings import LanguageModelSettings, Settings

hypothesis.settings.register_profile("untimed", deadline=None, database=None)
hypothesis.settings.load_profile("untimed")


@pytest.fixture(scope="session")
def database_name():
    check_servers()
    name = build_unique_name()
    prepare_database(name)
    yield name
    drop_database(name)


@pytest.fixture(scope="session")
def owner_connection(database_name):
    """Reads and writes every row, to arrange or inspect what the API cannot."""
    with connect_as_owner(database_name) as connection:
        connection.execute(text(f'ALTER DATABASE "{database_name}" SET synchronous_commit = off'))
        yield connection


@pytest.fixture(scope="session")
def table_names(owner_connection):
    statement = text("""
        SELECT tablename FROM pg_tables
        WHERE schemaname = 'public' AND tablename <> 'alembic_version'
    """)
    return owner_connection.scalars(statement).all()


@pytest.fixture(scope="session")
def base_runtime(database_name, owner_connection, tmp_path_factory):
    settings = Settings(
        database_url=get_database_url(database_name),
        redis_url=REDIS_URL,
        secret_key="test-only-secret-key-0123456789abcdef",
        public_url="http://testserver",
        storage_url=tmp_path_factory.mktemp("storage").as_uri(),
        database_pool_size=4,
    )
    runtime = Runtime(settings, create_restricted_engine(settings), RecordingDispatcher())
    yield runtime
    runtime.engine.dispose()


@pytest.fixture
def settings_overrides():
    """A test module overrides this fixture to point a gateway at its mock server."""
    return {}


@pytest.fixture
def runtime(base_runtime, settings_overrides, owner_connection, table_names):
    settings = base_runtime.settings.model_copy(update=settings_overrides)
    yield replace(base_runtime, settings=settings, dispatcher=RecordingDispatcher())
    # One statement, so that foreign keys are checked when all tables are empty.
    deletes = ", ".join(f"deleted_{name} AS (DELETE FROM {name})" for name in table_names)
    owner_connection.execute(text(f"WITH {deletes} SELECT"))


@pytest.fixture
def client(runtime):
    with TestClient(create_app(runtime), follow_redirects=False) as client:
        yield client


@pytest.fixture
def create_members(runtime, client):
    """Creates an organization from a mapping of name to manager name, and signs everyone in."""

    def create_organization(manager_by_name, *, name="Acme", email_domain=None, **options):
        email_domain = email_domain or f"{uuid4().hex[:8]}.example"
        people = seed_organization(
            runtime, name, manager_by_name, email_domain=email_domain, **options
        )
        return {name: Member(person, client, runtime) for name, person in people.items()}

    return create_organization


@pytest.fixture
def org(create_members):
    return Organization(**create_members(MANAGER_BY_NAME, admins=["admin"]))


@pytest.fixture
def outsider(create_members):
    """The admin of a second organization."""
    return create_members({"outsider": None}, name="Globex", admins=["outsider"])["outsider"]


@pytest.fixture
def time_machine(time_machine):
    """The library's fixture, started at the present so that `shift` works at once."""
    time_machine.move_to(get_now())
    return time_machine


@pytest.fixture
def mailbox():
    with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def language_model():
    """The state of a running mock, whose `settings` point at it."""
    mock = create_language_model_mock()
    with serve_in_thread(mock) as url:
        mock.state.settings = LanguageModelSettings(base_url=url, model="mock", api_key="test-key")
        yield mock.state
