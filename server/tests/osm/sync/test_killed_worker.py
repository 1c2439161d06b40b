import multiprocessing
import signal
from uuid import uuid4

import pytest

from dev.fake_osm.faults import Fault
from rolvia.advisory_locks import acquire_lock
from rolvia.database import create_database_engine, create_session_factory
from rolvia.services import AppContext
from tests.auth.fixtures import create_auth_headers, create_user
from tests.factories import create_place
from tests.osm.sync.helpers import count_edits, link_account, run_due_jobs


def run_worker(settings, services):
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    run_due_jobs(AppContext(settings, services, session_factory))


@pytest.mark.parametrize("is_applied", [True, False])
def test_worker_killed_during_upload_results_in_one_edit(committing_client, osm, is_applied):
    context = committing_client.app.state.context
    with context.session_factory() as session:
        user = create_user(session)
        committing_client.headers.update(create_auth_headers(session, context.settings, user))
        place = create_place(session, created_by=user.id, is_position_surveyed=True)
    link_account(committing_client)
    body = {"id": str(uuid4()), "placeId": str(place.id), "doorWidthCm": 78, "pushToOsm": True}
    committing_client.post("/measurements", json=body)
    worker = multiprocessing.get_context("spawn").Process(
        target=run_worker, args=(context.settings, context.services)
    )
    osm.faults.append(Fault("/upload", 504, is_applied=is_applied, callback=worker.kill))

    worker.start()
    worker.join()
    with context.session_factory.begin() as session:
        # Waits until PostgreSQL has released the lock of the dead connection.
        acquire_lock(session, f"osm_push:{place.id}")
    run_due_jobs(context)

    assert worker.exitcode == -signal.SIGKILL
    assert count_edits(osm) == 1
    assert committing_client.post("/measurements", json=body).json()["syncedToOsm"]
