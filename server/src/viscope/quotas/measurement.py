"""How much of the database one user occupies."""

from functools import cache, reduce
from operator import add
from typing import cast
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    bindparam,
    func,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.orm import Session

from viscope.ai.models import AiQuery
from viscope.calibrations.models import Calibration
from viscope.changes.models import Change
from viscope.database import Base
from viscope.organizations.access import select_managed_organization_ids
from viscope.organizations.models import Organization
from viscope.presets.models import Preset
from viscope.rooms.access import select_hosted_room_ids
from viscope.rooms.models import RestoreState, Room
from viscope.runs.models import PendingUpload, Run, RunReference, RunView, TrackBatch
from viscope.simulations.models import Simulation
from viscope.tasks.models import Task
from viscope.workstations.models import Replay, ReplayBatch, Workstation


def build_ownership_conditions(user_id: UUID) -> dict[type[Base], ColumnElement[bool]]:
    track_keys = union_all(
        select(Run.id, Run.track_id).where(Run.owner_id == user_id),
        select(PendingUpload.run_id, PendingUpload.id).where(PendingUpload.owner_id == user_id),
    )
    workstation_ids = select(Workstation.id).where(Workstation.owner_id == user_id)
    is_own_replay = Replay.workstation_id.in_(workstation_ids)
    return {
        Run: Run.owner_id == user_id,
        PendingUpload: PendingUpload.owner_id == user_id,
        TrackBatch: tuple_(TrackBatch.run_id, TrackBatch.track_id).in_(track_keys),
        RunReference: RunReference.run_id.in_(select(Run.id).where(Run.owner_id == user_id)),
        RunView: RunView.recorded_by == user_id,
        Calibration: Calibration.owner_id == user_id,
        Preset: Preset.owner_id == user_id,
        Simulation: Simulation.owner_id == user_id,
        Change: Change.owner_id == user_id,
        AiQuery: AiQuery.user_id == user_id,
        Organization: Organization.id.in_(select_managed_organization_ids(user_id)),
        Task: Task.class_id.in_(select_managed_organization_ids(user_id)),
        Room: Room.id.in_(select_hosted_room_ids(user_id)),
        RestoreState: RestoreState.user_id == user_id,
        Replay: is_own_replay,
        ReplayBatch: ReplayBatch.replay_id.in_(select(Replay.id).where(is_own_replay)),
    }


def select_stored_bytes(model: type[Base], condition: ColumnElement[bool]) -> Select[int]:
    """Adds up columns, because the size of a whole row would load its large values from disk."""
    sizes = [func.coalesce(func.pg_column_size(column), 0) for column in model.__table__.columns]
    return select(func.coalesce(func.sum(reduce(add, sizes)), 0)).where(condition)


@cache
def select_bytes_by_table() -> CompoundSelect[int]:
    """Built once, because that takes far more of the process's time than executing it."""
    conditions = build_ownership_conditions(cast(UUID, bindparam("user_id")))
    return union_all(
        *(select_stored_bytes(model, is_owned) for model, is_owned in conditions.items())
    )


def measure_data_bytes(session: Session, user_id: UUID) -> int:
    """As stored: compressed, and without indexes."""
    return sum(session.scalars(select_bytes_by_table(), {"user_id": user_id}))
