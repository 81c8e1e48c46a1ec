"""An SMTP server that keeps its messages in memory, and pages that show them."""

from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Template

from throughline.core.schemas import Schema

PAGE = Template(
    """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Mailbox</title>
<body style="font-family: sans-serif; max-width: 44rem; margin: 2rem auto">
<h1>Mailbox</h1>
{% for message in messages %}
<article style="border-top: 1px solid #ccc">
  <h2>{{ message.subject }}</h2>
  <p>To {{ message.to }}</p>
  <p style="white-space: pre-wrap">{{ message.text | urlize }}</p>
</article>
{% else %}
<p>No messages yet.</p>
{% endfor %}
""",
    autoescape=True,
)


class Message(Schema):
    to: str
    subject: str
    text: str


def get_plain_text(email: EmailMessage) -> str:
    part = email.get_body(("plain",))
    return part.get_content() if part else ""


class MessageStore:
    def __init__(self) -> None:
        self.messages: list[Message] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = get_plain_text(email)
        for recipient in envelope.rcpt_tos:
            message = Message(to=recipient, subject=str(email["Subject"]), text=text)
            self.messages.insert(0, message)
        return "250 OK"


def create_mailbox(smtp_port: int) -> FastAPI:
    """Starts the SMTP server at once, because a mounted application gets no lifespan events."""
    store = MessageStore()
    app = FastAPI()
    app.state.smtp_server = Controller(store, hostname="127.0.0.1", port=smtp_port)
    app.state.smtp_server.start()

    @app.get("/messages")
    def list_messages(to: str | None = None) -> list[Message]:
        """Latest first."""
        return [item for item in store.messages if to is None or item.to.lower() == to.lower()]

    @app.get("/")
    def show_messages() -> HTMLResponse:
        return HTMLResponse(PAGE.render(messages=store.messages))

    return app
