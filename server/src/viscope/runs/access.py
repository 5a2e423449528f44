from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from viscope.changes.service import check_not_deleted
from viscope.database import acquire_lock
from viscope.errors import ForbiddenError, NotFoundError
from viscope.rooms.access import select_hosted_room_ids, select_readable_room_ids
from viscope.runs.models import Run


def build_readable_condition(user_id: UUID) -> ColumnElement[bool]:
    return (Run.owner_id == user_id) | Run.room_id.in_(select_readable_room_ids(user_id))


def find_readable_run(session: Session, user_id: UUID, run_id: UUID) -> Run | None:
    return session.scalar(select(Run).where(Run.id == run_id, build_readable_condition(user_id)))


def get_readable_run(session: Session, user_id: UUID, run_id: UUID) -> Run:
    run = find_readable_run(session, user_id, run_id)
    if run is None:
        check_not_deleted(session, user_id, "run", run_id)
        raise NotFoundError(f"No run has id {run_id}")
    return run


def lock_run_owners(session: Session, run_ids: Sequence[UUID]) -> None:
    """Locks in a fixed order, so that two bulk reviews cannot deadlock."""
    for owner_id in sorted(set(session.scalars(select(Run.owner_id).where(Run.id.in_(run_ids))))):
        acquire_lock(session, owner_id)


def lock_readable_run(session: Session, user_id: UUID, run_id: UUID) -> Run:
    lock_run_owners(session, [run_id])
    return get_readable_run(session, user_id, run_id)


def lock_own_run(session: Session, user_id: UUID, run_id: UUID) -> Run:
    acquire_lock(session, user_id)
    run = get_readable_run(session, user_id, run_id)
    if run.owner_id != user_id:
        raise ForbiddenError("Only its owner may change a run")
    return run


def is_host(session: Session, user_id: UUID, room_id: UUID | None) -> bool:
    return room_id is not None and room_id in session.scalars(select_hosted_room_ids(user_id)).all()


def may_review(run: Run, user_id: UUID, is_room_host: bool) -> bool:
    return is_room_host if run.room_id is not None else run.owner_id == user_id


def may_delete(run: Run, user_id: UUID, is_room_host: bool) -> bool:
    is_own_unaccepted = run.owner_id == user_id and run.state != "accepted"
    return is_own_unaccepted or may_review(run, user_id, is_room_host)
