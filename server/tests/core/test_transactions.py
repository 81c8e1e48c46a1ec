import pytest
from sqlalchemy import text

from tests.support.responses import get_error
from tests.support.tasks import build_task_body


@pytest.fixture
def failing_commit(owner_connection):
    """Fails the commit of every transaction that inserts a task."""
    owner_connection.execute(
        text("""
            CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
                AS $$ BEGIN RAISE 'The commit fails'; END $$;
            CREATE CONSTRAINT TRIGGER raise_error AFTER INSERT ON tasks
                INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_error();
        """)
    )
    yield
    owner_connection.execute(text("DROP FUNCTION raise_error CASCADE"))


def test_failed_commit_is_answered_with_an_error(org, failing_commit):
    response = org.report.post("/tasks", build_task_body(org.report))

    assert get_error(response) == (500, "internal_error")


def test_failed_commit_publishes_no_event(org, runtime, failing_commit):
    runtime.dispatcher.messages.clear()

    org.report.post("/tasks", build_task_body(org.report))

    assert runtime.dispatcher.messages == []


def test_connection_that_was_closed_while_idle_is_replaced(runtime, owner_connection):
    with runtime.begin_transaction() as session:
        process_id = session.scalar(text("SELECT pg_backend_pid()"))
    owner_connection.execute(text("SELECT pg_terminate_backend(:id, 10000)"), {"id": process_id})

    for _ in range(runtime.settings.database_pool_size):
        with runtime.begin_transaction() as session:
            assert session.scalar(text("SELECT pg_backend_pid()")) != process_id
