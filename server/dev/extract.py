"""Imports the development server's extract, unless the same content is already imported."""

import hashlib
import os
import subprocess
from pathlib import Path

from psycopg import sql
from sqlalchemy import make_url

from dev.databases import connect_to_server
from rolvia.settings import DataSettings

DIGEST_FILE_NAME = "extract.sha256"


def calculate_digest(extract_path: Path) -> str:
    try:
        with extract_path.open("rb") as file:
            return hashlib.file_digest(file, "sha256").hexdigest()
    except OSError as error:
        raise SystemExit(f"Cannot read OSM_EXTRACT {extract_path}: {error.strerror}.") from None


def is_imported(settings: DataSettings, digest: str) -> bool:
    """An import writes to the database and to the data directory, so both must have digest."""
    digest_path = settings.data_directory / DIGEST_FILE_NAME
    with connect_to_server(settings.database_url) as connection:
        comment_row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [make_url(settings.database_url).database],
        ).fetchone()
    return comment_row == (digest,) and digest_path.exists() and digest_path.read_text() == digest


def record_import(settings: DataSettings, digest: str) -> None:
    database_name = sql.Identifier(str(make_url(settings.database_url).database))
    with connect_to_server(settings.database_url) as connection:
        connection.execute(sql.SQL("COMMENT ON DATABASE {} IS {}").format(database_name, digest))
    (settings.data_directory / DIGEST_FILE_NAME).write_text(digest)


def run_import(settings: DataSettings, extract_path: Path, *, allow_mass_closure: bool) -> None:
    """Run `rolvia import-osm` in a child process, which releases its memory when it exits."""
    options = ["--allow-mass-closure"] if allow_mass_closure else []
    environment = {
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
    }
    exit_code = subprocess.call(
        ["rolvia", "import-osm", *options, extract_path], env=os.environ | environment
    )
    if exit_code != 0:
        raise SystemExit(exit_code)
