from datetime import datetime, timedelta

import pytest

from rolvia.columns import get_current_time
from rolvia.measurements.models import MeasurementStatus
from rolvia.places.models import PlaceStatus
from tests.auth.requests import get_error
from tests.contributions.api_calls import fetch_place, post_measurement
from tests.factories import create_measurement, create_place


@pytest.fixture
def patch_measurement(client, session, user, auth_headers, place):
    def send_patch(changes, **stored_values):
        measurement = create_measurement(session, place, user_id=user.id, **stored_values)
        return client.patch(f"/measurements/{measurement.id}", json=changes, headers=auth_headers)

    return send_patch


def fetch_current_values(client, place, *names):
    current_measurement = fetch_place(client, place)["currentMeasurement"]
    return [current_measurement[name] for name in names]


def test_create_accepts_zero_step_as_only_value(client, auth_headers, place):
    post_measurement(client, auth_headers, place, stepHeightCm=0)

    assert fetch_current_values(client, place, "stepHeightCm") == [0]


def test_toilet_measurement_keeps_entrance(client, auth_headers, place):
    post_measurement(client, auth_headers, place, doorWidthCm=78)
    post_measurement(client, auth_headers, place, toiletAccessible=False)

    assert fetch_current_values(client, place, "doorWidthCm", "toiletAccessible") == [78, False]


def test_values_of_one_group_are_not_mixed(client, auth_headers, place):
    post_measurement(client, auth_headers, place, doorWidthCm=78, stepHeightCm=2)
    post_measurement(client, auth_headers, place, doorWidthCm=90)

    assert fetch_current_values(client, place, "doorWidthCm", "stepHeightCm") == [90, None]


@pytest.mark.parametrize(
    ("values", "expected"), [({"doorWidthCm": 90}, None), ({"toiletDoorCm": 90}, "Side door")]
)
def test_only_entrance_values_replace_the_note(client, auth_headers, place, values, expected):
    post_measurement(client, auth_headers, place, doorWidthCm=78, entranceNote="Side door")
    post_measurement(client, auth_headers, place, **values)

    assert fetch_current_values(client, place, "entranceNote") == [expected]


@pytest.mark.parametrize(
    ("values", "expected"), [({"doorWidthCm": 90}, False), ({"toiletDoorCm": 90}, True)]
)
def test_only_entrance_values_replace_the_portable_ramp(
    client, auth_headers, place, values, expected
):
    post_measurement(client, auth_headers, place, hasPortableRamp=True)
    post_measurement(client, auth_headers, place, **values)

    assert fetch_current_values(client, place, "hasPortableRamp") == [expected]


def test_delayed_measurement_does_not_override_later_one(client, auth_headers, place):
    post_measurement(client, auth_headers, place, doorWidthCm=78)
    last_week = get_current_time() - timedelta(days=7)

    post_measurement(
        client, auth_headers, place, doorWidthCm=90, measuredAt=last_week.isoformat()
    ).raise_for_status()

    assert fetch_current_values(client, place, "doorWidthCm") == [78]


def test_create_caps_measured_at_at_receipt(client, auth_headers, place):
    response = post_measurement(
        client, auth_headers, place, doorWidthCm=78, measuredAt="9999-12-31T23:59:59-12:00"
    )

    assert datetime.fromisoformat(response.json()["measuredAt"]) <= get_current_time()


def test_create_returns_measured_at_in_utc(client, auth_headers, place):
    response = post_measurement(
        client, auth_headers, place, doorWidthCm=78, measuredAt="2024-06-01T12:00:00+02:00"
    )

    assert response.json()["measuredAt"] == "2024-06-01T10:00:00Z"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("doorWidthCm", 39),
        ("doorWidthCm", 301),
        ("doorWidthCm", 78.5),
        ("stepHeightCm", -1),
        ("stepHeightCm", 51),
        ("stepHeightCm", False),
        ("toiletDoorCm", 39),
        ("bayWidthCm", 149),
        ("bayLengthCm", 1001),
        ("entranceNote", "x" * 201),
        ("entranceNote", "\x00"),
        ("measuredAt", "2024-06-01T12:00:00"),
        ("measuredAt", "0001-01-01T00:00:00+12:00"),
    ],
)
def test_create_names_invalid_field(client, auth_headers, place, field, value):
    response = post_measurement(client, auth_headers, place, hasRamp=True, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


@pytest.mark.parametrize("values", [{}, {"doorWidthCm": None}, {"entranceNote": "Side door"}])
def test_create_refuses_empty_measurement(client, auth_headers, place, values):
    response = post_measurement(client, auth_headers, place, **values)

    assert get_error(response) == (422, "empty_measurement")


def test_portable_ramp_is_stored_with_has_ramp_false(client, auth_headers, place):
    post_measurement(client, auth_headers, place, hasPortableRamp=True)

    assert fetch_current_values(client, place, "hasRamp", "hasPortableRamp") == [False, True]


def test_create_refuses_fixed_and_portable_ramp(client, auth_headers, place):
    response = post_measurement(client, auth_headers, place, hasRamp=True, hasPortableRamp=True)

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize(("note", "expected"), [(" Side door ", "Side door"), ("  ", None)])
def test_create_trims_entrance_note(client, auth_headers, place, note, expected):
    post_measurement(client, auth_headers, place, doorWidthCm=78, entranceNote=note)

    assert fetch_current_values(client, place, "doorWidthCm", "entranceNote") == [78, expected]


@pytest.mark.parametrize(
    ("status", "expected"), [(PlaceStatus.CLOSED, 201), (PlaceStatus.HIDDEN, 404)]
)
def test_create_depends_on_place_status(client, session, auth_headers, status, expected):
    place = create_place(session, status=status)

    assert post_measurement(client, auth_headers, place, doorWidthCm=78).status_code == expected


def test_update_changes_only_sent_fields(client, place, patch_measurement):
    patch_measurement({"stepHeightCm": 6}, door_width_cm=78, step_height_cm=2)

    assert fetch_current_values(client, place, "doorWidthCm", "stepHeightCm") == [78, 6]


def test_update_refuses_to_clear_last_value(patch_measurement):
    response = patch_measurement({"doorWidthCm": None}, door_width_cm=78)

    assert get_error(response) == (422, "empty_measurement")


def test_update_to_fixed_ramp_clears_portable_ramp(patch_measurement):
    body = patch_measurement({"hasRamp": True}, has_ramp=False, has_portable_ramp=True).json()

    assert (body["hasRamp"], body["hasPortableRamp"]) == (True, False)


@pytest.mark.parametrize(("door_width_cm", "expected"), [(78, True), (80, False)])
def test_update_clears_synced_to_osm_when_value_changes(patch_measurement, door_width_cm, expected):
    response = patch_measurement(
        {"doorWidthCm": door_width_cm}, door_width_cm=78, osm_sync_state="synced"
    )

    assert response.json()["syncedToOsm"] is expected


def test_update_returns_409_for_removed_measurement(patch_measurement):
    response = patch_measurement(
        {"doorWidthCm": 80}, door_width_cm=78, status=MeasurementStatus.REMOVED
    )

    assert get_error(response) == (409, "measurement_removed")


def test_delete_restores_previous_values(client, auth_headers, place):
    post_measurement(client, auth_headers, place, doorWidthCm=78)
    latest_id = post_measurement(client, auth_headers, place, doorWidthCm=90).json()["id"]

    client.delete(f"/measurements/{latest_id}", headers=auth_headers)

    assert fetch_current_values(client, place, "doorWidthCm") == [78]
