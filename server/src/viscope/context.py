from dataclasses import dataclass
from typing import Annotated

from anyio import CapacityLimiter, Semaphore
from fastapi import Depends
from sqlalchemy.orm import Session, sessionmaker
from starlette.requests import HTTPConnection

from viscope.auth.mailer import Mailer
from viscope.media.store import MediaStore
from viscope.quotas.data_quota import DataQuota
from viscope.rate_limits.service import RateLimiter
from viscope.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """What one server process shares between its requests and jobs."""

    settings: Settings
    session_factory: sessionmaker[Session]
    session_semaphore: Semaphore
    mailer: Mailer
    mail_thread_limiter: CapacityLimiter
    media_store: MediaStore
    rate_limiter: RateLimiter
    data_quota: DataQuota


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
