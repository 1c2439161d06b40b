"""Gives sidewalks and crossings, which are unnamed in OSM, the name of their street."""

import numpy as np
from scipy.spatial import KDTree

from rolvia.routing.arrays import BoolArray, FloatArray, IntArray, RecordArray, enumerate_repeats
from rolvia.routing.attributes import ROAD_CLASSES, STREET_CLASSES
from rolvia.routing.building.extract import Network
from rolvia.routing.graph import NO_NAME_INDEX, WAY_TYPES
from rolvia.routing.schemas import WayType
from rolvia.routing.snapping import calculate_metres_per_degree

SAMPLE_SPACING_M = 10
# A perpendicular street counts as twice this much farther away than a parallel one.
DIRECTION_WEIGHT_M = 20
MAX_SIDEPATH_DISTANCE_M = 45
# For a path that is not tagged as running beside a street.
MAX_PATH_DISTANCE_M = 15


def _create_samples(
    positions_m: FloatArray, segments: IntArray, fractions: FloatArray, directions: FloatArray
) -> FloatArray:
    """Return 4D points that are near each other when their segments are near and parallel."""
    starts, ends = positions_m[segments], positions_m[segments + 1]
    # Doubling the angle makes opposite directions equal.
    angles = 2 * np.arctan2(directions[:, 0], directions[:, 1])
    return np.column_stack(
        (
            starts + (ends - starts) * fractions[:, None],
            DIRECTION_WEIGHT_M * np.cos(angles),
            DIRECTION_WEIGHT_M * np.sin(angles),
        )
    )


def _index_streets(network: Network, positions_m: FloatArray) -> tuple[KDTree, IntArray]:
    """Return a tree of samples along the named streets, and the name of each sample."""
    is_named_street = (network.name_indices != NO_NAME_INDEX) & network.match_ways(
        lambda way: way.way_type is WayType.STREET and not way.attributes.is_underground
    )
    segments = np.flatnonzero(is_named_street[:-1] & (np.diff(network.way_indices) == 0))
    directions = positions_m[segments + 1] - positions_m[segments]
    counts = np.ceil(np.hypot(*directions.T) / SAMPLE_SPACING_M).astype(int)
    rows, ordinals = enumerate_repeats(counts)
    fractions = (ordinals + 0.5) / counts[rows]
    samples = _create_samples(positions_m, segments[rows], fractions, directions[rows])
    return KDTree(samples, balanced_tree=False), network.name_indices[segments[rows]]


def _name_sidepaths(network: Network, distances_m: FloatArray, edges: RecordArray) -> None:
    is_path = network.match_ways(lambda way: way.attributes.way_class not in ROAD_CLASSES)
    unnamed = np.flatnonzero((edges["name"] == NO_NAME_INDEX) & is_path[edges["start_point"]])
    if len(unnamed) == 0:
        return
    positions_m = network.points * calculate_metres_per_degree(network.points[:, 0].mean())
    starts, ends = edges["start_point"][unnamed], edges["end_point"][unnamed]
    middles_m = (distances_m[starts] + distances_m[ends]) / 2
    segments = np.searchsorted(distances_m, middles_m) - 1
    fractions = (middles_m - distances_m[segments]) / np.diff(distances_m)[segments]
    directions = positions_m[segments + 1] - positions_m[segments]

    tree, sample_names = _index_streets(network, positions_m)
    gaps_m, nearest = tree.query(
        _create_samples(positions_m, segments, fractions, directions),
        distance_upper_bound=MAX_SIDEPATH_DISTANCE_M,
    )
    is_sidepath = network.match_ways(lambda way: way.is_sidepath)[starts]
    is_near = gaps_m < np.where(is_sidepath, MAX_SIDEPATH_DISTANCE_M, MAX_PATH_DISTANCE_M)
    edges["name"][unnamed[is_near]] = sample_names[nearest[is_near]]


def _spread_maximum(groups: IntArray, values: IntArray, is_selected: BoolArray) -> IntArray:
    """Return, for each element, the largest selected value of its group, or -1."""
    maxima = np.full(len(groups), -1, values.dtype)
    np.maximum.at(maxima, groups[is_selected], values[is_selected])
    return maxima[groups]


def _name_crossings(network: Network, edges: RecordArray) -> None:
    """A crossing of a driveway or a cycle track remains a part of its sidewalk."""
    is_street = network.match_ways(lambda way: way.attributes.way_class in STREET_CLASSES)
    is_crossing = network.match_ways(lambda way: way.is_crossing)
    street_names = _spread_maximum(network.node_indices, network.name_indices, is_street)
    names = _spread_maximum(network.way_indices, street_names, is_crossing)[edges["start_point"]]
    crosses_street = names >= 0
    edges["name"][crosses_street] = names[crosses_street]
    edges["way_type"][crosses_street] = WAY_TYPES.index(WayType.CROSSING)


def assign_street_names(network: Network, distances_m: FloatArray, edges: RecordArray) -> None:
    """Update the name and way_type of edges in place."""
    _name_sidepaths(network, distances_m, edges)
    _name_crossings(network, edges)
