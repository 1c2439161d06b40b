"""A grid of edges and its nearest-edge query, compiled by numba.

numba's cache does not notice changes in other modules, so the compiled functions use no constant
or function from them.
"""

import math
from typing import NamedTuple

import numpy as np
from numba import njit

from rolvia.routing.arrays import FloatArray, IntArray, RecordArray, enumerate_repeats
from rolvia.routing.graph import GraphArrays

CELL_SIZE_DEG = 0.002
COLUMN_COUNT = round(360 / CELL_SIZE_DEG)
# The precision of OSM coordinates.
COORDINATE_DECIMALS = 7


class NearestEdgeQuery(NamedTuple):
    lat: float
    lng: float
    metres_per_lat: float
    metres_per_lng: float
    radius_m: float
    access_mask: int


class EdgePosition(NamedTuple):
    """The point of an edge that is nearest to a query point."""

    edge_index: int
    # The distance from the edge's start.
    offset_m: float
    lat: float
    lng: float
    query_distance_m: float


def calculate_cell_keys(points: FloatArray) -> IntArray:
    rows, columns = np.floor(points / CELL_SIZE_DEG).astype(np.int64).T
    return np.asarray(rows * COLUMN_COUNT + columns)


def build_spatial_index(points: FloatArray, edges: RecordArray) -> tuple[IntArray, IntArray]:
    """Return the cell_keys and cell_edges of GraphArrays."""
    segment_edges, ordinals = enumerate_repeats(edges["end_point"] - edges["start_point"])
    segment_starts = edges["start_point"][segment_edges] + ordinals
    cells = np.floor(points / CELL_SIZE_DEG).astype(np.int32)
    start_cells, end_cells = cells[segment_starts], cells[segment_starts + 1]
    min_rows, min_columns = np.minimum(start_cells, end_cells).T
    row_counts, column_counts = (np.abs(start_cells - end_cells) + 1).T

    segments, ordinals = enumerate_repeats(row_counts * column_counts)
    rows = min_rows[segments] + ordinals // column_counts[segments]
    keys = rows * COLUMN_COUNT + min_columns[segments] + ordinals % column_counts[segments]
    order = np.argsort(keys, kind="stable")
    keys, cell_edges = keys[order], segment_edges[segments[order]].astype(np.int32)

    is_distinct = np.ones(len(keys), bool)
    is_distinct[1:] = (keys[1:] != keys[:-1]) | (cell_edges[1:] != cell_edges[:-1])
    return keys[is_distinct], cell_edges[is_distinct]


@njit(cache=True)
def _interpolate_value(start: float, end: float, fraction: float) -> float:
    """Return exactly start at fraction 0, and exactly end at fraction 1."""
    return start * (1 - fraction) + end * fraction


@njit(cache=True)
def _project_onto_segment(
    points: FloatArray, index: int, query: NearestEdgeQuery
) -> tuple[float, float]:
    """Return the distance to the segment that starts at index, and the nearest point's fraction."""
    start_y = (points[index, 0] - query.lat) * query.metres_per_lat
    start_x = (points[index, 1] - query.lng) * query.metres_per_lng
    delta_y = (points[index + 1, 0] - query.lat) * query.metres_per_lat - start_y
    delta_x = (points[index + 1, 1] - query.lng) * query.metres_per_lng - start_x
    squared_length = max(delta_x * delta_x + delta_y * delta_y, 1e-12)
    fraction = min(max(-(start_x * delta_x + start_y * delta_y) / squared_length, 0.0), 1.0)
    nearest_x, nearest_y = start_x + fraction * delta_x, start_y + fraction * delta_y
    return math.sqrt(nearest_x * nearest_x + nearest_y * nearest_y), fraction


@njit(cache=True)
def _create_position(
    graph: GraphArrays, edge_index: int, index: int, fraction: float, query_distance_m: float
) -> EdgePosition:
    distances_m, points = graph.point_distances_m, graph.points
    edge_start_m = distances_m[graph.edges[edge_index]["start_point"]]
    lat = _interpolate_value(points[index, 0], points[index + 1, 0], fraction)
    lng = _interpolate_value(points[index, 1], points[index + 1, 1], fraction)
    return EdgePosition(
        edge_index,
        _interpolate_value(distances_m[index], distances_m[index + 1], fraction) - edge_start_m,
        round(lat, COORDINATE_DECIMALS),
        round(lng, COORDINATE_DECIMALS),
        query_distance_m,
    )


@njit(cache=True)
def _calculate_cell_range(center_deg: float, radius_deg: float) -> tuple[int, int]:
    first_cell = math.floor((center_deg - radius_deg) / CELL_SIZE_DEG)
    return first_cell, math.floor((center_deg + radius_deg) / CELL_SIZE_DEG) + 1


@njit(cache=True)
def find_nearest_edge(
    graph: GraphArrays, query: NearestEdgeQuery, penalties_m: FloatArray
) -> EdgePosition | None:
    """penalties_m, indexed by way attributes, is added to the distance of each edge."""
    first_row, end_row = _calculate_cell_range(query.lat, query.radius_m / query.metres_per_lat)
    columns = _calculate_cell_range(query.lng, query.radius_m / query.metres_per_lng)
    best_score = math.inf
    best_position = None
    for row in range(first_row, end_row):
        start = np.searchsorted(graph.cell_keys, row * COLUMN_COUNT + columns[0])
        end = np.searchsorted(graph.cell_keys, row * COLUMN_COUNT + columns[1])
        for edge_index in graph.cell_edges[start:end]:
            edge = graph.edges[edge_index]
            if not edge["access"] & query.access_mask:
                continue
            for index in range(edge["start_point"], edge["end_point"]):
                distance_m, fraction = _project_onto_segment(graph.points, index, query)
                score = distance_m + penalties_m[edge["way_attributes"]]
                if distance_m <= query.radius_m and score < best_score:
                    best_score = score
                    best_position = _create_position(graph, edge_index, index, fraction, distance_m)
    return best_position
