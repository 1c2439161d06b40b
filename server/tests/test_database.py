from concurrent.futures import ThreadPoolExecutor

import pytest
from psycopg.pq import TransactionStatus
from sqlalchemy import delete, func, select
from sqlalchemy.exc import InternalError

from rolvia.database import READ_POOL_SIZE
from rolvia.places.models import Place

TERMINATION_TIMEOUT_MS = 30_000


def test_read_session_refuses_a_write(committing_client):
    with (
        committing_client.app.state.read_session_factory() as session,
        pytest.raises(InternalError, match="read-only"),
    ):
        session.execute(delete(Place))


def test_read_session_has_no_transaction_to_roll_back(committing_client):
    with committing_client.app.state.read_session_factory() as session:
        session.execute(select(Place))

        connection = session.connection().connection.driver_connection
        assert connection.info.transaction_status is TransactionStatus.IDLE


def test_read_succeeds_after_its_pooled_connection_is_terminated(committing_client, session):
    with committing_client.app.state.read_session_factory() as read_session:
        backend_id = read_session.scalar(select(func.pg_backend_pid()))
    session.execute(select(func.pg_terminate_backend(backend_id, TERMINATION_TIMEOUT_MS)))

    assert committing_client.get("/categories").status_code == 200


def test_concurrent_reads_succeed_beyond_the_pool_size(committing_client):
    request_count = 10 * READ_POOL_SIZE

    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(committing_client.get, ["/categories"] * request_count)

    assert {response.status_code for response in responses} == {200}
