"""Divides the full-text index into regions, so that a query's cost ignores the covered area.

A regional lexeme is a lexeme with a prefix: "508_29_neuve". The lexemes of one region are
adjacent in the index, so even a prefix query reads no other region.
"""

import math
import re
from collections.abc import Iterable
from itertools import product
from typing import NamedTuple

from rolvia.geometry import Point

# In degrees: 11 km by 10.5 km in Belgium.
REGION_LAT_SPAN = 0.1
REGION_LNG_SPAN = 0.15

_LEXEME_PATTERN = re.compile(r"[=#]?[a-z0-9]+")


class Region(NamedTuple):
    row: int
    column: int

    @property
    def prefix(self) -> str:
        return f"{self.row}_{self.column}_"

    @property
    def name_prefix(self) -> str:
        return f"{self.row}_{self.column}n_"


def find_region(point: Point) -> Region:
    return Region(math.floor(point.lat / REGION_LAT_SPAN), math.floor(point.lng / REGION_LNG_SPAN))


def list_nearest_regions(point: Point) -> list[Region]:
    """Return the 2 by 2 regions that extend at least half a region from point."""
    row, column = find_region(
        Point(point.lat - REGION_LAT_SPAN / 2, point.lng - REGION_LNG_SPAN / 2)
    )
    return [Region(*indexes) for indexes in product((row, row + 1), (column, column + 1))]


def create_regional_lexemes(
    point: Point, name_lexemes: Iterable[str], all_lexemes: Iterable[str]
) -> list[str]:
    region = find_region(point)
    name_prefix, prefix = region.name_prefix, region.prefix
    return [
        *(name_prefix + lexeme for lexeme in name_lexemes),
        *(prefix + lexeme for lexeme in all_lexemes),
    ]


def _prefix_lexemes(prefix: str, tsquery: str) -> str:
    return _LEXEME_PATTERN.sub(lambda match: prefix + match[0], tsquery)


def build_regional_tsquery(point: Point, all_tsquery: str, name_tsquery: str | None) -> str:
    """Match the entries around point that match all_tsquery, and name_tsquery by name."""
    alternatives = []
    for region in list_nearest_regions(point):
        conditions = [_prefix_lexemes(region.name_prefix, name_tsquery)] if name_tsquery else []
        # For a single word, the name's condition implies the other one, which reads far more.
        if all_tsquery != name_tsquery:
            conditions.append(_prefix_lexemes(region.prefix, all_tsquery))
        alternatives.append("&".join(conditions))
    return "|".join(alternatives)
