"""Limits the size of request bodies. Starlette's own middleware answers in plain text."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rolvia.errors import create_error_response
from rolvia.schemas import ErrorResponse

DEFAULT_MAX_BODY_BYTES = 64_000


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self.max_bytes_by_path.get(path, DEFAULT_MAX_BODY_BYTES)
        # The HTTP server has already refused a Content-Length that is not a number.
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            return await _create_413_response(max_bytes)(scope, receive, send)

        # A chunked body declares no length, so it is counted while the route reads it.
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413)
            return message

        async def send_within_limit(message: Message) -> None:
            if received_bytes <= max_bytes:
                await send(message)

        await self.app(scope, receive_within_limit, send_within_limit)
        if received_bytes > max_bytes:
            await _create_413_response(max_bytes)(scope, receive, send)


def _create_413_response(max_bytes: int) -> ASGIApp:
    detail = f"the request body must have at most {max_bytes} bytes"
    return create_error_response(413, ErrorResponse(code="body_too_large", detail=detail))
