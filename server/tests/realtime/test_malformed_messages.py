import copy
import json
import random
from collections.abc import Iterator
from typing import Any

import pytest

from tests.support.classroom import Classroom, Json
from tests.support.sockets import SocketFactory
from viscope.realtime.client_messages import MAX_MESSAGE_LENGTH
from viscope.realtime.connection import CloseCode
from viscope_dev.realtime_payloads import (
    DEVICE_ID,
    build_frame,
    build_join,
    build_mesh,
    build_pairing,
    build_points,
    build_pose,
    build_run_state,
)

MALFORMED_VALUES: list[Any] = [
    *(None, True, [], {}, [[]], {"type": None}),
    *(-1, 0, 0.5, 2**64, 1e308, float("nan"), float("inf")),
    *("", "\x00", "\ud800", "'; --", "x" * 5_000, "00000000-0000-0000-0000-000000000000"),
]
MALFORMED_PAYLOADS: list[str | bytes] = ["", "{", "null", "[]", "[" * 100_000, b"\xff\x00", b""]


def iterate_entries(node: object) -> Iterator[tuple[Any, Any]]:
    """Yields each container of a JSON value with each of its keys."""
    if isinstance(node, dict | list):
        for key in list(node) if isinstance(node, dict) else range(len(node)):
            yield node, key
            yield from iterate_entries(node[key])


def corrupt_message(message: Json, generator: random.Random) -> str:
    corrupted = copy.deepcopy(message)
    container, key = generator.choice(list(iterate_entries(corrupted)))
    if generator.random() < 0.2:
        del container[key]
    else:
        container[key] = generator.choice(MALFORMED_VALUES)
    text = json.dumps(corrupted)
    return text[: generator.randrange(len(text))] if generator.random() < 0.05 else text


@pytest.mark.parametrize("seed", [1, 2])
def test_malformed_messages_harm_neither_sender_nor_receiver(
    open_socket: SocketFactory, classroom: Classroom, seed: int
) -> None:
    classroom.align_members()
    sender = open_socket().authenticate(classroom.participant)
    receiver = open_socket().authenticate(classroom.observer)
    sender.join_room(classroom.id)
    receiver.join_room(classroom.id)
    builders = [build_join, build_pose, build_frame, build_mesh, build_points, build_pairing]
    templates = [build(classroom.id) for build in builders]
    templates += [
        build_run_state(classroom.id, "armed"),
        {"type": "workstation:join", "channelId": classroom.task_id},
        {"type": "room:leave", "channelId": classroom.task_id},
    ]
    generator = random.Random(seed)

    for payload in MALFORMED_PAYLOADS:
        sender.connection.send(payload)
    for _ in range(500):
        sender.connection.send(corrupt_message(generator.choice(templates), generator))
    sender.send(build_pose(classroom.id, t_ms=12345))

    assert len(sender.flush()) > 250
    assert receiver.wait_for("pose", lambda event: event["tMs"] == 12345)


def test_a_malformed_first_message_closes_the_socket(open_socket: SocketFactory) -> None:
    generator = random.Random(3)
    templates = [{"type": "auth", "token": "a.b.c", "deviceId": DEVICE_ID}, build_pairing("token")]
    payloads = [corrupt_message(generator.choice(templates), generator) for _ in range(40)]

    for payload in [*MALFORMED_PAYLOADS, *payloads]:
        socket = open_socket()
        socket.connection.send(payload)
        assert socket.wait_for_close() == CloseCode.UNAUTHORIZED, payload


def test_an_oversized_message_is_refused(open_socket: SocketFactory, classroom: Classroom) -> None:
    socket = open_socket().authenticate(classroom.host)

    socket.connection.send(" " * (MAX_MESSAGE_LENGTH + 1))

    assert socket.wait_for("error:message")["code"] == "payload_too_large"
