"""The map query. PostgreSQL writes the JSON, which is several times faster than the ORM."""

import json
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Integer,
    Select,
    SmallInteger,
    Text,
    any_,
    bindparam,
    cast,
    exists,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON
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
from rolvia.places.models import Category, Place, PlaceStatus
from rolvia.places.schemas import PlaceSummary

MAX_ITEM_COUNT = 2000
COVERAGE_RADIUS_M = 5000

_UNMEASURED_JSON = cast(literal(CurrentMeasurement().model_dump_json(by_alias=True), Text), JSON)
_DISTANCE = build_proximity_order(Place.geom, POINT_PARAMETERS).label("distance")
_LIMIT = bindparam("limit", type_=Integer)


def _select_nearest_rows(*, is_measured: bool) -> Select[*tuple[Any, ...]]:
    has_measurement = Place.current_measurement.is_not(None)
    columns: dict[str, ColumnElement[Any]] = dict(Place.__table__.columns.items())
    if not is_measured:
        columns["current_measurement"] = _UNMEASURED_JSON
    fields = PlaceSummary.model_fields
    return (
        select(*(columns[name].label(field.alias) for name, field in fields.items()))
        .where(
            Place.status == PlaceStatus.ACTIVE,
            build_bbox_filter(Place.geom, BBOX_PARAMETERS),
            has_measurement if is_measured else ~has_measurement,
        )
        .order_by(_DISTANCE)
        .limit(_LIMIT)
    )


def _filter_by_categories(rows: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Run rows once for each of the parameter category_ids, and keep the nearest results.

    A GiST index returns rows by distance only for one category. With `category_id IN (...)`,
    PostgreSQL reads every place in the bbox, which takes seconds for a country.
    """
    candidates = rows.add_columns(_DISTANCE).where(Place.category_id == Category.id).lateral()
    *columns, distance = candidates.columns
    return (
        select(*columns)
        .join_from(Category, candidates, true())
        .where(Category.id == any_(bindparam("category_ids", type_=ARRAY(SmallInteger))))
        .order_by(distance)
        .limit(_LIMIT)
    )


def _concatenate_as_json(parts: Iterable[Select[*tuple[Any, ...]]]) -> CompoundSelect[str]:
    json_rows = (cast(func.row_to_json(part.subquery().table_valued()), Text) for part in parts)
    # Without parallel workers, PostgreSQL reads the parts of a UNION ALL in order.
    return union_all(*(select(json_row) for json_row in json_rows)).limit(_LIMIT)


# Built once, because building them takes more CPU time than executing them.
_PARTS = [_select_nearest_rows(is_measured=True), _select_nearest_rows(is_measured=False)]
_ITEMS_STATEMENT = _concatenate_as_json(_PARTS)
_FILTERED_ITEMS_STATEMENT = _concatenate_as_json(map(_filter_by_categories, _PARTS))


def is_area_covered(session: Session, center: Point) -> bool:
    is_nearby = build_radius_filter(Place.geom, center, COVERAGE_RADIUS_M)
    statement = select(exists().where(Place.status == PlaceStatus.ACTIVE, is_nearby))
    return session.execute(statement).scalar_one()


def render_place_list(
    session: Session, bbox: BoundingBox, category_ids: Sequence[CategoryId]
) -> bytes:
    """Return a PlaceList as JSON: measured places first, then by distance from bbox.center."""
    statement = _FILTERED_ITEMS_STATEMENT if category_ids else _ITEMS_STATEMENT
    parameters = {
        **bbox._asdict(),
        **bbox.center._asdict(),
        "category_ids": list(category_ids),
        # One item over the limit shows that the list is truncated.
        "limit": MAX_ITEM_COUNT + 1,
    }
    items = session.connection().scalars(statement, parameters).all()

    radius_m = calculate_distance_m(bbox.center, Point(bbox.min_lat, bbox.min_lng))
    has_nearby_item = bool(items) and radius_m <= COVERAGE_RADIUS_M
    return (
        f'{{"items":[{",".join(items[:MAX_ITEM_COUNT])}],'
        f'"isTruncated":{json.dumps(len(items) > MAX_ITEM_COUNT)},'
        f'"isCovered":{json.dumps(has_nearby_item or is_area_covered(session, bbox.center))}}}'
    ).encode()
