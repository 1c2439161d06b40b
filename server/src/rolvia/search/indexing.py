"""Writes search entries and addresses.

An entry's id is a hash of its content, so that replacing entries leaves equal ones untouched.
"""

import hashlib
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from statistics import median
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Table, and_, delete, exists, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rolvia.bulk import copy_to_temporary_table
from rolvia.geometry import Point, calculate_distance_m
from rolvia.places.models import Category, Place
from rolvia.schemas import LocalizedText
from rolvia.search.lexemes import (
    POSTAL_CODE_TAG,
    STREET_TAG,
    create_full_name_lexeme,
    create_tag_lexeme,
    create_word_lexemes,
    format_tsvector,
)
from rolvia.search.models import Address, SearchEntry, SearchResultType, SearchWord
from rolvia.search.regions import create_regional_lexemes


class AddressRecord(NamedTuple):
    street_name: str
    localized_street_names: LocalizedText
    # None for a point on the street itself.
    house_number: str | None
    postal_code: str | None
    city: str | None
    localized_cities: LocalizedText
    lat: float
    lng: float


class PostalCodeRecord(NamedTuple):
    code: str
    city: str | None
    localized_cities: LocalizedText
    lat: float
    lng: float


class _Entry(NamedTuple):
    """The columns of SearchEntry, without id."""

    type: SearchResultType
    label: str
    localized_labels: LocalizedText
    postal_code: str | None
    city: str | None
    localized_cities: LocalizedText
    lat: float
    lng: float
    place_id: UUID | None = None
    name_lexemes: str = ""
    all_lexemes: str = ""
    regional_lexemes: str = ""

    def add_lexemes(
        self,
        names: Sequence[str | None],
        tags: Iterable[str | None] = (),
        addresses: Iterable[str | None] = (),
    ) -> "_Entry":
        name_lexemes = (
            create_word_lexemes(names)
            | {create_full_name_lexeme(name) for name in names if name}
            | {create_tag_lexeme(tag) for tag in tags if tag}
        )
        location_texts = [*addresses, self.postal_code, self.city, *self.localized_cities.values()]
        all_lexemes = name_lexemes | create_word_lexemes(location_texts)
        point = Point(self.lat, self.lng)
        return self._replace(
            name_lexemes=format_tsvector(name_lexemes),
            all_lexemes=format_tsvector(all_lexemes),
            regional_lexemes=format_tsvector(
                create_regional_lexemes(point, name_lexemes, all_lexemes)
            ),
        )


def _create_entry_id(entry: _Entry) -> str:
    """Return 32 hexadecimal digits, which PostgreSQL reads as a UUID."""
    return hashlib.blake2b(repr(entry).encode(), digest_size=16).hexdigest()


def _replace_rows(
    session: Session,
    model: type[SearchEntry | Address],
    scope: ColumnElement[bool],
    staged: Table,
    compared_columns: Sequence[str],
) -> None:
    """Make the rows of model within scope equal to those of staged."""
    is_same_row = and_(*(staged.c[name] == getattr(model, name) for name in compared_columns))
    session.execute(
        delete(model).where(scope, ~exists().where(is_same_row)),
        execution_options={"synchronize_session": False},
    )
    new_rows = select(staged).where(~exists().where(is_same_row))
    session.execute(insert(model).from_select(staged.columns.keys(), new_rows))


def _replace_entries(
    session: Session, scope: ColumnElement[bool], entries: Iterable[_Entry]
) -> None:
    rows = ((_create_entry_id(entry), *entry) for entry in entries)
    staged = copy_to_temporary_table(session, SearchEntry, ["id", *_Entry._fields], rows)
    _replace_rows(session, SearchEntry, scope, staged, ["id"])
    lexeme = func.unnest(func.tsvector_to_array(staged.c.all_lexemes)).label("word")
    # Materialized, so that the pattern below is tested once for each distinct lexeme.
    lexemes = select(lexeme).distinct().cte().prefix_with("MATERIALIZED")
    # The fixed order prevents a deadlock between two transactions that add the same words.
    words = select(lexemes).where(lexemes.c.word.regexp_match("^[a-z]")).order_by(lexemes.c.word)
    session.execute(insert(SearchWord).from_select(["word"], words).on_conflict_do_nothing())


def _create_place_entry(place: Row[*tuple[Any, ...]]) -> _Entry:
    entry = _Entry(
        SearchResultType.PLACE,
        place.name or place.category_label,
        place.localized_names,
        place.postal_code,
        place.city,
        place.localized_cities,
        place.lat,
        place.lng,
        place.id,
    )
    return entry.add_lexemes(
        names=[place.name, *place.localized_names.values(), *place.alternative_names],
        tags=[place.category_key, place.function_type, *(place.food_type or "").split(";")],
        addresses=[place.address, *place.localized_addresses.values()],
    )


def index_places(session: Session, place_ids: Collection[UUID] | None = None) -> None:
    """Update the entries of place_ids, or of all places. A query filters by status itself."""
    statement = select(
        Place.id,
        Place.name,
        Place.localized_names,
        Place.alternative_names,
        Place.function_type,
        Place.food_type,
        Place.address,
        Place.localized_addresses,
        Place.postal_code,
        Place.city,
        Place.localized_cities,
        Place.lat,
        Place.lng,
        Category.key.label("category_key"),
        Category.label.label("category_label"),
    ).join(Category)
    scope = SearchEntry.type == SearchResultType.PLACE
    if place_ids is not None:
        statement = statement.where(Place.id.in_(place_ids))
        scope = SearchEntry.place_id.in_(place_ids)
    _replace_entries(session, scope, map(_create_place_entry, session.execute(statement)))


def _find_central_record(records: Sequence[AddressRecord]) -> AddressRecord:
    center = Point(median(row.lat for row in records), median(row.lng for row in records))
    return min(records, key=lambda row: calculate_distance_m(center, Point(row.lat, row.lng)))


def _create_street_entry(records: Sequence[AddressRecord]) -> _Entry:
    street_points = [record for record in records if record.house_number is None]
    street = _find_central_record(street_points or records)
    entry = _Entry(
        SearchResultType.ADDRESS,
        street.street_name,
        street.localized_street_names,
        street.postal_code,
        street.city,
        street.localized_cities,
        street.lat,
        street.lng,
    )
    return entry.add_lexemes([entry.label, *entry.localized_labels.values()], tags=[STREET_TAG])


def _create_address_rows(
    street: _Entry, records: Iterable[AddressRecord]
) -> Iterator[tuple[str, str, float, float]]:
    street_id = _create_entry_id(street)
    # A building and the shops in it repeat one house number.
    records_by_number = {row.house_number: row for row in records if row.house_number}
    for house_number, record in records_by_number.items():
        yield street_id, house_number, record.lat, record.lng


def replace_addresses(session: Session, addresses: Iterable[AddressRecord]) -> None:
    records_by_street = defaultdict(list)
    for record in addresses:
        records_by_street[record.street_name, record.postal_code or record.city].append(record)
    streets = [(_create_street_entry(records), records) for records in records_by_street.values()]

    is_street = SearchEntry.type == SearchResultType.ADDRESS
    _replace_entries(session, is_street, (street for street, _records in streets))
    rows = (row for street, records in streets for row in _create_address_rows(street, records))
    column_names = ["street_id", "house_number", "lat", "lng"]
    staged = copy_to_temporary_table(session, Address, column_names, rows)
    _replace_rows(session, Address, true(), staged, column_names)


def _create_postal_code_entry(record: PostalCodeRecord) -> _Entry:
    entry = _Entry(
        SearchResultType.POSTAL_CODE,
        f"{record.code} {record.city or ''}".strip(),
        {language: f"{record.code} {city}" for language, city in record.localized_cities.items()},
        *record,
    )
    names = [record.code, record.city, *record.localized_cities.values()]
    return entry.add_lexemes(names, tags=[POSTAL_CODE_TAG])


def replace_postal_codes(session: Session, postal_codes: Iterable[PostalCodeRecord]) -> None:
    is_postal_code = SearchEntry.type == SearchResultType.POSTAL_CODE
    _replace_entries(session, is_postal_code, map(_create_postal_code_entry, postal_codes))
