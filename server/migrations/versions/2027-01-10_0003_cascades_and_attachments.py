"""Cascades, approvals, attachments, overdue alerts, notification toggles and the unread email."""

from alembic import op

from migrations.row_security import (
    CALLER,
    MEMBER,
    SYSTEM,
    allow_all_rows,
    allow_member,
    enable_row_security,
    match_row,
)

revision = "0003"
down_revision = "0002"

CASCADES = """
CREATE TABLE cascades (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    root_task_id uuid NOT NULL UNIQUE REFERENCES tasks DEFERRABLE INITIALLY DEFERRED,
    creator_id uuid NOT NULL REFERENCES memberships,
    requires_approval boolean NOT NULL,
    due_date date NOT NULL,
    created_at timestamptz NOT NULL,
    withdrawn_at timestamptz
);
CREATE INDEX ON cascades (org_id);

-- No foreign keys, whose checks run once per recipient: only the system role writes these columns,
-- and no role can delete a cascade or its tasks.
ALTER TABLE tasks
    ADD cascade_id uuid,
    ADD parent_task_id uuid,
    ADD cascade_path text COLLATE "C",
    ADD needs_approval boolean NOT NULL DEFAULT false,
    ADD CHECK ((cascade_id IS NULL) = (cascade_path IS NULL)),
    ADD CHECK (cascade_id IS NULL OR pair_id IS NULL),
    ADD CHECK (cascade_id IS NOT NULL OR (parent_task_id IS NULL AND NOT needs_approval));
CREATE UNIQUE INDEX ON tasks (cascade_id, owner_id) WHERE cascade_id IS NOT NULL;
CREATE INDEX ON tasks (cascade_id, cascade_path) WHERE cascade_id IS NOT NULL;
CREATE INDEX ON tasks (parent_task_id) WHERE parent_task_id IS NOT NULL;

CREATE TABLE approvals (
    id uuid PRIMARY KEY,
    task_id uuid NOT NULL REFERENCES tasks,
    approver_id uuid NOT NULL REFERENCES memberships,
    decision text NOT NULL CHECK (decision IN ('pending', 'approved', 'rejected')),
    comment text CHECK (decision <> 'rejected' OR comment IS NOT NULL),
    submitted_at timestamptz NOT NULL,
    decided_at timestamptz
);
CREATE INDEX ON approvals (task_id);
CREATE UNIQUE INDEX approvals_pending_task_idx ON approvals (task_id) WHERE decision = 'pending';
CREATE INDEX approvals_pending_approver_idx ON approvals (approver_id, submitted_at)
    WHERE decision = 'pending';

-- A definer function, because a task's owner cannot read its parent.
CREATE FUNCTION is_parent_submitted(own_task_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM tasks task JOIN tasks parent ON parent.id = task.parent_task_id
        WHERE task.id = own_task_id AND task.owner_id = current_membership_id()
            AND (parent.status <> 'open' OR parent.cancelled_at IS NOT NULL)
    );
END $$;
"""

ATTACHMENTS = """
CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    uploader_id uuid NOT NULL REFERENCES memberships,
    storage_key uuid NOT NULL UNIQUE,
    file_name text NOT NULL,
    mime text NOT NULL,
    size_bytes integer NOT NULL,
    is_photo boolean NOT NULL,
    status text NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON attachments (task_id);
CREATE INDEX attachments_processing_idx ON attachments (created_at) WHERE status = 'processing';

CREATE TABLE file_deletions (
    path text PRIMARY KEY,
    due_at timestamptz NOT NULL
);
CREATE INDEX ON file_deletions (due_at);

-- A trigger, so that deleting a task also removes the files of its attachments.
CREATE FUNCTION schedule_file_deletions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO file_deletions (path, due_at)
    SELECT OLD.storage_key || '.' || variant, OLD.created_at
    FROM unnest(ARRAY['upload', 'photo', 'thumbnail']) AS variant
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
CREATE TRIGGER schedule_file_deletions AFTER DELETE ON attachments
    FOR EACH ROW EXECUTE FUNCTION schedule_file_deletions();
"""

NOTIFICATIONS = """
ALTER TABLE tasks ADD alerted_due_date date;
CREATE INDEX tasks_unalerted_idx ON tasks (due_date)
    WHERE status <> 'done' AND cancelled_at IS NULL AND alerted_due_date IS DISTINCT FROM due_date;

ALTER TABLE notifications ADD emailed_at timestamptz;
CREATE INDEX notifications_unread_idx ON notifications (recipient_id, created_at, id)
    WHERE read_at IS NULL;
CREATE INDEX notifications_unemailed_idx ON notifications (created_at)
    WHERE read_at IS NULL AND emailed_at IS NULL;

CREATE TABLE notification_opt_outs (
    membership_id uuid NOT NULL REFERENCES memberships,
    kind text NOT NULL,
    PRIMARY KEY (membership_id, kind)
);

CREATE TABLE unread_emails (
    user_id uuid PRIMARY KEY REFERENCES users,
    attempted_at timestamptz NOT NULL
);
"""

CAN_READ_PARENT_TASK = match_row("tasks", "tasks.id = task_id")

# The first test is one index lookup, and spares nearly every reader the second one's scan.
CAN_READ_CASCADE = f"""
    CASE WHEN {match_row("tasks", f"cascade_id = cascades.id AND owner_id = {CALLER}")} THEN true
    ELSE {match_row("tasks", "cascade_id = cascades.id")} END
"""


def create_cascade_policies() -> None:
    enable_row_security("cascades", "approvals")
    allow_member("SELECT", "cascades", CAN_READ_CASCADE)
    allow_member("SELECT", "approvals", CAN_READ_PARENT_TASK)
    # A table owner who is no superuser inherits MEMBER, and with it these restrictions.
    is_permitted = f"cascade_id IS NULL OR current_user <> '{MEMBER}'"
    op.execute(f"""
        CREATE POLICY member_insert_outside_cascades ON tasks AS RESTRICTIVE
            FOR INSERT TO {MEMBER} WITH CHECK ({is_permitted});
        CREATE POLICY member_delete_outside_cascades ON tasks AS RESTRICTIVE
            FOR DELETE TO {MEMBER} USING ({is_permitted});
    """)
    allow_all_rows(SYSTEM, "cascades", "SELECT, INSERT, UPDATE")
    allow_all_rows(SYSTEM, "approvals", "SELECT, INSERT, UPDATE, DELETE")


def create_attachment_policies() -> None:
    enable_row_security("attachments", "file_deletions")
    allow_member("SELECT", "attachments", CAN_READ_PARENT_TASK)
    for privilege in ("INSERT", "DELETE"):
        allow_member(privilege, "attachments", f"uploader_id = {CALLER} AND {CAN_READ_PARENT_TASK}")
    allow_all_rows(SYSTEM, "attachments", "SELECT, UPDATE")
    allow_all_rows(SYSTEM, "file_deletions", "SELECT, INSERT, UPDATE, DELETE")


def create_notification_policies() -> None:
    enable_row_security("notification_opt_outs", "unread_emails")
    for privilege in ("SELECT", "INSERT", "DELETE"):
        allow_member(privilege, "notification_opt_outs", f"membership_id = {CALLER}")
    allow_all_rows(SYSTEM, "notification_opt_outs", "SELECT")
    allow_all_rows(SYSTEM, "unread_emails", "SELECT, INSERT, UPDATE")


def upgrade() -> None:
    op.execute(CASCADES)
    op.execute(ATTACHMENTS)
    op.execute(NOTIFICATIONS)
    create_cascade_policies()
    create_attachment_policies()
    create_notification_policies()
