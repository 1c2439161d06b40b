import pytest

from dev.settings import DevSettings, get_database_url, load_secret_key


@pytest.mark.parametrize(
    ("osm_extract", "expected_url"),
    [(None, "postgresql:///rolvia_sample"), ("city.osm.pbf", "postgresql:///rolvia_dev")],
)
def test_default_database_depends_on_osm_extract(osm_extract, expected_url):
    dev_settings = DevSettings(database_url=None, osm_extract=osm_extract)

    assert get_database_url(dev_settings) == expected_url


def test_relative_osm_extract_starts_at_the_directory_of_the_shell(monkeypatch, tmp_path):
    monkeypatch.setenv("INIT_CWD", str(tmp_path))

    assert DevSettings(osm_extract="city.osm.pbf").osm_extract == tmp_path / "city.osm.pbf"


def test_secret_key_survives_a_restart(tmp_path):
    assert load_secret_key(tmp_path) == load_secret_key(tmp_path)
