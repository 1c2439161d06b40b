"""The calls of the OSM API that Rolvia uses. Each raises an OsmApiError on failure."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import httpx
from pydantic import BaseModel

from rolvia.geometry import BoundingBox
from rolvia.osm.api import elements
from rolvia.osm.api.config import OsmConfig
from rolvia.osm.api.elements import OsmElement
from rolvia.osm.api.transport import create_http_client, send_request, translate_parse_errors
from rolvia.osm.tags.values import Tags


class OsmUser(BaseModel):
    id: int
    display_name: str


class Changeset(BaseModel):
    open: bool
    changes_count: int


class OsmClient:
    def __init__(self, http: httpx.Client) -> None:
        self._http = http

    @translate_parse_errors()
    def get_user(self) -> OsmUser:
        return OsmUser.model_validate(self._send("GET", "user/details.json").json()["user"])

    @translate_parse_errors()
    def get_element(self, osm_id: str) -> OsmElement:
        return self._fetch_elements(f"{osm_id}.json")[0]

    @translate_parse_errors()
    def list_element_versions(self, osm_id: str) -> list[OsmElement]:
        return self._fetch_elements(f"{osm_id}/history.json")

    @translate_parse_errors()
    def list_elements(self, bbox: BoundingBox) -> list[OsmElement]:
        parameters = {"bbox": ",".join(f"{value:.7f}" for value in bbox)}
        return self._fetch_elements("map.json", params=parameters)

    @translate_parse_errors()
    def create_changeset(self, tags: Tags) -> int:
        return int(
            self._send_xml("PUT", "changeset/create", elements.serialize_changeset(tags)).text
        )

    @translate_parse_errors()
    def upload_element(self, changeset_id: int, element: OsmElement) -> OsmElement:
        body = elements.serialize_change(element, changeset_id)
        response = self._send_xml("POST", f"changeset/{changeset_id}/upload", body)
        return elements.apply_diff_result(element, response.content)

    def close_changeset(self, changeset_id: int) -> None:
        self._send("PUT", f"changeset/{changeset_id}/close")

    @translate_parse_errors()
    def get_changeset(self, changeset_id: int) -> Changeset:
        response = self._send("GET", f"changeset/{changeset_id}.json")
        return Changeset.model_validate(response.json()["changeset"])

    @translate_parse_errors()
    def get_changed_element(self, changeset_id: int) -> OsmElement:
        response = self._send("GET", f"changeset/{changeset_id}/download")
        return elements.parse_changed_element(response.content)

    def _fetch_elements(self, path: str, **options: Any) -> list[OsmElement]:
        response = self._send("GET", path, **options)
        return [OsmElement.model_validate(element) for element in response.json()["elements"]]

    def _send(self, method: str, path: str, **options: Any) -> httpx.Response:
        return send_request(self._http, method, f"/api/0.6/{path}", **options)

    def _send_xml(self, method: str, path: str, body: str) -> httpx.Response:
        return self._send(method, path, content=body, headers={"Content-Type": "application/xml"})


@contextmanager
def open_osm_client(config: OsmConfig, token: str | None, timeout_s: float) -> Iterator[OsmClient]:
    with create_http_client(config, config.api_url, timeout_s) as http:
        if token:
            http.headers["Authorization"] = f"Bearer {token}"
        yield OsmClient(http)
