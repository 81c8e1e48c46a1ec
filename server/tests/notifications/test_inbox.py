import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.cascades import SentCascade
from tests.support.members import find_readers
from tests.support.responses import get_invalid_fields, read_json
from tests.support.tasks import create_task
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.notifications.overdue import alert_overdue_tasks

PREFERENCES_PATH = "/me/notification-preferences"


def list_notifications(member, **params):
    return read_json(member.get("/notifications", **params))["items"]


def count_unread(member):
    return member.get_snapshot()["unreadNotificationCount"]


def set_preference(member, kind, enabled):
    return member.put(PREFERENCES_PATH, {"items": [{"kind": kind, "enabled": enabled}]})


def test_item_names_its_task_and_actor(org):
    task = create_task(org.manager, org.report)

    [item] = list_notifications(org.report)

    assert (item["kind"], item["resourceId"], item["title"]) == (
        "task_assigned",
        task["id"],
        task["title"],
    )
    assert item["actor"]["displayName"] == "manager"


def test_title_of_an_unreadable_task_is_null(org, runtime):
    task = create_task(org.report)
    with runtime.begin_as_system() as session:
        send_notifications(session, "task_overdue", [NotificationDraft(org.peer.id, task["id"])])

    assert [item["title"] for item in list_notifications(org.peer)] == [None]


def test_cascade_alert_names_its_cascade(org, runtime):
    SentCascade(org.leader, title="Another cascade")
    cascade = SentCascade(org.leader, dueDate="2020-01-01")
    alert_overdue_tasks(runtime)

    item = list_notifications(org.manager)[0]

    assert (item["resourceId"], item["title"]) == (cascade.id, "Check fire exits")


def test_inbox_is_paged_latest_first(org):
    for title in ("First", "Second"):
        create_task(org.manager, org.report, title=title)

    page = read_json(org.report.get("/notifications", limit=1))
    items = page["items"] + list_notifications(org.report, cursor=page["nextCursor"])

    assert [item["title"] for item in items] == ["Second", "First"]


def test_read_item_leaves_the_unread_filter_and_count(org):
    for title in ("First", "Second"):
        create_task(org.manager, org.report, title=title)

    org.report.post(f"/notifications/{list_notifications(org.report)[0]['id']}/read")

    assert [item["title"] for item in list_notifications(org.report, unread=True)] == ["First"]
    assert count_unread(org.report) == 1


def test_mark_all_read_affects_only_the_caller(org):
    SentCascade(org.leader)

    org.report.post("/notifications/read-all")

    assert (count_unread(org.report), count_unread(org.peer)) == (0, 1)


def test_another_members_notification_answers_404(org):
    create_task(org.manager, org.report)
    [item] = list_notifications(org.report)

    assert org.manager.post(f"/notifications/{item['id']}/read").status_code == 404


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


def test_email_attempts_are_hidden_from_members(org):
    with pytest.raises(ProgrammingError, match="permission denied"):
        org.admin.execute_sql("TABLE unread_emails")
