import pytest

from rolvia.places import listing
from rolvia.places.categories import CategoryId
from rolvia.places.models import PlaceStatus
from rolvia.places.schemas import PlaceSummary
from tests.factories import create_measurement, create_place, offset_latitude

BBOX = "4.3425,50.8367,4.3625,50.8567"
# A request with categories runs another statement than one without.
CATEGORY_FILTERS = [[], [CategoryId.RESTAURANT, CategoryId.BAR]]


def list_places(client, **params):
    return client.get("/places", params={"bbox": BBOX} | params).json()


def list_place_ids(client, **params):
    return [item["id"] for item in list_places(client, **params)["items"]]


def test_list_categories_matches_category_ids(client):
    items = client.get("/categories").json()["items"]

    assert {item["id"]: item["key"] for item in items} == {
        member.value: member.name.lower() for member in CategoryId
    }


@pytest.mark.parametrize("category_ids", CATEGORY_FILTERS)
@pytest.mark.parametrize("is_measured", [False, True])
def test_list_places_writes_the_same_json_as_the_schema(client, session, is_measured, category_ids):
    place = create_place(session, name='"Thé" \\', localized_names={"nl": "Thee"})
    if is_measured:
        create_measurement(session, place, door_width_cm=78, step_height_cm=0)
    session.refresh(place)

    expected = PlaceSummary.model_validate(place).model_dump(mode="json", by_alias=True)
    assert list_places(client, categoryId=category_ids)["items"] == [expected]


def test_list_places_omits_place_outside_bbox(client, session):
    create_place(session, lat=offset_latitude(2000))

    assert list_place_ids(client) == []


@pytest.mark.parametrize("status", [PlaceStatus.HIDDEN, PlaceStatus.CLOSED])
def test_list_places_omits_inactive_place(client, session, status):
    create_place(session, status=status)

    assert list_place_ids(client) == []


def test_list_places_filters_by_repeated_category_id(client, session):
    places = [create_place(session, category_id=category_id) for category_id in (1, 2, 3)]

    assert set(list_place_ids(client, categoryId=[1, 3])) == {str(places[0].id), str(places[2].id)}


def test_list_places_ignores_duplicate_category_id(client, place):
    assert list_place_ids(client, categoryId=[place.category_id] * 2) == [str(place.id)]


@pytest.mark.parametrize("category_ids", CATEGORY_FILTERS)
def test_list_places_keeps_nearest_places_when_truncated(
    client, session, monkeypatch, category_ids
):
    monkeypatch.setattr(listing, "MAX_ITEM_COUNT", 2)
    create_place(session, lat=offset_latitude(300))
    restaurant = create_place(session, lat=offset_latitude(200))
    bar = create_place(session, lat=offset_latitude(100), category_id=CategoryId.BAR)

    assert list_place_ids(client, categoryId=category_ids) == [str(bar.id), str(restaurant.id)]


@pytest.mark.parametrize("category_ids", CATEGORY_FILTERS)
def test_list_places_keeps_measured_place_when_truncated(
    client, session, monkeypatch, category_ids
):
    monkeypatch.setattr(listing, "MAX_ITEM_COUNT", 1)
    create_place(session)
    measured_place = create_place(session, lat=offset_latitude(500))
    create_measurement(session, measured_place, door_width_cm=78)

    assert list_place_ids(client, categoryId=category_ids) == [str(measured_place.id)]


@pytest.mark.parametrize(("place_count", "expected"), [(2, False), (3, True)])
def test_list_places_reports_truncation(client, session, monkeypatch, place_count, expected):
    monkeypatch.setattr(listing, "MAX_ITEM_COUNT", 2)
    for _ in range(place_count):
        create_place(session)

    assert list_places(client)["isTruncated"] is expected


@pytest.mark.parametrize(("distance_m", "expected"), [(4950, True), (5050, False)])
def test_list_places_reports_coverage_within_5_km(client, session, distance_m, expected):
    create_place(session, lat=offset_latitude(distance_m))

    assert list_places(client, categoryId=4)["isCovered"] is expected


def test_list_places_reports_no_coverage_when_all_items_are_distant(client, session):
    create_place(session, lat=50.9, lng=4.9)

    assert client.get("/places?bbox=4,50,5,51").json()["isCovered"] is False


@pytest.mark.parametrize("bbox", ["1,2,3", "a,b,c,d", "5,50,4,51", "4,50,5,91", "nan,1,2,3"])
def test_list_places_returns_422_for_invalid_bbox(client, bbox):
    response = client.get("/places", params={"bbox": bbox})

    assert (response.status_code, response.json()["field"]) == (422, "bbox")


def test_list_places_returns_304_when_unchanged(client):
    etag = client.get(f"/places?bbox={BBOX}").headers["ETag"]

    assert client.get(f"/places?bbox={BBOX}", headers={"If-None-Match": etag}).status_code == 304


def test_list_places_returns_200_after_a_change(client, session):
    etag = client.get(f"/places?bbox={BBOX}").headers["ETag"]
    create_place(session)

    assert client.get(f"/places?bbox={BBOX}", headers={"If-None-Match": etag}).status_code == 200
