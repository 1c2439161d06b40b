"""Forwards PostgreSQL notifications to the subscriptions of this process."""

import asyncio
import logging

import psycopg
from psycopg import sql

from rolvia.database import parse_database_url
from rolvia.live_updates.notifications import CHANNEL, PlaceChange
from rolvia.live_updates.subscriptions import Subscription

RECONNECT_DELAY_S = 1

logger = logging.getLogger(__name__)


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        self.subscriptions: set[Subscription] = set()
        self.is_listening = asyncio.Event()

    async def forward_changes(self) -> None:
        """Run until cancelled, and reconnect whenever the database connection is lost."""
        while True:
            try:
                await self._forward_until_disconnected()
            except psycopg.OperationalError:
                logger.warning("LISTEN %s failed; retrying in %s s", CHANNEL, RECONNECT_DELAY_S)
            self.is_listening.clear()
            for subscription in self.subscriptions:
                subscription.has_missed_change.set()
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _forward_until_disconnected(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._connection_url, autocommit=True)
        async with connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
            self.is_listening.set()
            async for notification in connection.notifies():
                change = PlaceChange.model_validate_json(notification.payload)
                for subscription in self.subscriptions:
                    subscription.buffer_change(change)
