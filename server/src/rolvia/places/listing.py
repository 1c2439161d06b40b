"""The map query. PostgreSQL writes the JSON, which is several times faster than the ORM."""

import json
from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    Text,
    bindparam,
    cast,
    exists,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Session

from rolvia.geometry import (
    BBOX_PARAMETERS,
    POINT_PARAMETERS,
    BoundingBox,
    Point,
    build_bbox_filter,
    build_proximity_order,
    build_radius_filter,
    calculate_distance_m,
)
from rolvia.measurements.schemas import CurrentMeasurement
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place, PlaceStatus
from rolvia.places.schemas import PlaceSummary

MAX_ITEM_COUNT = 2000
COVERAGE_RADIUS_M = 5000
STATEMENT_CACHE_SIZE = 128


_UNMEASURED_JSON = cast(literal(CurrentMeasurement().model_dump_json(by_alias=True), Text), JSON)


def _select_nearest_items(current_measurement: Any, *filters: ColumnElement[bool]) -> Select[str]:
    columns = {**Place.__table__.columns, "current_measurement": current_measurement}
    rows = (
        select(
            *(columns[name].label(field.alias) for name, field in PlaceSummary.model_fields.items())
        )
        .where(*filters)
        .order_by(build_proximity_order(Place.geom, POINT_PARAMETERS))
        .limit(bindparam("limit"))
        .subquery()
    )
    return select(cast(func.row_to_json(rows.table_valued()), Text))


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_items_statement(category_ids: frozenset[CategoryId]) -> CompoundSelect[str]:
    """Cached, because building it takes more CPU time than executing it."""
    filters = [Place.status == PlaceStatus.ACTIVE, build_bbox_filter(Place.geom, BBOX_PARAMETERS)]
    if category_ids:
        filters.append(Place.category_id.in_(category_ids))
    is_measured = Place.current_measurement.is_not(None)
    # Without parallel workers, PostgreSQL reads the parts of a UNION ALL in order.
    return union_all(
        _select_nearest_items(Place.current_measurement, is_measured, *filters),
        _select_nearest_items(_UNMEASURED_JSON, ~is_measured, *filters),
    ).limit(bindparam("limit"))


def is_area_covered(session: Session, center: Point) -> bool:
    is_nearby = build_radius_filter(Place.geom, center, COVERAGE_RADIUS_M)
    statement = select(exists().where(Place.status == PlaceStatus.ACTIVE, is_nearby))
    return session.execute(statement).scalar_one()


def render_place_list(
    session: Session, bbox: BoundingBox, category_ids: Sequence[CategoryId]
) -> bytes:
    """Return a PlaceList as JSON: measured places first, then by distance from bbox.center."""
    statement = _build_items_statement(frozenset(category_ids))
    # One item over the limit shows that the list is truncated.
    parameters = {**bbox._asdict(), **bbox.center._asdict(), "limit": MAX_ITEM_COUNT + 1}
    items = session.connection().scalars(statement, parameters).all()

    radius_m = calculate_distance_m(bbox.center, Point(bbox.min_lat, bbox.min_lng))
    has_nearby_item = bool(items) and radius_m <= COVERAGE_RADIUS_M
    return (
        f'{{"items":[{",".join(items[:MAX_ITEM_COUNT])}],'
        f'"isTruncated":{json.dumps(len(items) > MAX_ITEM_COUNT)},'
        f'"isCovered":{json.dumps(has_nearby_item or is_area_covered(session, bbox.center))}}}'
    ).encode()
