import pytest
from hypothesis import given
from hypothesis import strategies as st
from pyproj import Geod

from rolvia.errors import InvalidInputError
from rolvia.geometry import WORLD_BBOX, Point, calculate_distance_m, parse_bbox, parse_point

belgian_points = st.builds(Point, st.floats(49.5, 51.5), st.floats(2.5, 6.4))
coordinate_texts = st.floats().map(str) | st.floats(-90, 90).map(str) | st.text(max_size=4)


def test_parse_bbox_names_the_value_count():
    with pytest.raises(InvalidInputError, match="bbox must have 4 values, got 3"):
        parse_bbox("1,2,3")


def test_parse_bbox_ignores_spaces():
    assert parse_bbox(" 4.3, 50.8 ,4.4,50.9 ") == (4.3, 50.8, 4.4, 50.9)


@given(st.lists(coordinate_texts, min_size=4, max_size=4).map(",".join))
def test_parse_bbox_returns_a_valid_bbox_or_raises_invalid_input(text):
    try:
        bbox = parse_bbox(text)
    except InvalidInputError:
        return
    assert WORLD_BBOX.contains_point(bbox.center)


@given(st.lists(coordinate_texts, max_size=3).map(",".join))
def test_parse_point_returns_a_valid_point_or_raises_invalid_input(text):
    try:
        point = parse_point(text, "from")
    except InvalidInputError:
        return
    assert WORLD_BBOX.contains_point(point)


@given(belgian_points, belgian_points)
def test_calculate_distance_m_is_close_to_the_geodesic(start, end):
    _, _, expected = Geod(ellps="WGS84").inv(start.lng, start.lat, end.lng, end.lat)

    assert calculate_distance_m(start, end) == pytest.approx(expected, rel=0.005, abs=0.01)
