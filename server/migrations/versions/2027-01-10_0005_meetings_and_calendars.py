"""1:1 meetings with their agendas and notes, notetaker runs and calendar links."""

from alembic import op

from migrations.row_security import (
    CALLER,
    CALLER_ORG,
    CALLER_USER,
    SYSTEM,
    allow_all_rows,
    allow_member,
    enable_row_security,
    match_row,
)

revision = "0005"
down_revision = "0004"

TABLES = """
CREATE TABLE meeting_series (
    id uuid PRIMARY KEY,
    pair_id uuid NOT NULL REFERENCES pairs,
    frequency text NOT NULL CHECK (frequency IN ('weekly', 'biweekly', 'monthly')),
    first_starts_at timestamptz NOT NULL,
    timezone text NOT NULL,
    duration_minutes integer NOT NULL,
    call_url text,
    occurrence_count integer NOT NULL,
    next_starts_at timestamptz
);
CREATE INDEX ON meeting_series (pair_id);
CREATE INDEX ON meeting_series (next_starts_at);

CREATE TABLE meetings (
    id uuid PRIMARY KEY,
    pair_id uuid NOT NULL REFERENCES pairs,
    series_id uuid REFERENCES meeting_series,
    occurrence_index integer,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at >= starts_at),
    call_url text,
    cancelled_at timestamptz,
    notetaker_status text NOT NULL CHECK (
        notetaker_status IN ('none', 'requested', 'joined', 'processing', 'ready', 'failed')
    ),
    notetaker_failure text,
    UNIQUE (series_id, occurrence_index)
);
CREATE INDEX ON meetings (pair_id, ends_at);
CREATE INDEX ON meetings (starts_at);

CREATE TABLE agenda_items (
    id uuid PRIMARY KEY,
    pair_id uuid NOT NULL REFERENCES pairs,
    meeting_id uuid NOT NULL REFERENCES meetings,
    discussed_in_meeting_id uuid REFERENCES meetings,
    text text NOT NULL,
    author_id uuid NOT NULL REFERENCES memberships,
    position integer NOT NULL
);
CREATE INDEX ON agenda_items (meeting_id);
CREATE INDEX ON agenda_items (discussed_in_meeting_id, pair_id);
CREATE INDEX ON agenda_items (pair_id, position);

CREATE TABLE agenda_templates (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    items text[] NOT NULL
);
CREATE INDEX ON agenda_templates (org_id, name);

CREATE TABLE manual_notes (
    meeting_id uuid PRIMARY KEY REFERENCES meetings,
    text text NOT NULL,
    editor_id uuid NOT NULL REFERENCES memberships,
    updated_at timestamptz NOT NULL
);

CREATE TABLE generated_notes (
    meeting_id uuid PRIMARY KEY REFERENCES meetings,
    language text NOT NULL CHECK (language IN ('en', 'nb', 'sv', 'fi')),
    body text NOT NULL,
    discussion_points text[] NOT NULL
);

CREATE TABLE suggested_tasks (
    id uuid PRIMARY KEY,
    meeting_id uuid NOT NULL REFERENCES meetings,
    position integer NOT NULL,
    title text NOT NULL,
    owner_id uuid REFERENCES memberships,
    due_date date,
    task_id uuid UNIQUE REFERENCES tasks ON DELETE SET NULL
);
CREATE INDEX ON suggested_tasks (meeting_id);

CREATE TABLE notetaker_runs (
    id uuid PRIMARY KEY,
    meeting_id uuid NOT NULL REFERENCES meetings,
    call_url text NOT NULL,
    stage text NOT NULL CHECK (stage IN ('starting', 'polling', 'summarizing', 'erasing')),
    is_start_unconfirmed boolean NOT NULL,
    bot_id bigint UNIQUE,
    summary_attempt_count integer NOT NULL,
    deadline_at timestamptz NOT NULL,
    next_step_at timestamptz NOT NULL
);

CREATE TABLE calendar_links (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    provider text NOT NULL CHECK (provider IN ('google', 'microsoft')),
    status text NOT NULL CHECK (status IN ('connected', 'expired')),
    encrypted_refresh_token text NOT NULL,
    synced_at timestamptz,
    next_sync_at timestamptz NOT NULL,
    blocked_until timestamptz NOT NULL,
    failure_count integer NOT NULL
);
CREATE INDEX ON calendar_links (next_sync_at);

CREATE TABLE synced_events (
    meeting_id uuid PRIMARY KEY REFERENCES meetings,
    link_id uuid NOT NULL REFERENCES calendar_links ON DELETE CASCADE,
    external_id text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    call_url text,
    is_cancelled boolean NOT NULL,
    UNIQUE (link_id, external_id)
);
"""

# A subquery in a policy obeys the policies of its own table: `pairs` shows the caller's pairs.
IS_IN_PAIR = "EXISTS (SELECT FROM pairs WHERE pairs.id = pair_id)"
IS_IN_CURRENT_PAIR = "EXISTS (SELECT FROM pairs WHERE pairs.id = pair_id AND ended_at IS NULL)"
CAN_READ_MEETING = match_row("meetings", "meetings.id = meeting_id")
IS_ADMIN = f"org_id = {CALLER_ORG} AND (SELECT is_admin FROM memberships WHERE id = {CALLER})"

CAN_ADD_AGENDA_ITEM = f"""
    author_id = {CALLER} AND EXISTS (
        SELECT FROM meetings
        WHERE meetings.id = meeting_id AND meetings.pair_id = agenda_items.pair_id
    )
"""

SYSTEM_PRIVILEGES = {
    "meeting_series": "SELECT, UPDATE",
    "meetings": "SELECT, INSERT, UPDATE",
    "agenda_templates": "INSERT",
    "generated_notes": "INSERT",
    "suggested_tasks": "INSERT",
    "notetaker_runs": "SELECT, INSERT, UPDATE, DELETE",
    "calendar_links": "SELECT, INSERT, UPDATE, DELETE",
    "synced_events": "SELECT, INSERT, UPDATE",
}


def upgrade() -> None:
    op.execute(TABLES)
    enable_row_security(*SYSTEM_PRIVILEGES, "agenda_items", "manual_notes")
    for table, privileges in SYSTEM_PRIVILEGES.items():
        allow_all_rows(SYSTEM, table, privileges)

    for table in ("meeting_series", "meetings"):
        allow_member("SELECT", table, IS_IN_PAIR)
        allow_member("INSERT", table, IS_IN_CURRENT_PAIR)
    allow_member(
        "UPDATE (call_url, occurrence_count, next_starts_at)", "meeting_series", IS_IN_PAIR
    )
    allow_member("UPDATE (starts_at, ends_at, call_url, cancelled_at)", "meetings", IS_IN_PAIR)

    allow_member("SELECT", "agenda_items", IS_IN_PAIR)
    allow_member("INSERT", "agenda_items", CAN_ADD_AGENDA_ITEM)
    allow_member("UPDATE (text, position, discussed_in_meeting_id)", "agenda_items", IS_IN_PAIR)
    allow_member("DELETE", "agenda_items", IS_IN_PAIR)

    allow_member("SELECT", "agenda_templates", f"org_id = {CALLER_ORG}")
    for privilege in ("INSERT", "UPDATE (name, items)", "DELETE"):
        allow_member(privilege, "agenda_templates", IS_ADMIN)

    for privilege in ("SELECT", "INSERT", "UPDATE (text, editor_id, updated_at)"):
        allow_member(privilege, "manual_notes", CAN_READ_MEETING)
    allow_member("SELECT", "generated_notes", CAN_READ_MEETING)
    for privilege in ("SELECT", "UPDATE (owner_id, due_date, task_id)"):
        allow_member(privilege, "suggested_tasks", CAN_READ_MEETING)

    allow_member(
        "SELECT (id, user_id, provider, status, synced_at)",
        "calendar_links",
        f"user_id = {CALLER_USER}",
    )
    allow_member("DELETE", "calendar_links", f"user_id = {CALLER_USER}")
