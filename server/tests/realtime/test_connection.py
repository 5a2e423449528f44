import pytest
from fastapi import FastAPI
from httpx2 import Client

from tests.support.classroom import Classroom
from tests.support.sockets import Socket, SocketFactory
from viscope.realtime import registry, router
from viscope.realtime.connection import CloseCode
from viscope_dev.realtime_payloads import DEVICE_ID, build_join


def test_a_bad_token_closes_the_socket(open_socket: SocketFactory) -> None:
    socket = open_socket()

    socket.send({"type": "auth", "token": "not-a-token", "deviceId": DEVICE_ID})

    assert socket.wait_for_close() == CloseCode.UNAUTHORIZED


def test_the_first_message_must_authenticate(
    open_socket: SocketFactory, classroom: Classroom
) -> None:
    socket = open_socket()

    socket.send(build_join(classroom.id))

    assert socket.wait_for_close() == CloseCode.UNAUTHORIZED


def test_a_socket_that_never_authenticates_is_closed(
    open_socket: SocketFactory, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_S", 0.05)

    assert open_socket().wait_for_close() == CloseCode.TIMED_OUT


def test_unanswered_pings_time_the_connection_out(
    app: FastAPI, open_socket: SocketFactory, classroom: Classroom
) -> None:
    app.state.context.settings.heartbeat_interval_seconds = 0.05
    socket = Socket(open_socket().connection, answers_pings=False)

    socket.authenticate(classroom.participant)

    assert socket.wait_for_close() == CloseCode.TIMED_OUT


def test_one_token_holds_a_limited_number_of_connections(
    open_socket: SocketFactory, classroom: Classroom, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(registry, "MAX_CONNECTIONS_PER_CREDENTIAL", 1)
    open_socket().authenticate(classroom.host)
    socket = open_socket()

    socket.send({"type": "auth", "token": classroom.host.token, "deviceId": DEVICE_ID})

    assert socket.wait_for_close() == CloseCode.TRY_AGAIN_LATER


def test_signing_out_closes_only_that_account(
    client: Client, open_socket: SocketFactory, classroom: Classroom
) -> None:
    host = open_socket().authenticate(classroom.host)
    participant = open_socket().authenticate(classroom.participant)

    client.post("/auth/sign-out", json={"refreshToken": classroom.participant.refresh_token})

    assert participant.wait_for_close() == CloseCode.UNAUTHORIZED
    assert host.join_room(classroom.id)["myRole"] == "host"


def test_the_messages_are_published_as_discriminated_unions(app: FastAPI) -> None:
    schemas = app.openapi()["components"]["schemas"]

    assert "auth" in schemas["ClientMessage"]["discriminator"]["mapping"]
    assert {
        "member:join",
        "member:leave",
        "anchor:set",
        "run:state",
        "pose",
        "frame",
        "host:left",
        "error:role",
    } <= schemas["ServerMessage"]["discriminator"]["mapping"].keys()
