from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.responses import get_error, get_invalid_fields, read_json
from throughline.auth.jobs import delete_expired_credentials


def test_request_without_a_token_answers_401(client):
    assert get_error(client.get("/tasks")) == (401, "invalid_session")


def test_malformed_org_id_answers_422(org):
    response = org.report.request("GET", "/tasks", headers={"X-Org-Id": "acme"})

    assert get_invalid_fields(response) == ["X-Org-Id"]


def test_org_id_without_a_membership_answers_403(org, outsider):
    outsider.org_id = org.report.org_id

    assert get_error(outsider.get("/tasks")) == (403, "membership_inactive")


def test_deactivated_member_answers_403(org, owner_connection):
    owner_connection.execute(text("UPDATE memberships SET active = false"))

    assert get_error(org.report.get("/tasks")) == (403, "membership_inactive")


def test_sign_out_revokes_the_token(org):
    org.report.post("/auth/logout")

    assert org.report.get("/tasks").status_code == 401


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/auth/logout", 200), ("/auth/logout-all", 401)]
)
def test_only_sign_out_of_all_devices_revokes_other_sessions(org, path, expected_status):
    other_device_headers = org.report.headers
    org.report.start_session()

    org.report.post(path)

    response = org.report.request("GET", "/tasks", headers=other_device_headers)
    assert response.status_code == expected_status


def test_session_expires_after_30_idle_days(org, time_machine):
    time_machine.shift(timedelta(days=30, minutes=1))

    assert org.report.get("/tasks").status_code == 401


def test_use_extends_a_session(org, time_machine):
    time_machine.shift(timedelta(days=20))
    org.report.get("/tasks")
    time_machine.shift(timedelta(days=20))

    assert org.report.get("/tasks").status_code == 200


def test_cleanup_deletes_only_expired_sessions(org, runtime, owner_connection, time_machine):
    time_machine.shift(timedelta(days=31))
    org.report.start_session()

    delete_expired_credentials(runtime)

    user_ids = owner_connection.scalars(text("SELECT user_id FROM sessions")).all()
    assert user_ids == [org.report.user_id]


def test_user_changes_their_locale(org):
    assert read_json(org.report.patch("/me", {"locale": "fi"}))["locale"] == "fi"
