import pytest

from rolvia.columns import get_current_time
from tests.auth.requests import PROFILE, get_user_profile, sign_up

NO_PROFILE = dict.fromkeys(PROFILE) | {"isProfileSynced": False}


def select_profile_values(response):
    return {name: response.json()[name] for name in NO_PROFILE}


def test_signup_stores_no_profile_by_default(client):
    response = get_user_profile(client, sign_up(client).json())

    assert select_profile_values(response) == NO_PROFILE


def test_signup_stores_the_profile_that_it_carries(client):
    response = get_user_profile(client, sign_up(client, profile=PROFILE).json())

    assert select_profile_values(response) == PROFILE | {"isProfileSynced": True}


def test_put_profile_replaces_every_value(client, auth_headers):
    client.put("/me/profile", json=PROFILE, headers=auth_headers)
    profile = PROFILE | {"maxStepCm": 0, "parkWidthCm": None, "parkLengthCm": None}

    client.put("/me/profile", json=profile, headers=auth_headers)

    response = client.get("/me", headers=auth_headers)
    assert select_profile_values(response) == profile | {"isProfileSynced": True}


@pytest.mark.parametrize(
    ("field", "value"),
    [("chairWidthCm", 29), ("chairWidthCm", 121), ("maxStepCm", 21), ("parkWidthCm", 149)],
)
def test_put_profile_names_the_out_of_range_field(client, auth_headers, field, value):
    response = client.put("/me/profile", json=PROFILE | {field: value}, headers=auth_headers)

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_delete_profile_removes_only_the_callers_values(client, auth_headers, other_auth_headers):
    for headers in (auth_headers, other_auth_headers):
        client.put("/me/profile", json=PROFILE, headers=headers)

    client.delete("/me/profile", headers=auth_headers)

    assert select_profile_values(client.get("/me", headers=auth_headers)) == NO_PROFILE
    assert client.get("/me", headers=other_auth_headers).json()["isProfileSynced"] is True


def patch_profile(client, headers, changed_at, **changes):
    body = {"profile": PROFILE | changes, "changedAt": dict.fromkeys(changes, changed_at)}
    return client.patch("/me/profile", json=body, headers=headers)


def test_patch_profile_does_not_enable_sync(client, auth_headers):
    response = patch_profile(client, auth_headers, "2025-01-01T10:00:00Z", chairWidthCm=90)

    assert select_profile_values(response) == NO_PROFILE


@pytest.mark.parametrize("hours", [(10, 11), (11, 10)])
def test_patch_profile_keeps_the_latest_change_in_either_order(client, auth_headers, hours):
    client.put("/me/profile", json=PROFILE, headers=auth_headers)

    for hour in hours:
        patch_profile(client, auth_headers, f"2025-01-01T{hour}:00:00Z", maxStepCm=hour)

    assert client.get("/me", headers=auth_headers).json()["maxStepCm"] == 11


def test_patch_profile_keeps_an_older_change_of_another_value(client, auth_headers):
    client.put("/me/profile", json=PROFILE, headers=auth_headers)
    patch_profile(client, auth_headers, "2025-01-01T11:00:00Z", maxStepCm=11)

    response = patch_profile(client, auth_headers, "2025-01-01T10:00:00Z", chairWidthCm=90)

    assert response.json().items() >= {"maxStepCm": 11, "chairWidthCm": 90}.items()


def test_patch_profile_caps_changed_at_to_the_time_of_receipt(client, auth_headers):
    client.put("/me/profile", json=PROFILE, headers=auth_headers)
    patch_profile(client, auth_headers, "2999-01-01T10:00:00Z", chairWidthCm=90)

    response = patch_profile(client, auth_headers, get_current_time().isoformat(), chairWidthCm=91)

    assert response.json()["chairWidthCm"] == 91
