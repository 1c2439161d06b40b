import pytest
from sqlalchemy import select

from rolvia.places.models import Place, PlaceStatus
from tests.auth.requests import get_error
from tests.contributions.api_calls import post_place
from tests.contributions.factories import create_photo, create_report
from tests.factories import create_measurement, create_place


@pytest.fixture
def own_place(session, user):
    return create_place(session, created_by=user.id)


@pytest.fixture
def delete_place(client, session, auth_headers):
    """Delete a place as its creator, and return its status, or None when its row is gone."""

    def send_delete(place):
        client.delete(f"/places/{place.id}", headers=auth_headers).raise_for_status()
        return session.scalar(select(Place.status).filter_by(id=place.id))

    return send_delete


def test_delete_removes_place_with_own_contributions(
    session, context, services, user, other_user, own_place, delete_place
):
    create_measurement(session, own_place, user_id=user.id, door_width_cm=80)
    photo = create_photo(session, services.storage, own_place, user)
    create_report(session, own_place, other_user, photo_id=photo.id)

    status = delete_place(own_place)
    services.job_queue.run_pending_jobs(context)

    assert (status, services.storage.objects) == (None, {})


def test_delete_hides_place_with_measurement_of_other_user(
    session, other_user, own_place, delete_place
):
    create_measurement(session, own_place, user_id=other_user.id, door_width_cm=80)

    assert delete_place(own_place) is PlaceStatus.HIDDEN


def test_delete_hides_place_with_measurement_of_deleted_account(session, own_place, delete_place):
    create_measurement(session, own_place, user_id=None, door_width_cm=80)

    assert delete_place(own_place) is PlaceStatus.HIDDEN


def test_delete_hides_place_with_photo_of_other_user(
    session, services, other_user, own_place, delete_place
):
    create_photo(session, services.storage, own_place, other_user)

    assert delete_place(own_place) is PlaceStatus.HIDDEN


def test_repeated_delete_keeps_place_with_osm_id_hidden(session, user, delete_place):
    place = create_place(session, created_by=user.id, osm_id="node/1")

    assert delete_place(place) is delete_place(place) is PlaceStatus.HIDDEN


def test_repeated_post_does_not_undo_deletion_by_moderator(
    client, auth_headers, moderator_headers, own_place
):
    client.delete(f"/places/{own_place.id}", headers=moderator_headers)

    response = post_place(client, auth_headers, id=str(own_place.id))

    assert get_error(response) == (409, "contribution_deleted")
