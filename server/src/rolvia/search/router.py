from typing import Annotated

from fastapi import APIRouter, Query

from rolvia.database import ReadSession
from rolvia.geometry import parse_point
from rolvia.search import addresses, service
from rolvia.search.schemas import SearchResult, SearchResultList

router = APIRouter(tags=["search"])


@router.get("/search")
def search_text(
    session: ReadSession,
    q: Annotated[str, Query(max_length=service.MAX_CHARACTER_COUNT)],
    proximity: Annotated[str | None, Query(description="lat,lng", examples=["50.85,4.35"])] = None,
) -> SearchResultList:
    point = None if proximity is None else parse_point(proximity, "proximity")
    return SearchResultList(items=service.search_text(session, q, point))


@router.get("/addresses/nearest")
def get_nearest_address(
    session: ReadSession,
    point: Annotated[str, Query(description="lat,lng", examples=["50.85,4.35"])],
) -> SearchResult:
    return addresses.find_nearest_address(session, parse_point(point, "point"))
