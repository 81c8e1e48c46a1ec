"""Runs seeded random actions against the API, and compares it with a model of the rules."""

from collections import Counter
from datetime import date, timedelta
from random import Random

import pytest

from tests.support.cascades import SentCascade, approve_task, reject_task
from tests.support.members import MANAGER_BY_NAME
from tests.support.tasks import complete_task, postpone_task, reopen_task

STEP_COUNT = 80
ACTION_WEIGHTS = {"complete": 5, "approve": 4, "undo": 1, "reject": 1, "postpone": 1}


def list_descendants(name):
    children = [child for child, manager in MANAGER_BY_NAME.items() if manager == name]
    return children + [descendant for child in children for descendant in list_descendants(child)]


class CascadeModel:
    def __init__(self, requires_approval, today, due_date):
        self.requires_approval = requires_approval
        self.today = today
        self.statuses = dict.fromkeys(MANAGER_BY_NAME, "open")
        self.due_dates = dict.fromkeys(MANAGER_BY_NAME, due_date)

    def get_next_status(self, action, name):
        """Returns None when the rules refuse the action."""
        status, manager = self.statuses[name], MANAGER_BY_NAME[name]
        needs_approval = self.requires_approval and manager is not None
        are_children_done = all(self.statuses[item] == "done" for item in list_descendants(name))
        is_parent_open = manager is None or self.statuses[manager] == "open"
        match action, status:
            case "complete", "open" if are_children_done:
                return "pending_approval" if needs_approval else "done"
            case "approve", "pending_approval":
                return "done"
            case ("reject" | "undo", "pending_approval") | ("undo", "open"):
                return "open"
            case "undo", "done" if is_parent_open and not needs_approval:
                return "open"
            case "postpone", "open" | "pending_approval":
                return status
        return None

    def get_state(self, name):
        if self.statuses[name] == "done":
            return "done"
        return "overdue" if self.due_dates[name] < self.today else "notDone"

    def get_totals(self, name):
        states = Counter(self.get_state(descendant) for descendant in list_descendants(name))
        return {state: states[state] for state in ("overdue", "notDone", "done")}


def send_action(org, action, name, task):
    owner = getattr(org, name)
    manager = getattr(org, MANAGER_BY_NAME[name] or name)
    next_day = date.fromisoformat(task["dueDate"]) + timedelta(days=1)
    requests = {
        "complete": lambda: complete_task(owner, task),
        "undo": lambda: reopen_task(owner, task, task["status"]),
        "approve": lambda: approve_task(manager, task),
        "reject": lambda: reject_task(manager, task),
        "postpone": lambda: postpone_task(owner, task, next_day.isoformat()),
    }
    return requests[action]()


@pytest.mark.parametrize(
    ("seed", "requires_approval"), [(1, True), (2, True), (3, False), (4, False)]
)
def test_random_actions_keep_totals_and_parent_rules(org, time_machine, seed, requires_approval):
    time_machine.move_to("2030-03-11T12:00:00Z")
    for member in vars(org).values():
        member.start_session()
    random = Random(seed)
    cascade = SentCascade(org.leader, requiresApproval=requires_approval, dueDate="2030-03-10")
    model = CascadeModel(requires_approval, today=date(2030, 3, 11), due_date=date(2030, 3, 10))
    tasks = {name: cascade.get_task(member) for name, member in vars(org).items()}

    for action in random.choices(list(ACTION_WEIGHTS), list(ACTION_WEIGHTS.values()), k=STEP_COUNT):
        name = random.choice(list(tasks))
        expected_status = model.get_next_status(action, name)

        response = send_action(org, action, name, tasks[name])

        assert response.status_code in ((200, 201) if expected_status else (409,)), (action, name)
        if expected_status:
            tasks[name] = response.json()
            model.statuses[name] = expected_status
            model.due_dates[name] += timedelta(days=1 if action == "postpone" else 0)
            detail = cascade.get_detail(org.leader)
            assert tasks[name]["status"] == expected_status
            for node in [detail["node"], *detail["children"]["items"]]:
                assert node["totals"] == model.get_totals(node["owner"]["displayName"])
