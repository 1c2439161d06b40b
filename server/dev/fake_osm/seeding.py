"""Loads the places of an extract as the elements of the fake."""

from pathlib import Path
from typing import Any

import osmium
from osmium.osm import Node, Relation, Way

from dev.fake_osm.state import Elements
from rolvia.osm.extract.candidates import create_place_filter
from rolvia.osm.extract.reader import TYPE_NAMES

_WAY_NODE_DEFAULTS = {"type": "node", "version": 1, "timestamp": "1970-01-01T00:00:00Z", "tags": {}}


def _convert_entity(entity: Node | Way | Relation) -> dict[str, Any]:
    element: dict[str, Any] = {
        "type": TYPE_NAMES[entity.type_str()],
        "id": entity.id,
        "version": entity.version or 1,
        "timestamp": entity.timestamp.isoformat(),
        "tags": dict(entity.tags),
    }
    if isinstance(entity, Node):
        return element | {"lat": entity.lat, "lon": entity.lon}
    if isinstance(entity, Way):
        return element | {"nodes": [node.ref for node in entity.nodes]}
    members = [
        {"type": TYPE_NAMES[member.type], "ref": member.ref, "role": member.role}
        for member in entity.members
    ]
    return element | {"members": members}


def load_place_elements(extract_path: Path) -> Elements:
    """Return the elements that can be places, and the nodes of those that are ways."""
    elements: Elements = {}
    for entity in (
        osmium.FileProcessor(extract_path).with_locations().with_filter(create_place_filter())
    ):
        assert isinstance(entity, Node | Way | Relation)
        element = _convert_entity(entity)
        elements[f"{element['type']}/{entity.id}"] = element
        for node in entity.nodes if isinstance(entity, Way) else ():
            if node.location.valid():
                way_node = _WAY_NODE_DEFAULTS | {"id": node.ref, "lat": node.lat, "lon": node.lon}
                elements.setdefault(f"node/{node.ref}", way_node)
    return elements
