"""One JSON object a line, without tokens, sign-in codes or email addresses."""

import logging
import re
import sys
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

# The server's own events never hold these, but the text of a library's exception can.
SENSITIVE_TEXT = re.compile(r"eyJ[\w-]+\.[\w-]+\.[\w-]+|[^\s@'\"(<=]{1,64}@[\w.-]+")

logger = structlog.get_logger()


def redact_event(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    return {
        name: SENSITIVE_TEXT.sub("[redacted]", value) if isinstance(value, str) else value
        for name, value in event.items()
    }


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_event,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    # Below WARNING, libraries log URLs with their query strings.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)


class RequestLogMiddleware:
    """Logs the route's template, never the URL, which can hold a media token or a search."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_seconds = time.perf_counter()
        status_code = 500

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, record_status)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_seconds) * 1000, 1),
                client_address=scope["client"][0] if scope.get("client") else None,
            )
