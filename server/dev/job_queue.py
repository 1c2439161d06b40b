"""A JobQueue on one worker thread of the API process."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from queue import Empty, SimpleQueue
from threading import Thread
from uuid import UUID

from rolvia.jobs import run_sweep
from rolvia.services import AppContext, Job

logger = logging.getLogger(__name__)


class ThreadJobQueue:
    def __init__(self, sweep_interval_s: float = 5.0) -> None:
        self.sweep_interval_s = sweep_interval_s
        # None stops the worker.
        self.queue: SimpleQueue[tuple[Job, UUID] | None] = SimpleQueue()

    def enqueue_job(self, job: Job, row_id: UUID) -> None:
        self.queue.put((job, row_id))

    @contextmanager
    def run_worker(self, context: AppContext) -> Iterator[None]:
        """Process jobs inside the with block. On exit, finish those already enqueued."""
        thread = Thread(target=self.process_jobs, args=(context,), daemon=True)
        thread.start()
        try:
            yield
        finally:
            self.queue.put(None)
            thread.join()

    def process_jobs(self, context: AppContext) -> None:
        next_sweep_time = time.monotonic()
        while True:
            try:
                if time.monotonic() >= next_sweep_time:
                    next_sweep_time = time.monotonic() + self.sweep_interval_s
                    run_sweep(context)
                item = self.queue.get(timeout=self.sweep_interval_s)
                if item is None:
                    return
                job, row_id = item
                job.run(context, row_id)
            except Empty:
                continue
            except Exception:
                logger.exception("a job or the sweep failed; the next sweep retries it")
