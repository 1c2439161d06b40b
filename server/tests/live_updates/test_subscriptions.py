from uuid import uuid4

import pytest

from rolvia.geometry import WORLD_BBOX
from rolvia.live_updates.notifications import PlaceChange
from rolvia.live_updates.subscriptions import MAX_BUFFERED_CHANGE_COUNT, Subscription
from tests.factories import CENTER


@pytest.mark.parametrize(
    ("change_count", "expected"),
    [(MAX_BUFFERED_CHANGE_COUNT, False), (MAX_BUFFERED_CHANGE_COUNT + 1, True)],
)
def test_buffer_change_marks_a_miss_when_the_buffer_is_full(change_count, expected):
    subscription = Subscription()
    subscription.bbox = WORLD_BBOX

    for _ in range(change_count):
        subscription.buffer_change(PlaceChange(place_id=uuid4(), point=CENTER))

    assert subscription.has_missed_change.is_set() is expected
