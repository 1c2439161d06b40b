"""Migrates the database of each release, and opens it with the current code."""

import gzip
import json

import psycopg
import pytest
from sqlalchemy import select

from dev.databases import create_temporary_database
from dev.fake_osm.server import create_osm_settings
from dev.fake_osm.state import FakeOsm
from dev.storage import FileSystemStorage
from rolvia.database import Base, create_database_engine
from rolvia.migration import migrate_database
from rolvia.photos.models import Photo
from rolvia.services import Services
from rolvia.settings import Settings
from tests.auth.fixtures import build_bearer_headers
from tests.auth.requests import log_in
from tests.auth.software_authenticator import log_in_with_passkey
from tests.fakes import FakeJobQueue, FakeMailer
from tests.osm.sync.helpers import REDIRECT_URI
from tests.releases import fixture_format

RELEASES = sorted(path.name for path in fixture_format.FIXTURES_DIRECTORY.glob("[0-9]*"))


@pytest.fixture(scope="module", params=RELEASES)
def fixture_directory(request):
    return fixture_format.FIXTURES_DIRECTORY / request.param


@pytest.fixture(scope="module")
def database_url(fixture_directory):
    dump = gzip.decompress((fixture_directory / fixture_format.DUMP_FILE_NAME).read_bytes())
    with create_temporary_database() as url:
        with psycopg.connect(url) as connection:
            connection.execute(dump)
        yield url


@pytest.fixture(scope="module")
def row_counts_before_migration(database_url):
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            name: connection.execute(f"SELECT count(*) FROM {name}").fetchone()[0]
            for [name] in tables
            if name not in ("alembic_version", "spatial_ref_sys")
        }


@pytest.fixture(scope="module")
def engine(database_url, row_counts_before_migration):
    assert all(row_counts_before_migration.values())
    migrate_database(database_url)
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(settings):
    """With OSM settings, so that reading the link decrypts its token. Nothing is sent to OSM."""
    osm_settings = create_osm_settings(FakeOsm(REDIRECT_URI), "http://127.0.0.1:0")
    return Settings(**settings.model_dump() | fixture_format.FIXTURE_SETTINGS | osm_settings)


@pytest.fixture
def services(fixture_directory):
    storage = FileSystemStorage(fixture_directory / fixture_format.OBJECTS_DIRECTORY_NAME)
    return Services(storage, FakeMailer(), FakeJobQueue())


@pytest.fixture
def expected(fixture_directory):
    return json.loads((fixture_directory / fixture_format.EXPECTED_FILE_NAME).read_text())


def remove_new_keys(value, expected_value):
    """Return value without the object keys that expected_value lacks, at any depth."""
    if isinstance(value, dict) and isinstance(expected_value, dict):
        keys = value.keys() & expected_value.keys()
        return {key: remove_new_keys(value[key], expected_value[key]) for key in keys}
    if isinstance(value, list) and isinstance(expected_value, list):
        return [remove_new_keys(*pair) for pair in zip(value, expected_value, strict=True)]
    return value


def test_models_load_every_row(session, row_counts_before_migration):
    row_counts = {
        mapper.local_table.name: len(session.scalars(select(mapper)).all())
        for mapper in Base.registry.mappers
    }

    assert remove_new_keys(row_counts, row_counts_before_migration) == row_counts_before_migration


def test_password_login_shows_same_account_link_and_contributions(client, expected):
    tokens = log_in(client, **fixture_format.CREDENTIALS).json()
    client.headers.update(build_bearer_headers(tokens["accessToken"]))

    responses = {path: client.get(path).json() for path in expected["responses"]}

    assert remove_new_keys(responses, expected["responses"]) == expected["responses"]


def test_passkey_login_succeeds(client, expected):
    authenticator = fixture_format.create_fixed_authenticator()
    authenticator.user_handle = expected["passkeyUserHandle"]

    assert log_in_with_passkey(client, authenticator).status_code == 200


@pytest.mark.parametrize("suffix", ["", "/thumb"])
def test_photo_object_is_served(client, session, suffix):
    response = client.get(f"/photos/{session.scalars(select(Photo.id)).one()}{suffix}")

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.parametrize("name", ["Taverna Kyma", "Café Lumen"])
def test_search_finds_place_without_new_import(client, name):
    assert client.get("/search", params={"q": name}).json()["items"][0]["place"]["name"] == name
