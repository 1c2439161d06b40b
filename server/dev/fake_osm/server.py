"""Serves a FakeOsm on loopback."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread
from typing import Any
from xml.etree.ElementTree import ParseError

import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import PlainTextResponse
from pydantic import SecretStr
from starlette.exceptions import HTTPException
from starlette.middleware.base import RequestResponseEndpoint

from dev.fake_osm import api_router, oauth_router
from dev.fake_osm.faults import LoggedRequest, apply_faults
from dev.fake_osm.state import CLIENT_ID, CLIENT_SECRET, FakeOsm

LOOPBACK_HOST = "127.0.0.1"


def create_fake_osm_app(osm: FakeOsm) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.osm = osm
    app.include_router(oauth_router.router)
    app.include_router(api_router.router)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        return PlainTextResponse(error.detail, error.status_code)

    @app.exception_handler(ParseError)
    @app.exception_handler(RequestValidationError)
    async def handle_malformed_request(_request: Request, error: Exception) -> Response:
        return PlainTextResponse(f"Cannot parse the request: {error}", 400)

    @app.middleware("http")
    async def log_and_apply_faults(
        request: Request, call_next: RequestResponseEndpoint
    ) -> Response:
        path = request.url.path
        logged_request = LoggedRequest(
            request.method, path, dict(request.headers), await request.body()
        )
        app.state.osm.requests.append(logged_request)
        is_identified = request.headers.get("User-Agent", "").startswith("Rolvia/")
        if not is_identified and path != "/oauth2/authorize":
            return PlainTextResponse("User-Agent must start with Rolvia/", 403)
        return await apply_faults(app.state.osm.faults, path, lambda: call_next(request))

    return app


@contextmanager
def serve_on_loopback(app: FastAPI, port: int = 0) -> Iterator[str]:
    """Serve app on a thread, and yield its URL. Port 0 selects a free port."""
    # Without log_config, uvicorn leaves the logging of the surrounding process as it is.
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, lifespan="off"))
    with socket.create_server((LOOPBACK_HOST, port)) as listener:
        url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            yield url
        finally:
            server.should_exit = True
            thread.join()


def create_osm_settings(osm: FakeOsm, url: str) -> dict[str, Any]:
    """Return the fields of Settings that connect the server to osm at url."""
    return {
        "osm_auth_url": url,
        "osm_api_url": url,
        "osm_client_id": CLIENT_ID,
        "osm_client_secret": SecretStr(CLIENT_SECRET),
        "osm_redirect_uri": osm.redirect_uri,
        "osm_contact_url": "https://rolvia.test",
    }
