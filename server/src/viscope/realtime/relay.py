"""Checks a phone's stream messages against its role, and passes them to the channel."""

from functools import partial

from viscope.errors import ForbiddenError, NotFoundError
from viscope.realtime.bus_events import Broadcast, LossyStream
from viscope.realtime.client_messages import RunStateMessage, StreamMessage
from viscope.realtime.connection import Connection
from viscope.realtime.hub import Hub
from viscope.realtime.live_stream import LiveStream
from viscope.realtime.server_messages import FrameReceivedEvent
from viscope.rooms.recording import (
    require_aligned_device,
    require_recording_role,
    require_right_to_arm,
)
from viscope.rooms.schemas import RoomDetail
from viscope.runs.reservations import reserve_id


async def relay_message(hub: Hub, connection: Connection, message: StreamMessage) -> None:
    subscription = connection.subscriptions.get(message.channel_id)
    if subscription and message.type == "run:state":
        await _reserve_new_run_id(hub, connection, message)
    # Arm is decided on the latest state; the frequent messages must not wait for the database.
    if subscription and (message.type == "run:state" or not subscription.is_verified):
        await hub.wait_until_current(message.channel_id)
        subscription = connection.subscriptions.get(message.channel_id)
    if subscription is None or not subscription.is_verified:
        raise NotFoundError(f"This connection has not joined channel {message.channel_id}")
    if subscription.kind == "workstation":
        raise ForbiddenError("A workstation only receives")
    if isinstance(subscription.state, RoomDetail):
        _authorize_in_room(connection, subscription.state, message)

    # Appending to the JSON object costs a fraction of building the event's model.
    text = f'{message.model_dump_json()[:-1]},"sender":{connection.sender_json}}}'
    lossy_stream: LossyStream | None = None
    match message.type:
        case "pose":
            lossy_stream = message.type
        case "frame":
            lossy_stream = message.type
            connection.send(FrameReceivedEvent(channel_id=message.channel_id))
        case "mesh":
            lossy_stream = message.type
            _open_stream(connection, message).mesh_text = text
        case "run:state":
            _open_stream(connection, message).record_state(message, text)
        case "run:points":
            _open_stream(connection, message).record_points(message, text)
    hub.bus.publish(Broadcast(message.channel_id, text, connection.id, None, lossy_stream))


async def _reserve_new_run_id(hub: Hub, connection: Connection, message: RunStateMessage) -> None:
    user_id, stream = connection.sender.user_id, connection.live_stream
    is_new = stream is None or not stream.is_current_run(message.run_id)
    if is_new and user_id is not None and message.run_id is not None:
        await hub.database.run(partial(reserve_id, owner_id=user_id, reserved_id=message.run_id))


def _open_stream(connection: Connection, message: StreamMessage) -> LiveStream:
    if connection.live_stream is None or connection.live_stream.channel_id != message.channel_id:
        connection.live_stream = LiveStream(message.channel_id)
    return connection.live_stream


def _authorize_in_room(connection: Connection, room: RoomDetail, message: StreamMessage) -> None:
    if room.my_role is None:
        raise ForbiddenError(f"Only a member may send to room {room.id}")
    if message.type == "run:state" and message.status != "idle":
        user_id, device_id = connection.sender.user_id, connection.sender.device_id
        if message.followed_run_id is not None:
            require_aligned_device(room, user_id, device_id)
        elif message.status == "armed":
            require_right_to_arm(room, user_id, device_id)
        else:
            # A run that is in progress continues in a room that has paused or closed since Arm.
            require_recording_role(room)
            require_aligned_device(room, user_id, device_id)
    elif message.type == "run:points":
        run_state = _open_stream(connection, message).run_state
        if run_state is None or run_state.followed_run_id is None:
            require_recording_role(room)
