"""SQL expressions that the packages share."""

import re
from collections.abc import Mapping
from typing import Any
from uuid import uuid4

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Integer,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    lambda_stmt,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from throughline.core.clock import get_now

TIMESTAMP_FORMAT = """'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'"""

# A subquery hides the value from the planner, which otherwise plans every run for that value.
NOW = select(bindparam("now", callable_=get_now, type_=DateTime(timezone=True))).scalar_subquery()


def inline_number(number: int) -> ColumnElement[int]:
    """For a LIMIT. With a parameter there, PostgreSQL plans a prepared statement on every run."""
    return literal_column(str(number), Integer)


def cache_by_identity(statement: Select[*tuple[Any, ...]]) -> Executable:
    """For a large, reused statement, whose structure SQLAlchemy would hash on every run."""
    return lambda_stmt(lambda: statement, track_on=[uuid4()], track_bound_values=False)


def build_contains_pattern(text: str) -> str:
    """Returns the LIKE pattern that matches `text` literally, anywhere in a value."""
    return "%" + re.sub(r"[\\%_]", r"\\\g<0>", text) + "%"


def format_json_value(column: SQLColumnExpression[Any]) -> SQLColumnExpression[Any]:
    """Writes a timestamp as Pydantic does. The connection's time zone is UTC."""
    if not isinstance(column.label(None).type, DateTime):
        return column
    timestamp = func.to_char(column, literal_column(TIMESTAMP_FORMAT))
    return func.replace(timestamp, literal_column("'.000000'"), literal_column("''"))


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Builds an object in the API's format, with the keywords as camelCase keys."""
    arguments: list[SQLColumnExpression[Any]] = []
    for name, column in columns.items():
        arguments += [literal_column(f"'{to_camel(name)}'"), format_json_value(column)]
    return func.json_build_object(*arguments)


def aggregate_json(
    item: SQLColumnExpression[Any], *ordering: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Aggregates `item` into a JSON array, which is empty when there are no rows."""
    items = func.json_agg(aggregate_order_by(item, *ordering))
    return func.coalesce(items, literal_column("'[]'::json"))


def select_json_row(statement: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Selects the only row of `statement` as an object in the API's format."""
    columns = statement.subquery().c.items()
    fields: list[ColumnElement[Any]] = [
        format_json_value(column).label(to_camel(name)) for name, column in columns
    ]
    return select(func.to_json(select(*fields).subquery().table_valued())).scalar_subquery()


def select_json_array(statement: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Selects the rows of `statement`, in its order, as a JSON array of objects."""
    return func.to_json(func.array(select_json_row(statement)))


def label_columns(columns: Mapping[str, SQLColumnExpression[Any]]) -> list[ColumnElement[Any]]:
    return [column.label(name) for name, column in columns.items()]


def match_any(column: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Binds the array `ids`, because IN takes one parameter per ID and a statement allows 65,535.

    The subquery hides the array's length, for which PostgreSQL would plan every run.
    """
    ids = select(bindparam("ids", type_=ARRAY(Uuid))).scalar_subquery()
    return column == any_(cast(ids, ARRAY(Uuid)))


def build_advisory_lock(key: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """The lock lasts until the transaction ends. A NULL `key` locks nothing."""
    return func.pg_advisory_xact_lock(func.hashtextextended(cast(key, Text), 0))
