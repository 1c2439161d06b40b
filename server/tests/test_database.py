from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete
from sqlalchemy.exc import InternalError

from rolvia.database import READ_POOL_SIZE
from rolvia.places.models import Place


def test_read_session_refuses_a_write(committing_client):
    with (
        committing_client.app.state.read_session_factory() as session,
        pytest.raises(InternalError, match="read-only"),
    ):
        session.execute(delete(Place))


def test_concurrent_reads_succeed_beyond_the_pool_size(committing_client):
    request_count = 10 * READ_POOL_SIZE

    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(committing_client.get, ["/categories"] * request_count)

    assert {response.status_code for response in responses} == {200}
