"""Chooses the address of each place, while the extract's addresses are streamed."""

from collections import defaultdict
from collections.abc import Sequence
from enum import IntEnum

import numpy as np
import shapely
from scipy.spatial import KDTree

from rolvia.geometry import calculate_distance_m
from rolvia.osm.extract.buildings import Building
from rolvia.osm.extract.reader import Element
from rolvia.osm.extract.shapes import (
    convert_to_cartesian_m,
    create_geometry_array,
    create_point_array,
)
from rolvia.search.indexing import AddressRecord

MAX_ADDRESS_DISTANCE_M = 30


class _AddressSource(IntEnum):
    """The lowest value wins. Within one source, the nearest address wins."""

    OWN_TAGS = 1
    BUILDING = 2
    NODE_IN_BUILDING = 3
    NEARBY = 4


class PlaceAddressMatcher:
    """addresses holds the best address so far for each of place_elements."""

    def __init__(
        self, place_elements: Sequence[Element], buildings: Sequence[Building | None]
    ) -> None:
        self.addresses: list[AddressRecord | None] = [None] * len(place_elements)
        self._ranks: dict[int, tuple[_AddressSource, float]] = {}
        self._points = [element.point for element in place_elements]
        self._point_tree = KDTree(convert_to_cartesian_m(self._points))
        self._building_tree = shapely.STRtree(
            create_geometry_array(
                [building.element.geometry if building else None for building in buildings]
            )
        )
        self._index_by_osm_id = {
            element.osm_id: index for index, element in enumerate(place_elements)
        }
        self._indexes_by_building_osm_id = defaultdict(list)
        for index, building in enumerate(buildings):
            if building:
                self._indexes_by_building_osm_id[building.element.osm_id].append(index)

    def add_batch(self, batch: Sequence[tuple[Element, AddressRecord]]) -> None:
        for element, address in batch:
            osm_id = element.osm_id
            if osm_id in self._index_by_osm_id:
                self._keep_best(
                    self._index_by_osm_id[osm_id], _AddressSource.OWN_TAGS, element, address
                )
            for index in self._indexes_by_building_osm_id.get(osm_id, ()):
                self._keep_best(index, _AddressSource.BUILDING, element, address)

        points = create_point_array([element.point for element, _ in batch])
        for batch_index, index in self._building_tree.query(points, "intersects").T.tolist():
            element, address = batch[batch_index]
            if element.is_node:
                self._keep_best(index, _AddressSource.NODE_IN_BUILDING, element, address)

        self._match_nearby_addresses(batch)

    def _match_nearby_addresses(self, batch: Sequence[tuple[Element, AddressRecord]]) -> None:
        batch_tree = KDTree(convert_to_cartesian_m([element.point for element, _ in batch]))
        # Only the places near this batch are queried, so the total time stays linear.
        pairs = batch_tree.sparse_distance_matrix(
            self._point_tree, MAX_ADDRESS_DISTANCE_M, output_type="ndarray"
        )
        indexes = np.unique(pairs["j"])
        _, batch_indexes = batch_tree.query(self._point_tree.data[indexes])
        for index, batch_index in zip(indexes.tolist(), batch_indexes.tolist(), strict=True):
            self._keep_best(index, _AddressSource.NEARBY, *batch[batch_index])

    def _keep_best(
        self, index: int, source: _AddressSource, element: Element, address: AddressRecord
    ) -> None:
        distance_m = calculate_distance_m(self._points[index], element.point)
        if index not in self._ranks or (source, distance_m) < self._ranks[index]:
            self._ranks[index] = source, distance_m
            self.addresses[index] = address
