import time
from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from rolvia.geometry import Point, parse_bbox
from rolvia.live_updates.notifications import notify_place_change
from tests.factories import CENTER

BRUSSELS_BBOX = "4.3,50.8,4.4,50.9"
GHENT_BBOX = "3.7,51.0,3.8,51.1"
GHENT = Point(51.05, 3.72)


def send_bbox(client, websocket, bbox):
    """Send bbox, and wait until the server has applied it."""
    websocket.send_json({"bbox": bbox})
    subscriptions = client.app_state["change_listener"].subscriptions
    deadline = time.monotonic() + 30
    while all(subscription.bbox != parse_bbox(bbox) for subscription in subscriptions.copy()):
        assert time.monotonic() < deadline
        time.sleep(0.01)


@contextmanager
def open_subscription(client, bbox=BRUSSELS_BBOX):
    with client.websocket_connect("/ws/place-updates") as websocket:
        send_bbox(client, websocket, bbox)
        yield websocket


def commit_change(client, point):
    place_id = uuid4()
    with client.app.state.context.session_factory.begin() as session:
        notify_place_change(session, place_id, point)
    return {"placeId": str(place_id)}


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def terminate_listener_connection(client):
    with client.app.state.context.session_factory.begin() as session:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )


def test_stream_sends_only_changes_inside_bbox(committing_client):
    with open_subscription(committing_client) as websocket:
        commit_change(committing_client, GHENT)
        expected = commit_change(committing_client, CENTER)

        assert websocket.receive_json() == expected


def test_stream_replaces_bbox_with_the_next_message(committing_client):
    with open_subscription(committing_client) as websocket:
        send_bbox(committing_client, websocket, GHENT_BBOX)
        commit_change(committing_client, CENTER)
        expected = commit_change(committing_client, GHENT)

        assert websocket.receive_json() == expected


@pytest.mark.parametrize(
    "message",
    [{"text": '{"bbox": "1,2"}'}, {"bytes": b"{}"}, {"text": '{"bbox": "1,2,3,4"}' + " " * 256}],
)
def test_stream_closes_with_1008_for_malformed_message(committing_client, message):
    with committing_client.websocket_connect("/ws/place-updates") as websocket:
        websocket.send({"type": "websocket.receive", **message})

        assert receive_close_code(websocket) == 1008


def test_stream_continues_after_another_client_is_closed(committing_client):
    with open_subscription(committing_client) as websocket:
        with committing_client.websocket_connect("/ws/place-updates") as other_websocket:
            other_websocket.send_text("not JSON")
            receive_close_code(other_websocket)
        expected = commit_change(committing_client, CENTER)

        assert websocket.receive_json() == expected


def test_stream_closes_with_1013_when_the_database_connection_is_lost(committing_client):
    with open_subscription(committing_client) as websocket:
        terminate_listener_connection(committing_client)

        assert receive_close_code(websocket) == 1013


def test_stream_sends_changes_after_the_listener_reconnects(committing_client):
    with open_subscription(committing_client) as websocket:
        terminate_listener_connection(committing_client)
        receive_close_code(websocket)

    with open_subscription(committing_client, GHENT_BBOX) as websocket:
        expected = commit_change(committing_client, GHENT)

        assert websocket.receive_json() == expected
