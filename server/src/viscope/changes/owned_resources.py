"""Reading and deleting the synced resources that only their owner sees."""

from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from viscope.changes.models import ResourceKind
from viscope.changes.service import check_not_deleted, record_change
from viscope.database import acquire_lock
from viscope.errors import NotFoundError
from viscope.presets.models import Preset
from viscope.simulations.models import Simulation

RowT = TypeVar("RowT", Preset, Simulation)


@dataclass(frozen=True)
class OwnedResource(Generic[RowT]):
    kind: ResourceKind
    model: type[RowT]

    def find_row(self, session: Session, owner_id: UUID, resource_id: UUID) -> RowT | None:
        """Returns None if `resource_id` is free."""
        row = session.get(self.model, resource_id)
        if row is not None and row.owner_id != owner_id:
            raise NotFoundError(f"No {self.kind} has id {resource_id}")
        return row

    def get_row(self, session: Session, owner_id: UUID, resource_id: UUID) -> RowT:
        row = self.find_row(session, owner_id, resource_id)
        if row is None:
            check_not_deleted(session, owner_id, self.kind, resource_id)
            raise NotFoundError(f"No {self.kind} has id {resource_id}")
        return row

    def lock_row(self, session: Session, owner_id: UUID, resource_id: UUID) -> RowT | None:
        acquire_lock(session, owner_id)
        check_not_deleted(session, owner_id, self.kind, resource_id)
        return self.find_row(session, owner_id, resource_id)

    def save_row(self, session: Session, row: RowT) -> RowT:
        record_change(session, row.owner_id, self.kind, row.id)
        return session.merge(row)

    def delete_row(self, session: Session, owner_id: UUID, resource_id: UUID) -> None:
        acquire_lock(session, owner_id)
        row = self.find_row(session, owner_id, resource_id)
        if row is not None:
            session.delete(row)
        record_change(session, owner_id, self.kind, resource_id, is_deleted=True)
