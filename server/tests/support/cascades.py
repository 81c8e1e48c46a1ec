from tests.support.responses import read_json
from tests.support.tasks import complete_task


def build_cascade_body(**fields):
    return {
        "title": "Check fire exits",
        "dueDate": "2030-03-10",
        "requiresApproval": True,
        **fields,
    }


class SentCascade:
    """Sends a cascade, and finds each member's task in it."""

    def __init__(self, leader, **fields):
        self.id = read_json(leader.post("/cascades", build_cascade_body(**fields)))["id"]

    def get_task(self, owner):
        [(task_id,)] = owner.execute_sql(
            "SELECT id FROM tasks WHERE cascade_id = :id AND owner_id = :owner_id",
            id=self.id,
            owner_id=owner.id,
        )
        return read_json(owner.get(f"/tasks/{task_id}"))

    def get_detail(self, viewer, **params):
        return read_json(viewer.get(f"/cascades/{self.id}", **params))

    def get_totals(self, viewer):
        return self.get_detail(viewer)["node"]["totals"]

    def complete_task(self, owner):
        return read_json(complete_task(owner, self.get_task(owner)))

    def withdraw(self, member):
        return member.post(f"/cascades/{self.id}/withdraw")


def approve_task(member, task):
    return member.post(f"/tasks/{task['id']}/approve")


def reject_task(member, task, comment="The door is blocked"):
    return member.post(f"/tasks/{task['id']}/reject", {"comment": comment})


def list_approval_owner_names(member):
    return [task["owner"]["displayName"] for task in read_json(member.get("/approvals"))["items"]]
