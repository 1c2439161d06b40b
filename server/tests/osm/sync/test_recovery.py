from datetime import timedelta

import httpx
import pytest

from dev.fake_osm.faults import Fault
from rolvia.advisory_locks import acquire_lock
from rolvia.columns import get_current_time
from rolvia.database import create_session_factory
from rolvia.places.models import PlaceStatus
from tests.factories import create_place
from tests.osm.sync.helpers import count_edits, list_uploads

pytestmark = pytest.mark.usefixtures("linked_client")

CHANGESET_READ_PATTERN = r"/changeset/\d+\.json"


@pytest.fixture
def place(session, user):
    """A new place, because a repeated upload of it would create a second node."""
    return create_place(session, is_position_surveyed=True, created_by=user.id)


@pytest.fixture
def unresolved_measurement(push_measurement, place, osm):
    """Its upload was applied, its response was lost, and the first recovery failed."""
    osm.faults += [Fault("/upload", 504, is_applied=True), Fault(CHANGESET_READ_PATTERN, 503)]
    return push_measurement(place)


def test_lost_upload_response_results_in_one_node(push_measurement, place, osm):
    osm.faults.append(Fault("/upload", 504, is_applied=True))

    assert push_measurement(place).synced_to_osm
    assert list(osm.elements) == [place.osm_id]


def test_lost_create_response_leaves_only_empty_changeset(push_measurement, place, osm, run_jobs):
    osm.faults.append(Fault("/create", 504, is_applied=True))
    push_measurement(place)

    run_jobs(after_backoff=True)

    assert [len(changeset.changes) for changeset in osm.changesets.values()] == [0, 1]


def test_upload_that_arrives_after_recovery_is_refused(
    push_measurement, place, osm, osm_url, run_jobs
):
    osm.faults.append(Fault("/upload", 504))
    push_measurement(place)
    [delayed] = list_uploads(osm)

    response = httpx.post(osm_url + delayed.path, headers=delayed.headers, content=delayed.body)
    run_jobs(after_backoff=True)

    assert (response.status_code, count_edits(osm)) == (409, 1)


def test_nothing_is_uploaded_while_changeset_is_open(push_measurement, place, osm, run_jobs):
    osm.faults += [Fault("/upload", 504), Fault("/close", 500, count=9)]
    push_measurement(place)

    push_measurement(place, doorWidthCm=90)
    run_jobs(after_backoff=True)

    assert len(list_uploads(osm)) == 1


def test_recovery_with_revoked_token_waits_for_idle_timeout(push_measurement, place, osm, run_jobs):
    osm.faults += [
        Fault("/upload", 504, is_applied=True),
        Fault("/close", callback=osm.users_by_token.clear),
    ]
    measurement = push_measurement(place)
    assert not measurement.synced_to_osm

    osm.get_time = lambda: get_current_time() + timedelta(hours=2)
    run_jobs(after_backoff=True)

    assert measurement.synced_to_osm


def test_edit_during_unknown_outcome_modifies_created_node(
    linked_client, unresolved_measurement, osm, run_jobs
):
    linked_client.patch(f"/measurements/{unresolved_measurement.id}", json={"doorWidthCm": 90})

    run_jobs(after_backoff=True)

    assert [node["tags"]["entrance:width"] for node in osm.elements.values()] == ["0.9"]


def test_recovery_stores_node_after_measurement_is_deleted(
    linked_client, unresolved_measurement, place, osm, run_jobs
):
    linked_client.delete(f"/measurements/{unresolved_measurement.id}")

    run_jobs(after_backoff=True)

    assert list(osm.elements) == [place.osm_id]


@pytest.mark.usefixtures("linked_client", "unresolved_measurement")
def test_deletion_during_unknown_outcome_hides_place(linked_client, place, session):
    linked_client.delete(f"/places/{place.id}")

    session.refresh(place)
    assert place.status == PlaceStatus.HIDDEN


@pytest.mark.usefixtures("linked_client", "unresolved_measurement")
def test_recovery_hides_copy_imported_during_unknown_outcome(place, session, osm, run_jobs):
    [osm_id] = osm.elements
    imported_copy = create_place(session, osm_id=osm_id)

    run_jobs(after_backoff=True)

    assert (place.osm_id, imported_copy.status) == (osm_id, PlaceStatus.HIDDEN)


def test_redelivered_job_does_nothing_while_place_is_locked(push_measurement, place, osm, engine):
    with create_session_factory(engine).begin() as other_worker_session:
        acquire_lock(other_worker_session, f"osm_push:{place.id}")

        assert push_measurement(place).osm_sync_state == "pending"
        assert osm.changesets == {}
