from dev.extract_builder import ExtractBuilder

CAFE = {"amenity": "cafe", "name": "Café Lumen"}
BENCH = {"amenity": "bench"}


def parse_tags(text):
    """Parse "key=value key=value"."""
    return dict(pair.split("=", 1) for pair in text.split())


def create_square(radius_m):
    """Return a closed ring around the origin. Its corners are (±radius_m, ±radius_m)."""
    signs = [(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)]
    return [(east * radius_m, north * radius_m) for east, north in signs]


def create_extract(tags=None, offset=(0, 0), **metadata):
    """Return an extract with an untagged node, and node/100 if tags are given."""
    builder = ExtractBuilder()
    builder.add_node((500, 500), {})
    if tags:
        builder.add_node(offset, tags, **{"id": 100} | metadata)
    return builder


def create_bench_extract(bench_count):
    builder = create_extract()
    for index in range(bench_count):
        builder.add_node((index, 0), BENCH)
    return builder
