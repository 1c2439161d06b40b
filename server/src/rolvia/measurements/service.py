from collections.abc import Mapping
from datetime import UTC
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from rolvia.columns import get_current_time
from rolvia.contributions.idempotency import find_repeated_contribution
from rolvia.contributions.ownership import delete_own_contribution, get_own_contribution_for_update
from rolvia.errors import ConflictError, InvalidInputError
from rolvia.live_updates.notifications import notify_place_change
from rolvia.measurements.current import list_measured_groups, refresh_current_measurements
from rolvia.measurements.models import Measurement, MeasurementSource, MeasurementStatus
from rolvia.measurements.schemas import MeasurementCreate, MeasurementUpdate
from rolvia.osm.push.service import queue_edited_measurement, queue_new_measurement
from rolvia.places.service import get_place, get_visible_place
from rolvia.services import AppContext


def publish_measurement_change(session: Session, place_id: UUID) -> None:
    refresh_current_measurements(session, [place_id])
    notify_place_change(session, place_id, get_place(session, place_id).point)


def _assign_values(measurement: Measurement, values: Mapping[str, Any]) -> None:
    if values.get("has_ramp") and values.get("has_portable_ramp"):
        raise InvalidInputError(
            "validation_error",
            "hasRamp and hasPortableRamp must not both be true",
            field="hasPortableRamp",
        )
    for name, value in values.items():
        setattr(measurement, name, value)
    if values.get("has_ramp"):
        measurement.has_portable_ramp = False
    if measurement.has_portable_ramp:
        measurement.has_ramp = False
    if not list_measured_groups(measurement):
        raise InvalidInputError("empty_measurement", "at least one measured value must not be null")


def create_measurement(
    session: Session, context: AppContext, body: MeasurementCreate, *, user_id: UUID
) -> Measurement:
    if stored := find_repeated_contribution(session, Measurement, body.id, user_id):
        return stored
    place = get_visible_place(session, body.place_id, for_update=True)
    received_at = get_current_time()
    measurement = Measurement(
        id=body.id,
        place_id=place.id,
        user_id=user_id,
        source=MeasurementSource.CONTRIBUTOR,
        measured_at=min(body.measured_at or received_at, received_at).astimezone(UTC),
    )
    _assign_values(measurement, body.model_dump(include=set(MeasurementUpdate.model_fields)))
    session.add(measurement)
    publish_measurement_change(session, place.id)
    push_to_osm = body.push_to_osm is True
    queue_new_measurement(session, context, measurement, user_id=user_id, push_to_osm=push_to_osm)
    return measurement


def update_measurement(
    session: Session,
    context: AppContext,
    measurement_id: UUID,
    body: MeasurementUpdate,
    *,
    user_id: UUID,
) -> Measurement:
    """Correct the values. measured_at stays, so a correction never overrides a later survey."""
    measurement = get_own_contribution_for_update(session, Measurement, measurement_id, user_id)
    if measurement.status is MeasurementStatus.REMOVED:
        raise ConflictError(
            "measurement_removed", f"a moderator removed measurement {measurement_id}"
        )
    _assign_values(measurement, body.model_dump(exclude_unset=True))
    if session.is_modified(measurement):
        publish_measurement_change(session, measurement.place_id)
        queue_edited_measurement(session, context, measurement, user_id=user_id)
    return measurement


def delete_measurement(session: Session, measurement_id: UUID, *, user_id: UUID) -> None:
    if measurement := delete_own_contribution(session, Measurement, measurement_id, user_id):
        publish_measurement_change(session, measurement.place_id)
