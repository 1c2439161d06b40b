"""Reads everything that an import writes to the database."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from typing import NamedTuple

from osmium.filter import KeyFilter

from rolvia.geometry import Point
from rolvia.osm.extract.addresses import ADDRESS_KEYS, AddressResolver
from rolvia.osm.extract.buildings import find_buildings
from rolvia.osm.extract.candidates import PlaceCandidate, read_place_candidates
from rolvia.osm.extract.entrances import find_entrances
from rolvia.osm.extract.localities import Locality, LocalityResolver, list_postal_codes
from rolvia.osm.extract.place_addresses import PlaceAddressMatcher
from rolvia.osm.extract.reader import Element, ExtractReader
from rolvia.osm.import_errors import InvalidExtractError
from rolvia.osm.import_steps import ImportStep, StepReporter
from rolvia.osm.tags.categories import CATEGORIES_REQUIRING_NAME_OR_MEASUREMENT, SkipReason
from rolvia.osm.tags.descriptions import parse_localized_names
from rolvia.osm.tags.measurements import (
    OsmValues,
    parse_entrance_node_values,
    parse_place_values,
    select_group_values,
)
from rolvia.osm.tags.values import Tags
from rolvia.places.categories import CategoryId
from rolvia.schemas import LocalizedText
from rolvia.search.indexing import AddressRecord, PostalCodeRecord


class ExtractedPlace(NamedTuple):
    osm_id: str
    # None in an extract without metadata.
    version: int | None
    timestamp: datetime
    # The timestamp of the element that the entrance values come from.
    entrance_timestamp: datetime
    tags: Tags
    point: Point
    category_id: CategoryId
    function_type: str
    values: OsmValues
    address: AddressRecord | None
    locality: Locality
    localized_cities: LocalizedText


class ExtractContents(NamedTuple):
    places: Sequence[ExtractedPlace]
    addresses: Sequence[AddressRecord]
    postal_codes: Sequence[PostalCodeRecord]
    skipped_counts: Counter[SkipReason]


def _create_place(
    candidate: PlaceCandidate,
    entrance: Element | None,
    address: AddressRecord | None,
    locality: Locality,
    localized_cities: LocalizedText,
) -> ExtractedPlace:
    element = candidate.element
    values = parse_place_values(element.tags, candidate.category_id)
    entrance_timestamp = element.timestamp
    if entrance and not select_group_values(values, "entrance"):
        values |= parse_entrance_node_values(entrance.tags, element.tags)
        entrance_timestamp = entrance.timestamp
    return ExtractedPlace(
        osm_id=element.osm_id,
        version=element.version or None,
        timestamp=element.timestamp,
        entrance_timestamp=entrance_timestamp,
        tags=element.tags,
        point=element.point,
        category_id=candidate.category_id,
        function_type=candidate.function_type,
        values=values,
        address=address,
        locality=locality,
        localized_cities=localized_cities,
    )


def _validate_unique_ids(path: Path, candidates: Sequence[PlaceCandidate]) -> None:
    for osm_id, count in Counter(candidate.element.osm_id for candidate in candidates).items():
        if count > 1:
            raise InvalidExtractError(
                f"{path} has {osm_id} more than once; `osmium time-filter` keeps the latest version"
            )


def _lacks_required_name(place: ExtractedPlace) -> bool:
    return place.category_id in CATEGORIES_REQUIRING_NAME_OR_MEASUREMENT and not (
        place.tags.get("name") or parse_localized_names(place.tags) or place.values
    )


def _read_addresses(
    reader: ExtractReader, localities: LocalityResolver, matcher: PlaceAddressMatcher
) -> list[AddressRecord]:
    """Return all addresses and street points, and pass the addresses to matcher."""
    resolver = AddressResolver(reader, localities)
    addresses = list(resolver.street_points)
    for elements in reader.read_batches(KeyFilter("addr:housenumber"), keys=ADDRESS_KEYS):
        if batch := resolver.resolve_addresses(elements):
            matcher.add_batch(batch)
            addresses.extend(address for _, address in batch)
    return addresses


def read_extract(path: Path, report_step: StepReporter = lambda _step: None) -> ExtractContents:
    """Read a file that has passed validate_extract."""
    report_step(ImportStep.READ_GEOMETRY)
    reader = ExtractReader(path)
    report_step(ImportStep.READ_PLACES)
    candidates, skipped_counts = read_place_candidates(reader)
    _validate_unique_ids(path, candidates)
    report_step(ImportStep.READ_BUILDINGS)
    buildings = find_buildings(reader, candidates)
    report_step(ImportStep.READ_ENTRANCES)
    entrances = find_entrances(reader, candidates, buildings)
    report_step(ImportStep.READ_ADDRESSES)
    localities = LocalityResolver(reader)
    place_elements = [candidate.element for candidate in candidates]
    matcher = PlaceAddressMatcher(place_elements, buildings)
    addresses = _read_addresses(reader, localities, matcher)
    place_localities = localities.resolve_localities(
        place_elements,
        (Locality(row.postal_code, row.city) if row else Locality() for row in matcher.addresses),
    )

    places = []
    rows = zip(candidates, entrances, matcher.addresses, place_localities, strict=True)
    for candidate, entrance, address, locality in rows:
        localized_cities = localities.translate_city(locality.city)
        place = _create_place(candidate, entrance, address, locality, localized_cities)
        if _lacks_required_name(place):
            skipped_counts[SkipReason.UNNAMED] += 1
        else:
            places.append(place)
    return ExtractContents(
        places, addresses, list_postal_codes(localities, addresses), skipped_counts
    )
