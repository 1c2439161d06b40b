"""The API 0.6 endpoints of the fake. They are async, so one request changes the state at a time."""

from typing import Any
from xml.etree import ElementTree

from fastapi import APIRouter, Depends, HTTPException, Request, Response
from fastapi.responses import PlainTextResponse

from dev.fake_osm.state import CHANGESET_IDLE_TIMEOUT, Changeset, FakeOsm, RequestOsm
from dev.fake_osm.uploads import apply_upload, list_references, parse_tags, render_download


async def reject_unknown_token(osm: RequestOsm, request: Request) -> None:
    """CGImap checks a token on reads too."""
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    if token and token not in osm.users_by_token:
        raise HTTPException(401, "Couldn't authenticate you")


router = APIRouter(prefix="/api/0.6", dependencies=[Depends(reject_unknown_token)])


def _render_elements(elements: list[dict[str, Any]]) -> dict[str, Any]:
    """`tags` is absent when it is empty."""
    return {
        "elements": [{key: value for key, value in row.items() if value != {}} for row in elements]
    }


def _get_writable_changeset(osm: FakeOsm, request: Request, changeset_id: int) -> Changeset:
    user = osm.authenticate_request(request, "write_api")
    changeset = osm.get_changeset(changeset_id)
    if changeset.user is not user:
        raise HTTPException(409, "The user doesn't own that changeset")
    if not osm.is_open(changeset):
        closed_at = f"{changeset.closes_at:%Y-%m-%d %H:%M:%S} UTC"
        raise HTTPException(409, f"The changeset {changeset_id} was closed at {closed_at}")
    return changeset


@router.get("/user/details.json")
async def get_user(osm: RequestOsm, request: Request) -> dict[str, Any]:
    user = osm.authenticate_request(request, "read_prefs")
    return {
        "user": {
            "id": user.id,
            "display_name": user.display_name,
            "contributor_terms": {"agreed": True},
            "blocks": {"received": {"active": int(user.is_blocked)}},
        }
    }


@router.get("/map.json")
async def list_elements(osm: RequestOsm, bbox: str) -> dict[str, Any]:
    """The nodes in bbox, their ways with all their nodes, and the relations of those."""
    min_lon, min_lat, max_lon, max_lat = map(float, bbox.split(","))
    visible = {osm_id: row for osm_id, row in osm.elements.items() if row.get("visible", True)}
    osm_ids = {
        osm_id
        for osm_id, row in visible.items()
        if "lat" in row and min_lat <= row["lat"] <= max_lat and min_lon <= row["lon"] <= max_lon
    }

    def list_parent_ids(element_type: str) -> list[str]:
        return [
            osm_id
            for osm_id, row in visible.items()
            if row["type"] == element_type and not osm_ids.isdisjoint(list_references(row))
        ]

    for way_id in list_parent_ids("way"):
        osm_ids.update([way_id, *list_references(visible[way_id])])
    osm_ids.update(list_parent_ids("relation"))
    return _render_elements([row for osm_id, row in visible.items() if osm_id in osm_ids])


@router.put("/changeset/create")
async def create_changeset(osm: RequestOsm, request: Request) -> PlainTextResponse:
    user = osm.authenticate_request(request, "write_api")
    tags = parse_tags(ElementTree.fromstring(await request.body()))
    if not (tags.get("created_by") and tags.get("comment")):
        raise HTTPException(400, "A changeset needs created_by and comment")
    changeset = Changeset(next(osm.new_ids), user, tags, osm.get_time() + CHANGESET_IDLE_TIMEOUT)
    osm.changesets[changeset.id] = changeset
    return PlainTextResponse(str(changeset.id))


@router.post("/changeset/{changeset_id}/upload")
async def upload_changes(osm: RequestOsm, request: Request, changeset_id: int) -> Response:
    body = await request.body()
    changeset = _get_writable_changeset(osm, request, changeset_id)
    return Response(apply_upload(osm, changeset, body), media_type="application/xml")


@router.put("/changeset/{changeset_id}/close")
async def close_changeset(osm: RequestOsm, request: Request, changeset_id: int) -> Response:
    _get_writable_changeset(osm, request, changeset_id).closes_at = osm.get_time()
    return Response()


@router.get("/changeset/{changeset_id}.json")
async def get_changeset(osm: RequestOsm, changeset_id: int) -> dict[str, Any]:
    changeset = osm.get_changeset(changeset_id)
    return {
        "changeset": {
            "id": changeset.id,
            "open": osm.is_open(changeset),
            "changes_count": len(changeset.changes),
            "uid": changeset.user.id,
            "tags": changeset.tags,
        }
    }


@router.get("/changeset/{changeset_id}/download")
async def download_changeset(osm: RequestOsm, changeset_id: int) -> Response:
    return Response(render_download(osm.get_changeset(changeset_id)), media_type="application/xml")


@router.get("/{element_type}/{element_id}.json")
async def get_element(osm: RequestOsm, element_type: str, element_id: int) -> dict[str, Any]:
    element = osm.elements.get(f"{element_type}/{element_id}")
    if element is None:
        raise HTTPException(404, "")
    if not element.get("visible", True):
        raise HTTPException(410, "")
    return _render_elements([element])


@router.get("/{element_type}/{element_id}/history.json")
async def list_element_versions(
    osm: RequestOsm, element_type: str, element_id: int
) -> dict[str, Any]:
    osm_id = f"{element_type}/{element_id}"
    if osm_id not in osm.elements:
        raise HTTPException(404, "")
    return _render_elements([*osm.previous_versions.get(osm_id, []), osm.elements[osm_id]])
