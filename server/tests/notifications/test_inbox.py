from tests.support.cascades import SentCascade
from tests.support.notifications import list_notifications
from tests.support.responses import read_json
from tests.support.tasks import create_task
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.notifications.overdue import alert_overdue_tasks


def count_unread(member):
    return member.get_snapshot()["unreadNotificationCount"]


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
