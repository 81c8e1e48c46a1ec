"""Who reads what, in Python. It uses neither the policies nor the closure table."""

from sqlalchemy import text

# A member has no privilege on these tables.
SERVER_TABLES = {
    "file_deletions",
    "identities",
    "invitations",
    "notetaker_runs",
    "password_resets",
    "sessions",
    "sign_in_nonces",
    "synced_events",
    "unread_emails",
}


def load_rows(connection, table):
    """Returns dictionaries of JSON values, so IDs are strings, as in a response."""
    connection.execute(text("SET timezone = UTC"))
    # A member has no privilege on a calendar link's token.
    columns = "id, user_id" if table == "calendar_links" else "*"
    statement = text(f"SELECT to_jsonb(t) FROM (SELECT {columns} FROM {table}) t")
    return connection.scalars(statement).all()


class Readers:
    """Each `get_*_readers` method returns membership IDs."""

    def __init__(self, owner_connection, table_names):
        self.rows = {table: load_rows(owner_connection, table) for table in table_names}
        self.row_by_id = {
            row["id"]: row for rows in self.rows.values() for row in rows if "id" in row
        }

    def find_rows(self, table, **values):
        return [row for row in self.rows[table] if values.items() <= row.items()]

    def find_members(self, **values):
        return {row["id"] for row in self.find_rows("memberships", **values)}

    def get_line(self, member_id):
        """Returns the member and everyone above."""
        manager_id = self.row_by_id[member_id]["manager_id"]
        return {member_id} | (self.get_line(manager_id) if manager_id else set())

    def get_pair_readers(self, pair_id):
        pair = self.row_by_id[pair_id]
        return {pair["manager_id"], pair["report_id"]}

    def get_task_readers(self, task_id):
        task = self.row_by_id[task_id]
        if task["pair_id"]:
            return self.get_pair_readers(task["pair_id"])
        followers = self.find_rows("task_followers", task_id=task_id)
        follower_ids = {row["membership_id"] for row in followers}
        return {task["creator_id"]} | follower_ids | self.get_line(task["owner_id"])

    def get_goal_readers(self, goal_id):
        goal = self.row_by_id[goal_id]
        if goal["pair_id"]:
            return self.get_pair_readers(goal["pair_id"])
        return self.find_members(org_id=goal["org_id"])

    def get_row_readers(self, table, row):  # noqa: C901
        match table:
            case "tasks":
                return self.get_task_readers(row["id"])
            case "postpones" | "attachments" | "task_followers" | "approvals":
                return self.get_task_readers(row["task_id"])
            case "cascades":
                tasks = self.find_rows("tasks", cascade_id=row["id"])
                return {id for task in tasks for id in self.get_task_readers(task["id"])}
            case "goals":
                return self.get_goal_readers(row["id"])
            case "goal_updates":
                return self.get_goal_readers(row["goal_id"])
            case "pairs":
                return self.get_pair_readers(row["id"])
            case "meetings" | "meeting_series" | "agenda_items":
                return self.get_pair_readers(row["pair_id"])
            case "manual_notes" | "generated_notes" | "suggested_tasks":
                return self.get_pair_readers(self.row_by_id[row["meeting_id"]]["pair_id"])
            case "pulse_questions" | "pulse_summaries":
                return self.get_pair_readers(self.row_by_id[row["request_id"]]["pair_id"])
            case "pulse_requests":
                pair = self.row_by_id[row["pair_id"]]
                return {pair["report_id"]} | self.get_line(pair["manager_id"])
            case "pulse_schedules":
                return {row["manager_id"]}
            case "pulse_schedule_questions" | "pulse_schedule_recipients":
                return {self.row_by_id[row["schedule_id"]]["manager_id"]}
            case "pulse_pauses":
                return {self.row_by_id[row["pair_id"]]["manager_id"]}
            case "member_statistics":
                return self.get_line(row["membership_id"])
            case "organizations":
                return self.find_members(org_id=row["id"])
            case "memberships" | "reporting_lines" | "agenda_templates":
                return self.find_members(org_id=row["org_id"])
            case "notifications":
                return {row["recipient_id"]}
            case "notification_opt_outs" | "idempotency_keys":
                return {row["membership_id"]}
            case "users":
                return self.find_members(user_id=row["id"])
            case "calendar_links":
                return self.find_members(user_id=row["user_id"])
        raise AssertionError(f"Table {table} has no reader rule")

    def list_readable_rows(self, member_id):
        """Returns rows by table. A deactivated member keeps only the rows of their user."""
        is_active = self.row_by_id[member_id]["active"]
        return {
            table: [
                row
                for row in rows
                if member_id in self.get_row_readers(table, row)
                and (is_active or table in ("users", "calendar_links"))
            ]
            for table, rows in self.rows.items()
            if table not in SERVER_TABLES
        }
