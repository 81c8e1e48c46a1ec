from tests.support.responses import read_json


def build_task_body(owner, *, pair_id=None, **fields):
    return {
        "title": "Count the stock",
        "ownerId": str(owner.id),
        "pairId": str(pair_id) if pair_id else None,
        "dueDate": "2030-03-10",
        **fields,
    }


def create_task(creator, owner=None, **fields):
    return read_json(creator.post("/tasks", build_task_body(owner or creator, **fields)))


def complete_task(member, task):
    return member.post(f"/tasks/{task['id']}/complete", {"expectedStatus": "open"})


def reopen_task(member, task, expected_status="done"):
    return member.post(f"/tasks/{task['id']}/reopen", {"expectedStatus": expected_status})


def postpone_task(member, task, to_date, reason="Waiting for parts", **options):
    body = {"toDate": to_date, "reason": reason, "expectedDueDate": task["dueDate"]}
    return member.post(f"/tasks/{task['id']}/postpones", body, **options)
