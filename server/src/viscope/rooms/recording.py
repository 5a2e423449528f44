"""The right to record, which both transports check at Arm."""

from uuid import UUID

from viscope.errors import ForbiddenError
from viscope.rooms.errors import NotAlignedError, RoomClosedError, RoomPausedError
from viscope.rooms.schemas import RecordingBlock, RoomDetail, RoomSummary


def find_recording_block(room: RoomSummary) -> RecordingBlock | None:
    if room.my_role not in ("host", "participant"):
        return "observer"
    if room.state == "closed":
        return "closed"
    if room.pause_reason is not None:
        return "paused"
    return None if room.has_anchor else "noAnchor"


def require_recording_role(room: RoomDetail) -> None:
    if room.recording_block == "observer":
        raise ForbiddenError(f"Only the host and participants may record in room {room.id}")


def require_aligned_device(room: RoomDetail, user_id: UUID | None, device_id: str) -> None:
    if not any(
        state.is_aligned and state.user.id == user_id and state.device_id == device_id
        for state in room.restore_states
    ):
        raise NotAlignedError(f"Device {device_id} is not aligned to the anchor of room {room.id}")


def require_right_to_arm(room: RoomDetail, user_id: UUID | None, device_id: str) -> None:
    require_recording_role(room)
    if room.recording_block == "closed":
        raise RoomClosedError(f"Room {room.id} is closed")
    if room.recording_block == "paused":
        raise RoomPausedError(f"Room {room.id} is paused: {room.pause_reason}")
    require_aligned_device(room, user_id, device_id)
