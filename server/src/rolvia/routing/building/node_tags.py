"""Reads the routing attributes of a node: kerbs, barriers, steps, crossings and lifts."""

from typing import NamedTuple

from rolvia.osm.lengths import parse_barrier_gap_cm, parse_height_cm, parse_width_cm
from rolvia.osm.tags.values import Tags
from rolvia.routing.attributes import (
    NO_ATTRIBUTES,
    UNKNOWN_KERB,
    Access,
    Attributes,
    Kerb,
    KerbAccuracy,
)
from rolvia.routing.building.access_tags import parse_access
from rolvia.routing.building.step_tags import parse_steps
from rolvia.routing.building.tag_values import select_limiting_width, split_values
from rolvia.routing.schemas import WarningCause

# An assumption: in OSM, `raised` only means above 3 cm.
RAISED_KERB_HEIGHT_CM = 15

FLUSH_KERB = Kerb(0, KerbAccuracy.ESTIMATED)
LOWERED_KERB = Kerb(3, KerbAccuracy.UPPER_BOUND)
RAISED_KERB = Kerb(RAISED_KERB_HEIGHT_CM, KerbAccuracy.ESTIMATED)
KERBS_BY_TYPE = {
    "flush": FLUSH_KERB,
    "no": FLUSH_KERB,
    "lowered": LOWERED_KERB,
    "raised": RAISED_KERB,
    "rolled": RAISED_KERB,
}
BLOCKING_BARRIERS = {
    "stile": WarningCause.STILE,
    "turnstile": WarningCause.TURNSTILE,
    "full-height_turnstile": WarningCause.TURNSTILE,
    "kissing_gate": WarningCause.KISSING_GATE,
    "log": WarningCause.LOG,
    "wall": WarningCause.WALL,
    "fence": WarningCause.FENCE,
    "hedge": WarningCause.HEDGE,
}
# On these, `kerb` describes the boarding edge.
STOP_TAGS = {
    "highway": ("bus_stop", "platform"),
    "railway": ("tram_stop", "platform", "platform_edge"),
    "public_transport": ("platform", "stop_position"),
}


class NodeProperties(NamedTuple):
    access: Access = Access.ALL
    attributes: Attributes = NO_ATTRIBUTES
    is_crossing: bool = False
    # It has a barrier other than a kerb.
    has_barrier: bool = False


def _parse_kerb_height(text: str) -> Kerb | None:
    height_cm = parse_height_cm(text.lstrip(">="))
    if height_cm is None:
        return None
    if text.startswith(">"):
        return Kerb(max(RAISED_KERB_HEIGHT_CM, height_cm + 1), KerbAccuracy.ESTIMATED)
    return Kerb(height_cm, KerbAccuracy.MEASURED)


def _parse_kerb_type(text: str) -> Kerb:
    """Return the worst kerb of a list such as `lowered;raised`."""
    kerbs = [KERBS_BY_TYPE.get(value, UNKNOWN_KERB) for value in split_values(text)]
    return next(
        kerb for kerb in (RAISED_KERB, UNKNOWN_KERB, LOWERED_KERB, FLUSH_KERB) if kerb in kerbs
    )


def parse_kerb(tags: Tags) -> Kerb | None:
    """Return the kerb of a node or of a barrier=kerb way, or None when it is not one."""
    is_kerb_barrier = "kerb" in split_values(tags.get("barrier", ""))
    if not (is_kerb_barrier or "kerb" in tags or "kerb:height" in tags):
        return None
    if any(tags.get(key) in values for key, values in STOP_TAGS.items()):
        return None
    for key in ("kerb:height", "height") if is_kerb_barrier else ("kerb:height",):
        if kerb := _parse_kerb_height(tags.get(key, "")):
            return kerb
    return _parse_kerb_type(tags.get("kerb", ""))


def parse_node(tags: Tags) -> NodeProperties:
    kerb = parse_kerb(tags)
    is_crossing = tags.get("highway") == "crossing"
    is_elevator = tags.get("highway") == "elevator"
    is_barrier = "barrier" in tags
    steps = parse_steps(tags) if is_barrier or tags.get("highway") == "steps" else None
    if not (kerb or steps or is_crossing or is_elevator or is_barrier):
        return NodeProperties()

    access, restricted_modes = parse_access(tags if is_barrier or is_elevator else {}, Access.ALL)
    barriers = split_values(tags.get("barrier", ""))
    blocking_barrier = next(filter(None, map(BLOCKING_BARRIERS.get, barriers)), None)
    gaps_cm = (
        parse_barrier_gap_cm(tags) if is_barrier else None,
        parse_width_cm(tags.get("door:width")) if is_elevator else None,
    )
    attributes = Attributes(
        restricted_modes=restricted_modes,
        width_cm=select_limiting_width(gaps_cm),
        steps=steps,
        kerb=kerb,
        blocking_barrier=None if tags.get("wheelchair") == "yes" else blocking_barrier,
        is_listed_not_accessible=tags.get("wheelchair") == "no",
        is_listed_limited=tags.get("wheelchair") == "limited",
        is_elevator=is_elevator,
    )
    return NodeProperties(access, attributes, is_crossing, is_barrier and barriers != ["kerb"])


def inherit_kerb(node: NodeProperties, way_kerb: Kerb) -> NodeProperties:
    """Return node as a part of a barrier=kerb way. A height of its own takes precedence."""
    if node.attributes.kerb not in (None, UNKNOWN_KERB):
        return node
    return node._replace(attributes=node.attributes._replace(kerb=way_kerb))
