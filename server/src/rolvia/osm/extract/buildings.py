"""Finds the building around each place."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

import shapely
from osmium.filter import InvertFilter, KeyFilter, TagFilter
from osmium.osm import RELATION, WAY

from rolvia.osm.extract.candidates import PlaceCandidate
from rolvia.osm.extract.reader import Element, ExtractReader
from rolvia.osm.extract.shapes import create_geometry_array, create_point_array


class Building(NamedTuple):
    element: Element
    area_square_degrees: float
    # The number of places inside whose category has an entrance.
    entrance_place_count: int


def find_buildings(
    reader: ExtractReader, candidates: Sequence[PlaceCandidate]
) -> list[Building | None]:
    """Return the smallest building around each candidate. No other building stays in memory."""
    tree = shapely.STRtree(
        create_point_array([candidate.element.point for candidate in candidates])
    )
    buildings: list[Building | None] = [None] * len(candidates)
    filters = KeyFilter("building"), InvertFilter(TagFilter(("building", "no")))
    for batch in reader.read_batches(*filters, entities=WAY | RELATION, keys=()):
        geometries = create_geometry_array([element.geometry for element in batch])
        areas = shapely.area(geometries).tolist()
        index_pairs = tree.query(geometries, predicate="intersects").T.tolist()
        place_counts = Counter(
            index
            for index, candidate_index in index_pairs
            if candidates[candidate_index].category_id.has_entrance
        )
        for index, candidate_index in index_pairs:
            current = buildings[candidate_index]
            if areas[index] > 0 and (not current or areas[index] < current.area_square_degrees):
                buildings[candidate_index] = Building(
                    batch[index], areas[index], place_counts[index]
                )
    return buildings
