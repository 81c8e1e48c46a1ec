import pytest
from alembic import command
from sqlalchemy import text

from dev.databases import get_alembic_config
from throughline.app import create_app
from throughline.core.database import MEMBER_ROLE, use_system_role
from throughline.core.outbox import enqueue_job


def test_migrations_match_the_models(runtime):
    assert command.check(get_alembic_config(runtime.settings.database_url)) is None


def test_every_table_forces_row_security(owner_connection, table_names):
    statement = text("SELECT relname FROM pg_class WHERE relrowsecurity AND relforcerowsecurity")

    assert set(owner_connection.scalars(statement)) == set(table_names)


def test_every_table_has_an_owner_policy(owner_connection, table_names):
    statement = text("SELECT tablename FROM pg_policies WHERE policyname = 'owner_all'")

    assert set(owner_connection.scalars(statement)) == set(table_names)


def test_connection_without_identity_reads_no_memberships(runtime, org):
    with runtime.begin_transaction() as session:
        assert session.scalar(text("SELECT count(*) FROM memberships")) == 0


def test_system_role_ends_with_its_block(runtime):
    with runtime.begin_transaction() as session:
        with use_system_role(session), use_system_role(session):
            pass

        assert session.scalar(text("SELECT current_user")) == MEMBER_ROLE


def test_rollback_discards_the_outbox(runtime):
    def enqueue_and_fail():
        with runtime.begin_transaction() as session:
            enqueue_job(session, "any.job")
            raise ZeroDivisionError

    with pytest.raises(ZeroDivisionError):
        enqueue_and_fail()

    assert runtime.dispatcher.messages == []


def test_app_refuses_a_connection_that_bypasses_row_security(runtime, owner_connection):
    owner_connection.execute(text("ALTER TABLE tasks DISABLE ROW LEVEL SECURITY"))
    try:
        with pytest.raises(RuntimeError, match="row_security_active"):
            create_app(runtime)
    finally:
        owner_connection.execute(text("ALTER TABLE tasks ENABLE ROW LEVEL SECURITY"))
