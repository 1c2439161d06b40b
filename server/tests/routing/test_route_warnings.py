import pytest

from tests.routing.networks import DESTINATION, MIDDLE, ORIGIN, create_point, list_warning_kinds


def list_segment_ranges(route):
    return [(segment.start_index, segment.end_index) for segment in route.problem_segments]


def test_kerb_warning_has_the_position_of_its_node(network):
    network.add_direct_path(node_tags="kerb=raised")

    [warning] = network.calculate_route().warnings

    assert (warning.lat, warning.lng) == create_point(MIDDLE)
    assert (warning.distance_from_start_m, warning.length_m) == (100, 0)
    assert (warning.start_index, warning.end_index) == (2, 2)


@pytest.mark.parametrize(
    ("way_tags", "node_tags", "expected"),
    [
        ("", "kerb:height=0.12", {"height_cm": 12, "is_estimated": False}),
        ("", "kerb=raised", {"height_cm": 15, "is_estimated": True}),
        ("", "barrier=stile", {"cause": "stile", "is_blocking": True}),
        ("width=0.6", "", {"width_cm": 60}),
        ("highway=steps|step_count=14", "", {"step_count": 14}),
        ("incline=-9%", "", {"incline_percent": 9, "is_blocking": False}),
    ],
)
def test_warning_has_the_value_found(network, way_tags, node_tags, expected):
    network.add_direct_path(way_tags, node_tags)

    [warning] = network.calculate_route().warnings

    assert {field: getattr(warning, field) for field in expected} == expected


def test_adjacent_segments_produce_one_warning_with_the_worst_value(network):
    network.add_way([ORIGIN, (40, 0)])
    network.add_way([(40, 0), MIDDLE], "highway=path|incline=8%")
    network.add_way([MIDDLE, (130, 0)], "highway=path|incline=12%")
    network.add_way([(130, 0), DESTINATION])

    [warning] = network.calculate_route().warnings

    assert (warning.distance_from_start_m, warning.length_m, warning.incline_percent) == (
        40,
        90,
        12,
    )


def test_separate_segments_produce_separate_warnings(network):
    network.add_way([ORIGIN, (40, 0)], "highway=path|surface=sett")
    network.add_way([(40, 0), (130, 0)])
    network.add_way([(130, 0), DESTINATION], "highway=path|surface=gravel")

    warnings = network.calculate_route(origin=(190, 0), destination=(10, 0)).warnings

    assert [(warning.cause, warning.length_m) for warning in warnings] == [
        ("gravel", 60),
        ("cobbles", 30),
    ]


@pytest.mark.parametrize(
    ("way_tags", "node_tags", "expected_ranges"),
    [
        ("surface=sett", "", []),
        ("highway=steps", "", [(1, 3)]),
        ("", "kerb=raised", [(1, 3)]),
        ("highway=steps|width=0.6", "kerb=raised", [(1, 3)]),
    ],
)
def test_problem_segments_cover_the_blocking_warnings(
    network, way_tags, node_tags, expected_ranges
):
    network.add_direct_path(way_tags, node_tags)

    assert list_segment_ranges(network.calculate_route()) == expected_ranges


def test_non_compliant_route_prefers_a_kerb_to_steps(network):
    network.add_direct_path(way_tags="highway=steps")
    network.add_detour(1500, node_tags="kerb:height=5 cm")

    assert list_warning_kinds(network.calculate_route()) == ["kerb"]


def test_non_compliant_route_prefers_the_lower_kerb(network):
    network.add_direct_path(node_tags="kerb:height=12 cm")
    network.add_detour(600, node_tags="kerb:height=5 cm")

    assert [warning.height_cm for warning in network.calculate_route().warnings] == [5]


@pytest.mark.parametrize(
    ("mode", "way_tags", "node_tags", "expected_duration_s"),
    [
        ("walk", "", "", 182),
        ("walk", "surface=sett", "", 242),
        ("walk", "", "highway=elevator", 242),
        ("bike", "", "", 56),
    ],
)
def test_duration_depends_on_mode_and_conditions(
    network, mode, way_tags, node_tags, expected_duration_s
):
    network.add_direct_path(way_tags, node_tags)

    assert network.calculate_route(mode=mode).duration_s == expected_duration_s
