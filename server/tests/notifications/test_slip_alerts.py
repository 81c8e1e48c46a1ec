from functools import partial

import pytest

from tests.support.cascades import SentCascade
from tests.support.members import find_readers
from tests.support.notifications import count_notifications
from tests.support.responses import read_json
from tests.support.simultaneous import run_simultaneously
from tests.support.tasks import complete_task, create_task, postpone_task, reopen_task
from throughline.notifications import overdue
from throughline.notifications.overdue import alert_overdue_tasks

PAST_DATE = "2020-01-10"


def test_overdue_task_alerts_only_the_owners_manager(org, runtime):
    create_task(org.report, dueDate=PAST_DATE)

    alert_overdue_tasks(runtime)

    assert find_readers(org, "notifications") == {"manager"}
    assert runtime.dispatcher.get_recipient_ids("notification:created") == {org.manager.id}


def test_following_manager_gets_one_alert_from_two_runs(org, runtime):
    create_task(org.manager, org.report, dueDate=PAST_DATE)

    alert_overdue_tasks(runtime)
    alert_overdue_tasks(runtime)

    assert count_notifications(org.manager, "task_overdue") == 1


def test_simultaneous_runs_alert_once(org, runtime):
    create_task(org.report, dueDate=PAST_DATE)

    run_simultaneously(*[partial(alert_overdue_tasks, runtime)] * 2)

    assert count_notifications(org.manager, "task_overdue") == 1


def test_top_leaders_task_alerts_nobody(org, runtime):
    create_task(org.leader, dueDate=PAST_DATE)

    alert_overdue_tasks(runtime)

    assert find_readers(org, "notifications") == set()


@pytest.mark.parametrize(
    ("now", "expected"), [("2030-03-10T22:59:00Z", 0), ("2030-03-10T23:00:01Z", 1)]
)
def test_task_becomes_overdue_at_midnight_in_oslo(org, runtime, time_machine, now, expected):
    create_task(org.report, dueDate="2030-03-10")
    time_machine.move_to(now)

    alert_overdue_tasks(runtime)

    assert count_notifications(org.manager, "task_overdue") == expected


def test_each_missed_due_date_alerts(org, runtime):
    task = create_task(org.report, dueDate=PAST_DATE)
    alert_overdue_tasks(runtime)
    postpone_task(org.report, task, "2020-01-15")

    alert_overdue_tasks(runtime)

    assert count_notifications(org.manager, "task_overdue") == 2


def test_done_task_alerts_nobody(org, runtime):
    read_json(complete_task(org.report, create_task(org.report, dueDate=PAST_DATE)))

    alert_overdue_tasks(runtime)

    assert count_notifications(org.manager, "task_overdue") == 0


def test_reopened_task_alerts(org, runtime):
    task = read_json(complete_task(org.report, create_task(org.report, dueDate=PAST_DATE)))
    alert_overdue_tasks(runtime)
    reopen_task(org.report, task)

    alert_overdue_tasks(runtime)

    assert count_notifications(org.manager, "task_overdue") == 1


def test_cascade_makes_one_alert_per_manager_across_batches(org, runtime, monkeypatch):
    monkeypatch.setattr(overdue, "BATCH_SIZE", 1)
    SentCascade(org.leader, dueDate=PAST_DATE)

    alert_overdue_tasks(runtime)

    counts = {
        name: count_notifications(member, "cascade_overdue") for name, member in vars(org).items()
    }
    assert counts == dict.fromkeys(counts, 0) | {"leader": 1, "manager": 1, "other_manager": 1}


def test_withdrawn_cascade_alerts_nobody(org, runtime):
    SentCascade(org.leader, dueDate=PAST_DATE).withdraw(org.leader)

    alert_overdue_tasks(runtime)

    assert count_notifications(org.manager, "cascade_overdue") == 0


def test_only_the_second_postpone_alerts(org):
    task = create_task(org.report)
    counts = []

    for to_date in ("2030-03-11", "2030-03-12", "2030-03-13"):
        task = read_json(postpone_task(org.report, task, to_date))
        counts.append(count_notifications(org.manager, "task_postponed_twice"))

    assert counts == [0, 1, 1]


def test_manager_is_not_alerted_about_their_own_postpone(org):
    task = read_json(postpone_task(org.report, create_task(org.report), "2030-03-11"))

    postpone_task(org.manager, task, "2030-03-12")

    assert count_notifications(org.manager, "task_postponed_twice") == 0


@pytest.mark.parametrize(("owner_name", "expected"), [("report", {"manager"}), ("manager", set())])
def test_alerts_stay_in_the_pair(org, runtime, owner_name, expected):
    owner = getattr(org, owner_name)
    task = create_task(owner, pair_id=org.report.pair_id, dueDate=PAST_DATE)
    for to_date in ("2020-01-11", "2020-01-12"):
        task = read_json(postpone_task(owner, task, to_date))

    alert_overdue_tasks(runtime)

    assert find_readers(org, "notifications") == expected
