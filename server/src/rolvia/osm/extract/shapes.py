"""Shapely operations on arrays of geometries, in WGS 84 degrees."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray

from rolvia.geometry import METRES_PER_DEGREE, Point

OSM_COORDINATE_DECIMALS = 7
MIN_RING_POINT_COUNT = 4
EARTH_RADIUS_M = METRES_PER_DEGREE * 180 / np.pi

GeometryArray = NDArray[np.object_]


def create_geometry_array(geometries: Sequence[shapely.Geometry | None]) -> GeometryArray:
    return np.fromiter(geometries, dtype=object, count=len(geometries))


def create_point_array(points: Sequence[Point]) -> GeometryArray:
    longitudes, latitudes = [point.lng for point in points], [point.lat for point in points]
    return np.asarray(shapely.points(longitudes, latitudes))


def convert_to_cartesian_m(points: Sequence[Point]) -> NDArray[np.float64]:
    """Return geocentric x, y and z, in which short Euclidean distances are distances in metres."""
    lat, lng = np.radians(points).reshape(-1, 2).T
    unit_vectors = [np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)]
    return np.column_stack([EARTH_RADIUS_M * axis for axis in unit_vectors])


def assemble_area(member_wkbs: Sequence[bytes | None]) -> bytes | None:
    """Return the WKB of the area inside the lines, or None when a line is missing or none close."""
    if not member_wkbs or None in member_wkbs:
        return None
    lines = shapely.from_wkb(np.array(member_wkbs, dtype=object))
    # The union merges the segments that touching rings share.
    area = shapely.build_area(shapely.union_all(lines))
    return None if area.is_empty else area.wkb


def parse_geometries(wkbs: Sequence[bytes]) -> GeometryArray:
    """Parse wkbs. A closed line becomes a polygon."""
    geometries = shapely.from_wkb(np.array(wkbs, dtype=object))
    has_ring_size = shapely.get_num_points(geometries) >= MIN_RING_POINT_COUNT
    is_ring = has_ring_size & shapely.is_closed(geometries)
    if is_ring.any():
        coordinates, ring_indexes = shapely.get_coordinates(geometries[is_ring], return_index=True)
        rings = shapely.linearrings(coordinates, indices=ring_indexes)
        geometries[is_ring] = shapely.polygons(rings)
    return geometries


def find_representative_points(geometries: GeometryArray) -> list[Point]:
    """Return a point inside each area, and the middle of each line."""
    points = shapely.point_on_surface(geometries)
    is_line = shapely.get_type_id(geometries) == shapely.GeometryType.LINESTRING
    points[is_line] = shapely.line_interpolate_point(geometries[is_line], 0.5, normalized=True)
    coordinates = shapely.get_coordinates(points).round(OSM_COORDINATE_DECIMALS)
    return [Point(lat, lng) for lng, lat in coordinates.tolist()]
