"""Reads who may use a way or pass a node, and in which direction."""

from enum import IntEnum, auto

from rolvia.osm.tags.values import Tags
from rolvia.routing.attributes import ACCESS_BY_MODE, Access
from rolvia.routing.building.tag_values import split_values
from rolvia.routing.schemas import RouteMode


class Permission(IntEnum):
    DENIED = auto()
    RESTRICTED = auto()
    ALLOWED = auto()


# From most to least specific. Only the first key can allow what the type of way denies.
ACCESS_KEYS = {
    RouteMode.WALK: ("foot", "access"),
    RouteMode.BIKE: ("bicycle", "vehicle", "access"),
}
PERMISSIONS = {
    **dict.fromkeys(("yes", "designated", "official", "permissive"), Permission.ALLOWED),
    **dict.fromkeys(("destination", "customers"), Permission.RESTRICTED),
    **dict.fromkeys(("no", "private", "permit", "delivery"), Permission.DENIED),
    **dict.fromkeys(("agricultural", "forestry"), Permission.DENIED),
}
ONEWAY_DIRECTIONS = {
    **dict.fromkeys(("yes", "true", "1"), Access.FORWARD),
    **dict.fromkeys(("no", "false", "0"), Access.ALL),
    "-1": Access.BACKWARD,
}
CYCLEWAY_KEYS = ("cycleway", "cycleway:left", "cycleway:right")


def _parse_permission(tags: Tags, mode: RouteMode, default_access: Access) -> Permission:
    # A handbike rider cannot dismount.
    must_dismount = mode is RouteMode.BIKE and tags.get("bicycle") == "dismount"
    if must_dismount or tags.get("locked") == "yes":
        return Permission.DENIED
    is_allowed_by_default = ACCESS_BY_MODE[mode] in default_access
    for key in ACCESS_KEYS[mode] if is_allowed_by_default else ACCESS_KEYS[mode][:1]:
        values = split_values(tags.get(key, ""))
        if permissions := [PERMISSIONS[value] for value in values if value in PERMISSIONS]:
            return max(permissions)
    return Permission.ALLOWED if is_allowed_by_default else Permission.DENIED


def parse_access(tags: Tags, default_access: Access) -> tuple[Access, frozenset[RouteMode]]:
    """Return the access in both directions, and the modes for which it is restricted."""
    access = Access.NONE
    restricted_modes = set()
    for mode, mode_access in ACCESS_BY_MODE.items():
        permission = _parse_permission(tags, mode, default_access)
        if permission is not Permission.DENIED:
            access |= mode_access
        if permission is Permission.RESTRICTED:
            restricted_modes.add(mode)
    return access, frozenset(restricted_modes)


def parse_sidepath_modes(tags: Tags) -> frozenset[RouteMode]:
    return frozenset(
        mode for mode, keys in ACCESS_KEYS.items() if tags.get(keys[0]) == "use_sidepath"
    )


def _parse_bike_directions(tags: Tags) -> Access:
    if tags.get("oneway:bicycle") in ONEWAY_DIRECTIONS:
        return ONEWAY_DIRECTIONS[tags["oneway:bicycle"]]
    if any(tags.get(key, "").startswith("opposite") for key in CYCLEWAY_KEYS):
        return Access.ALL
    default = Access.FORWARD if tags.get("junction") == "roundabout" else Access.ALL
    return ONEWAY_DIRECTIONS.get(tags.get("oneway", ""), default)


def parse_directions(tags: Tags) -> Access:
    """Return the access that the one-way tags leave."""
    walk_directions = ONEWAY_DIRECTIONS.get(tags.get("oneway:foot", ""), Access.ALL)
    return (Access.WALK & walk_directions) | (Access.BIKE & _parse_bike_directions(tags))
