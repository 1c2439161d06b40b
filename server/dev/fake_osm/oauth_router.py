"""The OAuth 2 endpoints of the fake."""

import hashlib
import secrets
from base64 import b64encode, urlsafe_b64encode
from collections.abc import Mapping
from datetime import timedelta
from html import escape
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import APIRouter, Form, HTTPException, Query, Request
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from pydantic import BaseModel

from dev.fake_osm.state import CLIENT_ID, CLIENT_SECRET, AuthorizationCode, FakeOsm, RequestOsm

router = APIRouter(prefix="/oauth2")

CODE_LIFETIME = timedelta(minutes=10)
CONSENT_PAGE = """<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake OpenStreetMap</title>
<style>
  body {{ font: 1.1rem sans-serif; max-width: 24rem; margin: auto; padding: 1rem }}
  select, button {{ font: inherit; width: 100%; min-height: 3rem; margin-top: 0.75rem }}
</style>
<h1>Fake OpenStreetMap</h1>
<p>Rolvia wants to read your preferences and modify the map. Nothing leaves this computer.</p>
<form method="post">
  <label for="user">Sign in as</label>
  <select id="user" name="user">{options}</select>
  <button name="decision" value="approve">Authorize</button>
  <button name="decision" value="deny">Deny</button>
</form>
"""


class AuthorizeParameters(BaseModel):
    response_type: Literal["code"]
    client_id: str
    redirect_uri: str
    scope: Literal["read_prefs write_api"]
    state: str
    code_challenge: str
    code_challenge_method: Literal["S256"]


def _validate_client(osm: FakeOsm, parameters: AuthorizeParameters) -> None:
    if (parameters.client_id, parameters.redirect_uri) != (CLIENT_ID, osm.redirect_uri):
        raise HTTPException(400, "client_id or redirect_uri is not registered")


def _has_client_credentials(request: Request, form: Mapping[str, object]) -> bool:
    basic_credentials = b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
    is_in_form = (form.get("client_id"), form.get("client_secret")) == (CLIENT_ID, CLIENT_SECRET)
    return is_in_form or request.headers.get("Authorization") == f"Basic {basic_credentials}"


def _create_oauth_error(status: int, error: str) -> JSONResponse:
    return JSONResponse({"error": error, "error_description": error.replace("_", " ")}, status)


@router.get("/authorize")
async def show_consent_page(
    osm: RequestOsm, parameters: Annotated[AuthorizeParameters, Query()]
) -> HTMLResponse:
    _validate_client(osm, parameters)
    options = "".join(f"<option>{escape(name)}</option>" for name in osm.users)
    return HTMLResponse(CONSENT_PAGE.format(options=options))


@router.post("/authorize")
async def submit_consent(
    osm: RequestOsm,
    parameters: Annotated[AuthorizeParameters, Query()],
    user: Annotated[str, Form()],
    decision: Annotated[Literal["approve", "deny"], Form()],
) -> RedirectResponse:
    _validate_client(osm, parameters)
    result = {"error": "access_denied"}
    if decision == "approve" and user in osm.users:
        result = {"code": secrets.token_urlsafe()}
        osm.codes[result["code"]] = AuthorizationCode(
            osm.users[user],
            parameters.redirect_uri,
            parameters.code_challenge,
            osm.get_time() + CODE_LIFETIME,
        )
    query = urlencode(result | {"state": parameters.state})
    return RedirectResponse(f"{parameters.redirect_uri}?{query}", 302)


@router.post("/token")
async def exchange_code(osm: RequestOsm, request: Request) -> JSONResponse:
    form = await request.form()
    if not _has_client_credentials(request, form):
        return _create_oauth_error(401, "invalid_client")
    if form.get("grant_type") != "authorization_code" or "code_verifier" not in form:
        return _create_oauth_error(400, "invalid_request")
    code = osm.codes.pop(str(form.get("code")), None)
    digest = hashlib.sha256(str(form["code_verifier"]).encode()).digest()
    if (
        code is None
        or code.expires_at <= osm.get_time()
        or code.redirect_uri != form.get("redirect_uri")
        or code.code_challenge != urlsafe_b64encode(digest).decode().rstrip("=")
    ):
        return _create_oauth_error(400, "invalid_grant")
    issued_tokens = (token for token, user in osm.users_by_token.items() if user is code.user)
    token = next(issued_tokens, secrets.token_urlsafe())
    osm.users_by_token[token] = code.user
    return JSONResponse(
        {
            "access_token": token,
            "token_type": "Bearer",
            "scope": " ".join(code.user.scopes),
            "created_at": int(osm.get_time().timestamp()),
        }
    )


@router.post("/revoke")
async def revoke_token(osm: RequestOsm, request: Request) -> JSONResponse:
    form = await request.form()
    if not _has_client_credentials(request, form):
        return _create_oauth_error(403, "unauthorized_client")
    osm.users_by_token.pop(str(form.get("token")), None)
    return JSONResponse({})


@router.delete("/authorized_applications/{display_name}", status_code=204)
async def revoke_user_authorization(osm: RequestOsm, display_name: str) -> None:
    """Simulate a user who revokes Rolvia's access on the OSM site."""
    for token, user in list(osm.users_by_token.items()):
        if user.display_name == display_name:
            del osm.users_by_token[token]
