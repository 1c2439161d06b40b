"""Copies extracted places to a temporary table with the columns of Place."""

from collections.abc import Iterable
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import Table
from sqlalchemy.orm import Session

from rolvia.bulk import copy_to_temporary_table
from rolvia.osm.extract.contents import ExtractedPlace
from rolvia.osm.tags import descriptions
from rolvia.places.models import Place
from rolvia.search.indexing import AddressRecord

# The columns that follow OSM on each import, unless a person edited them.
DESCRIPTIVE_COLUMNS = (
    "name",
    "localized_names",
    "alternative_names",
    "category_id",
    "function_type",
    "lat",
    "lng",
    "address",
    "localized_addresses",
    "city",
    "localized_cities",
    "postal_code",
    "opening_hours",
    "food_type",
    "phone",
    "website",
    "details",
    "osm_wheelchair_tag",
)
_STAGED_COLUMNS = ("id", "osm_id", "osm_version", "osm_values", *DESCRIPTIVE_COLUMNS)


def create_place_id(osm_id: str) -> UUID:
    """Return the id of an imported place, which is the same in every database."""
    return uuid5(NAMESPACE_URL, f"https://www.openstreetmap.org/{osm_id}")


def _create_address_columns(address: AddressRecord | None) -> dict[str, Any]:
    if address is None:
        return {"address": None, "localized_addresses": {}}
    return {
        "address": f"{address.street_name} {address.house_number}",
        "localized_addresses": {
            language: f"{street_name} {address.house_number}"
            for language, street_name in address.localized_street_names.items()
        },
    }


def _create_row(place: ExtractedPlace) -> list[Any]:
    columns = {
        "id": create_place_id(place.osm_id),
        "osm_id": place.osm_id,
        "osm_version": place.version,
        "osm_values": place.values,
        "name": descriptions.parse_name(place.tags),
        "localized_names": descriptions.parse_localized_names(place.tags),
        "alternative_names": descriptions.parse_alternative_names(place.tags),
        "category_id": place.category_id.value,
        "function_type": place.function_type,
        "details": descriptions.select_details(place.tags, place.category_id),
        "osm_wheelchair_tag": descriptions.parse_wheelchair_tag(place.tags),
        "localized_cities": place.localized_cities,
        **place.locality._asdict(),
        **place.point._asdict(),
        **descriptions.parse_text_columns(place.tags),
        **_create_address_columns(place.address),
    }
    return [columns[name] for name in _STAGED_COLUMNS]


def stage_places(session: Session, places: Iterable[ExtractedPlace]) -> Table:
    return copy_to_temporary_table(session, Place, _STAGED_COLUMNS, map(_create_row, places))
