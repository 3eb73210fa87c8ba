"""Keyset pagination, newest first, for lists shaped `{"items", "nextCursor"}`."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_

from awwab.core.errors import UnprocessableError
from awwab.core.schemas import RequestSchema

RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
SortKey = tuple[datetime, UUID]

_sort_key_adapter = TypeAdapter[SortKey](tuple[AwareDatetime, UUID])


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


def encode_cursor(sort_key: SortKey) -> str:
    return urlsafe_b64encode(_sort_key_adapter.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        timestamp, row_id = _sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
        return timestamp.astimezone(UTC), row_id
    except (ValueError, OverflowError):
        raise UnprocessableError("invalid_cursor", "cursor is not the nextCursor of a page") from None


def limit_to_page(
    statement: SelectT,
    page: PageQuery,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> SelectT:
    """Selects one row more than `page.limit`, from which `split_page` detects a next page."""
    if page.cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(page.cursor))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(page.limit + 1)


def split_page(
    rows: Sequence[RowT], page: PageQuery, get_sort_key: Callable[[RowT], SortKey]
) -> tuple[Sequence[RowT], str | None]:
    """Returns the page's rows and its `nextCursor`."""
    items = rows[: page.limit]
    return items, encode_cursor(get_sort_key(items[-1])) if len(rows) > page.limit else None
