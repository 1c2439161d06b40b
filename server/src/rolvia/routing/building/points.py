"""Derives what depends on the ways that meet at a node: crossings and side streets."""

from typing import NamedTuple

import numpy as np

from rolvia.routing.arrays import BoolArray, FloatArray, IntArray
from rolvia.routing.attributes import (
    ROAD_CLASSES,
    STREET_CLASSES,
    UNKNOWN_KERB,
    Attributes,
    Sidewalk,
)
from rolvia.routing.building.extract import Network, ValueTable
from rolvia.routing.building.node_tags import NodeProperties

# On a path that is not tagged as a crossing, a farther kerb belongs to another crossing.
MAX_KERB_DISTANCE_M = 25


class _PointContext(NamedTuple):
    is_on_road: bool
    lacks_kerb_data: bool
    is_street_junction: bool


def _count_branches(network: Network, is_selected: BoolArray) -> IntArray:
    """Return, for each point, how many segments of the selected ways touch its node."""
    is_segment = (network.way_indices[:-1] == network.way_indices[1:]) & is_selected[:-1]
    nodes = network.node_indices
    segment_ends = np.concatenate((nodes[:-1][is_segment], nodes[1:][is_segment]))
    return np.bincount(segment_ends, minlength=len(nodes))[nodes]


def _calculate_kerb_distances(network: Network, distances_m: FloatArray) -> FloatArray:
    """Return each point's distance to the nearest kerb of its way, or infinity."""
    kerb_points = np.flatnonzero(network.match_nodes(lambda node: bool(node.attributes.kerb)))
    kerb_distances_m = np.full(len(distances_m), np.inf)
    if len(kerb_points):
        next_positions = np.searchsorted(kerb_points, np.arange(len(distances_m)))
        for positions in (next_positions - 1, next_positions):
            kerbs = kerb_points.take(positions, mode="clip")
            is_same_way = network.way_indices[kerbs] == network.way_indices
            gaps_m = np.where(is_same_way, np.abs(distances_m[kerbs] - distances_m), np.inf)
            kerb_distances_m = np.minimum(kerb_distances_m, gaps_m)
    return kerb_distances_m


def _calculate_contexts(network: Network, distances_m: FloatArray) -> tuple[BoolArray, ...]:
    """Return an array for each field of _PointContext."""
    is_road = network.match_ways(lambda way: way.attributes.way_class in ROAD_CLASSES)
    is_street = network.match_ways(lambda way: way.attributes.way_class in STREET_CLASSES)
    is_crossing_way = network.match_ways(lambda way: way.is_crossing)
    street_counts = _count_branches(network, is_street)

    is_crossing = ~is_road & (
        network.match_nodes(lambda node: node.is_crossing)
        | (is_crossing_way & (_count_branches(network, is_road) > 0))
        # An untagged path that continues on the other side of a street.
        | ((street_counts > 1) & (_count_branches(network, ~is_road) > 1))
    )
    # A crossing way that meets no road, such as one over tram rails, counts at its start.
    crossing_counts = np.bincount(network.way_indices, is_crossing)[network.way_indices]
    is_first_point = np.diff(network.way_indices, prepend=-1) != 0
    is_crossing |= is_crossing_way & is_first_point & (crossing_counts == 0)
    kerb_distances_m = _calculate_kerb_distances(network, distances_m)
    has_kerb_data = kerb_distances_m < np.where(is_crossing_way, np.inf, MAX_KERB_DISTANCE_M)

    has_own_sidewalk = network.match_ways(lambda way: way.attributes.sidewalk != Sidewalk.SEPARATE)
    return is_road, is_crossing & ~has_kerb_data, is_street & has_own_sidewalk & (street_counts > 2)


def _apply_context(node: NodeProperties, context: _PointContext) -> NodeProperties:
    # The tags of a crossing describe the way across, never travel along the road.
    if context.is_on_road and node.is_crossing:
        without_kerb = node._replace(attributes=node.attributes._replace(kerb=None))
        node = without_kerb if node.has_barrier else NodeProperties()
    attributes = node.attributes._replace(
        kerb=UNKNOWN_KERB if context.lacks_kerb_data else node.attributes.kerb,
        is_street_junction=context.is_street_junction,
    )
    return node._replace(attributes=attributes)


def resolve_points(
    network: Network, distances_m: FloatArray, attribute_table: ValueTable[Attributes]
) -> tuple[IntArray, IntArray]:
    """Return each point's access, and its index in attribute_table."""
    # Each distinct combination of node properties and context is evaluated once.
    shape = (len(network.node_properties), *[2] * len(_PointContext._fields))
    contexts = [values.astype(np.int8) for values in _calculate_contexts(network, distances_m)]
    point_keys = np.ravel_multi_index([network.node_property_indices, *contexts], shape)
    keys, key_indices = np.unique(point_keys, return_inverse=True)
    nodes = [
        _apply_context(network.node_properties[index], _PointContext(*map(bool, context)))
        for index, *context in zip(*np.unravel_index(keys, shape), strict=True)
    ]
    access = np.array([node.access for node in nodes], np.int8)
    indices = np.array([attribute_table.add_value(node.attributes) for node in nodes], np.int32)
    return access[key_indices], indices[key_indices]
