"""Emails invitation and password-reset links, and retries until each is sent or has expired."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from throughline.auth.invitations import build_invitation_url
from throughline.auth.messages import load_messages
from throughline.auth.passwords import build_reset_url
from throughline.core.clock import get_now
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.outbox import enqueue_job
from throughline.core.runtime import Runtime
from throughline.gateways.mail import send_email
from throughline.models.accounts import EmailedLink, Invitation, PasswordReset, User
from throughline.models.organizations import Membership, Organization
from throughline.settings import Settings

RETRY_DELAY = timedelta(minutes=5)
MAX_EMAILS_PER_RUN = 100

logger = structlog.get_logger()


@dataclass(frozen=True)
class LinkEmail:
    recipient: str
    subject: str
    text: str


def compose_invitation(session: Session, settings: Settings, link_id: UUID) -> LinkEmail:
    membership = session.get_one(Membership, session.get_one(Invitation, link_id).membership_id)
    user = session.get_one(User, membership.user_id)
    messages = load_messages(user.locale)
    values = {
        "name": membership.display_name,
        "organization": session.get_one(Organization, membership.org_id).name,
        "url": build_invitation_url(settings, link_id),
    }
    return LinkEmail(
        user.email,
        messages["invitation_subject"].format(**values),
        messages["invitation_email"].format(**values),
    )


def compose_password_reset(session: Session, settings: Settings, link_id: UUID) -> LinkEmail:
    user = session.get_one(User, session.get_one(PasswordReset, link_id).user_id)
    messages = load_messages(user.locale)
    text = messages["reset_email"].format(url=build_reset_url(settings, link_id))
    return LinkEmail(user.email, messages["reset_subject"], text)


def claim_due_link(session: Session, table: type[EmailedLink]) -> UUID | None:
    """Moves the link's next attempt ahead, so that a failure blocks no other address."""
    now = get_now()
    due_link = (
        select(table.id)
        .where(table.email_due_at <= now, table.expires_at > now)
        .order_by(table.email_due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    claim = update(table).where(table.id == due_link.scalar_subquery())
    return session.scalar(claim.values(email_due_at=now + RETRY_DELAY).returning(table.id))


def send_due_links(
    runtime: Runtime,
    table: type[EmailedLink],
    compose_email: Callable[[Session, Settings, UUID], LinkEmail],
) -> bool:
    """Returns whether more links may be due."""
    if runtime.settings.smtp is None:
        return False
    for _ in range(MAX_EMAILS_PER_RUN):
        with runtime.begin_transaction() as session, use_role(session, AUTH_ROLE):
            link_id = claim_due_link(session, table)
            if link_id is None:
                return False
            email = compose_email(session, runtime.settings, link_id)
        try:
            send_email(
                runtime.settings, recipient=email.recipient, subject=email.subject, text=email.text
            )
        except ConnectionErrors:
            logger.exception("smtp_unreachable")
            return False
        except Exception:
            logger.exception("email_refused")
            continue
        with runtime.begin_transaction() as session, use_role(session, AUTH_ROLE):
            session.execute(update(table).where(table.id == link_id).values(email_due_at=None))
    return True


def email_invitations(runtime: Runtime) -> None:
    """Continues in a new job, so that a large import does not hold a worker."""
    if send_due_links(runtime, Invitation, compose_invitation):
        with runtime.begin_transaction() as session:
            enqueue_job(session, "auth.send_invitations")


def email_password_resets(runtime: Runtime) -> None:
    send_due_links(runtime, PasswordReset, compose_password_reset)
