"""These tests run against Uvicorn, because back pressure and closing need real sockets."""

from collections.abc import Iterator
from contextlib import ExitStack

import pytest
from fastapi import FastAPI
from httpx2 import Client
from websockets.sync.client import connect

from tests.support.live_server import serve_app
from tests.support.sockets import Socket, SocketFactory


@pytest.fixture
def address(app: FastAPI) -> Iterator[str]:
    with serve_app(app) as server_address:
        yield server_address


@pytest.fixture
def client(address: str) -> Iterator[Client]:
    with Client(base_url=f"http://{address}", timeout=30, trust_env=False) as http_client:
        yield http_client


@pytest.fixture
def open_socket(address: str) -> Iterator[SocketFactory]:
    with ExitStack() as stack:

        def connect_socket() -> Socket:
            url = f"ws://{address}/realtime"
            return Socket(stack.enter_context(connect(url, proxy=None, max_queue=None)))

        yield connect_socket
