"""Clients that keep uploading and keep a room open, retrying as the app does."""

import json
import random
import threading
import time
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from functools import partial
from itertools import cycle
from uuid import uuid4

from httpx2 import HTTPStatusError, TransportError
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from viscope_dev.api_client import ApiClient
from viscope_dev.classroom import create_room, join_room
from viscope_dev.payloads import build_run, build_track
from viscope_dev.processes import WAIT_TIMEOUT_SECONDS, wait_until
from viscope_dev.realtime_payloads import build_join, build_pose
from viscope_dev.server_process import ServerProcess

UPLOADER_COUNT = 3
RETRY_DELAY_SECONDS = 0.1
POSE_INTERVAL_SECONDS = 1 / 15
TRACK = build_track(50)
VIDEO = random.Random(1).randbytes(1_100_000)


class LabSession:
    """The host watches on the first server; the student streams poses to the last."""

    def __init__(self, servers: list[ServerProcess]) -> None:
        self.servers = servers
        self.host = servers[0].create_client("Teacher")
        self.student = servers[-1].create_client()
        self.room = create_room(self.host)
        join_room(self.student, self.room)
        self.acknowledged_run_ids: list[str] = []
        self.acknowledged_video_keys: list[str] = []
        self.announced_run_ids: set[str] = set()
        # An HTTP status, or None for a failed connection.
        self.failures: list[int | None] = []
        self.pose_count = 0
        self.is_ending = threading.Event()

    def upload_runs(self) -> None:
        while not self.is_ending.is_set():
            run_id = str(uuid4())
            run = build_run(roomId=self.room["id"])
            self._retry_action(
                partial(
                    ApiClient.upload_run,
                    run=run,
                    track=TRACK,
                    run_id=run_id,
                    upload_id=str(uuid4()),
                )
            )
            self.acknowledged_run_ids.append(run_id)
            key = self._retry_action(
                partial(ApiClient.upload_media, parent_id=run_id, content=VIDEO)
            )
            self.acknowledged_video_keys.append(str(key))

    def _retry_action(self, action: Callable[[ApiClient], object]) -> object:
        """Moves to the next server after each failure, as a load balancer would."""
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        servers = cycle(self.servers)
        while time.monotonic() < deadline:
            try:
                return action(ApiClient(next(servers).http, self.student.account))
            except TransportError:
                self.failures.append(None)
            except HTTPStatusError as error:
                self.failures.append(error.response.status_code)
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"The upload kept failing with {self.failures[-1]}")

    def maintain_connection(self, server: ServerProcess, client: ApiClient) -> None:
        while not self.is_ending.is_set():
            with suppress(OSError, WebSocketException):
                self._follow_room(server, client)
            time.sleep(RETRY_DELAY_SECONDS)

    def _follow_room(self, server: ServerProcess, client: ApiClient) -> None:
        with connect(f"{server.url.replace('http', 'ws')}/realtime", proxy=None) as socket:
            socket.send(
                json.dumps({"type": "auth", "token": client.account.token, "deviceId": "a"})
            )
            socket.send(json.dumps(build_join(self.room["id"])))
            while not self.is_ending.is_set():
                try:
                    message = json.loads(socket.recv(POSE_INTERVAL_SECONDS))
                except TimeoutError:
                    if client is self.student:
                        socket.send(json.dumps(build_pose(self.room["id"])))
                    continue
                if message["type"] == "ping":
                    socket.send(json.dumps({"type": "pong"}))
                elif client is self.host and message["type"] == "pose":
                    self.pose_count += 1
                elif client is self.host and message["type"] == "run:changed":
                    self.announced_run_ids.add(message["runId"])

    def wait_for_progress(self) -> None:
        """Returns once further videos are acknowledged and the host sees new poses and runs."""
        video_count = len(self.acknowledged_video_keys) + UPLOADER_COUNT
        wait_until(lambda: len(self.acknowledged_video_keys) >= video_count, "videos upload")
        pose_count, announced_count = self.pose_count, len(self.announced_run_ids)
        wait_until(lambda: self.pose_count > pose_count, "the host receives a pose")
        wait_until(lambda: len(self.announced_run_ids) > announced_count, "a run is announced")

    def assert_all_runs_whole(self) -> None:
        page = self.host.call("GET", "/runs")
        runs = page["items"]
        while page["nextCursor"] is not None:
            page = self.host.call("GET", "/runs", cursor=page["nextCursor"])
            runs += page["items"]
        assert sorted(run["id"] for run in runs) == sorted(self.acknowledged_run_ids)
        for run in runs:
            assert (run["revision"], run["roomId"]) == (1, self.room["id"])
            assert self.host.download_track(run["id"]) == TRACK
            assert self.host.send("GET", f"/media/{run['video']['key']}").content == VIDEO


@contextmanager
def run_lab_session(*servers: ServerProcess) -> Iterator[LabSession]:
    """Yields a session that is under way, and ends it only after it has recovered."""
    session = LabSession(list(servers))
    with ThreadPoolExecutor(UPLOADER_COUNT + 2) as executor:
        futures = [
            executor.submit(session.maintain_connection, servers[0], session.host),
            executor.submit(session.maintain_connection, servers[-1], session.student),
            *(executor.submit(session.upload_runs) for _ in range(UPLOADER_COUNT)),
        ]
        try:
            session.wait_for_progress()
            yield session
            session.wait_for_progress()
        finally:
            session.is_ending.set()
        for future in futures:
            future.result()
