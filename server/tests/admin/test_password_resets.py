from datetime import timedelta

import pytest

from tests.support.accounts import NEW_PASSWORD, sign_in
from tests.support.pages import receive_link, submit_form


def request_reset(client, email):
    return client.post("/auth/password-resets", json={"email": email})


@pytest.fixture
def link(client, org, runtime, mailbox):
    request_reset(client, org.report.email)
    return receive_link(runtime, mailbox, org.report.email)


def test_reset_sets_the_new_password(client, org, link):
    submit_form(client, link, password=NEW_PASSWORD)

    assert sign_in(client, org.report.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_every_session(client, org, link):
    submit_form(client, link, password=NEW_PASSWORD)

    assert org.report.get("/tasks").status_code == 401


@pytest.mark.parametrize(("name", "has_admin_link"), [("admin", True), ("report", False)])
def test_reset_leads_only_an_admin_to_the_admin_pages(
    client, org, runtime, mailbox, name, has_admin_link
):
    email = getattr(org, name).email
    request_reset(client, email)

    page = submit_form(client, receive_link(runtime, mailbox, email), password=NEW_PASSWORD)

    assert ('href="/admin/sign-in"' in page.text) is has_admin_link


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
