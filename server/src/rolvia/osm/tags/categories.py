"""Which OSM elements are places, and of which category."""

import re
from enum import StrEnum
from typing import NamedTuple

from rolvia.osm.tags.values import (
    Tags,
    get_primary_value,
    is_private,
    matches_wildcard,
    parse_boolean,
)
from rolvia.places.categories import CategoryId

WILDCARD = "*"
ATTRACTION_TAG = ("tourism", "attraction")


def _list_tags(**values_by_key: str) -> list[tuple[str, str]]:
    return [(key, value) for key, values in values_by_key.items() for value in values.split()]


# In order of precedence: an element gets the first category that one of its tags matches.
TAGS_BY_CATEGORY = {
    CategoryId.HOSPITAL: _list_tags(amenity="hospital", healthcare="hospital"),
    CategoryId.PHARMACY: _list_tags(amenity="pharmacy", healthcare="pharmacy"),
    CategoryId.STATION: _list_tags(railway="station halt", amenity="bus_station"),
    CategoryId.TRANSIT_STOP: _list_tags(
        highway="bus_stop", railway="tram_stop", amenity="ferry_terminal"
    ),
    CategoryId.HOTEL: _list_tags(tourism="hotel hostel guest_house motel apartment"),
    CategoryId.MUSEUM: _list_tags(tourism="museum gallery"),
    CategoryId.RESTAURANT: _list_tags(amenity="restaurant fast_food food_court ice_cream"),
    CategoryId.BAR: _list_tags(amenity="bar pub cafe biergarten nightclub"),
    CategoryId.FOOD_SHOP: _list_tags(
        shop="food supermarket convenience bakery pastry butcher greengrocer deli cheese chocolate"
        " confectionery seafood beverages alcohol wine farm health_food frozen_food"
    ),
    CategoryId.PUBLIC_SERVICE: _list_tags(
        amenity="townhall post_office police courthouse", office="government diplomatic"
    ),
    CategoryId.CULTURE: _list_tags(
        amenity="theatre cinema library arts_centre community_centre social_centre events_venue"
        " conference_centre exhibition_centre casino",
        tourism="zoo aquarium theme_park",
        leisure="escape_game amusement_arcade",
    ),
    CategoryId.SPORT: _list_tags(
        leisure="sports_centre sports_hall fitness_centre stadium water_park ice_rink"
        " bowling_alley sauna",
        amenity="public_bath",
    ),
    CategoryId.EDUCATION: _list_tags(
        amenity="school college university kindergarten childcare music_school language_school"
        " driving_school"
    ),
    CategoryId.PLACE_OF_WORSHIP: _list_tags(amenity="place_of_worship"),
    CategoryId.SHOP: _list_tags(shop="yes *", amenity="fuel marketplace"),
    CategoryId.HEALTHCARE: _list_tags(
        amenity="doctors dentist clinic nursing_home social_facility", healthcare="*"
    ),
    CategoryId.BANK: _list_tags(amenity="bank atm bureau_de_change money_transfer"),
    CategoryId.COMPANY: _list_tags(
        office="company *", craft="*", amenity="coworking_space veterinary car_rental"
    ),
    CategoryId.TOILET: _list_tags(amenity="toilets"),
    CategoryId.PARKING: _list_tags(amenity="parking_space parking"),
    CategoryId.PARK: _list_tags(leisure="park playground garden nature_reserve dog_park"),
    CategoryId.VIEWPOINT: _list_tags(tourism="viewpoint"),
    CategoryId.BENCH: _list_tags(amenity="bench", leisure="picnic_table"),
    CategoryId.OBSTACLE: _list_tags(
        barrier="cycle_barrier stile kissing_gate turnstile full-height_turnstile log",
        obstacle="*",
    ),
}
CATEGORIES_REQUIRING_NAME_OR_MEASUREMENT = frozenset(
    {CategoryId.COMPANY, CategoryId.SPORT, CategoryId.PARK, CategoryId.EDUCATION}
)

CATEGORY_BY_TAG = {tag: category for category, tags in TAGS_BY_CATEGORY.items() for tag in tags}
_PRECEDENCE_BY_TAG = {tag: index for index, tag in enumerate(CATEGORY_BY_TAG)}
_CATEGORY_KEYS = frozenset(key for key, _ in CATEGORY_BY_TAG)


class CategoryMatch(NamedTuple):
    category_id: CategoryId
    function_type: str


class SkipReason(StrEnum):
    PRIVATE = "private"
    DISUSED = "disused or abandoned"
    UNNAMED = "neither a name nor a measurement"
    INCOMPLETE_GEOMETRY = "incomplete geometry"


def _is_reserved_for_disabled(tags: Tags) -> bool:
    return any(parse_boolean(tags.get(key)) for key in ("disabled", "access:disabled"))


def _has_disabled_bay(tags: Tags) -> bool:
    return (
        get_primary_value(tags, "parking_space") == "disabled"
        or bool(re.fullmatch("yes|0*[1-9][0-9]*", get_primary_value(tags, "capacity:disabled")))
        or _is_reserved_for_disabled(tags)
    )


def _meets_category_condition(category_id: CategoryId, tags: Tags, *, is_node: bool) -> bool:
    if category_id is CategoryId.PARKING:
        return _has_disabled_bay(tags)
    return is_node or category_id is not CategoryId.OBSTACLE


def match_category(tags: Tags, *, is_node: bool) -> CategoryMatch | None:
    matches_by_precedence = {}
    for key in _CATEGORY_KEYS.intersection(tags):
        value = get_primary_value(tags, key)
        for tag in [(key, value), (key, WILDCARD)] if matches_wildcard(value) else []:
            category_id = CATEGORY_BY_TAG.get(tag)
            if category_id and _meets_category_condition(category_id, tags, is_node=is_node):
                matches_by_precedence[_PRECEDENCE_BY_TAG[tag]] = CategoryMatch(category_id, value)
    if matches_by_precedence:
        return matches_by_precedence[min(matches_by_precedence)]
    key, value = ATTRACTION_TAG
    if get_primary_value(tags, key) == value and tags.get("name"):
        return CategoryMatch(CategoryId.CULTURE, value)
    return None


def find_skip_reason(tags: Tags, category_id: CategoryId) -> SkipReason | None:
    """Return why the public cannot visit an element that matched category_id, if so."""
    is_reserved_bay = category_id is CategoryId.PARKING and _is_reserved_for_disabled(tags)
    if is_private(tags) and not is_reserved_bay:
        return SkipReason.PRIVATE
    if "yes" in (tags.get("disused"), tags.get("abandoned")):
        return SkipReason.DISUSED
    return None
