"""The parking bays around a place, each with its route to the place."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from rolvia.geometry import (
    BBOX_PARAMETERS,
    POINT_PARAMETERS,
    Point,
    build_bbox_filter,
    build_distance_sql,
    create_bbox_around,
)
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place, PlaceStatus
from rolvia.places.schemas import PlaceSummary
from rolvia.routing.graph import Graph
from rolvia.routing.line import build_route_line
from rolvia.routing.obstacles import list_obstacles
from rolvia.routing.paths import ELLIPSE_MARGIN_M, PathFinder, create_search_bbox
from rolvia.routing.rules import RouteProfile
from rolvia.routing.schemas import ParkingOption
from rolvia.routing.service import summarize_route
from rolvia.routing.snapping import Endpoint, snap_endpoint

PARKING_RADIUS_M = 600

_DISTANCE_SQL = build_distance_sql(Place.geom, POINT_PARAMETERS)
# Built once, because building it takes longer than running it.
_BAY_STATEMENT = (
    select(*(Place.__table__.columns[name] for name in PlaceSummary.model_fields))
    .where(
        Place.category_id == CategoryId.PARKING,
        Place.status == PlaceStatus.ACTIVE,
        Place.id != bindparam("place_id"),
        build_bbox_filter(Place.geom, BBOX_PARAMETERS),
        _DISTANCE_SQL <= PARKING_RADIUS_M,
    )
    .order_by(_DISTANCE_SQL, Place.id)
)


def _list_nearby_bays(session: Session, place: Place) -> list[PlaceSummary]:
    bbox = create_bbox_around(place.point, PARKING_RADIUS_M)
    parameters = {**bbox._asdict(), **place.point._asdict(), "place_id": place.id}
    rows = session.connection().execute(_BAY_STATEMENT, parameters)
    return [PlaceSummary.model_validate(row._asdict()) for row in rows]


def _build_option(
    finder: PathFinder, bay: PlaceSummary, destination: Endpoint | None
) -> ParkingOption:
    origin = snap_endpoint(finder.graph, Point(bay.lat, bay.lng), finder.profile)
    if origin is None or destination is None:
        return ParkingOption(place=bay)
    path = finder.find_path(origin.position, destination.position, ELLIPSE_MARGIN_M)
    if path is None:
        return ParkingOption(place=bay)
    line = build_route_line(finder.graph.arrays, path)
    summary = summarize_route(finder, line, origin, destination)
    blocking_kinds = {warning.kind for warning in summary.warnings if warning.is_blocking}
    return ParkingOption(
        **summary.model_dump(exclude={"warnings"}),
        place=bay,
        warning_kinds=sorted({warning.kind for warning in summary.warnings}),
        blocking_warning_kinds=sorted(blocking_kinds),
    )


def list_parking_options(
    session: Session, graph: Graph, place: Place, profile: RouteProfile
) -> list[ParkingOption]:
    bbox = create_search_bbox(place.point, 2 * PARKING_RADIUS_M, ELLIPSE_MARGIN_M)
    finder = PathFinder(graph, profile, list_obstacles(session, bbox))
    destination = snap_endpoint(graph, place.point, profile)
    return [_build_option(finder, bay, destination) for bay in _list_nearby_bays(session, place)]
