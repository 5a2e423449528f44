from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from viscope.errors import ConflictError, ForbiddenError
from viscope.rooms.access import select_joined_room_ids
from viscope.runs.access import is_host, lock_readable_run
from viscope.runs.attachment_schemas import (
    ReferenceResult,
    ReferenceResultInput,
    RunViewDetail,
    RunViewInput,
)
from viscope.runs.models import Run, RunReference, RunView
from viscope.runs.notifications import announce_change
from viscope.runs.reservations import is_reserved_by_other_user
from viscope.schema import NumericSchema

MAX_ATTACHMENT_COUNT = 10


def dump_attachments(session: Session, run_id: UUID) -> bytes:
    """Returns `RunAttachments` as JSON."""
    references = dump_rows(session, RunReference, ReferenceResult, run_id)
    views = dump_rows(session, RunView, RunViewDetail, run_id)
    return b'{"references":[%b],"views":[%b]}' % (references, views)


def dump_rows(
    session: Session, model: type[RunReference | RunView], schema: type[NumericSchema], run_id: UUID
) -> bytes:
    """Converts one row at a time, because its objects take far more memory than its JSON."""
    query = select(model).filter_by(run_id=run_id).order_by(model.created_at)
    rows = session.scalars(query.execution_options(yield_per=1))
    return b",".join(to_json(schema.model_validate(row)) for row in rows)


def lock_run_for_reference(session: Session, user_id: UUID, run_id: UUID) -> Run:
    run = lock_readable_run(session, user_id, run_id)
    if run.owner_id != user_id and not is_host(session, user_id, run.room_id):
        raise ForbiddenError("Only the owner and the host may change a run's references")
    return run


def check_attachment_count(
    session: Session, model: type[RunReference | RunView], run_id: UUID, attachment_id: UUID
) -> None:
    other_count = session.scalars(
        select(func.count()).where(model.run_id == run_id, model.id != attachment_id)
    ).one()
    if other_count >= MAX_ATTACHMENT_COUNT:
        raise ConflictError(f"A run holds at most {MAX_ATTACHMENT_COUNT} of each attachment")


def save_reference(
    session: Session, user_id: UUID, run_id: UUID, reference_id: UUID, body: ReferenceResultInput
) -> None:
    run = lock_run_for_reference(session, user_id, run_id)
    check_attachment_count(session, RunReference, run_id, reference_id)
    session.merge(RunReference(run_id=run_id, id=reference_id, **body.dump_columns()))
    announce_change(session, run)


def remove_reference(session: Session, user_id: UUID, run_id: UUID, reference_id: UUID) -> None:
    run = lock_run_for_reference(session, user_id, run_id)
    session.execute(delete(RunReference).filter_by(run_id=run_id, id=reference_id))
    announce_change(session, run)


def save_view(
    session: Session, user_id: UUID, run_id: UUID, view_id: UUID, body: RunViewInput
) -> None:
    """A view is a raw recording and never changes, so a repeat has no effect."""
    run = lock_readable_run(session, user_id, run_id)
    is_member = run.room_id in session.scalars(select_joined_room_ids(user_id)).all()
    if run.owner_id != user_id and not is_member:
        raise ForbiddenError("Only members of the run's room may add a view")
    if session.get(RunView, (run_id, view_id)) is None:
        if is_reserved_by_other_user(session, user_id, view_id):
            raise ForbiddenError(f"Another user recorded view {view_id}", "viewId")
        check_attachment_count(session, RunView, run_id, view_id)
        session.add(RunView(run_id=run_id, id=view_id, recorded_by=user_id, **body.dump_columns()))
        announce_change(session, run)
