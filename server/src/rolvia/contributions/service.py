"""Lists a user's places, measurements, photos and reports together."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, tuple_
from sqlalchemy.orm import Session

from rolvia.contributions.models import Tombstone
from rolvia.contributions.schemas import ContributionKind, ContributionList, ContributionStatus
from rolvia.measurements.models import Measurement
from rolvia.pagination import Cursor, PageRequest, split_page
from rolvia.photos.models import Photo
from rolvia.places.models import Place, PlaceStatus
from rolvia.reports.models import Report

Record = Place | Measurement | Photo | Report

_KIND_BY_MODEL: dict[type[Record], ContributionKind] = {
    Place: ContributionKind.PLACE,
    Measurement: ContributionKind.MEASUREMENT,
    Photo: ContributionKind.PHOTO,
    Report: ContributionKind.REPORT,
}


def _build_author_filter(model: type[Record], user_id: UUID) -> ColumnElement[bool]:
    if not issubclass(model, Place):
        return model.user_id == user_id
    # A place that its creator's deletion only hid is still deleted for that creator.
    has_tombstone = exists().where(
        Tombstone.user_id == user_id, Tombstone.contribution_id == Place.id
    )
    return (Place.created_by == user_id) & ~((Place.status == PlaceStatus.HIDDEN) & has_tombstone)


def _list_records(
    session: Session, model: type[Record], user_id: UUID, page: PageRequest
) -> list[Any]:
    statement = (
        select(model)
        .where(_build_author_filter(model, user_id))
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(page.query_limit)
    )
    if page.cursor is not None:
        statement = statement.where(tuple_(model.created_at, model.id) < page.cursor)
    return list(session.scalars(statement))


def _count_records(session: Session, model: type[Record], user_id: UUID) -> int:
    statement = select(func.count(model.id)).where(_build_author_filter(model, user_id))
    return session.execute(statement).scalar_one()


def _get_cursor(record: Record) -> Cursor:
    return Cursor(record.created_at, record.id)


def _get_place_id(record: Record) -> UUID:
    return record.id if isinstance(record, Place) else record.place_id


def _build_item(record: Record, place: Place) -> dict[str, Any]:
    status = ContributionStatus(record.status)
    if status is ContributionStatus.ACTIVE and place.status is PlaceStatus.HIDDEN:
        status = ContributionStatus.HIDDEN
    return {
        "id": record.id,
        "kind": _KIND_BY_MODEL[type(record)],
        "status": status,
        "place": place,
        "record": record,
        "created_at": record.created_at,
    }


def list_contributions(
    session: Session, user_id: UUID, kind_filter: ContributionKind | None, page: PageRequest
) -> ContributionList:
    """Return one page, newest first, by merging a page of each table."""
    candidates = [
        record
        for model, kind in _KIND_BY_MODEL.items()
        if kind_filter in (None, kind)
        for record in _list_records(session, model, user_id, page)
    ]
    candidates.sort(key=_get_cursor, reverse=True)
    records, next_cursor = split_page(candidates, page, _get_cursor)

    places = session.scalars(select(Place).where(Place.id.in_(set(map(_get_place_id, records)))))
    places_by_id = {place.id: place for place in places}
    return ContributionList(
        items=[
            _build_item(record, place)
            for record in records
            # Another transaction can delete a place between the queries.
            if (place := places_by_id.get(_get_place_id(record)))
        ],
        next_cursor=next_cursor,
        counts={
            kind: _count_records(session, model, user_id) for model, kind in _KIND_BY_MODEL.items()
        },
    )
