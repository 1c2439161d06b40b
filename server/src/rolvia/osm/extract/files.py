"""Opens and validates extract files."""

import mmap
import re
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import osmium
from osmium.filter import EntityFilter
from osmium.osm import NODE, NOTHING, OBJECT, osm_entity_bits

from rolvia.osm.import_errors import InvalidExtractError

# libosmium accepts these without an error: it reads a deleted element as an existing one, stores
# no location for a negative id, and skips a remark.
_PROBLEMS_BY_XML_PATTERN = {
    rb"""<(?:node|way|relation)\s[^>]*?\b(id=["']-\d+.|action=["']delete.|visible=["']false.)""": (
        "has a deleted element or one that is not uploaded to OSM"
    ),
    rb"<remark>\s*(runtime error[^<\r\n]*)": "is an incomplete Overpass result",
}


def scan_file(path: Path, entities: osm_entity_bits, *handlers: Any) -> Iterator[Any]:
    """Yield the objects that pass all handlers. Each is valid only until the next one is read."""
    # An absolute path, because libosmium downloads a name that starts like a URL.
    processor = osmium.FileProcessor(path.absolute(), entities)
    for handler in handlers:
        processor.with_filter(handler)
    return iter(processor)


def _validate_xml_content(path: Path) -> None:
    with path.open("rb") as file, mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
        for pattern, problem in _PROBLEMS_BY_XML_PATTERN.items():
            if match := re.search(pattern, content):
                excerpt = match[1].decode(errors="replace").strip()
                raise InvalidExtractError(f"{path} {problem} ({excerpt}); download the area again")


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
    if path.suffix in (".osm", ".xml"):
        _validate_xml_content(path)
