"""Bulk writes through COPY."""

from collections.abc import Iterable, Sequence
from functools import cache
from typing import Any
from uuid import uuid4

from psycopg import sql
from psycopg.types.json import Jsonb
from sqlalchemy import Column, FromClause, MetaData, Table
from sqlalchemy.orm import Session
from sqlalchemy.schema import CreateTable

from rolvia.database import Base


@cache
def _define_temporary_table(source: FromClause, *column_names: str) -> Table:
    """Cached, because SQLAlchemy would compile and retain the statements of each new Table."""
    return Table(
        f"staged_{uuid4().hex}",
        MetaData(),
        *(Column(name, source.columns[name].type) for name in column_names),
        prefixes=["TEMPORARY"],
        postgresql_on_commit="DROP",
    )


def copy_to_temporary_table(
    session: Session, model: type[Base], column_names: Sequence[str], rows: Iterable[Sequence[Any]]
) -> Table:
    """Return a table with model's column_names that holds rows.

    The rows last until the transaction ends, or until the next call with the same columns.
    A dict is written as JSONB. rows must not query session while it is iterated.
    """
    table = _define_temporary_table(model.__table__, *column_names)
    connection = session.connection()
    connection.execute(CreateTable(table, if_not_exists=True))
    identifier = sql.Identifier(table.name)
    cursor = connection.connection.cursor()
    cursor.execute(sql.SQL("TRUNCATE {}").format(identifier))
    with cursor.copy(sql.SQL("COPY {} FROM STDIN").format(identifier)) as copy:
        for row in rows:
            copy.write_row([Jsonb(value) if isinstance(value, dict) else value for value in row])
    # Autovacuum does not collect statistics for temporary tables.
    cursor.execute(sql.SQL("ANALYZE {}").format(identifier))
    return table
