import pytest
from sqlalchemy import update
from webauthn.helpers import bytes_to_base64url, encode_cbor

from rolvia.auth.models import PasskeyChallenge
from rolvia.columns import get_current_time
from tests.auth.requests import get_error, get_user_profile, receive_reset_code, reset_password
from tests.auth.software_authenticator import (
    USER_PRESENT,
    SoftwareAuthenticator,
    create_assertion,
    log_in_with_passkey,
    register_passkey,
)

FINGERPRINT = ":".join(["FB"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:" + "-_v7" * 10 + "-_s"
INVALID_ATTRIBUTES = [
    ("origin", "https://other.test"),
    ("origin", ANDROID_ORIGIN),
    pytest.param("origin", "\ud800", id="lone_surrogate"),
    ("rp_id", "other.test"),
    ("flags", USER_PRESENT),
]
MALFORMED_VALUES = [
    "A",
    bytes_to_base64url(b"\xff\xfe\xfd"),
    bytes_to_base64url(b"{}"),
    pytest.param(bytes_to_base64url(b"[" * 12_000), id="deeply_nested_json"),
    bytes_to_base64url(encode_cbor(1)),
    bytes_to_base64url(encode_cbor({"fmt": "none", "attStmt": 1, "authData": "text"})),
]


@pytest.fixture
def authenticator():
    return SoftwareAuthenticator()


@pytest.fixture
def passkey(client, auth_headers, authenticator):
    return register_passkey(client, auth_headers, authenticator, name=" Pixel 9 ").json()


def list_passkeys(client, headers):
    return client.get("/me/passkeys", headers=headers).json()["items"]


def test_registered_passkey_is_listed_with_its_name(client, auth_headers, passkey):
    assert list_passkeys(client, auth_headers) == [passkey | {"name": "Pixel 9"}]


@pytest.mark.usefixtures("passkey")
def test_list_omits_passkeys_of_other_users(client, other_auth_headers):
    assert list_passkeys(client, other_auth_headers) == []


@pytest.mark.usefixtures("passkey")
def test_registration_options_exclude_registered_passkeys(client, auth_headers, authenticator):
    options = client.post("/me/passkeys/options", headers=auth_headers).json()

    credential_id = bytes_to_base64url(authenticator.credential_id)
    assert options["excludeCredentials"] == [{"type": "public-key", "id": credential_id}]


@pytest.mark.usefixtures("passkey")
def test_registration_returns_409_for_known_credential(client, other_auth_headers, authenticator):
    response = register_passkey(client, other_auth_headers, authenticator)

    assert get_error(response) == (409, "passkey_exists")


@pytest.mark.parametrize(("name", "value"), INVALID_ATTRIBUTES)
def test_registration_rejects_invalid_credential(client, auth_headers, authenticator, name, value):
    setattr(authenticator, name, value)

    response = register_passkey(client, auth_headers, authenticator)

    assert get_error(response) == (422, "invalid_passkey")


def test_registration_rejects_challenge_of_another_user(
    client, auth_headers, other_auth_headers, authenticator
):
    options = client.post("/me/passkeys/options", headers=other_auth_headers).json()
    body = {"credential": authenticator.create_credential(options)}

    response = client.post("/me/passkeys", json=body, headers=auth_headers)

    assert get_error(response) == (422, "invalid_passkey")


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", MALFORMED_VALUES)
def test_registration_rejects_malformed_field(client, auth_headers, authenticator, field, value):
    options = client.post("/me/passkeys/options", headers=auth_headers).json()
    credential = authenticator.create_credential(options)
    credential["response"][field] = value

    response = client.post("/me/passkeys", json={"credential": credential}, headers=auth_headers)

    assert get_error(response) == (422, "invalid_passkey")


@pytest.mark.usefixtures("passkey")
class TestLogin:
    def test_returns_tokens_of_the_owner(self, client, user, authenticator):
        tokens = log_in_with_passkey(client, authenticator).json()

        assert get_user_profile(client, tokens).json()["id"] == str(user.id)

    def test_records_last_use(self, client, auth_headers, authenticator):
        log_in_with_passkey(client, authenticator)

        assert list_passkeys(client, auth_headers)[0]["lastUsedAt"] is not None

    def test_accepts_origin_of_android_certificate(self, client, settings, authenticator):
        settings.android_certificate_fingerprints = [FINGERPRINT]
        authenticator.origin = ANDROID_ORIGIN

        assert log_in_with_passkey(client, authenticator).status_code == 200

    def test_accepts_extra_origin(self, client, settings, authenticator):
        authenticator.origin = "https://www.rolvia.test"
        settings.passkey_extra_origins = [authenticator.origin]

        assert log_in_with_passkey(client, authenticator).status_code == 200

    @pytest.mark.parametrize(
        ("name", "value"),
        [
            *INVALID_ATTRIBUTES,
            ("private_key", SoftwareAuthenticator().private_key),
            ("user_handle", bytes_to_base64url(bytes(16))),
        ],
    )
    def test_rejects_invalid_assertion(self, client, authenticator, name, value):
        setattr(authenticator, name, value)

        assert get_error(log_in_with_passkey(client, authenticator)) == (401, "invalid_passkey")

    @pytest.mark.parametrize("field", ["clientDataJSON", "authenticatorData", "signature"])
    @pytest.mark.parametrize("value", MALFORMED_VALUES)
    def test_rejects_malformed_field(self, client, authenticator, field, value):
        assertion = create_assertion(client, authenticator)
        assertion["response"][field] = value

        assert get_error(client.post("/auth/passkey", json=assertion)) == (401, "invalid_passkey")

    def test_rejects_used_challenge(self, client, authenticator):
        assertion = create_assertion(client, authenticator)
        client.post("/auth/passkey", json=assertion)

        assert get_error(client.post("/auth/passkey", json=assertion)) == (401, "invalid_passkey")

    def test_rejects_expired_challenge(self, client, session, authenticator):
        assertion = create_assertion(client, authenticator)
        session.execute(update(PasskeyChallenge).values(expires_at=get_current_time()))

        assert get_error(client.post("/auth/passkey", json=assertion)) == (401, "invalid_passkey")

    def test_rejects_sign_count_that_did_not_increase(self, client, authenticator):
        authenticator.sign_count = 2**32 - 1
        log_in_with_passkey(client, authenticator)

        assert get_error(log_in_with_passkey(client, authenticator)) == (401, "invalid_passkey")

    def test_returns_403_for_suspended_user(self, client, session, user, authenticator):
        user.is_suspended = True
        session.commit()

        assert get_error(log_in_with_passkey(client, authenticator)) == (403, "account_suspended")

    def test_rejects_passkey_after_password_reset(self, client, user, authenticator):
        reset_password(client, receive_reset_code(client, user.email), user.email)

        assert get_error(log_in_with_passkey(client, authenticator)) == (401, "unknown_passkey")


def test_deleted_passkey_cannot_log_in(client, auth_headers, authenticator, passkey):
    client.delete(f"/me/passkeys/{passkey['id']}", headers=auth_headers)

    assert get_error(log_in_with_passkey(client, authenticator)) == (401, "unknown_passkey")


def test_delete_passkey_returns_204_when_repeated(client, auth_headers, passkey):
    client.delete(f"/me/passkeys/{passkey['id']}", headers=auth_headers)

    assert client.delete(f"/me/passkeys/{passkey['id']}", headers=auth_headers).status_code == 204


def test_delete_passkey_returns_403_for_non_owner(client, moderator_headers, passkey):
    response = client.delete(f"/me/passkeys/{passkey['id']}", headers=moderator_headers)

    assert get_error(response) == (403, "not_owner")


def test_options_return_404_without_passkey_domain(client, settings):
    settings.passkey_domain = None

    assert get_error(client.post("/auth/passkey/options")) == (404, "passkeys_unavailable")


def test_apple_association_lists_the_app_id(client, settings):
    settings.ios_app_id = "ABCDE12345.be.rolvia.app"

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.be.rolvia.app"]}}


def test_asset_links_list_the_package_and_normalized_fingerprints(client, settings):
    settings.android_certificate_fingerprints = ["fb" * 32]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "be.rolvia.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }
