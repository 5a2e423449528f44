"""Branches on `message.type`, since `isinstance` on a model costs more than parsing a pose."""

from pydantic import ValidationError
from pydantic_core import from_json
from sqlalchemy.exc import SQLAlchemyError

from viscope.errors import ApiError, ForbiddenError, InvalidInputError, PayloadTooLargeError
from viscope.realtime.client_messages import (
    MAX_MESSAGE_LENGTH,
    ClientMessage,
    RoomJoinMessage,
    RoomLeaveMessage,
    StreamMessage,
    WorkstationJoinMessage,
    client_message_adapter,
)
from viscope.realtime.connection import CloseCode, Connection, PairingCredential, Subscription
from viscope.realtime.hub import Hub
from viscope.realtime.relay import relay_message
from viscope.realtime.server_messages import MessageErrorEvent, RoleErrorEvent

MAX_SUBSCRIPTIONS_PER_CONNECTION = 200
MAX_ERROR_LENGTH = 300
# `validate_json` is faster, but takes up to 200 times the length of its input in memory.
MAX_DIRECT_VALIDATION_LENGTH = 64 * 1024

SubscriptionMessage = RoomJoinMessage | RoomLeaveMessage | WorkstationJoinMessage


def parse_message(payload: str | bytes) -> ClientMessage:
    if len(payload) > MAX_MESSAGE_LENGTH:
        raise PayloadTooLargeError(
            f"A message has at most {MAX_MESSAGE_LENGTH} characters, got {len(payload)}"
        )
    try:
        if len(payload) <= MAX_DIRECT_VALIDATION_LENGTH:
            return client_message_adapter.validate_json(payload)
        return client_message_adapter.validate_python(from_json(payload))
    except ValidationError as error:
        detail = error.errors(include_input=False)[0]
        field = ".".join(map(str, detail["loc"])) or "message"
        raise InvalidInputError(f"{field}: {detail['msg']}"[:MAX_ERROR_LENGTH]) from error
    except ValueError as error:
        raise InvalidInputError(f"message: invalid JSON, {error}") from error


async def dispatch_message(hub: Hub, connection: Connection, payload: str | bytes) -> None:
    """Answers every refusal with an error message, and keeps the connection open."""
    try:
        message = parse_message(payload)
        match message.type:
            case "auth" | "auth:pairing":
                raise InvalidInputError("This connection is authenticated already")
            case "pong":
                return
            case _:
                await _handle_channel_message(hub, connection, message)
    except (InvalidInputError, PayloadTooLargeError) as error:
        connection.send(MessageErrorEvent(code=error.code, message=error.message))
    except SQLAlchemyError:
        # The client repeats its run's state and points after reconnecting.
        connection.close(CloseCode.TRY_AGAIN_LATER)


async def _handle_channel_message(
    hub: Hub, connection: Connection, message: SubscriptionMessage | StreamMessage
) -> None:
    try:
        match message.type:
            case "room:join" | "room:leave" | "workstation:join":
                await _change_subscription(hub, connection, message)
            case _:
                await relay_message(hub, connection, message)
    except InvalidInputError:
        raise
    except ApiError as error:
        connection.send(
            RoleErrorEvent(
                channel_id=message.channel_id,
                refused_type=message.type,
                code=error.code,
                message=error.message,
            )
        )


async def _change_subscription(
    hub: Hub, connection: Connection, message: SubscriptionMessage
) -> None:
    if isinstance(connection.credential, PairingCredential):
        raise ForbiddenError("A pairing token only permits streaming to its workstation")
    if message.type == "room:leave":
        hub.unsubscribe(connection, message.channel_id)
        return
    if (
        len(connection.subscriptions.keys() | {message.channel_id})
        > MAX_SUBSCRIPTIONS_PER_CONNECTION
    ):
        raise ForbiddenError(
            f"A connection joins at most {MAX_SUBSCRIPTIONS_PER_CONNECTION} channels"
        )
    if message.type == "room:join":
        subscription = Subscription(
            connection, message.channel_id, "room", message.receives_poses, message.receives_frames
        )
    else:
        subscription = Subscription(
            connection, message.channel_id, "workstation", receives_poses=True, receives_frames=True
        )
    await hub.subscribe(subscription)
