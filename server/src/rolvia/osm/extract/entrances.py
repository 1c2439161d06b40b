"""Ties entrance nodes to places, by membership of an outline and never by distance."""

from collections.abc import Sequence
from itertools import chain

from osmium.filter import TagFilter
from osmium.osm import NODE

from rolvia.osm.extract.buildings import Building
from rolvia.osm.extract.candidates import PlaceCandidate
from rolvia.osm.extract.reader import Element, ExtractReader
from rolvia.osm.tags.values import is_private, matches_wildcard

# Values of `entrance`, best first.
ENTRANCE_TYPES = ("main", "shop", "yes", "entrance")


def _is_own_entrance(element: Element) -> bool:
    return element.is_node and matches_wildcard(element.tags.get("entrance", ""))


def _select_outline(candidate: PlaceCandidate, building: Building | None) -> Element | None:
    """Return the way or relation whose entrances lead to candidate."""
    if not candidate.element.is_node:
        return candidate.element
    if (
        building
        and building.entrance_place_count == 1
        and candidate.category_id.has_entrance
        and candidate.element.tags.get("level", "0") == "0"
    ):
        return building.element
    return None


def _select_entrance(nodes: Sequence[Element]) -> Element | None:
    """Return the only node of the best entrance type, or None on a tie."""
    for entrance_type in ENTRANCE_TYPES:
        if matches := [node for node in nodes if node.tags["entrance"] == entrance_type]:
            return matches[0] if len(matches) == 1 else None
    return None


def find_entrances(
    reader: ExtractReader,
    candidates: Sequence[PlaceCandidate],
    buildings: Sequence[Building | None],
) -> list[Element | None]:
    """Return the entrance node of each candidate."""
    batches = reader.read_batches(
        TagFilter(*(("entrance", value) for value in ENTRANCE_TYPES)), entities=NODE
    )
    nodes_by_id = {
        element.id: element
        for element in chain.from_iterable(batches)
        if not is_private(element.tags)
    }
    outlines = list(map(_select_outline, candidates, buildings))
    node_ids_by_osm_id = reader.find_outline_nodes(list(filter(None, outlines)), nodes_by_id)

    def find_entrance(candidate: PlaceCandidate, outline: Element | None) -> Element | None:
        if _is_own_entrance(candidate.element):
            return candidate.element
        node_ids = node_ids_by_osm_id[outline.osm_id] if outline else set()
        return _select_entrance([nodes_by_id[node_id] for node_id in node_ids])

    return list(map(find_entrance, candidates, outlines))
