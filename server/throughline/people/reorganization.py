"""Stores changed roster entries, and everything that follows from them in other features."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, text, update
from sqlalchemy.orm import Session

from throughline.auth.invitations import delete_invitations, send_invitations
from throughline.cascades.reorganization import apply_deactivation, apply_manager_changes
from throughline.core.database import use_system_role
from throughline.core.outbox import publish_access_change, publish_event
from throughline.goals.reorganization import transfer_public_goals
from throughline.meetings.service import stop_pair_meetings
from throughline.models.goals import Goal
from throughline.models.tasks import IS_UNFINISHED, Task
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.organizations.reporting_lines import find_members_at_or_above, sync_reporting_lines
from throughline.people.roster import Roster, RosterEntry
from throughline.pulses.reorganization import end_manager_schedules, stop_pair_pulses
from throughline.teams.statistics import lock_statistics, rebuild_locked_rows

ENTRIES = """
    unnest(
        CAST(:ids AS uuid[]), CAST(:emails AS text[]), CAST(:names AS text[]),
        CAST(:manager_ids AS uuid[]), CAST(:admin_flags AS bool[]), CAST(:active_flags AS bool[])
    ) AS entry (id, email, name, manager_id, is_admin, active)
"""

INSERT_USERS = text(f"""
    INSERT INTO users (id, email, display_name, locale)
    SELECT gen_random_uuid(), email, entry.name, organizations.notes_language
    FROM {ENTRIES}, organizations WHERE organizations.id = :org_id
    ON CONFLICT (email) DO NOTHING
""")

UPSERT_MEMBERSHIPS = text(f"""
    INSERT INTO memberships (id, org_id, user_id, manager_id, display_name, is_admin, active)
    SELECT entry.id, :org_id, (SELECT id FROM users WHERE email = entry.email),
        manager_id, name, is_admin, active
    FROM {ENTRIES}
    ON CONFLICT (id) DO UPDATE SET manager_id = excluded.manager_id,
        display_name = excluded.display_name, is_admin = excluded.is_admin, active = excluded.active
""")


def store_entries(session: Session, org_id: UUID, entries: Sequence[RosterEntry]) -> None:
    parameters = {
        "org_id": org_id,
        "ids": [entry.id for entry in entries],
        "emails": [entry.email for entry in entries],
        "names": [entry.name for entry in entries],
        "manager_ids": [entry.manager_id for entry in entries],
        "admin_flags": [entry.is_admin for entry in entries],
        "active_flags": [entry.active for entry in entries],
    }
    session.execute(INSERT_USERS, parameters)
    session.execute(UPSERT_MEMBERSHIPS, parameters)
    session.expire_all()


def apply_roster_changes(
    session: Session, org_id: UUID, roster: Roster, changes: Sequence[RosterEntry]
) -> list[UUID]:
    """`roster` is the locked state before `changes`. Returns the IDs of the new invitations."""
    active_ids = {entry.id for entry in roster.values() if entry.active}
    joined_ids = [entry.id for entry in changes if entry.id not in active_ids]
    left_ids = [entry.id for entry in changes if not entry.active]
    moved_ids = [
        entry.id
        for entry in changes
        if entry.active
        and entry.id in active_ids
        and entry.manager_id != roster[entry.id].manager_id
    ]
    line_ids = [*joined_ids, *left_ids, *moved_ids]
    with use_system_role(session):
        affected_ids = find_members_at_or_above(session, line_ids)
        store_entries(session, org_id, changes)
        ended_pair_ids = sync_reporting_lines(session, org_id, line_ids)
        stop_pair_meetings(session, ended_pair_ids)
        stop_pair_pulses(session, ended_pair_ids)
        for membership_id in left_ids:
            end_manager_schedules(session, membership_id)
            apply_deactivation(session, org_id, membership_id)
        # The reports of a deactivated person are already in place, and keep their cascade tasks.
        if reassigned_ids := [id for id in moved_ids if roster[id].manager_id not in left_ids]:
            apply_manager_changes(session, org_id, reassigned_ids)
        affected_ids |= find_members_at_or_above(session, line_ids)
        lock_statistics(session, list(affected_ids))
        rebuild_locked_rows(session, list(affected_ids))
    delete_invitations(session, left_ids)
    # Reconnecting refetches the snapshot, and tells a deactivated member.
    publish_access_change(session, affected_ids & active_ids)
    return send_invitations(session, joined_ids) if joined_ids else []


def is_transferable_task(owner_id: UUID) -> ColumnElement[bool]:
    return (Task.owner_id == owner_id) & Task.pair_id.is_(None) & Task.cascade_id.is_(None)


def has_transferable_work(session: Session, membership_id: UUID) -> bool:
    has_tasks = exists().where(is_transferable_task(membership_id), IS_UNFINISHED)
    has_goals = exists().where(Goal.owner_id == membership_id, Goal.pair_id.is_(None))
    with use_system_role(session):
        return session.scalars(select(has_tasks | has_goals)).one()


def transfer_work(session: Session, membership_id: UUID, successor_id: UUID) -> None:
    """Moves the open tasks that are not private, and the public goals."""
    move_tasks = update(Task).where(is_transferable_task(membership_id), IS_UNFINISHED)
    with use_system_role(session):
        task_ids = session.scalars(
            move_tasks.values(owner_id=successor_id).returning(Task.id)
        ).all()
        transfer_public_goals(session, membership_id, successor_id)
    drafts = [NotificationDraft(successor_id, id, occurrence="transfer") for id in task_ids]
    send_notifications(session, "task_assigned", drafts)
    publish_event(session, "task:updated", None, [successor_id])
