from uuid import UUID

from sqlalchemy import distinct, func, select
from sqlalchemy.orm import Session

from rolvia.errors import NotFoundError
from rolvia.measurements.models import Measurement, MeasurementSource
from rolvia.photos.models import Photo, PhotoStatus
from rolvia.places.models import Category, Place, PlaceStatus
from rolvia.places.schemas import PlaceDetail, PlaceRecord


def list_categories(session: Session) -> list[Category]:
    return list(session.scalars(select(Category).order_by(Category.id)))


def get_visible_place(session: Session, place_id: UUID) -> Place:
    """Return an active or closed place. A hidden place does not exist for the public."""
    place = session.get(Place, place_id)
    if place is None or place.status is PlaceStatus.HIDDEN:
        raise NotFoundError("place_not_found", f"no place has id {place_id}")
    return place


def build_place_detail(session: Session, place: Place) -> PlaceDetail:
    contributor_count, last_verified_at = session.execute(
        select(func.count(distinct(Measurement.user_id)), func.max(Measurement.measured_at)).where(
            Measurement.place_id == place.id, Measurement.source == MeasurementSource.CONTRIBUTOR
        )
    ).one()
    photos = session.scalars(
        select(Photo)
        .where(Photo.place_id == place.id, Photo.status == PhotoStatus.ACTIVE)
        .order_by(Photo.created_at.desc())
    ).all()
    return PlaceDetail(
        **dict(PlaceRecord.model_validate(place)),
        photos=photos,
        contributor_count=contributor_count,
        last_verified_at=last_verified_at,
    )
