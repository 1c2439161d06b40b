"""The request log and the injected faults of the fake."""

import asyncio
import re
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from typing import NamedTuple

from fastapi import Response
from fastapi.responses import PlainTextResponse


class LoggedRequest(NamedTuple):
    method: str
    path: str
    headers: dict[str, str]
    body: bytes


@dataclass
class Fault:
    """Affects the next `count` requests whose path contains a match of path_pattern."""

    path_pattern: str
    # Replaces the response, together with text and headers.
    status: int | None = None
    text: str = ""
    headers: dict[str, str] = field(default_factory=dict)
    # With status: the request is processed, and only its response is lost.
    is_applied: bool = False
    # Runs before the request is processed: another mapper's edit, for example.
    callback: Callable[[], object] = lambda: None
    delay_s: float = 0
    count: int = 1


async def apply_faults(
    faults: list[Fault], path: str, process_request: Callable[[], Awaitable[Response]]
) -> Response:
    fault = next(
        (fault for fault in faults if fault.count and re.search(fault.path_pattern, path)), None
    )
    if fault is None:
        return await process_request()
    fault.count -= 1
    fault.callback()
    await asyncio.sleep(fault.delay_s)
    if fault.status is None:
        return await process_request()
    if fault.is_applied:
        await process_request()
    return PlainTextResponse(fault.text, fault.status, fault.headers)
