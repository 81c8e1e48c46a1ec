import json

import pytest

from tests.support.responses import get_error, get_invalid_fields
from tests.support.tasks import build_task_body


def test_health_answers_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_route_uses_the_error_format(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_body_over_one_mebibyte_answers_413_with_the_limit(org):
    response = org.report.post("/tasks", build_task_body(org.report, description="x" * 2**20))

    assert get_error(response) == (413, "body_too_large")
    assert "1048576" in response.json()["message"]


@pytest.mark.parametrize("title", ["a\x00b", "a\ud800b", "", "   ", "x" * 201])
def test_invalid_title_answers_422_naming_the_field(org, title):
    response = org.report.post(
        "/tasks",
        content=json.dumps(build_task_body(org.report, title=title)),
        headers={"Content-Type": "application/json"},
    )

    assert get_invalid_fields(response) == ["title"]


def test_validation_error_omits_the_input(client):
    response = client.post("/auth/login", json={"password": "hunter2"})

    assert response.status_code == 422
    assert "hunter2" not in response.text


@pytest.mark.parametrize("cursor", ["%%%", "W10=", "NQ==", "WyJhIiwiYiJd"])
def test_malformed_cursor_answers_422(org, cursor):
    assert get_invalid_fields(org.report.get("/tasks", cursor=cursor)) == ["cursor"]


def test_page_size_over_100_answers_422(org):
    assert get_invalid_fields(org.report.get("/tasks", limit=101)) == ["limit"]
