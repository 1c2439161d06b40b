from threading import Event

import pytest

from dev.fake_osm.faults import Fault
from fault_tests.processes import TIMEOUT_S


def test_writes_continue_on_other_api_process_after_kill(deployment, workload):
    api = deployment.apis[0]

    with workload.run_writes():
        with deployment.block_write("api0", "photos"):
            api.kill_process()
        workload.wait_for_outcomes("acknowledged")
    api.start_process()
    api.wait_until_ready()

    assert workload.count_outcomes("network_error") > 0
    workload.assert_each_write_applied_once()


@pytest.mark.parametrize("is_applied", [True, False])
def test_other_worker_completes_osm_upload_of_killed_worker(deployment, workload, is_applied):
    killed_worker, other_worker = deployment.workers
    kill_event = Event()

    def kill_worker():
        killed_worker.kill_process()
        kill_event.set()

    # With one worker running, it is known which of them uploads.
    with other_worker.simulate_crash():
        deployment.osm.faults.append(
            Fault("/upload", 504, is_applied=is_applied, callback=kill_worker)
        )
        with workload.run_writes():
            assert kill_event.wait(TIMEOUT_S)

    with killed_worker.simulate_crash():
        workload.assert_each_write_applied_once()
