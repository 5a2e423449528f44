from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, to_thread
from sqlalchemy.orm import Session, sessionmaker

THREAD_COUNT = 3

Result = TypeVar("Result")


class DatabaseRunner:
    """Runs transactions off the event loop, on threads that REST requests cannot occupy."""

    def __init__(self, session_factory: sessionmaker[Session]) -> None:
        self._session_factory = session_factory
        self._limiter = CapacityLimiter(THREAD_COUNT)

    async def run(self, operation: Callable[[Session], Result]) -> Result:
        def run_transaction() -> Result:
            with self._session_factory.begin() as session:
                return operation(session)

        return await to_thread.run_sync(run_transaction, limiter=self._limiter)
