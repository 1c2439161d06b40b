"""Cuts the preview's basemap from an OSM extract. dev/map/basemapStyle.ts draws it."""

import json
from collections import defaultdict
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any

import osmium
from osmium.filter import EntityFilter, TagFilter
from osmium.osm import AREA, WAY, Area, NodeRef, Way

# About 1 m.
COORDINATE_DECIMAL_COUNT = 5

LINE_KIND_BY_HIGHWAY = {
    **dict.fromkeys(("motorway", "trunk", "primary", "secondary"), "main_road"),
    **dict.fromkeys(
        ("tertiary", "unclassified", "residential", "living_street", "pedestrian"), "street"
    ),
    **dict.fromkeys(("footway", "path", "cycleway", "steps"), "path"),
}

AREA_KIND_BY_TAG = {
    ("natural", "water"): "water",
    ("leisure", "park"): "park",
    ("landuse", "forest"): "park",
    ("landuse", "cemetery"): "park",
    ("place", "square"): "square",
    ("highway", "pedestrian"): "square",
}

Coordinates = list[tuple[float, float]]


def _read_coordinates(nodes: Iterable[NodeRef]) -> Coordinates:
    """Skip the nodes that lie outside the extract, which have no location."""
    return [
        (
            round(location.lon, COORDINATE_DECIMAL_COUNT),
            round(location.lat, COORDINATE_DECIMAL_COUNT),
        )
        for node in nodes
        if (location := node.location).valid()
    ]


def _get_line_kind(way: Way) -> str | None:
    # Sidewalks and crossings have a footway tag and would duplicate their street.
    if "footway" in way.tags or "yes" in (way.tags.get("tunnel"), way.tags.get("area")):
        return None
    return LINE_KIND_BY_HIGHWAY.get(way.tags.get("highway") or "")


def _get_street_name(way: Way) -> str:
    """Return the first half of a bilingual name, since both rarely fit along a street."""
    return (way.tags.get("name") or "").split(" - ")[0]


def _get_area_kind(area: Area) -> str | None:
    is_closed_street = "highway" in area.tags and area.from_way() and "area" not in area.tags
    if is_closed_street:
        return None
    kinds = (kind for (key, value), kind in AREA_KIND_BY_TAG.items() if area.tags.get(key) == value)
    return next(kinds, None)


def _read_polygons(area: Area) -> Iterator[list[Coordinates]]:
    for outer_ring in area.outer_rings():
        inner_rings = [_read_coordinates(ring) for ring in area.inner_rings(outer_ring)]
        yield [_read_coordinates(outer_ring), *inner_rings]


def write_basemap(extract_path: Path, output_path: Path) -> None:
    """Write GeoJSON with one multi-part feature for each kind and street name."""
    line_tags = [("highway", highway) for highway in LINE_KIND_BY_HIGHWAY]
    entities = (
        osmium.FileProcessor(extract_path)
        .with_areas(TagFilter(*AREA_KIND_BY_TAG))
        .with_filter(EntityFilter(WAY | AREA))
        .with_filter(TagFilter(*AREA_KIND_BY_TAG, *line_tags))
    )

    parts_by_feature: dict[tuple[str, str, str], list[Any]] = defaultdict(list)
    for entity in entities:
        if isinstance(entity, Way) and (kind := _get_line_kind(entity)):
            line = _read_coordinates(entity.nodes)
            if len(line) > 1:
                parts_by_feature["MultiLineString", kind, _get_street_name(entity)].append(line)
        elif isinstance(entity, Area) and (kind := _get_area_kind(entity)):
            parts_by_feature["MultiPolygon", kind, ""].extend(_read_polygons(entity))

    features = [
        {
            "type": "Feature",
            "properties": {"kind": kind, "name": name},
            "geometry": {"type": geometry_type, "coordinates": parts},
        }
        for (geometry_type, kind, name), parts in parts_by_feature.items()
    ]
    collection = {"type": "FeatureCollection", "features": features}
    output_path.write_text(json.dumps(collection, separators=(",", ":")))
