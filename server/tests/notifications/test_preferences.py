import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.members import find_readers
from tests.support.notifications import list_notifications
from tests.support.responses import get_invalid_fields, read_json
from tests.support.tasks import create_task

PREFERENCES_PATH = "/me/notification-preferences"


def set_preference(member, kind, enabled):
    return member.put(PREFERENCES_PATH, {"items": [{"kind": kind, "enabled": enabled}]})


def test_change_keeps_the_other_kinds(org):
    set_preference(org.report, "task_assigned", False)
    set_preference(org.report, "notes_ready", False)

    items = read_json(org.report.get(PREFERENCES_PATH))["items"]

    assert [item["kind"] for item in items if not item["enabled"]] == [
        "task_assigned",
        "notes_ready",
    ]


def test_kind_notifies_only_while_enabled(org):
    set_preference(org.report, "task_assigned", False)
    create_task(org.manager, org.report, title="While disabled")
    set_preference(org.report, "task_assigned", True)
    create_task(org.manager, org.report, title="While enabled")

    assert [item["title"] for item in list_notifications(org.report)] == ["While enabled"]


def test_unknown_kind_is_refused(org):
    assert get_invalid_fields(set_preference(org.report, "gossip", False)) == ["items.0.kind"]


def test_opt_out_is_readable_by_its_member_only(org):
    set_preference(org.report, "task_assigned", False)

    assert find_readers(org, "notification_opt_outs") == {"report"}


def test_opt_out_cannot_be_inserted_for_another_member(org):
    with pytest.raises(ProgrammingError, match="row-level security"):
        org.report.execute_sql(
            "INSERT INTO notification_opt_outs VALUES (:id, 'task_overdue')", id=org.manager.id
        )
