"""SQL expressions for reading a row and its children in one query, and for checked inserts."""

from typing import Any

from psycopg.errors import UniqueViolation
from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal_column
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from throughline.core.errors import ConflictError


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


def insert_with_client_id(session: Session, row: object) -> None:
    """Inserts a row whose ID the client chose, and answers 409 when that ID is taken."""
    session.add(row)
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("duplicate_id", "id is already in use") from None
        raise
