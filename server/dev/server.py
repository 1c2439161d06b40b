"""Prepares the database and serves the API with the development services."""

import signal
import sys
from contextlib import ExitStack
from typing import Annotated

import typer
import uvicorn

from dev.databases import create_temporary_database
from dev.job_queue import ThreadJobQueue
from dev.logins import create_test_users, format_test_logins
from dev.prerequisites import bind_api_socket, check_database_server, create_missing_database
from dev.settings import DevSettings, create_settings, get_database_url
from dev.smtp_sink import SMTP_SINK_HOST, run_smtp_sink
from dev.storage import FileSystemStorage
from rolvia.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from rolvia.main import create_app
from rolvia.migration import migrate_database
from rolvia.services import Services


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


def run_server(
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database, and drop it on exit.")
    ] = False,
    quiet: Annotated[bool, typer.Option(help="Log only warnings and errors.")] = False,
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
        migrate_database(database_url)

        settings = create_settings(dev_settings, database_url)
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

        print(format_test_logins())
        print(f"API: http://{dev_settings.api_host}:{dev_settings.api_port}", flush=True)
        config = uvicorn.Config(
            app, log_level="warning" if quiet else "info", timeout_graceful_shutdown=2
        )
        uvicorn.Server(config).run(sockets=[api_socket])
