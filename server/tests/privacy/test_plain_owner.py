from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from dev.databases import connect_as_owner
from dev.people import seed_organization
from tests.support.cascades import SentCascade
from tests.support.members import Member
from tests.support.owners import create_database, create_plain_owner, open_runtime
from throughline.app import create_app


def test_member_restrictions_do_not_bind_a_plain_owner(base_runtime):
    with (
        create_plain_owner() as server_url,
        create_database(server_url) as url,
        open_runtime(base_runtime.settings, database_url=url) as runtime,
        connect_as_owner(make_url(url).database, server_url) as owner_connection,
    ):
        people = seed_organization(runtime, "Acme", {"a": None, "b": "a"}, email_domain="a.example")
        SentCascade(Member(people["a"], TestClient(create_app(runtime)), runtime))

        deletion = owner_connection.execute(text("DELETE FROM tasks WHERE owner_id <> creator_id"))

        assert deletion.rowcount == 1
