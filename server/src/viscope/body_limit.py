from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 8 * 1024 * 1024


class BodyTooLargeError(HTTPException):
    """An `HTTPException`, because FastAPI turns any other error of a body read into a 400."""

    def __init__(self) -> None:
        super().__init__(413, f"body must not exceed {MAX_BODY_BYTES} bytes")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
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

        await self._app(scope, receive_within_limit, send)
