"""Indexes for the latest Pulse summaries, followed tasks and bulk notifications."""

from alembic import op

revision = "0008"
down_revision = "0007"

INDEXES = """
CREATE INDEX ON pulse_requests (manager_id, submitted_at, id) WHERE locked_at IS NOT NULL;
CREATE INDEX ON pulse_requests (recipient_id, submitted_at, id) WHERE locked_at IS NOT NULL;

DROP INDEX task_followers_membership_id_idx;
CREATE INDEX ON task_followers (membership_id, task_id);

-- The key starts with the resource's ID, so the notifications of one cascade share index pages.
ALTER TABLE notifications
    DROP CONSTRAINT notifications_recipient_id_kind_deduplication_key_key,
    ALTER deduplication_key TYPE text COLLATE "C",
    ADD UNIQUE (deduplication_key, recipient_id, kind);
"""


def upgrade() -> None:
    op.execute(INDEXES)
