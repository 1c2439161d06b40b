from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import SecretStr, ValidationError

from rolvia.auth.tokens import TOKEN_LIFETIMES, TokenClaims, TokenType, decode_token, encode_token
from rolvia.errors import UnauthorizedError
from rolvia.settings import Settings
from rolvia.users.models import UserRole
from tests.auth.fixtures import create_auth_headers
from tests.auth.requests import get_error, get_user_profile, log_in, refresh_tokens

INVALID_TOKEN = (401, "invalid_token")


@pytest.fixture
def tokens(client, user):
    return log_in(client, user.email).json()


def log_out(client, tokens):
    return client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


def test_request_returns_401_without_token(client):
    assert get_error(client.get("/me")) == (401, "missing_token")


@pytest.mark.parametrize("token", ["", "text", "a.b.c", "é.é.é"])
def test_refresh_returns_401_for_malformed_token(client, token):
    assert get_error(refresh_tokens(client, {"refreshToken": token})) == INVALID_TOKEN


def test_request_returns_401_for_token_signed_with_another_secret(client, session, settings, user):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})
    headers = create_auth_headers(session, other_settings, user)

    assert get_error(client.get("/me", headers=headers)) == INVALID_TOKEN


@pytest.mark.parametrize("token_type", TokenType)
def test_decode_token_rejects_expired_token(settings, monkeypatch, token_type):
    monkeypatch.setitem(TOKEN_LIFETIMES, token_type, timedelta(seconds=-1))
    token = encode_token(settings, token_type, TokenClaims(uuid4(), uuid4(), 0))

    with pytest.raises(UnauthorizedError, match="has expired"):
        decode_token(settings, token_type, token)


def test_refresh_token_is_not_an_access_token(client, tokens):
    response = get_user_profile(client, {"accessToken": tokens["refreshToken"]})

    assert get_error(response) == INVALID_TOKEN


def test_access_token_is_not_a_refresh_token(client, tokens):
    response = refresh_tokens(client, {"refreshToken": tokens["accessToken"]})

    assert get_error(response) == INVALID_TOKEN


def test_refresh_rotates_the_refresh_token(client, tokens):
    assert refresh_tokens(client, tokens).json()["refreshToken"] != tokens["refreshToken"]


def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    successor = refresh_tokens(client, tokens).json()

    assert get_user_profile(client, successor).status_code == 200


def test_refresh_token_is_revoked_once_its_successor_is_used(client, tokens):
    refresh_tokens(client, refresh_tokens(client, tokens).json())

    assert get_error(refresh_tokens(client, tokens)) == INVALID_TOKEN


def test_logout_revokes_both_tokens(client, tokens):
    log_out(client, tokens)

    assert get_error(get_user_profile(client, tokens)) == INVALID_TOKEN
    assert get_error(refresh_tokens(client, tokens)) == INVALID_TOKEN


def test_logout_keeps_the_sessions_of_other_devices(client, tokens, auth_headers):
    log_out(client, tokens)

    assert client.get("/me", headers=auth_headers).status_code == 200


def test_logout_returns_204_when_repeated(client, tokens):
    log_out(client, tokens)

    assert log_out(client, tokens).status_code == 204


def test_role_change_applies_to_the_next_request(client, session, user, tokens):
    user.role = UserRole.MODERATOR
    session.commit()

    assert get_user_profile(client, tokens).json()["role"] == "moderator"


def test_suspension_applies_to_the_next_request(client, session, user, tokens):
    user.is_suspended = True
    session.commit()

    assert get_error(get_user_profile(client, tokens)) == (403, "account_suspended")


@pytest.mark.parametrize("secret_key", ["", "x" * 31])
def test_settings_require_secret_key_of_32_characters(monkeypatch, database_url, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url=database_url)


def test_refresh_returns_account_deleted_after_deletion(client, tokens):
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    client.delete("/me", headers=headers).raise_for_status()

    assert get_error(refresh_tokens(client, tokens)) == (401, "account_deleted")
