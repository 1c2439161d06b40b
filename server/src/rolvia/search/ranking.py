"""Selects the entries that match a TextQuery, best first.

The candidates are the matches in the regions around proximity, and the streets and postal codes
anywhere that have the text as their full name. All other matches are read only when those regions
cannot fill the result.
"""

import math
from dataclasses import asdict
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Select,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    union,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import InstrumentedAttribute, Session

from rolvia.geometry import METRES_PER_DEGREE, Point
from rolvia.places.models import Place, PlaceStatus
from rolvia.search.models import SearchEntry, SearchResultType
from rolvia.search.query import TextQuery
from rolvia.search.regions import build_regional_tsquery

MAX_RESULT_COUNT = 20
# Bounds the time of a vague query without a covered proximity, at the cost of its order.
MAX_DISTANT_CANDIDATE_COUNT = 10_000
# Added to each distance, so that match quality still orders the entries close to proximity.
BASE_DISTANCE_M = 200


class Match(NamedTuple):
    entry: SearchEntry
    place: Place | None
    # Whether the names and tags match each word of the query: as a prefix, and as a whole word.
    is_name_match: bool
    is_whole_word_match: bool


def _build_match(column: InstrumentedAttribute[str], query_field: str) -> ColumnElement[bool]:
    return column.bool_op("@@")(cast(bindparam(query_field), TSQUERY))


def _build_index_match(column: InstrumentedAttribute[str], query_field: str) -> ColumnElement[bool]:
    # The subquery hides the value from the planner, which would overestimate the matches of a long
    # tsquery and scan the table.
    return column.bool_op("@@")(select(cast(bindparam(query_field), TSQUERY)).scalar_subquery())


def _build_rank() -> ColumnElement[Any]:
    """Return the distance, multiplied by a factor that grows as the match gets looser."""
    is_full_name = _build_match(SearchEntry.name_lexemes, "full_name")
    factor = case(
        (is_full_name & (SearchEntry.type != SearchResultType.PLACE), 0.01),
        (is_full_name, 0.5),
        (_build_match(SearchEntry.name_lexemes, "all_words"), 1.0),
        (_build_match(SearchEntry.name_lexemes, "all_prefixes"), 4.0),
        else_=100.0,
    )
    north_m = (SearchEntry.lat - bindparam("lat")) * bindparam("metres_per_lat", type_=Double)
    east_m = (SearchEntry.lng - bindparam("lng")) * bindparam("metres_per_lng", type_=Double)
    return (func.sqrt(north_m * north_m + east_m * east_m) + BASE_DISTANCE_M) * factor


def _select_candidates(*filters: ColumnElement[bool]) -> Select[UUID, Any]:
    is_inactive = exists().where(
        Place.id == SearchEntry.place_id, Place.status != PlaceStatus.ACTIVE
    )
    return select(SearchEntry.id, _build_rank().label("rank")).where(~is_inactive, *filters)


def _build_statement(*filters: ColumnElement[bool]) -> Select[SearchEntry, Place, bool, bool]:
    """filters must equal the conditions that the parameter "regional" has beyond all_prefixes."""
    regional = (
        _select_candidates(_build_index_match(SearchEntry.regional_lexemes, "regional"))
        .order_by("rank")
        .limit(MAX_RESULT_COUNT)
        .cte("regional")
    )
    distant = _select_candidates(
        select(func.count()).select_from(regional).scalar_subquery() < MAX_RESULT_COUNT,
        _build_index_match(SearchEntry.all_lexemes, "last_prefix"),
        *filters,
    ).limit(MAX_DISTANT_CANDIDATE_COUNT)
    locations = _select_candidates(
        _build_index_match(SearchEntry.all_lexemes, "full_location_name")
    )
    ranked = (
        union(select(regional), distant, locations)
        .order_by("rank")
        .limit(MAX_RESULT_COUNT)
        .subquery()
    )
    return (
        select(
            SearchEntry,
            Place,
            _build_match(SearchEntry.name_lexemes, "all_prefixes"),
            _build_match(SearchEntry.name_lexemes, "all_words"),
        )
        .join(ranked, ranked.c.id == SearchEntry.id)
        .outerjoin(Place, Place.id == SearchEntry.place_id)
        .order_by(ranked.c.rank)
    )


_NAME_STATEMENT = _build_statement(_build_match(SearchEntry.name_lexemes, "any_prefix"))
_NAME_OR_LOCATION_STATEMENT = _build_statement()


def list_matches(
    session: Session, query: TextQuery, proximity: Point | None, *, requires_name: bool
) -> list[Match]:
    """With requires_name, at least one word must match a name or tag rather than a location."""
    origin = proximity or Point(0, 0)
    metres_per_lat = METRES_PER_DEGREE if proximity else 0
    name_tsquery = query.any_prefix if requires_name else None
    parameters = {
        **asdict(query),
        **origin._asdict(),
        "regional": build_regional_tsquery(origin, query.all_prefixes, name_tsquery),
        "metres_per_lat": metres_per_lat,
        "metres_per_lng": metres_per_lat * math.cos(math.radians(origin.lat)),
    }
    statement = _NAME_STATEMENT if requires_name else _NAME_OR_LOCATION_STATEMENT
    return [Match(*row) for row in session.execute(statement, parameters)]
