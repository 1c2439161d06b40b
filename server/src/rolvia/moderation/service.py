"""Moderation actions on reports, photos, measurements and accounts.

Repeating an action changes and records nothing.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from rolvia.contributions.ownership import get_contribution_for_update
from rolvia.errors import ConflictError, NotFoundError
from rolvia.measurements.models import Measurement, MeasurementStatus
from rolvia.measurements.service import publish_measurement_change
from rolvia.moderation.action_log import record_action
from rolvia.moderation.models import ModerationActionKind
from rolvia.photos.models import Photo, PhotoStatus
from rolvia.photos.service import publish_photo_change
from rolvia.reports.models import Report, ReportStatus
from rolvia.reports.service import publish_report_change, validate_report_is_open
from rolvia.users.models import User, UserRole

_KIND_BY_REPORT_STATUS = {
    ReportStatus.RESOLVED: ModerationActionKind.RESOLVE_REPORT,
    ReportStatus.REJECTED: ModerationActionKind.REJECT_REPORT,
}
_KIND_BY_PHOTO_STATUS = {
    PhotoStatus.HIDDEN: ModerationActionKind.HIDE_PHOTO,
    PhotoStatus.ACTIVE: ModerationActionKind.UNHIDE_PHOTO,
}
_KIND_BY_MEASUREMENT_STATUS = {
    MeasurementStatus.REMOVED: ModerationActionKind.REMOVE_MEASUREMENT,
    MeasurementStatus.ACTIVE: ModerationActionKind.RESTORE_MEASUREMENT,
}


def close_report(
    session: Session, report_id: UUID, status: ReportStatus, *, actor_id: UUID
) -> None:
    report = get_contribution_for_update(session, Report, report_id)
    if report.status is status:
        return
    validate_report_is_open(report)
    report.status = status
    kind = _KIND_BY_REPORT_STATUS[status]
    record_action(session, kind, actor_id=actor_id, target_id=report_id, place_id=report.place_id)
    publish_report_change(session, report.place_id)


def set_photo_status(
    session: Session, photo_id: UUID, status: PhotoStatus, *, actor_id: UUID
) -> None:
    photo = get_contribution_for_update(session, Photo, photo_id)
    if photo.status is status:
        return
    photo.status = status
    kind = _KIND_BY_PHOTO_STATUS[status]
    record_action(session, kind, actor_id=actor_id, target_id=photo_id, place_id=photo.place_id)
    publish_photo_change(session, photo.place_id)


def set_measurement_status(
    session: Session, measurement_id: UUID, status: MeasurementStatus, *, actor_id: UUID
) -> None:
    measurement = get_contribution_for_update(session, Measurement, measurement_id)
    if measurement.status is status:
        return
    measurement.status = status
    kind = _KIND_BY_MEASUREMENT_STATUS[status]
    record_action(
        session, kind, actor_id=actor_id, target_id=measurement_id, place_id=measurement.place_id
    )
    publish_measurement_change(session, measurement.place_id)


def set_user_suspension(
    session: Session, user_id: UUID, *, is_suspended: bool, actor_id: UUID
) -> None:
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("user_not_found", f"no user has id {user_id}")
    if user.is_suspended == is_suspended:
        return
    # One moderator could otherwise lock out all who are able to undo it.
    if is_suspended and user.role is UserRole.MODERATOR:
        raise ConflictError("user_is_moderator", f"user {user_id} has role moderator")
    user.is_suspended = is_suspended
    kind = (
        ModerationActionKind.SUSPEND_USER if is_suspended else ModerationActionKind.REINSTATE_USER
    )
    record_action(session, kind, actor_id=actor_id, target_id=user_id, place_id=None)
