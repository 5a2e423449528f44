"""Bounds request bodies, after decompressing those that arrive as gzip."""

import zlib

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 8 * 1024 * 1024
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


class BodyTooLargeError(HTTPException):
    """An `HTTPException`, because FastAPI turns any other error of a body read into a 400."""

    def __init__(self) -> None:
        super().__init__(413, f"body must not exceed {MAX_BODY_BYTES} bytes")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            headers = Headers(scope=scope)
            receive = limit_body(receive, int(headers.get("content-length", 0)))
            if headers.get("content-encoding", "").lower() == "gzip":
                receive = limit_body(decompress_body(receive), declared_bytes=0)
        await self._app(scope, receive, send)


def limit_body(receive: Receive, declared_bytes: int) -> Receive:
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        if declared_bytes > MAX_BODY_BYTES:
            raise BodyTooLargeError
        message = await receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > MAX_BODY_BYTES:
            raise BodyTooLargeError
        return message

    return receive_within_limit


def decompress_body(receive: Receive) -> Receive:
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)

    async def receive_decompressed() -> Message:
        message = await receive()
        if "body" not in message:
            return message
        # One byte beyond the limit is enough for `limit_body` to refuse the request.
        return {**message, "body": decompressor.decompress(message["body"], MAX_BODY_BYTES + 1)}

    return receive_decompressed
