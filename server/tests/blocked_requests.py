"""Holds requests inside a slow call, for the tests of concurrency limits."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

DEADLOCK_TIMEOUT_S = 30


class RequestBlocker:
    def __init__(self, *, request_count, expected_blocked_count):
        self.request_count = request_count
        self.expected_blocked_count = expected_blocked_count
        self._blocked_calls = Semaphore(0)
        self._completion = Event()

    def block_call(self, _argument):
        """Replaces the slow function."""
        self._blocked_calls.release()
        self._completion.wait()

    def fetch_while_blocked(self, client, url, *, blocked_url):
        """Return the response for url, and assert how many requests for blocked_url are running."""
        with ThreadPoolExecutor(self.request_count + 1) as executor:
            try:
                for _ in range(self.request_count):
                    executor.submit(client.get, blocked_url)
                for _ in range(self.expected_blocked_count):
                    assert self._blocked_calls.acquire(timeout=DEADLOCK_TIMEOUT_S)
                response = executor.submit(client.get, url).result(DEADLOCK_TIMEOUT_S)
                assert not self._blocked_calls.acquire(blocking=False)
                return response
            finally:
                self._completion.set()
