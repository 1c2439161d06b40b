"""House number lookup and reverse geocoding."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from rolvia.errors import NotFoundError
from rolvia.geometry import Point, build_distance_sql, create_bbox_around
from rolvia.search.lexemes import split_words
from rolvia.search.models import Address, SearchEntry
from rolvia.search.query import is_house_number
from rolvia.search.schemas import SearchResult

NEAREST_ADDRESS_RADIUS_M = 50


def create_address_result(street: SearchEntry, address: Address) -> SearchResult:
    result = SearchResult.model_validate(street)
    result.label = f"{street.label} {address.house_number}"
    result.localized_labels = {
        language: f"{name} {address.house_number}"
        for language, name in street.localized_labels.items()
    }
    result.lat, result.lng = address.lat, address.lng
    return result


def find_addresses_by_street_id(
    session: Session, streets: Sequence[SearchEntry], words: Sequence[str]
) -> dict[UUID, Address]:
    """Return the address of each street that has a house number in words."""
    numbers = Counter(filter(is_house_number, words))
    if not numbers or not streets:
        return {}
    # The 11 of "Avenue du 11 Novembre" is not a house number.
    numbers_by_street_id = {
        street.id: numbers - Counter({*split_words(street.label), street.postal_code or ""})
        for street in streets
    }
    candidates = session.scalars(
        select(Address)
        .where(
            Address.street_id.in_(numbers_by_street_id),
            Address.house_number.regexp_match(rf"\m({'|'.join(numbers)})\M", flags="i"),
        )
        # Shortest last, so that "12" replaces "12-14" in the result.
        .order_by(func.length(Address.house_number).desc())
    )
    return {
        address.street_id: address
        for address in candidates
        if numbers_by_street_id[address.street_id].keys() & split_words(address.house_number)
    }


def find_nearest_address(session: Session, point: Point) -> SearchResult:
    bbox = create_bbox_around(point, NEAREST_ADDRESS_RADIUS_M)
    distance_m = build_distance_sql(func.ST_MakePoint(Address.lng, Address.lat), point)
    row = session.execute(
        select(SearchEntry, Address)
        .join(Address)
        .where(
            Address.lat.between(bbox.min_lat, bbox.max_lat),
            Address.lng.between(bbox.min_lng, bbox.max_lng),
            distance_m <= NEAREST_ADDRESS_RADIUS_M,
        )
        .order_by(distance_m)
        .limit(1)
    ).first()
    if row is None:
        raise NotFoundError(
            "address_not_found", f"no address lies within {NEAREST_ADDRESS_RADIUS_M} m of point"
        )
    return create_address_result(*row)
