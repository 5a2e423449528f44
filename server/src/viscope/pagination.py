"""Keyset pagination: a cursor holds the sort key and id of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, FiniteFloat, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from viscope.errors import InvalidInputError
from viscope.schema import Instant, Schema

RowT = TypeVar("RowT")
ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

CURSOR_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(tuple[Instant, UUID]),
    float: TypeAdapter(tuple[FiniteFloat, UUID]),
}


class PageQuery(Schema):
    limit: int = Field(default=50, ge=1, le=200)
    cursor: str | None = Field(default=None, max_length=200)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class SortOrder:
    column: InstrumentedAttribute[Any]
    id_column: InstrumentedAttribute[UUID]
    is_descending: bool

    def sort(self, statement: SelectT, *columns: SQLColumnExpression[Any]) -> SelectT:
        return statement.order_by(*(c.desc() if self.is_descending else c.asc() for c in columns))

    def select_page(self, statement: SelectT, query: PageQuery) -> SelectT:
        """Selects one row more than `query.limit`, which shows whether another page follows."""
        if query.cursor is not None:
            key = tuple_(self.column, self.id_column)
            last_key = self.decode_cursor(query.cursor)
            statement = statement.where(key < last_key if self.is_descending else key > last_key)
        return self.sort(statement, self.column, self.id_column).limit(query.limit + 1)

    def get_next_cursor(self, rows: Sequence[object], query: PageQuery) -> str | None:
        if len(rows) <= query.limit:
            return None
        row = rows[query.limit - 1]
        key = [getattr(row, self.column.key), getattr(row, self.id_column.key)]
        return urlsafe_b64encode(to_json(key)).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, UUID]:
        adapter = CURSOR_ADAPTERS[self.column.type.python_type]
        try:
            key: tuple[Any, UUID] = adapter.validate_json(urlsafe_b64decode(cursor), strict=True)
        except ValueError as error:
            raise InvalidInputError("cursor does not belong to this list", "cursor") from error
        return key


def fetch_page(
    session: Session,
    statement: Select[RowT],
    order: SortOrder,
    query: PageQuery,
    serialize: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    rows = session.scalars(order.select_page(statement, query)).all()
    items = [serialize(row) for row in rows[: query.limit]]
    return Page(items=items, next_cursor=order.get_next_cursor(rows, query))
