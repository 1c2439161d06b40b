"""Reads the routing attributes of a way."""

import math
from typing import NamedTuple

from rolvia.osm.lengths import parse_incline_percent, parse_width_cm
from rolvia.osm.tags.values import Tags
from rolvia.routing.attributes import (
    ROAD_CLASSES,
    Access,
    Attributes,
    Sidewalk,
    Surface,
    WayClass,
)
from rolvia.routing.building.access_tags import (
    CYCLEWAY_KEYS,
    parse_access,
    parse_directions,
    parse_sidepath_modes,
)
from rolvia.routing.building.node_tags import parse_kerb
from rolvia.routing.building.step_tags import parse_steps
from rolvia.routing.building.tag_values import select_limiting_width, split_values
from rolvia.routing.schemas import WayType

MAX_GENTLE_INCLINE_PERCENT = 6

# The class and default access of each `highway` value, as in Belgium. Others are never routable.
HIGHWAYS = {
    **dict.fromkeys(("trunk", "busway"), (WayClass.MAJOR_STREET, Access.NONE)),
    **dict.fromkeys(("primary", "secondary", "tertiary"), (WayClass.MAJOR_STREET, Access.ALL)),
    **dict.fromkeys(("unclassified", "residential"), (WayClass.MINOR_STREET, Access.ALL)),
    **dict.fromkeys(("living_street", "road"), (WayClass.MINOR_STREET, Access.ALL)),
    **dict.fromkeys(("service", "track"), (WayClass.SERVICE_ROAD, Access.ALL)),
    "path": (WayClass.PATH, Access.ALL),
    "cycleway": (WayClass.CYCLEWAY, Access.ALL),
    "pedestrian": (WayClass.FOOTWAY, Access.ALL),
    **dict.fromkeys(("footway", "corridor", "platform"), (WayClass.FOOTWAY, Access.WALK)),
    **dict.fromkeys(("elevator", "bridleway", "steps"), (WayClass.FOOTWAY, Access.WALK)),
}
SURFACES = {
    **dict.fromkeys(("compacted", "fine_gravel", "concrete:lanes"), Surface.FIRM),
    **dict.fromkeys(("sett", "cobblestone", "unhewn_cobblestone"), Surface.COBBLES),
    "cobblestone:flattened": Surface.COBBLES,
    **dict.fromkeys(("gravel", "pebblestone"), Surface.GRAVEL),
    **dict.fromkeys(("grass_paver", "unpaved"), Surface.UNPAVED),
    **dict.fromkeys(("ground", "dirt", "earth", "grass"), Surface.SOFT_GROUND),
    **dict.fromkeys(("sand", "mud", "woodchips"), Surface.SOFT_GROUND),
}
TRACKTYPE_SURFACES = {
    **dict.fromkeys(("grade2", "grade3"), Surface.GRAVEL),
    **dict.fromkeys(("grade4", "grade5"), Surface.SOFT_GROUND),
}
SMOOTHNESS_SURFACES = {
    **dict.fromkeys(("bad", "very_bad"), Surface.UNEVEN),
    **dict.fromkeys(("horrible", "very_horrible", "impassable"), Surface.IMPASSABLE),
}
SIDEWALK_KEYS = ("sidewalk", "sidewalk:both", "sidewalk:left", "sidewalk:right")
# The first row with a value in any of SIDEWALK_KEYS applies.
SIDEWALK_VALUES = (
    (Sidewalk.PRESENT, {"both", "left", "right", "yes"}),
    (Sidewalk.SEPARATE, {"separate"}),
    (Sidewalk.ABSENT, {"no", "none"}),
)
PATH_ROLE_KEYS = ("footway", "cycleway", "path")
SIDEPATH_ROLES = {"sidewalk", "sidepath", "crossing"}
WAY_TYPES_BY_HIGHWAY = {
    "steps": WayType.STEPS,
    "cycleway": WayType.CYCLEWAY,
    "pedestrian": WayType.STREET,
    "track": WayType.PATH,
}
# Every key that parse_way reads.
WAY_KEYS = frozenset(
    (
        *("highway", "railway", "motorroad", "is_sidepath", "wheelchair", "incline", "area"),
        *("surface", "tracktype", "smoothness", "maxwidth:physical", "width", "door:width"),
        *("conveying", "ramp:wheelchair", "step_count", "step:height"),
        *("barrier", "kerb", "kerb:height", "height", "public_transport"),
        *("tunnel", "location", "layer", "level"),
        *("foot", "bicycle", "vehicle", "access", "locked"),
        *("oneway", "oneway:foot", "oneway:bicycle", "junction"),
        *(*SIDEWALK_KEYS, *PATH_ROLE_KEYS, *CYCLEWAY_KEYS),
    )
)


class WayProperties(NamedTuple):
    access: Access
    attributes: Attributes
    way_type: WayType
    is_crossing: bool
    # It runs beside a street, whose name it takes.
    is_sidepath: bool
    is_area: bool


def _parse_worst_surface(text: str, surfaces: dict[str, Surface]) -> Surface:
    return max(surfaces.get(value, Surface.SMOOTH) for value in split_values(text))


def _parse_surface(tags: Tags) -> Surface:
    if "surface" in tags:
        surface = _parse_worst_surface(tags["surface"], SURFACES)
    else:
        surface = _parse_worst_surface(tags.get("tracktype", ""), TRACKTYPE_SURFACES)
    return max(surface, _parse_worst_surface(tags.get("smoothness", ""), SMOOTHNESS_SURFACES))


def _parse_sidewalk(tags: Tags) -> Sidewalk:
    values = {tags.get(key) for key in SIDEWALK_KEYS}
    if tags.get("foot") == "use_sidepath":
        values.add("separate")
    return next((kind for kind, names in SIDEWALK_VALUES if names & values), Sidewalk.UNKNOWN)


def _parse_width_cm(tags: Tags) -> int | None:
    widths_cm = [
        parse_width_cm(tags.get(key), is_way=True) for key in ("maxwidth:physical", "width")
    ]
    if tags.get("highway") == "elevator":
        widths_cm.append(parse_width_cm(tags.get("door:width")))
    return select_limiting_width(widths_cm)


def _is_underground(tags: Tags) -> bool:
    return (
        tags.get("tunnel", "no") not in ("no", "building_passage")
        or tags.get("location") == "underground"
        or any(tags.get(key, "").startswith("-") for key in ("layer", "level"))
    )


def _parse_attributes(tags: Tags, way_class: WayClass) -> Attributes:
    incline_percent = parse_incline_percent(tags.get("incline")) or 0
    exceeds_incline = incline_percent > MAX_GENTLE_INCLINE_PERCENT
    return Attributes(
        way_class=way_class,
        surface=_parse_surface(tags),
        sidewalk=_parse_sidewalk(tags) if way_class in ROAD_CLASSES else Sidewalk.UNKNOWN,
        sidepath_modes=parse_sidepath_modes(tags),
        width_cm=_parse_width_cm(tags),
        is_steep=exceeds_incline or tags.get("incline") == "steep",
        incline_percent=math.ceil(incline_percent) if exceeds_incline else None,
        steps=parse_steps(tags),
        is_listed_not_accessible=tags.get("wheelchair") == "no",
        is_listed_limited=tags.get("wheelchair") == "limited",
        is_elevator=tags.get("highway") == "elevator",
        is_underground=_is_underground(tags),
    )


def parse_way(tags: Tags) -> WayProperties | None:
    """Return None for a way that is never routable. A closed street is still a side street."""
    highway = tags.get("highway", "platform" if tags.get("railway") == "platform" else "")
    if highway.removesuffix("_link") not in HIGHWAYS:
        return None
    way_class, default_access = HIGHWAYS[highway.removesuffix("_link")]
    if tags.get("motorroad") == "yes":
        default_access = Access.NONE
    access, restricted_modes = parse_access(tags, default_access)

    is_road = way_class in ROAD_CLASSES
    roles = set() if is_road else {tags.get(key) for key in PATH_ROLE_KEYS}
    default_type = WayType.STREET if is_road or "sidewalk" in roles else WayType.PATH
    is_crossing = "crossing" in roles
    attributes = _parse_attributes(tags, way_class)._replace(
        restricted_modes=restricted_modes,
        # On another way, `kerb` describes its side.
        kerb=parse_kerb(tags) if is_crossing else None,
    )
    return WayProperties(
        access=access & parse_directions(tags),
        attributes=attributes,
        way_type=WAY_TYPES_BY_HIGHWAY.get(highway, default_type),
        is_crossing=is_crossing,
        is_sidepath=bool(roles & SIDEPATH_ROLES) or tags.get("is_sidepath") == "yes",
        is_area=tags.get("area") == "yes",
    )
