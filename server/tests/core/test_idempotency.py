from tests.support.responses import get_invalid_fields, read_json
from tests.support.simultaneous import run_simultaneously
from tests.support.tasks import build_task_body, create_task, postpone_task

HEADERS = {"Idempotency-Key": "key-1"}


def test_replayed_postpone_appends_one_record(org):
    task = create_task(org.report)
    postpone_task(org.report, task, "2030-03-15", headers=HEADERS)

    replayed = read_json(postpone_task(org.report, task, "2030-03-15", headers=HEADERS))

    assert len(replayed["postpones"]) == 1


def test_concurrent_creates_with_one_key_return_one_task(org):
    def send_request():
        return read_json(org.report.post("/tasks", build_task_body(org.report), headers=HEADERS))

    task_ids = {task["id"] for task in run_simultaneously(*[send_request] * 3)}

    assert [{str(id)} for (id,) in org.report.execute_sql("SELECT id FROM tasks")] == [task_ids]


def test_rejected_write_does_not_consume_its_key(org):
    task = create_task(org.report)
    postpone_task(org.report, task, "2030-03-01", headers=HEADERS)

    postponed = read_json(postpone_task(org.report, task, "2030-03-15", headers=HEADERS))

    assert postponed["dueDate"] == "2030-03-15"


def test_keys_are_scoped_to_the_membership(org):
    org.report.post("/tasks", build_task_body(org.report), headers=HEADERS)

    task = read_json(org.peer.post("/tasks", build_task_body(org.peer), headers=HEADERS))

    assert task["owner"]["id"] == str(org.peer.id)


def test_key_of_another_operation_is_refused(org):
    task = read_json(org.report.post("/tasks", build_task_body(org.report), headers=HEADERS))

    response = postpone_task(org.report, task, "2030-03-15", headers=HEADERS)

    assert get_invalid_fields(response) == ["Idempotency-Key"]
