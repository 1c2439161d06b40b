"""Reads the tags that describe a place and never change its measurements."""

import re

from rolvia.osm.tags.values import Tags, get_first_text, get_primary_value
from rolvia.places.categories import CategoryId
from rolvia.places.models import OsmWheelchairTag
from rolvia.schemas import LANGUAGES, LocalizedText

# Text columns of Place. The first key that is present wins.
_KEYS_BY_COLUMN = {
    "opening_hours": ("opening_hours",),
    "food_type": ("cuisine",),
    "phone": ("phone", "contact:phone"),
    "website": ("website", "contact:website"),
}
_NAME_KEYS = ("name", "brand", "operator")
LOCALIZED_NAME_KEYS = {language: f"name:{language}" for language in LANGUAGES}

_DESCRIPTION_VARIANT_PREFIX = "wheelchair:description:"
_COMMON_DETAIL_KEYS = (
    "wheelchair:description",
    "wheelchair:turning_circle",
    # These describe a toilet, which a place of any category can have.
    "toilets:access",
    "toilets:position",
    "centralkey",
    "changing_table",
)
_DETAIL_KEYS_BY_CATEGORY = {
    CategoryId.TOILET: ("fee", "access"),
    CategoryId.PARKING: ("maxheight", "parking", "description"),
    CategoryId.BENCH: ("backrest", "armrest"),
}

_WHEELCHAIR_TAGS = {
    "yes": OsmWheelchairTag.YES,
    "designated": OsmWheelchairTag.YES,
    "limited": OsmWheelchairTag.LIMITED,
    "no": OsmWheelchairTag.NO,
}
_BELGIAN_POSTAL_CODE_PATTERN = re.compile("(?:BE?[- ]?)?([1-9][0-9]{3})")


def parse_name(tags: Tags) -> str:
    return get_first_text(tags, _NAME_KEYS) or ""


def parse_localized_names(tags: Tags) -> LocalizedText:
    return {
        language: name
        for language, key in LOCALIZED_NAME_KEYS.items()
        if (name := tags.get(key, "").strip())
    }


def parse_alternative_names(tags: Tags) -> list[str]:
    return [name.strip() for name in tags.get("alt_name", "").split(";") if name.strip()]


def parse_text_columns(tags: Tags) -> dict[str, str | None]:
    return {column: get_first_text(tags, keys) for column, keys in _KEYS_BY_COLUMN.items()}


def select_details(tags: Tags, category_id: CategoryId) -> dict[str, str]:
    keys = _COMMON_DETAIL_KEYS + _DETAIL_KEYS_BY_CATEGORY.get(category_id, ())
    return {
        key: value
        for key, value in tags.items()
        if key in keys or key.startswith(_DESCRIPTION_VARIANT_PREFIX)
    }


def parse_wheelchair_tag(tags: Tags) -> OsmWheelchairTag | None:
    return _WHEELCHAIR_TAGS.get(tags.get("wheelchair", "").strip().lower())


def parse_postal_code(tags: Tags, key: str) -> str | None:
    """Return the value of key if it is a Belgian postal code."""
    if key not in tags:
        return None
    match = _BELGIAN_POSTAL_CODE_PATTERN.fullmatch(get_primary_value(tags, key))
    return match[1] if match else None
