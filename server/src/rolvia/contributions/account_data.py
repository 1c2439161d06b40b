"""The part of an account's export and deletion that concerns its contributions."""

from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.orm import Session

from rolvia.contributions.schemas import ContributionsExport
from rolvia.measurements.models import Measurement
from rolvia.photos.models import Photo
from rolvia.photos.service import delete_matching_photos, publish_photo_change
from rolvia.places.models import Place
from rolvia.reports.models import Report
from rolvia.reports.service import publish_report_change
from rolvia.services import AppContext


def export_user_contributions(session: Session, user_id: UUID) -> ContributionsExport:
    return ContributionsExport(
        places=session.scalars(select(Place).filter_by(created_by=user_id)).all(),
        measurements=session.scalars(select(Measurement).filter_by(user_id=user_id)).all(),
        photos=session.scalars(select(Photo).filter_by(user_id=user_id)).all(),
        reports=session.scalars(select(Report).filter_by(user_id=user_id)).all(),
    )


def delete_user_contributions(session: Session, context: AppContext, user_id: UUID) -> None:
    """Call before deleting the user. Places and measurements stay and lose their author."""
    affected_place_ids = union(
        select(Photo.place_id).filter_by(user_id=user_id),
        select(Report.place_id).filter_by(user_id=user_id),
    )
    places = session.scalars(
        select(Place)
        .where(Place.id.in_(affected_place_ids))
        .order_by(Place.id)
        .with_for_update(key_share=True)
    ).all()
    session.execute(delete(Report).filter_by(user_id=user_id))
    delete_matching_photos(session, context.services.job_queue, Photo.user_id == user_id)
    for place in places:
        publish_photo_change(session, place.id)
        publish_report_change(session, place.id)
