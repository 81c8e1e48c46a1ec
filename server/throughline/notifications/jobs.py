from throughline.core.runtime import Job
from throughline.notifications.overdue import alert_overdue_tasks
from throughline.notifications.unread_email import email_unread_notifications

JOBS = [
    Job("notifications.alert_overdue_tasks", alert_overdue_tasks, interval_seconds=15),
    Job("notifications.email_unread", email_unread_notifications, interval_seconds=15),
]
