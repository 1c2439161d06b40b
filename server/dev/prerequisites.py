"""Start-up steps that end the process with one line naming the missing prerequisite."""

import socket

import psycopg
from psycopg import sql
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from dev.databases import connect_to_server


def bind_api_socket(host: str, port: int) -> socket.socket:
    """Return a socket that refuses connections until uvicorn listens on it."""
    # asyncio sets TCP_NODELAY only on sockets that name IPPROTO_TCP.
    api_socket = socket.socket(socket.AF_INET, socket.SOCK_STREAM, socket.IPPROTO_TCP)
    api_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    try:
        api_socket.bind((host, port))
    except OSError as error:
        api_socket.close()
        raise SystemExit(
            f"Cannot listen on {host}:{port} ({error.strerror}): set API_PORT to a free port."
        ) from None
    return api_socket


def check_database_server(database_url: str) -> None:
    try:
        with connect_to_server(database_url) as connection:
            postgis_row = connection.execute(
                "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
            ).fetchone()
    except ArgumentError:
        raise SystemExit(
            "DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST/DATABASE."
        ) from None
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL: start it or set DATABASE_URL ({cause})."
        ) from None
    if postgis_row is None:
        raise SystemExit("PostGIS is missing: install it on the PostgreSQL server.")


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL has no database name: append /DATABASE to it.")
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"The PostgreSQL role {connection.info.user} may not create the database {name}: "
                "set DATABASE_URL to a superuser's."
            ) from None


def create_postgis_extension(database_url: str) -> None:
    url = make_url(database_url).set(drivername="postgresql")
    with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
        try:
            connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"The PostgreSQL role {connection.info.user} may not create the PostGIS extension: "
                "set DATABASE_URL to a superuser's."
            ) from None
