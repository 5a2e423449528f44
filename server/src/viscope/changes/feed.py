from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.changes.models import Change
from viscope.changes.restores import find_latest_restore_time
from viscope.changes.schemas import ChangePage, ChangeQuery, Deletion
from viscope.presets.models import Preset
from viscope.presets.schemas import PresetDetail
from viscope.runs.models import Run
from viscope.runs.serialization import serialize_runs
from viscope.simulations.models import Simulation
from viscope.simulations.schemas import SimulationDetail

RowT = TypeVar("RowT", Run, Preset, Simulation)


def load_owned_rows(
    session: Session, model: type[RowT], owner_id: UUID, ids: Sequence[UUID]
) -> Sequence[RowT]:
    query = select(model).where(model.id.in_(ids), model.owner_id == owner_id)
    return session.scalars(query.order_by(model.id)).all()


def read_changes(session: Session, owner_id: UUID, query: ChangeQuery) -> ChangePage:
    rows = session.scalars(
        select(Change)
        .where(Change.owner_id == owner_id, Change.sequence_number > query.cursor)
        .order_by(Change.sequence_number)
        .limit(query.limit + 1)
    ).all()
    changes = rows[: query.limit]
    ids = [change.resource_id for change in changes if not change.is_deleted]

    runs = load_owned_rows(session, Run, owner_id, ids)
    presets = load_owned_rows(session, Preset, owner_id, ids)
    simulations = load_owned_rows(session, Simulation, owner_id, ids)
    return ChangePage(
        runs=serialize_runs(session, owner_id, runs),
        presets=[PresetDetail.model_validate(preset) for preset in presets],
        simulations=[SimulationDetail.model_validate(simulation) for simulation in simulations],
        deletions=[
            Deletion(kind=change.kind, id=change.resource_id)
            for change in changes
            if change.is_deleted
        ],
        cursor=changes[-1].sequence_number if changes else query.cursor,
        has_more=len(rows) > query.limit,
        restored_at=find_latest_restore_time(session),
    )
