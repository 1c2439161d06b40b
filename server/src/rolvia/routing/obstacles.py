"""Contributors' obstacles. They are read for each request, so a change needs no invalidation."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rolvia.geometry import BoundingBox, Point, build_bbox_filter
from rolvia.measurements.models import MeasurementSource
from rolvia.measurements.schemas import MeasuredValues
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place, PlaceStatus
from rolvia.routing.graph import Graph
from rolvia.routing.rules import Finding, RouteProfile, evaluate_obstacle
from rolvia.routing.snapping import snap_obstacle
from rolvia.routing.spatial_index import EdgePosition


class Obstacle(NamedTuple):
    place_id: UUID
    point: Point
    passage: MeasuredValues
    is_imported: bool


class EdgeObstacle(NamedTuple):
    position: EdgePosition
    finding: Finding


def list_obstacles(session: Session, bbox: BoundingBox) -> list[Obstacle]:
    """Return the active obstacles that a contributor added or measured."""
    source = Place.current_measurement["entrance"]["source"].astext
    statement = select(
        Place.id, Place.lat, Place.lng, Place.current_measurement, Place.osm_id
    ).where(
        Place.category_id == CategoryId.OBSTACLE,
        Place.status == PlaceStatus.ACTIVE,
        Place.osm_id.is_(None) | (source == MeasurementSource.CONTRIBUTOR.value),
        build_bbox_filter(Place.geom, bbox),
    )
    return [
        Obstacle(id, Point(lat, lng), MeasuredValues(**measurement or {}), osm_id is not None)
        for id, lat, lng, measurement, osm_id in session.execute(statement)
    ]


def locate_obstacles(
    graph: Graph, obstacles: Iterable[Obstacle], profile: RouteProfile
) -> dict[int, list[EdgeObstacle]]:
    """Return the obstacles by edge index, without those that are far from every edge."""
    obstacles_by_edge: dict[int, list[EdgeObstacle]] = {}
    for place_id, point, passage, is_imported in obstacles:
        if position := snap_obstacle(graph, point, profile):
            finding = evaluate_obstacle(place_id, passage, profile, is_imported=is_imported)
            edge_obstacles = obstacles_by_edge.setdefault(position.edge_index, [])
            edge_obstacles.append(EdgeObstacle(position, finding))
    return obstacles_by_edge
