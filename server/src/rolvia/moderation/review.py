"""What a moderator reads: the queue of open reports, and the evidence for one place."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session

from rolvia.measurements.models import Measurement
from rolvia.measurements.schemas import MeasurementRead
from rolvia.moderation.action_log import list_actions
from rolvia.moderation.schemas import OpenReport, OpenReportList, PlaceEvidence
from rolvia.pagination import DEFAULT_PAGE_SIZE, Cursor, PageRequest, split_page
from rolvia.photos.models import Photo
from rolvia.photos.schemas import PhotoRead
from rolvia.places.models import Place
from rolvia.places.service import get_place
from rolvia.reports.models import Report, ReportStatus
from rolvia.reports.schemas import ReportRead
from rolvia.schemas import ApiModel
from rolvia.users.models import User


def list_open_reports(session: Session, page: PageRequest) -> OpenReportList:
    """Return all open reports of page.limit places, the place with the oldest report first."""
    is_open = Report.status == ReportStatus.OPEN
    sort_key = (func.min(Report.created_at), Report.place_id)
    statement = select(*sort_key).where(is_open).group_by(Report.place_id).order_by(*sort_key)
    if page.cursor is not None:
        statement = statement.having(tuple_(*sort_key) > page.cursor)
    rows = session.execute(statement.limit(page.query_limit)).all()
    groups, next_cursor = split_page(rows, page, lambda row: Cursor(*row))

    index_by_place_id = {group.place_id: index for index, group in enumerate(groups)}
    reports = session.execute(
        select(Report, Place)
        .join(Place, Place.id == Report.place_id)
        .where(is_open, Report.place_id.in_(index_by_place_id))
    )
    items = [
        OpenReport(**dict(ReportRead.model_validate(report)), place=place)
        for report, place in reports
    ]
    items.sort(key=lambda item: (index_by_place_id[item.place_id], item.created_at))
    return OpenReportList(items=items, next_cursor=next_cursor)


def _list_with_authors(
    session: Session,
    model: type[Measurement | Photo | Report],
    schema: type[ApiModel],
    place_id: UUID,
) -> list[dict[str, Any]]:
    time_column = Measurement.measured_at if model is Measurement else model.created_at
    rows = session.execute(
        select(model, User)
        .outerjoin(User, User.id == model.user_id)
        .where(model.place_id == place_id)
        .order_by(time_column.desc())
    )
    return [dict(schema.model_validate(row), author=author) for row, author in rows]


def build_place_evidence(session: Session, place_id: UUID) -> PlaceEvidence:
    place = get_place(session, place_id)
    return PlaceEvidence(
        place=place,
        creator=session.get(User, place.created_by) if place.created_by else None,
        reports=_list_with_authors(session, Report, ReportRead, place_id),
        photos=_list_with_authors(session, Photo, PhotoRead, place_id),
        measurements=_list_with_authors(session, Measurement, MeasurementRead, place_id),
        actions=list_actions(session, PageRequest(None, DEFAULT_PAGE_SIZE), place_id),
    )
