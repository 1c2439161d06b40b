from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

import pytest

from rolvia.database import MAX_REQUEST_TRANSACTION_COUNT
from rolvia.photos.dependencies import MAX_STORAGE_REQUEST_COUNT
from rolvia.users.models import UserRole
from tests.auth.fixtures import create_auth_headers, create_user
from tests.contributions.factories import create_photo
from tests.factories import create_place

DEADLOCK_TIMEOUT_S = 30
REQUEST_COUNT = 2 * MAX_REQUEST_TRANSACTION_COUNT


@pytest.mark.parametrize("prefix", ["", "/moderation"])
def test_transaction_is_available_while_storage_hangs(
    committing_client, settings, services, prefix
):
    client = committing_client
    with client.app.state.context.session_factory() as session:
        moderator = create_user(session, role=UserRole.MODERATOR)
        client.headers.update(create_auth_headers(session, settings, moderator))
        photo = create_photo(session, services.storage, create_place(session), moderator)
    blocked_reads, recovery = Semaphore(0), Event()

    def block_read(_key):
        blocked_reads.release()
        recovery.wait()

    services.storage.get_object = block_read
    with ThreadPoolExecutor(REQUEST_COUNT + 1) as executor:
        try:
            for _ in range(REQUEST_COUNT):
                executor.submit(client.get, f"{prefix}/photos/{photo.id}/thumb")
            for _ in range(MAX_STORAGE_REQUEST_COUNT):
                assert blocked_reads.acquire(timeout=DEADLOCK_TIMEOUT_S)

            future = executor.submit(client.get, "/me")

            assert future.result(DEADLOCK_TIMEOUT_S).status_code == 200
            assert not blocked_reads.acquire(blocking=False)
        finally:
            recovery.set()
