from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import Session

from viscope.errors import ConflictError, NotFoundError
from viscope.rooms.errors import AnchorChangedError
from viscope.rooms.models import RestoreState, RoomAnchor
from viscope.rooms.schemas import RestoreReport
from viscope.rooms.service import lock_joined_room

MAX_DEVICES_PER_MEMBER = 5


def report_restore(session: Session, user_id: UUID, room_id: UUID, report: RestoreReport) -> None:
    """Replaces the device's state under a new id, so a confirmation never outlives its attempt."""
    lock_joined_room(session, user_id, room_id)
    anchor = session.get(RoomAnchor, (room_id, "shared"))
    if anchor is None or anchor.calibration_id != report.calibration_id:
        raise AnchorChangedError(
            f"Calibration {report.calibration_id} is not the anchor of room {room_id}"
        )
    member_states = (RestoreState.room_id == room_id, RestoreState.user_id == user_id)
    surplus_ids = (
        select(RestoreState.id)
        .where(*member_states, RestoreState.device_id != report.device_id)
        .order_by(RestoreState.created_at.desc())
        .offset(MAX_DEVICES_PER_MEMBER - 1)
    )
    session.execute(
        delete(RestoreState).where(
            *member_states,
            or_(RestoreState.device_id == report.device_id, RestoreState.id.in_(surplus_ids)),
        )
    )
    session.add(
        RestoreState(
            room_id=room_id,
            user_id=user_id,
            device_id=report.device_id,
            calibration_id=report.calibration_id,
            result=report.result,
            confidence=report.confidence,
            reasons=report.reasons,
            resolution="recalibrated" if report.is_recalibrated else None,
            live_image_base64=report.live_image_base64,
        )
    )


def get_restore_state(session: Session, room_id: UUID, state_id: UUID) -> RestoreState:
    state = session.get(RestoreState, state_id)
    if state is None or state.room_id != room_id:
        raise NotFoundError(f"Restore state {state_id} not found in room {room_id}")
    return state


def confirm_restore(state: RestoreState) -> None:
    if state.is_confirmable:
        state.resolution = "hostConfirmed"
    elif not state.is_aligned:
        raise ConflictError(
            f"Restore state {state.id} has no placement to confirm (result {state.result}, "
            f"reasons {state.reasons}); the device must be aligned by hand"
        )
