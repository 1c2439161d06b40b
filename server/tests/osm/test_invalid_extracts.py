import pytest

from rolvia.osm.import_errors import InvalidExtractError
from rolvia.osm.importer import import_extract
from tests.osm.extracts import create_bench_extract


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("empty.osm.pbf", "", "is empty"),
        ("no_elements.osm", '<osm version="0.6"/>', "has no OSM nodes"),
        ("error_page.osm", "<html>404</html>", "is not an .osm.pbf or .osm file"),
        ("error_page.osm.pbf", "<html>404</html>", "is not an .osm.pbf or .osm file"),
        ("places.csv", "name,lat,lng", "is not an .osm.pbf or .osm file"),
        ("comma.osm", '<osm version="0.6"><node id="1" lat="50,8" lon="4"/></osm>', "coordinate"),
        ("MAP.OSM", '<osm version="0.6"/>', "lower-case suffix"),
        ("daily.osc", '<osmChange version="0.6"/>', "is a change or history file"),
    ],
)
def test_import_refuses_invalid_file(
    session_factory, tmp_path, file_name, content, expected_message
):
    (tmp_path / file_name).write_text(content)

    with pytest.raises(InvalidExtractError, match=expected_message):
        import_extract(session_factory, tmp_path / file_name, tmp_path)


@pytest.mark.parametrize("file_name", ["extract.osm", "extract.osm.pbf", "extract.osm.gz"])
def test_import_refuses_truncated_file(session_factory, tmp_path, file_name):
    path = tmp_path / file_name
    create_bench_extract(50).write_file(path)
    path.write_bytes(path.read_bytes()[:-20])

    with pytest.raises(InvalidExtractError, match="is truncated"):
        import_extract(session_factory, path, tmp_path)


def test_import_refuses_extract_with_repeated_place(session_factory, extract_path, tmp_path):
    node = '<node id="7" lat="50" lon="4"><tag k="amenity" v="bench"/></node>'
    extract_path.write_text(f'<osm version="0.6">{node}{node}</osm>')

    with pytest.raises(InvalidExtractError, match="node/7 more than once"):
        import_extract(session_factory, extract_path, tmp_path)


@pytest.mark.parametrize(
    ("xml", "expected_message"),
    [
        ("<node id='-2' action='modify' lat='50' lon='4'/>", "not uploaded.*id='-2'"),
        ("<way id='2' action='delete'/>", "deleted element.*action='delete'"),
        ('<relation id="2" visible="false"/>', 'deleted element.*visible="false"'),
        ("<remark> runtime error: Query timed out </remark>", "incomplete.*Query timed out"),
    ],
)
def test_import_refuses_edited_or_incomplete_xml(
    session_factory, extract_path, tmp_path, xml, expected_message
):
    extract_path.write_text(f'<osm version="0.6"><node id="1" lat="50" lon="4"/>{xml}</osm>')

    with pytest.raises(InvalidExtractError, match=expected_message):
        import_extract(session_factory, extract_path, tmp_path)


def test_import_accepts_unedited_xml_of_editor(session_factory, extract_path, tmp_path):
    tags = """<tag k='amenity' v='bench'/><tag k='note' v="action='delete'"/>"""
    node = f"<node id='1' uid='-1' visible='true' lat='50' lon='4'>{tags}</node>"
    extract_path.write_text(f"<osm version='0.6' generator='JOSM'>{node}</osm>")

    assert import_extract(session_factory, extract_path, tmp_path).inserted_count == 1
