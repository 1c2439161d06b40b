"""Loads a measurement, photo or report for a write, and checks who may change it."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rolvia.contributions.idempotency import lock_contribution_id, record_tombstone
from rolvia.errors import ForbiddenError, NotFoundError
from rolvia.measurements.models import Measurement
from rolvia.photos.models import Photo
from rolvia.places.service import find_place
from rolvia.reports.models import Report

RowT = TypeVar("RowT", Measurement, Photo, Report)


def _find_for_update(session: Session, model: type[RowT], row_id: UUID) -> RowT | None:
    # Every writer locks the id first and the place second, which rules out a deadlock.
    lock_contribution_id(session, row_id)
    place_id = session.scalar(select(model.place_id).where(model.id == row_id))
    if place_id is None or find_place(session, place_id, for_update=True) is None:
        return None
    return session.get(model, row_id)


def _validate_author(row: Measurement | Photo | Report, user_id: UUID) -> None:
    if row.user_id != user_id:
        raise ForbiddenError("not_owner", f"id {row.id} belongs to another user")


def get_contribution_for_update(session: Session, model: type[RowT], row_id: UUID) -> RowT:
    """Return the row of any author, with its place locked."""
    row = _find_for_update(session, model, row_id)
    if row is None:
        name = model.__name__.lower()
        raise NotFoundError(f"{name}_not_found", f"no {name} has id {row_id}")
    return row


def get_own_contribution_for_update(
    session: Session, model: type[RowT], row_id: UUID, user_id: UUID
) -> RowT:
    row = get_contribution_for_update(session, model, row_id)
    _validate_author(row, user_id)
    return row


def delete_own_contribution(
    session: Session, model: type[RowT], row_id: UUID, user_id: UUID
) -> RowT | None:
    """Delete the row and return it, or return None when it does not exist."""
    row = _find_for_update(session, model, row_id)
    if row is not None:
        _validate_author(row, user_id)
        session.delete(row)
    record_tombstone(session, row_id, user_id)
    return row
