"""Serves an app on a loopback port, for the tests that need real sockets."""

import socket
import threading
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager

import uvicorn
from fastapi import FastAPI

WAIT_TIMEOUT_S = 30


def wait_until(is_met: Callable[[], object]) -> None:
    deadline_s = time.monotonic() + WAIT_TIMEOUT_S
    while not is_met():
        assert time.monotonic() < deadline_s, f"Condition not met within {WAIT_TIMEOUT_S} s"
        time.sleep(0.01)


@contextmanager
def serve_app(app: FastAPI) -> Iterator[str]:
    """Yields `host:port`."""
    config = uvicorn.Config(app, log_config=None, ws_per_message_deflate=False)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()
