"""Looks for an OSM element that already represents a place that a user added."""

import math
from collections.abc import Mapping

import shapely

from rolvia.geometry import METRES_PER_DEGREE, Point, create_bbox_around
from rolvia.osm.api.client import OsmClient
from rolvia.osm.api.elements import OsmElement
from rolvia.osm.tags.categories import match_category
from rolvia.osm.tags.descriptions import parse_localized_names, parse_name
from rolvia.places.models import Place
from rolvia.search.lexemes import create_full_name_lexeme

SEARCH_RADIUS_M = 50
MAX_DUPLICATE_DISTANCE_M = 15
MIN_RING_NODE_COUNT = 4


def _project_point(point: Point, origin: Point) -> tuple[float, float]:
    """Return the metres east and north of origin."""
    east_degrees = (point.lng - origin.lng) * math.cos(math.radians(origin.lat))
    return east_degrees * METRES_PER_DEGREE, (point.lat - origin.lat) * METRES_PER_DEGREE


def _calculate_distance_m(
    origin: Point, element: OsmElement, elements_by_id: Mapping[str, OsmElement]
) -> float:
    """Return the distance to a node, to a way or the area that it encloses, or to a relation."""
    if element.point:
        return math.hypot(*_project_point(element.point, origin))
    if element.type == "relation":
        # The response holds only the member ways that reach into its bbox.
        ways = (
            elements_by_id.get(f"way/{member.ref}")
            for member in element.members
            if member.type == "way"
        )
        return min(
            (_calculate_distance_m(origin, way, elements_by_id) for way in ways if way),
            default=math.inf,
        )
    nodes = (elements_by_id.get(f"node/{node_id}") for node_id in element.nodes)
    coordinates = [_project_point(node.point, origin) for node in nodes if node and node.point]
    if len(coordinates) < 2:
        return math.inf
    is_ring = len(coordinates) >= MIN_RING_NODE_COUNT and coordinates[0] == coordinates[-1]
    geometry = shapely.Polygon(coordinates) if is_ring else shapely.LineString(coordinates)
    return geometry.distance(shapely.Point(0, 0))


def _has_name(element: OsmElement, name: str) -> bool:
    names = [parse_name(element.tags), *parse_localized_names(element.tags).values()]
    return bool(name) and create_full_name_lexeme(name) in map(create_full_name_lexeme, names)


def has_possible_duplicate(client: OsmClient, place: Place) -> bool:
    elements = client.list_elements(create_bbox_around(place.point, SEARCH_RADIUS_M))
    elements_by_id = {element.osm_id: element for element in elements}
    for element in elements:
        match = match_category(element.tags, is_node=element.type == "node")
        if match and match.category_id == place.category_id:
            distance_m = _calculate_distance_m(place.point, element, elements_by_id)
            if distance_m <= MAX_DUPLICATE_DISTANCE_M or _has_name(element, place.name):
                return True
    return False
