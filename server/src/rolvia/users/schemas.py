from datetime import datetime
from uuid import UUID

from rolvia.auth.passkeys.schemas import PasskeyRead
from rolvia.contributions.schemas import ContributionsExport
from rolvia.measurements.schemas import BayLengthCm, BayWidthCm
from rolvia.schemas import ApiModel
from rolvia.users.models import MobilityType, UserRole
from rolvia.users.profile import ChairWidthCm, MaxStepCm


class Account(ApiModel):
    id: UUID
    email: str
    role: UserRole


class UserProfile(Account):
    """The values of Profile are null while isProfileSynced is false."""

    created_at: datetime
    updated_at: datetime
    is_profile_synced: bool
    osm_linked: bool
    osm_user_id: str | None
    mobility_type: MobilityType | None = None
    chair_width_cm: ChairWidthCm | None = None
    max_step_cm: MaxStepCm | None = None
    park_width_cm: BayWidthCm | None = None
    park_length_cm: BayLengthCm | None = None


class AccountExport(ContributionsExport):
    exported_at: datetime
    profile: UserProfile
    osm_display_name: str | None
    passkeys: list[PasskeyRead]
