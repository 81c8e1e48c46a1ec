"""Invitations, password resets and sign-in nonces."""

from alembic import op

from migrations.row_security import AUTH, allow_all_rows, enable_row_security

revision = "0006"
down_revision = "0005"

TABLES = """
CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    membership_id uuid NOT NULL UNIQUE REFERENCES memberships,
    expires_at timestamptz NOT NULL,
    email_due_at timestamptz
);
CREATE INDEX ON invitations (email_due_at);

CREATE TABLE password_resets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL,
    email_due_at timestamptz
);
CREATE INDEX ON password_resets (user_id);
CREATE INDEX ON password_resets (email_due_at);

CREATE TABLE sign_in_nonces (
    id uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
"""


def upgrade() -> None:
    op.execute(TABLES)
    for table in ("invitations", "password_resets", "sign_in_nonces"):
        enable_row_security(table)
        allow_all_rows(AUTH, table, "SELECT, INSERT, UPDATE, DELETE")
