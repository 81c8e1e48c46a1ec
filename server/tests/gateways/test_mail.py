import pytest

from throughline.gateways.mail import send_email


@pytest.fixture
def settings_overrides(mailbox):
    return {"smtp": mailbox.smtp_settings}


def test_email_keeps_non_ascii_text(runtime, mailbox):
    send_email(runtime.settings, recipient="ada@acme.example", subject="Hei på deg", text="Blå")

    assert mailbox.list_messages("ada@acme.example") == [
        {"to": "ada@acme.example", "subject": "Hei på deg", "text": "Blå"}
    ]


def test_line_break_in_a_subject_adds_no_header(runtime, mailbox):
    send_email(
        runtime.settings, recipient="ada@acme.example", subject="Hi\r\nBcc: bo", text="Hello"
    )

    assert mailbox.list_messages("ada@acme.example")[0]["subject"] == "Hi Bcc: bo"


def test_mailbox_page_shows_markup_as_text(runtime, mailbox):
    send_email(runtime.settings, recipient="ada@acme.example", subject="Hi", text="<i>Hello</i>")

    assert "&lt;i&gt;Hello" in mailbox.client.get("/").text
