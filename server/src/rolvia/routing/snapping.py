"""Chooses the edge on which a route starts or ends, or on which an obstacle stands."""

import math

from rolvia.geometry import METRES_PER_DEGREE, Point
from rolvia.routing.attributes import ACCESS_BY_MODE, Access
from rolvia.routing.graph import Graph
from rolvia.routing.rules import RouteProfile
from rolvia.routing.spatial_index import EdgePosition, NearestEdgeQuery, find_nearest_edge

NEARBY_DISTANCE_M = 40.0
MAX_SNAP_DISTANCE_M = 300.0
MAX_OBSTACLE_DISTANCE_M = 10.0
# Steps or a tunnel are chosen only when they are this much nearer than any other edge.
OTHER_LEVEL_PENALTY_M = 100.0
# Small, because a destination deep in a narrow lane must not get a compliant route near it.
BLOCKING_PENALTY_M = 15.0


def calculate_metres_per_degree(lat: float) -> tuple[float, float]:
    """Return the length of one degree of latitude and of longitude."""
    return float(METRES_PER_DEGREE), METRES_PER_DEGREE * math.cos(math.radians(lat))


def _create_query(point: Point, radius_m: float, access: Access) -> NearestEdgeQuery:
    return NearestEdgeQuery(*point, *calculate_metres_per_degree(point.lat), radius_m, int(access))


def snap_endpoint(graph: Graph, point: Point, profile: RouteProfile) -> EdgePosition | None:
    table = graph.get_cost_table(profile)
    is_other_level = table.has_steps | table.is_underground
    penalties_m = OTHER_LEVEL_PENALTY_M * is_other_level + BLOCKING_PENALTY_M * table.is_blocking
    # Nearly every point has an edge without a penalty nearby, which a smaller query finds sooner.
    query = _create_query(point, NEARBY_DISTANCE_M, ACCESS_BY_MODE[profile.mode])
    position = find_nearest_edge(graph.arrays, query, penalties_m)
    if position and not penalties_m[graph.arrays.edges["way_attributes"][position.edge_index]]:
        return position
    return find_nearest_edge(
        graph.arrays, query._replace(radius_m=MAX_SNAP_DISTANCE_M), penalties_m
    )


def snap_obstacle(graph: Graph, point: Point, profile: RouteProfile) -> EdgePosition | None:
    """The edge can be of any mode, so that an obstacle on a sidewalk does not close its road."""
    penalties_m = OTHER_LEVEL_PENALTY_M * graph.get_cost_table(profile).is_underground
    query = _create_query(point, MAX_OBSTACLE_DISTANCE_M, Access.ALL)
    return find_nearest_edge(graph.arrays, query, penalties_m)
