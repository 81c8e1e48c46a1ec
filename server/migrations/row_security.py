"""Row-level security statements that migrations share. Released migrations depend on them."""

from alembic import op

MEMBER = "throughline_member"
AUTH = "throughline_auth"
SYSTEM = "throughline_system"

# The subselect makes PostgreSQL evaluate the setting once per statement, not once per row.
CALLER = "(SELECT current_membership_id())"
CALLER_USER = "(SELECT current_user_id())"
CALLER_ORG = "(SELECT current_org_id())"


def match_row(table: str, condition: str) -> str:
    """Tests for a readable row with one index lookup per checked row.

    Without OFFSET 0, PostgreSQL also plans, and can choose, hashing every readable row of `table`.
    """
    return f"EXISTS (SELECT FROM {table} WHERE {condition} OFFSET 0)"


def enable_row_security(*tables: str) -> None:
    """The owner's policy lets data migrations, backups and definer functions see every row."""
    for table in tables:
        op.execute(f"""
            ALTER TABLE {table} ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
            CREATE POLICY owner_all ON {table} TO CURRENT_USER USING (true);
        """)


def allow_all_rows(role: str, table: str, privileges: str) -> None:
    op.execute(f"""
        GRANT {privileges} ON {table} TO {role};
        CREATE POLICY {role}_all ON {table} TO {role} USING (true);
    """)


def allow_member(privilege: str, table: str, condition: str) -> None:
    """`privilege` is SELECT, INSERT, DELETE, or UPDATE with its column list."""
    command = privilege.split()[0]
    clause = "WITH CHECK" if command == "INSERT" else "USING"
    op.execute(f"""
        GRANT {privilege} ON {table} TO {MEMBER};
        CREATE POLICY member_{command.lower()} ON {table} FOR {command} TO {MEMBER}
            {clause} ({condition});
    """)
