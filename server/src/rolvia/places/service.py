from uuid import UUID

from sqlalchemy import bindparam, distinct, func, select
from sqlalchemy.orm import Session

from rolvia.errors import NotFoundError
from rolvia.measurements.models import Measurement, MeasurementSource, MeasurementStatus
from rolvia.photos.models import Photo, PhotoStatus
from rolvia.places.models import Category, Place, PlaceStatus
from rolvia.places.schemas import PlaceDetail, PlaceRecord

# Built once, because building them takes more CPU time than executing them.
_VERIFICATION_STATEMENT = select(
    func.count(distinct(Measurement.user_id)), func.max(Measurement.measured_at)
).where(
    Measurement.place_id == bindparam("place_id"),
    Measurement.source == MeasurementSource.CONTRIBUTOR,
    Measurement.status == MeasurementStatus.ACTIVE,
)
_PHOTOS_STATEMENT = (
    select(Photo)
    .where(Photo.place_id == bindparam("place_id"), Photo.status == PhotoStatus.ACTIVE)
    .order_by(Photo.created_at.desc())
)


def list_categories(session: Session) -> list[Category]:
    return list(session.scalars(select(Category).order_by(Category.id)))


def _create_not_found_error(place_id: UUID) -> NotFoundError:
    return NotFoundError("place_not_found", f"no place has id {place_id}")


def find_place(session: Session, place_id: UUID, *, for_update: bool = False) -> Place | None:
    """Return a place of any status.

    Every write to a place or to its measurements, photos and reports passes for_update first, so
    that the place's derived columns are calculated by one transaction at a time.
    """
    if for_update:
        return session.get(
            Place, place_id, with_for_update={"key_share": True}, populate_existing=True
        )
    return session.get(Place, place_id)


def get_place(session: Session, place_id: UUID, *, for_update: bool = False) -> Place:
    place = find_place(session, place_id, for_update=for_update)
    if place is None:
        raise _create_not_found_error(place_id)
    return place


def get_visible_place(session: Session, place_id: UUID, *, for_update: bool = False) -> Place:
    """Return an active or closed place. A hidden place does not exist for the public."""
    place = get_place(session, place_id, for_update=for_update)
    if place.status is PlaceStatus.HIDDEN:
        raise _create_not_found_error(place_id)
    return place


def build_place_detail(session: Session, place: Place) -> PlaceDetail:
    parameters = {"place_id": place.id}
    contributor_count, last_verified_at = session.execute(_VERIFICATION_STATEMENT, parameters).one()
    has_photos = place.thumbnail_photo_id is not None
    photos = session.scalars(_PHOTOS_STATEMENT, parameters).all() if has_photos else []
    return PlaceDetail(
        **dict(PlaceRecord.model_validate(place)),
        photos=photos,
        contributor_count=contributor_count,
        last_verified_at=last_verified_at,
    )
