"""SQL expressions that the packages share."""

import re
from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    ColumnElement,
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
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by


def inline_number(number: int) -> ColumnElement[int]:
    """For a LIMIT. With a parameter there, PostgreSQL plans a prepared statement on every run."""
    return literal_column(str(number), Integer)


def build_contains_pattern(text: str) -> str:
    """Returns the LIKE pattern that matches `text` literally, anywhere in a value."""
    return "%" + re.sub(r"[\\%_]", r"\\\g<0>", text) + "%"


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    arguments: list[SQLColumnExpression[Any]] = []
    for name, column in columns.items():
        arguments += [literal_column(f"'{name}'"), column]
    return func.json_build_object(*arguments)


def aggregate_json(
    item: SQLColumnExpression[Any], *ordering: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Aggregates `item` into a JSON array, which is empty when there are no rows."""
    items = func.json_agg(aggregate_order_by(item, *ordering))
    return func.coalesce(items, literal_column("'[]'::json"))


def select_json_row(statement: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Selects the only row of `statement` as a JSON object."""
    return select(func.to_json(statement.subquery().table_valued())).scalar_subquery()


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
