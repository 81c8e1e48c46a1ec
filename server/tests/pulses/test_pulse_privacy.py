"""Row-level security on Pulses, by direct SQL."""

import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.members import find_members_with_result, find_readers
from tests.support.pulses import create_schedule, request_pulse, summarize_pulse
from tests.support.reorganization import change_manager
from tests.support.responses import read_json

EDIT_ANSWERS = "UPDATE pulse_questions SET answer_text = 'x'"


@pytest.fixture
def summarized_pulse(org):
    pulse = request_pulse(org.manager, org.report)
    summarize_pulse(org.report, pulse)
    return pulse


@pytest.mark.parametrize("table", ["pulse_questions", "pulse_summaries"])
def test_content_is_readable_by_the_pair_only(org, summarized_pulse, table):
    assert find_readers(org, table) == {"report", "manager"}


def test_request_is_readable_by_the_pair_and_everyone_above(org, outsider, summarized_pulse):
    assert find_readers(org, "pulse_requests") == {"report", "manager", "leader"}
    assert outsider.execute_sql("TABLE pulse_requests") == []


def test_api_shows_no_pulse_above_the_pair(org, summarized_pulse):
    assert org.leader.get(f"/pulses/{summarized_pulse['id']}").status_code == 404
    assert read_json(org.leader.get("/pulses", recipientId=str(org.report.id)))["items"] == []


@pytest.mark.parametrize("table", ["pulse_requests", "pulse_questions", "pulse_summaries"])
def test_new_manager_reads_nothing_of_the_old_pair(org, summarized_pulse, table):
    change_manager(org.report, org.other_manager)

    assert org.other_manager.execute_sql(f"TABLE {table}") == []


@pytest.mark.parametrize(
    "table",
    ["pulse_schedules", "pulse_schedule_questions", "pulse_schedule_recipients", "pulse_pauses"],
)
def test_schedule_is_readable_by_its_manager_only(org, table):
    create_schedule(org.manager, org.report)
    org.manager.put(f"/pulse-pauses/{org.report.id}", {"pausedUntil": "2099-01-01"})

    assert find_readers(org, table) == {"manager"}


def test_only_the_recipient_writes_answers(org):
    request_pulse(org.manager, org.report)

    assert find_members_with_result(org, EDIT_ANSWERS) == {"report"}


def test_summary_locks_the_answers_in_the_database(org, summarized_pulse):
    assert org.report.execute_sql(EDIT_ANSWERS) == 0


def test_member_cannot_rewrite_a_summary(org):
    with pytest.raises(ProgrammingError, match="permission denied"):
        org.report.execute_sql("UPDATE pulse_summaries SET segments = '[]'")


def test_another_managers_report_cannot_be_added_to_a_schedule(org):
    schedule = create_schedule(org.manager, org.report)

    with pytest.raises(ProgrammingError, match="row-level security"):
        org.manager.execute_sql(
            "INSERT INTO pulse_schedule_recipients VALUES (:id, :pair_id)",
            id=schedule["id"],
            pair_id=org.other_report.pair_id,
        )
