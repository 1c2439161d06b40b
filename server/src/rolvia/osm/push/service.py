"""Decides, within a request, whether a measurement is queued for OSM."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rolvia.contributions.ownership import get_own_contribution_for_update
from rolvia.errors import ConflictError
from rolvia.measurements.models import Measurement, OsmSyncReason, OsmSyncState
from rolvia.osm.links.tokens import get_link_state, is_user_linked
from rolvia.osm.models import OsmLink
from rolvia.osm.push.job import PUSH_PLACE_JOB
from rolvia.osm.push.rules import find_exclusion_reason
from rolvia.osm.schemas import OsmLinkState
from rolvia.places.models import Place
from rolvia.places.service import get_place
from rolvia.services import AppContext, JobQueue, enqueue_after_commit
from rolvia.settings import Settings


def _validate_user_is_linked(session: Session, settings: Settings, user_id: UUID) -> None:
    if not is_user_linked(session, settings, user_id):
        raise ConflictError("osm_not_linked", "the user has no linked OSM account")


def _queue_push(session: Session, job_queue: JobQueue, measurement: Measurement) -> None:
    if reason := find_exclusion_reason(measurement, get_place(session, measurement.place_id)):
        measurement.set_osm_sync_state(OsmSyncState.EXCLUDED, reason)
    else:
        measurement.set_osm_sync_state(OsmSyncState.PENDING)
        enqueue_after_commit(session, job_queue, PUSH_PLACE_JOB, measurement.place_id)


def _request_push(
    session: Session, context: AppContext, measurement: Measurement, user_id: UUID
) -> None:
    link_state = get_link_state(context.settings, session.get(OsmLink, user_id))
    if link_state is OsmLinkState.LINKED:
        _queue_push(session, context.services.job_queue, measurement)
    elif link_state is not OsmLinkState.REVOKED:
        measurement.set_osm_sync_state(OsmSyncState.NOT_REQUESTED)
    elif reason := find_exclusion_reason(measurement, get_place(session, measurement.place_id)):
        measurement.set_osm_sync_state(OsmSyncState.EXCLUDED, reason)
    else:
        measurement.set_osm_sync_state(OsmSyncState.FAILED, OsmSyncReason.LINK_REVOKED)


def queue_new_measurement(
    session: Session,
    context: AppContext,
    measurement: Measurement,
    *,
    user_id: UUID,
    push_to_osm: bool,
) -> None:
    if push_to_osm:
        _request_push(session, context, measurement, user_id)
    elif is_user_linked(session, context.settings, user_id):
        measurement.set_osm_sync_state(OsmSyncState.DECLINED)


def queue_edited_measurement(
    session: Session, context: AppContext, measurement: Measurement, *, user_id: UUID
) -> None:
    """Push the new values, if the user had asked to push the previous ones."""
    if measurement.osm_sync_state not in (OsmSyncState.NOT_REQUESTED, OsmSyncState.DECLINED):
        _request_push(session, context, measurement, user_id)


def queue_own_measurement(
    session: Session, context: AppContext, measurement_id: UUID, *, user_id: UUID
) -> Measurement:
    measurement = get_own_contribution_for_update(session, Measurement, measurement_id, user_id)
    _validate_user_is_linked(session, context.settings, user_id)
    if not measurement.synced_to_osm:
        _queue_push(session, context.services.job_queue, measurement)
    return measurement


def list_unsent_measurements(session: Session, user_id: UUID) -> list[Measurement]:
    """Return the user's measurements that could go to OSM, and lacked only a working link."""
    lacked_link = (Measurement.osm_sync_state == OsmSyncState.NOT_REQUESTED) | (
        Measurement.osm_sync_reason == OsmSyncReason.LINK_REVOKED
    )
    rows = session.execute(
        select(Measurement, Place).join(Place).where(Measurement.user_id == user_id, lacked_link)
    )
    return [
        measurement for measurement, place in rows if not find_exclusion_reason(measurement, place)
    ]


def queue_unsent_measurements(session: Session, context: AppContext, user_id: UUID) -> int:
    _validate_user_is_linked(session, context.settings, user_id)
    measurements = list_unsent_measurements(session, user_id)
    for measurement in measurements:
        _queue_push(session, context.services.job_queue, measurement)
    return len(measurements)
