"""Changes the reporting line as the admin pages do, but without their validation."""

from dataclasses import replace

from throughline.people.reorganization import apply_roster_changes
from throughline.people.roster import lock_roster


def change_managers(manager_by_member):
    """Applies all changes at once. A manager can be None."""
    first_member = next(iter(manager_by_member))
    with first_member.runtime.begin_as_system() as session:
        roster = lock_roster(session, first_member.org_id)
        changes = [
            replace(roster[member.id], manager_id=manager and manager.id)
            for member, manager in manager_by_member.items()
        ]
        apply_roster_changes(session, first_member.org_id, roster, changes)


def change_manager(member, manager):
    change_managers({member: manager})


def deactivate_member(member, *, successor):
    """`successor`, which can be None, becomes the manager of the member's reports."""
    with member.runtime.begin_as_system() as session:
        roster = lock_roster(session, member.org_id)
        changes = [
            replace(entry, manager_id=successor and successor.id)
            for entry in roster.values()
            if entry.manager_id == member.id
        ]
        changes.append(replace(roster[member.id], active=False, manager_id=None))
        apply_roster_changes(session, member.org_id, roster, changes)
