import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from rolvia.measurements.schemas import MeasuredValues
from rolvia.osm.tags.measurements import (
    PLACE_KEYS,
    parse_entrance_node_values,
    parse_place_values,
    parse_step_count,
)
from rolvia.places.categories import CategoryId
from tests.osm.extracts import parse_tags
from tests.osm.strategies import TAG_VALUES, generate_spellings


def parse_values(tags, category_id=CategoryId.SHOP):
    return parse_place_values(parse_tags(tags), category_id)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("entrance:width=0.8 door:width=0.9", 80),
        ("entrance:width=narrow wheelchair:entrance_width=85", 85),
        ("entrance:width=0.11 door:width=0.9", 90),
        ("entrance:width=0.4", 40),
        ("entrance:width=0.39", None),
        ("entrance:width=3.01", 300),
        ("entrance:width=6", 300),
        ("entrance:width=6.01", None),
        ("entrance:width=25", None),
        ("width=0.9", None),
    ],
)
def test_parse_place_values_reads_door_width(tags, expected):
    assert parse_values(tags).get("door_width_cm") == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("entrance:kerb:height=0", 0),
        ("wheelchair:step_height=0.07", 7),
        ("entrance:kerb:height=1 entrance:step_count=5", 50),
        ("entrance:step_count=0", 0),
        ("entrance:step_count=0 entrance:kerb:height=0.02", 2),
        ("entrance:step_count=0 entrance:kerb:height=>3cm", None),
        ("entrance:step_count=1", None),
        ("entrance:step_count=0-1", None),
        ("entrance:step_count=0;several", None),
        ("entrance:step_count=2+ entrance:kerb:height=0", None),
        ("entrance:step_count=1 entrance:kerb:height=0", None),
        ("entrance:step_count=3 entrance:kerb:height=0.02", None),
        ("kerb:height=0.02 height=0.02 step_count=0", None),
    ],
)
def test_parse_place_values_reads_step_height(tags, expected):
    assert parse_values(tags).get("step_height_cm") == expected


@given(text=TAG_VALUES)
@example(text="9" * 5000)
def test_parse_step_count_returns_none_or_non_negative_count_for_any_text(text):
    step_count = parse_step_count(text)

    assert step_count is None or step_count >= 0


@given(
    prefix=st.sampled_from(["", ">", "~", "0-", "1;"]),
    step_count=st.integers(1, 999),
    suffix=st.sampled_from(["", "+", "steps"]),
    data=st.data(),
)
def test_parse_step_count_accepts_any_spelling(prefix, step_count, suffix, data):
    assert parse_step_count(data.draw(generate_spellings(prefix, step_count, suffix))) == step_count


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("entrance:ramp=yes ramp:wheelchair=designated", True),
        ("ramp:wheelchair=no", False),
        ("entrance:ramp=separate", None),
        ("entrance:ramp=yes ramp:wheelchair=no", None),
        ("entrance:ramp=yes ramp:wheelchair=limited", None),
        ("entrance:ramp=yes ramp:portable=yes", None),
        ("ramp=yes", None),
    ],
)
def test_parse_place_values_reads_ramp(tags, expected):
    assert parse_values(tags).get("has_ramp") is expected


def test_parse_place_values_reads_door_width_key_of_toilet_as_toilet_door():
    assert parse_values("door:width=0.9", CategoryId.TOILET) == {"toilet_door_cm": 90}


def test_parse_place_values_ignores_wheelchair_tag():
    assert parse_values("wheelchair=yes", CategoryId.TOILET) == {}


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("amenity=parking parking_space:width=3.6 parking_space:length=6", [360, 600]),
        ("amenity=parking_space width=3.3 length=5.5", [330, 550]),
        ("amenity=parking_space capacity=1 width=3.3 length=11", [330]),
        ("amenity=parking_space capacity=2 width=5 length=6", []),
        ("amenity=parking width=5 length=6", []),
    ],
)
def test_parse_place_values_reads_bay_size(tags, expected):
    assert list(parse_values(tags, CategoryId.PARKING).values()) == expected


def test_parse_place_values_reads_gap_of_obstacle_as_door_width():
    assert parse_values("opening=0.7 width=2", CategoryId.OBSTACLE) == {"door_width_cm": 70}


@pytest.mark.parametrize(
    ("node_tags", "place_tags", "expected"),
    [
        ("width=0.9 kerb:height=0.03", "", {"door_width_cm": 90, "step_height_cm": 3}),
        ("step_count=0", "", {"step_height_cm": 0}),
        ("step_count=2 kerb:height=0", "", {}),
        ("kerb:height=0", "entrance:step_count=2", {}),
        ("", "entrance:step_count=0", {}),
        ("ramp:wheelchair=yes", "ramp:portable=yes", {}),
    ],
)
def test_parse_entrance_node_values_returns_expected_values(node_tags, place_tags, expected):
    assert parse_entrance_node_values(parse_tags(node_tags), parse_tags(place_tags)) == expected


@given(
    tags=st.dictionaries(
        st.sampled_from(["entrance:step_count", "width", *sum(PLACE_KEYS.values(), ())]),
        st.decimals(0, 1000, places=2).map(str) | st.sampled_from(["yes", "no", "0"]) | TAG_VALUES,
    ),
    category_id=st.sampled_from(CategoryId),
)
def test_parse_place_values_returns_valid_measured_values_for_any_tags(tags, category_id):
    values = parse_place_values(tags, category_id)

    assert (
        MeasuredValues.model_validate(values, strict=True).model_dump(exclude_none=True) == values
    )
