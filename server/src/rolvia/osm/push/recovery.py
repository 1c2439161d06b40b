"""Finds out whether an upload was applied, after its response was lost or its worker died."""

import logging
from contextlib import suppress
from uuid import UUID

from sqlalchemy import update

from rolvia.columns import get_current_time
from rolvia.osm.api.client import open_osm_client
from rolvia.osm.api.config import OsmConfig
from rolvia.osm.api.elements import OsmElement
from rolvia.osm.api.errors import (
    OsmApiError,
    RateLimitedError,
    ResourceNotFoundError,
    TemporaryOsmError,
)
from rolvia.osm.api.transport import API_TIMEOUT_S
from rolvia.osm.backoff import calculate_next_attempt_time
from rolvia.osm.links.tokens import decrypt_token
from rolvia.osm.models import OsmLink, OsmUpload
from rolvia.osm.push.outcomes import delete_upload, record_success
from rolvia.services import AppContext

logger = logging.getLogger(__name__)


def _find_applied_element(
    config: OsmConfig, token: str | None, changeset_id: int
) -> OsmElement | None:
    # Closing comes first, so that a delayed upload can no longer be applied.
    if token:
        with open_osm_client(config, token, API_TIMEOUT_S) as client, suppress(OsmApiError):
            client.close_changeset(changeset_id)
    # Without the token, because OSM refuses even a read that carries a revoked one.
    with open_osm_client(config, None, API_TIMEOUT_S) as client:
        try:
            changeset = client.get_changeset(changeset_id)
        except ResourceNotFoundError:
            return None
        if changeset.open:
            raise TemporaryOsmError(f"changeset {changeset_id} is still open")
        return client.get_changed_element(changeset_id) if changeset.changes_count else None


def _postpone_recovery(context: AppContext, upload: OsmUpload, error: OsmApiError) -> None:
    logger.warning("the recovery of changeset %s failed: %s", upload.changeset_id, error)
    attempt_count = upload.attempt_count + 1
    if isinstance(error, RateLimitedError):
        next_attempt_at = get_current_time() + error.retry_after
    else:
        next_attempt_at = calculate_next_attempt_time(attempt_count)
    with context.session_factory.begin() as session:
        statement = update(OsmUpload).filter_by(changeset_id=upload.changeset_id)
        session.execute(
            statement.values(attempt_count=attempt_count, next_attempt_at=next_attempt_at)
        )


def recover_upload(context: AppContext, config: OsmConfig, place_id: UUID) -> bool:
    """Resolve the place's upload of unknown outcome, if any. Return whether none remains."""
    with context.session_factory() as session:
        upload = session.get(OsmUpload, place_id)
        if upload is None:
            return True
        token = decrypt_token(context.settings, session.get(OsmLink, upload.user_id))
    if upload.next_attempt_at > get_current_time():
        return False
    try:
        element = _find_applied_element(config, token, upload.changeset_id)
    except OsmApiError as error:
        _postpone_recovery(context, upload, error)
        return False
    with context.session_factory.begin() as session:
        if element:
            record_success(session, place_id, upload.measurement_id, upload.pushed_values, element)
        delete_upload(session, upload.changeset_id)
    return True
