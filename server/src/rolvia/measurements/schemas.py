from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AwareDatetime, ConfigDict, Field, StringConstraints, field_validator

from rolvia.contributions.fields import EmptyAsNone
from rolvia.measurements.models import (
    MeasurementSource,
    MeasurementStatus,
    OsmSyncReason,
    OsmSyncState,
)
from rolvia.schemas import ApiModel, RequestModel

# The only declaration of the ranges: the app reads them from the generated zod schemas.
DoorWidthCm = Annotated[int, Field(ge=40, le=300)]
StepHeightCm = Annotated[int, Field(ge=0, le=50)]
BayWidthCm = Annotated[int, Field(ge=150, le=600)]
BayLengthCm = Annotated[int, Field(ge=300, le=1000)]
EntranceNote = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]

MIN_MEASURED_AT = datetime(1970, 1, 1, tzinfo=UTC)

# The values of one group always come from one measurement.
FIELDS_BY_GROUP = {
    "entrance": ("door_width_cm", "step_height_cm", "has_ramp"),
    "toilet": ("toilet_accessible", "toilet_door_cm"),
    "bay": ("bay_width_cm", "bay_length_cm"),
}


class MeasuredValues(ApiModel):
    door_width_cm: DoorWidthCm | None = None
    step_height_cm: StepHeightCm | None = None
    has_ramp: bool | None = None
    toilet_accessible: bool | None = None
    toilet_door_cm: DoorWidthCm | None = None
    bay_width_cm: BayWidthCm | None = None
    bay_length_cm: BayLengthCm | None = None


class GroupProvenance(ApiModel):
    source: MeasurementSource
    measured_at: datetime


class CurrentMeasurement(MeasuredValues):
    """The values of the latest measurement of each group."""

    has_portable_ramp: bool = False
    entrance_note: str | None = None
    entrance: GroupProvenance | None = None
    toilet: GroupProvenance | None = None
    bay: GroupProvenance | None = None


class MeasurementUpdate(RequestModel, MeasuredValues):
    """An omitted field keeps its value, and null clears it."""

    # Lax mode would read a stepHeightCm of false as 0.
    model_config = ConfigDict(strict=True)

    has_portable_ramp: bool | MISSING = Field(MISSING, description="true stores hasRamp false.")
    entrance_note: Annotated[EntranceNote | None, EmptyAsNone] = None


class MeasurementCreate(MeasurementUpdate):
    """Needs at least one measured value. entranceNote is not one."""

    id: UUID = Field(strict=False)
    place_id: UUID = Field(strict=False)
    measured_at: Annotated[AwareDatetime, Field(strict=False)] | None = Field(
        default=None, description="The time on the device. Capped at the time of receipt."
    )
    push_to_osm: bool | MISSING = Field(
        MISSING, description="Omitted means false. Ignored unless an OSM account is linked."
    )

    @field_validator("measured_at")
    @classmethod
    def reject_time_before_epoch(cls, measured_at: datetime | None) -> datetime | None:
        if measured_at is not None and measured_at < MIN_MEASURED_AT:
            raise ValueError(f"must not be before {MIN_MEASURED_AT.isoformat()}")
        return measured_at


class MeasurementRead(MeasuredValues):
    id: UUID
    place_id: UUID
    source: MeasurementSource
    status: MeasurementStatus
    has_portable_ramp: bool
    entrance_note: str | None
    measured_at: datetime
    created_at: datetime
    synced_to_osm: bool
    osm_sync_state: OsmSyncState
    osm_sync_reason: OsmSyncReason | None
