"""The WebSocket clients of one API process, and the changes that wait to be sent to each."""

import asyncio
from uuid import UUID

from rolvia.geometry import BoundingBox
from rolvia.live_updates.notifications import PlaceChange

MAX_BUFFERED_CHANGE_COUNT = 1000


class Subscription:
    def __init__(self) -> None:
        self.bbox: BoundingBox | None = None
        # Set once a change was lost. The client must then reconnect and refetch.
        self.has_missed_change = asyncio.Event()
        self.changed_place_ids: asyncio.Queue[UUID] = asyncio.Queue(MAX_BUFFERED_CHANGE_COUNT)

    def buffer_change(self, change: PlaceChange) -> None:
        """Never blocks, so that a slow client delays no other."""
        if self.bbox is None or not self.bbox.contains_point(change.point):
            return
        try:
            self.changed_place_ids.put_nowait(change.place_id)
        except asyncio.QueueFull:
            self.has_missed_change.set()
