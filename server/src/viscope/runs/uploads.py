"""Stages a version of a run until its track is whole, then commits both at once."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from viscope.changes.service import check_not_deleted
from viscope.database import acquire_lock, get_current_time
from viscope.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from viscope.runs.access import find_readable_run
from viscope.runs.batch_body import ValidatedBatch
from viscope.runs.models import PendingUpload, Run, TrackBatch
from viscope.runs.notifications import announce_change
from viscope.runs.reservations import is_reserved_by_other_user
from viscope.runs.schemas import RunInput, RunUpload, RunUploadStatus
from viscope.runs.serialization import serialize_run
from viscope.runs.tracks import delete_pending_uploads
from viscope.runs.versions import apply_version, check_version

UPLOAD_IDLE_TIMEOUT = timedelta(days=7)


def lock_upload_target(session: Session, user_id: UUID, run_id: UUID) -> Run | None:
    """Returns None for a run that does not exist yet. Another user's id names the field `runId`."""
    acquire_lock(session, user_id)
    run = session.get(Run, run_id)
    if run is not None and run.owner_id == user_id:
        return run
    check_not_deleted(session, user_id, "run", run_id)
    if run is None and not is_reserved_by_other_user(session, user_id, run_id):
        return None
    if find_readable_run(session, user_id, run_id) is None:
        raise NotFoundError(f"No run has id {run_id}", "runId")
    raise ForbiddenError("Only its owner may change a run", "runId")


def start_upload(
    session: Session, user_id: UUID, run_id: UUID, upload: RunUpload
) -> RunUploadStatus:
    run = lock_upload_target(session, user_id, run_id)
    if run is not None and run.upload_id == upload.upload_id:
        return create_committed_status(session, run)
    if run is None and upload.run.revision > 0 and upload.batch_count is None:
        raise NotFoundError(f"No run has id {run_id}; send it with its track", "batchCount")
    check_version(session, user_id, run, upload.run, has_track=upload.batch_count is not None)

    if run is not None and upload.batch_count is None:
        return commit_version(session, run, upload.upload_id, upload.run, upload.min_revision)
    if run is not None and run.track_id == upload.upload_id:
        raise ConflictError("uploadId names an earlier version of the run", "uploadId")

    pending = find_pending_upload(session, user_id, run_id, upload.upload_id)
    if pending is None:
        pending = PendingUpload(
            run_id=run_id,
            id=upload.upload_id,
            owner_id=user_id,
            batch_count=upload.batch_count or 0,
        )
    elif pending.batch_count != upload.batch_count:
        raise ConflictError(f"uploadId began with batchCount={pending.batch_count}", "batchCount")
    pending.run = upload.run.model_dump(mode="json")
    pending.min_revision = upload.min_revision
    session.add(pending)
    return commit_if_complete(session, run, pending)


def store_batch(
    session: Session,
    user_id: UUID,
    run_id: UUID,
    upload_id: UUID,
    batch_index: int,
    batch: ValidatedBatch,
) -> RunUploadStatus:
    run = lock_upload_target(session, user_id, run_id)
    if run is not None and run.upload_id == upload_id:
        return create_committed_status(session, run)
    pending = find_pending_upload(session, user_id, run_id, upload_id)
    if pending is None:
        raise NotFoundError(f"No upload has id {upload_id}; send the run again")
    if batch_index >= pending.batch_count:
        raise InvalidInputError(
            f"batchIndex must be below {pending.batch_count}, got {batch_index}", "batchIndex"
        )
    session.merge(
        TrackBatch(
            run_id=run_id,
            track_id=upload_id,
            batch_index=batch_index,
            point_count=batch.point_count,
            content=batch.content,
        )
    )
    pending.updated_at = get_current_time()
    return commit_if_complete(session, run, pending)


def find_pending_upload(
    session: Session, user_id: UUID, run_id: UUID, upload_id: UUID
) -> PendingUpload | None:
    return session.scalar(
        select(PendingUpload).filter_by(run_id=run_id, id=upload_id, owner_id=user_id)
    )


def commit_if_complete(
    session: Session, run: Run | None, pending: PendingUpload
) -> RunUploadStatus:
    batches = session.execute(
        select(TrackBatch.batch_index, TrackBatch.point_count).filter_by(
            run_id=pending.run_id, track_id=pending.id
        )
    ).all()
    missing_indexes = set(range(pending.batch_count)) - {batch.batch_index for batch in batches}
    if missing_indexes:
        return RunUploadStatus(missing_batch_indexes=sorted(missing_indexes), run=None)

    # The run may have been accepted or edited while the batches were on their way.
    version = RunInput.model_validate(pending.run)
    check_version(session, pending.owner_id, run, version, has_track=True)
    run = run or Run(id=pending.run_id, owner_id=pending.owner_id, revision=0)
    run.track_id = pending.id
    run.batch_count = pending.batch_count
    run.point_count = sum(batch.point_count for batch in batches)
    return commit_version(session, run, pending.id, version, pending.min_revision)


def commit_version(
    session: Session, run: Run, upload_id: UUID, version: RunInput, min_revision: int
) -> RunUploadStatus:
    run.upload_id = upload_id
    apply_version(session, run, version)
    run.revision = max(run.revision, min_revision)
    discard_pending_uploads(session, run.id, run.track_id)
    announce_change(session, run)
    return create_committed_status(session, run)


def create_committed_status(session: Session, run: Run) -> RunUploadStatus:
    return RunUploadStatus(missing_batch_indexes=[], run=serialize_run(session, run.owner_id, run))


def discard_pending_uploads(session: Session, run_id: UUID, current_track_id: UUID) -> None:
    session.execute(delete(PendingUpload).filter_by(run_id=run_id))
    session.execute(
        delete(TrackBatch).where(
            TrackBatch.run_id == run_id, TrackBatch.track_id != current_track_id
        )
    )


def purge_abandoned_uploads(session: Session) -> None:
    is_abandoned = PendingUpload.updated_at < get_current_time() - UPLOAD_IDLE_TIMEOUT
    owner_ids = session.scalars(select(PendingUpload.owner_id).where(is_abandoned))
    for owner_id in sorted(set(owner_ids)):
        acquire_lock(session, owner_id)
        delete_pending_uploads(session, is_abandoned & (PendingUpload.owner_id == owner_id))
