"""Runs statements, and converts their rows to schemas.

Building a large statement costs more than running it, so a request's statements are built once,
with `bindparam` for their values.
"""

from collections.abc import Sequence
from typing import Any, TypeVar

from psycopg.errors import UniqueViolation
from sqlalchemy import Executable, Row, Text, bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from throughline.core.errors import ConflictError, NotFoundError
from throughline.core.schemas import Schema
from throughline.core.sql import build_advisory_lock

Item = TypeVar("Item", bound=Schema)

ACQUIRE_LOCK = select(build_advisory_lock(bindparam("key", type_=Text)))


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
    session: Session,
    statement: Executable,
    item_type: type[Item],
    resource_name: str,
    **parameters: object,
) -> Item:
    """Answers 404, naming `resource_name`, when `statement` finds no row."""
    items = fetch_items(session, statement, item_type, **parameters)
    if not items:
        raise NotFoundError(resource_name)
    return items[0]


def acquire_advisory_lock(session: Session, key: str) -> None:
    fetch_rows(session, ACQUIRE_LOCK, key=key)


def insert_with_client_id(session: Session, row: object) -> None:
    """Inserts a row whose ID the client chose, and answers 409 when that ID is taken."""
    session.add(row)
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("duplicate_id", "id is already in use") from None
        raise
