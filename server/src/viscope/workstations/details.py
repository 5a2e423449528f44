from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from viscope.media.models import Media
from viscope.realtime.presence import list_presences
from viscope.workstations.models import Replay, Workstation
from viscope.workstations.schemas import (
    PairedPhone,
    PairingStatus,
    ReplaySummary,
    WorkstationDetail,
)


def build_pairing_status(session: Session, workstation: Workstation) -> PairingStatus:
    presences = list_presences(session, [workstation.id])
    return PairingStatus(
        workstation_id=workstation.id,
        name=workstation.name,
        is_workstation_connected=any(presence.receives_frames for presence in presences),
    )


def build_workstation_detail(session: Session, workstation: Workstation) -> WorkstationDetail:
    phones = {
        presence.device_id: PairedPhone.model_validate(presence)
        for presence in list_presences(session, [workstation.id])
        if presence.user_id is None
    }
    has_video = exists().where(
        Media.parent_id == Replay.id, Media.purpose == "replayVideo", Media.is_complete
    )
    replays = session.execute(
        select(
            Replay.id,
            Replay.run_id,
            Replay.display_code,
            Replay.sender_name,
            Replay.sent_at,
            has_video.label("has_video"),
        )
        .where(Replay.workstation_id == workstation.id, Replay.is_complete)
        .order_by(Replay.sent_at.desc())
    )
    return WorkstationDetail(
        id=workstation.id,
        name=workstation.name,
        token_issued_at=workstation.token_issued_at,
        phones=list(phones.values()),
        replays=[ReplaySummary.model_validate(replay) for replay in replays],
    )
