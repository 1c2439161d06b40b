import pytest

from tests.routing.networks import DESTINATION, MIDDLE, ORIGIN, create_point


def test_route_starts_and_ends_between_nodes(network):
    network.add_direct_path()

    route = network.calculate_route(origin=(20, 15), destination=(170, -60))

    assert (route.distance_m, route.origin_offset_m, route.destination_offset_m) == (150, 15, 60)


def test_geometry_holds_every_node_passed(network):
    network.add_direct_path()

    route = network.calculate_route(origin=DESTINATION, destination=ORIGIN)

    expected_offsets = [DESTINATION, (150, 0), MIDDLE, (50, 0), ORIGIN]
    assert route.geometry == [create_point(offset)._asdict() for offset in expected_offsets]


@pytest.mark.parametrize(
    "tags",
    [
        "highway=steps",
        "highway=path|tunnel=yes",
        "highway=corridor|level=-1",
        "highway=cycleway|foot=no",
    ],
)
def test_origin_skips_a_nearer_unusable_edge(network, tags):
    network.add_direct_path()
    network.add_way([ORIGIN, (0, 60), (40, 60)], tags)

    assert network.calculate_route(origin=(30, 60)).origin_offset_m == 60


@pytest.mark.parametrize(
    ("tags", "north_m", "expected_kinds"),
    [
        ("highway=steps", 35, ["steps"]),
        ("highway=steps", -5, []),
        ("highway=steps|level=-1", 35, []),
        ("highway=path|width=0.5", 12, ["narrow"]),
        ("highway=path|wheelchair=no|surface=sett", 12, ["impassable"]),
    ],
)
@pytest.mark.parametrize("role", ["origin", "destination"])
def test_route_names_the_barriers_between_the_line_and_an_endpoint(
    network, role, tags, north_m, expected_kinds
):
    network.add_direct_path()
    network.add_way([MIDDLE, (100, 40)], tags)

    route = network.calculate_route(**{role: (100, north_m)})

    assert (route.is_compliant, route.offset_warning_kinds) == (True, expected_kinds)


def test_origin_skips_an_isolated_path(network):
    network.add_direct_path()
    network.add_way([(0, 200), (100, 200)])

    assert network.calculate_route(origin=(30, 200)).origin_offset_m == 200


@pytest.mark.parametrize(("north_m", "expected"), [(10, True), (30, False)])
def test_origin_uses_a_narrow_lane_unless_another_edge_is_close(network, north_m, expected):
    network.add_direct_path()
    network.add_way([ORIGIN, (0, 200)], "highway=path|width=0.5")

    assert network.calculate_route(origin=(0, north_m)).is_compliant is expected


def test_origin_skips_a_one_way_dead_end(network):
    network.add_direct_path()
    network.add_way([ORIGIN, (0, 80)], "highway=service|oneway=yes")

    assert network.calculate_route(origin=(0, 50), mode="bike").origin_offset_m == 50


@pytest.mark.parametrize(("mode", "expected_distance_m"), [("walk", 40), ("bike", 460)])
def test_route_within_one_edge_obeys_its_direction(network, mode, expected_distance_m):
    network.add_direct_path(way_tags="oneway=yes")
    network.add_detour(300)

    route = network.calculate_route(origin=(120, 0), destination=(80, 0), mode=mode)

    assert route.distance_m == expected_distance_m


def test_route_on_a_closed_way_takes_the_shorter_side(network):
    network.add_way([ORIGIN, MIDDLE, (100, 100), (0, 100), ORIGIN], "highway=pedestrian|area=yes")

    assert network.calculate_route(origin=(20, 0), destination=(0, 30)).distance_m == 50


def test_route_to_the_origin_has_no_length(network):
    network.add_direct_path()

    route = network.calculate_route(origin=(20, 0), destination=(20, 0))

    assert (route.distance_m, route.duration_s, len(route.geometry)) == (0, 0, 2)
