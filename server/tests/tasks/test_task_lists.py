import pytest

from tests.support.responses import read_json
from tests.support.tasks import complete_task, create_task


def list_titles(member, **params):
    return [task["title"] for task in read_json(member.get("/tasks", **params))["items"]]


@pytest.mark.parametrize(
    ("status", "expected_titles"),
    [("unfinished", ["Open"]), ("done", ["Done"]), ("all", ["Done", "Open"])],
)
def test_status_filters_the_list(org, status, expected_titles):
    create_task(org.report, title="Open", dueDate="2030-03-11")
    complete_task(org.report, create_task(org.report, title="Done"))

    assert list_titles(org.report, status=status) == expected_titles


def test_followed_task_is_listed_under_following(org):
    task = create_task(org.report, title="Followed")
    create_task(org.report, title="Not followed")

    org.leader.put(f"/tasks/{task['id']}/follow")

    assert list_titles(org.leader, scope="following") == ["Followed"]


def test_unfollowed_task_leaves_following(org):
    task = create_task(org.manager, org.report)

    org.manager.delete(f"/tasks/{task['id']}/follow")

    assert list_titles(org.manager, scope="following") == []


@pytest.mark.parametrize("search", ["årsplan", "10%"])
def test_search_matches_literal_text_in_any_case(org, search):
    create_task(org.report, title="Årsplan: cut 10%")
    create_task(org.report, title="Order 100 cups")

    assert list_titles(org.report, search=search) == ["Årsplan: cut 10%"]


def test_list_of_another_owner_omits_tasks_private_to_them(org):
    create_task(org.report, title="Shared")
    create_task(org.report, title="Private", pair_id=org.report.pair_id)

    assert list_titles(org.leader, ownerId=str(org.report.id)) == ["Shared"]


def test_cursor_pages_through_tasks_with_equal_due_dates(org):
    expected_ids = sorted(create_task(org.report)["id"] for _ in range(3))

    first_page = read_json(org.report.get("/tasks", limit=2))
    last_page = read_json(org.report.get("/tasks", limit=2, cursor=first_page["nextCursor"]))

    assert [task["id"] for task in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["nextCursor"] is None


def test_snapshot_holds_unfinished_owned_and_followed_tasks_by_due_date(org):
    create_task(org.manager, title="Owned", dueDate="2030-03-12")
    create_task(org.manager, org.report, title="Followed", dueDate="2030-03-11")
    create_task(org.report, title="Readable only")
    complete_task(org.manager, create_task(org.manager, title="Done"))

    tasks = org.manager.get_snapshot()["tasks"]

    assert [task["title"] for task in tasks] == ["Followed", "Owned"]


def test_snapshot_tells_whether_the_caller_has_done_tasks(org):
    complete_task(org.report, create_task(org.manager, org.report))

    assert org.report.get_snapshot()["hasDoneTasks"]
    assert not org.manager.get_snapshot()["hasDoneTasks"]
