"""Every route, requested as a visitor, the owner, another user and a moderator."""

from typing import Any, NamedTuple
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from rolvia.auth.models import Passkey
from rolvia.rate_limits.limits import WRITES_PER_USER
from rolvia.users.models import UserRole
from tests.auth.fixtures import PASSWORD, create_auth_headers, create_user
from tests.auth.requests import EMAIL, PROFILE
from tests.contributions.factories import SMALL_JPEG, create_photo, create_report
from tests.factories import CENTER, create_measurement, create_place
from tests.rate_limits.counters import exhaust_rate_limit

ROLES = ("visitor", "owner", "other_user", "moderator")
WEBSOCKET_PATH = "/ws/place-updates"

# The owner and each of their records have this id, which replaces {id} in every path.
OWNED_ID = uuid4()

NEW_ID = {"id": str(uuid4())}
NEW_RECORD = NEW_ID | {"placeId": str(OWNED_ID)}
CREDENTIALS = {"email": EMAIL, "password": PASSWORD}
UNKNOWN_PASSKEY = {
    "id": "AA",
    "response": dict.fromkeys(
        ["clientDataJSON", "attestationObject", "authenticatorData", "signature"], "AA"
    ),
}


class Row(NamedTuple):
    route: str
    # For each of ROLES: the status code of a success, or the code of an error.
    outcomes: tuple[int | str, ...]
    json: Any = None
    params: str | None = None
    data: Any = None
    files: Any = None


def allow_everyone(outcome):
    return (outcome, outcome, outcome, outcome)


def allow_users(outcome):
    return ("missing_token", outcome, outcome, outcome)


def allow_owner(outcome):
    return ("missing_token", outcome, "not_owner", "not_owner")


def allow_owner_and_moderator(outcome):
    return ("missing_token", outcome, "not_owner", outcome)


def allow_moderator(outcome):
    return ("missing_token", "moderator_required", "moderator_required", outcome)


ROWS = [
    Row("GET /openapi.json", allow_everyone(200)),
    Row("GET /health", allow_everyone(200)),
    Row("HEAD /reachability", allow_everyone(204)),
    Row("GET /.well-known/apple-app-site-association", allow_everyone(200)),
    Row("GET /.well-known/assetlinks.json", allow_everyone(200)),
    Row("POST /auth/signup", allow_everyone(201), CREDENTIALS | {"email": "new@example.org"}),
    Row("POST /auth/login", allow_everyone(200), CREDENTIALS),
    Row("POST /auth/refresh", allow_everyone("invalid_token"), {"refreshToken": "unknown"}),
    Row("POST /auth/logout", allow_everyone("invalid_token"), {"refreshToken": "unknown"}),
    Row("POST /auth/forgot", allow_everyone(204), {"email": EMAIL}),
    Row("POST /auth/reset", allow_everyone("invalid_reset_code"), CREDENTIALS | {"code": "0"}),
    Row("POST /auth/passkey/options", allow_everyone(200)),
    Row("POST /auth/passkey", allow_everyone("unknown_passkey"), UNKNOWN_PASSKEY),
    Row("GET /me", allow_users(200)),
    Row("DELETE /me", allow_users(204)),
    Row("GET /me/export", allow_users(200)),
    Row("PUT /me/profile", allow_users(200), PROFILE),
    Row("PATCH /me/profile", allow_users(200), {"profile": PROFILE, "changedAt": {}}),
    Row("DELETE /me/profile", allow_users(204)),
    Row("GET /me/passkeys", allow_users(200)),
    Row("POST /me/passkeys/options", allow_users(200)),
    Row("POST /me/passkeys", allow_users("invalid_passkey"), {"credential": UNKNOWN_PASSKEY}),
    Row("DELETE /me/passkeys/{id}", allow_owner(204)),
    Row("GET /categories", allow_everyone(200)),
    Row("GET /places", allow_everyone(200), params="bbox=4,50,5,51"),
    Row("GET /places/{id}", allow_everyone(200)),
    Row("GET /places/{id}/permissions", allow_users(200)),
    Row(
        "POST /places",
        allow_users(201),
        NEW_ID | CENTER._asdict() | {"name": "De Kelder", "categoryId": 2},
    ),
    Row("PATCH /places/{id}", allow_owner_and_moderator(200), {"name": "De Kelder"}),
    Row("DELETE /places/{id}", allow_owner_and_moderator(204)),
    Row("POST /measurements", allow_users(201), NEW_RECORD | {"doorWidthCm": 90}),
    Row("PATCH /measurements/{id}", allow_owner(200), {"doorWidthCm": 90}),
    Row("DELETE /measurements/{id}", allow_owner(204)),
    Row(
        "POST /photos",
        allow_users(201),
        data=NEW_RECORD | {"tag": "toilet"},
        files={"file": SMALL_JPEG},
    ),
    Row("GET /photos/{id}", allow_everyone(200)),
    Row("GET /photos/{id}/thumb", allow_everyone(200)),
    Row("PATCH /photos/{id}", allow_owner(200), {"tag": "toilet"}),
    Row("DELETE /photos/{id}", allow_owner(204)),
    Row("POST /reports", allow_users(201), NEW_RECORD | {"reason": "closed"}),
    Row("PATCH /reports/{id}", allow_owner(200), {"reason": "closed"}),
    Row("DELETE /reports/{id}", allow_owner(204)),
    Row("GET /osm/link", allow_users(200)),
    Row("POST /osm/authorizations", allow_users("osm_not_configured")),
    Row("GET /osm/callback", allow_everyone(302)),
    Row("POST /osm/link", allow_users("osm_authorization_invalid"), {"code": "a", "state": "b"}),
    Row("DELETE /osm/link", allow_users(204)),
    Row("POST /osm/pushes", allow_users("osm_not_linked")),
    Row("POST /measurements/{id}/push", allow_owner("osm_not_linked")),
    Row("GET /contributions", allow_users(200)),
    Row("GET /moderation/actions", allow_moderator(200)),
    Row("GET /moderation/reports", allow_moderator(200)),
    Row("POST /moderation/reports/{id}/resolve", allow_moderator(204)),
    Row("POST /moderation/reports/{id}/reject", allow_moderator(204)),
    Row("GET /moderation/places/{id}", allow_moderator(200)),
    Row("POST /moderation/places/{id}/hide", allow_moderator(204)),
    Row("POST /moderation/places/{id}/unhide", allow_moderator(204)),
    Row("POST /moderation/places/{id}/close", allow_moderator(204)),
    Row("POST /moderation/places/{id}/reopen", allow_moderator(204)),
    Row("GET /moderation/photos/{id}/thumb", allow_moderator(200)),
    Row("POST /moderation/photos/{id}/hide", allow_moderator(204)),
    Row("POST /moderation/photos/{id}/unhide", allow_moderator(204)),
    Row("POST /moderation/measurements/{id}/remove", allow_moderator(204)),
    Row("POST /moderation/measurements/{id}/restore", allow_moderator(204)),
    Row("POST /moderation/users/{id}/suspend", allow_moderator(204)),
    Row("POST /moderation/users/{id}/reinstate", allow_moderator(204)),
    Row("GET /search", allow_everyone(200), params="q=orla"),
    Row("GET /addresses/nearest", allow_everyone("address_not_found"), params="point=50,4"),
    Row("GET /route", allow_everyone("routing_unavailable"), params="from=50,4&to=50,4.01"),
    Row("GET /places/{id}/parking", allow_everyone("routing_unavailable")),
]
PROTECTED_ROWS = [row for row in ROWS if "missing_token" in row.outcomes]


def fetch_outcome(client, row, headers):
    method, path = row.route.format(id=OWNED_ID).split()
    response = client.request(
        method,
        path,
        headers=headers,
        json=row.json,
        params=row.params,
        data=row.data,
        files=row.files,
        follow_redirects=False,
    )
    return response.json()["code"] if response.is_error else response.status_code


def create_role_headers(session, settings, role, owner):
    if role == "visitor":
        return {}
    user_role = UserRole.MODERATOR if role == "moderator" else UserRole.CONTRIBUTOR
    user = owner if role == "owner" else create_user(session, role=user_role)
    return create_auth_headers(session, settings, user)


@pytest.fixture
def owner(session, services):
    owner = create_user(session, id=OWNED_ID, email=EMAIL)
    session.add(
        Passkey(id=OWNED_ID, user_id=owner.id, credential_id=b"1", public_key=b"", sign_count=0)
    )
    place = create_place(session, id=OWNED_ID, created_by=owner.id)
    create_measurement(session, place, id=OWNED_ID, user_id=owner.id, door_width_cm=80)
    create_photo(session, services.storage, place, owner, id=OWNED_ID)
    create_report(session, place, owner, id=OWNED_ID)
    return owner


def test_table_covers_every_route(api):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(api.routes)
        for method in route.methods or ["WEBSOCKET"]
    }

    assert routes == {row.route for row in ROWS} | {f"WEBSOCKET {WEBSOCKET_PATH}"}


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.route)
def test_route_returns_expected_outcome_for_role(client, session, settings, owner, row, role):
    headers = create_role_headers(session, settings, role, owner)

    assert fetch_outcome(client, row, headers) == row.outcomes[ROLES.index(role)]


def test_suspended_user_keeps_only_the_data_rights(client, session, settings):
    headers = create_auth_headers(session, settings, create_user(session, is_suspended=True))
    rows = [row for row in PROTECTED_ROWS if row.route not in ("GET /me/export", "DELETE /me")]

    outcomes = {row.route: fetch_outcome(client, row, headers) for row in rows}

    assert outcomes == dict.fromkeys(outcomes, "account_suspended")


def test_every_write_of_a_user_is_rate_limited(client, session, settings, user, auth_headers):
    exhaust_rate_limit(session, settings, WRITES_PER_USER, str(user.id))
    rows = [row for row in PROTECTED_ROWS if not row.route.startswith("GET")]

    outcomes = {row.route: fetch_outcome(client, row, auth_headers) for row in rows}

    assert outcomes == dict.fromkeys(outcomes, "rate_limited")


def test_websocket_accepts_every_role(committing_client, settings):
    with committing_client.app.state.context.session_factory() as session:
        owner = create_user(session)
        all_headers = [create_role_headers(session, settings, role, owner) for role in ROLES]

    for headers in all_headers:
        with committing_client.websocket_connect(WEBSOCKET_PATH, headers=headers) as websocket:
            # Only an accepted connection gets an answer about its message.
            websocket.send_json({})
            assert "bbox" in websocket.receive()["reason"]
