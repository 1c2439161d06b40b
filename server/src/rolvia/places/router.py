from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from rolvia.database import RequestSession
from rolvia.geometry import parse_bbox
from rolvia.http_cache import create_conditional_response
from rolvia.places import listing, service
from rolvia.places.categories import CategoryId
from rolvia.places.schemas import CategoryList, PlaceDetail, PlaceList

router = APIRouter(tags=["places"])


@router.get("/categories")
def list_categories(session: RequestSession) -> CategoryList:
    return CategoryList(items=service.list_categories(session))


@router.get("/places", response_model=PlaceList)
def list_places(
    request: Request,
    session: RequestSession,
    bbox: Annotated[
        str, Query(description="minLng,minLat,maxLng,maxLat", examples=["4.35,50.84,4.36,50.85"])
    ],
    category_ids: Annotated[list[CategoryId], Query(alias="categoryId", default_factory=list)],
) -> Response:
    content = listing.render_place_list(session, parse_bbox(bbox), category_ids)
    return create_conditional_response(request, content, "application/json")


@router.get("/places/{id}")
def get_place(id: UUID, session: RequestSession) -> PlaceDetail:
    return service.build_place_detail(session, service.get_visible_place(session, id))
