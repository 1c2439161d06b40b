"""Keeps one kind of slow request from holding every database connection."""

from collections.abc import AsyncIterator

from fastapi import Depends, params


def create_concurrency_limit(max_request_count: int) -> params.Depends:
    """Return a route dependency. Requests past the limit wait, before they open a session."""

    async def acquire_slot() -> AsyncIterator[None]:
        yield

    limit: params.Depends = Depends(
        acquire_slot, scope="function", max_concurrency=max_request_count
    )
    return limit
