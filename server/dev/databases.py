"""Creates and drops databases on a development PostgreSQL server."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

# No host and no user: libpq uses the local socket and its PG* environment variables.
LOCAL_SERVER_URL = "postgresql:///postgres"


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that database_url is on."""
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL, and drop it afterwards."""
    server_url = os.environ.get("DATABASE_URL", LOCAL_SERVER_URL)
    name = f"rolvia_temporary_{uuid4().hex}"
    with connect_to_server(server_url) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        try:
            yield replace_database_name(server_url, name)
        finally:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
