from fastapi import APIRouter

from viscope.auth.dependencies import CurrentUser
from viscope.dependencies import DatabaseSession
from viscope.path_parameters import RestoreStateId, RoomId
from viscope.quotas.dependencies import DATA_QUOTA
from viscope.rooms import anchors, restore
from viscope.rooms.details import get_room_detail
from viscope.rooms.schemas import (
    AnchorApproval,
    AnchorSubmission,
    RestoreImage,
    RestoreReport,
    RoomDetail,
)
from viscope.rooms.service import lock_hosted_room, require_readable_room

router = APIRouter(prefix="/rooms/{roomId}", tags=["rooms"])


@router.put("/anchor")
def submit_anchor(
    room_id: RoomId, submission: AnchorSubmission, session: DatabaseSession, user: CurrentUser
) -> RoomDetail:
    """The calibration must be uploaded. A participant's replacement is a proposal."""
    anchors.submit_anchor(session, user.id, room_id, submission)
    return get_room_detail(session, user.id, room_id)


@router.post("/anchor-proposal/approval")
def approve_anchor_proposal(
    room_id: RoomId, approval: AnchorApproval, session: DatabaseSession, user: CurrentUser
) -> RoomDetail:
    room = lock_hosted_room(session, user.id, room_id)
    anchors.approve_proposal(session, room, approval.calibration_id)
    return get_room_detail(session, user.id, room_id)


@router.delete("/anchor-proposal")
def discard_anchor_proposal(
    room_id: RoomId, session: DatabaseSession, user: CurrentUser
) -> RoomDetail:
    anchors.discard_proposal(session, user.id, room_id)
    return get_room_detail(session, user.id, room_id)


@router.put("/restore-state", dependencies=[DATA_QUOTA])
def report_restore(
    room_id: RoomId, report: RestoreReport, session: DatabaseSession, user: CurrentUser
) -> RoomDetail:
    restore.report_restore(session, user.id, room_id, report)
    return get_room_detail(session, user.id, room_id)


@router.post("/restore-states/{stateId}/confirmation")
def confirm_restore(
    room_id: RoomId, state_id: RestoreStateId, session: DatabaseSession, user: CurrentUser
) -> RoomDetail:
    lock_hosted_room(session, user.id, room_id)
    restore.confirm_restore(restore.get_restore_state(session, room_id, state_id))
    return get_room_detail(session, user.id, room_id)


@router.get("/restore-states/{stateId}/image")
def get_restore_image(
    room_id: RoomId, state_id: RestoreStateId, session: DatabaseSession, user: CurrentUser
) -> RestoreImage:
    """What the device saw, for the host to compare with the reference image."""
    require_readable_room(session, user.id, room_id)
    state = restore.get_restore_state(session, room_id, state_id)
    return RestoreImage(jpeg_base64=state.live_image_base64)
