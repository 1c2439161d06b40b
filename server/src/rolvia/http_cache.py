"""Conditional GET for responses that are the same for every user."""

import hashlib

from fastapi import Request, Response


def create_conditional_response(request: Request, content: bytes, media_type: str) -> Response:
    """Return content with an ETag, or 304 when If-None-Match names that ETag."""
    digest = f'"{hashlib.sha1(content, usedforsecurity=False).hexdigest()}"'
    # Weak, because compression changes the bytes. no-cache makes a cache revalidate on each use.
    headers = {"ETag": f"W/{digest}", "Cache-Control": "public, no-cache"}
    if digest in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(content, media_type=media_type, headers=headers)
