"""Chooses the edge on which a route starts or ends, or on which an obstacle stands."""

import math
from typing import NamedTuple

from rolvia.geometry import METRES_PER_DEGREE, Point
from rolvia.routing.attributes import ACCESS_BY_MODE, Access
from rolvia.routing.graph import Graph
from rolvia.routing.rules import RouteProfile, list_findings
from rolvia.routing.schemas import WarningKind
from rolvia.routing.spatial_index import EdgePosition, NearestEdgeQuery, find_nearest_edge

NEARBY_DISTANCE_M = 40.0
MAX_SNAP_DISTANCE_M = 300.0
MAX_OBSTACLE_DISTANCE_M = 10.0
# Steps or a tunnel are chosen only when they are this much nearer than any other edge.
OTHER_LEVEL_PENALTY_M = 100.0
# Small, because a destination deep in a narrow lane must not get a compliant route near it.
BLOCKING_PENALTY_M = 15.0
# Two edges whose distances differ by less are equally near, as at their junction.
DISTANCE_TOLERANCE_M = 1.0


class Endpoint(NamedTuple):
    position: EdgePosition
    # The blocking kinds of a nearer edge that was skipped. It can be the only way to the point.
    skipped_kinds: frozenset[WarningKind] = frozenset()


def calculate_metres_per_degree(lat: float) -> tuple[float, float]:
    """Return the length of one degree of latitude and of longitude."""
    return float(METRES_PER_DEGREE), METRES_PER_DEGREE * math.cos(math.radians(lat))


def _create_query(point: Point, radius_m: float, access: Access) -> NearestEdgeQuery:
    return NearestEdgeQuery(*point, *calculate_metres_per_degree(point.lat), radius_m, int(access))


def snap_endpoint(graph: Graph, point: Point, profile: RouteProfile) -> Endpoint | None:
    is_blocking = graph.get_cost_table(profile).is_blocking
    is_other_level = graph.has_steps | graph.is_underground
    penalties_m = OTHER_LEVEL_PENALTY_M * is_other_level + BLOCKING_PENALTY_M * is_blocking
    way_attributes = graph.arrays.edges["way_attributes"]
    # For nearly every point, the nearest edge at ground level has no penalty.
    query = _create_query(point, NEARBY_DISTANCE_M, ACCESS_BY_MODE[profile.mode])
    nearest = find_nearest_edge(graph.arrays, query, OTHER_LEVEL_PENALTY_M * graph.is_underground)
    if nearest and not penalties_m[way_attributes[nearest.edge_index]]:
        return Endpoint(nearest)

    wide_query = query._replace(radius_m=MAX_SNAP_DISTANCE_M)
    if (position := find_nearest_edge(graph.arrays, wide_query, penalties_m)) is None:
        return None
    if not nearest or position.query_distance_m < nearest.query_distance_m + DISTANCE_TOLERANCE_M:
        return Endpoint(position)
    findings = list_findings(graph.attribute_table[way_attributes[nearest.edge_index]], profile)
    kinds = frozenset(finding.kind for finding in findings if finding.is_blocking)
    return Endpoint(position, kinds)


def snap_obstacle(graph: Graph, point: Point) -> EdgePosition | None:
    """The edge can be of any mode, so that an obstacle on a sidewalk does not close its road."""
    penalties_m = OTHER_LEVEL_PENALTY_M * graph.is_underground
    query = _create_query(point, MAX_OBSTACLE_DISTANCE_M, Access.ALL)
    return find_nearest_edge(graph.arrays, query, penalties_m)
