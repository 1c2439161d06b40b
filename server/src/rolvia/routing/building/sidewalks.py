"""Finds the streets whose sidewalk is a separate way although their tags do not say so."""

import numpy as np

from rolvia.routing.arrays import FloatArray, RecordArray
from rolvia.routing.attributes import STREET_CLASSES, Attributes, WayClass
from rolvia.routing.building.extract import Network, ValueTable
from rolvia.routing.building.parallel_ways import find_parallel_ways
from rolvia.routing.building.way_tags import WayProperties

MAX_SIDEWALK_GAP_M = 15


def _is_sidewalk(way: WayProperties) -> bool:
    return way.is_sidepath and not way.is_crossing and way.attributes.way_class is WayClass.FOOTWAY


def mark_parallel_sidewalks(
    network: Network,
    distances_m: FloatArray,
    edges: RecordArray,
    attribute_table: ValueTable[Attributes],
) -> None:
    """Set has_parallel_sidewalk in the way_attributes of edges, in place."""
    is_street = network.match_ways(lambda way: way.attributes.way_class in STREET_CLASSES)
    streets = np.flatnonzero(is_street[edges["start_point"]])
    is_sidewalk = network.match_ways(_is_sidewalk)
    gaps_m, _points = find_parallel_ways(network, distances_m, edges[streets], is_sidewalk)
    marked = streets[gaps_m < MAX_SIDEWALK_GAP_M]

    old_indices, positions = np.unique(edges["way_attributes"][marked], return_inverse=True)
    new_indices = [
        attribute_table.add_value(
            attribute_table.values[index]._replace(has_parallel_sidewalk=True)
        )
        for index in old_indices
    ]
    edges["way_attributes"][marked] = np.array(new_indices, np.int32)[positions]
