from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response

from rolvia.auth.dependencies import AuthenticatedUser, WriteRateLimit
from rolvia.database import RequestSession
from rolvia.photos import service
from rolvia.photos.dependencies import StorageConcurrencyLimit
from rolvia.photos.objects import build_thumbnail_key
from rolvia.photos.responses import IMAGE_RESPONSES, create_public_image_response
from rolvia.photos.schemas import PhotoCreate, PhotoRead, PhotoUpdate
from rolvia.services import RequestContext

router = APIRouter(prefix="/photos", tags=["photos"])


@router.post("", status_code=201, dependencies=[WriteRateLimit, StorageConcurrencyLimit])
def create_photo(
    body: Annotated[PhotoCreate, Form(media_type="multipart/form-data")],
    user: AuthenticatedUser,
    session: RequestSession,
    context: RequestContext,
) -> PhotoRead:
    return PhotoRead.model_validate(service.create_photo(session, context, body, user_id=user.id))


@router.get(
    "/{id}",
    dependencies=[StorageConcurrencyLimit],
    response_class=Response,
    responses=IMAGE_RESPONSES,
)
def get_photo(
    id: UUID, request: Request, session: RequestSession, context: RequestContext
) -> Response:
    key = service.get_visible_photo(session, id).object_key
    return create_public_image_response(request, context.services.storage, key)


@router.get(
    "/{id}/thumb",
    dependencies=[StorageConcurrencyLimit],
    response_class=Response,
    responses=IMAGE_RESPONSES,
)
def get_photo_thumbnail(
    id: UUID, request: Request, session: RequestSession, context: RequestContext
) -> Response:
    key = build_thumbnail_key(service.get_visible_photo(session, id).id)
    return create_public_image_response(request, context.services.storage, key)


@router.patch("/{id}", dependencies=[WriteRateLimit])
def update_photo(
    id: UUID, body: PhotoUpdate, user: AuthenticatedUser, session: RequestSession
) -> PhotoRead:
    return PhotoRead.model_validate(service.update_photo(session, id, body, user_id=user.id))


@router.delete("/{id}", status_code=204, dependencies=[WriteRateLimit])
def delete_photo(
    id: UUID, user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> None:
    service.delete_photo(session, context.services.job_queue, id, user_id=user.id)
