"""Two server processes that share a room through a private Redis."""

import asyncio
from collections.abc import Iterator
from contextlib import ExitStack
from dataclasses import dataclass
from uuid import uuid4

import pytest
from anyio import create_task_group
from redis import Redis
from sqlalchemy import update
from websockets.sync.client import connect

from tests.support.classroom import Classroom, create_classroom
from tests.support.sockets import Socket
from tests.support.workstations import create_workstation
from viscope.database import get_current_time
from viscope.realtime.bus_events import Broadcast, BusEvent
from viscope.realtime.connection import CloseCode
from viscope.realtime.models import Presence
from viscope.realtime.redis_bus import REDIS_CHANNEL, RedisBus
from viscope_dev.databases import open_migrated_database
from viscope_dev.processes import WAIT_TIMEOUT_SECONDS, wait_until
from viscope_dev.realtime_payloads import (
    build_frame,
    build_pairing,
    build_points,
    build_pose,
    build_run_state,
)
from viscope_dev.server_process import ServerProcess
from viscope_dev.services import RedisProcess


@dataclass(frozen=True)
class Cluster:
    redis: RedisProcess
    first: ServerProcess
    second: ServerProcess

    def is_connected(self) -> bool:
        with Redis.from_url(self.redis.url) as client:
            return bool(client.pubsub_numsub(REDIS_CHANNEL) == [(REDIS_CHANNEL.encode(), 2)])


@pytest.fixture(scope="module")
def running_cluster() -> Iterator[Cluster]:
    with open_migrated_database() as database_url, RedisProcess() as redis:
        environment = {"REDIS_URL": redis.url}
        with (
            ServerProcess(database_url, environment=environment) as first,
            ServerProcess(database_url, environment=environment) as second,
        ):
            yield Cluster(redis, first, second)


@pytest.fixture
def cluster(running_cluster: Cluster) -> Cluster:
    wait_until(running_cluster.is_connected, "both processes have subscribed")
    return running_cluster


@pytest.fixture
def stack() -> Iterator[ExitStack]:
    with ExitStack() as exit_stack:
        yield exit_stack


def open_socket(stack: ExitStack, server: ServerProcess) -> Socket:
    url = f"{server.url.replace('http', 'ws')}/realtime"
    return Socket(stack.enter_context(connect(url, proxy=None, max_queue=None)))


@pytest.fixture
def classroom(cluster: Cluster) -> Classroom:
    """Its requests go to the first process."""
    room = create_classroom(
        cluster.first.http, lambda name="": cluster.first.create_client(name).account
    )
    room.align_members()
    return room


@pytest.fixture
def recorder(cluster: Cluster, classroom: Classroom, stack: ExitStack) -> Socket:
    socket = open_socket(stack, cluster.first).authenticate(classroom.participant)
    socket.join_room(classroom.id)
    socket.send(build_run_state(classroom.id, "tracking"))
    socket.send(build_points(classroom.id, 0))
    socket.flush()
    return socket


@pytest.fixture
def observer(cluster: Cluster, classroom: Classroom, recorder: Socket, stack: ExitStack) -> Socket:
    """On the second process, and caught up on the recorder's run."""
    socket = open_socket(stack, cluster.second).authenticate(classroom.observer)
    socket.join_room(classroom.id)
    socket.wait_for("run:points")
    recorder.wait_for("member:join", lambda event: event["member"]["role"] == "observer")
    return socket


def test_a_stream_crosses_processes(
    classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    recorder.send(build_points(classroom.id, 1))
    recorder.send(build_pose(classroom.id, t_ms=7))

    observer.wait_for("run:points", lambda event: event["startIndex"] == 1)
    assert observer.wait_for("pose")["tMs"] == 7


def test_presence_covers_both_processes(
    classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    assert classroom.get_detail()["onlineCount"] == 2

    observer.connection.close()

    assert recorder.wait_for("member:leave")["userId"] == str(classroom.observer.id)


def test_a_removal_reaches_the_other_process(classroom: Classroom, observer: Socket) -> None:
    classroom.request(classroom.host, "DELETE", f"/members/{classroom.observer.id}")

    assert observer.wait_for("error:role")["code"] == "not_found"


def test_a_sign_out_reaches_the_other_process(classroom: Classroom, observer: Socket) -> None:
    classroom.client.post("/auth/sign-out", json={"refreshToken": classroom.observer.refresh_token})

    assert observer.wait_for_close() == CloseCode.UNAUTHORIZED


def test_a_phone_streams_to_a_workstation_on_the_other_process(
    cluster: Cluster, stack: ExitStack
) -> None:
    workstation = create_workstation(cluster.first.create_client("Teacher"))
    screen = open_socket(stack, cluster.first).authenticate(workstation.owner.account)
    screen.send({"type": "workstation:join", "channelId": workstation.id})
    phone = open_socket(stack, cluster.second)
    phone.send(build_pairing(workstation.pairing_token))
    phone.wait_for("pairing:state", lambda event: event["pairing"]["isWorkstationConnected"])

    phone.send(build_frame(workstation.id, t_ms=7))

    assert screen.wait_for("frame")["tMs"] == 7


def test_what_happened_during_a_redis_outage_arrives_after_it(
    cluster: Cluster, classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    cluster.redis.kill()
    try:
        recorder.send(build_points(classroom.id, 1))
        classroom.request(classroom.host, "POST", "/leave")
        recorder.wait_for("host:left")
    finally:
        cluster.redis.start()

    pending = {("run:points", 1), ("host:left", None)}
    while pending:
        message = observer.receive()
        pending.discard((message["type"], message.get("startIndex")))
    assert classroom.get_detail()["onlineCount"] == 2


def test_a_burst_beyond_the_output_limit_of_redis_arrives_whole() -> None:
    """Redis disconnects a subscriber for which more than 32 MB are queued."""
    broadcasts = [Broadcast(uuid4(), "x" * 100_000) for _ in range(400)]

    async def exchange_burst(redis_url: str) -> list[BusEvent]:
        sent: asyncio.Queue[BusEvent] = asyncio.Queue()
        received: asyncio.Queue[BusEvent] = asyncio.Queue()
        sender, receiver = (
            RedisBus(redis_url, sent.put_nowait),
            RedisBus(redis_url, received.put_nowait),
        )
        async with create_task_group() as tasks:
            tasks.start_soon(receiver.run)
            await received.get()  # Its own resynchronization.
            tasks.start_soon(sender.run)
            await received.get()  # The sender's.
            for broadcast in broadcasts:
                sender.publish(broadcast)
            events = [await received.get()]
            while isinstance(events[-1], Broadcast) and len(events) < len(broadcasts):
                events.append(await received.get())
            tasks.cancel_scope.cancel()
        return events

    with RedisProcess() as redis:
        events = asyncio.run(asyncio.wait_for(exchange_burst(redis.url), WAIT_TIMEOUT_SECONDS))

    assert len(events) == len(broadcasts)
    assert events == broadcasts


def test_the_clients_of_a_killed_process_go_offline(
    cluster: Cluster, classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    cluster.second.kill()
    try:
        with cluster.first.open_session() as session:
            expiry = update(Presence).values(expires_at=get_current_time())
            session.execute(expiry.where(Presence.user_id == classroom.observer.id))

        assert recorder.wait_for("member:leave")["userId"] == str(classroom.observer.id)
    finally:
        cluster.second.start()
