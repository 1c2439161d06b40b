"""The map query. PostgreSQL writes the JSON, which is several times faster than the ORM."""

import json
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Text, cast, exists, func, literal, select
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Session

from rolvia.geometry import (
    BoundingBox,
    Point,
    build_bbox_filter,
    build_proximity_order,
    build_radius_filter,
)
from rolvia.measurements.schemas import CurrentMeasurement
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place, PlaceStatus
from rolvia.places.schemas import PlaceSummary

MAX_ITEM_COUNT = 2000
COVERAGE_RADIUS_M = 5000


def _build_summary_column(field_name: str) -> ColumnElement[Any]:
    if field_name == "current_measurement":
        unmeasured = literal(CurrentMeasurement().model_dump_json(by_alias=True), Text)
        return func.coalesce(cast(Place.current_measurement, JSON), cast(unmeasured, JSON))
    return Place.__table__.columns[field_name]


_SUMMARY_COLUMNS = [
    _build_summary_column(name).label(field.alias)
    for name, field in PlaceSummary.model_fields.items()
]


def _select_summaries_as_json(
    session: Session, filters: Sequence[ColumnElement[bool]], center: Point, limit: int
) -> Sequence[str]:
    rows = (
        select(*_SUMMARY_COLUMNS)
        .where(*filters)
        .order_by(build_proximity_order(Place.geom, center))
        .limit(limit)
        .subquery()
    )
    return session.scalars(select(cast(func.row_to_json(rows.table_valued()), Text))).all()


def is_area_covered(session: Session, center: Point) -> bool:
    is_nearby = build_radius_filter(Place.geom, center, COVERAGE_RADIUS_M)
    statement = select(exists().where(Place.status == PlaceStatus.ACTIVE, is_nearby))
    return session.execute(statement).scalar_one()


def render_place_list(
    session: Session, bbox: BoundingBox, category_ids: Sequence[CategoryId]
) -> bytes:
    """Return a PlaceList as JSON: measured places first, then by distance from bbox.center."""
    filters = [Place.status == PlaceStatus.ACTIVE, build_bbox_filter(Place.geom, bbox)]
    if category_ids:
        filters.append(Place.category_id.in_(set(category_ids)))

    items: list[str] = []
    is_measured = Place.current_measurement.is_not(None)
    for priority_filter in (is_measured, ~is_measured):
        # One item over the limit shows that the list is truncated.
        limit = MAX_ITEM_COUNT + 1 - len(items)
        items += _select_summaries_as_json(session, [*filters, priority_filter], bbox.center, limit)

    return (
        f'{{"items":[{",".join(items[:MAX_ITEM_COUNT])}],'
        f'"isTruncated":{json.dumps(len(items) > MAX_ITEM_COUNT)},'
        f'"isCovered":{json.dumps(is_area_covered(session, bbox.center))}}}'
    ).encode()
