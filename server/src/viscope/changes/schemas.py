from uuid import UUID

from pydantic import Field

from viscope.changes.models import ResourceKind
from viscope.presets.schemas import PresetDetail
from viscope.runs.schemas import RunDetail
from viscope.schema import Instant, Schema
from viscope.simulations.schemas import SimulationDetail


class ChangeQuery(Schema):
    cursor: int = Field(default=0, ge=0, lt=2**53)
    limit: int = Field(default=200, ge=1, le=200)


class Deletion(Schema):
    kind: ResourceKind
    id: UUID


class ChangePage(Schema):
    runs: list[RunDetail]
    presets: list[PresetDetail]
    simulations: list[SimulationDetail]
    deletions: list[Deletion]
    cursor: int
    has_more: bool
    restored_at: Instant | None = Field(
        description="When the database was last restored from a backup. After it changes, read "
        "the feed from cursor 0 and resend what is missing."
    )
