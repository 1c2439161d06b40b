import pytest

from rolvia.database import MAX_REQUEST_TRANSACTION_COUNT
from rolvia.photos.dependencies import MAX_STORAGE_REQUEST_COUNT
from rolvia.users.models import UserRole
from tests.auth.fixtures import create_auth_headers, create_user
from tests.blocked_requests import RequestBlocker
from tests.contributions.factories import create_photo
from tests.factories import create_place


@pytest.mark.parametrize("prefix", ["", "/moderation"])
def test_transaction_is_available_while_storage_hangs(
    committing_client, settings, services, prefix
):
    client = committing_client
    with client.app.state.context.session_factory() as session:
        moderator = create_user(session, role=UserRole.MODERATOR)
        client.headers.update(create_auth_headers(session, settings, moderator))
        photo = create_photo(session, services.storage, create_place(session), moderator)
    blocker = RequestBlocker(
        request_count=2 * MAX_REQUEST_TRANSACTION_COUNT,
        expected_blocked_count=MAX_STORAGE_REQUEST_COUNT,
    )
    services.storage.get_object = blocker.block_call

    response = blocker.fetch_while_blocked(
        client, "/me", blocked_url=f"{prefix}/photos/{photo.id}/thumb"
    )

    assert response.status_code == 200
