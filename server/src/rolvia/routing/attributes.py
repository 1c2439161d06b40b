"""What the graph records about a way or a point on it. No value depends on a profile."""

from enum import IntEnum, IntFlag, auto
from typing import NamedTuple

from rolvia.routing.schemas import RouteMode, WarningCause


class Access(IntFlag):
    """Forward is the node order of the way."""

    NONE = 0
    WALK_FORWARD = 1
    WALK_BACKWARD = 2
    BIKE_FORWARD = 4
    BIKE_BACKWARD = 8
    WALK = WALK_FORWARD | WALK_BACKWARD
    BIKE = BIKE_FORWARD | BIKE_BACKWARD
    FORWARD = WALK_FORWARD | BIKE_FORWARD
    BACKWARD = WALK_BACKWARD | BIKE_BACKWARD
    ALL = WALK | BIKE


ACCESS_BY_MODE = {RouteMode.WALK: Access.WALK, RouteMode.BIKE: Access.BIKE}


class WayClass(IntEnum):
    PATH = auto()
    FOOTWAY = auto()
    CYCLEWAY = auto()
    SERVICE_ROAD = auto()
    MINOR_STREET = auto()
    MAJOR_STREET = auto()


STREET_CLASSES = (WayClass.MINOR_STREET, WayClass.MAJOR_STREET)
ROAD_CLASSES = (WayClass.SERVICE_ROAD, *STREET_CLASSES)


class Surface(IntEnum):
    """Ordered from best to worst."""

    SMOOTH = auto()
    FIRM = auto()
    UNEVEN = auto()
    COBBLES = auto()
    GRAVEL = auto()
    UNPAVED = auto()
    SOFT_GROUND = auto()
    IMPASSABLE = auto()


class Sidewalk(IntEnum):
    UNKNOWN = auto()
    PRESENT = auto()
    ABSENT = auto()
    SEPARATE = auto()


class KerbAccuracy(IntEnum):
    UNKNOWN = auto()
    ESTIMATED = auto()
    UPPER_BOUND = auto()
    MEASURED = auto()


class Kerb(NamedTuple):
    height_cm: int | None
    accuracy: KerbAccuracy


UNKNOWN_KERB = Kerb(None, KerbAccuracy.UNKNOWN)


class Steps(NamedTuple):
    step_count: int | None = None
    step_height_cm: int | None = None
    is_escalator: bool = False


class Attributes(NamedTuple):
    """A city has few distinct values, so edges refer to them by index."""

    way_class: WayClass = WayClass.PATH
    surface: Surface = Surface.SMOOTH
    sidewalk: Sidewalk = Sidewalk.UNKNOWN
    # A sidewalk way runs beside this street, whatever its sidewalk tags say.
    has_parallel_sidewalk: bool = False
    # Modes with access for destination traffic or customers only.
    restricted_modes: frozenset[RouteMode] = frozenset()
    # Modes that are meant to use a parallel way.
    sidepath_modes: frozenset[RouteMode] = frozenset()
    width_cm: int | None = None
    is_steep: bool = False
    incline_percent: int | None = None
    steps: Steps | None = None
    kerb: Kerb | None = None
    blocking_barrier: WarningCause | None = None
    is_listed_not_accessible: bool = False
    is_listed_limited: bool = False
    is_elevator: bool = False
    is_underground: bool = False
    is_street_junction: bool = False


NO_ATTRIBUTES = Attributes()
