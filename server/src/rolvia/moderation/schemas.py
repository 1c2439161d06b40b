from datetime import datetime
from uuid import UUID

from pydantic import Field

from rolvia.measurements.schemas import MeasurementRead
from rolvia.moderation.models import ModerationActionKind
from rolvia.photos.schemas import PhotoRead
from rolvia.places.schemas import PlaceRecord, PlaceReference
from rolvia.reports.schemas import ReportRead
from rolvia.schemas import ApiModel
from rolvia.users.models import UserRole


class OpenReport(ReportRead):
    place: PlaceRecord


class OpenReportList(ApiModel):
    items: list[OpenReport]
    next_cursor: str | None


class Author(ApiModel):
    """All that a moderator learns about an account."""

    id: UUID
    role: UserRole
    is_suspended: bool


class ReportEvidence(ReportRead):
    author: Author | None = Field(description="null when the server filed the report.")


class PhotoEvidence(PhotoRead):
    author: Author


class MeasurementEvidence(MeasurementRead):
    author: Author | None = Field(description="null when imported, or the account was deleted.")


class ModerationActionRead(ApiModel):
    id: UUID
    kind: ModerationActionKind
    actor_id: UUID | None
    target_id: UUID = Field(description="The report, place, photo, measurement or user.")
    place: PlaceReference | None
    previous_values: dict[str, str | int | float | None] = Field(
        description="The values of the place's fields that the action replaced."
    )
    can_undo: bool = Field(
        default=False, description="The target is still hidden, closed, removed or suspended."
    )
    created_at: datetime


class ModerationActionList(ApiModel):
    items: list[ModerationActionRead]
    next_cursor: str | None


class PlaceEvidence(ApiModel):
    """Each list holds records of every status, newest first."""

    place: PlaceRecord
    creator: Author | None
    reports: list[ReportEvidence]
    photos: list[PhotoEvidence]
    measurements: list[MeasurementEvidence]
    actions: ModerationActionList = Field(description="The latest actions on the place.")
