"""Compares the rows of a people file with the roster. People outside the file stay as they are."""

from dataclasses import dataclass, field, replace
from functools import lru_cache
from hashlib import sha256
from uuid import UUID, uuid4

from pydantic import TypeAdapter, ValidationError

from throughline.auth.schemas import Email
from throughline.core.member import MemberContext
from throughline.core.schemas import Title
from throughline.people.csv_reader import CsvRow
from throughline.people.reorganization import apply_roster_changes
from throughline.people.roster import (
    Roster,
    RosterEntry,
    find_line_errors,
    has_admin,
    lock_roster,
)

ADMIN_ROLES = {"admin", "administrator", "administratör", "ylläpitäjä"}
# Whether someone is a manager follows from their reports, so these roles are equal.
OTHER_ROLES = {"member", "manager", "medlem", "leder", "chef", "jäsen", "esihenkilö"}

email_adapter = TypeAdapter(Email)
name_adapter = TypeAdapter(Title)


@dataclass(frozen=True)
class RowError:
    line_number: int
    code: str
    value: str


class InvalidRowError(Exception):
    def __init__(self, code: str, value: str) -> None:
        self.code, self.value = code, value


@dataclass
class ImportPlan:
    roster: Roster
    entries: dict[UUID, RosterEntry] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)

    @property
    def changes(self) -> list[RosterEntry]:
        return [entry for entry in self.entries.values() if entry != self.roster.get(entry.id)]

    @property
    def changed_roster(self) -> Roster:
        return {**self.roster, **self.entries}

    def compute_digest(self) -> str:
        """Equal for equal previews. It leaves out the IDs, which are random for new people."""
        rows = [(self.roster.get(entry.id), entry.email) for entry in self.changes]
        return sha256(repr(rows).encode()).hexdigest()


@lru_cache(maxsize=1_000)
def parse_email(text: str) -> str:
    try:
        return email_adapter.validate_python(text.removeprefix("mailto:"))
    except ValidationError:
        raise InvalidRowError("invalid_email", text) from None


def parse_name(text: str) -> str:
    try:
        return name_adapter.validate_python(text)
    except ValidationError:
        raise InvalidRowError("invalid_name", text) from None


def parse_entry(row: CsvRow, entries_by_email: dict[str, RosterEntry]) -> RosterEntry:
    """A blank role keeps an existing person's role."""
    if row.has_extra_cells:
        raise InvalidRowError("extra_cells", row.values["name"])
    email, name = parse_email(row.values["email"]), parse_name(row.values["name"])
    entry = entries_by_email.get(email) or RosterEntry(uuid4(), email, name, None, False)
    if not entry.active:
        raise InvalidRowError("deactivated", email)
    role = row.values.get("role", "").casefold()
    if role and role not in ADMIN_ROLES | OTHER_ROLES:
        raise InvalidRowError("unknown_role", row.values["role"])
    return replace(entry, name=name, is_admin=role in ADMIN_ROLES if role else entry.is_admin)


def assign_manager(
    entry: RosterEntry, row: CsvRow, entries_by_email: dict[str, RosterEntry]
) -> RosterEntry:
    """A blank cell means no manager. A file without the column changes no manager."""
    if "manager" not in row.values:
        return entry
    if not row.values["manager"]:
        return replace(entry, manager_id=None)
    email = row.values["manager"]
    manager = entries_by_email.get(email) or entries_by_email.get(parse_email(email))
    if manager is None or not manager.active:
        raise InvalidRowError("unknown_manager", email)
    return replace(entry, manager_id=manager.id)


def check_changed_roster(plan: ImportPlan, rows_by_id: dict[UUID, CsvRow]) -> None:
    roster = plan.changed_roster
    for id, error_code in find_line_errors(roster).items():
        line_number = rows_by_id[id].line_number if id in rows_by_id else 0
        plan.errors.append(RowError(line_number, error_code, roster[id].email))
    if not has_admin(roster):
        plan.errors.append(RowError(0, "last_admin", ""))


def plan_import(context: MemberContext, rows: list[CsvRow]) -> ImportPlan:
    plan = ImportPlan(lock_roster(context.session, context.org_id))
    entries_by_email = {entry.email: entry for entry in plan.roster.values()}
    rows_by_id: dict[UUID, CsvRow] = {}
    for row in rows:
        try:
            entry = parse_entry(row, entries_by_email)
            if entry.id in rows_by_id:
                raise InvalidRowError("repeated_email", entry.email)
            plan.entries[entry.id] = entries_by_email[entry.email] = entry
            rows_by_id[entry.id] = row
        except InvalidRowError as error:
            plan.errors.append(RowError(row.line_number, error.code, error.value))
    # A second pass, because a manager can be listed after their reports.
    for id, row in rows_by_id.items():
        try:
            plan.entries[id] = assign_manager(plan.entries[id], row, entries_by_email)
        except InvalidRowError as error:
            plan.errors.append(RowError(row.line_number, error.code, error.value))
    check_changed_roster(plan, rows_by_id)
    plan.errors.sort(key=lambda error: error.line_number)
    return plan


def apply_import(context: MemberContext, plan: ImportPlan, previewed_digest: str) -> bool:
    """Saves nothing, and returns False, when the plan has errors or differs from the preview."""
    if plan.errors or plan.compute_digest() != previewed_digest:
        return False
    apply_roster_changes(context.session, context.org_id, plan.roster, plan.changes)
    return True
