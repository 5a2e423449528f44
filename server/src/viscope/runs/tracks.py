from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select, tuple_
from sqlalchemy.orm import Session

from viscope.errors import ConflictError, InvalidInputError
from viscope.runs.batch_body import parse_batch
from viscope.runs.models import PendingUpload, Run, TrackBatch
from viscope.runs.track_schemas import RunTrackBatch, RunTrackPage, TrackPoint


def read_batch_content(session: Session, run: Run, batch_index: int) -> str:
    batch = session.get(TrackBatch, (run.id, run.track_id, batch_index))
    if batch is None:
        raise ConflictError(f"Track {run.track_id} was replaced during the request; retry")
    return batch.content


def read_batch(session: Session, run: Run, batch_index: int) -> RunTrackBatch:
    return parse_batch(read_batch_content(session, run, batch_index))


def read_track_page(session: Session, run: Run, batch_index: int) -> RunTrackPage:
    if batch_index < run.batch_count:
        batch = read_batch(session, run, batch_index)
    elif batch_index == 0:
        batch = RunTrackBatch(points=[], observations=[], camera_path=[])
    else:
        raise InvalidInputError(
            f"batchIndex must be below {run.batch_count}, got {batch_index}", "batchIndex"
        )
    return RunTrackPage(track_id=run.track_id, batch_count=run.batch_count, **dict(batch))


def read_points(session: Session, run: Run) -> list[TrackPoint]:
    return [
        point
        for batch_index in range(run.batch_count)
        for point in read_batch(session, run, batch_index).points
    ]


def delete_tracks(session: Session, run_ids: Sequence[UUID] | Select[UUID]) -> None:
    session.execute(delete(TrackBatch).where(TrackBatch.run_id.in_(run_ids)))
    session.execute(delete(PendingUpload).where(PendingUpload.run_id.in_(run_ids)))


def delete_pending_uploads(session: Session, condition: ColumnElement[bool]) -> None:
    track_keys = select(PendingUpload.run_id, PendingUpload.id).where(condition)
    session.execute(
        delete(TrackBatch).where(tuple_(TrackBatch.run_id, TrackBatch.track_id).in_(track_keys))
    )
    session.execute(delete(PendingUpload).where(condition))
