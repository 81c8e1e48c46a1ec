from datetime import datetime, timedelta
from uuid import uuid4

from dev.past_meetings import seed_past_meeting
from tests.support.responses import read_json
from throughline.core.clock import get_now

BASE_TIME = get_now().replace(minute=0, second=0, microsecond=0)
MEET_URL = "https://meet.google.com/abc-defg-hij"


def get_future_time(days=1):
    return BASE_TIME + timedelta(days=days)


def build_meeting_body(report, days=1, **fields):
    return {"pairId": str(report.pair_id), "startsAt": get_future_time(days).isoformat()} | fields


def schedule_meeting(report, days=1, **fields):
    """`report` schedules a meeting with their manager."""
    return read_json(report.post("/meetings", build_meeting_body(report, days, **fields)))


def create_past_meeting(report, has_generated_notes=False):
    meeting_id = seed_past_meeting(
        report.runtime, report.pair_id, get_future_time(-7), has_generated_notes=has_generated_notes
    )
    return get_meeting(report, {"id": meeting_id})


def get_meeting_path(meeting, suffix=""):
    return f"/meetings/{meeting['id']}{suffix}"


def get_meeting(member, meeting):
    return read_json(member.get(get_meeting_path(meeting)))


def list_meetings(member, **parameters):
    return read_json(member.get("/meetings", **parameters))["items"]


def list_start_times(member):
    return [datetime.fromisoformat(meeting["startsAt"]) for meeting in list_meetings(member)]


def move_meeting(member, meeting, days):
    return member.post(
        get_meeting_path(meeting, "/move"), {"startsAt": get_future_time(days).isoformat()}
    )


def cancel_meeting(member, meeting, scope="this"):
    return read_json(member.post(get_meeting_path(meeting, "/cancel"), {"scope": scope}))


def add_agenda_item(member, meeting, text):
    item_id = str(uuid4())
    read_json(member.post(get_meeting_path(meeting, "/agenda"), {"id": item_id, "text": text}))
    return item_id


def get_agenda_texts(member, meeting):
    return [item["text"] for item in get_meeting(member, meeting)["agenda"]]


def save_notes(member, meeting, text, expected_text=""):
    return member.put(
        get_meeting_path(meeting, "/notes"), {"text": text, "expectedText": expected_text}
    )
