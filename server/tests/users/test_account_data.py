import pytest
from sqlalchemy import select

from rolvia.database import Base
from rolvia.reports.models import ReportReason
from tests.auth.requests import PROFILE, log_in, request_reset_code, sign_up
from tests.auth.software_authenticator import SoftwareAuthenticator, register_passkey
from tests.contributions.factories import create_photo, create_report
from tests.factories import create_measurement, create_place

EXPORTED_LISTS = ["places", "measurements", "photos", "reports", "passkeys"]


@pytest.fixture(autouse=True)
def row_ids(client, session, services, user, auth_headers):
    """Give user one row of each kind, and return the ids keyed by EXPORTED_LISTS."""
    client.put("/me/profile", json=PROFILE, headers=auth_headers)
    request_reset_code(client, user.email)
    place = create_place(session, created_by=user.id)
    return {
        "places": place.id,
        "measurements": create_measurement(session, place, user_id=user.id, door_width_cm=78).id,
        "photos": create_photo(session, services.storage, place, user).id,
        "reports": create_report(session, place, user, reason=ReportReason.WRONG_MEASUREMENT).id,
        "passkeys": register_passkey(client, auth_headers, SoftwareAuthenticator()).json()["id"],
    }


def list_exported_ids(client, headers):
    export = client.get("/me/export", headers=headers).json()
    return [item["id"] for name in EXPORTED_LISTS for item in export[name]]


def test_export_lists_every_kind_of_row(client, auth_headers, row_ids):
    assert list_exported_ids(client, auth_headers) == [str(value) for value in row_ids.values()]


def test_export_omits_the_rows_of_other_users(client, other_auth_headers):
    assert list_exported_ids(client, other_auth_headers) == []


def test_export_includes_email_and_profile(client, user, auth_headers):
    profile = client.get("/me/export", headers=auth_headers).json()["profile"]

    assert profile.items() >= (PROFILE | {"email": user.email}).items()


def test_export_omits_the_password_hash(client, user, auth_headers):
    assert user.password_hash not in client.get("/me/export", headers=auth_headers).text


def test_deletion_leaves_no_row_with_the_user_id_or_email(client, session, user, auth_headers):
    client.delete("/me", headers=auth_headers)

    for table in Base.metadata.sorted_tables:
        values = {str(value) for row in session.execute(select(table)) for value in row}
        assert values.isdisjoint({str(user.id), user.email}), table.name


def test_deletion_revokes_tokens(client, auth_headers):
    client.delete("/me", headers=auth_headers)

    assert client.get("/me", headers=auth_headers).status_code == 401


def test_login_returns_401_after_deletion(client, user, auth_headers):
    client.delete("/me", headers=auth_headers)

    assert log_in(client, user.email).status_code == 401


def test_deletion_keeps_places_and_measurements(client, auth_headers, row_ids):
    client.delete("/me", headers=auth_headers).raise_for_status()

    place = client.get(f"/places/{row_ids['places']}").json()

    assert place["currentMeasurement"]["doorWidthCm"] == 78


def test_deletion_removes_photos_and_their_objects(client, context, auth_headers, row_ids):
    client.delete("/me", headers=auth_headers)
    context.services.job_queue.run_pending_jobs(context)

    assert client.get(f"/places/{row_ids['places']}").json()["photos"] == []
    assert context.services.storage.objects == {}


@pytest.mark.parametrize("field", ["thumbnailPhotoId", "isMeasurementQuestioned"])
def test_deletion_clears_derived_field_of_place(client, auth_headers, row_ids, field):
    path = f"/places/{row_ids['places']}"
    assert client.get(path).json()[field]

    client.delete("/me", headers=auth_headers)

    assert not client.get(path).json()[field]


def test_deletion_keeps_the_rows_of_other_users(client, auth_headers, other_auth_headers):
    client.delete("/me", headers=other_auth_headers).raise_for_status()

    assert len(list_exported_ids(client, auth_headers)) == len(EXPORTED_LISTS)


def test_email_can_sign_up_again_after_deletion(client, user, auth_headers):
    client.delete("/me", headers=auth_headers)

    assert sign_up(client, user.email).status_code == 201


@pytest.mark.parametrize(("method", "path"), [("GET", "/me/export"), ("DELETE", "/me")])
def test_suspended_user_can_export_and_delete(client, session, user, auth_headers, method, path):
    user.is_suspended = True
    session.commit()

    assert client.request(method, path, headers=auth_headers).is_success
