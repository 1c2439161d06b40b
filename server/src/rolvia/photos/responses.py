"""HTTP responses that hold an image from the object storage."""

from typing import Any

from fastapi import Request, Response

from rolvia.errors import NotFoundError
from rolvia.photos.images import MEDIA_TYPE
from rolvia.services import ObjectStorage

# Also the longest time for which an HTTP cache still serves a photo after it was hidden.
PUBLIC_MAX_AGE_S = 300

IMAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


def _create_image_response(storage: ObjectStorage, key: str, headers: dict[str, str]) -> Response:
    content = storage.get_object(key)
    if content is None:
        raise NotFoundError("photo_not_found", f"no object has key {key}")
    return Response(content, media_type=MEDIA_TYPE, headers=headers)


def create_public_image_response(request: Request, storage: ObjectStorage, key: str) -> Response:
    # The content of a published key never changes, so revalidation needs no storage request.
    headers = {"ETag": f'"{key}"', "Cache-Control": f"public, max-age={PUBLIC_MAX_AGE_S}"}
    if headers["ETag"] in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return _create_image_response(storage, key, headers)


def create_private_image_response(storage: ObjectStorage, key: str) -> Response:
    return _create_image_response(storage, key, {"Cache-Control": "private, no-store"})
