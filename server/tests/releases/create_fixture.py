"""Writes the fixture of this version: `python -m tests.releases.create_fixture`."""

import gzip
import json
import re
import shutil
import subprocess
from contextlib import ExitStack
from importlib.metadata import version
from pathlib import Path
from tempfile import TemporaryDirectory
from types import SimpleNamespace

from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.databases import create_temporary_database
from dev.fake_osm.faults import Fault
from dev.fake_osm.server import create_fake_osm_app, create_osm_settings, serve_on_loopback
from dev.fake_osm.state import FakeOsm
from dev.seed_data import write_seed_extract
from dev.storage import FileSystemStorage
from rolvia.database import Base
from rolvia.main import create_app
from rolvia.migration import migrate_database
from rolvia.osm.importer import import_extract
from rolvia.osm.merge.staging import create_place_id
from rolvia.services import Services
from rolvia.settings import Settings
from rolvia.users.models import UserRole
from tests.auth.fixtures import build_bearer_headers, create_auth_headers, create_user
from tests.auth.requests import PROFILE, request_reset_code, sign_up
from tests.auth.software_authenticator import register_passkey
from tests.contributions.api_calls import post_measurement, post_photo, post_place, post_report
from tests.fakes import FakeJobQueue, FakeMailer
from tests.osm.sync.helpers import REDIRECT_URI, link_account, run_due_jobs
from tests.releases import fixture_format


def raise_on_error(response):
    assert not response.is_error, f"{response.url.path} answered {response.status_code}"


def add_account(client, authenticator):
    tokens = sign_up(client, **fixture_format.CREDENTIALS).json()
    client.headers.update(build_bearer_headers(tokens["accessToken"]))
    client.put("/me/profile", json=PROFILE)
    register_passkey(client, {}, authenticator)
    client.post("/auth/passkey/options")
    request_reset_code(client, fixture_format.CREDENTIALS["email"])
    link_account(client)


def add_contributions(client, context, osm):
    """Return the id of a new place. Leaves one job of each kind unfinished."""
    place = SimpleNamespace(**post_place(client, {}, isPositionSurveyed=True).json())
    post_measurement(
        client, {}, place, doorWidthCm=78, stepHeightCm=0, entranceNote="Side door", pushToOsm=True
    )
    run_due_jobs(context)
    post_measurement(client, {}, place, toiletAccessible=True, toiletDoorCm=90, pushToOsm=True)
    osm.faults += [Fault("/upload", 504), Fault(r"/changeset/\d+\.json", 503, count=9)]
    run_due_jobs(context)

    post_photo(client, {}, place)
    client.delete(f"/photos/{post_photo(client, {}, place).json()['id']}")
    post_report(client, {}, place, reason="wrong_measurement", note="The door is wider.")
    link_account(client, "OtherMapper")
    client.post("/osm/authorizations")
    return place.id


def add_moderator_edit(client, context):
    """Return the id of the edited place."""
    with context.session_factory() as session:
        moderator = create_user(session, role=UserRole.MODERATOR)
        headers = create_auth_headers(session, context.settings, moderator)
    place_id = create_place_id("node/1")
    client.patch(f"/places/{place_id}", json={"name": "De Kelder"}, headers=headers)
    return place_id


def fill_database(settings, services, osm):
    """Return the values that a later release must still produce."""
    app = create_app(settings, services)
    context = app.state.context
    extract_path = settings.data_directory / "seed_data.osm"
    write_seed_extract(extract_path)
    import_extract(context.session_factory, extract_path, settings.data_directory)

    client = TestClient(app)
    client.event_hooks["response"].append(raise_on_error)
    authenticator = fixture_format.create_fixed_authenticator()
    add_account(client, authenticator)
    place_ids = [add_contributions(client, context, osm), add_moderator_edit(client, context)]
    with context.session_factory() as session:
        for table in Base.metadata.sorted_tables:
            assert session.execute(select(table)).first(), f"table {table.name} has no row"
    paths = ["/me", "/me/passkeys", "/osm/link", "/contributions"]
    paths += [f"/places/{place_id}" for place_id in place_ids]
    return {
        "passkeyUserHandle": authenticator.user_handle,
        "responses": {path: client.get(path).json() for path in paths},
    }


def dump_database(database_url):
    """Return SQL that runs without psql: it has no COPY and no backslash commands."""
    options = ["--no-owner", "--no-privileges", "--rows-per-insert=1000"]
    dump = subprocess.check_output(["pg_dump", *options, database_url])
    return re.sub(rb"(?m)^\\(un)?restrict .*$", b"", dump)


def write_fixture(output_directory):
    shutil.rmtree(output_directory, ignore_errors=True)
    storage = FileSystemStorage(output_directory / fixture_format.OBJECTS_DIRECTORY_NAME)
    osm = FakeOsm(REDIRECT_URI)
    with ExitStack() as stack:
        osm_url = stack.enter_context(serve_on_loopback(create_fake_osm_app(osm)))
        settings = Settings(
            database_url=stack.enter_context(create_temporary_database()),
            data_directory=Path(stack.enter_context(TemporaryDirectory())),
            **fixture_format.FIXTURE_SETTINGS | create_osm_settings(osm, osm_url),
        )
        migrate_database(settings.database_url)
        expected = fill_database(settings, Services(storage, FakeMailer(), FakeJobQueue()), osm)
        dump = dump_database(settings.database_url)
    (output_directory / fixture_format.DUMP_FILE_NAME).write_bytes(gzip.compress(dump))
    expected_path = output_directory / fixture_format.EXPECTED_FILE_NAME
    expected_path.write_text(json.dumps(expected, indent=2) + "\n")


if __name__ == "__main__":
    write_fixture(fixture_format.FIXTURES_DIRECTORY / version("rolvia"))
