from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi_mail.errors import ConnectionErrors

from tests.support.mailbox import build_smtp_settings
from tests.support.servers import find_free_port
from tests.support.tasks import create_task
from throughline.notifications.unread_email import email_unread_notifications


@pytest.fixture
def settings_overrides(mailbox):
    return {"smtp": mailbox.smtp_settings}


@pytest.fixture
def run_job_after(org, runtime, mailbox, time_machine):
    """Assigns `report` a task. The returned function gives their messages after the next run."""
    create_task(org.manager, org.report, title="Secret plan")

    def run_job(minutes):
        time_machine.shift(timedelta(minutes=minutes))
        email_unread_notifications(runtime)
        return mailbox.list_messages(org.report.email)

    return run_job


def test_email_waits_15_minutes(run_job_after):
    assert [len(run_job_after(14)), len(run_job_after(2))] == [0, 1]


def test_one_email_counts_the_notifications(org, run_job_after):
    create_task(org.manager, org.report)

    [message] = run_job_after(16)

    assert message["subject"] == "You have 2 unread notifications in Throughline"


def test_email_quotes_no_user_content(run_job_after):
    [message] = run_job_after(16)

    assert "Secret" not in str(message)


def test_read_notification_is_not_emailed(org, run_job_after):
    org.report.post("/notifications/read-all")

    assert run_job_after(16) == []


def test_notification_is_emailed_once(run_job_after):
    run_job_after(16)

    assert len(run_job_after(120)) == 1


def test_second_email_waits_an_hour(org, run_job_after):
    run_job_after(16)
    create_task(org.manager, org.report)

    assert [len(run_job_after(59)), len(run_job_after(2))] == [1, 2]


@pytest.mark.parametrize(
    ("locale", "expected"), [("nb", "Åpne appen"), ("sv", "Öppna appen"), ("fi", "Avaa sovellus")]
)
def test_email_is_in_the_users_locale(org, run_job_after, locale, expected):
    org.report.execute_sql("UPDATE users SET locale = :locale", locale=locale)

    assert expected in run_job_after(16)[0]["text"]


def test_email_follows_an_smtp_outage(runtime, run_job_after, time_machine):
    settings = runtime.settings.model_copy(update={"smtp": build_smtp_settings(find_free_port())})
    time_machine.shift(timedelta(minutes=16))
    with pytest.raises(ConnectionErrors):
        email_unread_notifications(replace(runtime, settings=settings))

    assert len(run_job_after(61)) == 1
