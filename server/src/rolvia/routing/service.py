from collections.abc import Callable, Iterable
from pathlib import Path

import numpy as np

from rolvia.errors import InvalidInputError, NotFoundError, ServiceUnavailableError
from rolvia.geometry import BoundingBox, Point, calculate_distance_m
from rolvia.routing.costs import DELAYS_S
from rolvia.routing.graph import Graph
from rolvia.routing.line import RouteLine, build_route_line
from rolvia.routing.obstacles import Obstacle
from rolvia.routing.paths import (
    ELLIPSE_MARGIN_M,
    WIDE_ELLIPSE_MARGIN_M,
    GraphPath,
    PathFinder,
    create_search_bbox,
)
from rolvia.routing.route_steps import list_route_steps
from rolvia.routing.route_warnings import list_problem_segments, list_route_warnings
from rolvia.routing.rules import RouteProfile
from rolvia.routing.schemas import Route, RouteMode, RouteSummary, WarningKind
from rolvia.routing.snapping import MAX_SNAP_DISTANCE_M, Endpoint, snap_endpoint, snap_obstacle
from rolvia.routing.storage import load_active_graph

MAX_DISTANCE_M = 60_000
DEFAULT_PROFILE = RouteProfile(RouteMode.WALK, chair_width_cm=70, max_step_cm=3)


def get_graph(data_directory: Path) -> Graph:
    graph = load_active_graph(data_directory)
    if graph is None:
        detail = "DATA_DIRECTORY has no routing graph: run `rolvia import-osm`"
        raise ServiceUnavailableError("routing_unavailable", detail)
    return graph


def compile_search(graph: Graph) -> None:
    """Calculate one route, so that no request waits for numba's compiler."""
    finder = PathFinder(graph, DEFAULT_PROFILE, obstacles=[])
    for lat, lng in graph.arrays.points[graph.arrays.edges["start_point"][:1]].tolist():
        position = snap_obstacle(graph, Point(lat, lng))
        if position and (path := finder.find_path(position, position, ELLIPSE_MARGIN_M)):
            _build_route(finder, path, Endpoint(position), Endpoint(position))


def summarize_route(
    finder: PathFinder, line: RouteLine, origin: Endpoint, destination: Endpoint
) -> RouteSummary:
    warnings = list_route_warnings(finder, line)
    lengths_m = np.diff(line.distances_m[line.boundaries])
    travel_time_s = (
        lengths_m * finder.cost_table.seconds_per_m[line.edges["way_attributes"]]
    ).sum()
    kinds = [warning.kind for warning in warnings]
    return RouteSummary(
        distance_m=round(line.distances_m[-1]),
        duration_s=round(travel_time_s + sum(DELAYS_S.get(kind, 0) for kind in kinds)),
        is_compliant=not any(warning.is_blocking for warning in warnings),
        unknown_kerb_count=kinds.count(WarningKind.UNKNOWN_KERB),
        warnings=warnings,
        origin_offset_m=round(origin.position.query_distance_m),
        destination_offset_m=round(destination.position.query_distance_m),
        offset_warning_kinds=sorted(origin.skipped_kinds | destination.skipped_kinds),
    )


def _build_route(
    finder: PathFinder, path: GraphPath, origin: Endpoint, destination: Endpoint
) -> Route:
    line = build_route_line(finder.graph.arrays, path)
    summary = summarize_route(finder, line, origin, destination)
    return Route(
        **dict(summary),
        geometry=[{"lat": lat, "lng": lng} for lat, lng in line.points.tolist()],
        problem_segments=list_problem_segments(summary.warnings, len(line.points)),
        steps=list_route_steps(finder.graph, line),
    )


def _create_off_network_error(code: str, parameter: str, mode: RouteMode) -> InvalidInputError:
    detail = f"{parameter} is more than {MAX_SNAP_DISTANCE_M:.0f} m from any way of mode {mode}"
    return InvalidInputError(code, detail, field=parameter)


def calculate_route(
    graph: Graph,
    origin: Point,
    destination: Point,
    profile: RouteProfile,
    load_obstacles: Callable[[BoundingBox], Iterable[Obstacle]],
) -> Route:
    distance_m = calculate_distance_m(origin, destination)
    if distance_m > MAX_DISTANCE_M:
        detail = f"from and to must be at most {MAX_DISTANCE_M} m apart, got {distance_m:.0f}"
        raise InvalidInputError("route_too_long", detail)
    if (start := snap_endpoint(graph, origin, profile)) is None:
        raise _create_off_network_error("origin_off_network", "from", profile.mode)
    if (end := snap_endpoint(graph, destination, profile)) is None:
        raise _create_off_network_error("destination_off_network", "to", profile.mode)

    center = Point((origin.lat + destination.lat) / 2, (origin.lng + destination.lng) / 2)
    for margin_m in (ELLIPSE_MARGIN_M, WIDE_ELLIPSE_MARGIN_M):
        obstacles = load_obstacles(create_search_bbox(center, distance_m, margin_m))
        finder = PathFinder(graph, profile, obstacles)
        if path := finder.find_path(start.position, end.position, margin_m):
            return _build_route(finder, path, start, end)
    raise NotFoundError("route_not_found", f"no path of mode {profile.mode} connects from and to")
