from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from rolvia.contributions.idempotency import find_repeated_contribution
from rolvia.contributions.ownership import delete_own_contribution, get_own_contribution_for_update
from rolvia.errors import NotFoundError
from rolvia.live_updates.notifications import notify_place_change
from rolvia.photos.images import process_image
from rolvia.photos.models import Photo, PhotoStatus, PhotoTag
from rolvia.photos.objects import build_image_key, schedule_object_deletion, store_photo_objects
from rolvia.photos.schemas import PhotoCreate, PhotoUpdate
from rolvia.places.models import Place, PlaceStatus
from rolvia.places.service import get_place, get_visible_place
from rolvia.services import AppContext, JobQueue


def get_photo(session: Session, photo_id: UUID, *filters: ColumnElement[bool]) -> Photo:
    photo = session.scalar(select(Photo).join(Place).where(Photo.id == photo_id, *filters))
    if photo is None:
        raise NotFoundError("photo_not_found", f"no photo has id {photo_id}")
    return photo


def get_visible_photo(session: Session, photo_id: UUID) -> Photo:
    return get_photo(
        session, photo_id, Photo.status == PhotoStatus.ACTIVE, Place.status != PlaceStatus.HIDDEN
    )


def publish_photo_change(session: Session, place_id: UUID) -> None:
    """Set the place's thumbnail to its newest entrance photo, or else to its newest photo."""
    place = get_place(session, place_id)
    place.thumbnail_photo_id = session.scalar(
        select(Photo.id)
        .where(Photo.place_id == place_id, Photo.status == PhotoStatus.ACTIVE)
        .order_by((Photo.tag == PhotoTag.ENTRANCE).desc(), Photo.created_at.desc())
        .limit(1)
    )
    notify_place_change(session, place.id, place.point)


def create_photo(
    session: Session, context: AppContext, body: PhotoCreate, *, user_id: UUID
) -> Photo:
    if stored := find_repeated_contribution(session, Photo, body.id, user_id):
        return stored
    get_visible_place(session, body.place_id)
    image = process_image(body.file.file)
    store_photo_objects(session, context, body.id, image)
    # Locked only now, so that slow storage does not block other writes to the place.
    place = get_visible_place(session, body.place_id, for_update=True)
    photo = Photo(
        id=body.id,
        place_id=place.id,
        user_id=user_id,
        object_key=build_image_key(body.id),
        tag=body.tag,
        width=image.width,
        height=image.height,
    )
    session.add(photo)
    publish_photo_change(session, place.id)
    return photo


def update_photo(session: Session, photo_id: UUID, body: PhotoUpdate, *, user_id: UUID) -> Photo:
    photo = get_own_contribution_for_update(session, Photo, photo_id, user_id)
    photo.tag = body.tag
    publish_photo_change(session, photo.place_id)
    return photo


def delete_photo(session: Session, job_queue: JobQueue, photo_id: UUID, *, user_id: UUID) -> None:
    if photo := delete_own_contribution(session, Photo, photo_id, user_id):
        schedule_object_deletion(session, job_queue, photo_id)
        publish_photo_change(session, photo.place_id)


def delete_matching_photos(
    session: Session, job_queue: JobQueue, photo_filter: ColumnElement[bool]
) -> None:
    """Delete photos with their objects. The caller locks and updates their places."""
    for photo_id in session.scalars(delete(Photo).where(photo_filter).returning(Photo.id)).all():
        schedule_object_deletion(session, job_queue, photo_id)
