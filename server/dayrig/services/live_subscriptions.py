"""Fans the notifications of `live_updates` out to one process's sockets, over a single LISTEN connection."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import make_url

from dayrig.services.live_updates import ALL_TABLES, CHANGES_CHANNEL, REVOCATIONS_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """What one socket has yet to handle. Tables merge into a set, so a slow client cannot build a backlog."""

    def __init__(self, user_id: UUID) -> None:
        self.user_id = user_id
        self.needs_authentication = False
        self._tables: set[str] = set()
        self._has_update = asyncio.Event()

    def add_tables(self, tables: Iterable[str]) -> None:
        self._tables.update(tables)
        self._has_update.set()

    def require_authentication(self) -> None:
        self.needs_authentication = True
        self._has_update.set()

    def resynchronize(self) -> None:
        """Cover a period in which changes and revocations may have been missed."""
        self.require_authentication()
        self.add_tables([ALL_TABLES])

    async def wait_for_tables(self, timeout_seconds: float) -> list[str]:
        """Return the tables changed since the last call, or an empty list after a timeout or a revocation."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._has_update.wait()
        self._has_update.clear()
        tables, self._tables = self._tables, set()
        return [ALL_TABLES] if ALL_TABLES in tables else sorted(tables)


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions_by_business: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, business_id: UUID, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(user_id)
        subscription.resynchronize()
        subscriptions = self._subscriptions_by_business.setdefault(business_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_business[business_id]

    def list_subscriptions(self) -> list[Subscription]:
        return [item for subscriptions in self._subscriptions_by_business.values() for item in subscriptions]

    def dispatch_notification(self, notification: psycopg.Notify) -> None:
        if notification.channel == CHANGES_CHANNEL:
            change = json.loads(notification.payload)
            for subscription in self._subscriptions_by_business.get(UUID(change["business_id"]), ()):
                subscription.add_tables(change["tables"])
        else:
            user_id = UUID(notification.payload)
            for subscription in self.list_subscriptions():
                if subscription.user_id == user_id:
                    subscription.require_authentication()


async def listen_until_disconnected(database_url: str, registry: SubscriptionRegistry) -> None:
    url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
    # The connection never writes after LISTEN, so only TCP keepalives detect a dead peer.
    async with await psycopg.AsyncConnection.connect(
        url, autocommit=True, connect_timeout=10, keepalives_idle=30, keepalives_interval=10, keepalives_count=3
    ) as connection:
        await connection.execute(f"LISTEN {CHANGES_CHANNEL}; LISTEN {REVOCATIONS_CHANNEL}")
        for subscription in registry.list_subscriptions():
            subscription.resynchronize()
        async for notification in connection.notifies():
            registry.dispatch_notification(notification)


async def listen_with_reconnection(database_url: str, registry: SubscriptionRegistry) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, registry)
        except psycopg.Error as error:
            logger.warning("The LISTEN connection failed with %s and will reconnect", type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_listener(database_url: str) -> AsyncIterator[SubscriptionRegistry]:
    registry = SubscriptionRegistry()
    task = asyncio.create_task(listen_with_reconnection(database_url, registry))
    try:
        yield registry
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
