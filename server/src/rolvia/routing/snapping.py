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
# A blocking or underground edge is chosen only when it is this much nearer than any other.
UNUSABLE_EDGE_PENALTY_M = 100.0


def calculate_metres_per_degree(lat: float) -> tuple[float, float]:
    """Return the length of one degree of latitude and of longitude."""
    return float(METRES_PER_DEGREE), METRES_PER_DEGREE * math.cos(math.radians(lat))


def _create_query(point: Point, radius_m: float, access: Access) -> NearestEdgeQuery:
    return NearestEdgeQuery(*point, *calculate_metres_per_degree(point.lat), radius_m, int(access))


def snap_endpoint(graph: Graph, point: Point, profile: RouteProfile) -> EdgePosition | None:
    table = graph.get_cost_table(profile)
    is_unusable = table.is_blocking | table.is_underground
    # Nearly every point has a usable edge nearby, which a smaller query finds sooner.
    query = _create_query(point, NEARBY_DISTANCE_M, ACCESS_BY_MODE[profile.mode])
    position = find_nearest_edge(graph.arrays, query, is_unusable, UNUSABLE_EDGE_PENALTY_M)
    if position and not is_unusable[graph.arrays.edges["way_attributes"][position.edge_index]]:
        return position
    query = query._replace(radius_m=MAX_SNAP_DISTANCE_M)
    return find_nearest_edge(graph.arrays, query, is_unusable, UNUSABLE_EDGE_PENALTY_M)


def snap_obstacle(graph: Graph, point: Point, profile: RouteProfile) -> EdgePosition | None:
    """The edge can be of any mode, so that an obstacle on a sidewalk does not close its road."""
    is_underground = graph.get_cost_table(profile).is_underground
    query = _create_query(point, MAX_OBSTACLE_DISTANCE_M, Access.ALL)
    return find_nearest_edge(graph.arrays, query, is_underground, UNUSABLE_EDGE_PENALTY_M)
