from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.rooms.access import select_joined_room_ids, select_readable_room_ids
from viscope.rooms.models import Room
from viscope.rooms.records import RoomRecords, load_room_records
from viscope.rooms.schemas import RoomSummary, UserReference
from viscope.tasks.models import Task
from viscope.tasks.schemas import TaskDescription


def list_joined_rooms(
    session: Session, user_id: UUID, limit: int, offset: int
) -> list[RoomSummary]:
    query = (
        select(Room.id)
        .join(Room.task)
        .where(Room.id.in_(select_joined_room_ids(user_id)))
        .order_by(Room.state != "open", Task.created_at.desc(), Room.created_at, Room.id)
    )
    room_ids = session.scalars(query.limit(limit).offset(offset)).all()
    return summarize_rooms(session, user_id, room_ids)


def list_task_rooms(session: Session, user_id: UUID, task_id: UUID) -> list[RoomSummary]:
    query = (
        select(Room.id)
        .where(Room.task_id == task_id, Room.id.in_(select_readable_room_ids(user_id)))
        .order_by(Room.created_at, Room.id)
    )
    return summarize_rooms(session, user_id, session.scalars(query).all())


def summarize_rooms(session: Session, user_id: UUID, room_ids: Sequence[UUID]) -> list[RoomSummary]:
    return [build_summary(records, user_id) for records in load_room_records(session, room_ids)]


def build_summary(records: RoomRecords, user_id: UUID) -> RoomSummary:
    room, members = records.room, records.active_members
    host = next((member.user for member in members.values() if member.role == "host"), None)
    unconfirmed_count = sum(state.is_confirmable for state in records.restore_states)
    return RoomSummary(
        id=room.id,
        name=room.name,
        task=TaskDescription.model_validate(room.task),
        join_code=room.join_code,
        state=room.state,
        pause_reason=room.pause_reason,
        my_role=members[user_id].role if user_id in members else None,
        host=UserReference.model_validate(host) if host else None,
        member_count=len(members),
        online_count=len(members.keys() & records.online_user_ids),
        has_anchor="shared" in records.anchors,
        pending_review_count=records.pending_review_count,
        pending_approval_count=unconfirmed_count + ("proposed" in records.anchors),
        created_at=room.created_at,
    )
