import pytest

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
