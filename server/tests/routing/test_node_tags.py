import pytest
from pydantic import TypeAdapter

from rolvia.routing.attributes import Access
from rolvia.routing.building.node_tags import parse_node
from rolvia.routing.building.tag_values import UNLIMITED_WIDTH_CM
from rolvia.routing.rules import WIDTH_MARGIN_CM, list_findings
from rolvia.routing.service import DEFAULT_PROFILE
from rolvia.users.profile import ChairWidthCm
from tests.routing.networks import parse_tags


def list_finding_kinds(tags, max_step_cm=3):
    profile = DEFAULT_PROFILE._replace(max_step_cm=max_step_cm)
    findings = list_findings(parse_node(parse_tags(tags)).attributes, profile)
    return [finding.kind for finding in findings]


@pytest.mark.parametrize(
    ("tags", "max_step_cm", "expected_kinds"),
    [
        ("kerb=no", 0, []),
        ("kerb=lowered", 0, ["unknown_kerb"]),
        ("kerb=lowered|kerb:height=0.03", 2, ["kerb"]),
        ("kerb=rolled", 14, ["kerb"]),
        ("kerb=raised", 15, []),
        ("kerb=raised|wheelchair=yes", 3, ["kerb"]),
        ("kerb=raised|kerb:height=high", 3, ["kerb"]),
        ("kerb=raised|kerb:height=0", 0, []),
        ("kerb=lowered;raised", 3, ["kerb"]),
        ("kerb=lowered;yes", 3, ["unknown_kerb"]),
        ("kerb=yes", 20, ["unknown_kerb"]),
        ("barrier=kerb", 3, ["unknown_kerb"]),
        ("barrier=kerb|height=8", 7, ["kerb"]),
        ("kerb=flush|height=2.5", 3, []),
        ("barrier=kerb|kerb:height=> 3 cm", 14, ["kerb"]),
        ("barrier=kerb|kerb:height=>0.2", 20, ["kerb"]),
        ("barrier=kerb|kerb:height=<3 cm", 3, []),
        ("highway=bus_stop|kerb=raised", 3, []),
        ("public_transport=platform|kerb=raised|wheelchair=no", 3, []),
    ],
)
def test_kerb_tags_produce_findings(tags, max_step_cm, expected_kinds):
    assert list_finding_kinds(tags, max_step_cm) == expected_kinds


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [
        ("barrier=full-height_turnstile", ["barrier"]),
        ("barrier=fence|wheelchair=limited", ["barrier"]),
        ("barrier=gate;stile", ["barrier"]),
        ("barrier=kerb;bollard|height=0.12", ["kerb"]),
        ("barrier=step", ["steps"]),
        ("highway=steps", ["steps"]),
        ("highway=steps|ramp:wheelchair=yes", []),
        ("barrier=turnstile|wheelchair=yes", []),
        ("barrier=turnstile|wheelchair=yes|width=0.6", ["narrow"]),
        ("barrier=cycle_barrier|opening=1.2|spacing=70", ["narrow"]),
        ("barrier=bollard|width=0.2", []),
        ("barrier=gate|wheelchair=no", ["impassable"]),
        ("highway=crossing|wheelchair=no", ["impassable"]),
        ("highway=elevator|door:width=0.7", ["narrow", "elevator"]),
        ("highway=traffic_signals|wheelchair=no", []),
    ],
)
def test_barrier_tags_produce_findings(tags, expected_kinds):
    assert list_finding_kinds(tags) == expected_kinds


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("barrier=gate|locked=yes", Access.NONE),
        ("barrier=gate|access=private|foot=yes", Access.WALK),
        ("barrier=cycle_barrier|bicycle=dismount", Access.WALK),
        ("highway=elevator|access=permit", Access.NONE),
        ("highway=crossing|bicycle=no", Access.ALL),
    ],
)
def test_parse_node_returns_access(tags, expected):
    assert parse_node(parse_tags(tags)).access == expected


def test_unlimited_width_fits_the_widest_profile():
    max_width_cm = TypeAdapter(ChairWidthCm).json_schema()["maximum"]

    assert max_width_cm + WIDTH_MARGIN_CM <= UNLIMITED_WIDTH_CM
