from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from rolvia.measurements.schemas import MeasurementRead
from rolvia.photos.schemas import PhotoRead
from rolvia.places.schemas import PlaceRecord, PlaceReference
from rolvia.reports.schemas import ReportRead
from rolvia.schemas import ApiModel


class ContributionKind(StrEnum):
    PLACE = "place"
    MEASUREMENT = "measurement"
    PHOTO = "photo"
    REPORT = "report"


class ContributionStatus(StrEnum):
    """The record's status. An active measurement or photo of a hidden place is hidden too."""

    ACTIVE = "active"
    HIDDEN = "hidden"
    CLOSED = "closed"
    REMOVED = "removed"
    OPEN = "open"
    RESOLVED = "resolved"
    REJECTED = "rejected"


class BaseContribution(ApiModel):
    id: UUID
    status: ContributionStatus
    place: PlaceReference
    created_at: datetime


class PlaceContribution(BaseContribution):
    kind: Literal[ContributionKind.PLACE]
    record: PlaceRecord


class MeasurementContribution(BaseContribution):
    kind: Literal[ContributionKind.MEASUREMENT]
    record: MeasurementRead


class PhotoContribution(BaseContribution):
    kind: Literal[ContributionKind.PHOTO]
    record: PhotoRead


class ReportContribution(BaseContribution):
    kind: Literal[ContributionKind.REPORT]
    record: ReportRead


Contribution = Annotated[
    PlaceContribution | MeasurementContribution | PhotoContribution | ReportContribution,
    Field(discriminator="kind"),
]


class ContributionCounts(ApiModel):
    place: int
    measurement: int
    photo: int
    report: int


class ContributionList(ApiModel):
    items: list[Contribution]
    next_cursor: str | None
    counts: ContributionCounts = Field(description="Totals, whichever kind and page was requested.")


class ContributionsExport(ApiModel):
    places: list[PlaceRecord]
    measurements: list[MeasurementRead]
    photos: list[PhotoRead]
    reports: list[ReportRead]
