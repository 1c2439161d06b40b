"""Properties of the path from tag values to search costs."""

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter

from rolvia.routing.attributes import UNKNOWN_KERB, Attributes, Kerb, KerbAccuracy
from rolvia.routing.building.node_tags import KERBS_BY_TYPE, RAISED_KERB, parse_kerb, parse_node
from rolvia.routing.building.tag_values import UNLIMITED_WIDTH_CM, normalize_tags
from rolvia.routing.building.way_tags import WAY_KEYS, parse_way
from rolvia.routing.costs import build_cost_table
from rolvia.routing.service import DEFAULT_PROFILE

MAX_OSM_VALUE_LENGTH = 255
NUMERIC_KEYS = (
    *("incline", "step_count", "step:height", "kerb:height", "height"),
    *("width", "maxwidth:physical", "door:width", "opening"),
)
ATTRIBUTES_ADAPTER = TypeAdapter(Attributes)

arbitrary_values = st.text(max_size=MAX_OSM_VALUE_LENGTH)
number_tokens = st.sampled_from([*"0139.,;:-<>=%°'\" m²٣", "cm", "e9", "nan", "inf", "9" * 250])
numeric_values = st.lists(number_tokens, max_size=4).map(
    lambda tokens: "".join(tokens)[:MAX_OSM_VALUE_LENGTH]
)
arbitrary_tags = st.lists(
    st.tuples(st.sampled_from(sorted(WAY_KEYS)), arbitrary_values)
    | st.tuples(st.sampled_from(NUMERIC_KEYS), numeric_values)
).map(normalize_tags)
spaces = st.text(" ", max_size=2)


@st.composite
def draw_attributes(draw):
    """Return the attributes of a way and of a node that have the same arbitrary tags."""
    tags = draw(arbitrary_tags) | {"highway": draw(st.sampled_from(["path", "steps", "elevator"]))}
    way = parse_way({"path": "crossing"} | tags)
    return [way.attributes, parse_node({"barrier": "kerb"} | tags).attributes]


@st.composite
def draw_spelling(draw, number, unit):
    """Return number and unit with any case, spaces and decimal separator."""
    digits = str(number).replace(".", draw(st.sampled_from(".,")))
    unit = draw(st.sampled_from([unit, unit.upper(), unit.title()]))
    return f"{draw(spaces)}{digits}{draw(spaces)}{unit}{draw(spaces)}"


def draw_length(data, length_cm):
    units = [(length_cm, "cm"), (length_cm / 100, "m"), (length_cm / 100, "")]
    return data.draw(st.one_of([draw_spelling(number, unit) for number, unit in units]))


def parse_path_attributes(key, value):
    return parse_way(normalize_tags([("highway", "path"), (key, value)])).attributes


def parse_kerb_value(key, value):
    return parse_kerb(normalize_tags([(key, value)]))


@given(draw_attributes())
def test_any_tag_values_produce_finite_costs(attribute_table):
    assert np.isfinite(build_cost_table(attribute_table, DEFAULT_PROFILE)).all()


@given(draw_attributes())
def test_any_attributes_round_trip_through_json(attribute_table):
    documents = map(ATTRIBUTES_ADAPTER.dump_json, attribute_table)

    assert list(map(ATTRIBUTES_ADAPTER.validate_json, documents)) == attribute_table


@given(arbitrary_values | numeric_values)
def test_steps_without_a_height_block_with_any_step_count(step_count):
    way = parse_way({"highway": "steps", "step_count": step_count})

    assert build_cost_table([way.attributes], DEFAULT_PROFILE).is_blocking[0]


@given(st.text(st.characters(exclude_characters="0123456789")))
def test_kerb_height_without_a_digit_is_unknown(text):
    assert parse_kerb_value("kerb:height", text) == UNKNOWN_KERB


@given(st.lists(st.sampled_from(list(KERBS_BY_TYPE)) | arbitrary_values), st.data())
def test_kerb_list_that_includes_raised_is_raised(other_values, data):
    values = data.draw(st.permutations([*other_values, " Raised "]))

    assert parse_kerb_value("kerb", ";".join(values)) == RAISED_KERB


@given(st.integers(0, 50), st.data())
def test_kerb_height_is_independent_of_its_spelling(height_cm, data):
    kerb = parse_kerb_value("kerb:height", draw_length(data, height_cm))

    assert kerb == Kerb(height_cm, KerbAccuracy.MEASURED)


@given(st.integers(0, 50), st.data())
def test_kerb_exceeds_its_lower_bound(height_cm, data):
    kerb = parse_kerb_value("kerb:height", f" >{draw_length(data, height_cm)}")

    assert kerb.height_cm > height_cm


@given(st.integers(1, UNLIMITED_WIDTH_CM - 1), st.data())
def test_width_is_independent_of_its_spelling(width_cm, data):
    assert parse_path_attributes("width", draw_length(data, width_cm)).width_cm == width_cm


@pytest.mark.parametrize("unit", ["%", "°"])
@given(st.decimals(-45, 45, places=1), st.data())
def test_incline_is_independent_of_its_spelling(unit, incline, data):
    attributes = parse_path_attributes("incline", data.draw(draw_spelling(incline, unit)))

    assert attributes == parse_path_attributes("incline", f"{abs(incline)}{unit}")
