"""Postal codes and municipalities, from their boundaries."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from itertools import chain
from statistics import median
from typing import NamedTuple

import shapely
from osmium.filter import KeyFilter, TagFilter
from osmium.osm import RELATION, WAY

from rolvia.geometry import Point
from rolvia.osm.extract.reader import Element, ExtractReader
from rolvia.osm.extract.shapes import GeometryArray, create_point_array
from rolvia.osm.tags.descriptions import parse_localized_names, parse_postal_code
from rolvia.osm.tags.values import Tags, get_first_text
from rolvia.schemas import LocalizedText
from rolvia.search.indexing import AddressRecord, PostalCodeRecord

LOCALITY_KEYS = ("addr:postcode", "addr:city")


class Locality(NamedTuple):
    postal_code: str | None = None
    city: str | None = None


def parse_locality(tags: Tags) -> Locality:
    return Locality(parse_postal_code(tags, "addr:postcode"), get_first_text(tags, ("addr:city",)))


class BoundaryIndex:
    """Finds the label of the smallest boundary around a point."""

    def __init__(self, labelled_boundaries: Iterable[tuple[str, Element]]) -> None:
        self._boundaries = sorted(
            labelled_boundaries, key=lambda pair: -shapely.area(pair[1].geometry)
        )
        self._tree = shapely.STRtree([element.geometry for _, element in self._boundaries])
        for _, element in self._boundaries:
            shapely.prepare(element.geometry)

    def find_labels(self, points: GeometryArray) -> list[str | None]:
        index_pairs = self._tree.query(points)
        is_inside = shapely.intersects(
            self._tree.geometries[index_pairs[1]], points[index_pairs[0]]
        )
        labels: list[str | None] = [None] * len(points)
        # The smallest boundary has the highest index, so it is assigned last.
        for point_index, boundary_index in sorted(index_pairs.T[is_inside].tolist()):
            labels[point_index] = self._boundaries[boundary_index][0]
        return labels

    def get_centers(self) -> dict[str, Point]:
        """Return a point inside the largest boundary of each label."""
        return {label: element.point for label, element in reversed(self._boundaries)}


class LocalityResolver:
    def __init__(self, reader: ExtractReader) -> None:
        self._localized_cities_by_name = defaultdict[str | None, LocalizedText](dict)
        postal_batches = reader.read_batches(
            TagFilter(("boundary", "postal_code")), entities=WAY | RELATION
        )
        self.postal_codes = BoundaryIndex(
            (code, element)
            for element in chain.from_iterable(postal_batches)
            if (code := parse_postal_code(element.tags, "postal_code"))
        )
        city_batches = reader.read_batches(
            TagFilter(("boundary", "administrative")),
            TagFilter(("admin_level", "8")),
            KeyFilter("name"),
            entities=WAY | RELATION,
            report_incomplete=self._store_city_names,
        )
        cities = list(chain.from_iterable(city_batches))
        for city in cities:
            self._store_city_names(city.tags)
        self.cities = BoundaryIndex((city.tags["name"], city) for city in cities)

    def _store_city_names(self, tags: Tags) -> None:
        self._localized_cities_by_name[tags["name"]] |= parse_localized_names(tags)

    def resolve_localities(
        self, elements: Sequence[Element], fallbacks: Iterable[Locality]
    ) -> list[Locality]:
        """Take each value from the element's own tags, else its fallback, else the boundaries."""
        points = create_point_array([element.point for element in elements])
        rows = zip(
            (parse_locality(element.tags) for element in elements),
            fallbacks,
            self.postal_codes.find_labels(points),
            self.cities.find_labels(points),
            strict=True,
        )
        return [
            Locality(
                own.postal_code or fallback.postal_code or boundary_postal_code,
                own.city or fallback.city or boundary_city,
            )
            for own, fallback, boundary_postal_code, boundary_city in rows
        ]

    def translate_city(self, name: str | None) -> LocalizedText:
        return self._localized_cities_by_name[name]


def _select_centers(boundaries: BoundaryIndex, medians: dict[str, Point]) -> dict[str, Point]:
    """Return each code's median address, or a point inside its boundary if that lies outside."""
    labels = boundaries.find_labels(create_point_array(list(medians.values())))
    enclosed_medians = {
        code: medians[code] for code, label in zip(medians, labels, strict=True) if code == label
    }
    return medians | boundaries.get_centers() | enclosed_medians


def list_postal_codes(
    localities: LocalityResolver, addresses: Sequence[AddressRecord]
) -> list[PostalCodeRecord]:
    addresses_by_code = defaultdict(list)
    for address in addresses:
        if address.postal_code:
            addresses_by_code[address.postal_code].append(address)
    medians = {
        code: Point(median(row.lat for row in rows), median(row.lng for row in rows))
        for code, rows in addresses_by_code.items()
    }
    centers = _select_centers(localities.postal_codes, medians)
    cities_at_center = localities.cities.find_labels(create_point_array(list(centers.values())))

    records = []
    for (code, center), city_at_center in zip(centers.items(), cities_at_center, strict=True):
        city_counts = Counter(row.city for row in addresses_by_code[code] if row.city)
        city = city_counts.most_common(1)[0][0] if city_counts else city_at_center
        records.append(PostalCodeRecord(code, city, localities.translate_city(city), *center))
    return records
