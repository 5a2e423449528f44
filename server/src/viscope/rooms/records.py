"""Loads everything that describes some rooms, in a number of queries that does not grow."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from viscope.realtime.models import Presence
from viscope.realtime.presence import list_presences
from viscope.rooms.models import AnchorStatus, RestoreState, Room, RoomAnchor, RoomMember
from viscope.runs.models import Run


@dataclass
class RoomRecords:
    room: Room
    active_members: dict[UUID, RoomMember] = field(default_factory=dict)
    removed_members: list[RoomMember] = field(default_factory=list)
    anchors: dict[AnchorStatus, RoomAnchor] = field(default_factory=dict)
    restore_states: list[RestoreState] = field(default_factory=list)
    presences: list[Presence] = field(default_factory=list)
    pending_review_count: int = 0

    @property
    def online_user_ids(self) -> set[UUID | None]:
        return {presence.user_id for presence in self.presences}


def load_room_records(session: Session, room_ids: Sequence[UUID]) -> list[RoomRecords]:
    """Keeps the order of `room_ids`, and omits unknown ones."""
    rooms = select(Room).where(Room.id.in_(room_ids)).options(joinedload(Room.task))
    records = {room.id: RoomRecords(room) for room in session.scalars(rooms)}

    members = select(RoomMember).where(RoomMember.room_id.in_(room_ids))
    for member in session.scalars(
        members.order_by(RoomMember.role != "host", RoomMember.joined_at)
    ):
        if member.status == "active":
            records[member.room_id].active_members[member.user_id] = member
        elif member.status == "removed":
            records[member.room_id].removed_members.append(member)

    anchors = select(RoomAnchor).where(RoomAnchor.room_id.in_(room_ids))
    for anchor in session.scalars(anchors.options(joinedload(RoomAnchor.calibration))):
        records[anchor.room_id].anchors[anchor.status] = anchor

    states = select(RestoreState).where(RestoreState.room_id.in_(room_ids))
    for state in session.scalars(states.order_by(RestoreState.created_at)):
        if state.user_id in records[state.room_id].active_members:
            records[state.room_id].restore_states.append(state)

    for presence in list_presences(session, records.keys()):
        records[presence.channel_id].presences.append(presence)

    review_counts = (
        select(Room.id, func.count())
        .join(Run, Run.room_id == Room.id)
        .where(Room.id.in_(room_ids), Run.state == "analysed")
        .group_by(Room.id)
    )
    for room_id, run_count in session.execute(review_counts):
        records[room_id].pending_review_count = run_count

    return [records[room_id] for room_id in room_ids if room_id in records]
