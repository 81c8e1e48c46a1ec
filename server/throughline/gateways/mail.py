"""Outgoing email over SMTP."""

import asyncio

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
)
from pydantic import NameEmail

from throughline.core.errors import UnavailableError
from throughline.settings import Settings, SmtpSettings

SMTP_TIMEOUT_SECONDS = 15


def build_connection_config(smtp: SmtpSettings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=smtp.host,
        MAIL_PORT=smtp.port,
        MAIL_FROM=smtp.sender,
        MAIL_FROM_NAME="Throughline",
        MAIL_USERNAME=smtp.username,
        MAIL_PASSWORD=smtp.password,
        MAIL_STARTTLS=smtp.security == "starttls",
        MAIL_SSL_TLS=smtp.security == "tls",
        USE_CREDENTIALS=bool(smtp.username),
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


def send_email(settings: Settings, *, recipient: str, subject: str, text: str) -> None:
    """Blocks until the SMTP server accepts the message, so it cannot run on an event loop."""
    if settings.smtp is None:
        raise UnavailableError("mail_not_configured", "SMTP__HOST is not set")
    message = MessageSchema(
        recipients=[NameEmail("", recipient)],
        subject=" ".join(subject.split()),
        body=text,
        subtype=MessageType.plain,
    )
    asyncio.run(FastMail(build_connection_config(settings.smtp)).send_message(message))
