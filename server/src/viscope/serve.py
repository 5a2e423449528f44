import gc
from collections.abc import Callable

import uvicorn
from fastapi import FastAPI

from viscope.app import create_app
from viscope.auth.mailer import SmtpMailer
from viscope.body_limit import MAX_BODY_BYTES
from viscope.logs import configure_logging
from viscope.media.directory_store import DirectoryMediaStore
from viscope.media.store import MediaStore
from viscope.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
# Above the number of objects in a typical track, most of which die with their request.
GC_THRESHOLD = 100_000


def create_media_store(settings: Settings) -> MediaStore:
    if settings.media_directory is not None:
        return DirectoryMediaStore(settings.media_directory)
    # Importing boto3 delays every start, so only a server with a bucket does it.
    from viscope.media.s3_store import S3MediaStore

    return S3MediaStore(settings)


def create_production_app() -> FastAPI:
    configure_logging()
    # A collection stops every live room, so keep the imported modules out of it and make it rare.
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD)
    settings = Settings()
    return create_app(settings, SmtpMailer(settings), create_media_store(settings))


def run_server(settings: Settings, app_factory: str | Callable[[], FastAPI]) -> None:
    """Serves until SIGINT or SIGTERM, then lets running requests finish."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_BODY_BYTES,
        ws_per_message_deflate=False,
    )
