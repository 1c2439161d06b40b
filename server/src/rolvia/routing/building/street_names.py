"""Gives sidewalks and crossings, which are unnamed in OSM, the name of their street or square."""

import numpy as np
import shapely

from rolvia.routing.arrays import BoolArray, FloatArray, IntArray, RecordArray
from rolvia.routing.attributes import ROAD_CLASSES, STREET_CLASSES
from rolvia.routing.building.extract import Network
from rolvia.routing.building.parallel_ways import find_parallel_ways
from rolvia.routing.graph import NO_NAME_INDEX, WAY_TYPES
from rolvia.routing.schemas import WayType

# For a path that is not tagged as running beside a street.
MAX_PATH_GAP_M = 15
MIN_POLYGON_SEGMENT_COUNT = 3


def _name_sidepaths(network: Network, distances_m: FloatArray, edges: RecordArray) -> None:
    is_path = network.match_ways(lambda way: way.attributes.way_class not in ROAD_CLASSES)
    unnamed = np.flatnonzero((edges["name"] == NO_NAME_INDEX) & is_path[edges["start_point"]])
    is_named_street = (network.name_indices != NO_NAME_INDEX) & network.match_ways(
        lambda way: way.way_type is WayType.STREET and not way.attributes.is_underground
    )
    gaps_m, street_points = find_parallel_ways(
        network, distances_m, edges[unnamed], is_named_street
    )
    is_sidepath = network.match_ways(lambda way: way.is_sidepath)[edges["start_point"][unnamed]]
    is_near = gaps_m < np.where(is_sidepath, np.inf, MAX_PATH_GAP_M)
    edges["name"][unnamed[is_near]] = network.name_indices[street_points[is_near]]


def _name_paths_on_squares(network: Network, edges: RecordArray) -> None:
    first_points = np.flatnonzero(np.diff(network.way_indices, prepend=-1))
    last_points = np.flatnonzero(np.diff(network.way_indices, append=-1))
    is_square = (
        network.match_ways(lambda way: way.is_area)[first_points]
        & (network.name_indices[first_points] != NO_NAME_INDEX)
        & (network.node_indices[first_points] == network.node_indices[last_points])
        & (last_points - first_points >= MIN_POLYGON_SEGMENT_COUNT)
    )
    outlines = zip(first_points[is_square], last_points[is_square], strict=True)
    squares = [shapely.Polygon(network.points[first : last + 1]) for first, last in outlines]

    is_ground_level = network.match_ways(lambda way: not way.attributes.is_underground)
    unnamed = np.flatnonzero(
        (edges["name"] == NO_NAME_INDEX) & is_ground_level[edges["start_point"]]
    )
    starts, ends = (network.points[edges[key][unnamed]] for key in ("start_point", "end_point"))
    middles = shapely.points((starts + ends) / 2)
    edge_positions, square_indices = shapely.STRtree(squares).query(middles, "intersects")
    names = network.name_indices[first_points[is_square]]
    edges["name"][unnamed[edge_positions]] = names[square_indices]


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
    _name_paths_on_squares(network, edges)
    _name_crossings(network, edges)
