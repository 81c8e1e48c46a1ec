from uuid import uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import ProgrammingError

from tests.support.responses import get_error, read_json
from throughline.models.organizations import Membership
from throughline.organizations.reporting_lines import sync_reporting_lines


@pytest.mark.parametrize(
    ("name", "expected_role"), [("report", "member"), ("manager", "manager"), ("admin", "admin")]
)
def test_memberships_list_the_role(org, outsider, name, expected_role):
    memberships = read_json(getattr(org, name).get("/me/memberships"))

    assert [(item["orgName"], item["role"]) for item in memberships] == [("Acme", expected_role)]


def test_sign_in_policy_needs_no_token(client, create_members):
    member = create_members({"ada": None}, allowed_sign_in=["microsoft"])["ada"]

    policy = read_json(client.get(f"/orgs/{member.org_id}/signin-policy"))

    assert policy["allowedSignIn"] == ["microsoft"]


def test_sign_in_policy_of_an_unknown_organization_answers_404(client):
    assert client.get(f"/orgs/{uuid4()}/signin-policy").status_code == 404


def test_snapshot_lists_both_sides_of_a_managers_pairs(org):
    pairs = org.manager.get_snapshot()["pairs"]

    assert [(pair["partner"]["displayName"], pair["partnerRole"]) for pair in pairs] == [
        ("leader", "manager"),
        ("peer", "report"),
        ("report", "report"),
    ]


@pytest.mark.parametrize(("name", "expected"), [("leader", True), ("manager", False)])
def test_top_leader_has_reports_and_no_manager(org, name, expected):
    member = getattr(org, name).get_snapshot()["member"]

    assert member["isTopLeader"] is expected


def test_admin_changes_the_notes_language(org):
    org.admin.patch("/organization", {"notesLanguage": "sv"})

    assert org.report.get_snapshot()["organization"]["notesLanguage"] == "sv"


def test_member_cannot_change_the_notes_language(org):
    response = org.leader.patch("/organization", {"notesLanguage": "sv"})

    assert get_error(response) == (403, "not_permitted")


@pytest.mark.parametrize("table", ["organizations", "memberships", "reporting_lines", "users"])
def test_sql_reads_nothing_of_another_organization(org, outsider, table):
    assert len(outsider.execute_sql(f"SELECT * FROM {table}")) == 1


def test_sql_cannot_change_the_reporting_line(org):
    with pytest.raises(ProgrammingError, match="permission denied"):
        org.admin.execute_sql("UPDATE memberships SET manager_id = NULL")


def test_manager_change_ends_the_old_pair(org, runtime):
    with runtime.begin_as_system() as session:
        move_report = update(Membership).where(Membership.id == org.report.id)
        session.execute(move_report.values(manager_id=org.other_manager.id))

        assert sync_reporting_lines(session, org.report.org_id) == [org.report.pair_id]
