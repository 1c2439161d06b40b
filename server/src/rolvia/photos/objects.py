"""Writes and deletes the two objects of a photo: the image and its thumbnail."""

from uuid import UUID

from sqlalchemy import delete, event, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, SessionTransaction

from rolvia.contributions.idempotency import lock_contribution_id
from rolvia.photos.images import MEDIA_TYPE, ProcessedImage
from rolvia.photos.models import PendingPhotoDeletion, Photo
from rolvia.services import AppContext, Job, JobQueue, enqueue_after_commit


def build_image_key(photo_id: UUID) -> str:
    return f"photos/{photo_id}.jpg"


def build_thumbnail_key(photo_id: UUID) -> str:
    return f"thumbnails/{photo_id}.jpg"


def store_photo_objects(
    session: Session, context: AppContext, photo_id: UUID, image: ProcessedImage
) -> None:
    """Write both objects. They are deleted again if session rolls back."""

    def discard_objects(_session: Session, _transaction: SessionTransaction) -> None:
        with context.session_factory.begin() as cleanup_session:
            schedule_object_deletion(cleanup_session, context.services.job_queue, photo_id)

    # Unlike after_rollback, this event fires once session has returned its connection to the pool.
    event.listen(session, "after_soft_rollback", discard_objects, once=True)
    storage = context.services.storage
    storage.put_object(build_image_key(photo_id), image.content, MEDIA_TYPE)
    storage.put_object(build_thumbnail_key(photo_id), image.thumbnail_content, MEDIA_TYPE)


def schedule_object_deletion(session: Session, job_queue: JobQueue, photo_id: UUID) -> None:
    session.execute(insert(PendingPhotoDeletion).values(photo_id=photo_id).on_conflict_do_nothing())
    enqueue_after_commit(session, job_queue, DELETE_PHOTO_OBJECTS_JOB, photo_id)


def _delete_photo_objects(context: AppContext, photo_id: UUID) -> None:
    with context.session_factory.begin() as session:
        # The retry of a failed upload writes the same keys, before this job or during it.
        lock_contribution_id(session, photo_id)
        if session.get(Photo, photo_id) is None:
            context.services.storage.delete_object(build_image_key(photo_id))
            context.services.storage.delete_object(build_thumbnail_key(photo_id))
        session.execute(delete(PendingPhotoDeletion).filter_by(photo_id=photo_id))


def _list_pending_deletion_ids(session: Session) -> list[UUID]:
    return list(session.scalars(select(PendingPhotoDeletion.photo_id)))


DELETE_PHOTO_OBJECTS_JOB = Job(
    "delete_photo_objects", _delete_photo_objects, _list_pending_deletion_ids
)
