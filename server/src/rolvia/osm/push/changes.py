"""Reads a place's element from OSM and merges a measurement into it."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from rolvia.geometry import calculate_distance_m
from rolvia.measurements.models import OsmSyncReason
from rolvia.osm.api.client import OsmClient
from rolvia.osm.api.elements import OsmElement
from rolvia.osm.models import OsmLink
from rolvia.osm.push.duplicates import has_possible_duplicate
from rolvia.osm.tags.categories import find_skip_reason, match_category
from rolvia.osm.tags.measurements import OsmValues, parse_place_values
from rolvia.osm.tags.writing import create_place_tags, find_keys_stating_values, merge_values
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place

MAX_NODE_MOVE_M = 30
NEW_NODE_ID = -1


@dataclass(frozen=True)
class Push:
    """A snapshot of the database, so that no row is locked during a request to OSM."""

    place: Place
    link: OsmLink
    measurement_id: UUID
    measured_at: datetime
    values: OsmValues


class Change(NamedTuple):
    element: OsmElement
    needs_upload: bool


class PushStoppedError(Exception):
    def __init__(self, reason: OsmSyncReason) -> None:
        super().__init__(reason)
        self.reason = reason


def _is_same_place(element: OsmElement, place: Place) -> bool:
    match = match_category(element.tags, is_node=element.type == "node")
    if match is None or match.category_id != place.category_id:
        return False
    has_moved = element.point and calculate_distance_m(element.point, place.point) > MAX_NODE_MOVE_M
    return not has_moved and find_skip_reason(element.tags, match.category_id) is None


def _has_newer_value(element: OsmElement, push: Push) -> bool:
    """Return whether the push would replace a value that may have been edited after the survey."""
    if element.timestamp and element.timestamp <= push.measured_at:
        return False
    category_id = CategoryId(push.place.category_id)
    element_values = parse_place_values(element.tags, category_id)
    if any(
        element_values.get(field) not in (value, push.place.osm_values.get(field))
        for field, value in push.values.items()
    ):
        return True
    # Parsed values miss an edit of a secondary key, of the step count, or to a text like `limited`.
    merged_tags = merge_values(element.tags, category_id, push.values)
    replaced_keys = {key for key, text in element.tags.items() if merged_tags.get(key) != text}
    known_keys = find_keys_stating_values(element.tags, category_id, push.place.osm_values)
    return element.version != push.place.osm_version and not replaced_keys <= known_keys


def _prepare_new_node(client: OsmClient, place: Place) -> OsmElement:
    if has_possible_duplicate(client, place):
        raise PushStoppedError(OsmSyncReason.POSSIBLE_DUPLICATE)
    tags = create_place_tags(CategoryId(place.category_id), place.function_type, place.name)
    return OsmElement(type="node", id=NEW_NODE_ID, lat=place.lat, lon=place.lng, tags=tags)


def _read_existing_element(client: OsmClient, osm_id: str, push: Push) -> OsmElement:
    element = client.get_element(osm_id)
    if not _is_same_place(element, push.place):
        raise PushStoppedError(OsmSyncReason.PLACE_CHANGED)
    if _has_newer_value(element, push):
        raise PushStoppedError(OsmSyncReason.NEWER_VALUE_IN_OSM)
    return element


def prepare_change(client: OsmClient, push: Push) -> Change:
    if push.place.osm_id is None:
        element = _prepare_new_node(client, push.place)
    else:
        element = _read_existing_element(client, push.place.osm_id, push)
    tags = merge_values(element.tags, CategoryId(push.place.category_id), push.values)
    return Change(element.model_copy(update={"tags": tags}), needs_upload=tags != element.tags)
