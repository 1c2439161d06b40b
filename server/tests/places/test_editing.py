import pytest
from sqlalchemy import select

from rolvia.places.categories import CategoryId
from rolvia.places.models import Place
from rolvia.search.models import SearchEntry
from tests.contributions.api_calls import post_place
from tests.contributions.factories import create_photo
from tests.factories import CENTER, create_place


@pytest.fixture
def patch_place(client, session, user, auth_headers):
    def send_patch(changes, **stored_values):
        place = create_place(session, created_by=user.id, **stored_values)
        client.patch(f"/places/{place.id}", json=changes, headers=auth_headers).raise_for_status()
        session.refresh(place)
        return place

    return send_patch


def test_created_place_is_public(client, auth_headers):
    place_id = post_place(client, auth_headers).json()["id"]

    assert client.get(f"/places/{place_id}").json()["name"] == "Café Lumen"


def test_get_place_omits_the_author(client, user, auth_headers):
    place_id = post_place(client, auth_headers).json()["id"]

    assert str(user.id) not in client.get(f"/places/{place_id}").raise_for_status().text


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  De Kelder ", "De Kelder"),
        ("address", " ", None),
    ],
)
def test_create_normalizes_text(client, auth_headers, field, value, expected):
    assert post_place(client, auth_headers, **{field: value}).json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "x" * 256),
        ("categoryId", 25),
        ("lat", 91),
        ("lng", None),
    ],
)
def test_create_names_invalid_field(client, auth_headers, field, value):
    response = post_place(client, auth_headers, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_create_accepts_unnamed_bench(client, auth_headers):
    assert post_place(client, auth_headers, name="", categoryId=CategoryId.BENCH).status_code == 201


def test_create_stores_is_position_surveyed(client, session, auth_headers):
    post_place(client, auth_headers, isPositionSurveyed=True)

    assert session.scalar(select(Place.is_position_surveyed)) is True


def test_create_records_entered_columns_as_edited(client, session, auth_headers):
    post_place(client, auth_headers, city="Gent", address="")

    assert session.scalar(select(Place.edited_columns)) == [
        "category_id",
        "city",
        "lat",
        "lng",
        "name",
    ]


def test_update_replaces_search_entry(client, session, auth_headers):
    place_id = post_place(client, auth_headers).json()["id"]

    client.patch(f"/places/{place_id}", json={"name": "De Kelder"}, headers=auth_headers)

    assert session.scalars(select(SearchEntry.label)).all() == ["De Kelder"]


def test_update_records_only_changed_columns(patch_place):
    place = patch_place({"name": "Maison Orla", "foodType": None}, food_type="thai")

    assert (place.food_type, place.edited_columns) == (None, ["food_type"])


@pytest.mark.parametrize(
    ("field", "column"),
    [("name", "localized_names"), ("address", "localized_addresses"), ("city", "localized_cities")],
)
def test_update_clears_stale_translations(patch_place, field, column):
    place = patch_place({field: "Corrected"}, **{column: {"nl": "Verouderd"}})

    assert (getattr(place, column), set(place.edited_columns)) == ({}, {field, column})


@pytest.mark.parametrize(("lat", "expected"), [(CENTER.lat, True), (50.9, False)])
def test_update_clears_is_position_surveyed_when_moved(patch_place, lat, expected):
    assert patch_place({"lat": lat}, is_position_surveyed=True).is_position_surveyed is expected


def test_move_records_both_coordinates(patch_place):
    assert patch_place({"lat": 50.9}).edited_columns == ["lat", "lng"]


def test_update_accepts_place_that_stays_unnamed(patch_place):
    assert patch_place({"name": "", "city": "Gent"}, name="").city == "Gent"


def test_update_refuses_category_that_needs_missing_name(client, session, moderator_headers):
    bench = create_place(session, name="", category_id=CategoryId.BENCH)
    body = {"categoryId": CategoryId.RESTAURANT}

    response = client.patch(f"/places/{bench.id}", json=body, headers=moderator_headers)

    assert (response.status_code, response.json()["field"]) == (422, "name")


@pytest.mark.parametrize("field", ["name", "categoryId", "lat", "lng"])
def test_update_refuses_null_for_required_field(client, moderator_headers, place, field):
    response = client.patch(f"/places/{place.id}", json={field: None}, headers=moderator_headers)

    assert (response.status_code, response.json()["field"]) == (422, field)


@pytest.mark.parametrize(
    ("headers_fixture", "can_modify", "is_photo_author"),
    [
        ("auth_headers", True, False),
        ("other_auth_headers", False, True),
        ("moderator_headers", True, False),
    ],
)
def test_permissions_depend_on_user(
    request,
    client,
    session,
    services,
    user,
    other_user,
    headers_fixture,
    can_modify,
    is_photo_author,
):
    place = create_place(session, created_by=user.id)
    photo = create_photo(session, services.storage, place, other_user)
    headers = request.getfixturevalue(headers_fixture)

    response = client.get(f"/places/{place.id}/permissions", headers=headers)

    assert response.json() == {
        "canEdit": can_modify,
        "canDelete": can_modify,
        "ownPhotoIds": [str(photo.id)] if is_photo_author else [],
    }
