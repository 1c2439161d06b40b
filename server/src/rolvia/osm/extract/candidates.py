"""Finds the elements that match a category and are open to the public."""

from collections import Counter
from itertools import chain
from typing import NamedTuple

from osmium import BaseFilter
from osmium.filter import KeyFilter, TagFilter
from osmium.osm import RELATION

from rolvia.osm.extract.reader import Element, ExtractReader, match_any_filter
from rolvia.osm.tags.categories import (
    ATTRACTION_TAG,
    CATEGORY_BY_TAG,
    WILDCARD,
    SkipReason,
    find_skip_reason,
    match_category,
)
from rolvia.osm.tags.values import Tags
from rolvia.places.categories import CategoryId


class PlaceCandidate(NamedTuple):
    element: Element
    category_id: CategoryId
    function_type: str


def create_place_filter() -> BaseFilter:
    """Return a filter that passes the elements with a tag of any category."""
    return match_any_filter(
        TagFilter(ATTRACTION_TAG, *CATEGORY_BY_TAG),
        KeyFilter(*(key for key, value in CATEGORY_BY_TAG if value == WILDCARD)),
    )


def read_place_candidates(
    reader: ExtractReader,
) -> tuple[list[PlaceCandidate], Counter[SkipReason]]:
    candidates = []
    skipped_counts = Counter[SkipReason]()

    def count_incomplete_place(tags: Tags) -> None:
        if match_category(tags, is_node=False):
            skipped_counts[SkipReason.INCOMPLETE_GEOMETRY] += 1

    relation_filter = TagFilter(("type", "multipolygon"))
    relation_filter.enable_for(RELATION)
    batches = reader.read_batches(
        # Rejects most elements before the place filter compares each of its tags.
        KeyFilter(*{key for key, _ in (ATTRACTION_TAG, *CATEGORY_BY_TAG)}),
        create_place_filter(),
        relation_filter,
        report_incomplete=count_incomplete_place,
    )
    for element in chain.from_iterable(batches):
        match = match_category(element.tags, is_node=element.is_node)
        if match is None:
            continue
        if skip_reason := find_skip_reason(element.tags, match.category_id):
            skipped_counts[skip_reason] += 1
        else:
            candidates.append(PlaceCandidate(element, *match))
    return candidates, skipped_counts
