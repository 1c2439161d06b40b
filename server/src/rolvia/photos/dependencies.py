"""The dependency of every route that sends a request to the object storage."""

from rolvia.concurrency import create_concurrency_limit
from rolvia.database import MAX_REQUEST_TRANSACTION_COUNT

# A request holds its transaction while it waits for the object storage. The other half keeps the
# rest of the API available while the storage hangs.
MAX_STORAGE_REQUEST_COUNT = MAX_REQUEST_TRANSACTION_COUNT // 2

StorageConcurrencyLimit = create_concurrency_limit(MAX_STORAGE_REQUEST_COUNT)
