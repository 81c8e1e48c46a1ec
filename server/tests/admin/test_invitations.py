from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.accounts import NEW_PASSWORD, sign_in
from tests.support.dispatcher import run_enqueued_jobs
from tests.support.mailbox import build_smtp_settings
from tests.support.pages import get_alerts, receive_link, submit_form
from tests.support.responses import read_json
from tests.support.servers import find_free_port
from throughline.auth.link_emails import email_invitations

EMAIL = "ada@acme.example"


@pytest.fixture
def link(browser, runtime, mailbox):
    browser.invite_person(EMAIL)
    return receive_link(runtime, mailbox, EMAIL)


@pytest.fixture
def person_path(link, owner_connection):
    return f"people/{owner_connection.scalar(text('SELECT membership_id FROM invitations'))}"


def test_invited_person_sets_a_password_and_signs_in_with_mixed_case(client, link):
    submit_form(client, link, password=NEW_PASSWORD)

    session = read_json(sign_in(client, "Ada@Acme.Example", NEW_PASSWORD))

    assert [membership["orgName"] for membership in session["memberships"]] == ["Acme"]


def test_accepted_invitation_opens_the_app_on_its_organization(client, org, link):
    page = submit_form(client, link, password=NEW_PASSWORD)

    assert f'href="throughline://sign-in?orgId={org.admin.org_id}"' in page.text


def test_link_works_once(client, link):
    submit_form(client, link, password=NEW_PASSWORD)

    assert client.get(link).status_code == 410


def test_link_expires_after_seven_days(client, link, time_machine):
    time_machine.shift(timedelta(days=7, minutes=1))

    assert client.get(link).status_code == 410


def test_short_password_leaves_the_link_usable(client, link):
    assert submit_form(client, link, password="short").status_code == 422
    assert client.get(link).status_code == 200


def test_resend_replaces_the_link(client, browser, runtime, mailbox, link, person_path):
    browser.submit_form(f"{person_path}/resend")

    new_link = receive_link(runtime, mailbox, EMAIL)

    assert (client.get(link).status_code, client.get(new_link).status_code) == (410, 200)


def test_revocation_asks_for_confirmation(client, browser, link, person_path):
    page = browser.open_page(f"{person_path}/revoke")

    assert "Revoke the invitation to Ada Nilsen?" in page.text
    assert client.get(link).status_code == 200


def test_error_page_of_an_invitation_has_no_admin_links(client, link):
    response = submit_form(client, link, password=NEW_PASSWORD, csrfToken="outdated")

    assert response.status_code == 403
    assert "/admin" not in response.text


def test_revoke_voids_the_link_and_the_membership(client, browser, link, person_path):
    browser.submit_form(f"{person_path}/revoke")

    assert client.get(link).status_code == 410
    assert "Deactivated" in browser.open_page(person_path).text


def test_invitation_never_changes_an_existing_password(client, browser, runtime, mailbox, outsider):
    browser.invite_person(outsider.email)
    link = receive_link(runtime, mailbox, outsider.email)

    submit_form(client, link, form_path="/admin/sign-in", password=NEW_PASSWORD)

    assert sign_in(client, outsider.email).status_code == 200


def test_page_offers_no_password_where_the_policy_forbids_it(client, link, owner_connection):
    owner_connection.execute(text("UPDATE organizations SET allowed_sign_in = '{microsoft}'"))

    assert 'type="password"' not in client.get(link).text


def test_existing_member_cannot_be_invited_again(browser, org):
    response = browser.invite_person(org.report.email.upper())

    assert get_alerts(response) == ["This person is already in the organization."]


@pytest.mark.parametrize(
    ("language", "expected_start"), [("nb", "Du er"), ("sv", "Du är"), ("fi", "Kutsu")]
)
def test_email_is_in_the_organizations_language(
    browser, org, runtime, mailbox, language, expected_start
):
    org.admin.patch("/organization", {"notesLanguage": language})
    browser.invite_person(EMAIL)

    run_enqueued_jobs(runtime)

    assert mailbox.list_messages(EMAIL)[0]["subject"].startswith(expected_start)


def test_email_is_sent_once_after_an_smtp_outage(browser, runtime, mailbox, time_machine):
    browser.invite_person(EMAIL)
    settings = runtime.settings.model_copy(update={"smtp": build_smtp_settings(find_free_port())})
    email_invitations(replace(runtime, settings=settings))

    for _ in range(2):
        time_machine.shift(timedelta(minutes=6))
        email_invitations(runtime)

    assert len(mailbox.list_messages(EMAIL)) == 1
