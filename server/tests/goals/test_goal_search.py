import pytest

from tests.support.goals import create_goal
from tests.support.responses import read_json

SEARCH_EVERYTHING = "SELECT search_public_goals('%', NULL, NULL, 100)"


def test_public_search_pages_by_due_date(org):
    for month in (3, 1, 2):
        create_goal(org.report, name=f"Waste {month}", dueDate=f"2030-0{month}-01")
    query = {"scope": "public", "search": "waste", "limit": 2}

    first = read_json(org.peer.get("/goals", **query))
    second = read_json(org.peer.get("/goals", **query, cursor=first["nextCursor"]))

    assert [goal["name"] for goal in first["items"]] == ["Waste 1", "Waste 2"]
    assert [goal["name"] for goal in second["items"]] == ["Waste 3"]
    assert second["nextCursor"] is None


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_treats_pattern_characters_as_text(org, search):
    create_goal(org.report, name="Plain")
    goal = create_goal(org.report, name=f"With {search} in it")

    page = read_json(org.peer.get("/goals", scope="public", search=search))

    assert [item["id"] for item in page["items"]] == [goal["id"]]


def test_search_function_returns_no_private_goal(org):
    create_goal(org.report, pair_id=org.report.pair_id)

    assert org.peer.execute_sql(SEARCH_EVERYTHING) == []


def test_search_function_returns_no_goal_of_another_organization(org, outsider):
    create_goal(org.report)

    assert outsider.execute_sql(SEARCH_EVERYTHING) == []
