from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest

from tests.auth.fixtures import create_auth_headers, create_user
from tests.auth.requests import get_error
from tests.contributions.api_calls import (
    fetch_place,
    post_measurement,
    post_photo,
    post_place,
    post_report,
)
from tests.factories import create_place

POST_BY_PATH = {
    "/places": lambda client, headers, _place, **fields: post_place(client, headers, **fields),
    "/measurements": partial(post_measurement, doorWidthCm=80),
    "/photos": post_photo,
    "/reports": post_report,
}
CHANGES_BY_PATH = {
    "/places": {"name": "De Kelder"},
    "/measurements": {"doorWidthCm": 90},
    "/photos": {"tag": "toilet"},
    "/reports": {"reason": "other"},
}
for_each_path = pytest.mark.parametrize(
    ("path", "post"), POST_BY_PATH.items(), ids=list(POST_BY_PATH)
)


@for_each_path
def test_repeated_post_returns_first_result(client, auth_headers, place, path, post):
    first = post(client, auth_headers, place)

    second = post(client, auth_headers, place, id=first.json()["id"], **CHANGES_BY_PATH[path])

    assert (second.status_code, second.json()) == (201, first.json())


@pytest.mark.parametrize("path", POST_BY_PATH)
def test_post_returns_409_for_id_of_other_user(
    client, auth_headers, other_auth_headers, place, path
):
    row_id = POST_BY_PATH[path](client, auth_headers, place).json()["id"]

    response = POST_BY_PATH[path](client, other_auth_headers, place, id=row_id)

    assert get_error(response) == (409, "id_conflict")


@for_each_path
def test_repeated_patch_returns_same_result(client, auth_headers, place, path, post):
    url = f"{path}/{post(client, auth_headers, place).json()['id']}"
    first = client.patch(url, json=CHANGES_BY_PATH[path], headers=auth_headers)

    second = client.patch(url, json=CHANGES_BY_PATH[path], headers=auth_headers)

    assert second.json() == first.json() | CHANGES_BY_PATH[path]


@for_each_path
def test_repeated_delete_returns_204(client, auth_headers, place, path, post):
    url = f"{path}/{post(client, auth_headers, place).json()['id']}"

    status_codes = [client.delete(url, headers=auth_headers).status_code for _ in range(2)]

    assert status_codes == [204, 204]


@for_each_path
def test_post_creates_nothing_when_its_delete_arrived_first(
    client, auth_headers, place, path, post
):
    row_id = str(uuid4())
    client.delete(f"{path}/{row_id}", headers=auth_headers)

    response = post(client, auth_headers, place, id=row_id)

    assert get_error(response) == (409, "contribution_deleted")


@pytest.fixture
def committed_arguments(committing_client, settings):
    with committing_client.app.state.context.session_factory() as session:
        headers = create_auth_headers(session, settings, create_user(session))
        return committing_client, headers, create_place(session)


def test_concurrent_repeats_create_one_row(committed_arguments):
    client, headers, place = committed_arguments

    with ThreadPoolExecutor(6) as executor:
        futures = []
        for post in POST_BY_PATH.values():
            send_request = partial(post, client, headers, place, id=str(uuid4()))
            futures += [executor.submit(send_request) for _ in range(6)]

    assert {future.result().status_code for future in futures} == {201}
    assert set(client.get("/contributions", headers=headers).json()["counts"].values()) == {1}


def test_concurrent_measurements_all_reach_current_measurement(committed_arguments):
    client, headers, place = committed_arguments
    values = {"doorWidthCm": 80, "toiletDoorCm": 90, "bayWidthCm": 350}

    with ThreadPoolExecutor(3) as executor:
        for name, value in values.items():
            executor.submit(post_measurement, client, headers, place, **{name: value})

    assert values.items() <= fetch_place(client, place)["currentMeasurement"].items()
