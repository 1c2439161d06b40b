from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, StringConstraints

from rolvia.contributions.fields import EmptyAsNone
from rolvia.reports.models import ReportReason, ReportStatus
from rolvia.schemas import ApiModel, RequestModel

ReportNote = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)]


class ReportCreate(RequestModel):
    id: UUID
    place_id: UUID
    photo_id: UUID | None = None
    reason: ReportReason
    note: Annotated[ReportNote | None, EmptyAsNone] = None


class ReportUpdate(RequestModel):
    """An omitted field keeps its value, and null clears it."""

    reason: ReportReason | MISSING = MISSING
    note: Annotated[ReportNote | None, EmptyAsNone] = None


class ReportRead(ApiModel):
    id: UUID
    place_id: UUID
    photo_id: UUID | None
    reason: ReportReason
    note: str | None
    status: ReportStatus
    created_at: datetime
