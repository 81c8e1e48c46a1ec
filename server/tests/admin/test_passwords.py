from datetime import timedelta

import pytest

from dev.people import PASSWORD
from tests.support.pages import receive_link, submit_form
from tests.support.responses import get_invalid_fields

NEW_PASSWORD = "a long new password"


def request_reset(client, email):
    return client.post("/auth/password-resets", json={"email": email})


def sign_in(member, password):
    return member.client.post("/auth/login", json={"email": member.email, "password": password})


def change_password(member, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return member.put("/me/password", body)


@pytest.fixture
def link(client, org, runtime, mailbox):
    request_reset(client, org.report.email)
    return receive_link(runtime, mailbox, org.report.email)


def test_reset_sets_the_new_password(client, org, link):
    submit_form(client, link, password=NEW_PASSWORD)

    assert sign_in(org.report, NEW_PASSWORD).status_code == 200


def test_reset_revokes_every_session(client, org, link):
    submit_form(client, link, password=NEW_PASSWORD)

    assert org.report.get("/tasks").status_code == 401


def test_reset_link_works_once(client, link):
    submit_form(client, link, password=NEW_PASSWORD)

    assert client.get(link).status_code == 410


def test_reset_link_expires_after_an_hour(client, link, time_machine):
    time_machine.shift(timedelta(minutes=61))

    assert client.get(link).status_code == 410


def test_session_token_is_not_a_reset_link(client, org):
    assert client.get(f"/password-resets/{org.report.token}").status_code == 410


def test_expired_page_follows_the_browsers_language(client):
    response = client.get("/password-resets/x", headers={"Accept-Language": "de, sv-SE;q=0.8"})

    assert '<html lang="sv">' in response.text


def test_reset_request_does_not_reveal_whether_an_account_exists(client, org):
    emails = [org.report.email, f"nobody.{org.report.email}"]

    assert [request_reset(client, email).status_code for email in emails] == [204, 204]


def test_sixth_reset_request_is_rate_limited(client, org):
    statuses = [request_reset(client, org.report.email).status_code for _ in range(6)]

    assert statuses[-2:] == [204, 429]


def test_changed_password_signs_in(org):
    change_password(org.report)

    assert sign_in(org.report, NEW_PASSWORD).status_code == 200


def test_change_needs_the_current_password(org):
    assert get_invalid_fields(change_password(org.report, "incorrect")) == ["currentPassword"]


def test_change_signs_out_other_devices_only(org):
    other_device_headers = org.report.headers
    org.report.start_session()

    change_password(org.report)

    assert org.report.get("/tasks").status_code == 200
    assert org.report.request("GET", "/tasks", headers=other_device_headers).status_code == 401
