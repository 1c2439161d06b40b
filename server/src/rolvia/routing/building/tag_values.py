"""Helpers that the way, node and access rules share."""

from collections.abc import Iterable

from rolvia.osm.tags.values import Tags

# The widest chair (120 cm) with its margin fits through this.
UNLIMITED_WIDTH_CM = 150


def normalize_tags(items: Iterable[tuple[str, str]]) -> Tags:
    return {key: value.strip().lower() for key, value in items}


def split_values(text: str) -> list[str]:
    return [value.strip() for value in text.split(";")]


def select_limiting_width(widths_cm: Iterable[int | None]) -> int | None:
    """Return the smallest width. Ignoring those that limit nobody keeps the attributes few."""
    return min((width for width in widths_cm if width and width < UNLIMITED_WIDTH_CM), default=None)
