"""Small OSM networks for tests. Tags are written as "key=value|key=value"."""

from dev.extract_builder import ExtractBuilder, convert_offset
from rolvia.geometry import Point
from rolvia.routing.building.builder import build_graph_directory
from rolvia.routing.rules import RouteProfile
from rolvia.routing.schemas import RouteMode
from rolvia.routing.service import calculate_route
from rolvia.routing.storage import activate_graph, load_graph

ORIGIN = (0, 0)
MIDDLE = (100, 0)
DESTINATION = (200, 0)


def create_point(offset):
    """Return the exact position of a node at offset."""
    return Point(*(round(value, 7) for value in convert_offset(offset)))


def parse_tags(text):
    return dict(tag.split("=", 1) for tag in text.split("|") if tag)


def create_route_parameters(origin=ORIGIN, destination=DESTINATION, **parameters):
    points = {"from": create_point(origin), "to": create_point(destination)}
    return {name: f"{point.lat},{point.lng}" for name, point in points.items()} | parameters


def list_warning_kinds(route):
    return [warning.kind for warning in route.warnings]


class NetworkBuilder:
    """Add a tagged node before the ways that share it."""

    def __init__(self, data_directory):
        self.data_directory = data_directory
        self._extract = ExtractBuilder()

    def add_node(self, offset, tags):
        self._extract.add_node(offset, parse_tags(tags))

    def add_way(self, offsets, tags="highway=path"):
        return self._extract.add_way(offsets, parse_tags(tags))

    def add_multipolygon(self, way_ids, tags):
        members = [("w", way_id, "outer") for way_id in way_ids]
        self._extract.add_relation(members, parse_tags(f"type=multipolygon|{tags}"))

    def add_direct_path(self, way_tags="", node_tags=""):
        """Add 200 m from ORIGIN to DESTINATION, with the tags on its middle way and node."""
        self.add_node(MIDDLE, node_tags)
        self.add_way([(-300, 0), ORIGIN, (50, 0)])
        self.add_way([(50, 0), MIDDLE, (150, 0)], f"highway=path|{way_tags}")
        self.add_way([(150, 0), DESTINATION, (500, 0)])

    def add_detour(self, length_m, way_tags="", node_tags=""):
        north_m = (length_m - 200) / 2
        self.add_node((100, north_m), node_tags)
        self.add_way([ORIGIN, (0, north_m)])
        self.add_way([(0, north_m), (100, north_m), (200, north_m)], f"highway=path|{way_tags}")
        self.add_way([(200, north_m), DESTINATION])

    def build_graph_directory(self):
        extract_path = self.data_directory / "network.osm.pbf"
        self._extract.write_file(extract_path)
        return build_graph_directory(extract_path, self.data_directory)

    def import_graph(self):
        graph_directory = self.build_graph_directory()
        activate_graph(graph_directory)
        return load_graph(graph_directory)

    def calculate_route(
        self, origin=ORIGIN, destination=DESTINATION, mode="walk", chair_width_cm=70, max_step_cm=3
    ):
        profile = RouteProfile(RouteMode(mode), chair_width_cm, max_step_cm)
        points = create_point(origin), create_point(destination)
        return calculate_route(self.import_graph(), *points, profile, lambda _bbox: [])
