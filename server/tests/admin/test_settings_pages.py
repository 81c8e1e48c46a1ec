import pytest

from tests.support.pages import AdminBrowser, get_alerts
from tests.support.responses import get_error

SETTINGS = {"name": "Acme", "timezone": "Europe/Oslo", "notesLanguage": "en"}


def test_saved_policy_applies_to_open_sessions(browser, org):
    org.report.start_session("google")

    browser.submit_form("settings", **SETTINGS, allowedSignIn=["password"])

    assert get_error(org.report.get("/tasks")) == (403, "sign_in_method_not_allowed")


def test_policy_cannot_exclude_the_admins_own_method(browser):
    response = browser.submit_form("settings", **SETTINGS, allowedSignIn=["google"])

    assert get_alerts(response)[0].startswith("You signed in with a method")


def test_timezone_is_saved(browser, org):
    browser.submit_form(
        "settings", **SETTINGS | {"timezone": "Asia/Tokyo"}, allowedSignIn=["password"]
    )

    assert org.report.get_snapshot()["organization"]["timezone"] == "Asia/Tokyo"


@pytest.mark.parametrize(("timezone", "is_listed"), [("Europe/Oslo", False), ("US/Eastern", True)])
def test_timezone_alias_is_listed_only_while_selected(create_members, timezone, is_listed):
    admin = create_members({"ada": None}, admins=["ada"], timezone=timezone)["ada"]

    page = AdminBrowser(admin).open_page("settings")

    assert ('value="US/Eastern"' in page.text) is is_listed
