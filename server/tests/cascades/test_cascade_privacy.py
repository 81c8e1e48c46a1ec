"""Row-level security on cascades and approvals, by direct SQL and through the API."""

import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.cascades import SentCascade
from tests.support.members import find_readers

INSERT_CASCADE_TASK = """
    INSERT INTO tasks (id, org_id, title, description, owner_id, creator_id, due_date, status,
        created_at, cascade_id, cascade_path)
    VALUES (gen_random_uuid(), :org_id, 'x', '', :id, :id, now(), 'open', now(), :cascade_id, '/')
"""


def test_cascade_is_hidden_from_another_leaders_line(create_members):
    members = create_members({"leader": None, "report": "leader", "other_leader": None})
    SentCascade(members["leader"])

    readers = {name for name, member in members.items() if member.execute_sql("TABLE cascades")}

    assert readers == {"leader", "report"}


def test_another_organization_cannot_open_a_cascade(org, outsider):
    assert outsider.get(f"/cascades/{SentCascade(org.leader).id}").status_code == 404


def test_approval_is_readable_by_the_owner_and_everyone_above(org):
    SentCascade(org.leader).complete_task(org.report)

    assert find_readers(org, "approvals") == {"report", "manager", "leader"}


def test_node_above_the_caller_is_hidden(org):
    cascade = SentCascade(org.leader)
    root_id = cascade.get_task(org.leader)["id"]

    assert org.manager.get(f"/cascades/{cascade.id}", taskId=root_id).status_code == 404
    assert org.manager.get(f"/tasks/{root_id}/children").status_code == 404


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE approvals SET decision = 'approved'",
        "DELETE FROM approvals",
        "UPDATE cascades SET requires_approval = false",
        "UPDATE tasks SET needs_approval = false",
        "UPDATE tasks SET parent_task_id = NULL",
    ],
)
def test_member_cannot_rewrite_a_cascade(org, statement):
    with pytest.raises(ProgrammingError, match="permission denied"):
        org.report.execute_sql(statement)


def test_creator_cannot_delete_cascade_tasks(org):
    SentCascade(org.leader)

    assert org.leader.execute_sql("DELETE FROM tasks") == 0


def test_member_cannot_add_a_task_to_a_cascade(org, outsider):
    cascade = SentCascade(org.leader)

    with pytest.raises(ProgrammingError, match="row-level security"):
        outsider.execute_sql(
            INSERT_CASCADE_TASK, org_id=outsider.org_id, id=outsider.id, cascade_id=cascade.id
        )
