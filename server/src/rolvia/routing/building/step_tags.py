"""Reads the steps of a way or a node."""

from rolvia.osm.lengths import parse_height_cm
from rolvia.osm.tags.values import Tags
from rolvia.routing.attributes import Steps

MAX_STEP_COUNT_DIGITS = 4


def parse_steps(tags: Tags) -> Steps | None:
    """A positive `step_count` means steps whatever the `highway` value is."""
    if tags.get("conveying", "no") != "no":
        return Steps(is_escalator=True)
    text = tags.get("step_count", "")
    step_count = int(text) if text.isdecimal() and len(text) <= MAX_STEP_COUNT_DIGITS else 0
    has_steps = step_count > 0 or tags.get("highway") == "steps" or tags.get("barrier") == "step"
    if not has_steps or tags.get("ramp:wheelchair") == "yes":
        return None
    height_cm = parse_height_cm(tags.get("step:height")) if step_count == 1 else None
    return Steps(step_count or None, height_cm)
