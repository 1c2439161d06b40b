import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, Query, Response

from rolvia.concurrency import create_concurrency_limit
from rolvia.database import READ_POOL_SIZE, ReadSession
from rolvia.geometry import parse_point
from rolvia.places.service import get_visible_place
from rolvia.routing import parking, service
from rolvia.routing.obstacles import list_obstacles
from rolvia.routing.rules import RouteProfile
from rolvia.routing.schemas import ParkingOptionList, Route, RouteMode
from rolvia.routing.service import DEFAULT_PROFILE
from rolvia.routing.storage import load_active_graph, preload_graph_pages
from rolvia.schemas import ApiModel
from rolvia.services import RequestContext
from rolvia.users.profile import ChairWidthCm, MaxStepCm

# A search holds its read session. The other half keeps the map available during long searches.
MAX_SEARCH_COUNT = READ_POOL_SIZE // 2

ChairWidthParameter = Annotated[ChairWidthCm, Query(alias="chairWidthCm")]
MaxStepParameter = Annotated[MaxStepCm, Query(alias="maxStepCm")]


@asynccontextmanager
async def prepare_graph_at_startup(app: FastAPI) -> AsyncIterator[None]:
    if graph := load_active_graph(app.state.context.settings.data_directory):
        preload_graph_pages(graph)
        service.compile_search(graph)
        # Each full garbage collection would otherwise scan the compiler's objects.
        gc.freeze()
    yield


router = APIRouter(
    tags=["routing"],
    lifespan=prepare_graph_at_startup,
    dependencies=[create_concurrency_limit(MAX_SEARCH_COUNT)],
)


def _create_uncached_response(body: ApiModel) -> Response:
    """The URL holds profile values, so no cache may store the response under it."""
    content = body.model_dump_json(by_alias=True)
    return Response(content, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.get("/route", response_model=Route)
def get_route(
    context: RequestContext,
    session: ReadSession,
    origin: Annotated[str, Query(alias="from", description="lat,lng", examples=["50.847,4.352"])],
    destination: Annotated[str, Query(alias="to", description="lat,lng", examples=["50.84,4.36"])],
    mode: RouteMode = DEFAULT_PROFILE.mode,
    chair_width_cm: ChairWidthParameter = DEFAULT_PROFILE.chair_width_cm,
    max_step_cm: MaxStepParameter = DEFAULT_PROFILE.max_step_cm,
) -> Response:
    """Error codes: `origin_off_network`, `destination_off_network` and `route_too_long` (422),
    `route_not_found` (404), `routing_unavailable` (503).
    """
    points = parse_point(origin, "from"), parse_point(destination, "to")
    graph = service.get_graph(context.settings.data_directory)
    profile = RouteProfile(mode, chair_width_cm, max_step_cm)
    route = service.calculate_route(graph, *points, profile, partial(list_obstacles, session))
    return _create_uncached_response(route)


@router.get("/places/{id}/parking", response_model=ParkingOptionList)
def list_parking_options(
    id: UUID,
    context: RequestContext,
    session: ReadSession,
    chair_width_cm: ChairWidthParameter = DEFAULT_PROFILE.chair_width_cm,
    max_step_cm: MaxStepParameter = DEFAULT_PROFILE.max_step_cm,
) -> Response:
    """The bays within 600 m in a straight line, each with its walking route to the place."""
    place = get_visible_place(session, id)
    graph = service.get_graph(context.settings.data_directory)
    profile = RouteProfile(RouteMode.WALK, chair_width_cm, max_step_cm)
    items = parking.list_parking_options(session, graph, place, profile)
    return _create_uncached_response(ParkingOptionList(items=items))
