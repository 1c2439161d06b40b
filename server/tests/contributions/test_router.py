import pytest

from rolvia.columns import get_current_time
from tests.auth.requests import get_error
from tests.contributions.api_calls import fetch_pages
from tests.contributions.factories import create_photo, create_report
from tests.factories import create_measurement, create_place


@pytest.fixture(autouse=True)
def own_place(session, services, user):
    """A place that user created, measured, photographed and reported, in that order."""
    place = create_place(session, created_by=user.id)
    create_measurement(session, place, user_id=user.id, door_width_cm=78)
    create_photo(session, services.storage, place, user)
    create_report(session, place, user)
    return place


def fetch_statuses(client, headers):
    items = client.get("/contributions", headers=headers).json()["items"]
    return [(item["kind"], item["status"]) for item in items]


def test_list_returns_all_kinds_newest_first(client, auth_headers):
    assert fetch_statuses(client, auth_headers) == [
        ("report", "open"),
        ("photo", "active"),
        ("measurement", "active"),
        ("place", "active"),
    ]


def test_list_omits_contributions_of_others(client, other_auth_headers):
    assert fetch_statuses(client, other_auth_headers) == []


def test_item_holds_record_and_place(client, auth_headers):
    [[item]] = fetch_pages(client, "/contributions", auth_headers, kind="measurement")

    assert (item["record"]["doorWidthCm"], item["place"]["name"]) == (78, "Maison Orla")


def test_counts_ignore_kind_filter(client, auth_headers):
    body = client.get("/contributions?kind=photo", headers=auth_headers).json()

    assert body["counts"] == {"place": 1, "measurement": 1, "photo": 1, "report": 1}


def test_pages_hold_each_item_once_when_times_are_equal(client, session, user, auth_headers):
    created_at = get_current_time()
    for _ in range(3):
        place = create_place(session, created_by=user.id, created_at=created_at)
        create_report(session, place, user, created_at=created_at)
    [expected] = fetch_pages(client, "/contributions", auth_headers)

    pages = fetch_pages(client, "/contributions", auth_headers, limit=4)

    assert pages == [expected[:4], expected[4:8], expected[8:10]]


@pytest.mark.parametrize("cursor", ["abc", "é", "YSBi"])
def test_list_returns_422_for_malformed_cursor(client, auth_headers, cursor):
    response = client.get("/contributions", params={"cursor": cursor}, headers=auth_headers)

    assert get_error(response) == (422, "validation_error")


def test_items_are_hidden_when_moderator_hid_place(
    client, auth_headers, moderator_headers, own_place
):
    client.post(f"/moderation/places/{own_place.id}/hide", headers=moderator_headers)

    statuses = [status for _kind, status in fetch_statuses(client, auth_headers)]

    assert statuses == ["open", "hidden", "hidden", "hidden"]


def test_list_omits_place_that_own_deletion_hid(
    client, session, auth_headers, other_user, own_place
):
    create_measurement(session, own_place, user_id=other_user.id, door_width_cm=80)

    client.delete(f"/places/{own_place.id}", headers=auth_headers)

    assert "place" not in dict(fetch_statuses(client, auth_headers))
