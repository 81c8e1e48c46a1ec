"""Acts as a user of the mock calendars."""

from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

from fastapi.testclient import TestClient

from dev.mocks.google_calendar import create_google_calendar_mock
from dev.mocks.microsoft_calendar import create_microsoft_calendar_mock
from tests.support.dispatcher import run_enqueued_jobs
from tests.support.meetings import get_future_time
from tests.support.responses import read_json
from throughline.gateways import google_calendar, microsoft_calendar
from throughline.gateways.calendar import EventState
from throughline.settings import GoogleCalendarSettings, MicrosoftCalendarSettings


def build_event_state(days):
    starts_at = get_future_time(days)
    return EventState(starts_at, starts_at + timedelta(minutes=30), None)


class Calendar:
    def __init__(self):
        self.app = self.create_app()
        self.state = self.app.state.calendars
        self.client = TestClient(self.app, follow_redirects=False)

    def build_settings(self, url):
        return self.settings_type(
            client_id="client",
            client_secret="secret",
            authorize_url=f"{url}/authorize",
            token_url=f"{url}/token",
            api_url=f"{url}/api",
        )

    def submit_consent(self, member, decision="allow"):
        """Returns the callback URL to which the provider redirects."""
        url = read_json(member.post("/calendar/connect", {"provider": self.name}))["authorizeUrl"]
        form = {"email": member.email, "decision": decision}
        return self.client.post(url, data=form).headers["Location"]

    def request_grant(self, member):
        """Returns the `code` and `state` that the app receives."""
        return dict(parse_qsl(urlsplit(self.submit_consent(member)).query))

    def connect(self, member):
        read_json(member.post("/calendar/complete", self.request_grant(member)))
        run_enqueued_jobs(member.runtime)

    def send_request(self, member, method, suffix="", body=None):
        headers = {"Authorization": f"Bearer access:{member.email}"}
        response = self.client.request(method, self.path + suffix, json=body, headers=headers)
        assert response.is_success, response.text
        return response

    def create_event(self, organizer, guests, days=1, **fields):
        body = self.gateway.format_times(build_event_state(days)) | fields
        body["attendees"] = [self.build_attendee(guest.email) for guest in guests]
        return self.send_request(organizer, "POST", body=body).json()["id"]

    def move_event(self, member, event_id, days):
        body = self.gateway.format_times(build_event_state(days))
        self.send_request(member, "PATCH", f"/{event_id}", body)

    def delete_event(self, member, event_id):
        self.send_request(member, "DELETE", f"/{event_id}")

    def list_events(self, member):
        bodies = [
            self.send_request(member, "GET", f"/{event_id}").json()
            for event_id in self.state.events_by_email[member.email]
        ]
        return [event for body in bodies if (event := self.gateway.parse_event(body))]

    def list_start_times(self, member):
        return [event.state.starts_at for event in self.list_events(member)]


class GoogleCalendar(Calendar):
    name = "google"
    path = "/api/calendars/primary/events"
    gateway = google_calendar
    settings_type = GoogleCalendarSettings
    create_app = staticmethod(create_google_calendar_mock)
    occurrence_fields = {"recurringEventId": "series"}

    def build_attendee(self, email):
        return {"email": email}

    def build_call_fields(self, url):
        return {"conferenceData": {"entryPoints": [{"entryPointType": "video", "uri": url}]}}

    def build_all_day_fields(self):
        return {
            "start": {"date": str(get_future_time(1).date())},
            "end": {"date": str(get_future_time(2).date())},
        }


class MicrosoftCalendar(Calendar):
    name = "microsoft"
    path = "/api/me/events"
    gateway = microsoft_calendar
    settings_type = MicrosoftCalendarSettings
    create_app = staticmethod(create_microsoft_calendar_mock)
    occurrence_fields = {"type": "occurrence", "seriesMasterId": "series"}

    def build_attendee(self, email):
        return {"emailAddress": {"address": email.upper()}}

    def build_call_fields(self, url):
        return {"onlineMeeting": {"joinUrl": url}}

    def build_all_day_fields(self):
        return {"isAllDay": True}
