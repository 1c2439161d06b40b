from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from rolvia.auth.dependencies import AuthenticatedUser, WriteRateLimit
from rolvia.database import ReadSession, RequestSession
from rolvia.geometry import parse_bbox
from rolvia.http_cache import create_conditional_response
from rolvia.places import deletion, editing, listing, permissions, service
from rolvia.places.categories import CategoryId
from rolvia.places.schemas import (
    CategoryList,
    PlaceCreate,
    PlaceDetail,
    PlaceList,
    PlacePermissions,
    PlaceUpdate,
)
from rolvia.services import RequestContext

router = APIRouter(tags=["places"])


@router.get("/categories")
def list_categories(session: ReadSession) -> CategoryList:
    return CategoryList(items=service.list_categories(session))


@router.get("/places", response_model=PlaceList)
def list_places(
    request: Request,
    session: ReadSession,
    bbox: Annotated[
        str, Query(description="minLng,minLat,maxLng,maxLat", examples=["4.35,50.84,4.36,50.85"])
    ],
    category_ids: Annotated[Sequence[CategoryId], Query(alias="categoryId")] = (),
) -> Response:
    content = listing.render_place_list(session, parse_bbox(bbox), category_ids)
    return create_conditional_response(request, content, "application/json")


@router.get("/places/{id}")
def get_place(id: UUID, session: ReadSession) -> PlaceDetail:
    return service.build_place_detail(session, service.get_visible_place(session, id))


@router.get("/places/{id}/permissions")
def get_place_permissions(
    id: UUID, user: AuthenticatedUser, session: RequestSession
) -> PlacePermissions:
    place = service.get_visible_place(session, id)
    return permissions.build_place_permissions(session, user, place)


@router.post("/places", status_code=201, dependencies=[WriteRateLimit])
def create_place(
    body: PlaceCreate, user: AuthenticatedUser, session: RequestSession
) -> PlaceDetail:
    return service.build_place_detail(session, editing.create_place(session, body, user_id=user.id))


@router.patch("/places/{id}", dependencies=[WriteRateLimit])
def update_place(
    id: UUID, body: PlaceUpdate, user: AuthenticatedUser, session: RequestSession
) -> PlaceDetail:
    return service.build_place_detail(session, editing.update_place(session, id, body, user=user))


@router.delete("/places/{id}", status_code=204, dependencies=[WriteRateLimit])
def delete_place(
    id: UUID, user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> None:
    """A place that is in OSM, or has measurements or photos of others, is hidden instead."""
    deletion.delete_place(session, context.services.job_queue, id, user=user)
