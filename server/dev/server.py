"""Prepares the database and serves the API with the development services."""

import signal
import sys
from contextlib import ExitStack
from functools import partial
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from dev.basemap_router import create_basemap_router
from dev.databases import create_temporary_database
from dev.extract import calculate_digest, is_imported, record_import, run_import
from dev.fake_osm.seeding import load_place_elements
from dev.fake_osm.server import (
    LOOPBACK_HOST,
    create_fake_osm_app,
    create_osm_settings,
    serve_on_loopback,
)
from dev.fake_osm.state import FakeOsm
from dev.job_queue import ThreadJobQueue
from dev.logins import create_test_users, format_test_logins
from dev.prerequisites import (
    bind_api_socket,
    check_database_server,
    create_missing_database,
    create_postgis_extension,
)
from dev.seed_data import write_seed_extract
from dev.settings import DevSettings, create_settings, get_database_url
from dev.smtp_sink import SMTP_SINK_HOST, run_smtp_sink
from dev.storage import FileSystemStorage
from rolvia.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from rolvia.main import create_app
from rolvia.migration import migrate_database
from rolvia.services import Services
from rolvia.settings import Settings


def create_mailer(smtp_port: int) -> SmtpMailer:
    return SmtpMailer(
        SmtpSettings(
            smtp_host=SMTP_SINK_HOST,
            smtp_port=smtp_port,
            smtp_security="none",
            smtp_username=None,
            smtp_sender="Rolvia <no-reply@rolvia.test>",
        )
    )


def prepare_extract(settings: Settings, osm_extract: Path | None) -> tuple[Path, str]:
    """Import osm_extract, or else the seed data, if needed. Return its path and digest."""
    extract_path = osm_extract or settings.data_directory / "seed_data.osm"
    if osm_extract is None:
        write_seed_extract(extract_path)
    digest = calculate_digest(extract_path)
    if not is_imported(settings, digest):
        # A real extract may replace another area. The seed data may not replace a real one.
        run_import(settings, extract_path, allow_mass_closure=osm_extract is not None)
        record_import(settings, digest)
    return extract_path, digest


def start_fake_osm(
    settings: Settings, dev_settings: DevSettings, extract_path: Path, stack: ExitStack
) -> Settings:
    """Serve the fake until stack exits. Return settings with every OSM setting replaced."""
    osm = FakeOsm(
        redirect_uri=f"http://{LOOPBACK_HOST}:{dev_settings.api_port}/osm/callback",
        load_elements=partial(load_place_elements, extract_path),
    )
    url = stack.enter_context(
        serve_on_loopback(create_fake_osm_app(osm), dev_settings.fake_osm_port)
    )
    preview_url = f"http://localhost:{dev_settings.preview_port}/osm-link"
    app_redirect = {"osm_app_redirect_uri": dev_settings.osm_app_redirect_uri or preview_url}
    return settings.model_copy(update=create_osm_settings(osm, url) | app_redirect)


def create_dev_app(settings: Settings, stack: ExitStack) -> FastAPI:
    """Return the app with its test users. Its SMTP sink and worker run until stack exits."""
    smtp_port = stack.enter_context(run_smtp_sink(settings.data_directory / "mail"))
    job_queue = ThreadJobQueue()
    services = Services(
        storage=FileSystemStorage(settings.data_directory / "objects"),
        mailer=create_mailer(smtp_port),
        job_queue=job_queue,
    )
    app = create_app(settings, services)
    with app.state.context.session_factory.begin() as session:
        create_test_users(session)
    stack.enter_context(job_queue.run_worker(app.state.context))
    return app


def run_server(
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database, and drop it on exit.")
    ] = False,
) -> None:
    """Create and migrate the database, import the extract and serve the API."""
    # The default action of SIGTERM would skip the cleanup of the ExitStack.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    dev_settings = DevSettings()
    database_url = get_database_url(dev_settings)

    with ExitStack() as stack:
        api_socket = stack.enter_context(
            bind_api_socket(dev_settings.api_host, dev_settings.api_port)
        )
        check_database_server(database_url)
        if temporary_database:
            database_url = stack.enter_context(create_temporary_database())
        else:
            create_missing_database(database_url)
        create_postgis_extension(database_url)
        migrate_database(database_url)

        settings = create_settings(dev_settings, database_url)
        extract_path, digest = prepare_extract(settings, dev_settings.osm_extract)
        settings = start_fake_osm(settings, dev_settings, extract_path, stack)
        app = create_dev_app(settings, stack)
        basemap_path = settings.data_directory / f"basemap-{digest}.geojson"
        app.include_router(create_basemap_router(extract_path, basemap_path))

        print(format_test_logins())
        print(f"API: http://{dev_settings.api_host}:{dev_settings.api_port}", flush=True)
        config = uvicorn.Config(app, log_level="info", timeout_graceful_shutdown=2)
        uvicorn.Server(config).run(sockets=[api_socket])
