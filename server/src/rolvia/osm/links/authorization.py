"""Starts and verifies the OAuth flow."""

import logging
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from rolvia.columns import get_current_time
from rolvia.errors import InvalidInputError, ServiceUnavailableError
from rolvia.keys import calculate_digest
from rolvia.osm.api import oauth
from rolvia.osm.api.client import OsmUser, open_osm_client
from rolvia.osm.api.config import OsmConfig, find_osm_config
from rolvia.osm.api.errors import (
    AccountRestrictedError,
    OsmApiError,
    TemporaryOsmError,
    TokenRejectedError,
)
from rolvia.osm.api.transport import OAUTH_TIMEOUT_S
from rolvia.osm.models import OsmAuthorization
from rolvia.osm.schemas import OsmLinkCreate
from rolvia.settings import Settings

logger = logging.getLogger(__name__)

STATE_LIFETIME = timedelta(minutes=10)


def _get_osm_config(settings: Settings) -> OsmConfig:
    config = find_osm_config(settings)
    if config is None:
        raise ServiceUnavailableError("osm_not_configured", "the OSM_* settings are incomplete")
    return config


def _hash_state(settings: Settings, state: str) -> bytes:
    return calculate_digest(settings, "osm_state", state)


def _derive_code_verifier(settings: Settings, state: str) -> str:
    return calculate_digest(settings, "osm_code_verifier", state).hex()


def start_authorization(session: Session, settings: Settings, user_id: UUID) -> str:
    """Return the URL of OSM's consent page."""
    config = _get_osm_config(settings)
    state = secrets.token_urlsafe(32)
    session.add(
        OsmAuthorization(
            state_digest=_hash_state(settings, state),
            user_id=user_id,
            expires_at=get_current_time() + STATE_LIFETIME,
        )
    )
    return oauth.build_authorize_url(config, state, _derive_code_verifier(settings, state))


def consume_state(session: Session, settings: Settings, user_id: UUID, state: str) -> None:
    statement = delete(OsmAuthorization).where(
        OsmAuthorization.state_digest == _hash_state(settings, state),
        OsmAuthorization.user_id == user_id,
        OsmAuthorization.expires_at > get_current_time(),
    )
    if session.scalar(statement.returning(OsmAuthorization.user_id)) is None:
        detail = "state is unknown, used, expired or of another user"
        raise InvalidInputError("osm_authorization_invalid", detail, field="state")


def _reject_missing_scope(config: OsmConfig, grant: oauth.TokenGrant) -> None:
    if set(oauth.REQUIRED_SCOPES).issubset(grant.scope.split()):
        return
    # OSM issues one token for each set of scopes, so no stored link uses this one.
    try:
        oauth.revoke_token(config, grant.access_token)
    except OsmApiError as error:
        logger.warning("revoking a token with scope %r failed: %s", grant.scope, error)
    detail = f"scope must include {' and '.join(oauth.REQUIRED_SCOPES)}"
    raise InvalidInputError("osm_scope_missing", detail)


def fetch_token_and_user(settings: Settings, body: OsmLinkCreate) -> tuple[str, OsmUser]:
    config = _get_osm_config(settings)
    try:
        grant = oauth.exchange_code(config, body.code, _derive_code_verifier(settings, body.state))
        _reject_missing_scope(config, grant)
        with open_osm_client(config, grant.access_token, OAUTH_TIMEOUT_S) as client:
            return grant.access_token, client.get_user()
    # A 401 here means wrong client credentials, which only the operator can correct.
    except (TemporaryOsmError, TokenRejectedError) as error:
        logger.warning("linking an OSM account failed: %s", error)
        raise ServiceUnavailableError("osm_unavailable", "the request to OSM failed") from error
    except AccountRestrictedError as error:
        raise InvalidInputError("osm_account_restricted", "OSM answered 403") from error
    except OsmApiError as error:
        raise InvalidInputError(
            "osm_authorization_invalid", "OSM rejected code", field="code"
        ) from error
