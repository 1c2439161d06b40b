"""The profile's ranges. The app reads them from the generated zod schemas."""

from typing import Annotated

from pydantic import AwareDatetime, Field

from rolvia.measurements.schemas import BayLengthCm, BayWidthCm
from rolvia.schemas import ApiModel, RequestModel
from rolvia.users.models import MobilityType

ChairWidthCm = Annotated[int, Field(ge=30, le=120)]
MaxStepCm = Annotated[int, Field(ge=0, le=20)]


class Profile(ApiModel):
    mobility_type: MobilityType
    chair_width_cm: ChairWidthCm
    max_step_cm: MaxStepCm
    park_width_cm: BayWidthCm | None
    park_length_cm: BayLengthCm | None


class ProfileChangeTimes(RequestModel):
    """The time on the device at which each value of Profile changed."""

    mobility_type: AwareDatetime | None = None
    chair_width_cm: AwareDatetime | None = None
    max_step_cm: AwareDatetime | None = None
    park_width_cm: AwareDatetime | None = None
    park_length_cm: AwareDatetime | None = None


class ProfileChanges(RequestModel):
    profile: Profile = Field(description="A value without a time in changedAt is ignored.")
    changed_at: ProfileChangeTimes
