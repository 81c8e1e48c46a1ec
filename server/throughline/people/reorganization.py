"""Stores changed roster entries, and everything that follows from them in other features."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from throughline.auth.invitations import delete_invitations, send_invitations
from throughline.cascades.reorganization import apply_deactivation, apply_manager_changes
from throughline.core.database import use_system_role
from throughline.core.outbox import publish_access_change
from throughline.meetings.service import stop_pair_meetings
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
    activated_ids = [entry.id for entry in changes if entry.id not in active_ids]
    deactivated_ids = [entry.id for entry in changes if not entry.active]
    moved_ids = [
        entry.id
        for entry in changes
        if entry.active
        and entry.id in active_ids
        and entry.manager_id != roster[entry.id].manager_id
    ]
    line_ids = [*activated_ids, *deactivated_ids, *moved_ids]
    with use_system_role(session):
        affected_ids = find_members_at_or_above(session, line_ids)
        store_entries(session, org_id, changes)
        ended_pair_ids = sync_reporting_lines(session, org_id, line_ids)
        stop_pair_meetings(session, ended_pair_ids)
        stop_pair_pulses(session, ended_pair_ids)
        for membership_id in deactivated_ids:
            end_manager_schedules(session, membership_id)
            apply_deactivation(session, org_id, membership_id)
        # A deactivated person's reports are already reassigned, and keep their cascade tasks.
        if reassigned_ids := [
            id for id in moved_ids if roster[id].manager_id not in deactivated_ids
        ]:
            apply_manager_changes(session, org_id, reassigned_ids)
        affected_ids |= find_members_at_or_above(session, line_ids)
        lock_statistics(session, list(affected_ids))
        rebuild_locked_rows(session, list(affected_ids))
    delete_invitations(session, deactivated_ids)
    # Reconnecting refetches the snapshot, and tells a deactivated member.
    publish_access_change(session, affected_ids & active_ids)
    return send_invitations(session, activated_ids) if activated_ids else []
