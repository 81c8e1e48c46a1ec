import pytest

from tests.support.accounts import sign_in
from tests.support.responses import get_error, read_json
from throughline.auth.passwords import password_context, store_password_hash
from throughline.core.database import AUTH_ROLE, use_role


def test_token_from_sign_in_authenticates_requests(client, org):
    org.report.token = read_json(sign_in(client, org.report.email))["token"]

    assert org.report.get_snapshot()["member"]["id"] == str(org.report.id)


def test_email_ignores_case_and_surrounding_spaces(client, org):
    session = read_json(sign_in(client, f" {org.report.email.upper()} "))

    assert session["user"]["id"] == str(org.report.user_id)


def test_wrong_password_and_unknown_email_get_the_same_answer(client, org):
    wrong_password = sign_in(client, org.report.email, "incorrect")
    unknown_email = sign_in(client, "nobody@acme.example")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


@pytest.mark.parametrize(("last_character", "expected_status"), [("a", 200), ("b", 401)])
def test_every_byte_of_a_long_password_counts(
    client, runtime, org, last_character, expected_status
):
    with runtime.begin_transaction() as session, use_role(session, AUTH_ROLE):
        store_password_hash(session, org.report.user_id, password_context.hash("a" * 100))

    response = sign_in(client, org.report.email, "a" * 99 + last_character)

    assert response.status_code == expected_status


def test_eleventh_attempt_for_one_email_is_rate_limited(client, org):
    for _ in range(10):
        sign_in(client, org.report.email, "incorrect")

    assert get_error(sign_in(client, org.report.email)) == (429, "too_many_attempts")


def test_disallowed_method_answers_403_with_the_allowed_methods(client, create_members):
    member = create_members({"ada": None}, allowed_sign_in=["microsoft"])["ada"]

    response = sign_in(client, member.email)

    assert get_error(response) == (403, "sign_in_method_not_allowed")
    assert response.json()["allowedMethods"] == ["microsoft"]


def test_credentials_are_verified_before_the_policy(client, create_members):
    member = create_members({"ada": None}, allowed_sign_in=["microsoft"])["ada"]

    assert sign_in(client, member.email, "incorrect").status_code == 401


@pytest.fixture
def restricted_member(create_members):
    """Ada's membership in the one of her two organizations that allows only Google."""
    create_members({"ada": None}, email_domain="ada.example")
    members = create_members({"ada": None}, email_domain="ada.example", allowed_sign_in=["google"])
    return members["ada"]


def test_method_allowed_by_one_organization_signs_in(client, restricted_member):
    assert len(read_json(sign_in(client, restricted_member.email))["memberships"]) == 2


def test_named_organization_decides_the_policy(client, restricted_member):
    response = sign_in(client, restricted_member.email, orgId=str(restricted_member.org_id))

    assert response.json()["allowedMethods"] == ["google"]


def test_every_request_checks_the_policy_of_its_organization(restricted_member):
    assert get_error(restricted_member.get("/tasks")) == (403, "sign_in_method_not_allowed")
