from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from viscope.errors import QuotaExceededError
from viscope.quotas.measurement import measure_data_bytes
from viscope.settings import Settings

# Covers what a request stores besides its body, such as ids and the answer to a question.
REQUEST_OVERHEAD_BYTES = 10_000
MAX_UNMEASURED_BYTES = 20_000_000


@dataclass
class UsageEstimate:
    measured_bytes: int
    unmeasured_bytes: int = 0


class DataQuota:
    """Bounds each user's database rows.

    A measurement reads all of them, so this process adds up the user's request sizes instead, and
    measures again after `MAX_UNMEASURED_BYTES` or before it refuses a request.
    """

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._estimates: dict[UUID, UsageEstimate] = {}

    def check_write(self, session: Session, user_id: UUID, body_bytes: int) -> None:
        quota_bytes = self._settings.data_quota_bytes
        write_bytes = body_bytes + REQUEST_OVERHEAD_BYTES
        estimate = self._estimates.get(user_id)
        if (
            estimate is None
            or estimate.unmeasured_bytes > MAX_UNMEASURED_BYTES
            or estimate.measured_bytes + estimate.unmeasured_bytes + write_bytes > quota_bytes
        ):
            estimate = UsageEstimate(measure_data_bytes(session, user_id))
            self._estimates[user_id] = estimate
        if estimate.measured_bytes + write_bytes > quota_bytes:
            raise QuotaExceededError(
                f"The request would exceed the account's data quota of {quota_bytes} bytes", "body"
            )
        estimate.unmeasured_bytes += write_bytes
