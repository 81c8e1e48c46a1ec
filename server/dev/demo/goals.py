"""Demo goals with weekly history, dated relative to today and written through the services."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid5

from dev.demo.organizations import NORDLYS_REPORTS, DemoOrganizations
from dev.people import SeededPerson
from throughline.core.clock import get_now
from throughline.core.runtime import Runtime
from throughline.goals import service
from throughline.goals.schemas import GoalCreate, GoalUpdateCreate
from throughline.goals.updates import record_value
from throughline.models.goals import Confidence, GoalType


@dataclass(frozen=True)
class DemoGoal:
    """`values` are weekly, oldest first. With `is_in_pulse`, a Pulse answer records the last."""

    owner: str
    name: str
    type: GoalType
    start: float
    target: float
    values: tuple[float, ...]
    confidence: Confidence = "on_track"
    comment: str = ""
    unit: str | None = None
    due_in_days: int = 80
    parent: tuple[str, str] | None = None
    is_primary: bool = False
    is_private: bool = False
    is_in_pulse: bool = False


REVENUE = ("Erik Dahl", "Quarterly revenue")
WEST_REVENUE = ("Ingrid Berg", "Revenue, West")
REPEAT_CUSTOMERS = ("Erik Dahl", "Grow repeat customers")

LEADER_GOALS = [
    DemoGoal(*REVENUE, "currency", 0, 12e6, (0.9e6, 2e6, 3.4e6, 4.56e6), is_primary=True),
    DemoGoal(
        *REPEAT_CUSTOMERS, "percent", 31, 40, (32, 33, 33.5, 34), "uncertain", due_in_days=170
    ),
    DemoGoal(
        *WEST_REVENUE,
        "currency",
        0,
        4.5e6,
        (0.4e6, 0.85e6, 1.45e6, 1.9e6),
        comment="Holiday sales beat the plan.",
        parent=REVENUE,
        is_primary=True,
    ),
    DemoGoal(
        "Ingrid Berg",
        "Reduce food waste",
        "percent",
        8,
        3,
        (7.4, 6.6, 6.1, 5.4),
        "uncertain",
        "Bakery waste is still high on Mondays.",
        due_in_days=170,
        is_in_pulse=True,
    ),
    DemoGoal(
        "Ingrid Berg",
        "Hire weekend staff",
        "number",
        0,
        12,
        (1, 2, 3, 3),
        "at_risk",
        "Two candidates withdrew.",
        unit="people",
        due_in_days=21,
    ),
    DemoGoal(
        "Ingrid Berg",
        "Finish leadership course",
        "boolean",
        0,
        1,
        (0, 1),
        comment="Passed the final module.",
        due_in_days=200,
        is_private=True,
    ),
    DemoGoal(
        "Mats Holm",
        "Revenue, East",
        "currency",
        0,
        5e6,
        (0.3e6, 0.6e6, 0.95e6, 1.2e6),
        "uncertain",
        "Roadworks keep customers away in Uppsala.",
        parent=REVENUE,
        is_primary=True,
        is_in_pulse=True,
    ),
    DemoGoal(
        "Leena Koski",
        "Days to close the books",
        "number",
        9,
        4,
        (9, 8, 7, 6),
        unit="days",
        is_primary=True,
        is_in_pulse=True,
    ),
    DemoGoal(
        "Sara Nyberg",
        "Loyalty sign-ups",
        "number",
        0,
        200,
        (14, 35, 42, 50),
        "at_risk",
        "The tablet in Bergen is still out of order.",
        unit="members",
        due_in_days=21,
        parent=REPEAT_CUSTOMERS,
        is_primary=True,
        is_in_pulse=True,
    ),
    DemoGoal(
        "Sara Nyberg",
        "Revenue, Bergen",
        "currency",
        0,
        1.6e6,
        (0.15e6, 0.33e6, 0.52e6, 0.7e6),
        parent=WEST_REVENUE,
    ),
    DemoGoal("Sara Nyberg", "Delegate the weekly rota", "boolean", 0, 1, (), is_private=True),
    DemoGoal(
        "Jonas Lie",
        "Basket size",
        "currency",
        310,
        370,
        (318, 331, 342, 350),
        comment="Bundles at the checkout are working.",
        parent=WEST_REVENUE,
        is_primary=True,
        is_in_pulse=True,
    ),
    DemoGoal("Jonas Lie", "Lead the spring campaign", "boolean", 0, 1, (0,), is_private=True),
    DemoGoal(
        "Aino Virtanen",
        "Shelf availability",
        "percent",
        91,
        98,
        (92, 93.5, 94, 95.5),
        comment="Night deliveries have started.",
        is_primary=True,
        is_in_pulse=True,
    ),
    DemoGoal(
        "Aino Virtanen",
        "Cut energy use",
        "number",
        420,
        350,
        (415, 411, 409),
        "uncertain",
        "The old freezers use more than expected.",
        unit="kWh a day",
    ),
    DemoGoal(
        "Omar Haddad",
        "Click-and-collect orders",
        "number",
        0,
        600,
        (60, 135, 190, 270),
        unit="orders",
        parent=REPEAT_CUSTOMERS,
        is_in_pulse=True,
    ),
]

# Name, type, start, target, weekly values and unit.
STAFF_GOAL_TEMPLATES: list[tuple[str, GoalType, float, float, tuple[float, ...], str | None]] = [
    ("Customer satisfaction", "percent", 78, 90, (80, 82, 85), None),
    ("Shorten the checkout queue", "number", 6, 3, (5.5, 5, 4.5), "minutes"),
    ("Add-on sales", "currency", 0, 60_000, (8_200, 17_500, 26_400), None),
    ("Product training", "number", 0, 8, (1, 3, 5), "modules"),
    ("Stock count accuracy", "percent", 94, 99, (94.5, 95, 96), None),
]
STAFF_CONFIDENCES: list[Confidence] = [
    "on_track",
    "on_track",
    "uncertain",
    "on_track",
    "on_track",
    "at_risk",
    "on_track",
]


def build_staff_goals() -> list[DemoGoal]:
    leaders = {goal.owner for goal in LEADER_GOALS}
    staff = [name for names in NORDLYS_REPORTS.values() for name in names if name not in leaders]
    goals = []
    for index, owner in enumerate(staff):
        template = STAFF_GOAL_TEMPLATES[index % len(STAFF_GOAL_TEMPLATES)]
        name, goal_type, start, target, values, unit = template
        confidence = STAFF_CONFIDENCES[index % len(STAFF_CONFIDENCES)]
        goals.append(
            DemoGoal(
                owner,
                name,
                goal_type,
                start,
                target,
                values,
                confidence,
                unit=unit,
                due_in_days=175 + index,
                is_primary=owner in NORDLYS_REPORTS,
                is_in_pulse=True,
            )
        )
    return goals


NORDLYS_GOALS = [*LEADER_GOALS, *build_staff_goals()]

VESTKAFFE_GOALS = [
    DemoGoal(
        "Kari Moen",
        "Coffee subscriptions",
        "number",
        120,
        300,
        (135, 160, 178),
        unit="subscribers",
        is_primary=True,
    ),
]


def get_goal_id(owner: SeededPerson, name: str) -> UUID:
    return uuid5(owner.id, name)


def seed_goal(runtime: Runtime, people: dict[str, SeededPerson], goal: DemoGoal) -> None:
    owner = people[goal.owner]
    created_at = get_now() - timedelta(weeks=len(goal.values), days=5)
    with runtime.begin_as_member(owner.id) as context:
        body = GoalCreate(
            id=get_goal_id(owner, goal.name),
            name=goal.name,
            type=goal.type,
            unit=goal.unit,
            currency_code="NOK" if goal.type == "currency" else None,
            start_value=Decimal(str(goal.start)),
            target_value=Decimal(str(goal.target)),
            due_date=context.today + timedelta(days=goal.due_in_days),
            owner_id=owner.id,
            pair_id=owner.pair_id if goal.is_private else None,
            parent_goal_id=get_goal_id(people[goal.parent[0]], goal.parent[1])
            if goal.parent
            else None,
            client_timestamp=created_at,
        )
        service.create_goal(context, body)
        if goal.is_primary:
            service.set_primary(context, body.id, is_primary=True)
        for week, value in enumerate(goal.values[:-1] if goal.is_in_pulse else goal.values, 1):
            is_last = week == len(goal.values)
            is_uncertain = week == len(goal.values) - 1 and goal.confidence != "on_track"
            earlier_confidence: Confidence = "uncertain" if is_uncertain else "on_track"
            goal_update = GoalUpdateCreate(
                value=Decimal(str(value)),
                confidence=goal.confidence if is_last else earlier_confidence,
                comment=goal.comment if is_last else "",
                client_timestamp=created_at + timedelta(weeks=week),
            )
            record_value(context, body.id, goal_update)


def seed_goals(runtime: Runtime, demo: DemoOrganizations) -> None:
    for goal in NORDLYS_GOALS:
        seed_goal(runtime, demo.nordlys, goal)
    for goal in VESTKAFFE_GOALS:
        seed_goal(runtime, demo.vestkaffe, goal)
