import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from anyio import create_task_group
from sqlalchemy.orm import Session, sessionmaker

from viscope.realtime.bus import EventBus, InProcessBus
from viscope.realtime.bus_events import (
    AccessRevocation,
    Broadcast,
    BusEvent,
    CatchUpRequest,
    ChannelChange,
    Resynchronization,
    SignOut,
)
from viscope.realtime.channel import Channel
from viscope.realtime.channel_states import build_state_event, derive_room_events
from viscope.realtime.connection import ChannelState, CloseCode, Connection, Subscription
from viscope.realtime.database_runner import DatabaseRunner
from viscope.realtime.events import forward_committed_events
from viscope.realtime.redis_bus import RedisBus
from viscope.realtime.registry import ConnectionRegistry
from viscope.realtime.server_messages import RoleErrorEvent
from viscope.rooms.schemas import RoomDetail


class Hub:
    """Routes the bus's events to this process's subscribers. It is used on the event loop only."""

    def __init__(self, session_factory: sessionmaker[Session], redis_url: str | None) -> None:
        self.database = DatabaseRunner(session_factory)
        self.registry = ConnectionRegistry(self.database)
        self.bus: EventBus = (
            RedisBus(redis_url, self._handle_event)
            if redis_url
            else InProcessBus(self._handle_event)
        )
        self._channels: dict[UUID, Channel] = {}

    def add_connection(self, connection: Connection) -> None:
        self.registry.connections.add(connection)
        self.registry.request_synchronization()

    def remove_connection(self, connection: Connection) -> None:
        self.registry.connections.discard(connection)
        for channel_id in list(connection.subscriptions):
            self.unsubscribe(connection, channel_id)

    async def subscribe(self, subscription: Subscription) -> None:
        """Returns once the client has been sent a snapshot, or refused."""
        connection, channel_id = subscription.connection, subscription.channel_id
        self._remove_subscription(connection, channel_id)
        if channel_id not in self._channels:
            self._channels[channel_id] = Channel(channel_id, self.database, self._handle_state)
        channel = self._channels[channel_id]
        channel.subscriptions.append(subscription)
        connection.subscriptions[channel_id] = subscription
        channel.request_verification(subscription)
        await channel.wait_until_current()

    def unsubscribe(self, connection: Connection, channel_id: UUID) -> None:
        self._remove_subscription(connection, channel_id)
        if connection.live_stream and connection.live_stream.channel_id == channel_id:
            connection.live_stream = None
        self.registry.request_synchronization()

    async def wait_until_current(self, channel_id: UUID) -> None:
        """Returns once the subscribers' states reflect every change announced so far."""
        if channel := self._channels.get(channel_id):
            await channel.wait_until_current()

    def _remove_subscription(self, connection: Connection, channel_id: UUID) -> None:
        if subscription := connection.subscriptions.pop(channel_id, None):
            channel = self._channels[channel_id]
            channel.subscriptions.remove(subscription)
            if not channel.subscriptions:
                del self._channels[channel_id]

    def _handle_event(self, event: BusEvent) -> None:
        if isinstance(event, SignOut):
            self.registry.request_synchronization()
        elif isinstance(event, Resynchronization):
            self._resynchronize_channels()
        elif channel := self._channels.get(event.channel_id):
            match event:
                case Broadcast():
                    channel.broadcast(event)
                case ChannelChange():
                    channel.invalidate_states()
                case AccessRevocation():
                    for subscription in channel.subscriptions:
                        if subscription.connection.sender.user_id == event.user_id:
                            channel.request_verification(subscription)
                case CatchUpRequest():
                    self._answer_catch_up(channel, event)

    def _resynchronize_channels(self) -> None:
        self.registry.request_synchronization()
        for channel in self._channels.values():
            channel.invalidate_states()
            for subscription in channel.subscriptions:
                subscription.needs_snapshot = True
                self._repeat_stream(subscription, recipient_connection_id=None)

    def _answer_catch_up(self, channel: Channel, request: CatchUpRequest) -> None:
        for subscription in channel.subscriptions:
            connection, sender = subscription.connection, subscription.connection.sender
            if (sender.user_id, sender.device_id) != (request.user_id, request.device_id):
                self._repeat_stream(subscription, request.connection_id)
            elif connection.id != request.connection_id:
                # The device has reconnected, and its old connection has yet to time out.
                connection.live_stream = None

    def _repeat_stream(
        self, subscription: Subscription, recipient_connection_id: str | None
    ) -> None:
        connection, stream = subscription.connection, subscription.connection.live_stream
        if stream is None or stream.channel_id != subscription.channel_id:
            return
        for text, lossy_stream in stream.iterate_texts():
            self.bus.publish(
                Broadcast(
                    stream.channel_id, text, connection.id, recipient_connection_id, lossy_stream
                )
            )

    def _handle_state(self, subscription: Subscription, state: ChannelState | None) -> None:
        if state is None:
            self._refuse_subscription(subscription)
            return
        connection, channel_id = subscription.connection, subscription.channel_id
        previous_state, subscription.state = subscription.state, state
        is_snapshot = subscription.needs_snapshot or not subscription.is_verified
        if is_snapshot or state != previous_state:
            connection.send(build_state_event(channel_id, state, is_snapshot=is_snapshot))
        if isinstance(previous_state, RoomDetail) and isinstance(state, RoomDetail):
            for event in derive_room_events(previous_state, state):
                connection.send(event)
        subscription.needs_snapshot = False
        if not subscription.is_verified:
            subscription.is_verified = True
            self.registry.request_synchronization()
            sender = connection.sender
            self.bus.publish(
                CatchUpRequest(channel_id, connection.id, sender.user_id, sender.device_id)
            )

    def _refuse_subscription(self, subscription: Subscription) -> None:
        connection, channel_id = subscription.connection, subscription.channel_id
        self.unsubscribe(connection, channel_id)
        if subscription.kind == "pairing":
            connection.close(CloseCode.UNAUTHORIZED)
            return
        connection.send(
            RoleErrorEvent(
                channel_id=channel_id,
                refused_type=f"{subscription.kind}:join",
                code="not_found",
                message=f"No {subscription.kind} {channel_id} that this user may read",
            )
        )


@asynccontextmanager
async def run_hub(
    session_factory: sessionmaker[Session], redis_url: str | None
) -> AsyncIterator[Hub]:
    hub = Hub(session_factory, redis_url)
    loop = asyncio.get_running_loop()
    stop_forwarding = forward_committed_events(
        session_factory, lambda event: loop.call_soon_threadsafe(hub.bus.publish, event)
    )
    try:
        async with create_task_group() as tasks:
            tasks.start_soon(hub.bus.run)
            tasks.start_soon(hub.registry.run)
            yield hub
            tasks.cancel_scope.cancel()
    finally:
        stop_forwarding()
