"""A request holds no database connection while it waits for bcrypt or an outside service."""

import pytest
from sqlalchemy import text

from dev.people import PASSWORD
from tests.support.calendars import GoogleCalendar
from tests.support.identity_providers import run_identity_providers
from tests.support.pages import submit_form
from tests.support.servers import serve_in_thread
from throughline.auth import provider_sign_in
from throughline.auth.invitations import build_invitation_url, send_invitations
from throughline.auth.passwords import build_reset_url, create_password_reset, password_context
from throughline.calendars import service as calendars_service


@pytest.fixture
def calendar():
    return GoogleCalendar()


@pytest.fixture
def running_providers():
    with run_identity_providers() as running:
        yield running


@pytest.fixture
def settings_overrides(calendar, running_providers):
    with serve_in_thread(calendar.app) as url:
        yield {"google_calendar": calendar.build_settings(url), **running_providers[1]}


@pytest.fixture
def record_connection_counts(runtime, monkeypatch):
    """Returns a list that gets the number of connections in use at each call of the function."""

    def patch_function(owner, name):
        function = getattr(owner, name)
        connection_counts = []

        def count_and_call(*arguments, **options):
            connection_counts.append(runtime.engine.pool.checkedout())
            return function(*arguments, **options)

        monkeypatch.setattr(owner, name, count_and_call)
        return connection_counts

    return patch_function


def test_sign_in_verifies_without_a_connection(org, client, record_connection_counts):
    connection_counts = record_connection_counts(password_context, "verify")

    response = client.post("/auth/login", json={"email": org.report.email, "password": PASSWORD})

    assert (response.status_code, connection_counts) == (200, [0])


@pytest.mark.parametrize("function_name", ["verify", "hash"])
def test_password_change_hashes_without_a_connection(org, record_connection_counts, function_name):
    connection_counts = record_connection_counts(password_context, function_name)

    body = {"currentPassword": PASSWORD, "newPassword": "another long password"}
    response = org.report.put("/me/password", body)

    assert (response.status_code, connection_counts) == (204, [0])


def test_password_reset_hashes_without_a_connection(org, client, runtime, record_connection_counts):
    connection_counts = record_connection_counts(password_context, "hash")
    with runtime.begin_transaction() as session:
        reset = create_password_reset(session, org.report.user_id)

    response = submit_form(client, build_reset_url(runtime.settings, reset.id), password=PASSWORD)

    assert (response.status_code, connection_counts) == (200, [0])


def test_invitation_hashes_without_a_connection(
    org, client, runtime, owner_connection, record_connection_counts
):
    connection_counts = record_connection_counts(password_context, "hash")
    owner_connection.execute(text("DELETE FROM identities"))
    with runtime.begin_transaction() as session:
        [invitation_id] = send_invitations(session, [org.report.id])

    url = build_invitation_url(runtime.settings, invitation_id)
    response = submit_form(client, url, password=PASSWORD)

    assert (response.status_code, connection_counts) == (200, [0])


def test_id_token_is_verified_without_a_connection(client, record_connection_counts):
    connection_counts = record_connection_counts(provider_sign_in, "verify_id_token")

    response = client.post("/auth/oauth/google", json={"idToken": "not a token"})

    assert (response.status_code, connection_counts) == (401, [0])


def test_calendar_code_is_exchanged_without_a_connection(org, calendar, record_connection_counts):
    connection_counts = record_connection_counts(calendars_service, "request_tokens")

    response = org.report.post("/calendar/complete", calendar.request_grant(org.report))

    assert (response.status_code, connection_counts) == (200, [0])
