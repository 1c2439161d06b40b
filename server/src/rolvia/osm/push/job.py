"""The background job that pushes the due measurements of one place."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from rolvia.advisory_locks import acquire_lock, try_acquire_lock
from rolvia.columns import get_current_time
from rolvia.measurements.models import Measurement, OsmSyncReason, OsmSyncState
from rolvia.osm.api.client import open_osm_client
from rolvia.osm.api.config import find_osm_config
from rolvia.osm.api.transport import API_TIMEOUT_S
from rolvia.osm.links.tokens import decrypt_token
from rolvia.osm.models import OsmLink, OsmUpload
from rolvia.osm.push.changes import Push
from rolvia.osm.push.recovery import recover_upload
from rolvia.osm.push.rules import find_exclusion_reason, select_pushable_values
from rolvia.osm.push.upload import MeasurementUploader
from rolvia.places.models import Place
from rolvia.places.service import find_place
from rolvia.services import AppContext, Job
from rolvia.settings import Settings
from rolvia.users.models import User

# The OSMF's API usage policy. It holds across all workers.
MAX_CONCURRENT_PUSH_COUNT = 2


def _list_due_place_ids(session: Session) -> Iterable[UUID]:
    now = get_current_time()
    return session.scalars(
        union(
            select(Measurement.place_id).where(Measurement.osm_next_attempt_at <= now),
            select(OsmUpload.place_id).where(OsmUpload.next_attempt_at <= now),
        )
    )


def _prepare_push(
    session: Session, settings: Settings, place: Place, measurement: Measurement
) -> Push | None:
    """Return the push of measurement, or store why there is none now."""
    link = session.scalar(
        select(OsmLink).join(User).where(User.id == measurement.user_id, ~User.is_suspended)
    )
    if link is None:
        measurement.set_osm_sync_state(OsmSyncState.NOT_REQUESTED)
    elif reason := find_exclusion_reason(measurement, place):
        measurement.set_osm_sync_state(OsmSyncState.EXCLUDED, reason)
    elif decrypt_token(settings, link) is None:
        measurement.set_osm_sync_state(OsmSyncState.FAILED, OsmSyncReason.LINK_REVOKED)
    elif link.paused_until and link.paused_until > get_current_time():
        measurement.osm_sync_reason = OsmSyncReason.RATE_LIMITED
        measurement.osm_next_attempt_at = link.paused_until
    else:
        values = select_pushable_values(measurement, place)
        return Push(place, link, measurement.id, measurement.measured_at, values)
    return None


def _find_next_push(context: AppContext, place_id: UUID) -> Push | None:
    with context.session_factory.begin() as session:
        place = find_place(session, place_id, for_update=True)
        if place is None:
            return None
        due_measurements = select(Measurement).where(
            Measurement.place_id == place_id, Measurement.osm_next_attempt_at <= get_current_time()
        )
        for measurement in session.scalars(
            due_measurements.order_by(Measurement.measured_at)
        ).all():
            if push := _prepare_push(session, context.settings, place, measurement):
                return push
    return None


def _push_place(context: AppContext, place_id: UUID) -> None:
    config = find_osm_config(context.settings)
    if config is None:
        return
    # The locks have a connection of their own, so that they outlast the commits of a push.
    with context.session_factory.begin() as lock_session:
        if not try_acquire_lock(lock_session, f"osm_push:{place_id}"):
            return
        acquire_lock(lock_session, f"osm_push_slot:{place_id.int % MAX_CONCURRENT_PUSH_COUNT}")
        while recover_upload(context, config, place_id):
            push = _find_next_push(context, place_id)
            if push is None:
                return
            token = decrypt_token(context.settings, push.link)
            with open_osm_client(config, token, API_TIMEOUT_S) as client:
                MeasurementUploader(context.session_factory, client, push).run_push()


PUSH_PLACE_JOB = Job("push_place_to_osm", _push_place, _list_due_place_ids)
