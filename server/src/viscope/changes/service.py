"""Every write to a user's synced data first takes `acquire_lock(session, owner_id)`.

That one lock orders conflicting writes, and makes an owner's sequence numbers commit in order,
so that a reader of the feed never skips one.
"""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from viscope.changes.models import Change, ResourceKind
from viscope.errors import DeletedError


def record_change(
    session: Session,
    owner_id: UUID,
    kind: ResourceKind,
    resource_id: UUID,
    is_deleted: bool = False,
) -> None:
    statement = insert(Change).values(
        owner_id=owner_id, kind=kind, resource_id=resource_id, is_deleted=is_deleted
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Change.owner_id, Change.kind, Change.resource_id],
            set_={"sequence_number": statement.excluded.sequence_number, "is_deleted": is_deleted},
        )
    )


def check_not_deleted(
    session: Session, owner_id: UUID, kind: ResourceKind, resource_id: UUID
) -> None:
    change = session.get(Change, (owner_id, kind, resource_id))
    if change is not None and change.is_deleted:
        raise DeletedError(f"The {kind} {resource_id} was deleted")
