from hypothesis import given
from hypothesis import strategies as st

from rolvia.geometry import Point, create_bbox_around
from rolvia.search.regions import find_region, list_nearest_regions


@given(st.builds(Point, st.floats(-52, 52), st.floats(-10, 10)))
def test_list_nearest_regions_covers_5_km_around_point(point):
    bbox = create_bbox_around(point, 5000)
    corners = [Point(bbox.min_lat, bbox.min_lng), Point(bbox.max_lat, bbox.max_lng)]

    assert set(map(find_region, corners)) <= set(list_nearest_regions(point))
