from contextlib import contextmanager

from fastapi.testclient import TestClient

from dev.mocks.mailbox import create_mailbox
from tests.support.servers import find_free_port
from throughline.settings import SmtpSettings


class Mailbox:
    def __init__(self, app, port):
        self.client = TestClient(app)
        self.smtp_settings = build_smtp_settings(port)

    def list_messages(self, recipient):
        return self.client.get("/messages", params={"to": recipient}).json()


def build_smtp_settings(port):
    return SmtpSettings(
        host="127.0.0.1", port=port, security="none", sender="no-reply@throughline.example"
    )


@contextmanager
def run_mailbox():
    port = find_free_port()
    app = create_mailbox(port)
    try:
        yield Mailbox(app, port)
    finally:
        app.state.smtp_server.stop()
