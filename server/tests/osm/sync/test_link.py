import pytest
from pydantic import SecretStr
from sqlalchemy import select, update

from dev.fake_osm.faults import Fault
from rolvia.columns import get_current_time
from rolvia.osm.models import OsmAuthorization, OsmLink
from tests.auth.fixtures import create_auth_headers
from tests.osm.sync.helpers import link_account, submit_consent


def get_link_state(client):
    return client.get("/osm/link").json()["state"]


def get_error(response):
    return response.status_code, response.json()["code"]


def test_new_user_is_not_linked(user_client):
    assert get_link_state(user_client) == "not_linked"


def test_complete_link_returns_osm_name(user_client):
    link = link_account(user_client).json()

    assert (link["state"], link["displayName"]) == ("linked", "TestMapper")


def test_user_profile_shows_link(linked_client):
    profile = linked_client.get("/me").json()

    assert (profile["osmLinked"], profile["osmUserId"]) == (True, "1")


def test_linking_is_unavailable_without_every_setting(user_client, settings):
    settings.osm_client_id = None

    assert get_link_state(user_client) == "unavailable"
    assert get_error(user_client.post("/osm/authorizations")) == (503, "osm_not_configured")


def test_callback_redirects_to_deep_link_with_encoded_parameters(client):
    parameters = {"code": "a&b=c", "state": "s", "other": "x"}

    response = client.get("/osm/callback", params=parameters, follow_redirects=False)

    assert response.headers["Location"] == "rolvia://osm-link?code=a%26b%3Dc&state=s"


def test_callback_passes_denial_to_app(user_client):
    assert submit_consent(user_client, decision="deny")["error"] == "access_denied"


def test_callback_alone_stores_no_link(user_client):
    submit_consent(user_client)

    assert get_link_state(user_client) == "not_linked"


def test_complete_link_refuses_state_of_other_user(user_client, other_auth_headers):
    response = user_client.post(
        "/osm/link", json=submit_consent(user_client), headers=other_auth_headers
    )

    assert get_error(response) == (422, "osm_authorization_invalid")


def test_complete_link_refuses_expired_state(user_client, session):
    body = submit_consent(user_client)
    session.execute(update(OsmAuthorization).values(expires_at=get_current_time()))

    assert get_error(user_client.post("/osm/link", json=body)) == (422, "osm_authorization_invalid")


def test_complete_link_refuses_state_after_failed_attempt(user_client):
    body = submit_consent(user_client)
    user_client.post("/osm/link", json=body | {"code": "wrong"})

    assert get_error(user_client.post("/osm/link", json=body)) == (422, "osm_authorization_invalid")


def test_complete_link_refuses_missing_scope(user_client, osm):
    osm.users["TestMapper"].scopes = ("read_prefs",)

    assert get_error(link_account(user_client)) == (422, "osm_scope_missing")
    assert get_link_state(user_client) == "not_linked"


def test_complete_link_revokes_token_with_missing_scope(user_client, osm):
    osm.users["TestMapper"].scopes = ("write_api",)

    link_account(user_client)

    assert osm.users_by_token == {}


def test_complete_link_reports_missing_scope_when_revocation_fails(user_client, osm):
    osm.users["TestMapper"].scopes = ("write_api",)
    osm.faults.append(Fault("/revoke", 503))

    assert get_error(link_account(user_client)) == (422, "osm_scope_missing")


@pytest.mark.parametrize(
    ("path", "status", "expected"),
    [
        ("/token", 400, (422, "osm_authorization_invalid")),
        ("/token", 401, (503, "osm_unavailable")),
        ("/token", 500, (503, "osm_unavailable")),
        ("/token", 200, (503, "osm_unavailable")),
        ("/details", 401, (503, "osm_unavailable")),
        ("/details", 403, (422, "osm_account_restricted")),
    ],
)
def test_complete_link_translates_osm_error(user_client, osm, path, status, expected):
    osm.faults.append(Fault(path, status))

    assert get_error(link_account(user_client)) == expected


@pytest.mark.usefixtures("linked_client")
def test_token_is_encrypted_at_rest(session, osm):
    [token] = osm.users_by_token

    assert token.encode() not in session.scalar(select(OsmLink.encrypted_token))


def test_link_is_revoked_after_secret_key_changes(linked_client, settings, session, user):
    settings.secret_key = SecretStr("another-secret-key-of-32-characters")
    linked_client.headers.update(create_auth_headers(session, settings, user))

    assert get_link_state(linked_client) == "revoked"


@pytest.mark.parametrize("path", ["/osm/link", "/me"])
def test_deletion_revokes_token(linked_client, osm, run_jobs, path):
    linked_client.delete(path)
    run_jobs()

    assert osm.users_by_token == {}


def test_unlink_does_not_wait_for_revocation(linked_client, osm):
    linked_client.delete("/osm/link")

    assert (get_link_state(linked_client), len(osm.users_by_token)) == ("not_linked", 1)


def test_failed_revocation_is_repeated_after_backoff(linked_client, osm, run_jobs):
    osm.faults.append(Fault("/revoke", 503))
    linked_client.delete("/osm/link")
    run_jobs()
    assert len(osm.users_by_token) == 1

    run_jobs(after_backoff=True)

    assert osm.users_by_token == {}


def test_delayed_revocation_keeps_token_of_renewed_link(linked_client, osm, run_jobs):
    linked_client.delete("/osm/link")
    link_account(linked_client)

    run_jobs()

    assert len(osm.users_by_token) == 1


def test_link_to_other_osm_account_revokes_previous_token(linked_client, osm, run_jobs):
    link_account(linked_client, "OtherMapper")
    run_jobs()

    assert list(osm.users_by_token.values()) == [osm.users["OtherMapper"]]
