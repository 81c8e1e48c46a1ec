"""Database roles, accounts, organizations, the reporting line and request identity."""

from alembic import op

from migrations.row_security import (
    AUTH,
    CALLER,
    CALLER_ORG,
    CALLER_USER,
    MEMBER,
    SYSTEM,
    allow_all_rows,
    allow_member,
    enable_row_security,
)

revision = "0001"
down_revision = None

TABLES = """
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    locale text NOT NULL CHECK (locale IN ('en', 'nb', 'sv', 'fi'))
);

CREATE TABLE identities (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    provider text NOT NULL CHECK (provider IN ('password', 'google', 'microsoft')),
    subject text NOT NULL,
    password_hash text,
    UNIQUE (provider, subject),
    CHECK ((provider = 'password') = (password_hash IS NOT NULL))
);
CREATE INDEX ON identities (user_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    method text NOT NULL CHECK (method IN ('password', 'google', 'microsoft')),
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    timezone text NOT NULL,
    allowed_sign_in text[] NOT NULL CHECK (
        cardinality(allowed_sign_in) > 0 AND allowed_sign_in <@ '{password,google,microsoft}'
    ),
    notes_language text NOT NULL CHECK (notes_language IN ('en', 'nb', 'sv', 'fi'))
);

CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    user_id uuid NOT NULL REFERENCES users,
    manager_id uuid REFERENCES memberships CHECK (manager_id <> id),
    display_name text NOT NULL,
    is_admin boolean NOT NULL,
    active boolean NOT NULL,
    UNIQUE (user_id, org_id)
);
CREATE INDEX ON memberships (org_id, display_name, id);
CREATE INDEX ON memberships (manager_id, display_name, id);

-- Derived from memberships in bulk, so it has no foreign keys.
CREATE TABLE reporting_lines (
    ancestor_id uuid NOT NULL,
    descendant_id uuid NOT NULL,
    org_id uuid NOT NULL,
    depth integer NOT NULL,
    PRIMARY KEY (ancestor_id, descendant_id)
);
CREATE INDEX ON reporting_lines (descendant_id, depth);

CREATE TABLE pairs (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    manager_id uuid NOT NULL REFERENCES memberships,
    report_id uuid NOT NULL REFERENCES memberships,
    started_at timestamptz NOT NULL,
    ended_at timestamptz
);
CREATE INDEX ON pairs (manager_id);
CREATE INDEX ON pairs (report_id);
CREATE UNIQUE INDEX pairs_current_report_idx ON pairs (report_id) WHERE ended_at IS NULL;

CREATE TABLE idempotency_keys (
    membership_id uuid NOT NULL REFERENCES memberships,
    key text NOT NULL,
    operation text NOT NULL,
    resource_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (membership_id, key)
);
"""

IDENTITY_FUNCTIONS = """
CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('throughline.user_id', true), '')::uuid;
CREATE FUNCTION current_org_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('throughline.org_id', true), '')::uuid;
CREATE FUNCTION current_membership_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('throughline.membership_id', true), '')::uuid;

CREATE VIEW member_identities WITH (security_invoker) AS
SELECT m.id AS membership_id, m.user_id, m.org_id, m.manager_id, m.is_admin, m.active,
    o.timezone, o.notes_language, o.allowed_sign_in, NULL::text AS method
FROM memberships m JOIN organizations o ON o.id = m.org_id;

-- A deactivated member gets no identity, and so reads nothing.
CREATE FUNCTION set_identity(identity member_identities) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    PERFORM
        set_config('throughline.user_id', identity.user_id::text, true),
        set_config('throughline.org_id',
            CASE WHEN identity.active THEN identity.org_id::text ELSE '' END, true),
        set_config('throughline.membership_id',
            CASE WHEN identity.active THEN identity.membership_id::text ELSE '' END, true);
END $$;

CREATE FUNCTION assume_member(target_id uuid) RETURNS member_identities
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    identity member_identities;
BEGIN
    SELECT * INTO STRICT identity FROM member_identities WHERE membership_id = target_id;
    PERFORM set_identity(identity);
    RETURN identity;
END $$;

-- Returns no row for a revoked session, or one that was idle for 30 days.
CREATE FUNCTION authenticate_session(session_id uuid, target_org_id uuid, request_time timestamptz)
RETURNS SETOF member_identities
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    user_session sessions;
    identity member_identities;
BEGIN
    SELECT * INTO user_session FROM sessions
    WHERE id = session_id AND last_used_at > request_time - interval '30 days';
    IF NOT FOUND THEN
        RETURN;
    END IF;
    IF user_session.last_used_at < request_time - interval '1 hour' THEN
        UPDATE sessions SET last_used_at = request_time
        WHERE id = (SELECT id FROM sessions WHERE id = session_id FOR UPDATE SKIP LOCKED);
    END IF;
    SELECT * INTO identity FROM member_identities
    WHERE user_id = user_session.user_id AND org_id = target_org_id;
    identity.user_id := user_session.user_id;
    identity.method := user_session.method;
    PERFORM set_identity(identity);
    RETURN NEXT identity;
END $$;

REVOKE EXECUTE ON FUNCTION assume_member, authenticate_session FROM PUBLIC;
GRANT EXECUTE ON FUNCTION assume_member, authenticate_session
    TO throughline_member, throughline_auth, throughline_system;
"""


def create_roles() -> None:
    """Roles belong to the cluster, so another database may have created them already."""
    for role in (MEMBER, AUTH, SYSTEM):
        op.execute(f"""
            DO $$ BEGIN
                IF to_regrole('{role}') IS NULL THEN
                    CREATE ROLE {role} NOLOGIN;
                END IF;
                IF NOT pg_has_role('{role}', 'USAGE') THEN
                    GRANT {role} TO CURRENT_USER;
                END IF;
            END $$
        """)


def create_policies() -> None:
    enable_row_security("users", "identities", "sessions", "idempotency_keys")
    enable_row_security("organizations", "memberships", "reporting_lines", "pairs")

    allow_member("SELECT", "users", f"id = {CALLER_USER}")
    allow_member("UPDATE (locale)", "users", f"id = {CALLER_USER}")
    allow_member("SELECT", "organizations", f"id = {CALLER_ORG}")
    allow_member(
        "UPDATE (name, timezone, allowed_sign_in, notes_language)",
        "organizations",
        f"id = {CALLER_ORG} AND (SELECT is_admin FROM memberships WHERE id = {CALLER})",
    )
    allow_member("SELECT", "memberships", f"org_id = {CALLER_ORG}")
    allow_member("SELECT", "reporting_lines", f"org_id = {CALLER_ORG}")
    allow_member("SELECT", "pairs", f"manager_id = {CALLER} OR report_id = {CALLER}")
    allow_member("SELECT", "idempotency_keys", f"membership_id = {CALLER}")
    allow_member("INSERT", "idempotency_keys", f"membership_id = {CALLER}")

    for table in ("identities", "sessions"):
        allow_all_rows(AUTH, table, "SELECT, INSERT, UPDATE, DELETE")
    for table in ("users", "organizations", "memberships"):
        allow_all_rows(AUTH, table, "SELECT")

    for table in ("users", "organizations", "memberships", "pairs"):
        allow_all_rows(SYSTEM, table, "SELECT, INSERT, UPDATE")
    allow_all_rows(SYSTEM, "reporting_lines", "SELECT, INSERT, DELETE")


def upgrade() -> None:
    create_roles()
    op.execute(TABLES)
    op.execute(IDENTITY_FUNCTIONS)
    create_policies()
