import gc
import json

import pytest
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from rolvia.cli import app
from tests.osm.extracts import CAFE, create_bench_extract, create_extract


@pytest.fixture
def run_command(tmp_path, monkeypatch):
    def run_command(database_url, *arguments):
        environment = {"DATABASE_URL": database_url, "DATA_DIRECTORY": "data"}
        return CliRunner().invoke(app, arguments, env=environment, catch_exceptions=False)

    monkeypatch.chdir(tmp_path)
    gc_thresholds = gc.get_threshold()
    yield run_command
    gc.set_threshold(*gc_thresholds)


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def migrated_database_url(run_command, empty_database_url):
    run_command(empty_database_url, "migrate")
    return empty_database_url


def get_error_line(result):
    assert result.exit_code == 1
    [line] = result.stderr.splitlines()
    return line


def test_import_osm_prints_summary(run_command, migrated_database_url, tmp_path):
    builder = create_extract(CAFE)
    builder.add_node((5, 5), CAFE | {"access": "private"})
    builder.write_file(tmp_path / "a.osm.pbf")

    result = run_command(migrated_database_url, "import-osm", "a.osm.pbf")

    counts = dict(line.strip().rsplit(maxsplit=1) for line in result.stdout.splitlines())
    assert (counts["Places"], counts["private"], counts["incomplete geometry"]) == ("1", "1", "0")


def test_import_osm_needs_flag_for_mass_closure(run_command, migrated_database_url, tmp_path):
    create_bench_extract(102).write_file(tmp_path / "old.osm")
    create_bench_extract(1).write_file(tmp_path / "new.osm")
    run_command(migrated_database_url, "import-osm", "old.osm")

    refused = run_command(migrated_database_url, "import-osm", "new.osm")
    confirmed = run_command(migrated_database_url, "import-osm", "new.osm", "--allow-mass-closure")

    assert (refused.exit_code, confirmed.exit_code) == (1, 0)
    assert "101 of 102" in refused.stderr.splitlines()[-1]


def test_export_places_replaces_file(run_command, database_url, tmp_path):
    (tmp_path / "places.geojson").write_text("previous")

    run_command(database_url, "export-places", "places.geojson")

    [path] = tmp_path.iterdir()
    assert json.loads(path.read_bytes())["type"] == "FeatureCollection"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["import-osm", "missing.osm"], "missing.osm does not exist"),
        (["import-osm", "."], "is not a regular file"),
        (["export-places", "."], "is not a regular file"),
        (["export-places", "missing/places.geojson"], "missing does not exist"),
    ],
)
def test_command_reports_invalid_path(run_command, database_url, arguments, expected_message):
    assert expected_message in get_error_line(run_command(database_url, *arguments))


@pytest.mark.parametrize(
    "arguments", [["migrate"], ["import-osm", "a.osm"], ["export-places", "a.geojson"]]
)
@pytest.mark.parametrize(
    ("url_template", "expected_message"),
    [
        ("", "DATABASE_URL is not set"),
        ("rolvia", "DATABASE_URL is not a valid URL"),
        ("postgresql:///rolvia?host={empty_directory}", "DATABASE_URL is unavailable"),
    ],
)
def test_command_reports_unusable_database_url(
    run_command, tmp_path, arguments, url_template, expected_message
):
    result = run_command(url_template.format(empty_directory=tmp_path), *arguments)

    assert expected_message in get_error_line(result)


def test_command_reports_unmigrated_database(run_command, empty_database_url):
    result = run_command(empty_database_url, "import-osm", "a.osm")

    assert "run `rolvia migrate`" in get_error_line(result)
