"""Opens and validates extract files."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

import osmium
from osmium.filter import EntityFilter
from osmium.osm import NODE, NOTHING, OBJECT, osm_entity_bits

from rolvia.osm.import_errors import InvalidExtractError


def scan_file(path: Path, entities: osm_entity_bits, *handlers: Any) -> Iterator[Any]:
    """Yield the objects that pass all handlers. Each is valid only until the next one is read."""
    # An absolute path, because libosmium downloads a name that starts like a URL.
    processor = osmium.FileProcessor(path.absolute(), entities)
    for handler in handlers:
        processor.with_filter(handler)
    return iter(processor)


def validate_extract(path: Path) -> None:
    """Decode the whole file, and raise InvalidExtractError unless it is an OSM extract."""
    if not path.exists():
        raise InvalidExtractError(f"{path} does not exist")
    if not path.is_file():
        raise InvalidExtractError(f"{path} is not a regular file")
    if path.stat().st_size == 0:
        raise InvalidExtractError(f"{path} is empty")
    if {".osc", ".osh"}.intersection(path.suffixes):
        raise InvalidExtractError(f"{path} is a change or history file, not an extract")
    if path.suffix != path.suffix.lower():
        raise InvalidExtractError(f"{path} must have a lower-case suffix: .osm.pbf or .osm")
    try:
        list(scan_file(path, OBJECT, EntityFilter(NOTHING)))
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise InvalidExtractError(
            f"{path} is truncated or is not an .osm.pbf or .osm file ({error})"
        ) from error
    if next(scan_file(path, NODE), None) is None:
        raise InvalidExtractError(f"{path} is empty: it has no OSM nodes")
