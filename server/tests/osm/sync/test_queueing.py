import pytest

from dev.fake_osm.faults import Fault
from rolvia.places.categories import CategoryId
from rolvia.places.models import PlaceStatus
from tests.contributions.api_calls import post_measurement
from tests.factories import create_measurement, create_place
from tests.osm.sync.helpers import count_edits, get_sync_outcome, link_account


def test_measurement_without_link_is_not_pushed(push_measurement, place, osm):
    measurement = push_measurement(place)

    assert (measurement.osm_sync_state, osm.requests) == ("not_requested", [])


@pytest.mark.usefixtures("linked_client")
def test_measurement_with_link_is_pushed_without_sweep(save_measurement, place, osm, context):
    save_measurement(place)

    context.services.job_queue.run_pending_jobs(context)

    assert count_edits(osm) == 1


@pytest.mark.usefixtures("linked_client")
def test_sweep_pushes_measurement_whose_job_was_lost(save_measurement, place, services, run_jobs):
    measurement = save_measurement(place)
    services.job_queue.pending_jobs.clear()

    run_jobs()

    assert measurement.synced_to_osm


def test_measurement_without_push_to_osm_is_declined(linked_client, place):
    response = post_measurement(linked_client, {}, place, doorWidthCm=78)

    assert response.json()["osmSyncState"] == "declined"


def test_declined_measurement_is_not_pushed_by_edit_or_batch(
    linked_client, save_measurement, place, osm, run_jobs
):
    measurement = save_measurement(place, pushToOsm=False)

    linked_client.patch(f"/measurements/{measurement.id}", json={"doorWidthCm": 80})
    linked_client.post("/osm/pushes")
    run_jobs()

    assert (measurement.osm_sync_state, count_edits(osm)) == ("declined", 0)


def test_linking_offers_earlier_measurements_without_pushing(
    user_client, save_measurement, place, session, osm, run_jobs
):
    save_measurement(place)
    save_measurement(create_place(session, category_id=CategoryId.BENCH))

    link = link_account(user_client).json()
    run_jobs()

    assert (link["unsentMeasurementCount"], count_edits(osm)) == (1, 0)


def test_batch_pushes_only_own_earlier_measurements(
    user_client, save_measurement, place, session, other_user, run_jobs
):
    own = save_measurement(place)
    other = create_measurement(session, place, user_id=other_user.id, toilet_accessible=True)
    link_account(user_client)

    response = user_client.post("/osm/pushes")
    run_jobs()

    assert response.json() == {"queuedCount": 1}
    assert (own.synced_to_osm, other.synced_to_osm) == (True, False)


def test_batch_after_new_link_pushes_measurement_of_revoked_link(
    linked_client, push_measurement, place, osm, run_jobs
):
    osm.users_by_token.clear()
    measurement = push_measurement(place)
    link_account(linked_client)

    linked_client.post("/osm/pushes")
    run_jobs()

    assert measurement.synced_to_osm


def test_measurement_with_revoked_link_asks_for_new_link(
    linked_client, push_measurement, place, osm
):
    osm.users_by_token.clear()
    push_measurement(place)

    measurement = push_measurement(place)

    assert linked_client.get("/osm/link").json()["state"] == "revoked"
    assert get_sync_outcome(measurement) == ("failed", "link_revoked")


def test_edit_with_revoked_link_asks_for_new_link(linked_client, push_measurement, place, osm):
    osm.users_by_token.clear()
    measurement = push_measurement(place)

    response = linked_client.patch(f"/measurements/{measurement.id}", json={"doorWidthCm": 80})

    assert response.json()["osmSyncReason"] == "link_revoked"


def test_failed_push_is_repeated_only_by_user(
    linked_client, push_measurement, place, osm, run_jobs
):
    osm.faults.append(Fault("/upload", 403))
    measurement = push_measurement(place)
    run_jobs(after_backoff=True)
    assert not measurement.synced_to_osm

    linked_client.post(f"/measurements/{measurement.id}/push")
    run_jobs()

    assert measurement.synced_to_osm


def test_edit_of_synced_measurement_is_pushed(
    linked_client, push_measurement, place, osm, run_jobs
):
    measurement = push_measurement(place)

    linked_client.patch(f"/measurements/{measurement.id}", json={"doorWidthCm": 100})
    run_jobs()

    assert osm.elements["node/1"]["tags"]["entrance:width"] == "1"


def test_deletion_of_synced_measurement_leaves_osm(
    linked_client, push_measurement, place, osm, run_jobs
):
    linked_client.delete(f"/measurements/{push_measurement(place).id}")
    run_jobs()

    assert osm.elements["node/1"]["tags"]["entrance:width"] == "0.78"


def test_unlink_cancels_pending_push(linked_client, save_measurement, place, osm, run_jobs):
    measurement = save_measurement(place)

    linked_client.delete("/osm/link")
    link_account(linked_client, "OtherMapper")
    run_jobs()

    assert (measurement.osm_sync_state, count_edits(osm)) == ("not_requested", 0)


@pytest.mark.usefixtures("linked_client")
def test_suspension_cancels_pending_push(save_measurement, place, user, osm, run_jobs):
    save_measurement(place)
    user.is_suspended = True

    run_jobs()

    assert count_edits(osm) == 0


@pytest.mark.parametrize(
    ("columns", "expected_reason"),
    [
        ({"osm_id": "node/2", "category_id": CategoryId.BENCH}, "category_unsupported"),
        ({"osm_id": "node/2", "category_id": CategoryId.PARKING}, "category_unsupported"),
        ({"is_position_surveyed": True, "category_id": CategoryId.BANK}, "category_unsupported"),
        ({"is_position_surveyed": False}, "position_not_surveyed"),
        ({"osm_id": "node/2", "status": PlaceStatus.CLOSED}, "place_inactive"),
    ],
)
def test_contributions_show_why_measurement_is_excluded(
    linked_client, save_measurement, session, columns, expected_reason
):
    save_measurement(create_place(session, **columns))

    record = linked_client.get("/contributions").json()["items"][0]["record"]

    assert (record["osmSyncState"], record["osmSyncReason"]) == ("excluded", expected_reason)


@pytest.mark.usefixtures("linked_client")
def test_push_is_excluded_when_place_is_hidden_meanwhile(save_measurement, place, run_jobs):
    measurement = save_measurement(place)
    place.status = PlaceStatus.HIDDEN

    run_jobs()

    assert get_sync_outcome(measurement) == ("excluded", "place_inactive")


def test_push_is_excluded_when_moderator_removes_measurement(
    linked_client, save_measurement, place, moderator_headers, run_jobs
):
    measurement = save_measurement(place)
    linked_client.post(
        f"/moderation/measurements/{measurement.id}/remove", headers=moderator_headers
    )

    run_jobs()

    assert get_sync_outcome(measurement) == ("excluded", "measurement_removed")


@pytest.mark.usefixtures("linked_client")
def test_push_is_excluded_when_later_measurement_replaces_it(
    save_measurement, place, session, run_jobs
):
    measurement = save_measurement(place)
    create_measurement(session, place, door_width_cm=60)

    run_jobs()

    assert get_sync_outcome(measurement) == ("excluded", "superseded")


@pytest.mark.usefixtures("linked_client")
def test_push_omits_group_that_later_measurement_replaced(
    save_measurement, place, session, osm, run_jobs
):
    save_measurement(place, toiletAccessible=True)
    create_measurement(session, place, door_width_cm=60)

    run_jobs()

    assert osm.elements["node/1"]["tags"].keys() == {"amenity", "name", "toilets:wheelchair"}
