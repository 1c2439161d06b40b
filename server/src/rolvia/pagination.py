"""Keyset pagination over a timestamp and an id."""

import base64
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends, Query

from rolvia.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

RowT = TypeVar("RowT")


class Cursor(NamedTuple):
    """The sort key of the last row of the previous page."""

    timestamp: datetime
    id: UUID


class PageRequest(NamedTuple):
    cursor: Cursor | None
    limit: int

    @property
    def query_limit(self) -> int:
        """One row over the limit shows that there is a next page."""
        return self.limit + 1


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(f"{cursor.timestamp.isoformat()} {cursor.id}".encode()).decode()


def _decode_cursor(text: str) -> Cursor:
    try:
        timestamp, row_id = base64.urlsafe_b64decode(text).decode().split(" ")
        return Cursor(datetime.fromisoformat(timestamp).astimezone(UTC), UUID(row_id))
    except (ValueError, OverflowError):
        raise InvalidInputError(
            "validation_error", "cursor must be the nextCursor of a previous page", field="cursor"
        ) from None


async def parse_page_request(
    cursor: Annotated[str | None, Query(description="nextCursor of the previous page.")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(_decode_cursor(cursor) if cursor else None, limit)


RequestedPage = Annotated[PageRequest, Depends(parse_page_request)]


def split_page(
    rows: Sequence[RowT], page: PageRequest, get_cursor: Callable[[RowT], Cursor]
) -> tuple[Sequence[RowT], str | None]:
    """Return the page's rows and nextCursor, given rows selected with page.query_limit."""
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(get_cursor(rows[page.limit - 1]))
