"""The authorization code flow with PKCE. Authlib builds the messages and httpx sends them."""

import httpx
from authlib.oauth2.rfc6749.parameters import prepare_grant_uri, prepare_token_request
from authlib.oauth2.rfc7009 import prepare_revoke_token_request
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel, ConfigDict

from rolvia.osm.api.config import OsmConfig
from rolvia.osm.api.transport import (
    OAUTH_TIMEOUT_S,
    create_http_client,
    send_request,
    translate_parse_errors,
)

REQUIRED_SCOPES = ("read_prefs", "write_api")


class TokenGrant(BaseModel):
    """OSM's tokens do not expire, so there is no refresh token."""

    model_config = ConfigDict(hide_input_in_errors=True)

    access_token: str
    scope: str


def build_authorize_url(config: OsmConfig, state: str, code_verifier: str) -> str:
    url: str = prepare_grant_uri(
        f"{config.auth_url.rstrip('/')}/oauth2/authorize",
        config.client_id,
        "code",
        redirect_uri=config.redirect_uri,
        scope=" ".join(REQUIRED_SCOPES),
        state=state,
        code_challenge=create_s256_code_challenge(code_verifier),
        code_challenge_method="S256",
    )
    return url


def _post_form(config: OsmConfig, path: str, body: str) -> httpx.Response:
    with create_http_client(config, config.auth_url, OAUTH_TIMEOUT_S) as http:
        return send_request(
            http,
            "POST",
            path,
            content=body,
            headers={"Content-Type": "application/x-www-form-urlencoded"},
            auth=(config.client_id, config.client_secret.get_secret_value()),
        )


@translate_parse_errors()
def exchange_code(config: OsmConfig, code: str, code_verifier: str) -> TokenGrant:
    body = prepare_token_request(
        "authorization_code",
        redirect_uri=config.redirect_uri,
        code=code,
        code_verifier=code_verifier,
    )
    return TokenGrant.model_validate_json(_post_form(config, "/oauth2/token", body).content)


def revoke_token(config: OsmConfig, token: str) -> None:
    body, _headers = prepare_revoke_token_request(token)
    _post_form(config, "/oauth2/revoke", body)
