from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore
from types import SimpleNamespace

from rolvia.database import MAX_REQUEST_TRANSACTION_COUNT
from rolvia.photos.router import MAX_STORAGE_REQUEST_COUNT
from tests.auth.fixtures import build_bearer_headers
from tests.auth.requests import sign_up
from tests.contributions.api_calls import post_photo, post_place

DEADLOCK_TIMEOUT_S = 30
REQUEST_COUNT = 2 * MAX_REQUEST_TRANSACTION_COUNT


def test_place_is_served_while_storage_hangs(committing_client, services):
    client = committing_client
    headers = build_bearer_headers(sign_up(client).json()["accessToken"])
    place = SimpleNamespace(**post_place(client, headers).json())
    photo_id = post_photo(client, headers, place).json()["id"]
    blocked_reads, recovery = Semaphore(0), Event()

    def block_read(_key):
        blocked_reads.release()
        recovery.wait()

    services.storage.get_object = block_read
    with ThreadPoolExecutor(REQUEST_COUNT + 1) as executor:
        try:
            for _ in range(REQUEST_COUNT):
                executor.submit(client.get, f"/photos/{photo_id}/thumb")
            for _ in range(MAX_STORAGE_REQUEST_COUNT):
                assert blocked_reads.acquire(timeout=DEADLOCK_TIMEOUT_S)

            future = executor.submit(client.get, f"/places/{place.id}")

            assert future.result(DEADLOCK_TIMEOUT_S).status_code == 200
        finally:
            recovery.set()
