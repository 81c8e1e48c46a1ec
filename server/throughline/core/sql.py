"""SQL expressions for reading a row and its children in one query, and ways to run statements.

Building a large statement costs more than running it, so a request's statements are built once,
with `bindparam` for their values.
"""

import re
from collections.abc import Sequence
from typing import Any, TypeVar

from psycopg.errors import UniqueViolation
from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Row,
    SQLColumnExpression,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from throughline.core.errors import ConflictError
from throughline.core.schemas import Schema

Item = TypeVar("Item", bound=Schema)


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


def fetch_rows(session: Session, statement: Executable, **parameters: object) -> Sequence[Row[Any]]:
    """For a statement that selects columns, and so needs none of the ORM's result processing."""
    session.flush()
    return session.connection().execute(statement, parameters).all()


def convert_rows(rows: Sequence[Row[Any]], item_type: type[Item]) -> list[Item]:
    # On a Row, Pydantic's lookup of each camelCase alias would raise and catch an exception.
    return [item_type.model_validate(row._asdict()) for row in rows]


def fetch_items(
    session: Session, statement: Executable, item_type: type[Item], **parameters: object
) -> list[Item]:
    return convert_rows(fetch_rows(session, statement, **parameters), item_type)


def fetch_item(
    session: Session, statement: Executable, item_type: type[Item], **parameters: object
) -> Item | None:
    return next(iter(fetch_items(session, statement, item_type, **parameters)), None)


def insert_with_client_id(session: Session, row: object) -> None:
    """Inserts a row whose ID the client chose, and answers 409 when that ID is taken."""
    session.add(row)
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("duplicate_id", "id is already in use") from None
        raise
