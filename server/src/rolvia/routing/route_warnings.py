"""Positions the findings along a route and merges adjacent ones into warnings."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

import numpy as np

from rolvia.routing.costs import calculate_fixed_cost
from rolvia.routing.graph import WAY_TYPES
from rolvia.routing.line import RouteLine
from rolvia.routing.paths import PathFinder
from rolvia.routing.rules import ROUGH_SURFACE_CAUSES, Finding, RouteProfile, list_findings
from rolvia.routing.schemas import GeometryRange, RouteWarning, WarningKind, WayType

NO_CROSSING = 0
# Unknown kerbs this close together are the two sides of one driveway or lane.
SAME_CROSSING_DISTANCE_M = 8

_ROUGHNESS_BY_CAUSE = {cause: int(surface) for surface, cause in ROUGH_SURFACE_CAUSES.items()}


@dataclass(slots=True)
class _Occurrence:
    finding: Finding
    start_index: int
    end_index: int
    start_m: float
    end_m: float
    point: Sequence[float]
    crossing_id: int = NO_CROSSING


def _list_crossing_ids(line: RouteLine) -> list[int]:
    """Return an id for each edge that consecutive edges of one crossing share."""
    is_crossing = line.edges["way_type"] == WAY_TYPES.index(WayType.CROSSING)
    names = line.edges["name"]
    starts_run = np.ones(len(names), bool)
    starts_run[1:] = ~is_crossing[:-1] | (names[1:] != names[:-1])
    crossing_ids: list[int] = np.where(is_crossing, starts_run.cumsum(), NO_CROSSING).tolist()
    return crossing_ids


def _find_attribute_occurrences(finder: PathFinder, line: RouteLine) -> Iterator[_Occurrence]:
    rows, columns = finder.cost_table.has_findings[line.attributes].nonzero()
    attribute_indices = line.attributes[rows, columns].tolist()
    findings_by_index = {
        index: list_findings(finder.graph.attribute_table[index], finder.profile)
        for index in set(attribute_indices)
    }
    crossing_ids = _list_crossing_ids(line)
    boundaries, distances_m = line.boundaries.tolist(), line.distances_m.tolist()
    for row, column, index in zip(rows.tolist(), columns.tolist(), attribute_indices, strict=True):
        # Columns 0, 1 and 2 are the entry point, the whole edge and the exit point.
        start, end = boundaries[row + (column == 2)], boundaries[row + (column > 0)]
        start_m, end_m, point = distances_m[start], distances_m[end], line.points[start]
        for finding in findings_by_index[index]:
            yield _Occurrence(finding, start, end, start_m, end_m, point, crossing_ids[row])


def _find_obstacle_occurrences(finder: PathFinder, line: RouteLine) -> Iterator[_Occurrence]:
    for row, edge_index in enumerate(line.edge_indices.tolist()):
        for position, finding in finder.obstacles_by_edge.get(edge_index, ()):
            entry_m, exit_m = line.offsets_m[row]
            is_passed = min(entry_m, exit_m) <= position.offset_m <= max(entry_m, exit_m)
            if is_passed and entry_m != exit_m:
                distance_m = line.distances_m[line.boundaries[row]] + abs(
                    position.offset_m - entry_m
                )
                start = int(np.searchsorted(line.distances_m[1:-1], distance_m))
                point = (position.lat, position.lng)
                yield _Occurrence(finding, start, start + 1, distance_m, distance_m, point)


def _is_continuation(previous: _Occurrence, current: _Occurrence) -> bool:
    if current.start_index <= previous.end_index:
        return True
    return current.finding.kind is WarningKind.UNKNOWN_KERB and (
        current.crossing_id == previous.crossing_id != NO_CROSSING
        or current.start_m - previous.start_m <= SAME_CROSSING_DISTANCE_M
    )


def _merge_adjacent_occurrences(
    occurrences: Iterable[_Occurrence], profile: RouteProfile
) -> list[_Occurrence]:
    """A merged occurrence has the worst finding of its parts."""

    def rank_finding(finding: Finding) -> tuple[float, int, int]:
        roughness = _ROUGHNESS_BY_CAUSE.get(finding.cause, 0) if finding.cause else 0
        return calculate_fixed_cost(finding, profile), finding.incline_percent or 0, roughness

    merged = []
    latest_by_kind: dict[WarningKind, _Occurrence] = {}
    for current in occurrences:
        previous = latest_by_kind.get(current.finding.kind)
        if previous and _is_continuation(previous, current):
            previous.end_index, previous.end_m = current.end_index, current.end_m
            previous.crossing_id = previous.crossing_id or current.crossing_id
            if current.finding != previous.finding:
                previous.finding = max(previous.finding, current.finding, key=rank_finding)
        else:
            merged.append(current)
            latest_by_kind[current.finding.kind] = current
    return merged


def list_route_warnings(finder: PathFinder, line: RouteLine) -> list[RouteWarning]:
    occurrences = [
        *_merge_adjacent_occurrences(_find_attribute_occurrences(finder, line), finder.profile),
        *_find_obstacle_occurrences(finder, line),
    ]
    return [
        RouteWarning(
            **occurrence.finding._asdict(),
            lat=float(occurrence.point[0]),
            lng=float(occurrence.point[1]),
            start_index=occurrence.start_index,
            end_index=occurrence.end_index,
            distance_from_start_m=round(occurrence.start_m),
            length_m=round(occurrence.end_m - occurrence.start_m),
        )
        for occurrence in sorted(occurrences, key=lambda occurrence: occurrence.start_m)
    ]


def list_problem_segments(
    warnings: Iterable[RouteWarning], point_count: int
) -> list[GeometryRange]:
    """Return disjoint ranges over the blocking warnings. A point takes in its two neighbours."""
    ranges = []
    for warning in warnings:
        if warning.is_blocking:
            padding = int(warning.start_index == warning.end_index)
            end_index = min(warning.end_index + padding, point_count - 1)
            ranges.append((max(warning.start_index - padding, 0), end_index))

    segments: list[GeometryRange] = []
    for start_index, end_index in sorted(ranges):
        if segments and start_index <= segments[-1].end_index:
            segments[-1].end_index = max(segments[-1].end_index, end_index)
        else:
            segments.append(GeometryRange(start_index=start_index, end_index=end_index))
    return segments
