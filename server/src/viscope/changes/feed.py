from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.changes.models import Change
from viscope.changes.schemas import ChangePage, ChangeQuery, Deletion
from viscope.presets.models import Preset
from viscope.presets.schemas import PresetDetail
from viscope.runs.models import Run
from viscope.runs.serialization import serialize_runs
from viscope.simulations.models import Simulation
from viscope.simulations.schemas import SimulationDetail


def read_changes(session: Session, owner_id: UUID, query: ChangeQuery) -> ChangePage:
    rows = session.scalars(
        select(Change)
        .where(Change.owner_id == owner_id, Change.sequence_number > query.cursor)
        .order_by(Change.sequence_number)
        .limit(query.limit + 1)
    ).all()
    changes = rows[: query.limit]
    ids = [change.resource_id for change in changes if not change.is_deleted]

    runs = session.scalars(select(Run).where(Run.id.in_(ids)).filter_by(owner_id=owner_id))
    presets = session.scalars(select(Preset).where(Preset.id.in_(ids)).filter_by(owner_id=owner_id))
    simulations = session.scalars(
        select(Simulation).where(Simulation.id.in_(ids)).filter_by(owner_id=owner_id)
    )
    return ChangePage(
        runs=serialize_runs(session, owner_id, runs.all()),
        presets=[PresetDetail.model_validate(preset) for preset in presets],
        simulations=[SimulationDetail.model_validate(simulation) for simulation in simulations],
        deletions=[
            Deletion(kind=change.kind, id=change.resource_id)
            for change in changes
            if change.is_deleted
        ],
        cursor=changes[-1].sequence_number if changes else query.cursor,
        has_more=len(rows) > query.limit,
    )
