"""Which values of a measurement may go to OSM, judged from Rolvia's own data."""

from rolvia.measurements.models import (
    Measurement,
    MeasurementSource,
    MeasurementStatus,
    OsmSyncReason,
)
from rolvia.measurements.schemas import CurrentMeasurement, GroupProvenance, MeasuredValues
from rolvia.osm.tags.measurements import OsmValues, select_group_values
from rolvia.osm.tags.writing import CREATABLE_CATEGORIES, list_writable_groups
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place, PlaceStatus


def select_pushable_values(measurement: Measurement, place: Place) -> OsmValues:
    """Return the values of each group that has tags, and that no later measurement replaced."""
    values = MeasuredValues.model_validate(measurement).model_dump(exclude_none=True)
    current = CurrentMeasurement.model_validate(place.current_measurement or {})
    current_values = current.model_dump(exclude_none=True)
    provenance = GroupProvenance(
        source=MeasurementSource.CONTRIBUTOR, measured_at=measurement.measured_at
    )
    pushable_values: OsmValues = {}
    for group in list_writable_groups(CategoryId(place.category_id)):
        group_values = select_group_values(values, group)
        if getattr(current, group) == provenance and group_values == select_group_values(
            current_values, group
        ):
            pushable_values |= group_values
    return pushable_values


def find_exclusion_reason(measurement: Measurement, place: Place) -> OsmSyncReason | None:
    """Return why measurement stays in Rolvia, if it does. None of these reasons is a failure."""
    category_id = CategoryId(place.category_id)
    values = MeasuredValues.model_validate(measurement).model_dump(exclude_none=True)
    if measurement.status is MeasurementStatus.REMOVED:
        return OsmSyncReason.MEASUREMENT_REMOVED
    if place.status is not PlaceStatus.ACTIVE:
        return OsmSyncReason.PLACE_INACTIVE
    if not any(select_group_values(values, group) for group in list_writable_groups(category_id)):
        return OsmSyncReason.CATEGORY_UNSUPPORTED
    if place.osm_id is None and category_id not in CREATABLE_CATEGORIES:
        return OsmSyncReason.CATEGORY_UNSUPPORTED
    # A new node publishes the place's name and position, which must be its author's own survey.
    is_own_survey = place.is_position_surveyed and place.created_by == measurement.user_id
    if place.osm_id is None and not is_own_survey:
        return OsmSyncReason.POSITION_NOT_SURVEYED
    if not select_pushable_values(measurement, place):
        return OsmSyncReason.SUPERSEDED
    return None
