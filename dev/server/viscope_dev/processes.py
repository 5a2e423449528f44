"""Child processes that tests and benchmarks start on loopback, kill and start again."""

import os
import signal
import socket
import subprocess
import tempfile
import time
from abc import ABC, abstractmethod
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import Self

LOOPBACK = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK, port)) == 0


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


class ManagedProcess(ABC):
    """Runs within a `with` block. `directory` keeps its data across restarts."""

    def __init__(self) -> None:
        self._temporary_directory = tempfile.TemporaryDirectory(prefix="viscope-")
        self.directory = Path(self._temporary_directory.name)
        self.port = find_free_port()
        self.process: subprocess.Popen[bytes]

    @abstractmethod
    def build_command(self) -> list[str]: ...

    def build_environment(self) -> dict[str, str]:
        return dict(os.environ)

    def is_ready(self) -> bool:
        return is_port_open(self.port)

    @property
    def pid(self) -> int:
        return self.process.pid

    def read_log(self) -> str:
        return (self.directory / "output.log").read_text()

    def start(self) -> None:
        with (self.directory / "output.log").open("ab") as log_file:
            self.process = subprocess.Popen(
                self.build_command(),
                cwd=self.directory,
                env=self.build_environment(),
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        try:
            wait_until(
                lambda: self.process.poll() is not None or self.is_ready(),
                f"{type(self).__name__} is ready",
            )
        except BaseException:
            self.kill()
            raise
        if self.process.returncode is not None:
            raise RuntimeError(f"{type(self).__name__} exited:\n{self.read_log()}")

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.pid, signal.SIGKILL)
        self.process.wait()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        if self.process.poll() is None:
            self.kill()
        self._temporary_directory.cleanup()
