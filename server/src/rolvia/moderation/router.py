from uuid import UUID

from fastapi import APIRouter, Response

from rolvia.auth.dependencies import AuthenticatedModerator, WriteRateLimit
from rolvia.database import RequestSession
from rolvia.measurements.models import MeasurementStatus
from rolvia.moderation import action_log, place_status, review, service
from rolvia.moderation.schemas import ModerationActionList, OpenReportList, PlaceEvidence
from rolvia.pagination import RequestedPage
from rolvia.photos.dependencies import StorageConcurrencyLimit
from rolvia.photos.models import PhotoStatus
from rolvia.photos.objects import build_thumbnail_key
from rolvia.photos.responses import IMAGE_RESPONSES, create_private_image_response
from rolvia.photos.service import get_photo
from rolvia.reports.models import ReportStatus
from rolvia.services import RequestContext

router = APIRouter(prefix="/moderation", tags=["moderation"])


@router.get("/reports")
def list_open_reports(
    _moderator: AuthenticatedModerator, session: RequestSession, page: RequestedPage
) -> OpenReportList:
    """limit counts places: the reports of one place are adjacent and on one page."""
    return review.list_open_reports(session, page)


@router.get("/actions")
def list_moderation_actions(
    _moderator: AuthenticatedModerator,
    session: RequestSession,
    page: RequestedPage,
) -> ModerationActionList:
    return action_log.list_actions(session, page, None)


@router.get("/places/{id}")
def get_place_evidence(
    id: UUID, _moderator: AuthenticatedModerator, session: RequestSession
) -> PlaceEvidence:
    return review.build_place_evidence(session, id)


@router.get(
    "/photos/{id}/thumb",
    dependencies=[StorageConcurrencyLimit],
    response_class=Response,
    responses=IMAGE_RESPONSES,
)
def get_moderation_photo_thumbnail(
    id: UUID, _moderator: AuthenticatedModerator, session: RequestSession, context: RequestContext
) -> Response:
    """The thumbnail, even when the photo or its place is hidden."""
    key = build_thumbnail_key(get_photo(session, id).id)
    return create_private_image_response(context.services.storage, key)


@router.post("/reports/{id}/resolve", status_code=204, dependencies=[WriteRateLimit])
def resolve_report(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    service.close_report(session, id, ReportStatus.RESOLVED, actor_id=moderator.id)


@router.post("/reports/{id}/reject", status_code=204, dependencies=[WriteRateLimit])
def reject_report(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    service.close_report(session, id, ReportStatus.REJECTED, actor_id=moderator.id)


@router.post("/places/{id}/hide", status_code=204, dependencies=[WriteRateLimit])
def hide_place(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    place_status.hide_place(session, id, actor_id=moderator.id)


@router.post("/places/{id}/unhide", status_code=204, dependencies=[WriteRateLimit])
def unhide_place(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    place_status.unhide_place(session, id, actor_id=moderator.id)


@router.post("/places/{id}/close", status_code=204, dependencies=[WriteRateLimit])
def close_place(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    place_status.close_place(session, id, actor_id=moderator.id)


@router.post("/places/{id}/reopen", status_code=204, dependencies=[WriteRateLimit])
def reopen_place(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    place_status.reopen_place(session, id, actor_id=moderator.id)


@router.post("/photos/{id}/hide", status_code=204, dependencies=[WriteRateLimit])
def hide_photo(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    service.set_photo_status(session, id, PhotoStatus.HIDDEN, actor_id=moderator.id)


@router.post("/photos/{id}/unhide", status_code=204, dependencies=[WriteRateLimit])
def unhide_photo(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    service.set_photo_status(session, id, PhotoStatus.ACTIVE, actor_id=moderator.id)


@router.post("/measurements/{id}/remove", status_code=204, dependencies=[WriteRateLimit])
def remove_measurement(
    id: UUID, moderator: AuthenticatedModerator, session: RequestSession
) -> None:
    service.set_measurement_status(session, id, MeasurementStatus.REMOVED, actor_id=moderator.id)


@router.post("/measurements/{id}/restore", status_code=204, dependencies=[WriteRateLimit])
def restore_measurement(
    id: UUID, moderator: AuthenticatedModerator, session: RequestSession
) -> None:
    service.set_measurement_status(session, id, MeasurementStatus.ACTIVE, actor_id=moderator.id)


@router.post("/users/{id}/suspend", status_code=204, dependencies=[WriteRateLimit])
def suspend_user(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    service.set_user_suspension(session, id, is_suspended=True, actor_id=moderator.id)


@router.post("/users/{id}/reinstate", status_code=204, dependencies=[WriteRateLimit])
def reinstate_user(id: UUID, moderator: AuthenticatedModerator, session: RequestSession) -> None:
    service.set_user_suspension(session, id, is_suspended=False, actor_id=moderator.id)
