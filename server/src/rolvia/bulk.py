"""Bulk writes through COPY."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import uuid4

from psycopg import sql
from psycopg.types.json import Jsonb
from sqlalchemy import Column, MetaData, Table
from sqlalchemy.orm import Session

from rolvia.database import Base


def copy_to_temporary_table(
    session: Session, model: type[Base], column_names: Sequence[str], rows: Iterable[Sequence[Any]]
) -> Table:
    """Return a table with model's column_names that holds rows until the transaction ends.

    A dict is written as JSONB. rows must not query session while it is iterated.
    """
    table = Table(
        f"staged_{uuid4().hex}",
        MetaData(),
        *(Column(name, model.__table__.columns[name].type) for name in column_names),
        prefixes=["TEMPORARY"],
        postgresql_on_commit="DROP",
    )
    connection = session.connection()
    table.create(connection)
    identifier = sql.Identifier(table.name)
    cursor = connection.connection.cursor()
    with cursor.copy(sql.SQL("COPY {} FROM STDIN").format(identifier)) as copy:
        for row in rows:
            copy.write_row([Jsonb(value) if isinstance(value, dict) else value for value in row])
    # Autovacuum does not collect statistics for temporary tables.
    cursor.execute(sql.SQL("ANALYZE {}").format(identifier))
    return table
