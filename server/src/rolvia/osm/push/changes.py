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
from rolvia.osm.tags.values import Tags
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


def _predates_survey(element: OsmElement, push: Push) -> bool:
    return element.timestamp is not None and element.timestamp <= push.measured_at


def _fetch_tags_at_survey(client: OsmClient, osm_id: str, push: Push) -> Tags:
    versions = [row for row in client.list_element_versions(osm_id) if _predates_survey(row, push)]
    return max(versions, key=lambda row: row.version).tags if versions else {}


def _has_newer_value(client: OsmClient, element: OsmElement, push: Push) -> bool:
    """Return whether the push would replace a value that may have been edited after the survey."""
    if _predates_survey(element, push):
        return False
    tags, stored_values = element.tags, push.place.osm_values
    category_id = CategoryId(push.place.category_id)
    element_values = parse_place_values(tags, category_id)
    if any(
        element_values.get(field) not in (None, value, stored_values.get(field))
        for field, value in push.values.items()
    ):
        return True

    # Parsed values miss a removal, and an edit of a secondary key, of the step count, or to a text
    # like `limited`. Only the element's history dates those.
    changed_keys = {
        key for key, _ in tags.items() ^ merge_values(tags, category_id, push.values).items()
    }
    undated_keys = changed_keys - find_keys_stating_values(tags, category_id, stored_values)
    if not undated_keys:
        return False
    survey_tags = _fetch_tags_at_survey(client, element.osm_id, push)
    return any(tags.get(key) != survey_tags.get(key) for key in undated_keys)


def _prepare_new_node(client: OsmClient, place: Place) -> OsmElement:
    if has_possible_duplicate(client, place):
        raise PushStoppedError(OsmSyncReason.POSSIBLE_DUPLICATE)
    tags = create_place_tags(CategoryId(place.category_id), place.function_type, place.name)
    return OsmElement(type="node", id=NEW_NODE_ID, lat=place.lat, lon=place.lng, tags=tags)


def _read_existing_element(client: OsmClient, osm_id: str, push: Push) -> OsmElement:
    element = client.get_element(osm_id)
    if not _is_same_place(element, push.place):
        raise PushStoppedError(OsmSyncReason.PLACE_CHANGED)
    if _has_newer_value(client, element, push):
        raise PushStoppedError(OsmSyncReason.NEWER_VALUE_IN_OSM)
    return element


def prepare_change(client: OsmClient, push: Push) -> Change:
    if push.place.osm_id is None:
        element = _prepare_new_node(client, push.place)
    else:
        element = _read_existing_element(client, push.place.osm_id, push)
    tags = merge_values(element.tags, CategoryId(push.place.category_id), push.values)
    return Change(element.model_copy(update={"tags": tags}), needs_upload=tags != element.tags)
