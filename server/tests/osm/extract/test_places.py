import pytest
import shapely

from dev.extract_builder import convert_offset
from rolvia.osm.extract.contents import read_extract
from rolvia.osm.tags.categories import SkipReason
from tests.osm.extracts import BENCH, CAFE, create_square

MULTIPOLYGON = {"type": "multipolygon"}


def is_inside_ring(point, ring):
    return shapely.Polygon(map(convert_offset, ring)).contains(shapely.Point(point))


def test_read_extract_locates_open_way_at_its_middle(builder, read_place):
    builder.add_way([(0, 0), (2, 0), (20, 0)], BENCH)

    assert read_place().point == pytest.approx(convert_offset((10, 0)), abs=2e-7)


def test_read_extract_locates_concave_area_inside_it(builder, read_place):
    ring = [(0, 0), (50, 0), (50, 5), (5, 5), (5, 50), (0, 50), (0, 0)]
    builder.add_way(ring, CAFE)

    assert is_inside_ring(read_place().point, ring)


def test_read_extract_locates_multipolygon_between_its_rings(builder, read_place):
    outer, inner = create_square(50), create_square(40)
    lines = [(outer[:3], "outer"), (outer[2:], "outer"), (inner, "inner")]
    members = [("w", builder.add_way(line, {}), role) for line, role in lines]
    builder.add_relation(members, CAFE | MULTIPOLYGON)

    point = read_place().point

    assert is_inside_ring(point, outer)
    assert not is_inside_ring(point, inner)


@pytest.mark.parametrize(
    "ring",
    [[(0, 0), (10, 10), (10, 0), (0, 10), (0, 0)], [(0, 0), (5, 0), (10, 0), (0, 0)]],
    ids=["self-intersecting", "zero area"],
)
def test_read_extract_keeps_place_with_invalid_outline(builder, read_place, ring):
    builder.add_way(ring, CAFE | {"building": "yes"})

    assert read_place().osm_id == "way/1"


def test_read_extract_skips_multipolygon_with_missing_member(builder, read_contents):
    members = [("w", builder.add_way(create_square(10), {}), "outer"), ("w", 999, "outer")]
    builder.add_relation(members, CAFE | MULTIPOLYGON)

    contents = read_contents()

    assert (contents.places, contents.skipped_counts) == ([], {SkipReason.INCOMPLETE_GEOMETRY: 1})


@pytest.mark.parametrize("node_id", [1, 2, 3])
def test_read_extract_skips_way_with_missing_node(builder, extract_path, node_id):
    builder.add_way([(0, 0), (1, 0), (2, 0)], BENCH)
    builder.write_file(extract_path)
    extract_path.write_text(extract_path.read_text().replace(f'ref="{node_id}"', 'ref="999"'))

    contents = read_extract(extract_path)

    assert (contents.places, contents.skipped_counts) == ([], {SkipReason.INCOMPLETE_GEOMETRY: 1})


def test_read_extract_reads_way_that_precedes_its_nodes(extract_path):
    extract_path.write_text("""<osm version="0.6">
        <way id="1"><nd ref="1"/><nd ref="2"/><tag k="amenity" v="bench"/></way>
        <node id="2" lat="50.2" lon="4"/><node id="1" lat="50" lon="4"/>
    </osm>""")

    assert [place.point for place in read_extract(extract_path).places] == [(50.1, 4)]


@pytest.mark.parametrize("relation_type", ["site", "boundary"])
def test_read_extract_ignores_relation_of_other_type(builder, read_contents, relation_type):
    members = [("w", builder.add_way(create_square(10), {}), "outer")]
    builder.add_relation(members, CAFE | {"type": relation_type})

    assert read_contents().places == []


def test_read_extract_skips_company_without_name_or_measurement(builder, read_contents):
    builder.add_node((0, 0), {"office": "lawyer"})
    builder.add_node((0, 9), {"office": "lawyer", "name": "Lex"})
    builder.add_node((9, 0), {"office": "lawyer", "entrance:kerb:height": "0"})

    contents = read_contents()

    assert [place.osm_id for place in contents.places] == ["node/2", "node/3"]
    assert contents.skipped_counts == {SkipReason.UNNAMED: 1}
