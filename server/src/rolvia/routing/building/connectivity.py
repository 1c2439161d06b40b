"""Whole-graph preprocessing: isolated paths and A* landmarks."""

import math
from collections.abc import Sequence

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components, dijkstra

from rolvia.routing.arrays import FloatArray, IntArray, RecordArray
from rolvia.routing.astar import calculate_edge_cost
from rolvia.routing.attributes import ACCESS_BY_MODE, Access, Attributes
from rolvia.routing.costs import build_cost_table
from rolvia.routing.rules import RouteProfile
from rolvia.routing.schemas import RouteMode

# A part of the network is isolated when it is below this length and below half the largest part.
MIN_COMPONENT_LENGTH_M = 10_000
LANDMARK_COUNT = 16
# Keeps sums over blocking edges within the precision of float32.
MAX_LANDMARK_EDGE_COST = 5000


def list_arcs(edges: RecordArray, access: Access) -> tuple[IntArray, IntArray, IntArray]:
    """Return the arcs that access allows, with the node that each leaves and the one it enters."""
    masks = [access & Access.FORWARD, access & Access.BACKWARD]
    arcs = np.flatnonzero(edges["access"][:, None] & np.array(masks, np.int8))
    nodes = np.column_stack((edges["start_node"], edges["end_node"])).ravel()
    return arcs, nodes[arcs], nodes[arcs ^ 1]


def close_isolated_edges(edges: RecordArray, node_count: int, mode: RouteMode) -> None:
    """Clear the access of mode, in place, on edges that a route could not both reach and leave."""
    arcs, tails, heads = list_arcs(edges, ACCESS_BY_MODE[mode])
    matrix = csr_array((np.ones(len(arcs), bool), (tails, heads)), shape=(node_count, node_count))
    component_count, components = connected_components(matrix, connection="strong")
    starts, ends = components[edges["start_node"]], components[edges["end_node"]]
    is_internal = (starts == ends) & (edges["access"] & int(ACCESS_BY_MODE[mode]) != 0)
    lengths_m = np.bincount(starts, edges["length_m"] * is_internal, component_count)
    is_isolated = lengths_m < min(MIN_COMPONENT_LENGTH_M, lengths_m.max(initial=0) / 2)
    edges["access"][is_isolated[starts] | is_isolated[ends]] &= int(~ACCESS_BY_MODE[mode])


def _find_group_minima(groups: IntArray, values: FloatArray) -> IntArray:
    """Return the index of the smallest value of each group, whose numbers are consecutive."""
    minima = np.full(groups.max(initial=-1) + 1, np.inf)
    np.minimum.at(minima, groups, values)
    candidates = np.flatnonzero(values == minima[groups])
    return candidates[np.unique(groups[candidates], return_index=True)[1]]


def build_lower_bound_matrix(
    edges: RecordArray, node_count: int, attribute_table: Sequence[Attributes], mode: RouteMode
) -> csr_array:
    """Return symmetric edge costs that no profile and no direction of mode is below."""
    permissive_profile = RouteProfile(mode, chair_width_cm=0, max_step_cm=100)
    table = build_cost_table(attribute_table, permissive_profile)
    edges = edges[edges["access"] & int(ACCESS_BY_MODE[mode]) != 0]
    costs = np.minimum(calculate_edge_cost(table, edges), MAX_LANDMARK_EDGE_COST)
    rows = np.minimum(edges["start_node"], edges["end_node"])
    columns = np.maximum(edges["start_node"], edges["end_node"])
    # A sparse matrix would add up the costs of parallel edges.
    pairs = np.unique(rows * node_count + columns, return_inverse=True)[1]
    cheapest = _find_group_minima(pairs, costs)
    matrix = csr_array((costs[cheapest], (rows[cheapest], columns[cheapest])), (node_count,) * 2)
    return matrix + matrix.T


def label_components(matrix: csr_array) -> IntArray:
    return np.asarray(connected_components(matrix)[1])


def calculate_landmark_costs(matrix: csr_array, node_points: FloatArray) -> FloatArray:
    """Each connected component has its own landmarks: its outermost node in each direction."""
    components = label_components(matrix)
    costs = np.empty((len(node_points), LANDMARK_COUNT), np.float32)
    for index in range(LANDMARK_COUNT):
        angle = math.tau * index / LANDMARK_COUNT
        projections = node_points[:, 0] * math.cos(angle) + node_points[:, 1] * math.sin(angle)
        landmarks = _find_group_minima(components, projections)
        costs[:, index] = dijkstra(matrix, indices=landmarks, min_only=True)
    return costs
