"""Turns the failures that an operator can fix into one line on standard error."""

from collections.abc import Iterator
from contextlib import contextmanager
from importlib.resources import files
from typing import NoReturn

import psycopg
import typer
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import ArgumentError, OperationalError
from sqlalchemy.orm import Session, sessionmaker

from rolvia.database import create_database_engine, create_session_factory, parse_database_url
from rolvia.settings import DataSettings

_DATABASE_URL_EXAMPLE = "postgresql://user:password@host/database"


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {' '.join(message.split())}", err=True)
    raise typer.Exit(1)


def load_data_settings() -> DataSettings:
    try:
        settings = DataSettings()
    except ValidationError:
        exit_with_error(f"DATABASE_URL is not set; expected {_DATABASE_URL_EXAMPLE}")
    try:
        parse_database_url(settings.database_url)
    except (ArgumentError, ValueError):
        exit_with_error(f"DATABASE_URL is not a valid URL; expected {_DATABASE_URL_EXAMPLE}")
    return settings


@contextmanager
def report_system_errors() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        exit_with_error(f"the database at DATABASE_URL is unavailable: {error.orig}")
    except psycopg.OperationalError as error:
        # COPY uses the driver directly.
        exit_with_error(f"the database at DATABASE_URL is unavailable: {error}")
    except OSError as error:
        exit_with_error(str(error))


def _is_migrated(engine: Engine) -> bool:
    head_revision = ScriptDirectory(str(files("migrations"))).get_current_head()
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head_revision


@contextmanager
def open_migrated_database(settings: DataSettings) -> Iterator[sessionmaker[Session]]:
    engine = create_database_engine(settings.database_url)
    try:
        with report_system_errors():
            if not _is_migrated(engine):
                exit_with_error("the database schema is not current; run `rolvia migrate` first")
            yield create_session_factory(engine)
    finally:
        engine.dispose()
