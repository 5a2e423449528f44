import asyncio
from collections.abc import Callable
from functools import partial
from uuid import UUID

import structlog

from viscope.realtime.bus_events import Broadcast
from viscope.realtime.channel_states import load_channel_states
from viscope.realtime.connection import ChannelState, Subscription
from viscope.realtime.database_runner import DatabaseRunner

RETRY_DELAY_S = 1.0

logger = structlog.get_logger()

StateHandler = Callable[[Subscription, ChannelState | None], None]


class Channel:
    """This process's subscribers of one room or workstation.

    Each change raises the version. One task reloads the state until it has caught up, so a burst
    of changes costs one load, however many subscribers there are.
    """

    def __init__(
        self, channel_id: UUID, database: DatabaseRunner, handle_state: StateHandler
    ) -> None:
        self.id = channel_id
        self.subscriptions: list[Subscription] = []
        self._database = database
        self._handle_state = handle_state
        self._version = 0
        self._loaded_version = 0
        self._loaded = asyncio.Condition()
        self._reload_task: asyncio.Task[None] | None = None

    def broadcast(self, broadcast: Broadcast) -> None:
        recipient_id = broadcast.recipient_connection_id
        for subscription in self.subscriptions:
            connection_id = subscription.connection.id
            is_recipient = recipient_id is None or recipient_id == connection_id
            if is_recipient and connection_id != broadcast.sender_connection_id:
                subscription.deliver_broadcast(broadcast)

    def invalidate_states(self) -> None:
        self._version += 1
        if self._reload_task is None or self._reload_task.done():
            self._reload_task = asyncio.create_task(self._reload_states())

    def request_verification(self, subscription: Subscription) -> None:
        """Suspends `subscription` until a load that starts after this call admits it."""
        self.invalidate_states()
        subscription.is_verified = False
        subscription.required_version = self._version

    async def wait_until_current(self) -> None:
        version = self._version
        async with self._loaded:
            await self._loaded.wait_for(lambda: self._loaded_version >= version)

    async def _reload_states(self) -> None:
        while self._loaded_version < self._version:
            version, subscriptions = self._version, list(self.subscriptions)
            try:
                states = await self._database.run(
                    partial(load_channel_states, channel_id=self.id, subscriptions=subscriptions)
                )
            except Exception:
                logger.exception("channel_load_failed", channel_id=str(self.id))
                await asyncio.sleep(RETRY_DELAY_S)
                continue
            for subscription, state in zip(subscriptions, states, strict=True):
                if subscription.required_version <= version and subscription in self.subscriptions:
                    self._handle_state(subscription, state)
            async with self._loaded:
                self._loaded_version = version
                self._loaded.notify_all()
