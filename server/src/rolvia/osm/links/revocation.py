"""Revokes the token of a removed link in the background, so that unlinking never waits for OSM."""

import logging
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from rolvia.columns import get_current_time
from rolvia.osm.api.config import find_osm_config
from rolvia.osm.api.errors import OsmApiError
from rolvia.osm.api.oauth import revoke_token
from rolvia.osm.backoff import calculate_next_attempt_time
from rolvia.osm.links.tokens import decrypt_token
from rolvia.osm.models import OsmLink, OsmTokenRevocation
from rolvia.services import AppContext, Job, JobQueue, enqueue_after_commit

logger = logging.getLogger(__name__)

# After this time the token is deleted unrevoked, since its account may be deleted.
REVOCATION_LIFETIME = timedelta(days=7)


def _list_due_revocation_ids(session: Session) -> Iterable[UUID]:
    is_due = OsmTokenRevocation.next_attempt_at <= get_current_time()
    return session.scalars(select(OsmTokenRevocation.id).where(is_due))


def _run_revocation(context: AppContext, revocation_id: UUID) -> None:
    settings = context.settings
    config = find_osm_config(settings)
    with context.session_factory.begin() as session:
        revocation = session.get(
            OsmTokenRevocation, revocation_id, with_for_update={"skip_locked": True}
        )
        if config is None or revocation is None or revocation.next_attempt_at > get_current_time():
            return
        token = decrypt_token(settings, revocation)
        # OSM issues the same token again when its account is linked anew, by any Rolvia user.
        links = session.scalars(select(OsmLink).filter_by(osm_user_id=revocation.osm_user_id))
        tokens_in_use = {decrypt_token(settings, link) for link in links}
        try:
            if token and token not in tokens_in_use:
                revoke_token(config, token)
        except OsmApiError as error:
            logger.warning("token revocation %s failed: %s", revocation_id, error)
            revocation.attempt_count += 1
            revocation.next_attempt_at = calculate_next_attempt_time(revocation.attempt_count)
        else:
            session.delete(revocation)


REVOKE_OSM_TOKEN_JOB = Job("revoke_osm_token", _run_revocation, _list_due_revocation_ids)


def schedule_revocation(session: Session, job_queue: JobQueue, link: OsmLink) -> None:
    if link.encrypted_token is None:
        return
    revocation = OsmTokenRevocation(
        id=uuid4(),
        osm_user_id=link.osm_user_id,
        encrypted_token=link.encrypted_token,
        expires_at=get_current_time() + REVOCATION_LIFETIME,
    )
    session.add(revocation)
    enqueue_after_commit(session, job_queue, REVOKE_OSM_TOKEN_JOB, revocation.id)
