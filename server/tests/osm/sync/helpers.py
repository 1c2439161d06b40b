import httpx
from sqlalchemy import update

from rolvia.columns import get_current_time
from rolvia.jobs import run_sweep
from rolvia.measurements.models import Measurement
from rolvia.osm.models import OsmLink, OsmTokenRevocation, OsmUpload
from tests.factories import CENTER

REDIRECT_URI = "http://testserver/osm/callback"
RESTAURANT = {"amenity": "restaurant", "name": "Maison Orla"}


def add_element(osm, osm_id, tags, **fields):
    element_type, element_id = osm_id.split("/")
    position = {"lat": CENTER.lat, "lon": CENTER.lng} if element_type == "node" else {}
    osm.elements[osm_id] = {
        "type": element_type,
        "id": int(element_id),
        "version": 1,
        "timestamp": "2020-01-01T00:00:00Z",
        "tags": tags,
        **position | fields,
    }


def submit_consent(client, osm_user="TestMapper", decision="approve"):
    """Act as the browser, and return the query parameters of the app's deep link."""
    authorize_url = client.post("/osm/authorizations").json()["authorizeUrl"]
    consent = httpx.post(authorize_url, data={"user": osm_user, "decision": decision})
    callback = client.get(consent.headers["Location"], follow_redirects=False)
    return dict(httpx.URL(callback.headers["Location"]).params)


def link_account(client, osm_user="TestMapper"):
    return client.post("/osm/link", json=submit_consent(client, osm_user))


def run_due_jobs(context):
    run_sweep(context)
    context.services.job_queue.run_pending_jobs(context)


def skip_backoff(session):
    for column in (
        Measurement.osm_next_attempt_at,
        OsmUpload.next_attempt_at,
        OsmTokenRevocation.next_attempt_at,
        OsmLink.paused_until,
    ):
        session.execute(
            update(column.class_).where(column.is_not(None)).values({column: get_current_time()})
        )


def get_sync_outcome(measurement):
    return measurement.osm_sync_state, measurement.osm_sync_reason


def get_retry_delay_s(measurement):
    return (measurement.osm_next_attempt_at - get_current_time()).total_seconds()


def count_edits(osm):
    return sum(len(changeset.changes) for changeset in osm.changesets.values())


def list_uploads(osm):
    return [request for request in osm.requests if request.path.endswith("/upload")]
