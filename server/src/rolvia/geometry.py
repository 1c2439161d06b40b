"""WGS 84 coordinates: query parameter parsing, distances and PostGIS expressions."""

import math
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Double, bindparam, func

from rolvia.errors import InvalidInputError

WGS84_SRID = 4326
METRES_PER_DEGREE = 111_195


class Point(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    min_lng: float
    min_lat: float
    max_lng: float
    max_lat: float

    @property
    def center(self) -> Point:
        return Point((self.min_lat + self.max_lat) / 2, (self.min_lng + self.max_lng) / 2)

    def contains_point(self, point: Point) -> bool:
        return (
            self.min_lat <= point.lat <= self.max_lat and self.min_lng <= point.lng <= self.max_lng
        )


WORLD_BBOX = BoundingBox(-180, -90, 180, 90)

# For a statement that is built once, and executed with the _asdict() of a point or bbox.
POINT_PARAMETERS = Point._make(bindparam(name, type_=Double) for name in Point._fields)
BBOX_PARAMETERS = BoundingBox._make(bindparam(name, type_=Double) for name in BoundingBox._fields)


def _create_coordinate_error(parameter: str, requirement: str) -> InvalidInputError:
    return InvalidInputError("validation_error", f"{parameter} must {requirement}", field=parameter)


def _parse_numbers(text: str, parameter: str, expected_count: int) -> list[float]:
    values = text.split(",")
    if len(values) != expected_count:
        raise _create_coordinate_error(
            parameter, f"have {expected_count} values, got {len(values)}"
        )
    try:
        return [float(value) for value in values]
    except ValueError:
        raise _create_coordinate_error(parameter, "hold only decimal numbers") from None


def _validate_point(point: Point, parameter: str) -> None:
    if not WORLD_BBOX.contains_point(point):
        raise _create_coordinate_error(parameter, "have lat in [-90, 90] and lng in [-180, 180]")


def parse_point(text: str, parameter: str) -> Point:
    """Parse "lat,lng". parameter is the query parameter's name, for the error message."""
    point = Point(*_parse_numbers(text, parameter, 2))
    _validate_point(point, parameter)
    return point


def parse_bbox(text: str) -> BoundingBox:
    """Parse "minLng,minLat,maxLng,maxLat"."""
    bbox = BoundingBox(*_parse_numbers(text, "bbox", 4))
    _validate_point(Point(bbox.min_lat, bbox.min_lng), "bbox")
    _validate_point(Point(bbox.max_lat, bbox.max_lng), "bbox")
    if bbox.min_lng > bbox.max_lng or bbox.min_lat > bbox.max_lat:
        raise _create_coordinate_error("bbox", "have minLng <= maxLng and minLat <= maxLat")
    return bbox


def calculate_distance_m(start: Point, end: Point) -> float:
    """Return the equirectangular distance, which is within 0.5% across Belgium."""
    lng_scale = math.cos(math.radians((start.lat + end.lat) / 2))
    return math.hypot(end.lat - start.lat, (end.lng - start.lng) * lng_scale) * METRES_PER_DEGREE


def create_bbox_around(center: Point, radius_m: float) -> BoundingBox:
    lat_radius = radius_m / METRES_PER_DEGREE
    lng_radius = min(lat_radius / math.cos(math.radians(center.lat)), 180)
    return BoundingBox(
        center.lng - lng_radius,
        center.lat - lat_radius,
        center.lng + lng_radius,
        center.lat + lat_radius,
    )


def build_point_sql(point: Point) -> ColumnElement[Any]:
    return func.ST_SetSRID(func.ST_MakePoint(point.lng, point.lat), WGS84_SRID)


def build_distance_sql(geometry_column: Any, point: Point) -> ColumnElement[float]:
    """Return the distance in metres."""
    return func.ST_Distance(
        func.geography(geometry_column), func.geography(build_point_sql(point)), False
    )


def build_bbox_filter(geometry_column: Any, bbox: BoundingBox) -> ColumnElement[bool]:
    return func.ST_MakeEnvelope(*bbox, WGS84_SRID).bool_op("&&")(geometry_column)


def build_radius_filter(
    geometry_column: Any, center: Point, radius_m: float
) -> ColumnElement[bool]:
    # The bbox condition is the one that uses the spatial index.
    bbox_filter = build_bbox_filter(geometry_column, create_bbox_around(center, radius_m))
    return bbox_filter & (build_distance_sql(geometry_column, center) <= radius_m)


def build_proximity_order(geometry_column: Any, point: Point) -> ColumnElement[float]:
    """Return an index-assisted sort key. It is in degrees, so it only approximates the order."""
    order: ColumnElement[float] = geometry_column.op("<->")(build_point_sql(point))
    return order
