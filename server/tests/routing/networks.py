"""Small OSM networks for tests. A position is (east, north) in metres from CENTER."""

from itertools import count

import osmium
from osmium.osm.mutable import Node, Relation, Way

from rolvia.geometry import Point
from rolvia.routing.building.builder import build_graph_directory
from rolvia.routing.paths import PathFinder
from rolvia.routing.rules import RouteProfile
from rolvia.routing.schemas import RouteMode
from rolvia.routing.service import calculate_route
from rolvia.routing.snapping import calculate_metres_per_degree
from rolvia.routing.storage import activate_graph, load_graph
from tests.factories import CENTER

ORIGIN = (0, 0)
MIDDLE = (100, 0)
DESTINATION = (200, 0)


def create_point(position):
    east_m, north_m = position
    metres_per_lat, metres_per_lng = calculate_metres_per_degree(CENTER.lat)
    lat, lng = CENTER.lat + north_m / metres_per_lat, CENTER.lng + east_m / metres_per_lng
    return Point(round(lat, 7), round(lng, 7))


def parse_tags(text):
    """Parse "key=value|key=value"."""
    return dict(tag.split("=", 1) for tag in text.split("|") if tag)


def create_route_parameters(origin=ORIGIN, destination=DESTINATION, **parameters):
    points = {"from": create_point(origin), "to": create_point(destination)}
    return {name: f"{point.lat},{point.lng}" for name, point in points.items()} | parameters


def list_warning_kinds(route):
    return [warning.kind for warning in route.warnings]


class NetworkBuilder:
    """Ways that share a position share a node."""

    def __init__(self, data_directory):
        self.data_directory = data_directory
        self._node_ids = {}
        self._node_tags = {}
        self._missing_positions = set()
        self._ways = []
        self._relations = []
        self._ids = count(1)

    def add_way(self, positions, tags="highway=path"):
        node_ids = [self._node_ids.setdefault(position, next(self._ids)) for position in positions]
        self._ways.append(Way(id=next(self._ids), nodes=node_ids, tags=parse_tags(tags)))
        return self._ways[-1].id

    def add_multipolygon(self, way_ids, tags):
        members = [("w", way_id, "outer") for way_id in way_ids]
        tags = parse_tags(f"type=multipolygon|{tags}")
        self._relations.append(Relation(id=next(self._ids), members=members, tags=tags))

    def set_node_tags(self, position, tags):
        self._node_tags[position] = parse_tags(tags)

    def omit_node(self, position):
        self._missing_positions.add(position)

    def add_direct_path(self, way_tags="", node_tags=""):
        """Add 200 m from ORIGIN to DESTINATION, with the tags on its middle way and node."""
        self.add_way([(-300, 0), ORIGIN, (50, 0)])
        self.add_way([(50, 0), MIDDLE, (150, 0)], f"highway=path|{way_tags}")
        self.add_way([(150, 0), DESTINATION, (500, 0)])
        self.set_node_tags(MIDDLE, node_tags)

    def add_detour(self, length_m, way_tags="", node_tags=""):
        north_m = (length_m - 200) / 2
        self.add_way([ORIGIN, (0, north_m)])
        self.add_way([(0, north_m), (100, north_m), (200, north_m)], f"highway=path|{way_tags}")
        self.add_way([(200, north_m), DESTINATION])
        self.set_node_tags((100, north_m), node_tags)

    def write_extract(self):
        path = self.data_directory / "network.osm.pbf"
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for position, node_id in self._node_ids.items():
                if position not in self._missing_positions:
                    lat, lng = create_point(position)
                    tags = self._node_tags.get(position, {})
                    writer.add(Node(id=node_id, location=(lng, lat), tags=tags))
            for element in (*self._ways, *self._relations):
                writer.add(element)
        return path

    def import_graph(self):
        graph_directory = build_graph_directory(self.write_extract(), self.data_directory)
        activate_graph(graph_directory)
        return load_graph(graph_directory)

    def calculate_route(
        self, origin=ORIGIN, destination=DESTINATION, mode="walk", chair_width_cm=70, max_step_cm=3
    ):
        profile = RouteProfile(RouteMode(mode), chair_width_cm, max_step_cm)
        finder = PathFinder(self.import_graph(), profile, obstacles=[])
        return calculate_route(finder, create_point(origin), create_point(destination))
