import pytest
from hypothesis import given
from hypothesis import strategies as st

from rolvia.osm.tags.categories import match_category
from rolvia.osm.tags.measurements import PLACE_KEYS, parse_place_values, select_group_values
from rolvia.osm.tags.writing import (
    CREATABLE_CATEGORIES,
    create_place_tags,
    list_writable_groups,
    merge_values,
)
from rolvia.places.categories import CategoryId
from tests.osm.extracts import parse_tags

MEASURED_VALUES = st.fixed_dictionaries(
    {},
    optional={
        "door_width_cm": st.integers(40, 300),
        "step_height_cm": st.integers(0, 50),
        "has_ramp": st.booleans(),
        "toilet_accessible": st.booleans(),
        "toilet_door_cm": st.integers(40, 300),
        "bay_width_cm": st.integers(150, 600),
        "bay_length_cm": st.integers(300, 1000),
    },
)
EXISTING_TAGS = st.dictionaries(
    st.sampled_from(["entrance:step_count", "width", *sum(PLACE_KEYS.values(), ())]),
    st.sampled_from(["yes", "no", "limited", "0", "3", "0.8", "90 cm", "5.5", "narrow"]),
)


@given(tags=EXISTING_TAGS, category_id=st.sampled_from(CategoryId), all_values=MEASURED_VALUES)
def test_reading_written_tags_returns_same_values(tags, category_id, all_values):
    values = {}
    for group in list_writable_groups(category_id):
        values |= select_group_values(all_values, group)

    read_values = parse_place_values(merge_values(tags, category_id, values), category_id)

    assert {field: read_values.get(field) for field in values} == values


@pytest.mark.parametrize(
    ("tags", "values", "expected"),
    [
        ("", {"door_width_cm": 100}, "entrance:width=1"),
        (
            "",
            {"step_height_cm": 7, "has_ramp": False},
            "entrance:kerb:height=0.07 entrance:ramp=no",
        ),
        ("width=2", {"bay_width_cm": 360}, "width=2 parking_space:width=3.6"),
        ("", {"bay_length_cm": 1000}, "parking_space:length=10"),
        ("entrance:width=0.80", {"door_width_cm": 80}, "entrance:width=0.80"),
        ("entrance:width=4.5", {"door_width_cm": 300}, "entrance:width=4.5"),
        ("door:width=0.7", {"door_width_cm": 80}, "door:width=0.8 entrance:width=0.8"),
        ("entrance:ramp=yes", {"door_width_cm": 80}, "entrance:ramp=yes entrance:width=0.8"),
    ],
)
def test_merge_values_returns_expected_tags(tags, values, expected):
    assert merge_values(parse_tags(tags), CategoryId.SHOP, values) == parse_tags(expected)


@pytest.mark.parametrize(("height_cm", "expected"), [(0, "0"), (2, None), (3, "3")])
def test_merge_values_corrects_step_count_above_height(height_cm, expected):
    tags = merge_values(
        {"entrance:step_count": "3"}, CategoryId.SHOP, {"step_height_cm": height_cm}
    )

    assert tags.get("entrance:step_count") == expected


def test_merge_values_keeps_toilet_door_when_writing_entrance():
    tags = merge_values({"door:width": "0.7"}, CategoryId.TOILET, {"door_width_cm": 90})

    assert tags["door:width"] == "0.7"


@pytest.mark.parametrize("category_id", sorted(CREATABLE_CATEGORIES))
def test_create_place_tags_match_their_category(category_id):
    tags = create_place_tags(category_id, None, "Name")

    assert match_category(tags, is_node=True).category_id == category_id


@pytest.mark.parametrize(
    ("category_id", "function_type", "expected"),
    [
        (CategoryId.BAR, "cafe", "amenity=cafe name=Lumen"),
        (CategoryId.BAR, "Tea room", "amenity=bar name=Lumen"),
        (CategoryId.SHOP, "*", "shop=yes name=Lumen"),
        (CategoryId.TOILET, None, "amenity=toilets"),
    ],
)
def test_create_place_tags_returns_expected_tags(category_id, function_type, expected):
    assert create_place_tags(category_id, function_type, "Lumen") == parse_tags(expected)


def test_create_place_tags_limits_length_and_characters_of_name():
    assert (
        create_place_tags(CategoryId.BAR, None, "A\x07\n" + "b" * 300)["name"] == "A " + "b" * 253
    )
