from typing import Annotated

from fastapi import APIRouter, Query

from viscope.auth.dependencies import CurrentUser
from viscope.changes.feed import read_changes
from viscope.changes.schemas import ChangePage, ChangeQuery
from viscope.dependencies import DatabaseSession

router = APIRouter(tags=["changes"])


@router.get("/changes")
def list_changes(
    session: DatabaseSession, user: CurrentUser, query: Annotated[ChangeQuery, Query()]
) -> ChangePage:
    """The caller's own runs, presets and simulations that changed after `cursor`."""
    return read_changes(session, user.id, query)
