"""Expands a path into its geometry, compiled by numba.

numba's cache does not notice changes in other modules, so this one imports only types from them.
"""

from typing import NamedTuple

import numpy as np
from numba import njit

from rolvia.routing.arrays import FloatArray, IntArray, RecordArray
from rolvia.routing.graph import GraphArrays
from rolvia.routing.paths import GraphPath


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
    # Rows of the attributes of the entry point, the way and the exit point. 0 stands for none.
    attributes: IntArray


@njit(cache=True)
def _list_offsets(path: GraphPath, edges: RecordArray) -> FloatArray:
    offsets_m = np.zeros((len(edges), 2))
    for row, arc in enumerate(path.arcs):
        offsets_m[row, 0 if arc % 2 else 1] = edges[row]["length_m"]
    offsets_m[0, 0], offsets_m[-1, 1] = path.origin.offset_m, path.destination.offset_m
    return offsets_m


@njit(cache=True)
def _get_point_attributes(edge: np.void, offset_m: float) -> int:
    if offset_m <= 0:
        return int(edge["start_attributes"])
    return int(edge["end_attributes"]) if offset_m >= edge["length_m"] else 0


@njit(cache=True)
def _list_passed_attributes(edges: RecordArray, offsets_m: FloatArray) -> IntArray:
    attributes = np.zeros((len(edges), 3), np.int64)
    for row in range(len(edges)):
        # When a route starts or ends exactly on a node, its first or last edge can be unused.
        if offsets_m[row, 0] != offsets_m[row, 1]:
            attributes[row, 0] = _get_point_attributes(edges[row], offsets_m[row, 0])
            attributes[row, 1] = edges[row]["way_attributes"]
            attributes[row, 2] = _get_point_attributes(edges[row], offsets_m[row, 1])
    return attributes


@njit(cache=True)
def build_route_line(graph: GraphArrays, path: GraphPath) -> RouteLine:
    edge_indices = np.array([arc // 2 for arc in path.arcs])
    edges = graph.edges[edge_indices]
    offsets_m = _list_offsets(path, edges)

    points, distances_m, boundaries = [(path.origin.lat, path.origin.lng)], [0.0], [0]
    length_m = 0.0
    for row, arc in enumerate(path.arcs):
        start, end = edges[row]["start_point"], edges[row]["end_point"]
        entry_m, exit_m = offsets_m[row, 0], offsets_m[row, 1]
        for index in range(end, start - 1, -1) if arc % 2 else range(start, end + 1, 1):
            offset_m = graph.point_distances_m[index] - graph.point_distances_m[start]
            if entry_m < offset_m <= exit_m or exit_m <= offset_m < entry_m:
                points.append((graph.points[index, 0], graph.points[index, 1]))
                distances_m.append(length_m + abs(offset_m - entry_m))
        length_m += abs(exit_m - entry_m)
        boundaries.append(len(points) - 1)
    if distances_m[-1] < length_m or len(points) == 1:
        points.append((path.destination.lat, path.destination.lng))
        distances_m.append(length_m)
        boundaries[-1] += 1

    return RouteLine(
        np.array(points),
        np.array(distances_m),
        np.array(boundaries),
        edge_indices,
        edges,
        offsets_m,
        _list_passed_attributes(edges, offsets_m),
    )
