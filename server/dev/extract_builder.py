"""Writes small OSM extracts, for the seed data and for tests."""

import math
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any

import osmium
from osmium.osm import mutable

from rolvia.geometry import METRES_PER_DEGREE, Point

ORIGIN = Point(lat=50.8467, lng=4.3525)
DEFAULT_METADATA: dict[str, Any] = {"version": 1, "timestamp": "2026-06-01T12:00:00Z"}

# Metres east and north of ORIGIN.
Offset = tuple[float, float]


def convert_offset(offset: Offset) -> Point:
    east_m, north_m = offset
    metres_per_lng_degree = METRES_PER_DEGREE * math.cos(math.radians(ORIGIN.lat))
    return Point(
        ORIGIN.lat + north_m / METRES_PER_DEGREE, ORIGIN.lng + east_m / metres_per_lng_degree
    )


class ExtractBuilder:
    """Each add method returns the element's id. metadata overrides id, version or timestamp."""

    def __init__(self) -> None:
        self._nodes: dict[int, mutable.Node] = {}
        self._ways: dict[int, mutable.Way] = {}
        self._relations: dict[int, mutable.Relation] = {}
        self._node_ids_by_offset: dict[Offset, int] = {}

    def add_node(self, offset: Offset, tags: Mapping[str, str], **metadata: Any) -> int:
        node_id: int = metadata.setdefault("id", len(self._nodes) + 1)
        point = convert_offset(offset)
        self._nodes[node_id] = mutable.Node(
            location=(point.lng, point.lat), tags=tags, **DEFAULT_METADATA | metadata
        )
        self._node_ids_by_offset[offset] = node_id
        return node_id

    def add_way(self, offsets: Sequence[Offset], tags: Mapping[str, str], **metadata: Any) -> int:
        """Add a way that shares each node that already exists at one of offsets."""
        way_id: int = metadata.setdefault("id", len(self._ways) + 1)
        node_ids = [
            self._node_ids_by_offset.get(offset) or self.add_node(offset, {}) for offset in offsets
        ]
        self._ways[way_id] = mutable.Way(nodes=node_ids, tags=tags, **DEFAULT_METADATA | metadata)
        return way_id

    def add_relation(self, members: Sequence[tuple[str, int, str]], tags: Mapping[str, str]) -> int:
        """A member is its type ("n", "w" or "r"), its id and its role."""
        relation_id = len(self._relations) + 1
        self._relations[relation_id] = mutable.Relation(
            id=relation_id, members=members, tags=tags, **DEFAULT_METADATA
        )
        return relation_id

    def write_file(self, path: Path) -> None:
        """Write the format that the suffix of path names."""
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for node_id in sorted(self._nodes):
                writer.add_node(self._nodes[node_id])
            for way_id in sorted(self._ways):
                writer.add_way(self._ways[way_id])
            for relation in self._relations.values():
                writer.add_relation(relation)
