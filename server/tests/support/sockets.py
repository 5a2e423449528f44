"""A WebSocket client for a server on a real port."""

import json
from collections.abc import Callable
from typing import Any

import pytest
from pydantic import TypeAdapter
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection

from tests.support.classroom import Json
from viscope.realtime.server_messages import ServerMessage
from viscope_dev.accounts import Account
from viscope_dev.realtime_payloads import DEVICE_ID, build_join

RECEIVE_TIMEOUT_S = 30

server_message_adapter: TypeAdapter[ServerMessage] = TypeAdapter(ServerMessage)


class Socket:
    """Checks every received message against the published schema."""

    def __init__(self, connection: ClientConnection, *, answers_pings: bool = True) -> None:
        self.connection = connection
        self._answers_pings = answers_pings

    def send(self, message: Json) -> None:
        self.connection.send(json.dumps(message))

    def receive(self) -> Json:
        text = self.connection.recv(RECEIVE_TIMEOUT_S)
        server_message_adapter.validate_json(text)
        message: Json = json.loads(text)
        if message["type"] == "ping" and self._answers_pings:
            self.send({"type": "pong"})
        return message

    def receive_until(self, is_last: Callable[[Json], Any]) -> list[Json]:
        messages = [self.receive()]
        ping_count = 0
        while not is_last(messages[-1]):
            ping_count += messages[-1]["type"] == "ping"
            assert ping_count < 6, f"Timed out after {[message['type'] for message in messages]}"
            messages.append(self.receive())
        return messages

    def wait_for(self, message_type: str, matches: Callable[[Json], Any] = bool) -> Json:
        return self.receive_until(
            lambda message: message["type"] == message_type and matches(message)
        )[-1]

    def flush(self) -> list[Json]:
        """Returns what arrived up to the point where the server had handled all that was sent."""
        self.send({"type": "flush"})
        messages = self.receive_until(lambda message: "'flush'" in message.get("message", ""))
        return messages[:-1]

    def wait_for_close(self) -> int | None:
        with pytest.raises(ConnectionClosed) as closure:
            self.receive_until(lambda _: False)
        return closure.value.rcvd.code if closure.value.rcvd else None

    def authenticate(self, account: Account, device_id: str = DEVICE_ID) -> "Socket":
        self.send({"type": "auth", "token": account.token, "deviceId": device_id})
        self.wait_for("ready")
        return self

    def join_room(self, room_id: str, **selection: bool) -> Json:
        self.send(build_join(room_id) | selection)
        room: Json = self.wait_for("room:state", lambda event: event["channelId"] == room_id)[
            "room"
        ]
        return room


SocketFactory = Callable[[], Socket]


def filter_messages(messages: list[Json], message_type: str) -> list[Json]:
    return [message for message in messages if message["type"] == message_type]
