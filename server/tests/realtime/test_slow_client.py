import asyncio
import socket
from uuid import uuid4

import pytest
from websockets.sync.client import connect

from tests.support.classroom import Classroom
from tests.support.sockets import Socket, SocketFactory, filter_messages
from viscope.realtime import throttle
from viscope.realtime.connection import AccountCredential, CloseCode, Connection
from viscope.realtime.outbox import MAX_QUEUED_CHARACTERS, Outbox
from viscope.realtime.server_messages import Sender
from viscope_dev.realtime_payloads import build_frame, build_points, build_run_state

FRAME_COUNT = 60
LARGE_JPEG_BASE64 = "/9j/" + "A" * 500_000


def test_a_stalled_client_delays_nobody_and_loses_only_frames(
    address: str, open_socket: SocketFactory, classroom: Classroom, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(throttle, "BURST_S", 60)
    classroom.align_members()
    host_name, port = address.split(":")
    small_buffer_socket = socket.create_connection((host_name, int(port)))
    small_buffer_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 256 * 1024)
    with connect(f"ws://{address}/realtime", sock=small_buffer_socket, max_queue=1) as connection:
        stalled = Socket(connection).authenticate(classroom.observer)
        recorder = open_socket().authenticate(classroom.participant)
        host = open_socket().authenticate(classroom.host)
        for client in (stalled, recorder, host):
            client.join_room(classroom.id)
        recorder.send(build_run_state(classroom.id, "tracking"))

        for index in range(FRAME_COUNT):
            recorder.send(build_points(classroom.id, index))
            recorder.send(build_frame(classroom.id, index, LARGE_JPEG_BASE64))
            assert host.wait_for("frame")["tMs"] == index
        messages = stalled.receive_until(lambda message: message.get("tMs") == FRAME_COUNT - 1)

    point_indexes = [event["startIndex"] for event in filter_messages(messages, "run:points")]
    assert point_indexes == list(range(FRAME_COUNT))
    assert len(filter_messages(messages, "frame")) < FRAME_COUNT


def test_the_outbox_keeps_reliable_messages_and_the_latest_of_each_stream() -> None:
    outbox = Outbox()
    outbox.put_latest("first phone", "pose 1")
    outbox.put_reliable("points 1")
    outbox.put_latest("second phone", "pose 2")
    outbox.put_latest("first phone", "pose 3")
    outbox.put_reliable("points 2")

    async def read_all() -> list[str]:
        return [await outbox.get() for _ in range(4)]

    assert asyncio.run(read_all()) == ["points 1", "points 2", "pose 3", "pose 2"]


def test_a_client_too_far_behind_is_closed_instead_of_skipped() -> None:
    async def overflow_outbox() -> CloseCode:
        sender = Sender(user_id=uuid4(), device_id="phone", display_name="Student 1")
        connection = Connection(sender, AccountCredential(uuid4()))
        for _ in range(3):
            connection.send_text("x" * (MAX_QUEUED_CHARACTERS // 2))
        return connection.close_code.result()

    assert asyncio.run(overflow_outbox()) == CloseCode.TOO_SLOW


def test_only_a_backlog_makes_the_throttle_busy() -> None:
    socket_throttle = throttle.Throttle()

    socket_throttle.compute_delay_s(500, now_s=1)

    assert socket_throttle.is_busy(now_s=1)
    assert not socket_throttle.is_busy(now_s=1 + 1 / 15)


def test_a_flood_is_paced_and_a_normal_stream_is_not() -> None:
    normal, flooded = throttle.Throttle(), throttle.Throttle()

    normal_delays_s = [normal.compute_delay_s(10_000, index / 100) for index in range(3_000)]
    flood_delays_s = [flooded.compute_delay_s(100, now_s=0) for _ in range(3_000)]

    assert max(normal_delays_s) == 0
    assert flood_delays_s[-1] == pytest.approx(8, abs=0.1)
