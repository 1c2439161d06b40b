"""Parsers for the length and incline values of OSM tags. Each returns None for an unknown value.

Widths round down and heights round up, so that rounding never makes a passage look easier.
"""

import math
import re
from collections.abc import Callable, Mapping
from decimal import Decimal

CM_PER_METRE = Decimal(100)
CM_PER_INCH = Decimal("2.54")
CM_PER_FOOT = 12 * CM_PER_INCH
MIN_BARE_WIDTH_IN_CM = 40
MIN_BARE_HEIGHT_IN_CM = 2

_UNIT_SPELLINGS = {
    Decimal("0.1"): ("mm", "millimeter", "millimeters", "millimetre", "millimetres"),
    Decimal(1): ("cm", "centimeter", "centimeters", "centimetre", "centimetres"),
    CM_PER_METRE: ("m", "meter", "meters", "metre", "metres"),
    CM_PER_INCH: ('"', "in", "inch", "inches"),
    CM_PER_FOOT: ("'", "ft", "foot", "feet"),
}
_CM_PER_UNIT = {unit: cm for cm, units in _UNIT_SPELLINGS.items() for unit in units}

# The digit limits keep floats finite, and products within the 28 digits of Decimal's precision.
_NUMBER = r"([0-9]{1,6}|[0-9]{0,6}\.[0-9]{1,18})"
_LENGTH_PATTERN = re.compile(rf"{_NUMBER}\s*({'|'.join(_CM_PER_UNIT)})?")
_FEET_AND_INCHES_PATTERN = re.compile(rf"{_NUMBER}'\s*{_NUMBER}\"")
_INCLINE_PATTERN = re.compile(
    rf"(?:(?:up/down|up|down)[_ ]?)?[+-]?\s*{_NUMBER}(?:(?:\s*[%°])?\s*-\s*{_NUMBER})?\s*([%°]?)"
)
_RATIO_PATTERN = re.compile(rf"{_NUMBER}\s*:\s*{_NUMBER}")

_GAP_KEYS = ("maxwidth:physical", "opening", "spacing", "maxwidth")
# On these barriers, `width` can be the width of the object itself.
_SOLID_BARRIERS = ("bollard", "block")


def _normalize_text(text: str | None) -> str:
    return (text or "").strip().lower().replace(",", ".")


def _parse_lengths_cm(text: str, is_bare_number_in_cm: Callable[[Decimal], bool]) -> list[Decimal]:
    """Return each length of a range or list, or none when text is invalid or ambiguous."""
    lengths_cm = []
    implied_units = set()
    unit = None
    # In reverse, because a unit also applies to the bare numbers before it.
    for part in reversed(re.split("[-;]", text)):
        if match := _FEET_AND_INCHES_PATTERN.fullmatch(part.strip()):
            lengths_cm.append(Decimal(match[1]) * CM_PER_FOOT + Decimal(match[2]) * CM_PER_INCH)
        elif match := _LENGTH_PATTERN.fullmatch(part.strip()):
            number = Decimal(match[1])
            unit = match[2] or unit
            implied_unit = "cm" if is_bare_number_in_cm(number) else "m"
            if number and not unit:
                implied_units.add(implied_unit)
            lengths_cm.append(number * _CM_PER_UNIT[unit or implied_unit])
        else:
            return []
    # The width `35-80` would be 35 m to 80 cm, and its lower end would be ignored.
    return lengths_cm if len(implied_units) < 2 else []


def parse_width_cm(text: str | None, *, is_way: bool = False) -> int | None:
    """Parse a width or length. A bare number of 40 or more is in cm, unless is_way."""
    lower_bound = re.sub("^>=?", "", _normalize_text(text))
    widths_cm = _parse_lengths_cm(
        lower_bound, lambda number: not is_way and number >= MIN_BARE_WIDTH_IN_CM
    )
    return math.floor(min(widths_cm, default=0)) or None


def parse_height_cm(text: str | None) -> int | None:
    """Parse the height of a step or kerb. A bare whole number of 2 or more is in cm."""
    upper_bound = re.sub("^<=?", "", _normalize_text(text))
    heights_cm = _parse_lengths_cm(
        upper_bound,
        lambda number: number.as_tuple().exponent == 0 and number >= MIN_BARE_HEIGHT_IN_CM,
    )
    return math.ceil(max(heights_cm)) if heights_cm else None


def parse_incline_percent(text: str | None) -> float | None:
    """Parse an `incline` value into a percentage without sign, rounded to 2 decimals."""
    text = _normalize_text(text)
    if text in ("flat", "no"):
        return 0.0
    if match := _RATIO_PATTERN.fullmatch(text):
        rise, run = float(match[1]), float(match[2])
        return round(100 * rise / run, 2) if run else None
    if match := _INCLINE_PATTERN.fullmatch(text):
        incline = max(float(match[1]), float(match[2] or 0))
        if match[3] != "°":
            return round(incline, 2)
        return round(100 * math.tan(math.radians(incline)), 2) if incline < 90 else None
    return None


def parse_barrier_gap_cm(tags: Mapping[str, str]) -> int | None:
    """Return the narrowest passage that the tags of a barrier node state."""
    keys = _GAP_KEYS if tags.get("barrier") in _SOLID_BARRIERS else (*_GAP_KEYS, "width")
    gaps_cm = (parse_width_cm(tags[key]) for key in keys if key in tags)
    return min((gap_cm for gap_cm in gaps_cm if gap_cm is not None), default=None)
