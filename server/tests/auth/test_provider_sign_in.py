import time
from datetime import timedelta
from uuid import uuid4

import httpx2
import pytest

from dev.mocks.identity_provider import MockIdentityProvider
from tests.support.identity_providers import CLIENT_ID, run_identity_providers
from tests.support.responses import get_error, read_json
from throughline.auth.invitations import send_invitations
from throughline.auth.tokens import sign_id

BOTH_PROVIDERS = pytest.mark.parametrize("provider", ["google", "microsoft"])


@pytest.fixture
def running_providers():
    with run_identity_providers() as running:
        yield running


@pytest.fixture
def settings_overrides(running_providers):
    return running_providers[1]


@pytest.fixture
def mocks(running_providers):
    return running_providers[0]


@pytest.fixture
def sign_in(client, mocks):
    def send_id_token(provider, email, *, body=None, signer=None, **claims):
        start = read_json(client.post(f"/auth/oauth/{provider}/start", json={"platform": "ios"}))
        claims = {"aud": CLIENT_ID, "nonce": start["nonce"]} | claims
        id_token = (signer or mocks[provider]).sign_id_token(email, **claims)
        return client.post(f"/auth/oauth/{provider}", json={"idToken": id_token, **(body or {})})

    return send_id_token


def create_invitation_token(runtime, member):
    with runtime.begin_transaction() as session:
        [invitation_id] = send_invitations(session, [member.id])
    return sign_id(runtime.settings, "invitation", invitation_id)


def test_methods_list_what_is_configured(client):
    assert read_json(client.get("/auth/methods"))["methods"] == ["google", "microsoft", "password"]


@BOTH_PROVIDERS
def test_trusted_email_links_the_invited_account(sign_in, org, provider):
    session = read_json(sign_in(provider, org.report.email.upper()))

    assert session["user"]["id"] == str(org.report.user_id)


@BOTH_PROVIDERS
def test_linked_subject_signs_in_after_its_email_changes(sign_in, org, provider):
    sign_in(provider, org.report.email, sub="subject", oid="subject")

    session = read_json(sign_in(provider, org.peer.email, sub="subject", oid="subject"))

    assert session["user"]["id"] == str(org.report.user_id)


@BOTH_PROVIDERS
@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"iss": "https://issuer.example"},
        {"nonce": str(uuid4())},
        {"nonce": None},
        {"exp": 1_700_000_000},
        {"nbf": int(time.time()) + 86_400},
    ],
    ids=["audience", "issuer", "unknown nonce", "no nonce", "expired", "not yet valid"],
)
def test_token_with_a_wrong_claim_is_refused(sign_in, org, provider, claims):
    assert get_error(sign_in(provider, org.report.email, **claims)) == (401, "invalid_id_token")


def test_token_with_a_wrong_signature_is_refused(sign_in, mocks, org):
    other_signer = MockIdentityProvider("google")
    other_signer.key.dict_value["kid"] = mocks["google"].key.kid

    assert sign_in("google", org.report.email, signer=other_signer).status_code == 401


@pytest.mark.parametrize("id_token", ["", "a.b.c", "W10.W10.W10", "ø"])
def test_malformed_token_is_refused(client, id_token):
    assert client.post("/auth/oauth/google", json={"idToken": id_token}).status_code == 401


def test_token_signs_in_once(sign_in, client, org):
    request = sign_in("google", org.report.email).request

    assert client.send(request).status_code == 401


def test_microsoft_issuer_must_name_the_tokens_tenant(sign_in, org):
    assert sign_in("microsoft", org.report.email, tid=str(uuid4())).status_code == 401


def test_google_accepts_a_sibling_client_as_authorized_party(sign_in, org):
    assert sign_in("google", org.report.email, azp="android").status_code == 200


def test_rotated_key_is_fetched(sign_in, mocks, org, time_machine):
    sign_in("google", org.report.email)
    mocks["google"].rotate_key()
    time_machine.shift(timedelta(minutes=1))

    assert sign_in("google", org.report.email).status_code == 200


def test_unknown_keys_are_refetched_at_a_limited_rate(sign_in, mocks, org, time_machine):
    time_machine.move_to(time.time(), tick=False)
    other_signer = MockIdentityProvider("google")

    for _ in range(3):
        sign_in("google", org.report.email, signer=other_signer)

    assert mocks["google"].key_request_count == 1


@BOTH_PROVIDERS
def test_unverified_email_does_not_open_someone_elses_account(sign_in, org, provider):
    response = sign_in(provider, org.leader.email, is_verified=False)

    assert get_error(response) == (403, "email_not_verified")


def test_google_email_of_a_foreign_domain_is_not_trusted(sign_in, org):
    assert get_error(sign_in("google", org.leader.email, hd=None)) == (403, "email_not_verified")


def test_invitation_links_an_unverified_microsoft_account(sign_in, runtime, org):
    body = {"invitationToken": create_invitation_token(runtime, org.report)}

    session = read_json(sign_in("microsoft", "any@other.example", body=body, is_verified=False))

    assert session["user"]["id"] == str(org.report.user_id)


def test_invitation_links_one_account(sign_in, runtime, org):
    body = {"invitationToken": create_invitation_token(runtime, org.report)}
    sign_in("microsoft", "first@other.example", body=body, is_verified=False)

    response = sign_in("microsoft", "second@other.example", body=body, is_verified=False)

    assert response.status_code == 403


def test_person_without_an_invitation_is_told_so(sign_in):
    assert get_error(sign_in("google", "stranger@gmail.com")) == (403, "no_membership")


def test_disallowed_provider_is_refused_with_the_allowed_one(sign_in, create_members):
    member = create_members({"ada": None}, allowed_sign_in=["microsoft"])["ada"]

    assert sign_in("google", member.email).json()["allowedMethods"] == ["microsoft"]


def authorize_in_browser(client, email):
    """Returns the callback URL to which the provider sends the browser."""
    authorize_url = client.get("/admin/sign-in/microsoft").headers["location"]
    return httpx2.post(authorize_url, data={"email": email, "verified": "on"}).headers["location"]


def test_admin_signs_in_to_the_pages_with_a_provider(client, org):
    response = client.get(authorize_in_browser(client, org.admin.email), follow_redirects=True)

    assert response.url.path == f"/admin/{org.admin.org_id}/people"


def test_callback_from_another_browser_is_refused(client, org):
    callback_url = authorize_in_browser(client, org.admin.email)
    client.cookies.clear()

    assert client.get(callback_url).status_code == 401


def test_cancelled_provider_sign_in_keeps_the_invitation(client):
    client.get("/admin/sign-in/microsoft?invitation=token")

    page = client.get("/admin/sign-in/microsoft/callback?error=access_denied")

    assert 'href="/admin/sign-in/microsoft?invitation=token"' in page.text
