"""Queries for the ids of analysed runs that a user may read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from viscope.ai.conditions import Condition
from viscope.runs.models import Run

MAX_RUN_COUNT = 40
MAX_SEARCH_MATCH_COUNT = 500


@dataclass(frozen=True)
class RunFinder:
    """Every query of retrieval starts from `select_runs`, which applies the access rule."""

    session: Session
    user_id: UUID
    readable_room_ids: list[UUID]

    def select_runs(self, *conditions: Condition) -> Select[UUID]:
        # With the room ids as values, the planner knows how much of the table the caller can read.
        is_readable = (Run.owner_id == self.user_id) | Run.room_id.in_(self.readable_room_ids)
        return select(Run.id).where(is_readable, Run.analysis.is_not(None), *conditions)

    def find_ids(
        self, *conditions: Condition, limit: int = MAX_RUN_COUNT + 1, oldest_first: bool = False
    ) -> list[UUID]:
        order = Run.started_at if oldest_first else Run.started_at.desc()
        statement = self.select_runs(*conditions).order_by(order).limit(limit)
        return list(self.session.scalars(statement))

    def search_ids(self, *conditions: Condition) -> list[UUID]:
        """Sorts after matching. In date order, a rare word would cost a scan of every run."""
        statement = self.select_runs(*conditions).add_columns(Run.started_at)
        matches = statement.cte().prefix_with("MATERIALIZED")
        latest = select(matches.c.id).order_by(matches.c.started_at.desc())
        return list(self.session.scalars(latest.limit(MAX_SEARCH_MATCH_COUNT)))

    def find_own_ids_first(
        self, *conditions: Condition, limit: int, oldest_first: bool = False
    ) -> list[UUID]:
        """A teacher without runs of their own means the class's by "my runs"."""
        is_own = Run.owner_id == self.user_id
        own_ids = self.find_ids(is_own, *conditions, limit=limit, oldest_first=oldest_first)
        return own_ids or self.find_ids(*conditions, limit=limit, oldest_first=oldest_first)
