import pytest

from rolvia.osm.tags.categories import (
    CATEGORY_BY_TAG,
    TAGS_BY_CATEGORY,
    SkipReason,
    find_skip_reason,
    match_category,
)
from rolvia.places.categories import CategoryId
from tests.osm.extracts import parse_tags


def test_tags_by_category_lists_all_categories_in_order_of_precedence():
    expected = "7 8 10 9 16 3 1 2 15 19 20 21 23 24 5 18 17 12 4 6 22 14 11 13"

    assert list(TAGS_BY_CATEGORY) == [int(category_id) for category_id in expected.split()]


def test_tags_by_category_lists_each_tag_once():
    assert len(CATEGORY_BY_TAG) == sum(map(len, TAGS_BY_CATEGORY.values()))


@pytest.mark.parametrize(
    ("tags", "category_id", "function_type"),
    [
        ("amenity=fast_food", CategoryId.RESTAURANT, "fast_food"),
        ("amenity=cafe;restaurant", CategoryId.BAR, "cafe"),
        ("shop=bakery", CategoryId.FOOD_SHOP, "bakery"),
        ("shop=kites", CategoryId.SHOP, "kites"),
        ("amenity=restaurant tourism=hotel", CategoryId.HOTEL, "hotel"),
        ("healthcare=pharmacy shop=chemist", CategoryId.PHARMACY, "pharmacy"),
        ("healthcare=doctor amenity=doctors", CategoryId.HEALTHCARE, "doctors"),
        ("office=government", CategoryId.PUBLIC_SERVICE, "government"),
        ("disused:shop=books amenity=bar", CategoryId.BAR, "bar"),
        ("tourism=attraction name=Fountain", CategoryId.CULTURE, "attraction"),
        ("tourism=attraction name=Maze leisure=garden", CategoryId.PARK, "garden"),
        ("amenity=parking_space parking_space=disabled", CategoryId.PARKING, "parking_space"),
        ("amenity=parking capacity:disabled=2", CategoryId.PARKING, "parking"),
        ("amenity=parking capacity:disabled=yes", CategoryId.PARKING, "parking"),
        ("amenity=parking access:disabled=designated", CategoryId.PARKING, "parking"),
        ("amenity=parking tourism=viewpoint", CategoryId.VIEWPOINT, "viewpoint"),
        ("barrier=stile", CategoryId.OBSTACLE, "stile"),
    ],
)
def test_match_category_returns_first_match(tags, category_id, function_type):
    assert match_category(parse_tags(tags), is_node=True) == (category_id, function_type)


@pytest.mark.parametrize(
    "tags",
    [
        "shop=vacant",
        "shop=no",
        "office=closed",
        "was:amenity=cafe",
        "tourism=attraction",
        "public_transport=platform",
        "barrier=bollard",
        "amenity=parking",
        "amenity=parking capacity:disabled=0",
        "amenity=parking capacity:disabled=no",
    ],
)
def test_match_category_returns_none_without_match(tags):
    assert match_category(parse_tags(tags), is_node=True) is None


def test_match_category_returns_none_for_obstacle_way():
    assert match_category({"barrier": "log"}, is_node=False) is None


@pytest.mark.parametrize(
    ("tags", "category_id", "expected"),
    [
        ("access=private", CategoryId.TOILET, SkipReason.PRIVATE),
        ("access=no disabled=yes", CategoryId.TOILET, SkipReason.PRIVATE),
        ("access=private capacity:disabled=2", CategoryId.PARKING, SkipReason.PRIVATE),
        ("access=no disabled=designated", CategoryId.PARKING, None),
        ("access=customers", CategoryId.TOILET, None),
        ("disused=yes", CategoryId.STATION, SkipReason.DISUSED),
        ("abandoned=yes", CategoryId.STATION, SkipReason.DISUSED),
    ],
)
def test_find_skip_reason_returns_expected_reason(tags, category_id, expected):
    assert find_skip_reason(parse_tags(tags), category_id) == expected
