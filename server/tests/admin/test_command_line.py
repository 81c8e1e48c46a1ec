from urllib.parse import urlsplit

import pytest
from typer.testing import CliRunner

from tests.support.accounts import NEW_PASSWORD, sign_in
from tests.support.pages import submit_form
from throughline import cli

CREATE_COMMAND = "create-organization --name Acme --admin-name Ada --admin-email ada@acme.example"


@pytest.fixture
def run_command(runtime, monkeypatch):
    monkeypatch.setattr(cli, "Settings", lambda: runtime.settings)
    monkeypatch.setattr(cli, "create_runtime", lambda _settings: runtime)
    return lambda command: CliRunner().invoke(cli.cli, command)


def sign_in_through_link(client, output, email):
    submit_form(client, urlsplit(output.split()[-1]).path, password=NEW_PASSWORD)
    return sign_in(client, email, NEW_PASSWORD).json()


def test_new_organizations_admin_signs_in_through_the_printed_link(run_command, client):
    result = run_command(f"{CREATE_COMMAND} --timezone Europe/Oslo")

    session = sign_in_through_link(client, result.output, "ada@acme.example")

    assert session["memberships"][0]["role"] == "admin"


def test_unknown_timezone_is_named(run_command):
    result = run_command(f"{CREATE_COMMAND} --timezone Oslo")

    assert (result.exit_code, result.output) == (
        1,
        "timezone: Value must be an IANA timezone name\n",
    )


def test_organizations_are_listed(run_command, org):
    assert run_command("list-organizations").output == f"{org.admin.org_id}  Acme\n"


def test_restored_admin_signs_in_with_a_password(run_command, client, create_members):
    member = create_members({"ada": None}, allowed_sign_in=["google"])["ada"]

    result = run_command(f"restore-admin --org-id {member.org_id} --email {member.email}")

    session = sign_in_through_link(client, result.output, member.email)
    assert session["memberships"][0]["role"] == "admin"
