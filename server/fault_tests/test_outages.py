import json
import signal
import time
from threading import Event

import httpx
import pytest
from websockets.sync.client import connect

from dev.fake_osm.faults import Fault
from fault_tests.processes import TIMEOUT_S, ManagedProcess
from fault_tests.reads import fetch_reads
from fault_tests.workload import CONTRIBUTOR_COUNT
from tests.adapters.processes import wait_until

OUTAGES = [ManagedProcess.simulate_crash, ManagedProcess.simulate_hang]
# Longer than a restart of PostgreSQL and a sweep, and shorter than the timeout of an OSM request.
SLOW_OSM_DELAY_S = 20


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGQUIT], ids=["stop", "crash"])
def test_writes_survive_postgresql_restart(deployment, workload, signal_number):
    with (
        workload.run_writes(),
        deployment.block_write("api0", "photos"),
        deployment.postgresql.simulate_crash(signal_number),
    ):
        workload.wait_for_outcomes("database_unavailable", CONTRIBUTOR_COUNT)

    workload.assert_each_write_applied_once()


def test_osm_push_that_loses_its_lock_in_postgresql_restart_edits_once(deployment, workload):
    osm = deployment.osm
    request_event = Event()

    with workload.run_writes():
        osm.faults.append(Fault("/create", callback=request_event.set, delay_s=SLOW_OSM_DELAY_S))
        assert request_event.wait(TIMEOUT_S)
        with deployment.postgresql.simulate_crash():
            workload.wait_for_outcomes("database_unavailable", 1)
    # No row records the delayed push, so only time shows that it has continued.
    time.sleep(SLOW_OSM_DELAY_S)

    workload.assert_each_write_applied_once()


def test_live_updates_resume_after_postgresql_restart(deployment, workload):
    with deployment.postgresql.simulate_crash():
        assert httpx.get(f"{deployment.api_urls[0]}/health").status_code == 503

    with workload.run_writes():
        for url in deployment.api_urls:
            with connect(f"{url.replace('http', 'ws')}/ws/place-updates") as websocket:
                websocket.send(json.dumps({"bbox": "4,50,5,51"}))
                assert "placeId" in json.loads(websocket.recv(TIMEOUT_S))


@pytest.mark.parametrize("simulate_outage", OUTAGES)
def test_reads_and_writes_continue_without_redis(deployment, workload, simulate_outage):
    expected_reads = fetch_reads(deployment)

    with workload.run_writes(), simulate_outage(deployment.redis):
        workload.wait_for_outcomes("acknowledged", 60)
        assert fetch_reads(deployment) == expected_reads

    workload.assert_each_write_applied_once()


def test_workers_with_prefetched_jobs_survive_redis_crash(deployment, workload):
    with workload.run_writes(), deployment.block_write("worker%", "osm_uploads"):
        workload.wait_for_outcomes("acknowledged", 60)
        with deployment.redis.simulate_crash():
            workload.wait_for_outcomes("acknowledged")

    workload.assert_each_write_applied_once()


def test_reset_code_requested_without_redis_is_mailed_afterwards(deployment, workload):
    [contributor, *_] = workload.contributors

    with deployment.redis.simulate_crash():
        response = contributor.client.post("/auth/forgot", json={"email": contributor.email})
        response.raise_for_status()

    wait_until(lambda: deployment.count_mails(contributor.email) == 1, TIMEOUT_S)


def test_reset_code_is_mailed_while_osm_pushes_block_every_worker(deployment, workload):
    email = workload.contributors[0].email

    with workload.run_writes(), deployment.block_write("worker%", "osm_uploads"):
        workload.wait_for_outcomes("acknowledged", 60)
        httpx.post(f"{deployment.api_urls[0]}/auth/forgot", json={"email": email})

        wait_until(lambda: deployment.count_mails(email) == 1, TIMEOUT_S)


@pytest.mark.parametrize("simulate_outage", OUTAGES)
def test_reads_continue_without_object_storage(deployment, workload, simulate_outage):
    expected_reads = fetch_reads(deployment)

    with workload.run_writes(), simulate_outage(deployment.object_storage):
        workload.wait_for_outcomes("storage_unavailable", CONTRIBUTOR_COUNT)
        assert fetch_reads(deployment) == expected_reads

    workload.assert_each_write_applied_once()
