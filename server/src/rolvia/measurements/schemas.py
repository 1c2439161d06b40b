from datetime import datetime
from typing import Annotated

from pydantic import Field

from rolvia.measurements.models import MeasurementSource
from rolvia.schemas import ApiModel

# The only declaration of the ranges: the app reads them from the generated zod schemas.
DoorWidthCm = Annotated[int, Field(ge=40, le=300)]
StepHeightCm = Annotated[int, Field(ge=0, le=50)]
BayWidthCm = Annotated[int, Field(ge=150, le=600)]
BayLengthCm = Annotated[int, Field(ge=300, le=1000)]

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
