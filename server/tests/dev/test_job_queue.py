from threading import Semaphore
from uuid import uuid4

import pytest

from dev.job_queue import ThreadJobQueue
from rolvia.services import Job


@pytest.fixture(autouse=True)
def sweep_semaphore(monkeypatch):
    semaphore = Semaphore(0)
    monkeypatch.setattr("dev.job_queue.run_sweep", lambda _context: semaphore.release())
    return semaphore


def create_job(run):
    return Job(name="test", run=run, list_due_ids=lambda _session: [])


def raise_error(_context, _row_id):
    raise RuntimeError("job failed")


def test_worker_runs_the_job_after_a_failing_one():
    job_queue = ThreadJobQueue()
    row_id = uuid4()
    calls = []

    with job_queue.run_worker("context"):
        job_queue.enqueue_job(create_job(raise_error), uuid4())
        job_queue.enqueue_job(create_job(lambda *arguments: calls.append(arguments)), row_id)

    assert calls == [("context", row_id)]


def test_idle_worker_sweeps_repeatedly(sweep_semaphore):
    with ThreadJobQueue(sweep_interval_s=0.01).run_worker("context"):
        assert all(sweep_semaphore.acquire(timeout=30) for _ in range(3))
