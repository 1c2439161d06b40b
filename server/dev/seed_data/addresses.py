"""Numbers the houses along the roads and lanes: odd on the left, even on the right."""

from collections.abc import Iterator
from itertools import count

import shapely
from shapely import LineString, Polygon

from dev.extract_builder import Offset
from dev.seed_data.layout import PARK, PATHS, ROADS, SQUARE, Way
from dev.seed_data.network import locate_beside_line, round_offset

HOUSE_SPACING_M = 14
ROAD_SETBACK_M = 13
LANE_SETBACK_M = 6

_OPEN_SPACE = shapely.union_all(
    [
        *(LineString(road.offsets).buffer(ROAD_SETBACK_M - 1) for road in ROADS),
        *(LineString(path.offsets).buffer(LANE_SETBACK_M - 1) for path in PATHS),
        Polygon(PARK.offsets).buffer(LANE_SETBACK_M),
        Polygon(SQUARE.offsets),
    ]
)


def _list_street_addresses(street: Way, setback_m: int) -> Iterator[tuple[Offset, dict[str, str]]]:
    line = LineString(street.offsets)
    for first_number, left_m in ((1, setback_m), (2, -setback_m)):
        numbers = count(first_number, 2)
        for along_m in range(HOUSE_SPACING_M, int(line.length), HOUSE_SPACING_M):
            point = locate_beside_line(line, along_m, left_m)
            if not _OPEN_SPACE.contains(point):
                tags = {"addr:street": street.name, "addr:housenumber": str(next(numbers))}
                yield round_offset(point), tags


def create_addresses() -> dict[Offset, dict[str, str]]:
    """Return the address tags of each house, by its offset."""
    lanes = [path for path in PATHS if path.tags["highway"] == "pedestrian"]
    return {
        offset: tags
        for streets, setback_m in ((ROADS, ROAD_SETBACK_M), (lanes, LANE_SETBACK_M))
        for street in streets
        for offset, tags in _list_street_addresses(street, setback_m)
    }
