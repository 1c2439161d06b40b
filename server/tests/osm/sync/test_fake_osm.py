"""The strictness of the fake, which the push tests rely on and a correct client never triggers."""

import httpx
import pytest

from tests.osm.sync.helpers import RESTAURANT, add_element, count_edits

CHANGESET = '<osm><changeset><tag k="created_by" v="a"/><tag k="comment" v="b"/></changeset></osm>'
NODE = '<node id="1" version="1" changeset="{id}" lat="50" lon="4">{tags}</node>'
NEW_NODE = '<create><node id="-1" changeset="{id}" lat="50" lon="4"/></create>'


@pytest.fixture
def http(osm, osm_url):
    osm.users_by_token["token"] = osm.users["TestMapper"]
    headers = {"Authorization": "Bearer token", "User-Agent": "Rolvia/test"}
    with httpx.Client(base_url=f"{osm_url}/api/0.6", headers=headers) as http:
        yield http


@pytest.fixture
def upload_changes(http, osm):
    add_element(osm, "node/1", RESTAURANT)
    changeset_id = http.put("changeset/create", content=CHANGESET).text

    def upload_changes(actions, tags=""):
        body = f"<osmChange>{actions.format(id=changeset_id, tags=tags)}</osmChange>"
        return http.post(f"changeset/{changeset_id}/upload", content=body)

    return upload_changes


def test_modify_deletes_omitted_tags(upload_changes, http):
    upload_changes(f"<modify>{NODE}</modify>")

    [node] = http.get("node/1.json").json()["elements"]
    assert (node["version"], node.get("tags")) == (2, None)


def test_repeated_create_adds_two_nodes(upload_changes, osm):
    upload_changes(NEW_NODE)
    upload_changes(NEW_NODE)

    assert len(osm.elements) == 3


@pytest.mark.parametrize(
    ("element", "tags", "expected_status"),
    [
        ("<node", "", 400),
        (NODE, '<tag k="a" v="1"/><tag k="a" v="2"/>', 400),
        (NODE, f'<tag k="a" v="{"x" * 256}"/>', 400),
        (NODE.replace(' lat="50"', ""), "", 400),
        (NODE.replace(' version="1"', ""), "", 400),
        (NODE.replace("{id}", "5"), "", 409),
        ('<way id="2" version="1" changeset="{id}"><nd ref="99"/></way>', "", 412),
    ],
)
def test_invalid_element_rejects_whole_upload(upload_changes, osm, element, tags, expected_status):
    add_element(osm, "way/2", {}, nodes=[1])

    response = upload_changes(f"{NEW_NODE}<modify>{element}</modify>", tags)

    assert (response.status_code, count_edits(osm)) == (expected_status, 0)


def test_changeset_without_comment_is_refused(http):
    body = CHANGESET.replace("comment", "note")

    assert http.put("changeset/create", content=body).status_code == 400


def test_second_close_is_refused(http):
    path = f"changeset/{http.put('changeset/create', content=CHANGESET).text}/close"

    assert [http.put(path).status_code, http.put(path).status_code] == [200, 409]


def test_request_without_rolvia_user_agent_is_refused(http):
    assert http.get("user/details.json", headers={"User-Agent": "curl"}).status_code == 403
