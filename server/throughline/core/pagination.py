"""Keyset paging. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from functools import lru_cache
from typing import Annotated, Any, Generic

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Executable, Select, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from throughline.core.errors import InvalidFieldError
from throughline.core.rows import Item, convert_rows, fetch_rows
from throughline.core.schemas import Schema, reject_unstorable_text
from throughline.core.sql import cache_by_identity, inline_number

MAX_PAGE_SIZE = 100


SortKey = tuple[InstrumentedAttribute[Any], ...]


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


@lru_cache(maxsize=256)
def build_page_statement(
    statement: Select[*tuple[Any, ...]],
    sort_key: SortKey,
    descending: bool,
    limit: int,
    has_cursor: bool,
) -> Executable:
    """Selects one row more than `limit`, which shows whether another page follows."""
    if has_cursor:
        key = tuple_(*sort_key)
        boundary = tuple_(
            *(
                bindparam(f"cursor_{index}", type_=column.type)
                for index, column in enumerate(sort_key)
            )
        )
        statement = statement.where(key < boundary if descending else key > boundary)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    return cache_by_identity(statement.order_by(*ordering).limit(inline_number(limit + 1)))


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    item_type: type[Item],
    page: PageRequest,
    *,
    sort_key: SortKey,
    descending: bool = False,
    **parameters: object,
) -> Page[Item]:
    """`statement` must be built once, and must select the columns of `sort_key` by name.

    `sort_key` must be unique and non-null.
    """
    if page.cursor:
        boundary = decode_cursor(page.cursor, sort_key)
        parameters |= {f"cursor_{index}": value for index, value in enumerate(boundary)}
    page_statement = build_page_statement(
        statement, sort_key, descending, page.limit, bool(page.cursor)
    )
    rows = fetch_rows(session, page_statement, **parameters)
    next_cursor = None
    if len(rows) > page.limit:
        last_key = [getattr(rows[page.limit - 1], column.key) for column in sort_key]
        next_cursor = urlsafe_b64encode(to_json(last_key)).decode()
    return Page(items=convert_rows(rows[: page.limit], item_type), next_cursor=next_cursor)
