import pytest

from dev.people import PASSWORD
from tests.support.pages import AdminBrowser, get_alerts, submit_form
from tests.support.responses import read_json
from tests.support.tasks import create_task


def test_sign_in_sets_a_cookie_that_scripts_cannot_read(client, org):
    response = submit_form(client, "/admin/sign-in", email=org.admin.email, password=PASSWORD)

    assert "HttpOnly" in response.headers["set-cookie"]
    assert client.get("/admin").headers["location"] == f"/admin/{org.admin.org_id}/people"


def test_wrong_password_keeps_the_typed_email(client, org):
    response = submit_form(client, "/admin/sign-in", email=org.admin.email, password="incorrect")

    assert get_alerts(response) == ["The email or password is incorrect."]
    assert f'value="{org.admin.email}"' in response.text


def test_visitor_is_sent_to_sign_in(client, org):
    response = client.get(f"/admin/{org.admin.org_id}/people")

    assert response.headers["location"] == "/admin/sign-in"


def test_sign_out_revokes_the_session(client, browser, org):
    submit_form(client, "/admin/sign-out", form_path="/admin/sign-in")

    assert org.admin.get("/tasks").status_code == 401


@pytest.mark.parametrize("path", ["people", "import", "settings", "templates", "templates/new"])
def test_only_an_admin_opens_a_page(org, path):
    assert AdminBrowser(org.leader).open_page(path).status_code == 403
    assert AdminBrowser(org.admin).open_page(path).status_code == 200


def test_admin_cannot_open_a_person_of_another_organization(browser, outsider):
    assert browser.open_page(f"people/{outsider.id}").status_code == 404


def test_admin_cannot_change_a_person_of_another_organization(browser, outsider):
    assert browser.deactivate_person(outsider).status_code == 404


def test_pages_apply_the_sign_in_policy(create_members):
    admin = create_members({"ada": None}, admins=["ada"], allowed_sign_in=["google"])["ada"]

    response = AdminBrowser(admin).open_page("people")

    assert get_alerts(response) == ["Your organization only allows signing in with Google."]


def test_form_without_the_csrf_token_is_refused(browser):
    response = browser.invite_person("ada@acme.example", csrfToken="forged")

    assert response.status_code == 403


def test_search_finds_people_by_email(browser, org):
    page = browser.open_page("people", search=org.peer.email.upper()).text

    assert org.peer.email in page
    assert org.leader.email not in page


def test_people_are_paged(browser):
    assert "Next page" in browser.open_page("people", limit=2).text


def test_markup_in_a_name_is_escaped(browser):
    browser.invite_person("ada@acme.example", name="<script>alert(1)</script>")

    assert "&lt;script&gt;" in browser.open_page("people").text


def test_person_page_shows_no_pair_data(browser, org):
    create_task(org.report, title="Salary talk", pair_id=org.report.pair_id)

    assert "Salary" not in browser.open_page(f"people/{org.report.id}").text


def test_role_change_makes_an_admin(browser, org):
    fields = {"name": "report", "managerEmail": org.manager.email, "isAdmin": "true"}

    browser.submit_form(f"people/{org.report.id}", **fields)

    assert read_json(org.report.get("/me/memberships"))[0]["role"] == "admin"


def test_last_admin_keeps_the_role(browser, org):
    assert browser.submit_form(f"people/{org.admin.id}", name="admin").status_code == 409


def test_last_admin_cannot_be_deactivated(browser, org):
    assert browser.deactivate_person(org.admin).status_code == 409
