"""Derives Place.current_measurement from the measurements table."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, any_, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from rolvia.measurements.models import Measurement, MeasurementStatus
from rolvia.measurements.schemas import FIELDS_BY_GROUP, CurrentMeasurement, GroupProvenance
from rolvia.places.models import Place


def list_measured_groups(measurement: Measurement) -> list[str]:
    """Return the keys of FIELDS_BY_GROUP for which measurement has at least one value."""
    return [
        group
        for group, fields in FIELDS_BY_GROUP.items()
        if any(getattr(measurement, field) is not None for field in fields)
    ]


def calculate_current_measurement(measurements: Iterable[Measurement]) -> CurrentMeasurement:
    values: dict[str, Any] = {}
    latest_by_group: dict[str, Measurement] = {}
    for measurement in sorted(measurements, key=attrgetter("measured_at", "created_at")):
        groups = list_measured_groups(measurement)
        latest_by_group |= dict.fromkeys(groups, measurement)
        if "entrance" in groups:
            values["has_portable_ramp"] = measurement.has_portable_ramp
        # A note describes the entrance that was measured, so newer entrance values replace it.
        if "entrance" in groups or measurement.entrance_note:
            values["entrance_note"] = measurement.entrance_note
    for group, measurement in latest_by_group.items():
        values |= {field: getattr(measurement, field) for field in FIELDS_BY_GROUP[group]}
        values[group] = GroupProvenance.model_validate(measurement)
    return CurrentMeasurement(**values)


def _serialize_current_measurement(measurements: list[Measurement]) -> dict[str, Any] | None:
    if not measurements:
        return None
    return calculate_current_measurement(measurements).model_dump(mode="json", by_alias=True)


def refresh_current_measurements(session: Session, place_ids: Collection[UUID]) -> None:
    """Recalculate current_measurement for place_ids, after their measurements changed."""
    if not place_ids:
        return
    any_place_id = any_(literal(list(place_ids), ARRAY(Uuid)))
    # The lock makes a concurrent writer wait, and then read this transaction's measurements too.
    session.execute(
        select(Place.id)
        .where(Place.id == any_place_id)
        .order_by(Place.id)
        .with_for_update(key_share=True)
    )
    measurements_by_place_id = defaultdict(list)
    active_measurements = select(Measurement).where(
        Measurement.place_id == any_place_id, Measurement.status == MeasurementStatus.ACTIVE
    )
    for row in session.scalars(active_measurements):
        measurements_by_place_id[row.place_id].append(row)
    rows = [
        {
            "id": place_id,
            "current_measurement": _serialize_current_measurement(
                measurements_by_place_id[place_id]
            ),
        }
        for place_id in place_ids
    ]
    session.execute(update(Place), rows)
