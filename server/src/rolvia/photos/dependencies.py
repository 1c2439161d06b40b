"""The dependency of every route that sends a request to the object storage."""

from collections.abc import AsyncIterator

from fastapi import Depends

from rolvia.database import MAX_REQUEST_TRANSACTION_COUNT

# A request holds its transaction while it waits for the object storage. The other half keeps the
# rest of the API available while the storage hangs.
MAX_STORAGE_REQUEST_COUNT = MAX_REQUEST_TRANSACTION_COUNT // 2


async def acquire_storage_slot() -> AsyncIterator[None]:
    yield


StorageConcurrencyLimit = Depends(
    acquire_storage_slot, scope="function", max_concurrency=MAX_STORAGE_REQUEST_COUNT
)
