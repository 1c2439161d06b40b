"""The database changes while a push waits for OSM to create its changeset."""

import pytest

from dev.fake_osm.faults import Fault
from rolvia.osm.models import OsmUpload
from tests.factories import create_place
from tests.osm.sync.helpers import RESTAURANT, add_element, list_uploads

pytestmark = pytest.mark.usefixtures("linked_client")


@pytest.fixture
def place(session, user):
    return create_place(session, created_by=user.id, is_position_surveyed=True)


@pytest.mark.parametrize(
    "path", ["/osm/link", "/measurements/{measurement.id}", "/places/{measurement.place_id}"]
)
def test_deletion_before_upload_cancels_push(
    linked_client, save_measurement, place, osm, run_jobs, path
):
    url = path.format(measurement=save_measurement(place))
    osm.faults.append(Fault("/create", callback=lambda: linked_client.delete(url)))

    run_jobs()

    assert list_uploads(osm) == []


# A restart of PostgreSQL releases the advisory lock, so a second worker can push the same place.


def test_push_does_not_repeat_node_created_by_other_worker(
    save_measurement, place, session, osm, run_jobs
):
    def complete_other_push():
        add_element(osm, "node/1", RESTAURANT | {"entrance:width": "0.78"})
        place.osm_id = "node/1"
        session.commit()

    measurement = save_measurement(place)
    osm.faults.append(Fault("/create", callback=complete_other_push))

    run_jobs()

    assert (list(osm.elements), measurement.synced_to_osm) == (["node/1"], True)


def test_push_does_not_upload_beside_unresolved_upload_of_other_worker(
    save_measurement, place, session, osm, run_jobs
):
    def start_other_upload():
        ids = {"place_id": place.id, "user_id": place.created_by, "measurement_id": measurement.id}
        session.add(OsmUpload(changeset_id=1, pushed_values={}, **ids))
        session.commit()

    measurement = save_measurement(place)
    osm.faults += [Fault("/create", callback=start_other_upload), Fault("/changeset/1.json", 503)]

    run_jobs()

    assert list_uploads(osm) == []
