import pytest

from tests.support.mailbox import run_mailbox
from tests.support.pages import AdminBrowser


@pytest.fixture
def mailbox():
    with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def settings_overrides(mailbox):
    return {"smtp": mailbox.smtp_settings}


@pytest.fixture
def browser(org):
    return AdminBrowser(org.admin)
