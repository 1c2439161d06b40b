from pathlib import Path

import numpy as np
from sqlalchemy.orm import Session

from rolvia.errors import InvalidInputError, NotFoundError, ServiceUnavailableError
from rolvia.geometry import Point, calculate_distance_m
from rolvia.routing.costs import DELAYS_S
from rolvia.routing.graph import Graph
from rolvia.routing.line import RouteLine, build_route_line
from rolvia.routing.obstacles import list_obstacles
from rolvia.routing.paths import PathFinder, create_search_bbox
from rolvia.routing.route_steps import list_route_steps
from rolvia.routing.route_warnings import list_problem_segments, list_route_warnings
from rolvia.routing.rules import RouteProfile
from rolvia.routing.schemas import Route, RouteMode, RouteSummary, WarningKind
from rolvia.routing.snapping import MAX_SNAP_DISTANCE_M, snap_endpoint, snap_obstacle
from rolvia.routing.spatial_index import EdgePosition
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
    """Call each numba function once, so that no request waits for the compiler."""
    finder = PathFinder(graph, DEFAULT_PROFILE, obstacles=[])
    for lat, lng in graph.arrays.points[graph.arrays.edges["start_point"][:1]].tolist():
        if position := snap_obstacle(graph, Point(lat, lng), DEFAULT_PROFILE):
            finder.find_path(position, position)


def summarize_route(finder: PathFinder, line: RouteLine) -> RouteSummary:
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
    )


def _require_position(
    finder: PathFinder, point: Point, *, parameter: str, error_code: str
) -> EdgePosition:
    position = snap_endpoint(finder.graph, point, finder.profile)
    if position is None:
        mode = finder.profile.mode
        detail = f"{parameter} is more than {MAX_SNAP_DISTANCE_M:.0f} m from any way of mode {mode}"
        raise InvalidInputError(error_code, detail, field=parameter)
    return position


def calculate_route(finder: PathFinder, origin: Point, destination: Point) -> Route:
    start = _require_position(finder, origin, parameter="from", error_code="origin_off_network")
    end = _require_position(
        finder, destination, parameter="to", error_code="destination_off_network"
    )
    path = finder.find_path(start, end)
    if path is None:
        detail = f"no path of mode {finder.profile.mode} connects from and to"
        raise NotFoundError("route_not_found", detail)

    line = build_route_line(finder.graph.arrays, path)
    summary = summarize_route(finder, line)
    return Route(
        **dict(summary),
        geometry=[{"lat": lat, "lng": lng} for lat, lng in line.points.tolist()],
        problem_segments=list_problem_segments(summary.warnings, len(line.points)),
        steps=list_route_steps(finder.graph, line),
        origin_offset_m=round(start.query_distance_m),
        destination_offset_m=round(end.query_distance_m),
    )


def plan_route(
    session: Session, graph: Graph, origin: Point, destination: Point, profile: RouteProfile
) -> Route:
    distance_m = calculate_distance_m(origin, destination)
    if distance_m > MAX_DISTANCE_M:
        detail = f"from and to must be at most {MAX_DISTANCE_M} m apart, got {distance_m:.0f}"
        raise InvalidInputError("route_too_long", detail)
    center = Point((origin.lat + destination.lat) / 2, (origin.lng + destination.lng) / 2)
    obstacles = list_obstacles(session, create_search_bbox(center, distance_m))
    return calculate_route(PathFinder(graph, profile, obstacles), origin, destination)
