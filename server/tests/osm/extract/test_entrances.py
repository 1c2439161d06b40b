import pytest

from tests.osm.extracts import BENCH, CAFE, create_square, parse_tags

OUTLINE = create_square(10)
ENTRANCE = {"entrance": "main", "width": "0.9"}
ENTRANCE_VALUES = {"door_width_cm": 90}


def add_building_with_entrance(builder):
    builder.add_node(OUTLINE[0], ENTRANCE)
    builder.add_way(OUTLINE, {"building": "yes"})


def test_place_node_with_entrance_tag_is_its_own_entrance(builder, read_place):
    builder.add_node((0, 0), CAFE | ENTRANCE)

    assert read_place().values == ENTRANCE_VALUES


@pytest.mark.parametrize(
    ("entrances", "expected_width_cm"),
    [
        (["entrance=yes width=0.7", "entrance=main width=0.9"], 90),
        (["entrance=shop width=0.8", "entrance=yes width=1", "entrance=yes width=1"], 80),
        (["entrance=main width=1", "entrance=main width=1", "entrance=yes width=1"], None),
        (["entrance=main", "entrance=yes width=0.9"], None),
        (["entrance=main access=private width=1", "entrance=yes width=0.8"], 80),
        (["entrance=emergency width=1"], None),
    ],
)
def test_way_uses_only_entrance_of_best_type(builder, read_place, entrances, expected_width_cm):
    for index, tags in enumerate(entrances):
        builder.add_node(OUTLINE[index], parse_tags(tags))
    builder.add_way(OUTLINE, CAFE)

    assert read_place().values.get("door_width_cm") == expected_width_cm


def test_multipolygon_uses_entrance_on_member_way(builder, read_place):
    builder.add_node(OUTLINE[1], ENTRANCE)
    members = [("w", builder.add_way(OUTLINE, {}), "outer")]
    builder.add_relation(members, CAFE | {"type": "multipolygon"})

    assert read_place().values == ENTRANCE_VALUES


def test_place_with_own_entrance_value_ignores_entrance_node(builder, read_place):
    builder.add_node(OUTLINE[0], ENTRANCE)
    builder.add_way(OUTLINE, CAFE | {"entrance:kerb:height": "0"})

    assert read_place().values == {"step_height_cm": 0}


def test_place_ignores_nearby_entrance_off_its_outline(builder, read_place):
    builder.add_node((9.9, 9.9), ENTRANCE)
    builder.add_way(OUTLINE, CAFE)

    assert read_place().values == {}


@pytest.mark.parametrize(
    ("tags", "expected"), [("", ENTRANCE_VALUES), ("level=0", ENTRANCE_VALUES), ("level=1", {})]
)
def test_node_uses_building_entrance_only_at_ground_level(builder, read_place, tags, expected):
    add_building_with_entrance(builder)
    builder.add_node((0, 0), CAFE | parse_tags(tags))

    assert read_place().values == expected


def test_nodes_that_share_building_ignore_its_entrance(builder, read_contents):
    add_building_with_entrance(builder)
    builder.add_node((0, 0), CAFE)
    builder.add_node((5, 0), {"shop": "books", "level": "1"})

    assert [place.values for place in read_contents().places] == [{}, {}]


def test_category_without_entrance_does_not_share_building_entrance(builder, read_contents):
    add_building_with_entrance(builder)
    builder.add_node((0, 0), CAFE)
    builder.add_node((5, 0), BENCH)

    assert [place.values for place in read_contents().places] == [ENTRANCE_VALUES, {}]


def test_entrance_values_have_timestamp_of_entrance_node(builder, read_place):
    builder.add_node(OUTLINE[0], ENTRANCE, timestamp="2019-01-01T00:00:00Z")
    builder.add_way(OUTLINE, CAFE)

    assert read_place().entrance_timestamp.year == 2019
