from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from tests.support.meetings import list_meetings, schedule_meeting
from tests.support.members import find_members_with_result
from tests.support.responses import get_error, get_invalid_fields, read_json


def get_link(member):
    return read_json(member.get("/calendar"))["link"]


def test_status_lists_the_configured_providers(org, calendar):
    status = read_json(org.report.get("/calendar"))

    assert status == {"configuredProviders": [calendar.name], "link": None}


def test_provider_that_is_not_configured_is_refused(org, calendar):
    provider = "google" if calendar.name == "microsoft" else "microsoft"

    response = org.report.post("/calendar/connect", {"provider": provider})

    assert get_invalid_fields(response) == ["provider"]


def test_callback_hands_the_code_and_state_to_the_app(client):
    response = client.get("/calendar/callback?code=a%26b&state=c", follow_redirects=False)

    assert response.headers["Location"] == "throughline://calendar?code=a%26b&state=c"


def test_callback_alone_connects_nothing(org, client, calendar):
    client.get(calendar.submit_consent(org.report), follow_redirects=False)

    assert get_link(org.report) is None


def test_declined_consent_returns_to_the_app_without_a_code(org, client, calendar):
    response = client.get(calendar.submit_consent(org.report, "deny"), follow_redirects=False)

    assert response.headers["Location"].startswith("throughline://calendar?code=&state=")


def test_grant_connects_the_calendar(org, calendar):
    response = org.report.post("/calendar/complete", calendar.request_grant(org.report))

    assert read_json(response)["link"]["status"] == "connected"


def test_grant_from_the_authorize_url_of_a_colleague_is_refused(org, calendar):
    response = org.report.post("/calendar/complete", calendar.request_grant(org.peer))

    assert get_error(response) == (403, "calendar_user_mismatch")
    assert get_link(org.peer) is get_link(org.report) is None


@pytest.mark.parametrize("field", ["code", "state"])
def test_altered_grant_is_refused(org, calendar, field):
    grant = calendar.request_grant(org.report)

    response = org.report.post("/calendar/complete", grant | {field: "å" + grant[field]})

    assert get_error(response) == (409, "calendar_grant_invalid")


def test_expired_grant_is_refused(org, calendar, time_machine):
    grant = calendar.request_grant(org.report)
    time_machine.shift(timedelta(minutes=11))

    response = org.report.post("/calendar/complete", grant)

    assert get_error(response) == (409, "calendar_grant_invalid")


def test_refresh_token_is_stored_encrypted(org, calendar, owner_connection):
    calendar.connect(org.report)

    [refresh_token] = calendar.state.emails_by_refresh_token
    assert refresh_token not in owner_connection.scalar(
        text("SELECT l::text FROM calendar_links l")
    )


def test_direct_sql_finds_a_link_for_its_user_only(org, calendar):
    calendar.connect(org.report)

    assert find_members_with_result(org, "SELECT id FROM calendar_links") == {"report"}


def test_direct_sql_cannot_read_a_refresh_token(org):
    with pytest.raises(ProgrammingError, match="permission denied"):
        org.report.execute_sql("SELECT encrypted_refresh_token FROM calendar_links")


def test_revoked_grant_expires_the_link(org, calendar, poll_calendars):
    calendar.connect(org.report)
    calendar.state.emails_by_refresh_token.clear()

    poll_calendars()

    assert get_link(org.report)["status"] == "expired"


def test_reconnecting_duplicates_nothing(org, calendar):
    schedule_meeting(org.report)
    calendar.create_event(org.manager, [org.report], days=2)
    calendar.connect(org.manager)

    calendar.connect(org.manager)

    assert len(list_meetings(org.report)) == len(calendar.list_events(org.manager)) == 2


def test_disconnecting_keeps_the_meetings(org, calendar):
    calendar.create_event(org.manager, [org.report])
    calendar.connect(org.manager)

    org.manager.delete("/calendar")

    assert get_link(org.manager) is None
    assert len(list_meetings(org.manager)) == 1
