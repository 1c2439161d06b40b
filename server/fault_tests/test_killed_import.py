import pytest

from fault_tests.reads import fetch_reads


@pytest.fixture
def newer_extract_path(deployment, tmp_path):
    """An extract that changes a place and the routing graph."""
    text = deployment.extract_path.read_text()
    path = tmp_path / "newer.osm"
    path.write_text(text.replace("Taverna Kyma", "Taverna Nova").replace('"footway"', '"steps"'))
    return path


def test_killed_import_changes_nothing_until_it_is_repeated(
    deployment, workload, newer_extract_path
):
    previous_reads = fetch_reads(deployment)
    importer = deployment.create_process("importer", ["rolvia", "import-osm", newer_extract_path])

    # At its write to addresses, it has built the graph and written the places.
    with deployment.block_write("importer", "addresses", trigger=importer.start_process):
        reads_during_import = fetch_reads(deployment)
        with workload.run_writes():
            importer.kill_process()
    reads_after_kill = fetch_reads(deployment)
    deployment.run_command("import-osm", newer_extract_path)
    new_reads = fetch_reads(deployment)

    assert reads_during_import == reads_after_kill == previous_reads
    assert all(new_reads[name] != previous_reads[name] for name in ("map", "search", "route"))
    workload.assert_each_write_applied_once()
