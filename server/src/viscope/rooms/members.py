from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.errors import ConflictError, NotFoundError
from viscope.organizations.members import ensure_membership
from viscope.realtime.events import publish_access_revocation
from viscope.rooms.errors import RemovedFromRoomError, UnknownJoinCodeError
from viscope.rooms.join_codes import normalize_join_code
from viscope.rooms.models import Room, RoomMember
from viscope.rooms.schemas import GuestRole
from viscope.rooms.service import lock_joined_room, lock_room, require_open_room, resume_room


def get_room_id_by_code(session: Session, typed_code: str) -> UUID:
    query = select(Room.id).where(Room.join_code == normalize_join_code(typed_code))
    room_id = session.scalar(query)
    if room_id is None:
        raise UnknownJoinCodeError("No room has this join code", field="code")
    return room_id


def join_room(session: Session, user_id: UUID, room_id: UUID, role: GuestRole) -> None:
    room = lock_room(session, room_id)
    member = session.get(RoomMember, (room_id, user_id))
    if member is not None and member.status == "removed":
        raise RemovedFromRoomError(f"The host removed this user from room {room_id}")
    if member is None:
        require_open_room(room)
        session.add(RoomMember(room_id=room_id, user_id=user_id, role=role))
    elif member.role == "host":
        resume_room(room)
    else:
        member.status = "active"
    ensure_membership(session, room.task.class_id, user_id)


def leave_room(session: Session, user_id: UUID, room_id: UUID) -> None:
    """The host stays the host, so that the room always has one, and the room pauses."""
    room, member = lock_joined_room(session, user_id, room_id)
    if member.role == "host":
        room.pause_reason = "hostLeft"
    else:
        member.status = "left"
        publish_access_revocation(session, room_id, user_id)


def change_role(session: Session, room: Room, user_id: UUID, role: GuestRole) -> None:
    """Also readmits a removed member."""
    member = _get_guest(session, room, user_id)
    member.role = role
    if member.status == "removed":
        member.status = "active"
    publish_access_revocation(session, room.id, user_id)


def remove_member(session: Session, room: Room, user_id: UUID) -> None:
    _get_guest(session, room, user_id).status = "removed"
    publish_access_revocation(session, room.id, user_id)


def hand_over_hosting(session: Session, room: Room, host_id: UUID, successor_id: UUID) -> None:
    successor = _get_guest(session, room, successor_id)
    if successor.status != "active":
        raise ConflictError(f"User {successor_id} is no longer in room {room.id}")
    session.get_one(RoomMember, (room.id, host_id)).role = "participant"
    # The unique index on the host is checked row by row.
    session.flush()
    successor.role = "host"
    resume_room(room)


def _get_guest(session: Session, room: Room, user_id: UUID) -> RoomMember:
    member = session.get(RoomMember, (room.id, user_id))
    if member is None:
        raise NotFoundError(f"User {user_id} is not a member of room {room.id}")
    if member.role == "host":
        raise ConflictError(f"User {user_id} hosts room {room.id} and must hand it over first")
    return member
