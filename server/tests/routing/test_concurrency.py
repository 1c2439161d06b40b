from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

from rolvia.database import READ_POOL_SIZE
from rolvia.routing import service
from rolvia.routing.router import MAX_SEARCH_COUNT

DEADLOCK_TIMEOUT_S = 30
REQUEST_COUNT = 2 * READ_POOL_SIZE


def test_read_succeeds_while_route_searches_are_blocked(committing_client, monkeypatch):
    blocked_searches, completion = Semaphore(0), Event()

    def block_search(_data_directory):
        blocked_searches.release()
        completion.wait()

    monkeypatch.setattr(service, "load_active_graph", block_search)
    with ThreadPoolExecutor(REQUEST_COUNT + 1) as executor:
        try:
            for _ in range(REQUEST_COUNT):
                executor.submit(committing_client.get, "/route?from=50.8,4.3&to=50.9,4.4")
            for _ in range(MAX_SEARCH_COUNT):
                assert blocked_searches.acquire(timeout=DEADLOCK_TIMEOUT_S)

            future = executor.submit(committing_client.get, "/categories")

            assert future.result(DEADLOCK_TIMEOUT_S).status_code == 200
            assert not blocked_searches.acquire(blocking=False)
        finally:
            completion.set()
