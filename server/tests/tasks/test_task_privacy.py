"""Row-level security on tasks, by direct SQL as each kind of reader and writer."""

import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.members import find_readers
from tests.support.tasks import create_task, postpone_task

INSERT_TASK = """
    INSERT INTO tasks (id, org_id, title, description, owner_id, creator_id, pair_id,
        due_date, status, created_at)
    VALUES (gen_random_uuid(), :org_id, 'x', '', :owner_id, :creator_id, :pair_id,
        now(), 'open', now())
"""


def insert_task(writer, *, owner, creator, pair_id=None):
    return writer.execute_sql(
        INSERT_TASK, org_id=owner.org_id, owner_id=owner.id, creator_id=creator.id, pair_id=pair_id
    )


@pytest.mark.parametrize("table", ["tasks", "postpones", "task_followers"])
def test_task_is_readable_by_its_owner_and_everyone_above(org, table):
    postpone_task(org.report, create_task(org.manager, org.report), "2030-03-15")

    assert find_readers(org, table) == {"report", "manager", "leader"}


@pytest.mark.parametrize("table", ["tasks", "postpones", "task_followers"])
def test_pair_task_is_readable_by_the_pair_only(org, table):
    task = create_task(org.manager, org.report, pair_id=org.report.pair_id)
    postpone_task(org.report, task, "2030-03-15")

    assert find_readers(org, table) == {"report", "manager"}


def test_creator_reads_a_task_without_following_it(org):
    task = create_task(org.report, org.manager)
    org.report.delete(f"/tasks/{task['id']}/follow")

    assert find_readers(org, "tasks") == {"report", "manager", "leader"}


def test_another_organization_reads_no_task(org, outsider):
    create_task(org.report)

    assert outsider.execute_sql("TABLE tasks") == []


def test_hidden_task_answers_like_a_missing_one(org):
    task = create_task(org.report, pair_id=org.report.pair_id)
    hidden = org.leader.get(f"/tasks/{task['id']}")
    org.report.delete(f"/tasks/{task['id']}")

    missing = org.leader.get(f"/tasks/{task['id']}")

    assert (hidden.status_code, hidden.json()) == (404, missing.json())


@pytest.mark.parametrize("name", ["leader", "admin", "peer"])
@pytest.mark.parametrize("statement", ["UPDATE tasks SET title = 'x'", "DELETE FROM tasks"])
def test_pair_task_is_not_writable_from_outside(org, name, statement):
    create_task(org.report, pair_id=org.report.pair_id)

    assert getattr(org, name).execute_sql(statement) == 0


def test_visibility_cannot_be_changed(org):
    create_task(org.report, pair_id=org.report.pair_id)

    with pytest.raises(ProgrammingError, match="permission denied"):
        org.report.execute_sql("UPDATE tasks SET pair_id = NULL")


def test_task_cannot_be_inserted_into_another_pair(org):
    with pytest.raises(ProgrammingError, match="row-level security"):
        insert_task(org.leader, owner=org.manager, creator=org.leader, pair_id=org.report.pair_id)


def test_task_cannot_be_inserted_in_another_creators_name(org):
    with pytest.raises(ProgrammingError, match="row-level security"):
        insert_task(org.report, owner=org.report, creator=org.manager)


def test_hidden_task_cannot_be_followed(org):
    task = create_task(org.report)

    with pytest.raises(ProgrammingError, match="row-level security"):
        org.peer.execute_sql(
            "INSERT INTO task_followers VALUES (:task_id, :id)", task_id=task["id"], id=org.peer.id
        )


@pytest.mark.parametrize("statement", ["DELETE FROM postpones", "UPDATE postpones SET reason = ''"])
def test_postpone_history_cannot_be_rewritten(org, statement):
    with pytest.raises(ProgrammingError, match="permission denied"):
        org.report.execute_sql(statement)


def test_event_goes_to_owner_followers_and_the_owners_manager(org, runtime):
    create_task(org.report, org.manager)

    recipient_ids = runtime.dispatcher.get_recipient_ids("task:updated")

    assert recipient_ids == {org.report.id, org.manager.id, org.leader.id}


def test_event_of_a_pair_task_stays_in_the_pair(org, runtime):
    create_task(org.report, org.manager, pair_id=org.report.pair_id)

    assert runtime.dispatcher.get_recipient_ids("task:updated") == {org.report.id, org.manager.id}
