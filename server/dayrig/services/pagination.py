from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import date, datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Row, Select, literal, tuple_
from sqlalchemy.orm import QueryableAttribute, Session
from sqlalchemy.sql import ColumnElement

from dayrig.domain.errors.requests import InvalidCursorError
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.fields import CalendarDate, CursorInteger, CursorText, Instant

ItemT = TypeVar("ItemT")
AnyRow = Row[*tuple[Any, ...]]
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]

CURSOR_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    int: TypeAdapter(CursorInteger),
    str: TypeAdapter(CursorText),
    UUID: TypeAdapter(UUID),
    date: TypeAdapter(CalendarDate),
    datetime: TypeAdapter(Instant),
}


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> list[ColumnElement[Any]]:
    try:
        return [
            literal(CURSOR_ADAPTERS[column.type.python_type].validate_python(value), column.type)
            for column, value in zip(sort_columns, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidCursorError() from error


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_columns: Sequence[SortColumn],
    build_item: Callable[[AnyRow], ItemT],
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Return one keyset page of `statement`. `sort_columns` must be non-null and unique together."""
    if query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), tuple_(*decode_cursor(query.cursor, sort_columns))
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)

    cursor_columns = [column.label(f"cursor_{index}") for index, column in enumerate(sort_columns)]
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    statement = statement.add_columns(*cursor_columns).order_by(*ordering).limit(query.limit + 1)
    rows = session.execute(statement, execution_options={"custom_plan": True}).all()

    next_cursor = None
    if len(rows) > query.limit:
        rows = rows[: query.limit]
        next_cursor = urlsafe_b64encode(to_json(rows[-1][-len(sort_columns) :])).decode()
    return Page(items=[build_item(row) for row in rows], next_cursor=next_cursor)
