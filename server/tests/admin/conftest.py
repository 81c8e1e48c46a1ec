import pytest

from tests.support.pages import AdminBrowser


@pytest.fixture
def settings_overrides(mailbox):
    return {"smtp": mailbox.smtp_settings}


@pytest.fixture
def browser(org):
    return AdminBrowser(org.admin)
