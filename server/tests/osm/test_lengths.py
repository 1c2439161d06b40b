import math
from decimal import Decimal

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from rolvia.osm.lengths import (
    parse_barrier_gap_cm,
    parse_height_cm,
    parse_incline_percent,
    parse_width_cm,
)
from tests.osm.strategies import TAG_VALUES, generate_spellings

LENGTH_CASES = [
    (["0.8", "0,8", ".8", "0.8m", "0.80 m", " 0.8 M "], 80, 80),
    (["80 cm", "80cm", "80 CM", "80 centimeters", "800 mm", "80\u00a0cm"], 80, 80),
    (["0.785", "78,5 cm"], 78, 79),
    (["2'6\"", '30"', "30 in"], 76, 77),
    (["80"], 80, 80),
    (["3"], 300, 3),
    (["1"], 100, 100),
    (["1.2"], 120, 120),
    (["2.0"], 200, 200),
    (["0.07"], 7, 7),
    (["0.58"], 58, 58),
    (["0", "0.0"], None, 0),
    (["0.8-0.9", "80-90 cm", "0.9;0.8", "0.8 m - 90 cm"], 80, 90),
    (["1-3 cm"], 1, 3),
    (["0-3"], None, 3),
    (["35-80"], None, 80),
    (["1-3"], 100, None),
    (["0.8000000000000002"], 80, 81),
    (["0.74" + "9" * 30, "9" * 30], None, None),
    (["<3 cm", "<=0.03"], None, 3),
    ([">90 cm", "> 0.9"], 90, None),
    (["~0.8", "-1", "5c", "narrow", "yes", "nan", "1e2", "0.8;narrow", "", None], None, None),
]
MM_PER_UNIT = {"mm": 1, "cm": 10, "centimetres": 10, "m": 1000, "meter": 1000}


@pytest.mark.parametrize(
    ("text", "expected"), [(text, width) for texts, width, _ in LENGTH_CASES for text in texts]
)
def test_parse_width_cm_returns_expected_value(text, expected):
    assert parse_width_cm(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"), [(text, height) for texts, _, height in LENGTH_CASES for text in texts]
)
def test_parse_height_cm_returns_expected_value(text, expected):
    assert parse_height_cm(text) == expected


def test_parse_width_cm_keeps_bare_number_in_metres_on_way():
    assert parse_width_cm("80", is_way=True) == 8000


@given(length_mm=st.integers(10, 9999), unit=st.sampled_from(list(MM_PER_UNIT)), data=st.data())
def test_parse_width_cm_rounds_any_spelling_down(length_mm, unit, data):
    text = data.draw(generate_spellings(Decimal(length_mm) / MM_PER_UNIT[unit], unit))

    assert parse_width_cm(text) == length_mm // 10


@given(length_mm=st.integers(0, 9999), unit=st.sampled_from(list(MM_PER_UNIT)), data=st.data())
def test_parse_height_cm_rounds_any_spelling_up(length_mm, unit, data):
    text = data.draw(generate_spellings(Decimal(length_mm) / MM_PER_UNIT[unit], unit))

    assert parse_height_cm(text) == (length_mm + 9) // 10


@given(lengths_cm=st.lists(st.integers(1, 999), min_size=1, max_size=4))
def test_length_parsers_return_worst_value_of_list(lengths_cm):
    text = ";".join(map(str, lengths_cm)) + " cm"

    assert (parse_width_cm(text), parse_height_cm(text)) == (min(lengths_cm), max(lengths_cm))


@pytest.mark.parametrize("parse", [parse_width_cm, parse_height_cm, parse_incline_percent])
@given(text=TAG_VALUES)
@example(text="9" * 400)
def test_parser_returns_none_or_finite_non_negative_number_for_any_text(parse, text):
    value = parse(text)

    assert value is None or 0 <= value < math.inf


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[(text, 10) for text in ["10%", "-10 %", "10", "up/down_10%"]],
        ("5°", 8.75),
        ("4,9%", 4.9),
        ("5-8%", 8),
        ("1:12", 8.33),
        *[(text, 0) for text in ["0", "0%", "flat", "no"]],
        *[(text, None) for text in ["up", "down", "yes", "steep", "1:0", "90°", None]],
    ],
)
def test_parse_incline_percent_returns_expected_value(text, expected):
    assert parse_incline_percent(text) == expected


@given(
    prefix_tokens=st.sampled_from([[], ["-"], ["+"], [0, "-"], [0, "%", "-"]]),
    percent=st.decimals(0, 100, places=1),
    unit=st.sampled_from(["", "%"]),
    data=st.data(),
)
def test_parse_incline_percent_accepts_any_spelling(prefix_tokens, percent, unit, data):
    text = data.draw(generate_spellings(*prefix_tokens, percent, unit))

    assert parse_incline_percent(text) == float(percent)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"barrier": "cycle_barrier", "opening": "0.9", "spacing": "0.7", "width": "2"}, 70),
        ({"barrier": "gate", "width": "1.1", "maxwidth": "narrow"}, 110),
        ({"barrier": "bollard", "width": "0.2", "maxwidth:physical": "1.2"}, 120),
        ({"barrier": "block", "width": "0.5"}, None),
    ],
)
def test_parse_barrier_gap_cm_returns_smallest_gap(tags, expected):
    assert parse_barrier_gap_cm(tags) == expected
