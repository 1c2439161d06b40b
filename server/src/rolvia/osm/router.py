from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import RedirectResponse

from rolvia.auth.dependencies import AccessClaims, AuthenticatedUser, WriteRateLimit
from rolvia.auth.sessions import get_session_user, reject_suspended_user
from rolvia.database import RequestSession
from rolvia.measurements.schemas import MeasurementRead
from rolvia.osm.links import authorization
from rolvia.osm.links import service as links
from rolvia.osm.push import service as pushes
from rolvia.osm.schemas import (
    MAX_OAUTH_PARAMETER_LENGTH,
    OsmAuthorizationRead,
    OsmLinkCreate,
    OsmLinkRead,
    OsmPushBatch,
)
from rolvia.services import RequestContext

router = APIRouter(tags=["osm"])

OauthParameter = Annotated[str | None, Query(max_length=MAX_OAUTH_PARAMETER_LENGTH)]


@router.get("/osm/link")
def get_osm_link(
    user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> OsmLinkRead:
    return links.describe_link(session, context.settings, user.id)


@router.post("/osm/authorizations", status_code=201, dependencies=[WriteRateLimit])
def start_osm_link(
    user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> OsmAuthorizationRead:
    """Error code: `osm_not_configured` (503)."""
    url = authorization.start_authorization(session, context.settings, user.id)
    return OsmAuthorizationRead(authorize_url=url)


@router.get("/osm/callback", status_code=302, response_class=RedirectResponse)
def redirect_osm_callback(
    context: RequestContext,
    code: OauthParameter = None,
    state: OauthParameter = None,
    error: OauthParameter = None,
) -> RedirectResponse:
    """OSM sends the browser here. It passes its parameters on to the app's deep link."""
    parameters = {"code": code, "state": state, "error": error}
    query = urlencode({name: value for name, value in parameters.items() if value})
    url = f"{context.settings.osm_app_redirect_uri}?{query}"
    return RedirectResponse(url, status_code=302, headers={"Cache-Control": "no-store"})


@router.post("/osm/link", dependencies=[WriteRateLimit])
def complete_osm_link(
    body: OsmLinkCreate, claims: AccessClaims, context: RequestContext
) -> OsmLinkRead:
    """Error codes: `osm_authorization_invalid`, `osm_scope_missing` and `osm_account_restricted`
    (422), `osm_unavailable` (503). After any of them, linking has to start again.
    """
    # Two transactions: state is used up even if OSM fails, and no connection waits for OSM.
    with context.session_factory.begin() as session:
        reject_suspended_user(get_session_user(session, claims))
        authorization.consume_state(session, context.settings, claims.user_id, body.state)
    token, osm_user = authorization.fetch_token_and_user(context.settings, body)
    with context.session_factory.begin() as session:
        user = get_session_user(session, claims)
        links.save_link(session, context, user.id, token, osm_user)
        return links.describe_link(session, context.settings, user.id)


@router.delete("/osm/link", status_code=204, dependencies=[WriteRateLimit])
def delete_osm_link(
    user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> None:
    """Revoke the token and cancel pending pushes. Edits already in OSM stay there."""
    links.delete_link(session, context.services.job_queue, user.id)


@router.post("/osm/pushes", dependencies=[WriteRateLimit])
def push_unsent_measurements(
    user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> OsmPushBatch:
    """Queue the measurements saved without a working link. Error code: `osm_not_linked` (409)."""
    return OsmPushBatch(queued_count=pushes.queue_unsent_measurements(session, context, user.id))


@router.post("/measurements/{id}/push", dependencies=[WriteRateLimit])
def push_measurement(
    id: UUID, user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> MeasurementRead:
    """Send or retry one measurement. Error code: `osm_not_linked` (409)."""
    measurement = pushes.queue_own_measurement(session, context, id, user_id=user.id)
    return MeasurementRead.model_validate(measurement)
