"""Pauses the rooms whose host has had no connection for `HOST_TIMEOUT`, and resumes them."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from viscope.database import get_current_time
from viscope.realtime.events import publish_channel_change
from viscope.rooms.models import PauseReason, Room, RoomMember

HOST_TIMEOUT = timedelta(minutes=15)


def update_host_pauses(session: Session, connected_user_ids: Collection[UUID]) -> None:
    """Any connection of a host counts for all of the host's rooms, subscribed to or not."""
    now = get_current_time()
    has_connected_host = Room.id.in_(
        select(RoomMember.room_id).where(
            RoomMember.role == "host", RoomMember.user_id.in_(connected_user_ids)
        )
    )
    session.execute(
        update(Room).where(_lock_open_rooms(has_connected_host)).values(host_seen_at=now)
    )
    is_overdue = Room.host_seen_at < now - HOST_TIMEOUT
    _set_pause_reason(session, "hostTimedOut", is_overdue & Room.pause_reason.is_(None))
    _set_pause_reason(session, None, ~is_overdue & (Room.pause_reason == "hostTimedOut"))


def _lock_open_rooms(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Skips locked rooms, which the next call covers, so that processes cannot deadlock."""
    query = select(Room.id).where(Room.state == "open", condition)
    return Room.id.in_(query.with_for_update(key_share=True, skip_locked=True).correlate(None))


def _set_pause_reason(
    session: Session, reason: PauseReason | None, condition: ColumnElement[bool]
) -> None:
    statement = update(Room).where(_lock_open_rooms(condition)).values(pause_reason=reason)
    for room_id in session.scalars(statement.returning(Room.id)):
        publish_channel_change(session, room_id)
