"""Keyset paging. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from throughline.core.errors import InvalidFieldError
from throughline.core.schemas import Schema, reject_unstorable_text

MAX_PAGE_SIZE = 100

Item = TypeVar("Item", bound=Schema)
SortKey = Sequence[InstrumentedAttribute[Any]]


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageRequest(Schema):
    cursor: str | None = None
    limit: int = 50


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=2_000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def decode_cursor(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    try:
        return tuple(
            TypeAdapter(column.type.python_type).validate_python(reject_unstorable_text(value))
            for column, value in zip(sort_key, from_json(urlsafe_b64decode(cursor)), strict=True)
        )
    except (ValueError, TypeError):
        raise InvalidFieldError("cursor", "invalid_cursor", "cursor is malformed") from None


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    item_type: type[Item],
    page: PageRequest,
    *,
    sort_key: SortKey,
    descending: bool = False,
) -> Page[Item]:
    """`sort_key` must be unique and non-null, and `statement` must select its columns by name."""
    if page.cursor:
        key, boundary = tuple_(*sort_key), decode_cursor(page.cursor, sort_key)
        statement = statement.where(key < boundary if descending else key > boundary)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    rows = session.execute(statement.order_by(*ordering).limit(page.limit + 1)).all()
    next_cursor = None
    if len(rows) > page.limit:
        last_key = [getattr(rows[page.limit - 1], column.key) for column in sort_key]
        next_cursor = urlsafe_b64encode(to_json(last_key)).decode()
    items = [item_type.model_validate(row) for row in rows[: page.limit]]
    return Page(items=items, next_cursor=next_cursor)
