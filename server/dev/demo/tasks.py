"""Demo tasks, dated relative to today and written through the services."""

from dataclasses import dataclass
from datetime import timedelta

from dev.demo.organizations import DemoOrganizations
from dev.people import SeededPerson
from throughline.core.clock import get_now
from throughline.core.runtime import Runtime
from throughline.tasks import service
from throughline.tasks.schemas import PostponeCreate, TaskCreate, TaskStatusChange

POSTPONE_DAYS = 3


@dataclass(frozen=True)
class DemoTask:
    owner: str
    title: str
    due_in_days: int
    description: str = ""
    creator: str | None = None
    private_to_pair_of: str | None = None
    postpone_reasons: tuple[str, ...] = ()
    is_done: bool = False


NORDLYS_TASKS = [
    DemoTask(
        "Ingrid Berg",
        "Send the quarterly stock count",
        -1,
        "Count all three stores and send the totals to finance.",
        creator="Erik Dahl",
        postpone_reasons=("Scanner was being repaired.", "Bergen count arrived late."),
    ),
    DemoTask("Ingrid Berg", "Approve next month's rota", 0),
    DemoTask("Ingrid Berg", "Book safety training", 3, "Two half days, for all shift leads."),
    DemoTask("Ingrid Berg", "Draft development plan", 6, private_to_pair_of="Jonas Lie"),
    DemoTask("Ingrid Berg", "Review supplier terms", 9, postpone_reasons=("Waiting for legal.",)),
    DemoTask("Ingrid Berg", "Order gift cards", -2, is_done=True),
    DemoTask("Ingrid Berg", "Sign the cleaning contract", -8, is_done=True),
    DemoTask("Sara Nyberg", "Replace the sign-up tablet in Bergen", -2, creator="Ingrid Berg"),
    DemoTask("Sara Nyberg", "Interview weekend staff", 4),
    DemoTask("Sara Nyberg", "Update the price labels", 1),
    DemoTask("Jonas Lie", "Plan the window display", 5, creator="Ingrid Berg"),
    DemoTask("Jonas Lie", "Prepare badges for the new hires", 2),
    DemoTask("Aino Virtanen", "Renew the freezer service deal", 12, creator="Ingrid Berg"),
    DemoTask("Aino Virtanen", "Report last week's waste figures", -3),
    DemoTask("Maja Lund", "Restock the bakery shelves", 0, creator="Sara Nyberg"),
    DemoTask("Maja Lund", "Finish the food safety course", 7, creator="Sara Nyberg"),
    DemoTask("Erik Dahl", "Prepare the board presentation", 5),
    DemoTask("Mats Holm", "Choose a site for the Malmö store", 20, creator="Erik Dahl"),
    DemoTask("Leena Koski", "Close the monthly accounts", 2),
]

# Vestkaffe's notes language is Norwegian, and so is what its people write.
VESTKAFFE_TASKS = [
    DemoTask("Ingrid Berg", "Gå gjennom budsjettet for brenneriet", 4, creator="Kari Moen"),
    DemoTask("Ingrid Berg", "Smak på prøvene fra Kenya", 8),
    DemoTask("Petter Ås", "Bestill service på espressomaskinen", 1, creator="Kari Moen"),
    DemoTask("Kari Moen", "Forny leieavtalen på Bryggen", 10),
]


def seed_task(runtime: Runtime, people: dict[str, SeededPerson], task: DemoTask) -> None:
    owner = people[task.owner]
    days_postponed = POSTPONE_DAYS * len(task.postpone_reasons)
    with runtime.begin_as_member(people[task.creator or task.owner].id) as context:
        body = TaskCreate(
            title=task.title,
            description=task.description,
            owner_id=owner.id,
            pair_id=people[task.private_to_pair_of].pair_id if task.private_to_pair_of else None,
            due_date=context.today + timedelta(days=task.due_in_days - days_postponed),
            client_timestamp=get_now() - timedelta(days=14),
        )
        service.create_task(context, body)
    with runtime.begin_as_member(owner.id) as context:
        for index, reason in enumerate(task.postpone_reasons):
            due_date = body.due_date + timedelta(days=POSTPONE_DAYS * index)
            postpone = PostponeCreate(
                to_date=due_date + timedelta(days=POSTPONE_DAYS),
                reason=reason,
                expected_due_date=due_date,
                client_timestamp=get_now() - timedelta(days=7 - POSTPONE_DAYS * index),
            )
            service.postpone_task(context, body.id, postpone)
        if task.is_done:
            completion = TaskStatusChange(
                expected_status="open",
                client_timestamp=get_now() + timedelta(days=task.due_in_days),
            )
            service.complete_task(context, body.id, completion)


def seed_tasks(runtime: Runtime, demo: DemoOrganizations) -> None:
    for task in NORDLYS_TASKS:
        seed_task(runtime, demo.nordlys, task)
    for task in VESTKAFFE_TASKS:
        seed_task(runtime, demo.vestkaffe, task)
