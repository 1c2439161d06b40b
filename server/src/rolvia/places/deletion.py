"""Deletes a place, or hides it where a deletion would cost the work of others."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from rolvia.contributions.idempotency import lock_contribution_id, record_tombstone
from rolvia.live_updates.notifications import notify_place_change
from rolvia.measurements.models import Measurement
from rolvia.moderation.action_log import record_action
from rolvia.moderation.models import ModerationActionKind
from rolvia.moderation.place_status import hide_place
from rolvia.osm.models import OsmUpload
from rolvia.photos.models import Photo
from rolvia.photos.service import delete_matching_photos
from rolvia.places.permissions import validate_can_modify_place
from rolvia.places.service import find_place
from rolvia.services import JobQueue
from rolvia.users.models import User


def _has_contributions_of_others(session: Session, place_id: UUID, user_id: UUID) -> bool:
    has_measurement = exists().where(
        Measurement.place_id == place_id, Measurement.user_id.is_distinct_from(user_id)
    )
    has_photo = exists().where(Photo.place_id == place_id, Photo.user_id != user_id)
    return session.execute(select(has_measurement | has_photo)).scalar_one()


def delete_place(session: Session, job_queue: JobQueue, place_id: UUID, *, user: User) -> None:
    lock_contribution_id(session, place_id)
    record_tombstone(session, place_id, user.id)
    place = find_place(session, place_id, for_update=True)
    if place is None:
        return
    validate_can_modify_place(user, place)

    # The next import would create a deleted place again, if it is in OSM.
    may_be_in_osm = place.osm_id is not None or session.get(OsmUpload, place_id) is not None
    if may_be_in_osm or _has_contributions_of_others(session, place_id, user.id):
        hide_place(session, place_id, actor_id=user.id)
        return

    if place.created_by != user.id:
        record_action(
            session,
            ModerationActionKind.DELETE_PLACE,
            actor_id=user.id,
            target_id=place_id,
            place_id=None,
            previous_values={"name": place.name, "category_id": place.category_id},
        )
    if place.created_by is not None:
        # After a moderator's deletion, the creator may still repeat the POST.
        record_tombstone(session, place_id, place.created_by)
    delete_matching_photos(session, job_queue, Photo.place_id == place_id)
    notify_place_change(session, place_id, place.point)
    session.delete(place)
