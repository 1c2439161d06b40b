import pytest

from rolvia.routing.building.builder import build_graph
from tests.routing.networks import DESTINATION, MIDDLE, ORIGIN, list_warning_kinds

SOUTH, NORTH = (100, -60), (100, 60)
CROSSING_TAGS = "highway=footway|footway=crossing"


def add_crossed_street(network, node_tags, kerb_tags="", way_tags=CROSSING_TAGS):
    network.add_node(MIDDLE, node_tags)
    network.add_node((100, -6), kerb_tags)
    network.add_node((100, 6), kerb_tags)
    network.add_way([ORIGIN, MIDDLE, DESTINATION], "highway=residential")
    network.add_way([SOUTH, (100, -6)])
    network.add_way([(100, -6), MIDDLE, (100, 6)], way_tags)
    network.add_way([(100, 6), NORTH])


@pytest.mark.parametrize(
    ("origin", "destination", "expected_kinds"),
    [
        (SOUTH, NORTH, ["kerb", "impassable"]),
        (ORIGIN, NORTH, ["kerb", "impassable"]),
        (ORIGIN, DESTINATION, []),
        (MIDDLE, DESTINATION, []),
    ],
)
def test_crossing_node_applies_only_to_the_way_across(network, origin, destination, expected_kinds):
    add_crossed_street(network, "highway=crossing|kerb=raised|wheelchair=no")

    assert list_warning_kinds(network.calculate_route(origin, destination)) == expected_kinds


@pytest.mark.parametrize(
    ("node_tags", "kerb_tags", "way_tags", "expected_count"),
    [
        ("highway=crossing", "", CROSSING_TAGS, 1),
        ("", "", CROSSING_TAGS, 1),
        ("", "", "highway=footway", 1),
        ("highway=crossing", "barrier=kerb", CROSSING_TAGS, 1),
        ("highway=crossing", "kerb=lowered", CROSSING_TAGS, 0),
        ("highway=crossing", "kerb=lowered", "highway=footway", 0),
        ("highway=crossing|kerb=flush", "", CROSSING_TAGS, 0),
    ],
)
def test_crossing_counts_once_unless_its_kerbs_are_known(
    network, node_tags, kerb_tags, way_tags, expected_count
):
    add_crossed_street(network, node_tags, kerb_tags, way_tags)

    assert network.calculate_route(SOUTH, NORTH).unknown_kerb_count == expected_count


def test_crossing_that_meets_no_road_counts_once(network):
    network.add_direct_path(way_tags="highway=footway|footway=crossing")

    assert network.calculate_route().unknown_kerb_count == 1


@pytest.mark.parametrize(
    ("mode", "street_tags", "side_tags", "expected_count"),
    [
        ("walk", "", "highway=residential", 2),
        ("walk", "sidewalk=both", "highway=residential|access=private", 2),
        ("walk", "", "highway=service", 0),
        ("walk", "sidewalk=separate", "highway=residential", 0),
        ("bike", "", "highway=residential", 0),
    ],
)
def test_side_street_counts_as_unknown_kerb(network, mode, street_tags, side_tags, expected_count):
    network.add_way([ORIGIN, (60, 0), (140, 0), DESTINATION], f"highway=residential|{street_tags}")
    network.add_way([(60, 0), (60, 50)], side_tags)
    network.add_way([(140, -50), (140, 0), (140, 50)], side_tags)

    assert network.calculate_route(mode=mode).unknown_kerb_count == expected_count


@pytest.mark.parametrize(
    ("node_tags", "expected_kinds"),
    [("", ["kerb"]), ("barrier=kerb", ["kerb"]), ("kerb=lowered", [])],
)
def test_node_without_a_height_inherits_the_kerb_way(network, node_tags, expected_kinds):
    network.add_direct_path(node_tags=node_tags)
    network.add_way([SOUTH, MIDDLE, NORTH], "barrier=kerb|height=0.12")

    assert list_warning_kinds(network.calculate_route()) == expected_kinds


def test_tag_values_ignore_case_and_outer_spaces(network):
    network.add_direct_path(way_tags="surface= Sett", node_tags="kerb=RAISED ")

    assert list_warning_kinds(network.calculate_route()) == ["rough_surface", "kerb"]


def test_route_prefers_a_mapped_sidewalk_to_its_untagged_street(network):
    network.add_way([ORIGIN, DESTINATION], "highway=residential")
    sidewalk = [ORIGIN, (0, 13), (200, 13), DESTINATION]
    network.add_way(sidewalk, "highway=footway|footway=sidewalk")

    assert network.calculate_route().distance_m == 226


def test_route_follows_the_untagged_outline_of_a_pedestrian_multipolygon(network):
    network.add_way([ORIGIN, (50, 0)])
    network.add_way([(150, 0), DESTINATION])
    members = [
        network.add_way([(50, 0), (50, 20), (150, 20), (150, 0)], tags=""),
        network.add_way([(150, 0), (150, -80), (50, -80), (50, 0)], tags=""),
    ]
    network.add_multipolygon(members, "highway=pedestrian")

    assert network.calculate_route().distance_m == 240


def test_build_graph_splits_a_way_at_a_node_that_the_extract_lacks(tmp_path):
    extract_path = tmp_path / "incomplete.opl"
    nodes = [f"n{node_id} x4.00{node_id} y50" for node_id in (1, 2, 4, 5)]
    extract_path.write_text("\n".join([*nodes, "w1 Thighway=path Nn1,n2,n3,n4,n5"]))

    edges = build_graph(extract_path).arrays.edges

    assert edges["length_m"].round().tolist() == [71, 71]


def test_build_graph_reads_a_way_that_precedes_its_nodes(tmp_path):
    extract_path = tmp_path / "unsorted.opl"
    nodes = ["n3 x4.003 y50", "n2 Tkerb=raised x4.002 y50", "n1 x4.001 y50"]
    extract_path.write_text("\n".join(["w1 Thighway=path Nn1,n2,n3", *nodes]))

    edges = build_graph(extract_path).arrays.edges

    assert edges["length_m"].round().tolist() == [71, 71]
