import psycopg

from rolvia.live_updates.notifications import CHANNEL, PlaceChange
from rolvia.users.models import UserRole
from tests.auth.fixtures import create_auth_headers, create_user
from tests.contributions.api_calls import post_measurement, post_photo, post_place, post_report
from tests.factories import CENTER, create_place


def test_each_write_notifies_the_positions_of_its_place(committing_client):
    client, context = committing_client, committing_client.app.state.context
    with context.session_factory() as session:
        moderator = create_user(session, role=UserRole.MODERATOR)
        headers = create_auth_headers(session, context.settings, moderator)
        place = create_place(session, lat=50)

    with psycopg.connect(context.settings.database_url, autocommit=True) as listener:
        listener.execute(f"LISTEN {CHANNEL}")
        post_place(client, headers)
        post_measurement(client, headers, place, doorWidthCm=80)
        post_photo(client, headers, place)
        post_report(client, headers, place, reason="wrong_measurement")
        client.patch(f"/places/{place.id}", json={"lat": 51}, headers=headers)
        client.post(f"/moderation/places/{place.id}/close", headers=headers)
        client.delete(f"/places/{place.id}", headers=headers)
        messages = list(listener.notifies(timeout=5, stop_after=8))

    latitudes = [PlaceChange.model_validate_json(item.payload).point.lat for item in messages]
    assert latitudes == [CENTER.lat, 50, 50, 50, 51, 50, 51, 51]
