"""What a signed-in workstation calls."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from viscope.auth.dependencies import CurrentUser
from viscope.context import Context
from viscope.database import acquire_lock
from viscope.dependencies import DatabaseSession
from viscope.media.service import find_media
from viscope.media.urls import create_media_url
from viscope.path_parameters import BatchIndex
from viscope.runs.track_schemas import RunTrackBatch
from viscope.workstations import replays, service
from viscope.workstations.models import Replay, Workstation
from viscope.workstations.replay_schemas import ReplayContent, ReplayDetail
from viscope.workstations.schemas import WorkstationCreation, WorkstationPairing, WorkstationSummary

WorkstationId = Annotated[UUID, Path(alias="workstationId")]
ReplayId = Annotated[UUID, Path(alias="replayId")]

router = APIRouter(prefix="/workstations", tags=["workstations"])


def _build_pairing(workstation: Workstation, pairing_token: str) -> WorkstationPairing:
    summary = WorkstationSummary.model_validate(workstation)
    return WorkstationPairing(**dict(summary), pairing_token=pairing_token)


@router.get("")
def list_workstations(session: DatabaseSession, user: CurrentUser) -> list[WorkstationSummary]:
    workstations = service.list_workstations(session, user.id)
    return [WorkstationSummary.model_validate(workstation) for workstation in workstations]


@router.post("", status_code=201)
def create_workstation(
    creation: WorkstationCreation, session: DatabaseSession, user: CurrentUser
) -> WorkstationPairing:
    return _build_pairing(*service.create_workstation(session, user.id, creation.name))


@router.post("/{workstationId}/pairing-token")
def renew_pairing_token(
    workstation_id: WorkstationId, session: DatabaseSession, user: CurrentUser
) -> WorkstationPairing:
    """Revokes the previous token, and disconnects the phones that use it."""
    acquire_lock(session, user.id)
    workstation = service.get_own_workstation(session, user.id, workstation_id)
    service.announce_revocation(session, workstation_id)
    return _build_pairing(workstation, service.issue_pairing_token(workstation))


@router.delete("/{workstationId}", status_code=204)
def delete_workstation(
    workstation_id: WorkstationId, session: DatabaseSession, user: CurrentUser
) -> None:
    acquire_lock(session, user.id)
    workstation = service.get_own_workstation(session, user.id, workstation_id)
    replays.delete_replays(session, Replay.workstation_id == workstation_id)
    service.announce_revocation(session, workstation_id)
    session.delete(workstation)


@router.get("/{workstationId}/replays/{replayId}")
def get_replay(
    workstation_id: WorkstationId,
    replay_id: ReplayId,
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
) -> ReplayDetail:
    workstation = service.get_own_workstation(session, user.id, workstation_id)
    replay = replays.get_replay(session, workstation, replay_id)
    video = find_media(session, "replayVideo", replay_id)
    video_url = (
        create_media_url(context.settings, video.key) if video and video.is_complete else None
    )
    content = ReplayContent.model_validate_json(replay.content)
    return ReplayDetail(**dict(content), video_url=video_url)


@router.get("/{workstationId}/replays/{replayId}/batches/{batchIndex}")
def get_replay_batch(
    workstation_id: WorkstationId,
    replay_id: ReplayId,
    batch_index: BatchIndex,
    session: DatabaseSession,
    user: CurrentUser,
) -> RunTrackBatch:
    workstation = service.get_own_workstation(session, user.id, workstation_id)
    return replays.get_batch(
        session, replays.get_replay(session, workstation, replay_id), batch_index
    )
