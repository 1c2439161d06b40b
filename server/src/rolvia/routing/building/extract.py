"""Reads the routable ways of an OSM extract into flat arrays."""

from array import array
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from itertools import groupby
from pathlib import Path
from typing import Generic, TypeVar

import numpy as np
from osmium import NodeLocationsForWays
from osmium.filter import KeyFilter, TagFilter
from osmium.index import create_map
from osmium.osm import NODE, RELATION, WAY, Node, Way

from rolvia.osm.extract.files import scan_file
from rolvia.routing.arrays import BoolArray, FloatArray, IntArray
from rolvia.routing.building.node_tags import NodeProperties, inherit_kerb, parse_kerb, parse_node
from rolvia.routing.building.tag_values import normalize_tags
from rolvia.routing.building.way_tags import WAY_KEYS, WayProperties, parse_way
from rolvia.routing.graph import NAME_KEYS, NAME_SEPARATOR

OSM_UNITS_PER_DEGREE = 10_000_000
PLAIN_NODE_INDEX = 0
# Nine in ten elements repeat the routing tags of another.
PARSED_TAGS_CACHE_SIZE = 30_000
NODE_KEYS = ("barrier", "kerb", "kerb:height", "highway")
AREA_TAGS = (("highway", "pedestrian"), ("highway", "footway"), ("railway", "platform"))

Value = TypeVar("Value")


class ValueTable(Generic[Value]):
    """Assigns consecutive indices to distinct values."""

    def __init__(self, *initial_values: Value) -> None:
        self.values = list(initial_values)
        self._indices = {value: index for index, value in enumerate(initial_values)}

    def add_value(self, value: Value) -> int:
        index = self._indices.setdefault(value, len(self.values))
        if index == len(self.values):
            self.values.append(value)
        return index


@dataclass(frozen=True)
class Network:
    """A point is one occurrence of an OSM node in a way. The arrays hold them way after way."""

    points: FloatArray
    # By point. Node indices are consecutive, and equal for the points of one OSM node.
    way_indices: IntArray
    node_indices: IntArray
    # By point: indices into the three lists below.
    way_property_indices: IntArray
    node_property_indices: IntArray
    name_indices: IntArray
    way_properties: list[WayProperties]
    node_properties: list[NodeProperties]
    names: list[str]

    def match_ways(self, predicate: Callable[[WayProperties], bool]) -> BoolArray:
        """Return, for each point, whether its way satisfies predicate."""
        matches = np.fromiter(map(predicate, self.way_properties), bool)
        return matches[self.way_property_indices]

    def match_nodes(self, predicate: Callable[[NodeProperties], bool]) -> BoolArray:
        """Return, for each point, whether its node satisfies predicate."""
        matches = np.fromiter(map(predicate, self.node_properties), bool)
        return matches[self.node_property_indices]


def _join_names(tags: dict[str, str]) -> str:
    return NAME_SEPARATOR.join([tags.get(key, "") for key in NAME_KEYS])


@lru_cache(PARSED_TAGS_CACHE_SIZE)
def _parse_node_items(items: tuple[tuple[str, str], ...]) -> NodeProperties:
    return parse_node(normalize_tags(items))


@lru_cache(PARSED_TAGS_CACHE_SIZE)
def _parse_way_items(items: tuple[tuple[str, str], ...]) -> WayProperties | None:
    return parse_way(normalize_tags(items))


def _read_area_tags(extract_path: Path) -> dict[int, dict[str, str]]:
    """Return the tags of each routable multipolygon, by the ids of its member ways."""
    filters = TagFilter(*AREA_TAGS), TagFilter(("type", "multipolygon"))
    return {
        member.ref: dict(relation.tags, area="yes")
        for relation in scan_file(extract_path, RELATION, *filters)
        for member in relation.members
        if member.type == "w"
    }


class _NetworkCollector:
    def __init__(self, area_tags: dict[int, dict[str, str]]) -> None:
        self._area_tags = area_tags
        self._way_properties = ValueTable[WayProperties]()
        self._node_properties = ValueTable(NodeProperties())
        self._names = ValueTable(_join_names({}))
        self._property_index_by_node_id: dict[int, int] = {}
        # Rows of (node id, y, x), and of (point count, property index, name index).
        self._point_rows = array("q")
        self._way_rows = array("i")

    def add_node(self, node: Node) -> None:
        properties = _parse_node_items(tuple(node.tags))
        if (index := self._node_properties.add_value(properties)) != PLAIN_NODE_INDEX:
            self._property_index_by_node_id[node.id] = index

    def add_way(self, way: Way) -> None:
        if way.tags.get("barrier") == "kerb":
            self._add_kerb_way(way)
        if "highway" in way.tags or way.tags.get("railway") == "platform":
            self._add_routable_way(way, dict(way.tags))
        elif way.id in self._area_tags:
            self._add_routable_way(way, self._area_tags[way.id])

    def _add_kerb_way(self, way: Way) -> None:
        if kerb := parse_kerb(normalize_tags(way.tags)):
            for node in way.nodes:
                index = self._property_index_by_node_id.get(node.ref, PLAIN_NODE_INDEX)
                properties = inherit_kerb(self._node_properties.values[index], kerb)
                self._property_index_by_node_id[node.ref] = self._node_properties.add_value(
                    properties
                )

    def _add_routable_way(self, way: Way, tags: dict[str, str]) -> None:
        properties = _parse_way_items(tuple(item for item in tags.items() if item[0] in WAY_KEYS))
        if properties is None:
            return
        property_index = self._way_properties.add_value(properties)
        name_index = self._names.add_value(_join_names(tags))
        # A node that the extract lacks splits the way.
        for has_location, nodes in groupby(way.nodes, lambda node: node.location.valid()):
            rows = [(node.ref, node.y, node.x) for node in nodes]
            if has_location and len(rows) > 1:
                self._way_rows.extend((len(rows), property_index, name_index))
                for row in rows:
                    self._point_rows.extend(row)

    def create_network(self) -> Network:
        point_rows = np.asarray(self._point_rows).reshape(-1, 3)
        point_counts, property_indices, name_indices = np.asarray(self._way_rows).reshape(-1, 3).T
        way_indices = np.arange(len(point_counts), dtype=np.int32).repeat(point_counts)
        node_ids, node_indices = np.unique(point_rows[:, 0], return_inverse=True)
        get_index = self._property_index_by_node_id.get
        node_property_indices = np.fromiter(
            (get_index(node_id, PLAIN_NODE_INDEX) for node_id in node_ids.tolist()), np.int32
        )
        return Network(
            points=point_rows[:, 1:] / OSM_UNITS_PER_DEGREE,
            way_indices=way_indices,
            node_indices=node_indices,
            way_property_indices=property_indices[way_indices],
            node_property_indices=node_property_indices[node_indices],
            name_indices=name_indices[way_indices],
            way_properties=self._way_properties.values,
            node_properties=self._node_properties.values,
            names=self._names.values,
        )


def read_network(extract_path: Path) -> Network:
    collector = _NetworkCollector(_read_area_tags(extract_path))
    location_handler = NodeLocationsForWays(create_map("flex_mem"))
    location_handler.ignore_errors()
    # Separate scans, because the ways of an Overpass export precede their nodes.
    for node in scan_file(extract_path, NODE, location_handler, KeyFilter(*NODE_KEYS)):
        collector.add_node(node)
    # Ways are not filtered, because the members of a multipolygon can be untagged.
    for way in scan_file(extract_path, WAY, location_handler):
        collector.add_way(way)
    return collector.create_network()
