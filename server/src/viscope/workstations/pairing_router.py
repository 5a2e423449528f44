"""What a phone calls with a pairing token as its bearer token. It can send, but read nothing."""

from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from viscope.context import Context
from viscope.database import acquire_lock
from viscope.dependencies import DatabaseSession, RequestBody
from viscope.errors import NotFoundError, UnauthorizedError
from viscope.media.schemas import ChunkBody, ChunkChecksum, MediaUploadStatus
from viscope.media.service import find_media, get_upload_status, start_upload, store_chunk
from viscope.path_parameters import BatchIndex, ChunkIndex
from viscope.realtime.events import publish_channel_change
from viscope.runs.batch_body import BATCH_BODY_OPENAPI, validate_batch
from viscope.workstations import replays
from viscope.workstations.details import build_pairing_status
from viscope.workstations.models import Workstation
from viscope.workstations.replay_schemas import ReplayContent, ReplayReceipt, ReplayVideoUpload
from viscope.workstations.router import ReplayId
from viscope.workstations.schemas import PairingStatus
from viscope.workstations.service import authenticate_pairing_token

PairingCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="PairingToken", auto_error=False)),
]

router = APIRouter(prefix="/pairing", tags=["workstations"])


def get_paired_workstation(
    session: DatabaseSession, credentials: PairingCredentials
) -> Workstation:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a pairing token")
    return authenticate_pairing_token(session, credentials.credentials)


PairedWorkstation = Annotated[Workstation, Depends(get_paired_workstation)]


def check_owner_data_quota(
    body: RequestBody, context: Context, session: DatabaseSession, workstation: PairedWorkstation
) -> None:
    context.data_quota.check_write(session, workstation.owner_id, len(body))


OWNER_DATA_QUOTA = Depends(check_owner_data_quota)


@router.get("")
def get_pairing_status(session: DatabaseSession, workstation: PairedWorkstation) -> PairingStatus:
    """Tests a workstation address."""
    return build_pairing_status(session, workstation)


@router.post("/replays", status_code=201, dependencies=[OWNER_DATA_QUOTA])
def create_replay(
    content: ReplayContent, session: DatabaseSession, workstation: PairedWorkstation
) -> ReplayReceipt:
    acquire_lock(session, workstation.owner_id)
    return ReplayReceipt(replay_id=replays.create_replay(session, workstation, content).id)


@router.put(
    "/replays/{replayId}/batches/{batchIndex}",
    status_code=204,
    openapi_extra=BATCH_BODY_OPENAPI,
    dependencies=[OWNER_DATA_QUOTA],
)
def put_replay_batch(
    body: RequestBody,
    replay_id: ReplayId,
    batch_index: BatchIndex,
    session: DatabaseSession,
    workstation: PairedWorkstation,
) -> None:
    batch = validate_batch(body)
    acquire_lock(session, workstation.owner_id)
    replay = replays.get_replay(session, workstation, replay_id)
    replays.store_batch(session, replay, batch_index, batch)


@router.post("/replays/{replayId}/video")
def start_replay_video_upload(
    replay_id: ReplayId,
    upload: ReplayVideoUpload,
    context: Context,
    session: DatabaseSession,
    workstation: PairedWorkstation,
) -> MediaUploadStatus:
    """Starts or resumes the upload, which counts towards the quota of the workstation's owner."""
    acquire_lock(session, workstation.owner_id)
    replay = replays.get_replay(session, workstation, replay_id)
    video = start_upload(
        session, context.settings, workstation.owner_id, "replayVideo", replay.id, **dict(upload)
    )
    return get_upload_status(session, video)


@router.put("/replays/{replayId}/video/chunks/{chunkIndex}")
def put_replay_video_chunk(
    replay_id: ReplayId,
    chunk_index: ChunkIndex,
    sha256: ChunkChecksum,
    content: ChunkBody,
    context: Context,
    session: DatabaseSession,
    workstation: PairedWorkstation,
) -> MediaUploadStatus:
    acquire_lock(session, workstation.owner_id)
    replay = replays.get_replay(session, workstation, replay_id)
    video = find_media(session, "replayVideo", replay.id)
    if video is None:
        raise NotFoundError(f"The video upload of replay {replay_id} has not been started")
    store_chunk(session, context.media_store, video, chunk_index, content, sha256)
    if video.is_complete:
        publish_channel_change(session, workstation.id)
    return get_upload_status(session, video)
