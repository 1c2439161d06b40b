"""Reads the two tables of places.

A row has an offset (east_m, north_m), a key of OPENING_HOURS, and tags: one column for each
common key, and the rest as `key=value` pairs separated by `|`.
"""

import csv
from collections.abc import Iterator
from pathlib import Path

from dev.extract_builder import Offset

# Each of these takes the nearest free house, and its address.
INDOOR_PLACES_PATH = Path(__file__).with_name("indoor_places.csv")
# These stand at their exact offset.
OUTDOOR_PLACES_PATH = Path(__file__).with_name("outdoor_places.csv")

OPENING_HOURS = {
    "always": "24/7",
    "bakery": "Tu-Sa 06:30-18:00; Su 07:00-13:00",
    "bar": "Mo-Su 17:00-01:00",
    "cafe": "Mo-Fr 07:30-19:00; Sa,Su 09:00-18:00",
    "daytime": "Mo-Su 08:00-20:00",
    "free_text": "by appointment, ring first",
    "lunch_and_dinner": "Tu-Sa 12:00-14:30,18:30-22:30",
    "museum": "Tu-Su 10:00-17:00",
    "office": "Mo-Fr 09:00-17:00; PH off",
    "pharmacy": "Mo-Fr 08:30-18:30; Sa 09:00-13:00",
    "restaurant": "Mo-Su 11:30-22:00",
    "shop": "Mo-Sa 10:00-18:30",
}


def read_places(path: Path) -> Iterator[tuple[Offset, dict[str, str]]]:
    with path.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            offset = float(row.pop("east_m")), float(row.pop("north_m"))
            if hours := row.pop("hours"):
                row["opening_hours"] = OPENING_HOURS[hours]
            other_tags = dict(pair.split("=", 1) for pair in row.pop("tags").split("|"))
            yield offset, other_tags | {key: value for key, value in row.items() if value}
