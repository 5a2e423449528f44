from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from viscope.calibrations.service import get_readable_calibration
from viscope.errors import ForbiddenError, InvalidInputError
from viscope.rooms.errors import AnchorChangedError
from viscope.rooms.models import AnchorStatus, RestoreState, Room, RoomAnchor
from viscope.rooms.schemas import AnchorSubmission
from viscope.rooms.service import lock_joined_room, require_open_room

MIN_ANCHOR_QUALITY = 0.6


def submit_anchor(
    session: Session, user_id: UUID, room_id: UUID, submission: AnchorSubmission
) -> None:
    """Shares the anchor, or proposes it to the host when a participant would replace one."""
    room, member = lock_joined_room(session, user_id, room_id)
    if member.role == "observer":
        raise ForbiddenError(f"An observer may not set the anchor of room {room_id}")
    require_open_room(room)
    calibration = get_readable_calibration(session, user_id, submission.calibration_id)
    if calibration.quality < MIN_ANCHOR_QUALITY:
        raise InvalidInputError(
            f"An anchor needs quality >= {MIN_ANCHOR_QUALITY}, got {calibration.quality}",
            field="calibrationId",
        )
    conditions = submission.conditions.model_dump(mode="json")
    shared_anchor = session.get(RoomAnchor, (room_id, "shared"))
    if shared_anchor is not None and shared_anchor.calibration_id == calibration.id:
        if member.role == "host" or shared_anchor.set_by_id == user_id:
            shared_anchor.conditions = conditions
        return
    anchor = RoomAnchor(
        room_id=room_id,
        status="proposed",
        calibration_id=calibration.id,
        conditions=conditions,
        set_by_id=user_id,
        device_id=submission.device_id,
    )
    _delete_anchor(session, room_id, "proposed")
    if shared_anchor is None or member.role == "host":
        _share_anchor(session, anchor)
    session.add(anchor)


def approve_proposal(session: Session, room: Room, calibration_id: UUID) -> None:
    proposal = session.get(RoomAnchor, (room.id, "proposed"))
    if proposal is None or proposal.calibration_id != calibration_id:
        raise AnchorChangedError(f"Calibration {calibration_id} is not proposed in room {room.id}")
    _share_anchor(session, proposal)


def discard_proposal(session: Session, user_id: UUID, room_id: UUID) -> None:
    _room, member = lock_joined_room(session, user_id, room_id)
    proposal = session.get(RoomAnchor, (room_id, "proposed"))
    if member.role != "host" and (proposal is None or proposal.set_by_id != user_id):
        raise ForbiddenError("Only the host and its author may discard an anchor proposal")
    _delete_anchor(session, room_id, "proposed")


def _share_anchor(session: Session, anchor: RoomAnchor) -> None:
    """Leaves the device that made the anchor as the only aligned one."""
    _delete_anchor(session, anchor.room_id, "shared")
    session.execute(delete(RestoreState).where(RestoreState.room_id == anchor.room_id))
    anchor.status = "shared"
    if anchor.set_by_id is not None:
        session.add(
            RestoreState(
                room_id=anchor.room_id,
                user_id=anchor.set_by_id,
                device_id=anchor.device_id,
                calibration_id=anchor.calibration_id,
                result="exact",
                confidence=1,
            )
        )


def _delete_anchor(session: Session, room_id: UUID, status: AnchorStatus) -> None:
    session.execute(
        delete(RoomAnchor).where(RoomAnchor.room_id == room_id, RoomAnchor.status == status)
    )
