"""Turns measured values and new places into tags."""

import re

from rolvia.osm.tags.categories import TAGS_BY_CATEGORY, WILDCARD
from rolvia.osm.tags.measurements import (
    PLACE_KEYS,
    STEP_COUNT_KEY,
    TOILET_KEYS,
    KeysByField,
    OsmValues,
    parse_field_value,
    parse_step_count,
)
from rolvia.osm.tags.values import Tags
from rolvia.places.categories import CategoryId

MAX_TAG_LENGTH = 255

# The other categories are too broad to choose a tag for a new node.
CREATABLE_CATEGORIES = frozenset(
    {
        CategoryId.RESTAURANT,
        CategoryId.BAR,
        CategoryId.MUSEUM,
        CategoryId.TOILET,
        CategoryId.SHOP,
        CategoryId.PARKING,
        CategoryId.HOSPITAL,
        CategoryId.PHARMACY,
        CategoryId.COMPANY,
        CategoryId.FOOD_SHOP,
        CategoryId.HOTEL,
        CategoryId.PLACE_OF_WORSHIP,
    }
)
_UNNAMED_CATEGORIES = (CategoryId.TOILET, CategoryId.PARKING)
_WHITESPACE_OR_CONTROL_PATTERN = re.compile(r"[\s\x00-\x1f\x7f\ufffe\uffff]+")


def list_writable_groups(category_id: CategoryId) -> tuple[str, ...]:
    """Return the keys of FIELDS_BY_GROUP for which category_id has established tags."""
    if category_id is CategoryId.PARKING:
        return ("bay",)
    return ("entrance", "toilet") if category_id.has_entrance else ()


def format_tag_text(text: str) -> str:
    """Return text within OSM's limits on the length and characters of a tag value."""
    return _WHITESPACE_OR_CONTROL_PATTERN.sub(" ", text).strip()[:MAX_TAG_LENGTH]


def _format_value(value: int | bool) -> str:
    if isinstance(value, bool):
        return "yes" if value else "no"
    return f"{value / 100:g}"


def _get_keys_by_field(category_id: CategoryId) -> KeysByField:
    return TOILET_KEYS if category_id is CategoryId.TOILET else PLACE_KEYS


def merge_values(tags: Tags, category_id: CategoryId, values: OsmValues) -> dict[str, str]:
    """Return tags with values written into them. A tag that already means its value stays."""
    merged_tags = dict(tags)
    for field, value in values.items():
        primary_key, *other_keys = _get_keys_by_field(category_id)[field]
        for key in [primary_key, *(key for key in other_keys if key in tags)]:
            if parse_field_value(field, tags.get(key, "")) != value:
                merged_tags[key] = _format_value(value)

    # A step count above the height in cm would cancel that height on the next import.
    height_cm = values.get("step_height_cm")
    step_count = parse_step_count(tags.get(STEP_COUNT_KEY, ""))
    if height_cm is not None and step_count is not None and step_count > height_cm:
        if height_cm == 0:
            merged_tags[STEP_COUNT_KEY] = "0"
        else:
            del merged_tags[STEP_COUNT_KEY]
    return merged_tags


def find_keys_stating_values(tags: Tags, category_id: CategoryId, values: OsmValues) -> set[str]:
    """Return the keys of tags whose text means the value that their field has in values."""
    return {
        key
        for field, value in values.items()
        for key in _get_keys_by_field(category_id)[field]
        if parse_field_value(field, tags.get(key, "")) == value
    }


def create_place_tags(category_id: CategoryId, function_type: str | None, name: str) -> Tags:
    """Return the tags of a new node, without its measurement."""
    category_tags = [tag for tag in TAGS_BY_CATEGORY[category_id] if tag[1] != WILDCARD]
    key, value = next((tag for tag in category_tags if tag[1] == function_type), category_tags[0])
    tags = {key: value}
    if category_id is CategoryId.PARKING:
        tags["parking_space"] = "disabled"
    if category_id not in _UNNAMED_CATEGORIES and (name := format_tag_text(name)):
        tags["name"] = name
    return tags
