"""Inserts, updates, closes and reopens places. Each function returns the ids that it wrote."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Insert,
    Table,
    Update,
    Uuid,
    any_,
    case,
    exists,
    false,
    func,
    insert,
    literal,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from rolvia.osm.import_errors import MassClosureError
from rolvia.osm.merge.staging import DESCRIPTIVE_COLUMNS
from rolvia.places.models import Place, PlaceStatus

# An import that exceeds both limits needs the operator's confirmation.
MAX_CLOSED_COUNT = 100
MAX_CLOSED_PERCENT = 10

# An edit of one column preserves its whole group, so that the group stays consistent.
_COLUMN_GROUPS = (
    ("name", "localized_names"),
    ("lat", "lng"),
    ("category_id", "function_type"),
    ("address", "localized_addresses"),
    ("city", "localized_cities"),
)


def _execute_returning_ids(session: Session, statement: Insert | Update) -> Sequence[UUID]:
    return session.connection().scalars(statement.returning(Place.id)).all()


def _is_edited(column: str) -> ColumnElement[bool]:
    group: Sequence[str] = next((group for group in _COLUMN_GROUPS if column in group), [column])
    return Place.edited_columns.bool_op("&&")(list(group))


def insert_new_places(session: Session, staged: Table) -> Sequence[UUID]:
    # Without osm_values, so that merge_measurements sees the values as changed.
    columns = ("id", "osm_id", "osm_version", *DESCRIPTIVE_COLUMNS)
    new_rows = select(*staged.c[columns]).where(~exists().where(Place.osm_id == staged.c.osm_id))
    statement = insert(Place).from_select(columns, new_rows, include_defaults=False)
    return _execute_returning_ids(session, statement)


def update_changed_places(session: Session, staged: Table) -> Sequence[UUID]:
    place_columns = Place.__table__.c
    values: dict[Any, ColumnElement[Any]] = {
        place_columns[name]: case((_is_edited(name), place_columns[name]), else_=staged.c[name])
        for name in DESCRIPTIVE_COLUMNS
    }
    values[place_columns.osm_version] = func.greatest(Place.osm_version, staged.c.osm_version)
    values[place_columns.is_awaiting_import] = false()
    has_changed = tuple_(*values).is_distinct_from(tuple_(*values.values()))
    statement = update(Place).where(Place.osm_id == staged.c.osm_id, has_changed).values(values)
    return _execute_returning_ids(session, statement.values(updated_at=func.now()))


def reopen_returned_places(session: Session, staged: Table) -> Sequence[UUID]:
    statement = update(Place).where(
        Place.osm_id == staged.c.osm_id, Place.status == PlaceStatus.CLOSED, ~_is_edited("status")
    )
    return _execute_returning_ids(
        session, statement.values(status=PlaceStatus.ACTIVE, updated_at=func.now())
    )


def close_missing_places(
    session: Session, staged: Table, *, allow_mass_closure: bool
) -> Sequence[UUID]:
    is_active_osm_place = Place.osm_id.is_not(None) & (Place.status == PlaceStatus.ACTIVE)
    is_closable = is_active_osm_place & ~_is_edited("status") & ~Place.is_awaiting_import
    place_ids = session.scalars(
        select(Place.id).where(is_closable, ~exists().where(staged.c.osm_id == Place.osm_id))
    ).all()
    if len(place_ids) > MAX_CLOSED_COUNT and not allow_mass_closure:
        active_count = session.scalars(select(func.count()).where(is_active_osm_place)).one()
        if 100 * len(place_ids) > MAX_CLOSED_PERCENT * active_count:
            raise MassClosureError(
                f"the extract would close {len(place_ids)} of {active_count} imported places,"
                f" more than {MAX_CLOSED_PERCENT}%; pass --allow-mass-closure to confirm"
            )
    statement = update(Place).where(Place.id == any_(literal(place_ids, ARRAY(Uuid))), is_closable)
    return _execute_returning_ids(
        session, statement.values(status=PlaceStatus.CLOSED, updated_at=func.now())
    )
