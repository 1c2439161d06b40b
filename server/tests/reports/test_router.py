import pytest

from rolvia.places.models import PlaceStatus
from rolvia.reports.models import ReportReason, ReportStatus
from tests.auth.fixtures import create_user
from tests.auth.requests import get_error
from tests.contributions.api_calls import fetch_place, post_report
from tests.contributions.factories import create_photo, create_report
from tests.factories import create_place


@pytest.mark.parametrize(("other_user_count", "expected"), [(1, False), (2, True)])
def test_place_is_disputed_from_three_users(
    client, session, auth_headers, place, other_user_count, expected
):
    for _ in range(other_user_count):
        create_report(session, place, create_user(session))

    for _ in range(3):
        post_report(client, auth_headers, place)

    assert fetch_place(client, place)["isDisputed"] is expected


@pytest.mark.parametrize(("reason", "expected"), [("wrong_measurement", True), ("closed", False)])
def test_first_wrong_measurement_report_questions_measurement(
    client, auth_headers, place, reason, expected
):
    post_report(client, auth_headers, place, reason=reason)

    assert fetch_place(client, place)["isMeasurementQuestioned"] is expected


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"reason": "other"}), ("DELETE", None)])
def test_withdrawn_report_clears_flag(client, session, user, auth_headers, place, method, body):
    report = create_report(session, place, user, reason=ReportReason.WRONG_MEASUREMENT)

    client.request(method, f"/reports/{report.id}", json=body, headers=auth_headers)

    assert fetch_place(client, place)["isMeasurementQuestioned"] is False


@pytest.mark.parametrize(("length", "expected"), [(500, 201), (501, 422)])
def test_create_limits_note_length(client, auth_headers, place, length, expected):
    assert post_report(client, auth_headers, place, note="x" * length).status_code == expected


def test_create_returns_404_for_hidden_place(client, session, auth_headers):
    place = create_place(session, status=PlaceStatus.HIDDEN)

    assert get_error(post_report(client, auth_headers, place)) == (404, "place_not_found")


def test_create_returns_404_for_photo_of_other_place(
    client, session, services, user, auth_headers, place
):
    photo = create_photo(session, services.storage, create_place(session), user)

    response = post_report(client, auth_headers, place, photoId=str(photo.id))

    assert get_error(response) == (404, "photo_not_found")


def test_update_returns_409_for_closed_report(client, session, user, auth_headers, place):
    report = create_report(session, place, user, status=ReportStatus.REJECTED)

    response = client.patch(f"/reports/{report.id}", json={"note": "Really"}, headers=auth_headers)

    assert get_error(response) == (409, "report_closed")
