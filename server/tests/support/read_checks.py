"""Compares one member's responses from every read operation with the rows that they may read."""

import json
import re

from tests.support.random_organization import MARKER
from tests.support.responses import get_error, read_json

SAMPLE_SIZE = 3

TABLE_BY_DETAIL_PATH = {
    "/tasks/{task_id}": "tasks",
    "/tasks/{task_id}/children": "tasks",
    "/attachments/{attachment_id}/file": "attachments",
    "/attachments/{attachment_id}/thumbnail": "attachments",
    "/cascades/{cascade_id}": "cascades",
    "/goals/{goal_id}": "goals",
    "/goals/{goal_id}/children": "goals",
    "/goals/{goal_id}/updates": "goals",
    "/pulses/{request_id}": "pulse_requests",
    "/meetings/{meeting_id}": "meetings",
    "/meetings/{meeting_id}/prep": "meetings",
}
PUBLIC_PATHS = {"/health", "/auth/methods", "/orgs/{org_id}/signin-policy"}
SEARCH_REQUESTS = [
    ("/tasks", {"scope": "following", "status": "all", "search": "marker"}),
    ("/goals", {"scope": "public", "search": "marker"}),
    ("/goals", {"scope": "team", "search": "marker"}),
]


def collect_ids(value):
    if isinstance(value, list):
        return {id for item in value for id in collect_ids(item)}
    if isinstance(value, dict):
        return {value.get("id")} - {None} | collect_ids(list(value.values()))
    return set()


def get_ids(rows, **values):
    return {row["id"] for row in rows if values.items() <= row.items()}


def assert_only_readable_content(body, readable_rows):
    assert collect_ids(body) <= collect_ids(readable_rows)
    assert set(MARKER.findall(json.dumps(body))) <= set(MARKER.findall(json.dumps(readable_rows)))


class ReadChecks:
    def __init__(self, member, readers, random):
        self.member = member
        self.id = str(member.id)
        self.readers = readers
        self.random = random
        self.readable = readers.list_readable_rows(self.id)

    def read_body(self, path, **parameters):
        body = read_json(self.member.get(path, **parameters))
        assert_only_readable_content(body, self.readable)
        return body

    def list_ids(self, path, **parameters):
        page = self.read_body(path, limit=100, **parameters)
        assert page["nextCursor"] is None
        return get_ids(page["items"])

    def sample_rows(self, rows):
        return self.random.sample(rows, min(SAMPLE_SIZE, len(rows)))

    def check_details(self, path_template, table):
        rows = self.readers.rows[table]
        if path_template.endswith("/thumbnail"):
            rows = [row for row in rows if row["is_photo"]]
        readable_ids = get_ids(self.readable[table])
        if table == "pulse_requests":
            readable_ids = {row["request_id"] for row in self.readable["pulse_questions"]}

        def build_path(row):
            return re.sub(r"\{.+\}", row["id"], path_template)

        hidden_rows = [row for row in rows if row["id"] not in readable_ids]
        for row in self.sample_rows(hidden_rows):
            assert get_error(self.member.get(build_path(row))) == (404, "not_found")
        for row in self.sample_rows([row for row in rows if row["id"] in readable_ids]):
            if table == "attachments":
                assert self.member.get(build_path(row)).status_code == 200
                continue
            body = self.read_body(build_path(row))
            if path_template.endswith("/prep"):
                self.check_prep_summary(body, row["pair_id"])
            elif path_template == "/tasks/{task_id}":
                self.check_outstanding_count(body)
            elif table == "cascades":
                self.check_cascade_totals(body["node"])

    def check_prep_summary(self, body, pair_id):
        [partner_id] = self.readers.get_pair_readers(pair_id) - {self.id}
        if self.readers.row_by_id[partner_id]["active"]:
            assert_only_readable_content(body, self.readers.list_readable_rows(partner_id))

    def check_outstanding_count(self, task):
        unfinished_tasks = [row for row in self.readable["tasks"] if row["status"] != "done"]
        child_ids = get_ids(unfinished_tasks, parent_task_id=task["id"], cancelled_at=None)
        assert task["outstandingCount"] == len(child_ids)

    def list_descendant_ids(self, task_id):
        child_ids = get_ids(self.readers.rows["tasks"], parent_task_id=task_id)
        return child_ids.union(*map(self.list_descendant_ids, child_ids))

    def check_cascade_totals(self, node):
        counted_ids = get_ids(self.readable["tasks"], cancelled_at=None)
        assert sum(node["totals"].values()) == len(
            counted_ids & self.list_descendant_ids(node["id"])
        )

    def check_lists_of_person(self, person_id):
        assert self.list_ids("/tasks", ownerId=person_id, status="all") == get_ids(
            self.readable["tasks"], owner_id=person_id, cancelled_at=None
        )
        assert self.list_ids("/goals", ownerId=person_id) == get_ids(
            self.readable["goals"], owner_id=person_id
        )
        assert self.list_ids("/pulses", recipientId=person_id) == {
            row["id"]
            for row in self.readable["pulse_requests"]
            if row["recipient_id"] == person_id and self.id in (row["manager_id"], person_id)
        }
        is_at_or_above = self.id in self.readers.get_line(person_id)
        expected_status = 200 if is_at_or_above else 404
        assert self.member.get("/org-chart", leadId=person_id).status_code == expected_status

    def check_own_lists(self):
        meeting_ids = self.list_ids("/meetings") | self.list_ids("/meetings", period="past")
        assert meeting_ids >= get_ids(self.readable["meetings"], cancelled_at=None)
        assert self.list_ids("/notifications") == get_ids(self.readable["notifications"])
        assert get_ids(read_json(self.member.get("/me/memberships"))) == self.readers.find_members(
            user_id=str(self.member.user_id), active=True
        )

    def check_team_counts(self):
        tasks, goals = self.readable["tasks"], self.readable["goals"]
        unfinished_tasks = [task for task in tasks if task["status"] != "done"]
        for report in self.read_body("/team")["reports"]["items"]:
            task_ids = get_ids(unfinished_tasks, owner_id=report["id"], cancelled_at=None)
            assert report["openTaskCount"] == len(task_ids)
            assert sum(report["statusCounts"].values()) == len(
                get_ids(goals, owner_id=report["id"])
            )

    def check_recipient_count(self):
        response = self.member.get("/cascades/recipients")
        member = self.readers.row_by_id[self.id]
        if member["manager_id"]:
            assert get_error(response) == (403, "not_permitted")
        else:
            active_ids = self.readers.find_members(org_id=member["org_id"], active=True)
            assert read_json(response)["count"] == len(active_ids) - 1

    def check_every_operation(self, read_paths):
        for path in sorted(read_paths - PUBLIC_PATHS - {"/me/memberships", "/cascades/recipients"}):
            if "{" in path:
                self.check_details(path, TABLE_BY_DETAIL_PATH[path])
            else:
                self.read_body(path)
        for path, parameters in SEARCH_REQUESTS:
            self.read_body(path, **parameters)
        for person in self.sample_rows(self.readers.rows["memberships"]):
            self.check_lists_of_person(person["id"])
        self.check_lists_of_person(self.id)
        self.check_own_lists()
        self.check_team_counts()
        self.check_recipient_count()
