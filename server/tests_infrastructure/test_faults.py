"""Each fault is injected during uploads and a live room."""

import os
import shutil
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import pytest

from tests_infrastructure.lab_session import run_lab_session
from viscope.migrate import migrate_database
from viscope_dev.processes import wait_until
from viscope_dev.server_process import ServerProcess
from viscope_dev.services import PostgresCluster, RedisProcess


@dataclass(frozen=True)
class Deployment:
    postgres: PostgresCluster
    redis: RedisProcess
    first: ServerProcess
    second: ServerProcess


class SmallDiskServer(ServerProcess):
    """Has its media directory on a tmpfs that only this process has mounted."""

    def build_command(self) -> list[str]:
        script = 'mkdir -p "$0" && mount -t tmpfs -o size=256m tmpfs "$0" && exec "$@"'
        unshare = ["unshare", "--map-root-user", "--mount", "sh", "-c", script]
        return [*unshare, str(self.media_directory), *super().build_command()]

    def fill_disk(self) -> Path:
        path = Path(f"/proc/{self.pid}/root{self.media_directory}/filler")
        with path.open("wb") as file:
            while (free_bytes := shutil.disk_usage(path).free) > 500_000:
                os.posix_fallocate(file.fileno(), path.stat().st_size, free_bytes // 2)
        return path


@pytest.fixture(scope="module")
def deployment() -> Iterator[Deployment]:
    with PostgresCluster() as postgres, RedisProcess() as redis:
        migrate_database(postgres.url)
        environment = {"REDIS_URL": redis.url}
        with (
            ServerProcess(postgres.url, None, environment) as first,
            ServerProcess(postgres.url, first.media_directory, environment) as second,
        ):
            yield Deployment(postgres, redis, first, second)


def test_killed_server_process_loses_nothing(deployment: Deployment) -> None:
    with run_lab_session(deployment.first, deployment.second) as session:
        deployment.first.kill()
        run_count = len(session.acknowledged_run_ids)
        wait_until(
            lambda: len(session.acknowledged_run_ids) > run_count + 3,
            "the other process takes over",
        )
        deployment.first.start()

    session.assert_all_runs_whole()
    assert set(session.failures) == {None}


def test_crashed_database_loses_nothing(deployment: Deployment) -> None:
    with run_lab_session(deployment.first, deployment.second) as session:
        deployment.postgres.kill()
        wait_until(lambda: len(session.failures) > 10, "uploads fail")
        assert deployment.first.http.get("/health/ready").status_code == 503
        deployment.postgres.start()

    session.assert_all_runs_whole()
    assert set(session.failures) == {503}


def test_restarted_redis_interrupts_no_upload(deployment: Deployment) -> None:
    with run_lab_session(deployment.first, deployment.second) as session:
        deployment.redis.kill()
        run_count = len(session.acknowledged_run_ids)
        wait_until(lambda: len(session.acknowledged_run_ids) > run_count + 3, "runs upload")
        deployment.redis.start()

    session.assert_all_runs_whole()
    assert session.failures == []


def test_full_media_disk_delays_only_videos(database_url: str) -> None:
    with SmallDiskServer(database_url) as server:
        with run_lab_session(server) as session:
            filler_path = server.fill_disk()
            wait_until(lambda: len(session.failures) > 10, "videos fail")
            assert server.create_client().upload_run()["state"] == "analysed"
            filler_path.unlink()

        session.assert_all_runs_whole()
    assert set(session.failures) == {507}
