from rolvia.database import READ_POOL_SIZE
from rolvia.routing import service
from rolvia.routing.router import MAX_SEARCH_COUNT
from tests.blocked_requests import RequestBlocker


def test_read_succeeds_while_route_searches_are_blocked(committing_client, monkeypatch):
    blocker = RequestBlocker(
        request_count=2 * READ_POOL_SIZE, expected_blocked_count=MAX_SEARCH_COUNT
    )
    monkeypatch.setattr(service, "load_active_graph", blocker.block_call)

    response = blocker.fetch_while_blocked(
        committing_client, "/categories", blocked_url="/route?from=50.8,4.3&to=50.9,4.4"
    )

    assert response.status_code == 200
