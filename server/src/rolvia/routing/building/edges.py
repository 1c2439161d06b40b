"""Splits the ways of a network into edges."""

import numpy as np

from rolvia.geometry import METRES_PER_DEGREE
from rolvia.routing.arrays import FloatArray, RecordArray
from rolvia.routing.attributes import Access, Attributes
from rolvia.routing.building.extract import Network, ValueTable
from rolvia.routing.building.points import resolve_points
from rolvia.routing.graph import EDGE_DTYPE, NO_ATTRIBUTES_INDEX, WAY_TYPES
from rolvia.routing.spatial_index import calculate_cell_keys

# Two nodes can share a position, and every edge needs a positive length.
MIN_SEGMENT_LENGTH_M = 0.01


def calculate_point_distances(network: Network) -> FloatArray:
    """Return GraphArrays.point_distances_m."""
    lats, lngs = network.points.T
    lng_scales = np.cos(np.radians((lats[:-1] + lats[1:]) / 2))
    lengths_m = np.hypot(np.diff(lats), np.diff(lngs) * lng_scales) * METRES_PER_DEGREE
    is_segment = np.diff(network.way_indices) == 0
    distances_m = np.zeros(len(lats))
    distances_m[1:] = (np.maximum(lengths_m, MIN_SEGMENT_LENGTH_M) * is_segment).cumsum()
    return distances_m


def split_ways(
    network: Network, distances_m: FloatArray, attribute_table: ValueTable[Attributes]
) -> tuple[RecordArray, FloatArray]:
    """Return the edges and the position of each node, both in spatial order for locality."""
    point_access, point_attributes = resolve_points(network, distances_m, attribute_table)
    ways = network.way_indices
    split_points = np.flatnonzero(
        (np.bincount(network.node_indices)[network.node_indices] > 1)
        | (np.diff(ways, prepend=-1) != 0)
        | (np.diff(ways, append=-1) != 0)
        | (point_attributes != NO_ATTRIBUTES_INDEX)
        | (point_access != Access.ALL)
    )
    _, first_positions, nodes = np.unique(
        network.node_indices[split_points], return_index=True, return_inverse=True
    )
    node_points = network.points[split_points[first_positions]]
    node_order = np.argsort(calculate_cell_keys(node_points), kind="stable")
    nodes = np.argsort(node_order)[nodes]

    positions = np.flatnonzero(np.diff(ways[split_points]) == 0)
    positions = positions[np.argsort(nodes[positions], kind="stable")]
    starts, ends = split_points[positions], split_points[positions + 1]
    way_rows = [
        (way.access, attribute_table.add_value(way.attributes), WAY_TYPES.index(way.way_type))
        for way in network.way_properties
    ]
    way_table = np.array(way_rows, np.int32).reshape(-1, 3)

    edges = np.zeros(len(starts), EDGE_DTYPE)
    edges["length_m"] = distances_m[ends] - distances_m[starts]
    edges["start_node"], edges["end_node"] = nodes[positions], nodes[positions + 1]
    edges["start_point"], edges["end_point"] = starts, ends
    edges["start_attributes"] = point_attributes[starts]
    edges["end_attributes"] = point_attributes[ends]
    edges["name"] = network.name_indices[starts]
    way_columns = way_table[network.way_property_indices[starts]].T
    edges["access"], edges["way_attributes"], edges["way_type"] = way_columns
    edges["access"] &= point_access[starts] & point_access[ends]
    return edges, node_points[node_order]
