import json

import pytest

from dev.basemap import write_basemap

NODES = """
<node id="1" lat="50.8460001" lon="4.3520001"/>
<node id="2" lat="50.846" lon="4.353"/>
<node id="3" lat="50.847" lon="4.353"/>
"""


def build_features(tmp_path, node_ids, tags):
    node_refs = "".join(f'<nd ref="{node_id}"/>' for node_id in node_ids)
    tag_elements = "".join(f'<tag k="{key}" v="{value}"/>' for key, value in tags.items())
    extract_path = tmp_path / "extract.osm"
    extract_path.write_text(
        f'<osm version="0.6">{NODES}<way id="1">{node_refs}{tag_elements}</way></osm>'
    )
    output_path = tmp_path / "basemap.geojson"
    write_basemap(extract_path, output_path)
    return json.loads(output_path.read_text())["features"]


def test_street_has_the_first_of_its_bilingual_names(tmp_path):
    tags = {"highway": "residential", "name": "Rue Haute - Hoogstraat"}

    [feature] = build_features(tmp_path, [1, 2], tags)

    assert feature["properties"] == {"kind": "street", "name": "Rue Haute"}


def test_street_omits_nodes_outside_the_extract(tmp_path):
    [feature] = build_features(tmp_path, [1, 2, 99], {"highway": "residential"})

    assert feature["geometry"]["coordinates"] == [[[4.352, 50.846], [4.353, 50.846]]]


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [
        ({"leisure": "park"}, ["park"]),
        ({"natural": "water"}, ["water"]),
        ({"highway": "pedestrian", "area": "yes"}, ["square"]),
        ({"highway": "pedestrian"}, ["street"]),
        ({"highway": "footway", "footway": "sidewalk"}, []),
        ({"building": "yes"}, []),
    ],
)
def test_closed_way_is_classified_by_its_tags(tmp_path, tags, expected_kinds):
    features = build_features(tmp_path, [1, 2, 3, 1], tags)

    assert [feature["properties"]["kind"] for feature in features] == expected_kinds
