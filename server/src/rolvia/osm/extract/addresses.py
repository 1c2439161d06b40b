"""Completes `addr:*` tags from street relations, streets and boundaries."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from osmium.filter import InvertFilter, KeyFilter, TagFilter

from rolvia.osm.extract.localities import LOCALITY_KEYS, Locality, LocalityResolver, parse_locality
from rolvia.osm.extract.reader import Element, ExtractReader, match_any_filter
from rolvia.osm.tags.descriptions import LOCALIZED_NAME_KEYS, parse_localized_names
from rolvia.osm.tags.values import Tags, get_first_text
from rolvia.schemas import LocalizedText
from rolvia.search.indexing import AddressRecord

_STREET_KEYS = ("addr:street", "addr:place")
ADDRESS_KEYS = (*_STREET_KEYS, "addr:housenumber", *LOCALITY_KEYS)
_NON_STREET_HIGHWAYS = ("platform", "bus_stop", "elevator", "motorway", "motorway_link", "proposed")


class _StreetRelation(NamedTuple):
    name: str | None
    localized_names: LocalizedText
    locality: Locality


_NO_RELATION = _StreetRelation(None, {}, Locality())


class AddressResolver:
    """street_points holds a record without a house number for each named street and square."""

    def __init__(self, reader: ExtractReader, localities: LocalityResolver) -> None:
        self._localities = localities
        self._localized_names_by_street = defaultdict[str, LocalizedText](dict)
        # By member type, then by member id.
        self._street_relations = defaultdict[str, dict[int, _StreetRelation]](dict)
        self._read_street_relations(reader)
        self.street_points = list(self._read_street_points(reader))

    def resolve_addresses(self, elements: Sequence[Element]) -> list[tuple[Element, AddressRecord]]:
        """Return those of elements that have a street and a house number, with their address."""
        addresses = []
        for element, locality in self._pair_with_localities(elements):
            street_name = (
                get_first_text(element.tags, _STREET_KEYS)
                or self._get_street_relation(element).name
            )
            house_number = get_first_text(element.tags, ("addr:housenumber",))
            if street_name and house_number:
                address = self._create_record(element, street_name, house_number, locality)
                addresses.append((element, address))
        return addresses

    def _create_record(
        self, element: Element, street_name: str, house_number: str | None, locality: Locality
    ) -> AddressRecord:
        relation = self._get_street_relation(element)
        # Streets of one name in two towns can differ in translation, so the own relation wins.
        relation_names = relation.localized_names if relation.name == street_name else None
        return AddressRecord(
            street_name,
            relation_names or self._localized_names_by_street[street_name],
            house_number,
            *locality,
            self._localities.translate_city(locality.city),
            *element.point,
        )

    def _pair_with_localities(
        self, elements: Sequence[Element]
    ) -> Iterator[tuple[Element, Locality]]:
        fallbacks = (self._get_street_relation(element).locality for element in elements)
        return zip(elements, self._localities.resolve_localities(elements, fallbacks), strict=True)

    def _get_street_relation(self, element: Element) -> _StreetRelation:
        return self._street_relations[element.type].get(element.id, _NO_RELATION)

    def _store_street_names(self, tags: Tags) -> None:
        self._localized_names_by_street[tags.get("name", "").strip()] |= parse_localized_names(tags)

    def _read_street_relations(self, reader: ExtractReader) -> None:
        for relation in reader.read_relations(TagFilter(("type", "associatedStreet"))):
            self._store_street_names(relation.tags)
            street_relation = _StreetRelation(
                get_first_text(relation.tags, ("name",)),
                parse_localized_names(relation.tags),
                parse_locality(relation.tags),
            )
            for member in relation.members:
                self._street_relations[member.type][member.id] = street_relation

    def _read_street_points(self, reader: ExtractReader) -> Iterator[AddressRecord]:
        for batch in reader.read_batches(
            KeyFilter("name"),
            match_any_filter(KeyFilter("highway"), TagFilter(("place", "square"))),
            InvertFilter(TagFilter(*(("highway", value) for value in _NON_STREET_HIGHWAYS))),
            keys=("name", *LOCALIZED_NAME_KEYS.values(), "place", *LOCALITY_KEYS),
            report_incomplete=self._store_street_names,
        ):
            for element, locality in self._pair_with_localities(batch):
                name = element.tags["name"].strip()
                if name and (not element.is_node or "place" in element.tags):
                    self._store_street_names(element.tags)
                    yield self._create_record(element, name, None, locality)
