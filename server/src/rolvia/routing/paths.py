"""Finds the cheapest path between two positions on edges."""

import math
from collections.abc import Iterable
from typing import NamedTuple

import numpy as np

from rolvia.geometry import BoundingBox, Point, calculate_distance_m, create_bbox_around
from rolvia.routing.arrays import IntArray
from rolvia.routing.astar import NO_NODE, IndexedCosts, SearchEllipse, SearchQuery, search_path
from rolvia.routing.attributes import ACCESS_BY_MODE, Access
from rolvia.routing.costs import calculate_fixed_cost
from rolvia.routing.graph import MODES, Graph
from rolvia.routing.obstacles import Obstacle, locate_obstacles
from rolvia.routing.rules import RouteProfile
from rolvia.routing.snapping import MAX_SNAP_DISTANCE_M, calculate_metres_per_degree
from rolvia.routing.spatial_index import EdgePosition

# Without the ellipse, a request with no compliant route would search the whole graph.
ELLIPSE_DISTANCE_FACTOR = 1.5
ELLIPSE_MARGIN_M = 2000
# For when the first ellipse holds no path at all, as on two banks of a river.
WIDE_ELLIPSE_MARGIN_M = 20_000


class GraphPath(NamedTuple):
    """The first arc is entered at origin, and the last one is left at destination."""

    arcs: IntArray
    origin: EdgePosition
    destination: EdgePosition
    cost: float


class PartialArc(NamedTuple):
    cost: float
    arc: int


def _calculate_major_axis_m(distance_m: float, margin_m: float) -> float:
    return ELLIPSE_DISTANCE_FACTOR * distance_m + margin_m


def _create_search_ellipse(
    origin: EdgePosition, destination: EdgePosition, margin_m: float
) -> SearchEllipse:
    start, end = Point(origin.lat, origin.lng), Point(destination.lat, destination.lng)
    metres_per_degree = calculate_metres_per_degree((start.lat + end.lat) / 2)
    major_axis_m = _calculate_major_axis_m(calculate_distance_m(start, end), margin_m)
    return SearchEllipse(*start, *end, *metres_per_degree, major_axis_m)


def create_search_bbox(center: Point, distance_m: float, margin_m: float) -> BoundingBox:
    """Return a bbox that holds the ellipse of two points, distance_m apart around center."""
    major_axis_m = _calculate_major_axis_m(distance_m + 2 * MAX_SNAP_DISTANCE_M, margin_m)
    return create_bbox_around(center, major_axis_m / 2 + MAX_SNAP_DISTANCE_M)


def _create_indexed_costs(costs: dict[int, float]) -> IndexedCosts:
    indices = sorted(costs)
    return IndexedCosts(np.array(indices, np.int64), np.array([costs[key] for key in indices]))


class PathFinder:
    """Searches one graph for one profile and one set of obstacles."""

    def __init__(self, graph: Graph, profile: RouteProfile, obstacles: Iterable[Obstacle]) -> None:
        self.graph = graph
        self.profile = profile
        self.cost_table = graph.get_cost_table(profile)
        self.obstacles_by_edge = locate_obstacles(graph, obstacles, profile)
        access = int(ACCESS_BY_MODE[profile.mode])
        self._access_masks = (access & int(Access.FORWARD), access & int(Access.BACKWARD))
        self._obstacle_edges = _create_indexed_costs(
            {
                index: self._sum_obstacle_costs(index, 0, math.inf)
                for index in self.obstacles_by_edge
            }
        )

    def find_path(
        self, origin: EdgePosition, destination: EdgePosition, margin_m: float
    ) -> GraphPath | None:
        if self._get_component(origin) != self._get_component(destination):
            return None
        direct_path = self._find_path_within_edge(origin, destination)
        first_arcs = self._list_partial_arcs(origin, is_origin=True)
        last_arcs = self._list_partial_arcs(destination, is_origin=False)
        query = SearchQuery(
            _create_indexed_costs({node: arc.cost for node, arc in first_arcs.items()}),
            _create_indexed_costs({node: arc.cost for node, arc in last_arcs.items()}),
            self._obstacle_edges,
            _create_search_ellipse(origin, destination, margin_m),
            MODES.index(self.profile.mode),
            self._access_masks,
            cost_limit=direct_path.cost if direct_path else math.inf,
        )
        cost, source, target, arcs = search_path(self.graph.arrays, self.cost_table, query)
        if target == NO_NODE:
            return direct_path
        arcs = np.concatenate(([first_arcs[source].arc], arcs, [last_arcs[target].arc]))
        return GraphPath(arcs, origin, destination, cost)

    def _get_component(self, position: EdgePosition) -> int:
        node = self.graph.arrays.edges["start_node"][position.edge_index]
        return int(self.graph.arrays.components[MODES.index(self.profile.mode), node])

    def _find_path_within_edge(
        self, origin: EdgePosition, destination: EdgePosition
    ) -> GraphPath | None:
        if origin.edge_index != destination.edge_index:
            return None
        arc = 2 * origin.edge_index + (destination.offset_m < origin.offset_m)
        cost = self._calculate_partial_cost(arc, origin.offset_m, destination.offset_m)
        return GraphPath(np.array([arc]), origin, destination, cost) if cost < math.inf else None

    def _list_partial_arcs(
        self, position: EdgePosition, *, is_origin: bool
    ) -> dict[int, PartialArc]:
        """Return, for each node of position's edge, the arc between it and position."""
        edge = self.graph.arrays.edges[position.edge_index]
        partial_arcs: dict[int, PartialArc] = {}
        for node, node_offset_m, is_backward in (
            (int(edge["start_node"]), 0.0, is_origin),
            (int(edge["end_node"]), edge["length_m"], not is_origin),
        ):
            arc = 2 * position.edge_index + is_backward
            cost = self._calculate_partial_cost(arc, position.offset_m, node_offset_m)
            # Both ends of a loop are the same node.
            if node not in partial_arcs or cost < partial_arcs[node].cost:
                partial_arcs[node] = PartialArc(cost, arc)
        return partial_arcs

    def _calculate_partial_cost(self, arc: int, *offsets_m: float) -> float:
        """Return the cost of arc between two offsets, or infinity against a one-way."""
        start_m, end_m = sorted(offsets_m)
        if start_m == end_m:
            return 0.0
        edge, table = self.graph.arrays.edges[arc // 2], self.cost_table
        if not edge["access"] & self._access_masks[arc % 2]:
            return math.inf
        cost = (end_m - start_m) * table.costs_per_m[edge["way_attributes"]]
        cost += table.fixed_costs[edge["way_attributes"]]
        if start_m <= 0:
            cost += table.edge_end_costs[edge["start_attributes"]]
        if end_m >= edge["length_m"]:
            cost += table.edge_end_costs[edge["end_attributes"]]
        return float(cost) + self._sum_obstacle_costs(arc // 2, start_m, end_m)

    def _sum_obstacle_costs(self, edge_index: int, start_m: float, end_m: float) -> float:
        return math.fsum(
            calculate_fixed_cost(finding, self.profile)
            for position, finding in self.obstacles_by_edge.get(edge_index, ())
            if start_m <= position.offset_m <= end_m
        )
