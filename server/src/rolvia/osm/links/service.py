from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rolvia.measurements.models import Measurement, OsmSyncState
from rolvia.osm.api.client import OsmUser
from rolvia.osm.links.revocation import schedule_revocation
from rolvia.osm.links.tokens import encrypt_token, get_link_state
from rolvia.osm.models import OsmLink
from rolvia.osm.push.service import list_unsent_measurements
from rolvia.osm.schemas import OsmLinkRead
from rolvia.services import AppContext, JobQueue
from rolvia.settings import Settings


def describe_link(session: Session, settings: Settings, user_id: UUID) -> OsmLinkRead:
    link = session.get(OsmLink, user_id, populate_existing=True)
    return OsmLinkRead(
        state=get_link_state(settings, link),
        display_name=link.display_name if link else None,
        unsent_measurement_count=len(list_unsent_measurements(session, user_id)),
    )


def save_link(
    session: Session, context: AppContext, user_id: UUID, token: str, osm_user: OsmUser
) -> None:
    if previous_link := session.get(OsmLink, user_id, with_for_update=True):
        schedule_revocation(session, context.services.job_queue, previous_link)
    values = {
        "osm_user_id": osm_user.id,
        "display_name": osm_user.display_name,
        "encrypted_token": encrypt_token(context.settings, token),
        "paused_until": None,
    }
    statement = insert(OsmLink).values(user_id=user_id, **values)
    session.execute(statement.on_conflict_do_update(index_elements=[OsmLink.user_id], set_=values))


def delete_link(session: Session, job_queue: JobQueue, user_id: UUID) -> None:
    """Revoke the link's token and cancel the user's pending pushes."""
    session.execute(
        update(Measurement)
        .filter_by(user_id=user_id, osm_sync_state=OsmSyncState.PENDING)
        .values(
            osm_sync_state=OsmSyncState.NOT_REQUESTED,
            osm_sync_reason=None,
            osm_next_attempt_at=None,
        )
    )
    if link := session.get(OsmLink, user_id, with_for_update=True):
        schedule_revocation(session, job_queue, link)
        session.delete(link)
