"""What deleting an account means for its rooms."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from viscope.organizations.models import OrganizationMember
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
    school_class = room.task.school_class
    successor_id = session.scalar(
        select(OrganizationMember.user_id)
        .where(
            OrganizationMember.organization_id.in_([school_class.id, school_class.parent_id]),
            OrganizationMember.user_id != former_host_id,
            OrganizationMember.is_admin,
        )
        .order_by(
            OrganizationMember.organization_id != school_class.id, OrganizationMember.joined_at
        )
        .limit(1)
    )
    if successor_id is None:
        room.state = "closed"
    else:
        room.pause_reason = "hostLeft"
        session.merge(
            RoomMember(room_id=room.id, user_id=successor_id, role="host", status="active")
        )
    session.flush()
