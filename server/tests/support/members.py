from dataclasses import dataclass

from sqlalchemy import text

from tests.support.responses import read_json
from throughline.auth.sessions import create_session_token


class Member:
    """A signed-in person. Requests carry a real token; `execute_sql` bypasses the API."""

    def __init__(self, person, client, runtime):
        self.id = person.id
        self.user_id = person.user_id
        self.org_id = person.org_id
        self.email = person.email
        self.pair_id = person.pair_id
        self.client = client
        self.runtime = runtime
        self.start_session()

    def start_session(self, method="password"):
        with self.runtime.begin_transaction() as session:
            self.token = create_session_token(session, self.runtime.settings, self.user_id, method)

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}", "X-Org-Id": str(self.org_id)}

    def request(self, method, path, json=None, *, headers=None, **options):
        headers = self.headers | (headers or {})
        return self.client.request(method, path, json=json, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json, **options)

    def put(self, path, json=None, **options):
        return self.request("PUT", path, json, **options)

    def patch(self, path, json=None, **options):
        return self.request("PATCH", path, json, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)

    def get_snapshot(self):
        return read_json(self.get("/me/snapshot"))

    def execute_sql(self, statement, **parameters):
        """Returns the rows of a query, or the row count of a write."""
        with self.runtime.begin_as_member(self.id) as context:
            result = context.session.execute(text(statement), parameters)
            return result.all() if result.returns_rows else result.rowcount


@dataclass
class Organization:
    """leader → manager → (report, peer); leader → other_manager → other_report; leader → admin."""

    leader: Member
    manager: Member
    report: Member
    peer: Member
    other_manager: Member
    other_report: Member
    admin: Member


MANAGER_BY_NAME = {
    "leader": None,
    "manager": "leader",
    "report": "manager",
    "peer": "manager",
    "other_manager": "leader",
    "other_report": "other_manager",
    "admin": "leader",
}


def find_members_with_result(org, statement, **parameters):
    """Returns the names of the members for whom `statement` reads or writes a row."""
    return {
        name for name, member in vars(org).items() if member.execute_sql(statement, **parameters)
    }


def find_readers(org, table):
    return find_members_with_result(org, f"TABLE {table}")
