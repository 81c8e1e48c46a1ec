"""Emails users about notifications that stay unread. The email holds a count and no content."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from throughline.auth.messages import load_messages
from throughline.core.clock import get_now
from throughline.core.runtime import Runtime
from throughline.gateways.mail import send_email
from throughline.models.accounts import User
from throughline.models.notifications import IS_UNEMAILED, Notification, UnreadEmail
from throughline.models.organizations import Membership

UNREAD_DELAY = timedelta(minutes=15)
EMAIL_INTERVAL = timedelta(hours=1)
MAX_EMAILS_PER_RUN = 100


def select_due_notification_ids() -> Select[UUID]:
    return (
        select(Notification.id)
        .join(Membership, Membership.id == Notification.recipient_id)
        .where(IS_UNEMAILED, Notification.created_at <= get_now() - UNREAD_DELAY, Membership.active)
    )


def list_due_user_ids(session: Session) -> list[UUID]:
    was_emailed_recently = exists().where(
        UnreadEmail.user_id == Membership.user_id,
        UnreadEmail.attempted_at > get_now() - EMAIL_INTERVAL,
    )
    statement = (
        select_due_notification_ids()
        .with_only_columns(Membership.user_id)
        .where(~was_emailed_recently)
        .distinct()
        .limit(MAX_EMAILS_PER_RUN)
    )
    return list(session.scalars(statement))


def claim_attempt(session: Session, user_id: UUID) -> bool:
    """False when another run has made an attempt within EMAIL_INTERVAL."""
    now = get_now()
    statement = (
        insert(UnreadEmail)
        .values(user_id=user_id, attempted_at=now)
        .on_conflict_do_update(
            index_elements=[UnreadEmail.user_id],
            set_={"attempted_at": now},
            where=UnreadEmail.attempted_at <= now - EMAIL_INTERVAL,
        )
        .returning(UnreadEmail.user_id)
    )
    return session.scalar(statement) is not None


def email_user(runtime: Runtime, user_id: UUID) -> None:
    """The attempt commits first, so a refused address waits an hour and blocks nobody else."""
    with runtime.begin_as_system() as session:
        statement = select_due_notification_ids().where(Membership.user_id == user_id)
        notification_ids = session.scalars(statement).all()
        if not notification_ids or not claim_attempt(session, user_id):
            return
        user = session.get_one(User, user_id)
    messages = load_messages(user.locale)
    count = len(notification_ids)
    subject = messages["unread_subject_one" if count == 1 else "unread_subject_other"].format(
        count=count
    )
    body = messages["unread_email"].format(subject=subject)
    send_email(runtime.settings, recipient=user.email, subject=subject, text=body)
    with runtime.begin_as_system() as session:
        session.execute(
            update(Notification)
            .where(Notification.id.in_(notification_ids))
            .values(emailed_at=get_now())
        )


def email_unread_notifications(runtime: Runtime) -> None:
    if runtime.settings.smtp is None:
        return
    with runtime.begin_as_system() as session:
        user_ids = list_due_user_ids(session)
    for user_id in user_ids:
        email_user(runtime, user_id)
