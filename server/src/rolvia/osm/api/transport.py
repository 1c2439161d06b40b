"""Sends a request to OSM, and raises an OsmApiError for each kind of failure."""

from collections.abc import Iterator
from contextlib import contextmanager
from importlib.metadata import version
from typing import Any
from xml.etree.ElementTree import ParseError

import httpx

from rolvia.osm.api.config import OsmConfig
from rolvia.osm.api.errors import TemporaryOsmError, create_response_error

# Linking makes two requests within the app's timeout of 15 s.
OAUTH_TIMEOUT_S = 7
API_TIMEOUT_S = 30
APPLICATION_VERSION = version("rolvia")


def create_http_client(config: OsmConfig, base_url: str, timeout_s: float) -> httpx.Client:
    user_agent = f"Rolvia/{APPLICATION_VERSION} (+{config.contact_url})"
    return httpx.Client(base_url=base_url, timeout=timeout_s, headers={"User-Agent": user_agent})


def send_request(http: httpx.Client, method: str, path: str, **options: Any) -> httpx.Response:
    try:
        response = http.request(method, path, **options)
    except httpx.RequestError as error:
        raise TemporaryOsmError(f"{method} {path} failed with {type(error).__name__}") from error
    if not response.is_success:
        raise create_response_error(response)
    return response


@contextmanager
def translate_parse_errors() -> Iterator[None]:
    """Treat a 200 response with an unexpected body, such as a proxy's page, as a failure."""
    try:
        yield
    except (ValueError, LookupError, TypeError, ParseError) as error:
        raise TemporaryOsmError(f"OSM's response caused {type(error).__name__}") from error
