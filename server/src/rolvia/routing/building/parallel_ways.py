"""Finds the way that runs beside an edge, such as the street of a sidewalk."""

import numpy as np
from scipy.spatial import KDTree

from rolvia.routing.arrays import BoolArray, FloatArray, IntArray, RecordArray, enumerate_repeats
from rolvia.routing.building.extract import Network
from rolvia.routing.snapping import calculate_metres_per_degree

SAMPLE_SPACING_M = 10
# A perpendicular way counts as twice this much farther away than a parallel one.
DIRECTION_WEIGHT_M = 20
MAX_GAP_M = 45


def _create_samples(network: Network, segments: IntArray, fractions: FloatArray) -> FloatArray:
    """Return 4D points that are near each other when their segments are near and parallel."""
    scales = calculate_metres_per_degree(network.points[0, 0])
    starts_m, ends_m = network.points[segments] * scales, network.points[segments + 1] * scales
    # Doubling the angle makes opposite directions equal.
    angles = 2 * np.arctan2(*(ends_m - starts_m).T)
    return np.column_stack(
        (
            starts_m + (ends_m - starts_m) * fractions[:, None],
            DIRECTION_WEIGHT_M * np.cos(angles),
            DIRECTION_WEIGHT_M * np.sin(angles),
        )
    )


def find_parallel_ways(
    network: Network, distances_m: FloatArray, edges: RecordArray, is_candidate: BoolArray
) -> tuple[FloatArray, IntArray]:
    """Return, for the middle of each edge, the gap to the best candidate way and a point of it.

    is_candidate has a value for each point. The gap is infinite when it exceeds MAX_GAP_M.
    """
    lengths_m = np.diff(distances_m)
    sample_counts = np.ceil(lengths_m / SAMPLE_SPACING_M).astype(int) * is_candidate[:-1]
    segments, ordinals = enumerate_repeats(sample_counts)
    if len(segments) == 0:
        return np.full(len(edges), np.inf), edges["start_point"]
    samples = _create_samples(network, segments, (ordinals + 0.5) / sample_counts[segments])

    middles_m = distances_m[edges["start_point"]] + edges["length_m"] / 2
    middle_segments = np.searchsorted(distances_m, middles_m) - 1
    fractions = (middles_m - distances_m[middle_segments]) / lengths_m[middle_segments]
    gaps_m, nearest = KDTree(samples, balanced_tree=False).query(
        _create_samples(network, middle_segments, fractions), distance_upper_bound=MAX_GAP_M
    )
    return gaps_m, segments.take(nearest, mode="clip")
