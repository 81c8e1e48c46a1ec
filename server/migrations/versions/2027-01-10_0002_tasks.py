"""Tasks with their followers and postpone history, and the notifications that they cause."""

from alembic import op

from migrations.row_security import (
    CALLER,
    CALLER_ORG,
    SYSTEM,
    allow_all_rows,
    allow_member,
    enable_row_security,
    match_row,
)

revision = "0002"
down_revision = "0001"

TABLES = """
CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    title text NOT NULL,
    description text NOT NULL,
    owner_id uuid NOT NULL REFERENCES memberships,
    creator_id uuid NOT NULL REFERENCES memberships,
    pair_id uuid REFERENCES pairs,
    due_date date NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'pending_approval', 'done')),
    completed_at timestamptz,
    cancelled_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON tasks (owner_id, due_date, id);
CREATE INDEX tasks_unfinished_idx ON tasks (owner_id, due_date, id)
    WHERE status <> 'done' AND cancelled_at IS NULL;

CREATE TABLE task_followers (
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    membership_id uuid NOT NULL REFERENCES memberships,
    PRIMARY KEY (task_id, membership_id)
);
CREATE INDEX ON task_followers (membership_id);

CREATE TABLE postpones (
    id uuid PRIMARY KEY,
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    from_date date NOT NULL,
    to_date date NOT NULL CHECK (to_date > from_date),
    reason text NOT NULL,
    author_id uuid NOT NULL REFERENCES memberships,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON postpones (task_id);

-- IDs of one minute share a prefix, so a bulk insert touches few pages of the primary key.
CREATE FUNCTION generate_ordered_uuid() RETURNS uuid LANGUAGE sql VOLATILE
RETURN encode(
    overlay(
        uuid_send(gen_random_uuid())
        PLACING int4send(CAST(extract(epoch FROM now()) / 60 AS integer)) FROM 1
    ),
    'hex'
)::uuid;

-- Written in bulk by the system role, and no role can delete a membership, so no foreign keys.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    recipient_id uuid NOT NULL,
    kind text NOT NULL,
    resource_id uuid NOT NULL,
    actor_id uuid,
    deduplication_key text NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    UNIQUE (recipient_id, kind, deduplication_key)
);
CREATE INDEX ON notifications (recipient_id, created_at, id);

-- A definer function, because the policies of tasks and task_followers would otherwise recurse.
CREATE FUNCTION list_followed_task_ids() RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 20 AS $$
    SELECT task_id FROM task_followers WHERE membership_id = current_membership_id()
$$;
"""

# A subquery in a policy obeys the policies of its own table: `pairs` shows the caller's pairs.
IS_IN_TASK_PAIR = "EXISTS (SELECT FROM pairs WHERE pairs.id = tasks.pair_id)"

IS_ABOVE_OWNER = match_row(
    "reporting_lines", f"ancestor_id = {CALLER} AND descendant_id = tasks.owner_id"
)
IS_RESPONSIBLE = f"tasks.owner_id = {CALLER} OR tasks.creator_id = {CALLER} OR {IS_ABOVE_OWNER}"

CAN_READ_TASK = f"""
    CASE WHEN pair_id IS NOT NULL THEN {IS_IN_TASK_PAIR}
    ELSE {IS_RESPONSIBLE} OR id IN (SELECT list_followed_task_ids()) END
"""

CAN_CREATE_TASK = f"""
    org_id = {CALLER_ORG} AND creator_id = {CALLER} AND (
        (pair_id IS NULL AND owner_id = {CALLER}) OR EXISTS (
            SELECT FROM pairs
            WHERE tasks.owner_id IN (pairs.manager_id, pairs.report_id)
                AND (pairs.id = tasks.pair_id OR (tasks.pair_id IS NULL AND pairs.ended_at IS NULL))
        )
    )
"""

CAN_READ_PARENT_TASK = match_row("tasks", "tasks.id = task_id")


def upgrade() -> None:
    op.execute(TABLES)
    enable_row_security("tasks", "task_followers", "postpones", "notifications")

    allow_member("SELECT", "tasks", CAN_READ_TASK)
    allow_member("INSERT", "tasks", CAN_CREATE_TASK)
    allow_member(
        "UPDATE (title, description, due_date, status, completed_at)",
        "tasks",
        f"(pair_id IS NULL OR {IS_IN_TASK_PAIR}) AND ({IS_RESPONSIBLE})",
    )
    allow_member("DELETE", "tasks", f"creator_id = {CALLER}")

    allow_member("SELECT", "task_followers", CAN_READ_PARENT_TASK)
    allow_member("INSERT", "task_followers", f"membership_id = {CALLER} AND {CAN_READ_PARENT_TASK}")
    allow_member("DELETE", "task_followers", f"membership_id = {CALLER}")

    allow_member("SELECT", "postpones", CAN_READ_PARENT_TASK)
    allow_member(
        "INSERT",
        "postpones",
        f"""author_id = {CALLER}
        AND EXISTS (SELECT FROM tasks WHERE tasks.id = task_id AND ({IS_RESPONSIBLE}))""",
    )

    allow_member("SELECT", "notifications", f"recipient_id = {CALLER}")
    allow_member("UPDATE (read_at)", "notifications", f"recipient_id = {CALLER}")

    for table in ("tasks", "notifications"):
        allow_all_rows(SYSTEM, table, "SELECT, INSERT, UPDATE")
    allow_all_rows(SYSTEM, "task_followers", "SELECT")
