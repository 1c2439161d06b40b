"""OSM elements, which are read as JSON and written as XML."""

from datetime import datetime
from decimal import Decimal
from typing import Literal
from xml.etree import ElementTree

from pydantic import BaseModel

from rolvia.geometry import Point
from rolvia.osm.api.transport import APPLICATION_VERSION
from rolvia.osm.tags.values import Tags

GENERATOR = f"Rolvia {APPLICATION_VERSION}"

ElementType = Literal["node", "way", "relation"]


class RelationMember(BaseModel):
    type: ElementType
    ref: int
    role: str


class OsmElement(BaseModel):
    type: ElementType
    id: int
    # 0 for a node that is yet to be created.
    version: int = 0
    timestamp: datetime | None = None
    tags: dict[str, str] = {}
    lat: Decimal | None = None
    lon: Decimal | None = None
    nodes: list[int] = []
    members: list[RelationMember] = []

    @property
    def osm_id(self) -> str:
        return f"{self.type}/{self.id}"

    @property
    def point(self) -> Point | None:
        if self.lat is None or self.lon is None:
            return None
        return Point(float(self.lat), float(self.lon))


def _append_child(parent: ElementTree.Element, name: str, **values: object) -> ElementTree.Element:
    return ElementTree.SubElement(parent, name, {key: str(value) for key, value in values.items()})


def _append_tags(parent: ElementTree.Element, tags: Tags) -> None:
    for key, value in tags.items():
        _append_child(parent, "tag", k=key, v=value)


def serialize_changeset(tags: Tags) -> str:
    root = ElementTree.Element("osm")
    _append_tags(_append_child(root, "changeset"), tags)
    return ElementTree.tostring(root, encoding="unicode")


def serialize_change(element: OsmElement, changeset_id: int) -> str:
    """Return an osmChange with all of element, since a modify deletes whatever it omits."""
    root = ElementTree.Element("osmChange", version="0.6", generator=GENERATOR)
    action = _append_child(root, "modify" if element.version else "create")
    child = _append_child(action, element.type, id=element.id, changeset=changeset_id)
    if element.version:
        child.set("version", str(element.version))
    if element.type == "node":
        child.attrib |= {"lat": f"{element.lat:.7f}", "lon": f"{element.lon:.7f}"}
    for node_id in element.nodes:
        _append_child(child, "nd", ref=node_id)
    for member in element.members:
        _append_child(child, "member", **member.model_dump())
    _append_tags(child, element.tags)
    return ElementTree.tostring(root, encoding="unicode")


def parse_changed_element(osm_change: bytes) -> OsmElement:
    """Return the type, id, version and tags of the first element of osm_change."""
    child = ElementTree.fromstring(osm_change).findall("*/*")[0]
    tags = {tag.attrib["k"]: tag.attrib["v"] for tag in child.findall("tag")}
    return OsmElement.model_validate({**child.attrib, "type": child.tag, "tags": tags})


def apply_diff_result(element: OsmElement, diff_result: bytes) -> OsmElement:
    """Return element with the id and version that its upload was assigned."""
    result = ElementTree.fromstring(diff_result)[0].attrib
    return element.model_copy(
        update={"id": int(result["new_id"]), "version": int(result["new_version"])}
    )
