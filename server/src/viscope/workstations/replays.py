"""Runs sent to a workstation. Every writer holds the lock of the workstation's owner."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import Session

from viscope.database import acquire_lock, get_current_time
from viscope.errors import InvalidInputError, NotFoundError
from viscope.media.models import Media
from viscope.media.service import delete_media
from viscope.realtime.events import publish_channel_change
from viscope.runs.batch_body import ValidatedBatch, parse_batch
from viscope.runs.track_schemas import RunTrackBatch
from viscope.workstations.models import Replay, ReplayBatch, Workstation
from viscope.workstations.replay_schemas import ReplayContent

MAX_REPLAYS_PER_WORKSTATION = 5
REPLAY_LIFETIME = timedelta(hours=24)


def get_replay(session: Session, workstation: Workstation, replay_id: UUID) -> Replay:
    replay = session.get(Replay, replay_id)
    if replay is None or replay.workstation_id != workstation.id:
        raise NotFoundError(f"Replay {replay_id} not found")
    return replay


def create_replay(session: Session, workstation: Workstation, content: ReplayContent) -> Replay:
    """Replaces an earlier copy of the same run, and the oldest replay when there are too many."""
    is_of_workstation = Replay.workstation_id == workstation.id
    delete_replays(session, is_of_workstation & (Replay.run_id == content.run.id))
    surplus_ids = (
        select(Replay.id)
        .where(is_of_workstation)
        .order_by(Replay.sent_at.desc())
        .offset(MAX_REPLAYS_PER_WORKSTATION - 1)
        .correlate(None)
    )
    delete_replays(session, Replay.id.in_(surplus_ids))
    replay = Replay(
        workstation_id=workstation.id,
        run_id=content.run.id,
        display_code=content.run.display_code,
        sender_name=content.sender_name,
        content=content.model_dump_json(),
        batch_count=content.batch_count,
        is_complete=content.batch_count == 0,
    )
    session.add(replay)
    session.flush()
    publish_channel_change(session, workstation.id)
    return replay


def store_batch(session: Session, replay: Replay, batch_index: int, batch: ValidatedBatch) -> None:
    """The last missing batch makes the replay visible to the workstation."""
    if batch_index >= replay.batch_count:
        raise InvalidInputError(
            f"batchIndex must be below {replay.batch_count}, got {batch_index}", "batchIndex"
        )
    session.merge(ReplayBatch(replay_id=replay.id, batch_index=batch_index, content=batch.content))
    stored_count = session.scalar(select(func.count()).where(ReplayBatch.replay_id == replay.id))
    if stored_count == replay.batch_count:
        replay.is_complete = True
        publish_channel_change(session, replay.workstation_id)


def get_batch(session: Session, replay: Replay, batch_index: int) -> RunTrackBatch:
    batch = session.get(ReplayBatch, (replay.id, batch_index))
    if batch is None:
        raise NotFoundError(f"Replay {replay.id} has no batch {batch_index}")
    return parse_batch(batch.content)


def delete_replays(session: Session, condition: ColumnElement[bool]) -> None:
    statement = delete(Replay).where(condition).returning(Replay.id, Replay.workstation_id)
    for replay_id, workstation_id in session.execute(statement).all():
        delete_media(session, (Media.purpose == "replayVideo") & (Media.parent_id == replay_id))
        publish_channel_change(session, workstation_id)


def purge_expired_replays(session: Session) -> None:
    is_expired = Replay.sent_at < get_current_time() - REPLAY_LIFETIME
    owners = select(Workstation.owner_id, Workstation.id).join(Replay).where(is_expired)
    for owner_id, workstation_id in sorted(set(session.execute(owners))):
        acquire_lock(session, owner_id)
        delete_replays(session, is_expired & (Replay.workstation_id == workstation_id))
