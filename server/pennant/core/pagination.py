"""Keyset pagination over rows ordered by (timestamp, id), newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import Annotated, Any, Generic, TypeVarTuple
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from pennant.core.errors import InvalidInputError
from pennant.core.schemas import ItemList, ItemT, Timestamp

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ColumnsT = TypeVarTuple("ColumnsT")
SortKey = tuple[Timestamp, UUID]
sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(SortKey)


class Page(ItemList[ItemT], Generic[ItemT]):
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    limit: int = DEFAULT_PAGE_SIZE
    cursor: SortKey | None = None


def encode_cursor(sort_key: SortKey) -> str:
    return urlsafe_b64encode(sort_key_adapter.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor is not a next_cursor value") from error


async def parse_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(max_length=200)] = None,
) -> PageRequest:
    return PageRequest(limit, decode_cursor(cursor) if cursor else None)


def paginate_query(
    query: Select[*ColumnsT],
    page_request: PageRequest,
    timestamp_column: InstrumentedAttribute[datetime | None],
    id_column: InstrumentedAttribute[UUID],
) -> Select[*ColumnsT]:
    """Select `limit + 1` rows: the extra row tells build_page that a next page exists."""
    if page_request.cursor:
        query = query.where(tuple_(timestamp_column, id_column) < page_request.cursor)
    return _order_and_limit(query, page_request.limit + 1, timestamp_column, id_column)


# SQLAlchemy traverses each new statement object, which for a complex one takes about as long as
# executing it. The cache lets the first page of a module-level query reuse one object.
@lru_cache
def _order_and_limit(
    query: Select[*tuple[Any, ...]],
    limit: int,
    timestamp_column: InstrumentedAttribute[datetime | None],
    id_column: InstrumentedAttribute[UUID],
) -> Select[*tuple[Any, ...]]:
    return query.order_by(timestamp_column.desc(), id_column.desc()).limit(limit)


def build_page(
    items: Sequence[ItemT], page_request: PageRequest, get_sort_key: Callable[[ItemT], SortKey]
) -> Page[ItemT]:
    page_items = list(items[: page_request.limit])
    has_next_page = len(items) > page_request.limit
    next_cursor = encode_cursor(get_sort_key(page_items[-1])) if has_next_page else None
    return Page(items=page_items, next_cursor=next_cursor)


Pagination = Annotated[PageRequest, Depends(parse_page_request)]
