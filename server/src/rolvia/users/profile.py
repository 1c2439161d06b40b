"""The profile's ranges. The app reads them from the generated zod schemas."""

from typing import Annotated

from pydantic import Field

from rolvia.measurements.schemas import BayLengthCm, BayWidthCm
from rolvia.schemas import ApiModel
from rolvia.users.models import MobilityType

ChairWidthCm = Annotated[int, Field(ge=30, le=120)]
MaxStepCm = Annotated[int, Field(ge=0, le=20)]


class Profile(ApiModel):
    mobility_type: MobilityType
    chair_width_cm: ChairWidthCm
    max_step_cm: MaxStepCm
    park_width_cm: BayWidthCm | None
    park_length_cm: BayLengthCm | None
