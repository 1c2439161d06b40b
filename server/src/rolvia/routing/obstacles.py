"""Contributors' obstacles. They are read for each request, so a change needs no invalidation."""

import math
from collections.abc import Callable, Iterable, Iterator
from functools import lru_cache, partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rolvia.geometry import BBOX_PARAMETERS, BoundingBox, Point, build_bbox_filter
from rolvia.measurements.schemas import MeasuredValues
from rolvia.places.models import IS_CONTRIBUTED_OBSTACLE, Place
from rolvia.routing.graph import Graph
from rolvia.routing.rules import Finding, RouteProfile, evaluate_obstacle
from rolvia.routing.snapping import snap_obstacle
from rolvia.routing.spatial_index import EdgePosition

POSITION_CACHE_SIZE = 10_000

# Built once, because building it takes longer than running it.
_OBSTACLE_STATEMENT = select(
    Place.id, Place.lat, Place.lng, Place.current_measurement, Place.osm_id
).where(IS_CONTRIBUTED_OBSTACLE, build_bbox_filter(Place.geom, BBOX_PARAMETERS))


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
    rows = session.connection().execute(_OBSTACLE_STATEMENT, bbox._asdict())
    return [
        Obstacle(id, Point(lat, lng), MeasuredValues(**measurement or {}), osm_id is not None)
        for id, lat, lng, measurement, osm_id in rows
    ]


def _find_coincident_positions(graph: Graph, position: EdgePosition) -> Iterator[EdgePosition]:
    """Yield position on each edge with its nodes and length, as two adjacent squares have."""
    arrays = graph.arrays
    edge = arrays.edges[position.edge_index]
    start_node, end_node, length_m = edge["start_node"], edge["end_node"], edge["length_m"]
    arcs = arrays.arcs[arrays.arc_offsets[start_node] : arrays.arc_offsets[start_node + 1]]
    for index in {arc // 2 for arc in arcs.tolist()}:
        other = arrays.edges[index]
        has_same_nodes = {other["start_node"], other["end_node"]} == {start_node, end_node}
        if has_same_nodes and math.isclose(other["length_m"], length_m, abs_tol=1e-3):
            fraction = position.offset_m / length_m
            is_reversed = other["start_node"] != start_node
            offset_m = other["length_m"] * (1 - fraction if is_reversed else fraction)
            yield position._replace(edge_index=index, offset_m=float(offset_m))


def _list_positions(graph: Graph, point: Point) -> tuple[EdgePosition, ...]:
    nearest = snap_obstacle(graph, point)
    return tuple(_find_coincident_positions(graph, nearest)) if nearest else ()


@lru_cache(maxsize=1)
def _get_position_cache(graph: Graph) -> Callable[[Point], tuple[EdgePosition, ...]]:
    """Only the latest graph has a cache, so that a replaced graph is unmapped."""
    return lru_cache(POSITION_CACHE_SIZE)(partial(_list_positions, graph))


def locate_obstacles(
    graph: Graph, obstacles: Iterable[Obstacle], profile: RouteProfile
) -> dict[int, list[EdgeObstacle]]:
    """Return the obstacles by edge index, without those that are far from every edge."""
    list_positions = _get_position_cache(graph)
    obstacles_by_edge: dict[int, list[EdgeObstacle]] = {}
    for place_id, point, passage, is_imported in obstacles:
        finding = evaluate_obstacle(place_id, passage, profile, is_imported=is_imported)
        for position in list_positions(point):
            edge_obstacles = obstacles_by_edge.setdefault(position.edge_index, [])
            edge_obstacles.append(EdgeObstacle(position, finding))
    return obstacles_by_edge
