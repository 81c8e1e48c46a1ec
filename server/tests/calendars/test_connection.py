from datetime import timedelta

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from tests.support.meetings import list_meetings, schedule_meeting
from tests.support.responses import get_invalid_fields, read_json
from throughline.gateways.calendar import compute_code_challenge


def get_link(member):
    return read_json(member.get("/calendar"))["link"]


def test_status_lists_the_configured_providers(org, calendar):
    status = read_json(org.report.get("/calendar"))

    assert status == {"configuredProviders": [calendar.name], "link": None}


def test_provider_that_is_not_configured_is_refused(org, calendar):
    provider = "google" if calendar.name == "microsoft" else "microsoft"

    response = org.report.post("/calendar/connect", {"provider": provider})

    assert get_invalid_fields(response) == ["provider"]


def test_consent_connects_the_calendar_and_returns_to_the_app(org, client, calendar):
    page = client.get(calendar.submit_consent(org.report))

    assert "throughline://settings?calendar=connected" in page.text
    assert get_link(org.report)["status"] == "connected"


def test_declined_consent_connects_nothing(org, client, calendar):
    page = client.get(calendar.submit_consent(org.report, "deny"))

    assert "throughline://settings?calendar=failed" in page.text
    assert get_link(org.report) is None


def test_altered_state_connects_nothing(org, client, calendar):
    client.get(calendar.submit_consent(org.report).replace("state=", "state=å"))

    assert get_link(org.report) is None


def test_expired_state_connects_nothing(org, client, calendar, time_machine):
    callback_url = calendar.submit_consent(org.report)
    time_machine.shift(timedelta(minutes=11))

    client.get(callback_url)

    assert get_link(org.report) is None


def test_refresh_token_is_stored_encrypted(org, calendar, owner_connection):
    calendar.connect(org.report)

    [refresh_token] = calendar.state.emails_by_refresh_token
    assert refresh_token not in owner_connection.scalar(
        text("SELECT l::text FROM calendar_links l")
    )


def test_direct_sql_finds_a_link_for_its_user_only(org, calendar):
    calendar.connect(org.report)

    statement = "SELECT id FROM calendar_links"
    assert [name for name, member in vars(org).items() if member.execute_sql(statement)] == [
        "report"
    ]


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


def test_code_challenge_agrees_with_authlib():
    code_verifier = "v" * 64

    assert compute_code_challenge(code_verifier) == create_s256_code_challenge(code_verifier)
