from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.database import get_current_time
from viscope.errors import ForbiddenError, NotFoundError
from viscope.realtime.events import publish_channel_change
from viscope.rooms.access import select_readable_room_ids
from viscope.rooms.errors import RoomClosedError
from viscope.rooms.models import Room, RoomMember
from viscope.rooms.schemas import RoomUpdate


def require_readable_room(session: Session, user_id: UUID, room_id: UUID) -> None:
    query = select(Room.id).where(
        Room.id == room_id, Room.id.in_(select_readable_room_ids(user_id))
    )
    if session.scalar(query) is None:
        raise NotFoundError(f"Room {room_id} not found")


def lock_room(session: Session, room_id: UUID) -> Room:
    """Starts a change: serialises it with all others, and refreshes the subscribers afterwards."""
    room = session.get(Room, room_id, with_for_update={"key_share": True})
    if room is None:
        raise NotFoundError(f"Room {room_id} not found")
    publish_channel_change(session, room_id)
    return room


def lock_joined_room(session: Session, user_id: UUID, room_id: UUID) -> tuple[Room, RoomMember]:
    room = lock_room(session, room_id)
    member = session.get(RoomMember, (room_id, user_id))
    if member is None or member.status != "active":
        require_readable_room(session, user_id, room_id)
        raise ForbiddenError(f"Only a member may change room {room_id}")
    return room, member


def lock_hosted_room(session: Session, user_id: UUID, room_id: UUID) -> Room:
    room, member = lock_joined_room(session, user_id, room_id)
    if member.role != "host":
        raise ForbiddenError(f"Only the host of room {room_id} may do this, not a {member.role}")
    return room


def require_open_room(room: Room) -> None:
    if room.state == "closed":
        raise RoomClosedError(f"Room {room.id} is closed")


def resume_room(room: Room) -> None:
    room.pause_reason = None
    room.host_seen_at = get_current_time()


def update_room(room: Room, update: RoomUpdate) -> None:
    if update.name is not None:
        room.name = update.name
    if update.state is not None and update.state != room.state:
        room.state = update.state
        resume_room(room)
