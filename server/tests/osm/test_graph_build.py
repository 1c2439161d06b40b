from rolvia.osm import graph_build
from rolvia.routing.storage import load_graph


def test_start_graph_build_finishes_large_extract_before_yielding(
    builder, extract_path, tmp_path, monkeypatch
):
    monkeypatch.setattr(graph_build, "MIN_SUBPROCESS_EXTRACT_BYTES", 0)
    monkeypatch.setattr(graph_build, "MAX_CONCURRENT_EXTRACT_BYTES", 0)
    builder.add_way([(0, 0), (500, 0)], {"highway": "footway"})
    builder.write_file(extract_path)

    with graph_build.start_graph_build(extract_path, tmp_path) as future:
        graph_directory = future.result(timeout=0)

    assert len(load_graph(graph_directory).arrays.edges) == 1
