"""A request holds no database connection while it waits for bcrypt or an outside service."""

import pytest

from dev.people import PASSWORD
from tests.support.calendars import GoogleCalendar
from tests.support.servers import serve_in_thread
from throughline.auth.passwords import password_context
from throughline.calendars import service as calendars_service


@pytest.fixture
def calendar():
    return GoogleCalendar()


@pytest.fixture
def settings_overrides(calendar):
    with serve_in_thread(calendar.app) as url:
        yield {"google_calendar": calendar.build_settings(url)}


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


def test_calendar_code_is_exchanged_without_a_connection(org, calendar, record_connection_counts):
    connection_counts = record_connection_counts(calendars_service, "request_tokens")

    response = org.report.post("/calendar/complete", calendar.request_grant(org.report))

    assert (response.status_code, connection_counts) == (200, [0])
