"""The life of one WebSocket: authentication, its reading and writing tasks, and the heartbeat."""

import asyncio
from contextlib import suppress
from functools import partial

from anyio import create_task_group, fail_after, move_on_after
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from sqlalchemy.exc import SQLAlchemyError

from viscope.context import Context
from viscope.errors import ApiError
from viscope.realtime.authentication import authenticate_message
from viscope.realtime.connection import CloseCode, Connection, PairingCredential, Subscription
from viscope.realtime.dispatch import dispatch_message, parse_message
from viscope.realtime.hub import Hub
from viscope.realtime.server_messages import PingEvent, ReadyEvent
from viscope.realtime.throttle import Throttle
from viscope.settings import Settings

AUTHENTICATION_TIMEOUT_S = 10.0
CLOSE_TIMEOUT_S = 2.0
MAX_UNANSWERED_PING_COUNT = 2

router = APIRouter()


@router.websocket("/realtime")
async def serve_socket(websocket: WebSocket, context: Context) -> None:
    hub: Hub = websocket.app.state.hub
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        connection = await _authenticate_socket(websocket, hub, context.settings)
        if isinstance(connection, Connection):
            close_code = await _serve_connection(websocket, hub, connection, context.settings)
        else:
            close_code = connection
        if websocket.client_state == websocket.application_state == WebSocketState.CONNECTED:
            with move_on_after(CLOSE_TIMEOUT_S), suppress(RuntimeError):
                await websocket.close(close_code, close_code.name.lower())


async def _authenticate_socket(
    websocket: WebSocket, hub: Hub, settings: Settings
) -> Connection | CloseCode:
    try:
        with fail_after(AUTHENTICATION_TIMEOUT_S):
            message = parse_message(await _receive_payload(websocket))
        sender, credential = await hub.database.run(
            partial(authenticate_message, settings=settings, message=message)
        )
    except TimeoutError:
        return CloseCode.TIMED_OUT
    except ApiError:
        return CloseCode.UNAUTHORIZED
    except SQLAlchemyError:
        return CloseCode.TRY_AGAIN_LATER
    if not hub.registry.has_capacity(credential):
        return CloseCode.TRY_AGAIN_LATER
    return Connection(sender, credential)


async def _serve_connection(
    websocket: WebSocket, hub: Hub, connection: Connection, settings: Settings
) -> CloseCode:
    interval_s = settings.heartbeat_interval_seconds
    connection.send(ReadyEvent(heartbeat_interval_ms=round(interval_s * 1000)))
    hub.add_connection(connection)
    try:
        async with create_task_group() as tasks:
            tasks.start_soon(_write_messages, websocket, connection)
            tasks.start_soon(_read_messages, websocket, hub, connection)
            tasks.start_soon(_send_pings, connection, interval_s)
            await connection.close_code
            tasks.cancel_scope.cancel()
    finally:
        hub.remove_connection(connection)
    return connection.close_code.result()


async def _receive_payload(websocket: WebSocket) -> str | bytes:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return frame.get("text") or frame.get("bytes") or ""


async def _read_messages(websocket: WebSocket, hub: Hub, connection: Connection) -> None:
    if isinstance(connection.credential, PairingCredential):
        channel_id = connection.credential.workstation_id
        await hub.subscribe(
            Subscription(
                connection, channel_id, "pairing", receives_poses=False, receives_frames=False
            )
        )
    loop, throttle = asyncio.get_running_loop(), Throttle()
    with suppress(WebSocketDisconnect):
        while True:
            payload = await _receive_payload(websocket)
            connection.unanswered_ping_count = 0
            now_s = loop.time()
            is_backlogged = throttle.is_busy(now_s)
            delay_s = throttle.compute_delay_s(len(payload), now_s)
            # Yields even without a delay: draining one backlog at a time would starve the bus.
            if is_backlogged:
                await asyncio.sleep(delay_s)
            await dispatch_message(hub, connection, payload)
    connection.close(CloseCode.NORMAL)


async def _write_messages(websocket: WebSocket, connection: Connection) -> None:
    # The reader ends the connection, after it has relayed what the client sent before closing.
    # Uvicorn raises RuntimeError once it has closed the socket itself, as on a protocol error.
    with suppress(WebSocketDisconnect, RuntimeError):
        while True:
            await websocket.send_text(await connection.outbox.get())


async def _send_pings(connection: Connection, interval_s: float) -> None:
    while True:
        await asyncio.sleep(interval_s)
        if connection.unanswered_ping_count >= MAX_UNANSWERED_PING_COUNT:
            connection.close(CloseCode.TIMED_OUT)
            return
        connection.unanswered_ping_count += 1
        connection.send(PingEvent())
