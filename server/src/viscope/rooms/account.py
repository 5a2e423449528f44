"""What deleting an account means for its rooms."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from viscope.organizations.access import find_other_admin_id
from viscope.rooms.models import Room, RoomMember
from viscope.rooms.service import lock_room


def remove_from_rooms(session: Session, user_id: UUID) -> None:
    """Passes each hosted room to another admin, or closes it. A student is never promoted."""
    room_ids = select(RoomMember.room_id).where(RoomMember.user_id == user_id)
    for room_id in session.scalars(room_ids.order_by(RoomMember.room_id)).all():
        room = lock_room(session, room_id)
        role = session.scalar(
            delete(RoomMember)
            .where(RoomMember.room_id == room_id, RoomMember.user_id == user_id)
            .returning(RoomMember.role)
        )
        if role == "host":
            _replace_host(session, room, user_id)


def _replace_host(session: Session, room: Room, former_host_id: UUID) -> None:
    successor_id = find_other_admin_id(session, room.task.school_class, former_host_id)
    if successor_id is None:
        room.state = "closed"
    else:
        room.pause_reason = "hostLeft"
        session.merge(
            RoomMember(room_id=room.id, user_id=successor_id, role="host", status="active")
        )
    session.flush()
