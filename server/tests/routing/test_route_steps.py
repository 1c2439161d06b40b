import pytest

from rolvia.routing.route_steps import classify_turn
from tests.routing.networks import DESTINATION, MIDDLE, ORIGIN

SIDEWALK_TAGS = "highway=footway|footway=sidewalk"
CROSSING_TAGS = "highway=footway|footway=crossing"


def summarize_steps(route):
    return [
        (step.maneuver, step.way_type, step.street_name, step.distance_m) for step in route.steps
    ]


@pytest.fixture
def junction(network):
    """Main runs east with a sidewalk on each side, and Side leaves it to the north."""
    street_tags = "highway=residential|sidewalk=separate"
    network.add_way([ORIGIN, (50, 0), MIDDLE, DESTINATION], f"{street_tags}|name=Main")
    network.add_way([MIDDLE, (100, 6), (100, 100)], f"{street_tags}|name=Side")
    network.add_way([(0, 6), (50, 6), (94, 6), (94, 100)], SIDEWALK_TAGS)
    network.add_way([(106, 100), (106, 6), (200, 6)], SIDEWALK_TAGS)
    network.add_way([(0, -6), (50, -6), (200, -6)], SIDEWALK_TAGS)
    network.add_way([(94, 6), (100, 6), (106, 6)], CROSSING_TAGS)
    network.add_way([(50, 6), (50, 0), (50, -6)], CROSSING_TAGS)
    return network


def test_sidewalk_around_a_corner_takes_the_name_of_each_street(junction):
    assert summarize_steps(junction.calculate_route((0, 6), (94, 100))) == [
        ("depart", "street", "Main", 94),
        ("left", "street", "Side", 94),
        ("arrive", "street", "Side", 0),
    ]


def test_crossing_a_side_street_is_not_a_step(junction):
    assert summarize_steps(junction.calculate_route((0, 6), (200, 6))) == [
        ("depart", "street", "Main", 200),
        ("arrive", "street", "Main", 0),
    ]


def test_crossing_to_the_other_sidewalk_is_a_step(junction):
    assert summarize_steps(junction.calculate_route((0, 6), (200, -6))) == [
        ("depart", "street", "Main", 50),
        ("right", "crossing", "Main", 12),
        ("left", "street", "Main", 150),
        ("arrive", "street", "Main", 0),
    ]


def test_joining_a_street_from_a_crossing_is_not_a_step(junction):
    route = junction.calculate_route((0, 6), (80, 0))

    assert [step.maneuver for step in route.steps] == ["depart", "arrive"]


def test_turn_between_unnamed_paths_is_a_step_only_at_a_junction(network):
    network.add_way([ORIGIN, MIDDLE, DESTINATION])
    network.add_way([MIDDLE, (100, -50), (150, -50)])

    assert summarize_steps(network.calculate_route(destination=(150, -50))) == [
        ("depart", "path", None, 100),
        ("right", "path", None, 100),
        ("arrive", "path", None, 0),
    ]


def test_two_close_turns_onto_a_parallel_way_are_two_steps(network):
    network.add_way([ORIGIN, MIDDLE], "highway=residential|name=Main")
    network.add_way([MIDDLE, (100, -12)])
    network.add_way([(100, -12), (0, -12)], "highway=path|name=Park")

    route = network.calculate_route(destination=(0, -12))

    assert [step.maneuver for step in route.steps] == ["depart", "right", "right", "arrive"]


@pytest.mark.parametrize(("tags", "expected"), [("area=yes", "Market"), ("", None)])
def test_unnamed_path_across_a_square_takes_its_name(network, tags, expected):
    outline = [ORIGIN, (0, 80), (200, 80), DESTINATION, (200, -80), (0, -80), ORIGIN]
    network.add_way(outline, f"highway=pedestrian|name=Market|{tags}")
    network.add_way([ORIGIN, DESTINATION], "highway=pedestrian")

    assert network.calculate_route().steps[0].street_name == expected


def test_step_has_its_position_and_bearing(junction):
    steps = junction.calculate_route((0, 6), (94, 100)).steps

    assert [
        (step.geometry_index, step.distance_from_start_m, step.bearing_deg) for step in steps
    ] == [
        (0, 0, 90),
        (2, 94, 0),
        (3, 188, 0),
    ]


def test_step_has_the_localized_street_names(network):
    tags = "highway=residential|name=Rue Été - Zomerstraat|name:fr=Rue Été|name:nl=Zomerstraat"
    network.add_way([ORIGIN, DESTINATION], tags)

    step = network.calculate_route().steps[0]

    assert step.localized_street_names == {"fr": "Rue Été", "nl": "Zomerstraat"}


@pytest.mark.parametrize(
    ("angle_deg", "expected"),
    [(10, "straight"), (-40, "slight_left"), (90, "right"), (-150, "sharp_left"), (175, "u_turn")],
)
def test_classify_turn_returns_maneuver(angle_deg, expected):
    assert classify_turn(angle_deg) == expected
