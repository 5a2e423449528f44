from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from viscope.errors import NotFoundError
from viscope.organizations.access import select_admin_ids
from viscope.rooms.models import Role, RoomAnchor
from viscope.rooms.recording import find_recording_block
from viscope.rooms.records import RoomRecords, load_room_records
from viscope.rooms.schemas import (
    DeviceRestoreState,
    RoomDetail,
    RoomMemberSummary,
    SharedAnchor,
    UserReference,
)
from viscope.rooms.summaries import build_summary


def get_room_detail(session: Session, user_id: UUID, room_id: UUID) -> RoomDetail:
    detail = load_room_details(session, room_id, [user_id]).get(user_id)
    if detail is None:
        raise NotFoundError(f"Room {room_id} not found")
    return detail


def load_room_details(
    session: Session, room_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID, RoomDetail]:
    """Omits the users who may not read the room. Users with the same role share one object."""
    details: dict[UUID, RoomDetail] = {}
    for records in load_room_records(session, [room_id]):
        details_by_role: dict[Role | None, RoomDetail] = {}
        for user_id in _filter_readers(session, records, user_ids):
            member = records.active_members.get(user_id)
            role = member.role if member else None
            if role not in details_by_role:
                details_by_role[role] = _build_detail(records, user_id)
            details[user_id] = details_by_role[role]
    return details


def _filter_readers(
    session: Session, records: RoomRecords, user_ids: Collection[UUID]
) -> set[UUID]:
    reader_ids = records.active_members.keys() & user_ids
    if other_ids := set(user_ids) - reader_ids:
        admin_ids = session.scalars(select_admin_ids(records.room.task.school_class))
        reader_ids |= other_ids.intersection(admin_ids)
    return reader_ids


def _build_detail(records: RoomRecords, user_id: UUID) -> RoomDetail:
    summary = build_summary(records, user_id)
    device_ids: defaultdict[UUID | None, set[str]] = defaultdict(set)
    for presence in records.presences:
        device_ids[presence.user_id].add(presence.device_id)
    removed_members = records.removed_members if summary.my_role == "host" else []
    return RoomDetail(
        **dict(summary),
        members=[
            RoomMemberSummary(
                user_id=member.user_id,
                display_name=member.user.display_name,
                role=member.role,
                is_online=bool(device_ids[member.user_id]),
                online_device_ids=sorted(device_ids[member.user_id]),
            )
            for member in records.active_members.values()
        ],
        removed_members=[UserReference.model_validate(member.user) for member in removed_members],
        anchor=_serialize_anchor(records.anchors.get("shared")),
        anchor_proposal=_serialize_anchor(records.anchors.get("proposed")),
        restore_states=[DeviceRestoreState.model_validate(row) for row in records.restore_states],
        recording_block=find_recording_block(summary),
        has_frame_subscriber=any(presence.receives_frames for presence in records.presences),
    )


def _serialize_anchor(anchor: RoomAnchor | None) -> SharedAnchor | None:
    return SharedAnchor.model_validate(anchor) if anchor else None
