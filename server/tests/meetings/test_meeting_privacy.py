import pytest

from tests.support.meetings import (
    add_agenda_item,
    build_meeting_body,
    create_past_meeting,
    get_meeting_path,
    save_notes,
    schedule_meeting,
)
from tests.support.members import find_readers
from tests.support.responses import get_error, get_invalid_fields

PAIR_TABLES = [
    "meetings",
    "meeting_series",
    "agenda_items",
    "manual_notes",
    "generated_notes",
    "suggested_tasks",
]


@pytest.fixture
def meeting(org):
    schedule_meeting(org.report, frequency="weekly")
    meeting = create_past_meeting(org.report, has_generated_notes=True)
    add_agenda_item(org.report, meeting, "Salary")
    save_notes(org.report, meeting, "Private")
    return meeting


@pytest.mark.parametrize("table", PAIR_TABLES)
def test_direct_sql_finds_rows_for_the_pair_only(org, outsider, meeting, table):
    assert find_readers(org, table) == {"manager", "report"}
    assert outsider.execute_sql(f"TABLE {table}") == []


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE meetings SET call_url = NULL",
        "UPDATE meeting_series SET next_starts_at = NULL",
        "UPDATE manual_notes SET text = ''",
        "UPDATE suggested_tasks SET due_date = NULL",
        "DELETE FROM agenda_items",
    ],
)
def test_direct_sql_as_the_admin_changes_nothing(org, meeting, statement):
    assert org.admin.execute_sql(statement) == 0


def test_read_of_a_hidden_meeting_answers_404(org, meeting):
    assert get_error(org.leader.get(get_meeting_path(meeting))) == (404, "not_found")


def test_write_to_a_hidden_meeting_answers_404(org, meeting):
    assert get_error(save_notes(org.admin, meeting, "Text")) == (404, "not_found")


def test_nobody_schedules_for_another_pair(org):
    response = org.leader.post("/meetings", build_meeting_body(org.report))

    assert get_invalid_fields(response) == ["pairId"]
