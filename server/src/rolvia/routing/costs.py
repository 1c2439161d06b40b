"""Search costs, in metres of smooth path, and travel times.

The landmark distances of a stored graph derive from these costs: after lowering one, increment
FORMAT_VERSION in storage.py.
"""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from rolvia.routing.arrays import BoolArray, FloatArray
from rolvia.routing.attributes import Attributes, Sidewalk, Surface, WayClass
from rolvia.routing.rules import Finding, RouteProfile, list_findings
from rolvia.routing.schemas import RouteMode, WarningCause, WarningKind

# Above the cost of any compliant route within the distance limit.
BLOCKING_COST = 1e7
# Of two blocking segments of equal severity, the shorter one wins.
BLOCKING_FACTOR = 20.0
UNKNOWN_KERB_COST = 20.0
ELEVATOR_COST = 60.0
# A factor on a point, such as wheelchair=limited on a gate, applies to this length.
POINT_LENGTH_M = 40.0

SEVERITIES = {
    WarningKind.KERB: 1.0,
    WarningKind.NARROW: 2.0,
    WarningKind.IMPASSABLE: 3.0,
    WarningKind.OBSTACLE: 4.0,
    WarningKind.STEPS: 3.0,
    WarningKind.BARRIER: 12.0,
}
SEVERITY_PER_EXCESS_CM = 0.1
SEVERITY_PER_STEP = 0.5
ASSUMED_STEP_COUNT = 10

LIGHT_FACTOR = 1.3
MODERATE_FACTOR = 2.0
WARNING_FACTOR = 3.5
HEAVY_FACTOR = 6.0

WAY_CLASS_FACTORS = {
    RouteMode.WALK: {
        WayClass.CYCLEWAY: LIGHT_FACTOR,
        WayClass.SERVICE_ROAD: LIGHT_FACTOR,
        WayClass.MINOR_STREET: 1.1,
        WayClass.MAJOR_STREET: LIGHT_FACTOR,
    },
    RouteMode.BIKE: {
        WayClass.FOOTWAY: LIGHT_FACTOR,
        WayClass.SERVICE_ROAD: LIGHT_FACTOR,
        WayClass.MINOR_STREET: 1.1,
        WayClass.MAJOR_STREET: LIGHT_FACTOR,
    },
}
SURFACE_FACTORS = {
    Surface.FIRM: LIGHT_FACTOR,
    Surface.UNEVEN: WARNING_FACTOR,
    Surface.COBBLES: WARNING_FACTOR,
    Surface.GRAVEL: WARNING_FACTOR,
    Surface.UNPAVED: WARNING_FACTOR,
    Surface.SOFT_GROUND: HEAVY_FACTOR,
}

# A manual wheelchair at 4 km/h and a handbike at 13 km/h.
SPEEDS_M_PER_S = {RouteMode.WALK: 1.1, RouteMode.BIKE: 3.6}
SPEED_FACTORS = {
    WarningKind.ROUGH_SURFACE: 0.6,
    WarningKind.STEEP: 0.6,
    WarningKind.IMPASSABLE: 0.4,
    WarningKind.STEPS: 0.2,
}
DELAYS_S = {WarningKind.ELEVATOR: 60.0, WarningKind.UNKNOWN_KERB: 5.0, WarningKind.KERB: 30.0}


class CostTable(NamedTuple):
    """For one profile. Each array is indexed like the graph's attributes."""

    costs_per_m: FloatArray
    fixed_costs: FloatArray
    # Half the cost of a point: a route pays once to arrive at it and once to leave it.
    edge_end_costs: FloatArray
    seconds_per_m: FloatArray
    has_findings: BoolArray
    is_blocking: BoolArray


def _calculate_severity(finding: Finding, profile: RouteProfile) -> float:
    severity = SEVERITIES[finding.kind]
    match finding:
        case Finding(kind=WarningKind.STEPS):
            severity += SEVERITY_PER_STEP * (finding.step_count or ASSUMED_STEP_COUNT)
        case Finding(kind=WarningKind.KERB, height_cm=int(height_cm)):
            severity += SEVERITY_PER_EXCESS_CM * (height_cm - profile.max_step_cm)
        case Finding(kind=WarningKind.NARROW, width_cm=int(width_cm)):
            severity += SEVERITY_PER_EXCESS_CM * (profile.min_width_cm - width_cm)
    return severity


def calculate_fixed_cost(finding: Finding, profile: RouteProfile) -> float:
    if finding.is_blocking:
        return BLOCKING_COST * _calculate_severity(finding, profile)
    if finding.kind is WarningKind.ELEVATOR:
        return ELEVATOR_COST
    if finding.kind is WarningKind.UNKNOWN_KERB and finding.cause is not WarningCause.SIDE_STREET:
        return UNKNOWN_KERB_COST
    return 0.0


def _calculate_traffic_factor(attributes: Attributes, mode: RouteMode) -> float:
    sidewalk = attributes.sidewalk if mode is RouteMode.WALK else None
    if mode in attributes.sidepath_modes or sidewalk is Sidewalk.SEPARATE:
        return HEAVY_FACTOR
    if sidewalk is Sidewalk.ABSENT and attributes.way_class is WayClass.MAJOR_STREET:
        return WARNING_FACTOR
    if mode is RouteMode.WALK and attributes.has_parallel_sidewalk:
        return MODERATE_FACTOR
    if sidewalk is Sidewalk.PRESENT:
        return 1.0
    return WAY_CLASS_FACTORS[mode].get(attributes.way_class, 1.0)


def _calculate_cost_per_m(attributes: Attributes, mode: RouteMode, is_blocking: bool) -> float:
    cost = _calculate_traffic_factor(attributes, mode) * SURFACE_FACTORS.get(attributes.surface, 1)
    for is_applicable, factor in (
        (is_blocking, BLOCKING_FACTOR),
        (attributes.is_steep, WARNING_FACTOR),
        (attributes.is_listed_limited, MODERATE_FACTOR),
        (mode in attributes.restricted_modes, MODERATE_FACTOR),
        (attributes.is_underground, LIGHT_FACTOR),
    ):
        if is_applicable:
            cost *= factor
    return cost


def _build_cost_row(attributes: Attributes, profile: RouteProfile) -> tuple[float, ...]:
    findings = list_findings(attributes, profile)
    is_blocking = any(finding.is_blocking for finding in findings)
    cost_per_m = _calculate_cost_per_m(attributes, profile.mode, is_blocking)
    fixed_cost = sum((calculate_fixed_cost(finding, profile) for finding in findings), 0.0)
    speed_factor = min((SPEED_FACTORS.get(finding.kind, 1) for finding in findings), default=1)
    return (
        cost_per_m,
        fixed_cost,
        (fixed_cost + (cost_per_m - 1) * POINT_LENGTH_M) / 2,
        1 / (SPEEDS_M_PER_S[profile.mode] * speed_factor),
        bool(findings),
        is_blocking,
    )


def build_cost_table(attribute_table: Sequence[Attributes], profile: RouteProfile) -> CostTable:
    rows = [_build_cost_row(attributes, profile) for attributes in attribute_table]
    return CostTable(*(np.array(column) for column in zip(*rows, strict=True)))
