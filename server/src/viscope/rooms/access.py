"""Subqueries and predicates through which other packages learn what a room permits."""

from uuid import UUID

from sqlalchemy import Select, select, union
from sqlalchemy.orm import Session, aliased

from viscope.organizations.access import select_managed_organization_ids
from viscope.rooms.models import Room, RoomAnchor, RoomMember
from viscope.tasks.models import Task


def select_joined_room_ids(user_id: UUID) -> Select[UUID]:
    member = aliased(RoomMember)
    return select(member.room_id).where(member.user_id == user_id, member.status == "active")


def select_hosted_room_ids(user_id: UUID) -> Select[UUID]:
    member = aliased(RoomMember)
    return select(member.room_id).where(member.user_id == user_id, member.role == "host")


def select_readable_room_ids(user_id: UUID) -> Select[UUID]:
    """Rooms that the user is a member of, and those of the organizations that the user manages."""
    room, task = aliased(Room), aliased(Task)
    managed_room_ids = (
        select(room.id)
        .join(task, task.id == room.task_id)
        .where(task.class_id.in_(select_managed_organization_ids(user_id)))
    )
    room_ids = union(select_joined_room_ids(user_id), managed_room_ids).subquery()
    return select(room_ids.c.room_id)


def select_anchor_calibration_ids() -> Select[UUID]:
    """Calibrations that are a room's shared or proposed anchor."""
    return select(RoomAnchor.calibration_id)


def select_readable_anchor_calibration_ids(user_id: UUID) -> Select[UUID]:
    return select_anchor_calibration_ids().where(
        RoomAnchor.room_id.in_(select_readable_room_ids(user_id))
    )


def may_submit_run(session: Session, user_id: UUID, room_id: UUID) -> bool:
    """Pausing, closing and leaving do not matter, because they are checked at Arm."""
    member = session.get(RoomMember, (room_id, user_id))
    return member is not None and member.role != "observer" and member.status != "removed"


def list_co_author_ids(session: Session, room_id: UUID, owner_id: UUID) -> list[UUID]:
    query = select(RoomMember.user_id).where(
        RoomMember.room_id == room_id,
        RoomMember.role == "participant",
        RoomMember.status == "active",
        RoomMember.user_id != owner_id,
    )
    return list(session.scalars(query.order_by(RoomMember.joined_at)))
