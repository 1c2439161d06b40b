"""An invented district at the centre of Brussels, as an OSM extract."""

import math
from functools import partial
from pathlib import Path

from dev.extract_builder import ExtractBuilder
from dev.seed_data.addresses import create_addresses
from dev.seed_data.layout import BOUNDARIES, PARK, POND
from dev.seed_data.network import add_network
from dev.seed_data.places import INDOOR_PLACES_PATH, OUTDOOR_PLACES_PATH, read_places


def write_seed_extract(path: Path) -> None:
    """Write the seed data to path, which ends in .osm. The content is the same on every call."""
    builder = ExtractBuilder()
    # Places come first, so that a change to the layout keeps their ids.
    free_addresses = create_addresses()
    for offset, tags in read_places(INDOOR_PLACES_PATH):
        house_offset = min(free_addresses, key=partial(math.dist, offset))
        builder.add_node(house_offset, tags | free_addresses.pop(house_offset))
    for offset, tags in [*read_places(OUTDOOR_PLACES_PATH), *free_addresses.items()]:
        builder.add_node(offset, tags)

    add_network(builder)
    for area in (PARK, POND):
        builder.add_way(area.offsets, area.get_all_tags())
    for boundary in BOUNDARIES:
        members = [("w", builder.add_way(boundary.offsets, {}), "outer")]
        builder.add_relation(members, {"type": "boundary", **boundary.get_all_tags()})
    builder.write_file(path)
