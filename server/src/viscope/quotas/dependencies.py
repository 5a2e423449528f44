from datetime import timedelta

from fastapi import Depends

from viscope.auth.dependencies import CurrentUser
from viscope.context import Context
from viscope.dependencies import DatabaseSession, RequestBody
from viscope.rate_limits.service import RateLimit

DELETIONS_PER_USER = RateLimit("deletions_per_user", 10_000, timedelta(days=1))


def check_data_quota(
    body: RequestBody, context: Context, session: DatabaseSession, user: CurrentUser
) -> None:
    context.data_quota.check_write(session, user.id, len(body))


def check_deletion_rate(context: Context, user: CurrentUser) -> None:
    """Any id leaves a tombstone, and a deletion must also work for a user who is over the quota."""
    context.rate_limiter.consume(DELETIONS_PER_USER, str(user.id))


# For every route that can add rows without bound.
DATA_QUOTA = Depends(check_data_quota)
DELETION_RATE_LIMIT = Depends(check_deletion_rate)
