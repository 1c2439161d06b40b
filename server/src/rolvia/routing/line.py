"""Expands a path into its geometry."""

from typing import NamedTuple

import numpy as np

from rolvia.routing.arrays import FloatArray, IntArray, RecordArray, enumerate_repeats
from rolvia.routing.graph import NO_ATTRIBUTES_INDEX, GraphArrays
from rolvia.routing.paths import GraphPath

# The precision of OSM coordinates.
COORDINATE_DECIMALS = 7


class RouteLine(NamedTuple):
    # By point: its (lat, lng) and its distance from the start.
    points: FloatArray
    distances_m: FloatArray
    # Edge i runs from point boundaries[i] to point boundaries[i + 1].
    boundaries: IntArray
    # By edge, in order of travel.
    edge_indices: IntArray
    edges: RecordArray
    # Rows of the offsets at which the route enters and leaves the edge.
    offsets_m: FloatArray
    # Rows of the attributes of the entry point, the way and the exit point.
    attributes: IntArray


def _list_traversals(graph: GraphArrays, path: GraphPath) -> tuple[IntArray, FloatArray, IntArray]:
    """Return each edge's index, its entry and exit offsets, and its first and last points."""
    edge_indices, is_backward = path.arcs // 2, path.arcs % 2 == 1
    edges = graph.edges[edge_indices]
    offsets_m = np.column_stack((np.zeros(len(edges)), edges["length_m"]))
    point_ranges = np.column_stack((edges["start_point"], edges["end_point"]))
    for pairs in (offsets_m, point_ranges):
        pairs[is_backward] = pairs[is_backward, ::-1]

    # The line starts and ends within a segment. Its outer point stands for the position.
    offsets_m[0, 0], offsets_m[-1, 1] = path.origin.offset_m, path.destination.offset_m
    point_ranges[0, 0] = path.origin.point_index + is_backward[0]
    point_ranges[-1, 1] = path.destination.point_index + (not is_backward[-1])
    return edge_indices, offsets_m, point_ranges


def _list_passed_attributes(edges: RecordArray, offsets_m: FloatArray) -> IntArray:
    attributes = np.full((len(edges), 3), NO_ATTRIBUTES_INDEX)
    attributes[:, 1] = edges["way_attributes"]
    end_columns = attributes[:, ::2]
    np.copyto(end_columns, edges["start_attributes"][:, None], where=offsets_m <= 0)
    is_at_end = offsets_m >= edges["length_m"][:, None]
    np.copyto(end_columns, edges["end_attributes"][:, None], where=is_at_end)
    # When a route starts or ends exactly on a node, its first or last edge can be unused.
    for index in (0, -1):
        if offsets_m[index, 0] == offsets_m[index, 1]:
            attributes[index] = NO_ATTRIBUTES_INDEX
    return attributes


def build_route_line(graph: GraphArrays, path: GraphPath) -> RouteLine:
    edge_indices, offsets_m, point_ranges = _list_traversals(graph, path)
    edges = graph.edges[edge_indices]

    point_deltas = point_ranges[:, 1] - point_ranges[:, 0]
    segment_counts = np.maximum(np.abs(point_deltas), 1)
    segment_edges, ordinals = enumerate_repeats(segment_counts)
    directions = np.sign(point_deltas)[segment_edges]
    segment_starts = point_ranges[segment_edges, 0] + ordinals * directions
    segment_ends = segment_starts + directions

    points = graph.points[np.concatenate((segment_starts[:1], segment_ends))]
    starts_m = graph.point_distances_m[segment_starts]
    ends_m = graph.point_distances_m[segment_ends]
    for index, position, values_m in ((0, path.origin, starts_m), (-1, path.destination, ends_m)):
        points[index] = [
            round(value, COORDINATE_DECIMALS) for value in (position.lat, position.lng)
        ]
        values_m[index] = graph.point_distances_m[edges[index]["start_point"]] + position.offset_m

    return RouteLine(
        points=points,
        distances_m=np.concatenate(([0.0], np.abs(ends_m - starts_m).cumsum())),
        boundaries=np.concatenate(([0], segment_counts.cumsum())),
        edge_indices=edge_indices,
        edges=edges,
        offsets_m=offsets_m,
        attributes=_list_passed_attributes(edges, offsets_m),
    )
