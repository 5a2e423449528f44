"""A WebSocket client for a server on a real port, and builders of its messages."""

import json
from collections.abc import Callable
from typing import Any
from uuid import uuid4

import pytest
from pydantic import TypeAdapter
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection

from tests.support.classroom import CAMERA, CONDITIONS, DEVICE_ID, JPEG_BASE64, Json
from viscope.realtime.server_messages import ServerMessage
from viscope_dev.accounts import Account

RECEIVE_TIMEOUT_S = 30
RUN_ID = str(uuid4())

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


def build_join(channel_id: str) -> Json:
    return {
        "type": "room:join",
        "channelId": channel_id,
        "receivesPoses": True,
        "receivesFrames": True,
    }


def build_pairing(pairing_token: str) -> Json:
    return {
        "type": "auth:pairing",
        "pairingToken": pairing_token,
        "deviceId": DEVICE_ID,
        "displayName": "Student 1",
    }


def build_pose(channel_id: str, t_ms: float = 0) -> Json:
    return {"type": "pose", "channelId": channel_id, "tMs": t_ms, **CAMERA}


def build_frame(channel_id: str, t_ms: float = 0, jpeg_base64: str = JPEG_BASE64) -> Json:
    return {"type": "frame", "channelId": channel_id, "tMs": t_ms, "jpegBase64": jpeg_base64}


def build_mesh(channel_id: str) -> Json:
    mesh = {"positions": [0, 0, 0, 1, 0, 0, 0, 1, 0], "indices": [0, 1, 2]}
    return {"type": "mesh", "channelId": channel_id, "mesh": mesh}


def build_run_state(channel_id: str, status: str, followed_run_id: str | None = None) -> Json:
    return {
        "type": "run:state",
        "channelId": channel_id,
        "runId": None if status == "idle" else RUN_ID,
        "status": status,
        "conditions": CONDITIONS,
        "scaleMarks": None,
        "events": [],
        "followedRunId": followed_run_id,
    }


def build_points(channel_id: str, start_index: int = 0, point_count: int = 1) -> Json:
    points = [
        {"tMs": index, "x": 0, "y": 0, "z": 0.26 - index * 1e-5, "confidence": 0.9}
        for index in range(start_index, start_index + point_count)
    ]
    return {
        "type": "run:points",
        "channelId": channel_id,
        "runId": RUN_ID,
        "startIndex": start_index,
        "points": points,
    }
