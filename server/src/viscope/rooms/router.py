from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from viscope.auth.dependencies import CurrentUser
from viscope.context import Context
from viscope.dependencies import ClientAddress, DatabaseSession
from viscope.path_parameters import RoomId, UserId
from viscope.quotas.dependencies import DATA_QUOTA
from viscope.rate_limits.service import RateLimit
from viscope.rooms import creation, members, service
from viscope.rooms.details import get_room_detail
from viscope.rooms.join_codes import generate_join_code
from viscope.rooms.recording import require_right_to_arm
from viscope.rooms.schemas import (
    ArmRequest,
    HostChange,
    RoleChange,
    RoomCreation,
    RoomDetail,
    RoomJoin,
    RoomSummary,
    RoomUpdate,
)
from viscope.rooms.summaries import list_joined_rooms

# Only wrong codes count. A whole campus may share one address.
USER_GUESS_LIMIT = RateLimit("join_guess_user", 10, timedelta(minutes=10))
ADDRESS_GUESS_LIMIT = RateLimit("join_guess_address", 200, timedelta(minutes=10))


router = APIRouter(prefix="/rooms", tags=["rooms"])


@router.get("")
def list_rooms(
    session: DatabaseSession,
    user: CurrentUser,
    limit: Annotated[int, Query(ge=1, le=500)] = 200,
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
) -> list[RoomSummary]:
    """The caller's rooms: open ones first, then by task from the newest."""
    return list_joined_rooms(session, user.id, limit, offset)


@router.post("", status_code=201, dependencies=[DATA_QUOTA])
def create_room(body: RoomCreation, session: DatabaseSession, user: CurrentUser) -> RoomDetail:
    return get_room_detail(session, user.id, creation.create_room(session, user.id, body))


@router.post("/join")
def join_room(
    body: RoomJoin,
    address: ClientAddress,
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
) -> RoomDetail:
    context.rate_limiter.consume(USER_GUESS_LIMIT, str(user.id))
    context.rate_limiter.consume(ADDRESS_GUESS_LIMIT, address)
    room_id = members.get_room_id_by_code(session, body.code)
    context.rate_limiter.refund(USER_GUESS_LIMIT, str(user.id))
    context.rate_limiter.refund(ADDRESS_GUESS_LIMIT, address)
    members.join_room(session, user.id, room_id, body.role)
    return get_room_detail(session, user.id, room_id)


@router.get("/{roomId}")
def get_room(room_id: RoomId, session: DatabaseSession, user: CurrentUser) -> RoomDetail:
    return get_room_detail(session, user.id, room_id)


@router.patch("/{roomId}")
def update_room(
    room_id: RoomId, update: RoomUpdate, session: DatabaseSession, user: CurrentUser
) -> RoomDetail:
    """Renames, closes or reopens the room."""
    service.update_room(service.lock_hosted_room(session, user.id, room_id), update)
    return get_room_detail(session, user.id, room_id)


@router.post("/{roomId}/join-code")
def renew_join_code(room_id: RoomId, session: DatabaseSession, user: CurrentUser) -> RoomDetail:
    room = service.lock_hosted_room(session, user.id, room_id)
    room.join_code = generate_join_code(session)
    return get_room_detail(session, user.id, room_id)


@router.post("/{roomId}/leave", status_code=204)
def leave_room(room_id: RoomId, session: DatabaseSession, user: CurrentUser) -> None:
    """When the host leaves, the room pauses and stays in the host's list."""
    members.leave_room(session, user.id, room_id)


@router.post("/{roomId}/resume")
def resume_room(room_id: RoomId, session: DatabaseSession, user: CurrentUser) -> RoomDetail:
    service.resume_room(service.lock_hosted_room(session, user.id, room_id))
    return get_room_detail(session, user.id, room_id)


@router.post("/{roomId}/host")
def hand_over_room(
    room_id: RoomId, change: HostChange, session: DatabaseSession, user: CurrentUser
) -> RoomDetail:
    """The caller becomes a participant."""
    room = service.lock_hosted_room(session, user.id, room_id)
    members.hand_over_hosting(session, room, user.id, change.user_id)
    return get_room_detail(session, user.id, room_id)


@router.patch("/{roomId}/members/{userId}")
def change_room_role(
    room_id: RoomId,
    member_id: UserId,
    change: RoleChange,
    session: DatabaseSession,
    user: CurrentUser,
) -> RoomDetail:
    """Also readmits a removed member."""
    room = service.lock_hosted_room(session, user.id, room_id)
    members.change_role(session, room, member_id, change.role)
    return get_room_detail(session, user.id, room_id)


@router.delete("/{roomId}/members/{userId}")
def remove_room_member(
    room_id: RoomId, member_id: UserId, session: DatabaseSession, user: CurrentUser
) -> RoomDetail:
    members.remove_member(session, service.lock_hosted_room(session, user.id, room_id), member_id)
    return get_room_detail(session, user.id, room_id)


@router.post("/{roomId}/arm", status_code=204)
def check_right_to_arm(
    room_id: RoomId, body: ArmRequest, session: DatabaseSession, user: CurrentUser
) -> None:
    """Refuses with `forbidden`, `room_closed`, `room_paused` or `not_aligned`."""
    require_right_to_arm(get_room_detail(session, user.id, room_id), user.id, body.device_id)
