import pytest

from dev.databases import create_temporary_database
from dev.extract import calculate_digest, is_imported, record_import


def test_recorded_digest_is_imported(settings):
    record_import(settings, "digest")

    assert is_imported(settings, "digest")


def test_other_content_is_not_imported(settings):
    record_import(settings, "digest")

    assert not is_imported(settings, "other digest")


def test_new_data_directory_needs_an_import(settings, tmp_path):
    record_import(settings, "digest")

    new_settings = settings.model_copy(update={"data_directory": tmp_path / "new"})
    assert not is_imported(new_settings, "digest")


def test_new_database_needs_an_import(settings):
    record_import(settings, "digest")

    with create_temporary_database() as database_url:
        new_settings = settings.model_copy(update={"database_url": database_url})
        assert not is_imported(new_settings, "digest")


def test_missing_extract_is_named(tmp_path):
    with pytest.raises(SystemExit, match="OSM_EXTRACT .*missing.osm.pbf"):
        calculate_digest(tmp_path / "missing.osm.pbf")
