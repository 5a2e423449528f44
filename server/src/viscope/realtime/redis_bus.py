import asyncio
from collections import deque
from collections.abc import Hashable
from uuid import uuid4

import structlog
from pydantic import TypeAdapter
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from viscope.realtime.bus import EventHandler
from viscope.realtime.bus_events import Broadcast, BusEvent, Resynchronization

REDIS_CHANNEL = "viscope:events"
RECONNECT_DELAY_S = 0.5
MIN_BATCH_INTERVAL_S = 0.01
# Redis disconnects a subscriber for which more than 32 MB are queued.
MAX_BATCH_CHARACTERS = 1024 * 1024
KEEPALIVE_INTERVAL_S = 2.0
TIMEOUT_S = 6.0

logger = structlog.get_logger()
batch_adapter = TypeAdapter(list[BusEvent])


class RedisBus:
    """Shares events through Redis publish/subscribe.

    Local subscribers are served without Redis, so they are unaffected by an outage. Redis keeps
    no history, so every (re)connection starts with a `Resynchronization` of all processes.
    """

    def __init__(self, redis_url: str, handle_event: EventHandler) -> None:
        self._redis_url = redis_url
        self._handle_event = handle_event
        self._origin_prefix = uuid4().bytes
        self._is_connected = False
        self._pending_events: deque[BusEvent] = deque()
        self._latest_events: dict[Hashable, Broadcast] = {}
        self._has_pending_events = asyncio.Event()
        self._has_echo = asyncio.Event()

    def publish(self, event: BusEvent) -> None:
        if self._is_connected:
            if isinstance(event, Broadcast) and event.lossy_stream in ("pose", "frame"):
                stream_key = (event.lossy_stream, event.sender_connection_id, event.channel_id)
                self._latest_events[stream_key] = event
            else:
                self._pending_events.append(event)
            self._has_pending_events.set()
        self._handle_event(event)

    async def run(self) -> None:
        while True:
            try:
                await self._exchange_events()
            except* Exception as errors:
                logger.warning("redis_bus_interrupted", error=repr(errors.exceptions[0]))
            self._is_connected = False
            self._pending_events.clear()
            self._latest_events.clear()
            await asyncio.sleep(RECONNECT_DELAY_S)

    def _take_batch(self) -> list[BusEvent]:
        batch: list[BusEvent] = []
        character_count = 0
        while self._pending_events and character_count < MAX_BATCH_CHARACTERS:
            event = self._pending_events.popleft()
            batch.append(event)
            if isinstance(event, Broadcast):
                character_count += len(event.text)
        batch.extend(self._latest_events.values())
        self._latest_events.clear()
        if not self._pending_events:
            self._has_pending_events.clear()
        return batch

    async def _exchange_events(self) -> None:
        # The client's own retries would reconnect silently and hide the loss of events.
        client = Redis.from_url(
            self._redis_url,
            protocol=2,
            retry=Retry(NoBackoff(), retries=0),
            socket_timeout=TIMEOUT_S,
            socket_connect_timeout=TIMEOUT_S,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(REDIS_CHANNEL)
            await self._receive_message(subscription)  # Confirms the subscription.
            self._is_connected = True
            self.publish(Resynchronization())
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._send_batches(client))
                tasks.create_task(self._receive_batches(subscription))

    async def _send_batches(self, client: Redis) -> None:
        """Sends a batch once the previous one has come back through the subscription.

        A busy process thus sends no faster than it reads, and drops poses instead of queueing them.
        """
        loop = asyncio.get_running_loop()
        while True:
            # An idle process sends empty batches, whose echo proves that its subscription works.
            keepalive = loop.call_later(KEEPALIVE_INTERVAL_S, self._has_pending_events.set)
            await self._has_pending_events.wait()
            keepalive.cancel()
            self._has_echo.clear()
            payload = self._origin_prefix + batch_adapter.dump_json(self._take_batch())
            await client.publish(REDIS_CHANNEL, payload)
            await asyncio.sleep(MIN_BATCH_INTERVAL_S)
            await self._has_echo.wait()

    async def _receive_batches(self, subscription: PubSub) -> None:
        while True:
            payload = await self._receive_message(subscription)
            if payload.startswith(self._origin_prefix):
                self._has_echo.set()
            else:
                for event in batch_adapter.validate_json(payload[len(self._origin_prefix) :]):
                    self._handle_event(event)

    async def _receive_message(self, subscription: PubSub) -> bytes:
        message = await subscription.get_message(timeout=TIMEOUT_S)
        if message is None:
            raise TimeoutError(f"No message on {REDIS_CHANNEL} for {TIMEOUT_S} s")
        payload: bytes = message["data"]
        return payload
