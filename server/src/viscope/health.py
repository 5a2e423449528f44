from typing import Literal

from fastapi import APIRouter

from viscope.context import Context
from viscope.dependencies import DatabaseSession
from viscope.migrate import check_migrated
from viscope.schema import Schema

router = APIRouter(tags=["health"])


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
    check_migrated(session.connection())
    context.media_store.check_available()
    return Health(status="ok", service="viscope")
