from functools import cache
from typing import Literal

from alembic.migration import MigrationContext
from fastapi import APIRouter

from viscope.context import Context
from viscope.dependencies import DatabaseSession
from viscope.errors import UnavailableError
from viscope.migrate import get_head_revision
from viscope.schema import Schema

router = APIRouter(tags=["health"])

get_expected_revision = cache(get_head_revision)


class Health(Schema):
    status: Literal["ok"]
    service: Literal["viscope"]


@router.get("/health")
async def get_health() -> Health:
    """Succeeds while the process serves requests."""
    return Health(status="ok", service="viscope")


@router.get("/health/ready")
def get_readiness(context: Context, session: DatabaseSession) -> Health:
    """Succeeds when the database is migrated and the media store is reachable."""
    revision = MigrationContext.configure(session.connection()).get_current_revision()
    if revision != get_expected_revision():
        raise UnavailableError(
            f"The database is at revision {revision}, expected {get_expected_revision()}"
        )
    context.media_store.check_available()
    return Health(status="ok", service="viscope")
