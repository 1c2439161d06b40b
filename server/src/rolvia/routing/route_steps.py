"""Reduces a route to the turn-by-turn steps that a person needs to follow it."""

from dataclasses import dataclass, replace
from itertools import pairwise

import numpy as np

from rolvia.routing.arrays import FloatArray, IntArray
from rolvia.routing.attributes import STREET_CLASSES
from rolvia.routing.graph import NO_NAME_INDEX, WAY_TYPES, Graph, GraphArrays
from rolvia.routing.line import RouteLine
from rolvia.routing.schemas import Maneuver, RouteStep, WayType
from rolvia.routing.snapping import calculate_metres_per_degree

# A direction is measured over this length, which evens out the bends at a street corner.
BEARING_LENGTH_M = 20
MIN_LEG_LENGTH_M = 15
MAX_STRAIGHT_ANGLE_DEG = 25
# On one street, a smaller turn needs no step.
MIN_ANNOUNCED_ANGLE_DEG = 50

# The largest angle of each turn, with its left and right maneuvers.
TURNS = (
    (MAX_STRAIGHT_ANGLE_DEG, Maneuver.STRAIGHT, Maneuver.STRAIGHT),
    (MIN_ANNOUNCED_ANGLE_DEG, Maneuver.SLIGHT_LEFT, Maneuver.SLIGHT_RIGHT),
    (130, Maneuver.LEFT, Maneuver.RIGHT),
    (165, Maneuver.SHARP_LEFT, Maneuver.SHARP_RIGHT),
)
ALWAYS_ANNOUNCED_TYPES = (WayType.CROSSING, WayType.STEPS)


@dataclass(slots=True)
class _Leg:
    """Consecutive edges of one name and type. It extends to the start of the next leg."""

    name_index: int
    way_type: WayType
    start_index: int
    start_m: float
    length_m: float
    entry_bearing_deg: float
    exit_bearing_deg: float


def classify_turn(angle_deg: float) -> Maneuver:
    """angle_deg is in [-180, 180], and positive to the right."""
    for max_angle_deg, left_maneuver, right_maneuver in TURNS:
        if abs(angle_deg) <= max_angle_deg:
            return right_maneuver if angle_deg > 0 else left_maneuver
    return Maneuver.U_TURN


def _calculate_turn_angle(previous: _Leg, current: _Leg) -> float:
    return (current.entry_bearing_deg - previous.exit_bearing_deg + 180) % 360 - 180


def _calculate_bearings(line: RouteLine, starts_m: FloatArray, ends_m: FloatArray) -> FloatArray:
    """Return the direction of the line between each pair of distances from its start."""
    metres_per_lat, metres_per_lng = calculate_metres_per_degree(line.points[0, 0])
    # With north as the real part and east as the imaginary part, an argument is a bearing.
    positions = line.points[:, 0] * metres_per_lat + line.points[:, 1] * (metres_per_lng * 1j)
    starts, ends = (np.interp(values, line.distances_m, positions) for values in (starts_m, ends_m))
    return np.asarray(np.angle(ends - starts, deg=True))


def _find_leg_starts(graph: GraphArrays, line: RouteLine) -> IntArray:
    """Return the edges at which the name or type changes, or the route turns at a junction."""
    edges, starts_m = line.edges, line.distances_m[line.boundaries[:-1]]
    entry_bearings = _calculate_bearings(line, starts_m - BEARING_LENGTH_M, starts_m)
    exit_bearings = _calculate_bearings(line, starts_m, starts_m + BEARING_LENGTH_M)
    is_turn = np.abs((exit_bearings - entry_bearings + 180) % 360 - 180) > MIN_ANNOUNCED_ANGLE_DEG
    nodes = np.where(line.offsets_m[:, 0] > 0, edges["end_node"], edges["start_node"])
    starts_leg = is_turn & (graph.arc_offsets[nodes + 1] - graph.arc_offsets[nodes] > 2)
    starts_leg[0] = True
    for field in ("name", "way_type"):
        starts_leg[1:] |= edges[field][1:] != edges[field][:-1]
    return np.flatnonzero(starts_leg)


def _list_leg_types(graph: Graph, line: RouteLine, first_edges: list[int]) -> list[WayType]:
    """A route that joins or leaves a street halfway along a crossing does not cross it."""
    attribute_indices = line.edges["way_attributes"].tolist()
    way_types = [WAY_TYPES[index] for index in line.edges["way_type"][first_edges].tolist()]
    for position, (start, end) in enumerate(pairwise([*first_edges, len(line.edges)])):
        if way_types[position] is WayType.CROSSING and any(
            graph.attribute_table[index].way_class in STREET_CLASSES
            for index in attribute_indices[max(start - 1, 0) : end + 1]
        ):
            way_types[position] = WayType.STREET
    return way_types


def _split_into_legs(graph: Graph, line: RouteLine) -> list[_Leg]:
    first_edges = _find_leg_starts(graph.arrays, line)
    start_indices = line.boundaries[first_edges]
    starts_m = line.distances_m[start_indices]
    ends_m = np.concatenate((starts_m[1:], line.distances_m[-1:]))
    bearing_lengths_m = np.minimum(ends_m - starts_m, BEARING_LENGTH_M)
    columns = (
        line.edges["name"][first_edges].tolist(),
        _list_leg_types(graph, line, first_edges.tolist()),
        start_indices.tolist(),
        starts_m.tolist(),
        (ends_m - starts_m).tolist(),
        _calculate_bearings(line, starts_m, starts_m + bearing_lengths_m).tolist(),
        _calculate_bearings(line, ends_m - bearing_lengths_m, ends_m).tolist(),
    )
    return [_Leg(*row) for row in zip(*columns, strict=True)]


def _is_u_turn_onto_another_way(previous: _Leg, current: _Leg) -> bool:
    is_u_turn = classify_turn(_calculate_turn_angle(previous, current)) is Maneuver.U_TURN
    return is_u_turn and previous.name_index != current.name_index


def _find_longest_leg(legs: list[_Leg]) -> _Leg:
    return max(legs, key=lambda leg: leg.length_m)


def _remove_short_legs(legs: list[_Leg]) -> list[_Leg]:
    """A short leg stays where two turns onto another way would otherwise read as a U-turn."""
    kept_legs: list[_Leg] = []
    short_legs: list[_Leg] = []
    for leg in legs:
        if leg.length_m <= (0 if leg.way_type in ALWAYS_ANNOUNCED_TYPES else MIN_LEG_LENGTH_M):
            short_legs.append(leg)
            continue
        if kept_legs and short_legs and _is_u_turn_onto_another_way(kept_legs[-1], leg):
            kept_legs.append(_find_longest_leg(short_legs))
        kept_legs.append(leg)
        short_legs = []
    return kept_legs or [_find_longest_leg(legs)]


def _is_continuation(previous: _Leg, current: _Leg) -> bool:
    is_same_kind = previous.way_type is current.way_type or not (
        previous.way_type in ALWAYS_ANNOUNCED_TYPES or current.way_type in ALWAYS_ANNOUNCED_TYPES
    )
    return (
        is_same_kind
        and previous.name_index == current.name_index
        and abs(_calculate_turn_angle(previous, current)) <= MIN_ANNOUNCED_ANGLE_DEG
    )


def _is_side_street_crossing(before: _Leg, leg: _Leg, after: _Leg) -> bool:
    """Crossing to the other side of the same street is not one."""
    return (
        leg.way_type is WayType.CROSSING
        and before.name_index not in (leg.name_index, NO_NAME_INDEX)
        and _is_continuation(before, after)
    )


def _merge_continuations(legs: list[_Leg]) -> list[_Leg]:
    merged = legs[:1]
    for leg in legs[1:]:
        if len(merged) > 1 and _is_side_street_crossing(merged[-2], merged[-1], leg):
            merged.pop()
        if _is_continuation(merged[-1], leg):
            merged[-1].exit_bearing_deg = leg.exit_bearing_deg
        else:
            merged.append(leg)
    return merged


def list_route_steps(graph: Graph, line: RouteLine) -> list[RouteStep]:
    legs = _merge_continuations(_remove_short_legs(_split_into_legs(graph, line)))
    legs[0].start_index, legs[0].start_m = 0, 0
    turns = [classify_turn(_calculate_turn_angle(*pair)) for pair in pairwise(legs)]
    starts_m = [*(round(leg.start_m) for leg in legs), round(line.distances_m[-1])]

    steps = []
    for leg, maneuver, (start_m, end_m) in zip(
        legs, [Maneuver.DEPART, *turns], pairwise(starts_m), strict=True
    ):
        street_name, localized_street_names = graph.get_name(leg.name_index)
        steps.append(
            RouteStep(
                maneuver=maneuver,
                way_type=leg.way_type,
                street_name=street_name,
                localized_street_names=localized_street_names,
                bearing_deg=round(leg.entry_bearing_deg) % 360,
                distance_m=end_m - start_m,
                distance_from_start_m=start_m,
                geometry_index=leg.start_index,
            )
        )
    arrival = replace(
        steps[-1],
        maneuver=Maneuver.ARRIVE,
        bearing_deg=round(legs[-1].exit_bearing_deg) % 360,
        distance_m=0,
        distance_from_start_m=starts_m[-1],
        geometry_index=len(line.points) - 1,
    )
    return [*steps, arrival]
