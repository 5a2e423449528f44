import math
from dataclasses import dataclass
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from viscope.database import get_current_time
from viscope.errors import RateLimitedError
from viscope.rate_limits.models import RateLimitWindow
from viscope.signing import compute_keyed_hash


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimiter:
    """Fixed windows in PostgreSQL, shared by all processes.

    Each call commits by itself, so a request that fails and rolls back still counts.
    """

    def __init__(self, session_factory: sessionmaker[Session], secret_key: SecretStr) -> None:
        self._session_factory = session_factory
        self._secret_key = secret_key

    def consume(self, limit: RateLimit, subject: str) -> None:
        now = get_current_time()
        key = self._build_key(limit, subject)
        is_expired = RateLimitWindow.expires_at <= now
        statement = (
            insert(RateLimitWindow)
            .values(key=key, count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitWindow.key],
                set_={
                    "count": case((is_expired, 1), else_=RateLimitWindow.count + 1),
                    "expires_at": case(
                        (is_expired, now + limit.window), else_=RateLimitWindow.expires_at
                    ),
                },
                where=is_expired | (RateLimitWindow.count < limit.max_count),
            )
            .returning(RateLimitWindow.key)
        )
        with self._session_factory.begin() as session:
            if session.scalar(statement) is not None:
                return
            remaining = session.get_one(RateLimitWindow, key).expires_at - now
        retry_after_seconds = math.ceil(remaining.total_seconds())
        raise RateLimitedError(
            f"Too many attempts; retry in {retry_after_seconds} s", retry_after_seconds
        )

    def refund(self, limit: RateLimit, subject: str) -> None:
        """Takes back one `consume`, for limits that count only some outcomes."""
        with self._session_factory.begin() as session:
            session.execute(
                update(RateLimitWindow)
                .where(RateLimitWindow.key == self._build_key(limit, subject))
                .where(RateLimitWindow.count > 0)
                .values(count=RateLimitWindow.count - 1)
            )

    def _build_key(self, limit: RateLimit, subject: str) -> str:
        return compute_keyed_hash(self._secret_key, f"{limit.name}:{subject}")


def purge_expired_windows(session: Session) -> None:
    session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= get_current_time()))
