"""Stores the outcome of a push."""

import logging
from uuid import UUID, uuid5

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rolvia.columns import get_current_time
from rolvia.measurements.current import refresh_current_measurements
from rolvia.measurements.models import Measurement, OsmSyncReason, OsmSyncState
from rolvia.measurements.schemas import FIELDS_BY_GROUP
from rolvia.osm.api import errors
from rolvia.osm.api.elements import OsmElement
from rolvia.osm.backoff import calculate_next_attempt_time
from rolvia.osm.imported_measurements import delete_imported_measurements
from rolvia.osm.models import OsmLink, OsmUpload
from rolvia.osm.push.changes import Push, PushStoppedError
from rolvia.osm.push.rules import select_pushable_values
from rolvia.osm.tags.measurements import OsmValues, parse_place_values, select_group_values
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place, PlaceStatus
from rolvia.places.service import find_place
from rolvia.reports.models import Report, ReportReason

logger = logging.getLogger(__name__)

# About one day, with the delays of calculate_next_attempt_time.
MAX_ATTEMPT_COUNT = 30
DELETED_ELEMENT_NOTE = "This place was deleted from OpenStreetMap."

_REASONS_BY_ERROR_CLASS: dict[type[Exception], OsmSyncReason] = {
    errors.TokenRejectedError: OsmSyncReason.LINK_REVOKED,
    errors.AccountRestrictedError: OsmSyncReason.ACCOUNT_RESTRICTED,
    errors.ResourceNotFoundError: OsmSyncReason.ELEMENT_NOT_FOUND,
    errors.ElementDeletedError: OsmSyncReason.ELEMENT_DELETED,
}


def delete_upload(session: Session, changeset_id: int) -> None:
    session.execute(delete(OsmUpload).filter_by(changeset_id=changeset_id))


def _store_element(
    session: Session, place: Place, element: OsmElement, pushed_values: OsmValues
) -> None:
    if place.osm_id is None:
        # An import that ran while the upload's outcome was unknown has added the node as a place.
        duplicate = update(Place).filter_by(osm_id=element.osm_id)
        session.execute(duplicate.values(osm_id=None, status=PlaceStatus.HIDDEN))
        place.osm_id, place.is_awaiting_import = element.osm_id, True
    if element.version < (place.osm_version or 0):
        return
    element_values = parse_place_values(element.tags, CategoryId(place.category_id))
    osm_values: OsmValues = {}
    for group in FIELDS_BY_GROUP:
        # Another group keeps its stored values, so that the next import sees a mapper's change.
        is_pushed = bool(select_group_values(pushed_values, group))
        values = select_group_values(element_values if is_pushed else place.osm_values, group)
        if values != select_group_values(place.osm_values, group):
            # They would become current again if the pushed measurement is deleted.
            delete_imported_measurements(session, [place.id], group)
        osm_values |= values
    place.osm_version, place.osm_values = element.version, osm_values
    refresh_current_measurements(session, [place.id])


def record_success(
    session: Session,
    place_id: UUID,
    measurement_id: UUID,
    pushed_values: OsmValues,
    element: OsmElement,
) -> None:
    place = find_place(session, place_id, for_update=True)
    if place is None:
        return
    _store_element(session, place, element, pushed_values)
    measurement = session.get(Measurement, measurement_id)
    # A measurement that was edited during the push stays pending.
    if measurement and select_pushable_values(measurement, place).items() <= pushed_values.items():
        measurement.set_osm_sync_state(OsmSyncState.SYNCED)


def _report_deleted_element(session: Session, place: Place) -> None:
    report = insert(Report).values(
        id=uuid5(place.id, f"deleted:{place.osm_id}"),
        place_id=place.id,
        reason=ReportReason.CLOSED,
        note=DELETED_ELEMENT_NOTE,
    )
    session.execute(report.on_conflict_do_nothing())


def _update_link(session: Session, link: OsmLink, error: Exception) -> None:
    # A link that was renewed during the push has another encrypted_token, and is not affected.
    statement = update(OsmLink).filter_by(
        user_id=link.user_id, encrypted_token=link.encrypted_token
    )
    if isinstance(error, errors.TokenRejectedError):
        session.execute(statement.values(encrypted_token=None))
    elif isinstance(error, errors.RateLimitedError):
        session.execute(statement.values(paused_until=get_current_time() + error.retry_after))


def _update_measurement(measurement: Measurement, error: Exception) -> None:
    if isinstance(error, errors.RateLimitedError):
        measurement.osm_sync_reason = OsmSyncReason.RATE_LIMITED
        measurement.osm_next_attempt_at = get_current_time() + error.retry_after
    elif isinstance(error, errors.TemporaryOsmError):
        measurement.osm_sync_reason = OsmSyncReason.OSM_UNAVAILABLE
        measurement.osm_attempt_count += 1
        measurement.osm_next_attempt_at = calculate_next_attempt_time(measurement.osm_attempt_count)
        if measurement.osm_attempt_count >= MAX_ATTEMPT_COUNT:
            measurement.set_osm_sync_state(OsmSyncState.FAILED, OsmSyncReason.OSM_UNAVAILABLE)
    elif isinstance(error, PushStoppedError):
        measurement.set_osm_sync_state(OsmSyncState.FAILED, error.reason)
    else:
        reason = _REASONS_BY_ERROR_CLASS.get(type(error), OsmSyncReason.REJECTED)
        measurement.set_osm_sync_state(OsmSyncState.FAILED, reason)


def record_failure(
    session: Session, push: Push, error: errors.OsmApiError | PushStoppedError
) -> None:
    logger.warning("the OSM push of measurement %s failed: %s", push.measurement_id, error)
    place = find_place(session, push.place.id, for_update=True)
    measurement = session.get(Measurement, push.measurement_id, with_for_update=True)
    if measurement and measurement.osm_sync_state is OsmSyncState.PENDING:
        _update_measurement(measurement, error)
    if place and isinstance(error, errors.ElementDeletedError):
        _report_deleted_element(session, place)
    _update_link(session, push.link, error)
