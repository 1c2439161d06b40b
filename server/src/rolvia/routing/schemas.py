from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from rolvia.places.schemas import PlaceSummary
from rolvia.schemas import ApiModel, LocalizedText


class RouteMode(StrEnum):
    WALK = "walk"
    BIKE = "bike"


class WarningKind(StrEnum):
    STEPS = "steps"
    KERB = "kerb"
    NARROW = "narrow"
    BARRIER = "barrier"
    IMPASSABLE = "impassable"
    OBSTACLE = "obstacle"
    UNKNOWN_KERB = "unknown_kerb"
    ROUGH_SURFACE = "rough_surface"
    STEEP = "steep"
    ROADWAY = "roadway"
    ELEVATOR = "elevator"


class WarningCause(StrEnum):
    """Refines a warning's kind, where the data allows it."""

    # steps
    ESCALATOR = "escalator"
    # barrier
    STILE = "stile"
    TURNSTILE = "turnstile"
    KISSING_GATE = "kissing_gate"
    LOG = "log"
    WALL = "wall"
    FENCE = "fence"
    HEDGE = "hedge"
    # impassable
    LISTED_NOT_ACCESSIBLE = "listed_not_accessible"
    # impassable and rough_surface
    UNEVEN = "uneven"
    # rough_surface
    COBBLES = "cobbles"
    GRAVEL = "gravel"
    UNPAVED = "unpaved"
    SOFT_GROUND = "soft_ground"
    # unknown_kerb
    SIDE_STREET = "side_street"
    LOWERED_KERB = "lowered_kerb"
    # roadway
    NO_SIDEWALK = "no_sidewalk"
    SEPARATE_SIDEWALK = "separate_sidewalk"


class Maneuver(StrEnum):
    DEPART = "depart"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight_left"
    LEFT = "left"
    SHARP_LEFT = "sharp_left"
    SLIGHT_RIGHT = "slight_right"
    RIGHT = "right"
    SHARP_RIGHT = "sharp_right"
    U_TURN = "u_turn"
    ARRIVE = "arrive"


class WayType(StrEnum):
    """`street` includes its sidewalks. The name of a `crossing` is that of the street crossed."""

    STREET = "street"
    PATH = "path"
    CYCLEWAY = "cycleway"
    CROSSING = "crossing"
    STEPS = "steps"


# A route has hundreds of points, warnings and steps. They are not models, because creating that
# many would take longer than the search.
class RoutePoint(TypedDict):
    lat: float
    lng: float


@with_config(ApiModel.model_config)
@dataclass(slots=True)
class GeometryRange:
    start_index: Annotated[int, Field(description="An index into the route's geometry.")]
    end_index: Annotated[
        int, Field(description="Inclusive. It equals startIndex for a single point.")
    ]


@with_config(ApiModel.model_config)
@dataclass(slots=True)
class RouteWarning(GeometryRange):
    """lat and lng are where the warning starts."""

    lat: float
    lng: float
    kind: WarningKind
    cause: WarningCause | None
    is_blocking: Annotated[
        bool, Field(description="It breaks a limit, so the route is not compliant.")
    ]
    distance_from_start_m: int
    length_m: Annotated[int, Field(description="0 for a point, such as a kerb.")]
    width_cm: int | None
    height_cm: int | None
    is_estimated: Annotated[bool, Field(description="heightCm is assumed from the kerb's type.")]
    step_count: int | None
    incline_percent: int | None
    place_id: Annotated[UUID | None, Field(description="The place of an `obstacle` warning.")]


@with_config(ApiModel.model_config)
@dataclass(slots=True)
class RouteStep:
    maneuver: Maneuver
    way_type: WayType
    street_name: str | None
    localized_street_names: LocalizedText
    bearing_deg: Annotated[
        int, Field(description="The direction after the maneuver, clockwise from north.")
    ]
    distance_m: Annotated[int, Field(description="From this maneuver to the next.")]
    distance_from_start_m: int
    geometry_index: int


class RouteSummary(ApiModel):
    distance_m: int
    duration_s: int
    is_compliant: bool = Field(description="No known limit is broken.")
    unknown_kerb_count: int = Field(description="Crossings and side streets with unknown kerbs.")
    warnings: list[RouteWarning] = Field(description="In order of distance from the start.")
    origin_offset_m: int = Field(description="The unchecked distance from `from` to the line.")
    destination_offset_m: int = Field(description="The unchecked distance from the line to `to`.")
    offset_warning_kinds: list[WarningKind] = Field(
        description="The barriers on a way that is nearer to `from` or `to` than the line is."
    )


class Route(RouteSummary):
    geometry: list[RoutePoint]
    problem_segments: list[GeometryRange] = Field(
        description="The parts of the line to mark. Each has at least two points."
    )
    steps: list[RouteStep]


class ParkingOption(ApiModel):
    """A bay and its walking route to the place. The nullable fields are null without a route."""

    place: PlaceSummary
    distance_m: int | None = None
    duration_s: int | None = None
    is_compliant: bool | None = None
    unknown_kerb_count: int | None = None
    origin_offset_m: int | None = None
    destination_offset_m: int | None = None
    offset_warning_kinds: list[WarningKind] = []
    warning_kinds: list[WarningKind] = Field(default=[], description="The blocking ones included.")
    blocking_warning_kinds: list[WarningKind] = []


class ParkingOptionList(ApiModel):
    items: list[ParkingOption] = Field(description="In order of straight-line distance.")
