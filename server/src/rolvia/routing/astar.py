"""A* with landmark bounds, compiled by numba.

numba's cache does not notice changes in other modules, so this one imports only types from them.
"""

import heapq
import math
from typing import Any, NamedTuple

import numpy as np
from numba import njit
from numba.extending import register_jitable

from rolvia.routing.arrays import FloatArray, IntArray, RecordArray
from rolvia.routing.costs import CostTable
from rolvia.routing.graph import GraphArrays

NO_ARC = -1
NO_NODE = -1


class SearchEllipse(NamedTuple):
    """The points whose distances to the origin and the destination sum to at most major_axis_m."""

    origin_lat: float
    origin_lng: float
    destination_lat: float
    destination_lng: float
    metres_per_lat: float
    metres_per_lng: float
    major_axis_m: float


class IndexedCosts(NamedTuple):
    """Node or edge indices in ascending order, with a cost for each."""

    indices: IntArray
    costs: FloatArray


class SearchQuery(NamedTuple):
    source_nodes: IndexedCosts
    target_nodes: IndexedCosts
    obstacle_edges: IndexedCosts
    ellipse: SearchEllipse
    mode_index: int
    # The access bit that an edge needs along its node order, and the one against it.
    access_masks: tuple[int, int]
    # Only a cheaper path is returned.
    cost_limit: float


@register_jitable
def calculate_edge_cost(table: CostTable, edge: Any) -> Any:
    """edge is one EDGE_DTYPE record or, when called from Python, an array of them."""
    return (
        edge["length_m"] * table.costs_per_m[edge["way_attributes"]]
        + table.fixed_costs[edge["way_attributes"]]
        + table.edge_end_costs[edge["start_attributes"]]
        + table.edge_end_costs[edge["end_attributes"]]
    )


@njit(cache=True)
def _get_cost(indexed_costs: IndexedCosts, index: int, default: float) -> float:
    position = np.searchsorted(indexed_costs.indices, index)
    if position < len(indexed_costs.indices) and indexed_costs.indices[position] == index:
        return float(indexed_costs.costs[position])
    return default


@njit(cache=True)
def _is_inside_ellipse(ellipse: SearchEllipse, lat: float, lng: float) -> bool:
    origin_distance_m = math.hypot(
        (lat - ellipse.origin_lat) * ellipse.metres_per_lat,
        (lng - ellipse.origin_lng) * ellipse.metres_per_lng,
    )
    destination_distance_m = math.hypot(
        (lat - ellipse.destination_lat) * ellipse.metres_per_lat,
        (lng - ellipse.destination_lng) * ellipse.metres_per_lng,
    )
    return origin_distance_m + destination_distance_m <= ellipse.major_axis_m


@njit(cache=True)
def _estimate_remaining_cost(landmark_costs: FloatArray, node: int, targets: IndexedCosts) -> float:
    """Return a lower bound, by the triangle inequality with each landmark."""
    estimate = math.inf
    for position in range(len(targets.indices)):
        target = targets.indices[position]
        bound = np.float32(0)
        for landmark in range(landmark_costs.shape[1]):
            difference = landmark_costs[node, landmark] - landmark_costs[target, landmark]
            bound = max(bound, abs(difference))
        estimate = min(estimate, bound + targets.costs[position])
    return estimate


@njit(cache=True)
def _trace_arcs(
    edges: RecordArray, labels: dict[int, tuple[float, int]], node: int
) -> tuple[int, IntArray]:
    """Return the source node of the path to node, and the path's arcs."""
    arcs = []
    while labels[node][1] != NO_ARC:
        arc = labels[node][1]
        arcs.append(arc)
        node = edges[arc // 2]["end_node"] if arc % 2 else edges[arc // 2]["start_node"]
    arcs.reverse()
    return node, np.array(arcs, np.int64)


@njit(cache=True, nogil=True)
def search_path(
    graph: GraphArrays, table: CostTable, query: SearchQuery
) -> tuple[float, int, int, IntArray]:
    """Return the cost, source node, target node and arcs. Without a path, the nodes are NO_NODE."""
    landmark_costs = graph.landmark_costs[query.mode_index]
    # The lowest known cost of each node, and the arc that reaches it at that cost.
    labels = {NO_NODE: (0.0, NO_ARC)}
    # Entries are (estimated total cost, cost, node). The sentinel gives numba the entry type.
    heap = [(math.inf, 0.0, NO_NODE)]
    for position, node in enumerate(query.source_nodes.indices):
        cost = query.source_nodes.costs[position]
        labels[node] = (cost, NO_ARC)
        heapq.heappush(heap, (cost, cost, node))

    best_cost, best_target = query.cost_limit, NO_NODE
    while heap[0][0] < best_cost:
        _estimate, cost, node = heapq.heappop(heap)
        lat, lng = graph.node_points[node, 0], graph.node_points[node, 1]
        if cost > labels[node][0] or not _is_inside_ellipse(query.ellipse, lat, lng):
            continue
        total_cost = cost + _get_cost(query.target_nodes, node, math.inf)
        if total_cost < best_cost:
            best_cost, best_target = total_cost, node

        for position in range(graph.arc_offsets[node], graph.arc_offsets[node + 1]):
            arc = graph.arcs[position]
            edge = graph.edges[arc // 2]
            if not edge["access"] & query.access_masks[arc % 2]:
                continue
            next_node = edge["start_node"] if arc % 2 else edge["end_node"]
            obstacle_cost = _get_cost(query.obstacle_edges, arc // 2, 0.0)
            next_cost = cost + calculate_edge_cost(table, edge) + obstacle_cost
            if next_node not in labels or next_cost < labels[next_node][0]:
                labels[next_node] = (next_cost, arc)
                remaining = _estimate_remaining_cost(landmark_costs, next_node, query.target_nodes)
                heapq.heappush(heap, (next_cost + remaining, next_cost, next_node))

    source, arcs = _trace_arcs(graph.edges, labels, best_target)
    return best_cost, source, best_target, arcs
