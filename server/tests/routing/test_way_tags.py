from collections import UserDict

import pytest

from rolvia.routing.attributes import Access, Sidewalk, Surface
from rolvia.routing.building.way_tags import WAY_KEYS, parse_way
from rolvia.routing.costs import build_cost_table
from rolvia.routing.rules import list_findings
from rolvia.routing.schemas import RouteMode
from rolvia.routing.service import DEFAULT_PROFILE
from tests.routing.networks import parse_tags


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("highway=primary_link", Access.ALL),
        ("highway=cycleway", Access.ALL),
        ("highway=pedestrian", Access.ALL),
        ("highway=footway", Access.WALK),
        ("railway=platform", Access.WALK),
        ("highway=footway|access=yes", Access.WALK),
        ("highway=footway|vehicle=yes", Access.WALK),
        ("highway=footway|bicycle=permissive", Access.ALL),
        ("highway=trunk", Access.NONE),
        ("highway=trunk_link|foot=yes", Access.WALK),
        ("highway=busway|bicycle=designated", Access.BIKE),
        ("highway=primary|motorroad=yes|access=yes", Access.NONE),
        ("highway=service|vehicle=no", Access.WALK),
        ("highway=service|access=no|vehicle=yes", Access.BIKE),
        ("highway=service|access=private|foot=unknown", Access.NONE),
        ("highway=service|access=unknown", Access.ALL),
        ("highway=service|access=customers", Access.ALL),
        ("highway=track|access=agricultural; forestry", Access.NONE),
        ("highway=pedestrian|bicycle=dismount", Access.WALK),
        ("highway=path|foot=yes|locked=yes", Access.NONE),
        ("highway=residential|oneway=true", Access.WALK | Access.BIKE_FORWARD),
        ("highway=residential|oneway=-1", Access.WALK | Access.BIKE_BACKWARD),
        ("highway=residential|junction=roundabout", Access.WALK | Access.BIKE_FORWARD),
        ("highway=residential|oneway:bicycle=yes", Access.WALK | Access.BIKE_FORWARD),
        ("highway=residential|oneway=yes|cycleway:left=opposite_lane", Access.ALL),
        ("highway=footway|oneway=yes", Access.WALK),
        ("highway=footway|oneway:foot=-1", Access.WALK_BACKWARD),
    ],
)
def test_parse_way_returns_access(tags, expected):
    assert parse_way(parse_tags(tags)).access == expected


@pytest.mark.parametrize(
    "tags",
    ["highway=motorway|foot=yes", "highway=construction|railway=platform", "area:highway=footway"],
)
def test_parse_way_returns_none_for_way_that_is_never_routable(tags):
    assert parse_way(parse_tags(tags)) is None


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("", Sidewalk.UNKNOWN),
        ("sidewalk=left", Sidewalk.PRESENT),
        ("sidewalk:left=separate|sidewalk:right=yes", Sidewalk.PRESENT),
        ("sidewalk:left=no|sidewalk:right=separate", Sidewalk.SEPARATE),
        ("foot=use_sidepath", Sidewalk.SEPARATE),
        ("sidewalk=none", Sidewalk.ABSENT),
        ("sidewalk:both=no", Sidewalk.ABSENT),
    ],
)
def test_parse_way_returns_sidewalk(tags, expected):
    assert parse_way(parse_tags(f"highway=tertiary|{tags}")).attributes.sidewalk is expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("surface=rubber|smoothness=intermediate", Surface.SMOOTH),
        ("surface=asphalt|smoothness=very_bad", Surface.UNEVEN),
        ("surface=sett|smoothness=good", Surface.COBBLES),
        ("surface=asphalt;sett", Surface.COBBLES),
        ("tracktype=grade3", Surface.GRAVEL),
        ("tracktype=grade5", Surface.SOFT_GROUND),
        ("tracktype=grade5|surface=compacted", Surface.FIRM),
        ("surface=asphalt|smoothness=horrible", Surface.IMPASSABLE),
    ],
)
def test_parse_way_returns_worst_surface(tags, expected):
    assert parse_way(parse_tags(f"highway=track|{tags}")).attributes.surface is expected


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [
        ("highway=steps|wheelchair=yes", ["steps"]),
        ("highway=steps|ramp:stroller=yes", ["steps"]),
        ("highway=steps|ramp:wheelchair=separate", ["steps"]),
        ("highway=steps|step_count=1", ["steps"]),
        ("highway=steps|step_count=2|step:height=2 cm", ["steps"]),
        ("highway=steps|step_count=1|step:height=3 cm", []),
        ("highway=steps|ramp:wheelchair=yes|conveying=forward", ["steps"]),
        ("conveying=reversible", ["steps"]),
        ("conveying=no", []),
        ("step_count=6", ["steps"]),
        ("step_count=0", []),
        ("footway=crossing|kerb=raised", ["kerb"]),
        ("footway=sidewalk|kerb=raised", []),
        ("width=2|maxwidth:physical=0,7", ["narrow"]),
        ("width=0.7|wheelchair=yes", ["narrow"]),
        ("width=60", []),
        ("highway=elevator|door:width=70", ["narrow", "elevator"]),
        ("incline=6%", []),
        ("incline=-6.5%", ["steep"]),
        ("incline=5°", ["steep"]),
        ("incline=steep", ["steep"]),
        ("incline=up", []),
        ("surface=fine_gravel", []),
        ("wheelchair=limited", []),
        ("sidewalk=no", []),
        ("highway=residential|sidewalk=no", ["roadway"]),
    ],
)
def test_way_tags_produce_findings(tags, expected_kinds):
    way = parse_way(parse_tags(f"highway=footway|{tags}"))

    findings = list_findings(way.attributes, DEFAULT_PROFILE)

    assert [finding.kind for finding in findings] == expected_kinds


@pytest.mark.parametrize(
    ("mode", "tags", "expected"),
    [
        ("walk", "highway=footway", 1),
        ("walk", "highway=footway|surface=compacted", 1.3),
        ("walk", "highway=footway|wheelchair=limited", 2),
        ("walk", "highway=footway|access=customers", 2),
        ("walk", "highway=footway|surface=sett|smoothness=bad", 3.5),
        ("walk", "highway=footway|surface=sand", 6),
        ("walk", "highway=residential|sidewalk=no", 1.1),
        ("walk", "highway=tertiary|sidewalk=no", 3.5),
        ("walk", "highway=residential|sidewalk:both=separate", 6),
        ("walk", "highway=residential|bicycle=use_sidepath", 1.1),
        ("bike", "highway=residential|bicycle=use_sidepath", 6),
        ("bike", "highway=residential|sidewalk=separate", 1.1),
    ],
)
def test_way_tags_produce_cost_per_metre(mode, tags, expected):
    profile = DEFAULT_PROFILE._replace(mode=RouteMode(mode))

    table = build_cost_table([parse_way(parse_tags(tags)).attributes], profile)

    assert table.costs_per_m[0] == expected


class KeyRecordingTags(UserDict):
    def __init__(self, text):
        super().__init__(parse_tags(text))
        self.requested_keys = set()

    def get(self, key, default=None):
        self.requested_keys.add(key)
        return self.data.get(key, default)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "highway=residential",
        "highway=elevator",
        "highway=steps|step_count=1",
        "highway=footway|footway=crossing|barrier=kerb",
    ],
)
def test_way_keys_holds_every_key_that_parse_way_reads(text):
    tags = KeyRecordingTags(text)

    parse_way(tags)

    assert tags.requested_keys <= WAY_KEYS
