"""PostgreSQL builds the snapshot's body, so these tests hold it to the schemas."""

import pytest

from tests.support.attachments import attach_photo, upload_file
from tests.support.cascades import SentCascade, reject_task
from tests.support.goals import create_goal, record_value
from tests.support.meetings import (
    add_agenda_item,
    create_past_meeting,
    get_future_time,
    save_notes,
    schedule_meeting,
)
from tests.support.pulses import request_pulse, summarize_pulse
from tests.support.responses import read_json
from tests.support.tasks import create_task, postpone_task
from throughline.dashboard.schemas import Snapshot


def add_tasks(org):
    task = create_task(org.manager, org.report, pair_id=org.report.pair_id, title='"Å" \\ +00:00')
    read_json(postpone_task(org.report, task, "2030-04-01"))
    read_json(upload_file(org.report, task))
    attach_photo(org.report, task)
    cascade = SentCascade(org.leader, requiresApproval=True)
    read_json(reject_task(org.manager, cascade.complete_task(org.report)))


def add_goals_and_pulses(org):
    goal = create_goal(org.report, parent=create_goal(org.manager), targetValue="300")
    create_goal(org.peer, parent=goal)
    create_goal(org.report, pair_id=org.report.pair_id)
    read_json(record_value(org.report, goal, "10.5"))
    summarize_pulse(org.report, request_pulse(org.manager, org.report, goals=[goal]))
    request_pulse(org.manager, org.report, goals=[goal])


def add_meetings(org):
    add_agenda_item(org.manager, create_past_meeting(org.report, True), "Carried over")
    meeting = schedule_meeting(
        org.report,
        startsAt=get_future_time().replace(microsecond=0).isoformat(),
        frequency="weekly",
        callUrl="https://meet.google.com/abc-defg-hij",
    )
    read_json(save_notes(org.report, meeting, "Agreed"))


@pytest.fixture
def snapshot(org):
    add_tasks(org)
    add_goals_and_pulses(org)
    add_meetings(org)
    return org.report.get_snapshot()


def test_snapshot_has_the_fields_and_formats_of_its_schema(snapshot):
    assert all(value for value in snapshot.values() if isinstance(value, list))
    assert snapshot == Snapshot.model_validate(snapshot).model_dump(mode="json", by_alias=True)


@pytest.mark.parametrize(
    ("part", "path"),
    [
        ("tasks", "/tasks"),
        ("goals", "/goals"),
        ("pendingPulses", "/pulses"),
        ("meetings", "/meetings"),
    ],
)
def test_snapshot_items_equal_their_details(org, snapshot, part, path):
    details = [read_json(org.report.get(f"{path}/{item['id']}")) for item in snapshot[part]]

    assert snapshot[part] == details
