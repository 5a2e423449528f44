"""Refreshes the live subscribers of the rooms that a change elsewhere affects."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from viscope.organizations.models import Organization
from viscope.realtime.events import publish_channel_change
from viscope.realtime.models import Presence
from viscope.rooms.access import select_joined_room_ids
from viscope.rooms.models import Room, RoomAnchor
from viscope.tasks.models import Task


def publish_calibration_change(session: Session, calibration_id: UUID) -> None:
    room_ids = select(RoomAnchor.room_id).where(RoomAnchor.calibration_id == calibration_id)
    _publish_room_changes(session, Room.id.in_(room_ids))


def publish_user_change(session: Session, user_id: UUID) -> None:
    _publish_room_changes(session, Room.id.in_(select_joined_room_ids(user_id)))


def publish_task_change(session: Session, task_id: UUID) -> None:
    _publish_room_changes(session, Task.id == task_id)


def publish_organization_change(session: Session, organization_id: UUID) -> None:
    _publish_room_changes(
        session, or_(Organization.id == organization_id, Organization.parent_id == organization_id)
    )


def _publish_room_changes(session: Session, condition: ColumnElement[bool]) -> None:
    query = (
        select(Room.id)
        .join(Room.task)
        .join(Task.school_class)
        .where(condition, Room.id.in_(select(Presence.channel_id)))
    )
    for room_id in session.scalars(query):
        publish_channel_change(session, room_id)
