"""Bounds request bodies, after decompressing those that arrive as gzip."""

import zlib

from fastapi.security.utils import get_authorization_scheme_param
from pydantic import SecretStr
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from viscope.auth.tokens import ACCESS_TOKEN_AUDIENCE
from viscope.errors import UnauthorizedError
from viscope.signing import verify_token

MAX_BODY_BYTES = 8 * 1024 * 1024
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


class BodyTooLargeError(HTTPException):
    """An `HTTPException`, because FastAPI turns any other error of a body read into a 400."""

    def __init__(self) -> None:
        super().__init__(413, f"body must not exceed {MAX_BODY_BYTES} bytes")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, secret_key: SecretStr) -> None:
        self._app = app
        self._secret_key = secret_key

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            headers = Headers(scope=scope)
            receive = limit_body(receive, int(headers.get("content-length", 0)))
            if headers.get("content-encoding", "").lower() == "gzip":
                receive = self._require_account(receive, headers)
                receive = limit_body(decompress_body(receive), declared_bytes=0)
        await self._app(scope, receive, send)

    def _require_account(self, receive: Receive, headers: Headers) -> Receive:
        """Routes parse before they authenticate, and 8 kB of gzip can expand to the whole limit."""
        _, token = get_authorization_scheme_param(headers.get("authorization"))

        async def receive_from_account() -> Message:
            try:
                verify_token(self._secret_key, ACCESS_TOKEN_AUDIENCE, token)
            except UnauthorizedError as error:
                message = "A gzip body requires a valid account token"
                raise HTTPException(401, message, error.headers) from error
            return await receive()

        return receive_from_account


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
        try:
            # One byte beyond the limit is enough for `limit_body` to refuse the request.
            return {**message, "body": decompressor.decompress(message["body"], MAX_BODY_BYTES + 1)}
        except zlib.error as error:
            raise HTTPException(400, "body is not valid gzip") from error

    return receive_decompressed
