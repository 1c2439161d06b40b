"""Reads the fields of MeasuredValues from the tags of a place or of its entrance node."""

import re
from collections.abc import Callable, Mapping

from pydantic import ValidationError

from rolvia.measurements.schemas import FIELDS_BY_GROUP, MeasuredValues
from rolvia.osm.lengths import parse_barrier_gap_cm, parse_height_cm, parse_width_cm
from rolvia.osm.tags.values import Tags, get_primary_value, parse_boolean
from rolvia.places.categories import CategoryId

# The known fields of MeasuredValues, by name: the format of Place.osm_values.
OsmValues = dict[str, int | bool]
KeysByField = Mapping[str, tuple[str, ...]]

# In each of these tables, the first key with a usable value wins.
PLACE_KEYS: KeysByField = {
    "door_width_cm": ("entrance:width", "wheelchair:entrance_width", "door:width"),
    "step_height_cm": ("entrance:kerb:height", "wheelchair:step_height"),
    "has_ramp": ("entrance:ramp", "ramp:wheelchair"),
    "toilet_accessible": ("toilets:wheelchair",),
    "toilet_door_cm": ("toilets:wheelchair:door_width", "toilets:door:width"),
    "bay_width_cm": ("parking_space:width",),
    "bay_length_cm": ("parking_space:length",),
}
TOILET_KEYS: KeysByField = {
    **PLACE_KEYS,
    "door_width_cm": ("entrance:width", "wheelchair:entrance_width"),
    "toilet_door_cm": (*PLACE_KEYS["toilet_door_cm"], "door:width"),
}
_SINGLE_BAY_KEYS: KeysByField = {
    **PLACE_KEYS,
    "bay_width_cm": (*PLACE_KEYS["bay_width_cm"], "width"),
    "bay_length_cm": (*PLACE_KEYS["bay_length_cm"], "length"),
}
_ENTRANCE_NODE_KEYS: KeysByField = {
    "door_width_cm": ("entrance:width", "door:width", "maxwidth:physical", "width"),
    "step_height_cm": (*PLACE_KEYS["step_height_cm"], "kerb:height"),
    "has_ramp": PLACE_KEYS["has_ramp"],
}
STEP_COUNT_KEY = "entrance:step_count"
_PORTABLE_RAMP_KEY = "ramp:portable"

_PARSERS_BY_FIELD: Mapping[str, Callable[[str], int | bool | None]] = {
    "door_width_cm": parse_width_cm,
    "step_height_cm": parse_height_cm,
    "has_ramp": parse_boolean,
    "toilet_accessible": parse_boolean,
    "toilet_door_cm": parse_width_cm,
    "bay_width_cm": parse_width_cm,
    "bay_length_cm": parse_width_cm,
}
# A value in (maximum, limit] is stored as maximum, which gives every profile the same fit.
_CLAMP_INTERVALS_CM = {
    "door_width_cm": (300, 600),
    "toilet_door_cm": (300, 600),
    "step_height_cm": (50, float("inf")),
}


def _apply_range(field: str, value: int | None) -> int | None:
    if value is not None and field in _CLAMP_INTERVALS_CM:
        maximum, limit = _CLAMP_INTERVALS_CM[field]
        value = maximum if maximum < value <= limit else value
    try:
        MeasuredValues.model_validate({field: value})
    except ValidationError:
        return None
    return value


def parse_field_value(field: str, text: str) -> int | bool | None:
    return _apply_range(field, _PARSERS_BY_FIELD[field](text))


def _parse_fields(tags: Tags, keys_by_field: KeysByField) -> OsmValues:
    values: OsmValues = {}
    for field, keys in keys_by_field.items():
        for key in keys:
            value = parse_field_value(field, tags[key]) if key in tags else None
            if value is not None:
                values.setdefault(field, value)
    return values


def parse_step_count(text: str) -> int | None:
    """Return the highest number in text, such as `2-3` or `2+`. Only a plain zero gives 0."""
    counts = [int(digits) for digits in re.findall(r"\d{1,6}", text)]
    if any(counts):
        return max(counts)
    return 0 if text.strip().isdecimal() else None


def _parse_consistent_fields(
    tags: Tags, keys_by_field: KeysByField, *, step_count: int | None, has_portable_ramp: bool
) -> OsmValues:
    """Parse the fields, without a step or ramp that other tags contradict."""
    values = _parse_fields(tags, keys_by_field)
    if step_count == 0 and not any(key in tags for key in keys_by_field["step_height_cm"]):
        values["step_height_cm"] = 0
    if step_count and values.get("step_height_cm", 0) < step_count:
        values.pop("step_height_cm", None)
    ramp_values = {parse_boolean(tags[key]) for key in keys_by_field["has_ramp"] if key in tags}
    if has_portable_ramp or len(ramp_values) > 1:
        values.pop("has_ramp", None)
    return values


def _select_keys(tags: Tags, category_id: CategoryId) -> KeysByField:
    if category_id is CategoryId.TOILET:
        return TOILET_KEYS
    if get_primary_value(tags, "amenity") == "parking_space" and tags.get("capacity", "1") == "1":
        return _SINGLE_BAY_KEYS
    return PLACE_KEYS


def parse_place_values(tags: Tags, category_id: CategoryId) -> OsmValues:
    """Return the values that a place's own element states."""
    values = _parse_consistent_fields(
        tags,
        _select_keys(tags, category_id),
        step_count=parse_step_count(tags.get(STEP_COUNT_KEY, "")),
        has_portable_ramp=tags.get(_PORTABLE_RAMP_KEY) == "yes",
    )
    if category_id is CategoryId.OBSTACLE:
        values.pop("door_width_cm", None)
        if gap_cm := _apply_range("door_width_cm", parse_barrier_gap_cm(tags)):
            values["door_width_cm"] = gap_cm
    return values


def parse_entrance_node_values(node_tags: Tags, place_tags: Tags) -> OsmValues:
    """Return the entrance values of node_tags. place_tags can cancel a value, never supply one."""
    step_counts = [
        parse_step_count(node_tags.get(STEP_COUNT_KEY, "")),
        parse_step_count(node_tags.get("step_count", "")),
        parse_step_count(place_tags.get(STEP_COUNT_KEY, "")) or None,
    ]
    portable_ramp_values = (node_tags.get(_PORTABLE_RAMP_KEY), place_tags.get(_PORTABLE_RAMP_KEY))
    return _parse_consistent_fields(
        node_tags,
        _ENTRANCE_NODE_KEYS,
        step_count=max((count for count in step_counts if count is not None), default=None),
        has_portable_ramp="yes" in portable_ramp_values,
    )


def select_group_values(values: OsmValues, group: str) -> OsmValues:
    """Return the part of values that belongs to group, a key of FIELDS_BY_GROUP."""
    return {field: values[field] for field in FIELDS_BY_GROUP[group] if field in values}
