"""Presence lives in PostgreSQL, so that every process sees it and a Redis restart loses none."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, tuple_, update
from sqlalchemy.orm import Session

from viscope.database import get_current_time
from viscope.realtime.events import publish_channel_change
from viscope.realtime.models import Presence

# How long the clients of a killed process still count as online.
PRESENCE_LIFETIME = timedelta(seconds=30)


class PresenceEntry(NamedTuple):
    channel_id: UUID
    subscription_id: UUID
    user_id: UUID | None
    device_id: str
    display_name: str
    receives_frames: bool


def list_presences(session: Session, channel_ids: Collection[UUID]) -> Sequence[Presence]:
    query = select(Presence).where(
        Presence.channel_id.in_(channel_ids), Presence.expires_at > get_current_time()
    )
    return session.scalars(query.order_by(Presence.subscription_id)).all()


def store_presences(session: Session, process_id: UUID, entries: Sequence[PresenceEntry]) -> None:
    """Makes `entries` the rows of `process_id`, and removes the expired rows of any process."""
    now = get_current_time()
    expires_at = now + PRESENCE_LIFETIME
    _delete_presences(session, Presence.expires_at <= now)
    is_own = Presence.process_id == process_id
    renewal = update(Presence).where(is_own).values(expires_at=expires_at)
    stored_ids = set(session.scalars(renewal.returning(Presence.subscription_id)))
    if ended_ids := stored_ids - {entry.subscription_id for entry in entries}:
        _delete_presences(session, is_own & Presence.subscription_id.in_(ended_ids))
    for entry in entries:
        if entry.subscription_id not in stored_ids:
            session.add(Presence(**entry._asdict(), process_id=process_id, expires_at=expires_at))
            publish_channel_change(session, entry.channel_id)


def _delete_presences(session: Session, condition: ColumnElement[bool]) -> None:
    key_columns = (Presence.channel_id, Presence.subscription_id)
    keys = select(*key_columns).where(condition).with_for_update(skip_locked=True).correlate(None)
    statement = delete(Presence).where(tuple_(*key_columns).in_(keys))
    for channel_id in set(session.scalars(statement.returning(Presence.channel_id))):
        publish_channel_change(session, channel_id)
